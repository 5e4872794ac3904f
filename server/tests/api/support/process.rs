use std::process::{ExitStatus, Stdio};

use axum::Router;
use serde_json::Value;
use sqlx::{ConnectOptions, PgPool};
use tempfile::NamedTempFile;
use tokio::process::{Child, Command};

use super::{ApiClient, JWT_SECRET, SmtpServer, start_mock_server, wait_for, wait_until};

/// Returns a command for the production executable, with a complete configuration whose services are
/// mocks on loopback.
pub async fn build_command(pool: &PgPool) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_warhost-server"));
    command
        .kill_on_drop(true)
        .stdin(Stdio::null())
        .env_clear()
        .env(
            "DATABASE_URL",
            pool.connect_options().to_url_lossy().as_str(),
        )
        .env("DATABASE_POOL_SIZE", "6")
        .env("LISTEN_ADDRESS", "127.0.0.1:0")
        .env("PUBLIC_URL", "https://warhost.example")
        .env("JWT_SECRET", JWT_SECRET)
        .env("MAIL_FROM", "hello@example.com")
        .env("CONTACT_EMAIL", "contact@example.com")
        .env("SMTP_URL", SmtpServer::start(&[]).await.url)
        .env(
            "S3_ENDPOINT",
            start_mock_server(Router::new()).await.as_str(),
        )
        .env("S3_BUCKET", "photos")
        .env("S3_ACCESS_KEY_ID", "unused")
        .env("S3_SECRET_ACCESS_KEY", "unused");
    command
}

/// The production executable, running `serve` in its own process.
pub struct ServerProcess {
    pub anonymous: ApiClient,
    child: Child,
    log_file: NamedTempFile,
}

impl ServerProcess {
    pub async fn start(pool: &PgPool) -> Self {
        Self::spawn(&mut build_command(pool).await).await
    }

    pub async fn spawn(command: &mut Command) -> Self {
        let log_file = NamedTempFile::new().unwrap();
        let mut child = command
            .arg("serve")
            .stdout(log_file.reopen().unwrap())
            .spawn()
            .unwrap();
        wait_until(async || {
            assert_eq!(
                child.try_wait().unwrap(),
                None,
                "the server exited during start-up"
            );
            find_listen_address(&log_file).is_some()
        })
        .await;
        let url = format!("http://{}", find_listen_address(&log_file).unwrap());
        Self {
            anonymous: ApiClient::new(url.parse().unwrap()),
            child,
            log_file,
        }
    }

    pub async fn register(&self, email: &str) -> ApiClient {
        self.anonymous
            .with_session(&self.anonymous.register(email).await)
    }

    pub fn read_log(&self) -> String {
        std::fs::read_to_string(&self.log_file).unwrap()
    }

    /// Sends SIGKILL.
    pub async fn kill(&mut self) {
        self.child.kill().await.unwrap();
    }

    /// Sends SIGTERM.
    #[cfg(unix)]
    pub async fn terminate(&self) {
        let command_line = format!("kill -TERM {}", self.child.id().unwrap());
        assert!(
            Command::new("sh")
                .args(["-c", &command_line])
                .status()
                .await
                .unwrap()
                .success()
        );
    }

    #[cfg(unix)]
    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        wait_for(self.child.wait()).await.unwrap()
    }
}

fn find_listen_address(log_file: &NamedTempFile) -> Option<String> {
    let log = std::fs::read_to_string(log_file).unwrap();
    let mut events = log
        .lines()
        .filter_map(|line| serde_json::from_str::<Value>(line).ok());
    let event = events.find(|event| event["message"] == "listening")?;
    event["address"].as_str().map(String::from)
}
