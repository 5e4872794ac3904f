//! The production entry point: real SMTP, S3 and store adapters.

use std::{
    fs,
    net::SocketAddr,
    path::{Path, PathBuf},
    process::ExitCode,
};

use anyhow::Context;
use clap::{Args, Parser};
use rules_compiler::snapshot::RulesSnapshot;
use tokio::net::TcpListener;
use tracing_subscriber::EnvFilter;
use warhost_server::{
    AppState, Config, Services, build_router,
    database::{DatabaseConfig, open_pool},
    entitlements::{StoreConfig, StoreVerifier},
    listen_for_termination,
    mail::{SmtpConfig, SmtpMailer},
    photos::{S3Config, S3PhotoStore},
    rules, serve,
};

const DEFAULT_LOG_FILTER: &str =
    "warn,sqlx::postgres::notice=error,warhost_server=info,tower_http=info";

#[derive(Parser)]
#[command(version, about)]
enum Command {
    /// Migrate the database, then serve the API and run its jobs
    Serve(Box<ServeArguments>),
    /// Make a compiled snapshot the one that apps download
    Publish {
        snapshot_file: PathBuf,
        #[command(flatten)]
        database: DatabaseConfig,
    },
    /// List the published snapshots, the current one first
    Versions(DatabaseConfig),
    /// Make a previously published snapshot current again
    Republish {
        snapshot_version: String,
        #[command(flatten)]
        database: DatabaseConfig,
    },
}

#[derive(Args)]
struct ServeArguments {
    /// IP address and port to bind
    #[arg(long, env, default_value = "0.0.0.0:8080")]
    listen_address: SocketAddr,
    #[command(flatten)]
    database: DatabaseConfig,
    #[command(flatten)]
    config: Config,
    #[command(flatten)]
    smtp: SmtpConfig,
    #[command(flatten)]
    s3: S3Config,
    #[command(flatten)]
    stores: StoreConfig,
}

#[tokio::main]
async fn main() -> ExitCode {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_span_list(false)
        .with_env_filter(filter)
        .init();

    match run_command(Command::parse()).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_command(command: Command) -> anyhow::Result<()> {
    match command {
        Command::Serve(arguments) => run_server(*arguments).await?,
        Command::Publish {
            snapshot_file,
            database,
        } => {
            let snapshot = read_snapshot(&snapshot_file)
                .with_context(|| format!("cannot read snapshot {}", snapshot_file.display()))?;
            let version = snapshot.version.clone();
            rules::publish_snapshot(&open_pool(&database).await?, snapshot).await?;
            println!("Published rules {version}");
        }
        Command::Versions(database) => {
            for snapshot in rules::list_snapshots(&open_pool(&database).await?).await? {
                let date = snapshot.activated_at.format("%F %R UTC");
                println!(
                    "{}  {date}  {} units",
                    snapshot.version, snapshot.unit_count
                );
            }
        }
        Command::Republish {
            snapshot_version,
            database,
        } => {
            rules::republish_snapshot(&open_pool(&database).await?, &snapshot_version).await?;
            println!("Published rules {snapshot_version}");
        }
    }
    Ok(())
}

async fn run_server(arguments: ServeArguments) -> anyhow::Result<()> {
    let services = Services {
        mailer: Box::new(SmtpMailer::new(&arguments.smtp)?),
        photo_store: Box::new(S3PhotoStore::new(arguments.s3)),
        purchase_verifier: Box::new(StoreVerifier::new(&arguments.stores)?),
    };
    let state = AppState::new(
        arguments.config,
        open_pool(&arguments.database).await?,
        services,
    )?;
    let listener = TcpListener::bind(arguments.listen_address)
        .await
        .with_context(|| format!("cannot bind LISTEN_ADDRESS {}", arguments.listen_address))?;
    let router = build_router(state.clone());
    Ok(serve(listener, router, state, listen_for_termination()?).await?)
}

fn read_snapshot(path: &Path) -> anyhow::Result<RulesSnapshot> {
    Ok(serde_json::from_slice(&fs::read(path)?)?)
}
