//! The production executable: its configuration, commands, log and shutdown.

use rules_compiler::{sample::build_sample_snapshot, snapshot::RulesSnapshot};
use serde_json::{Value, json};
use sqlx::PgPool;
use tokio::process::Command;
use warhost_server::rules::{list_snapshots, publish_snapshot};

use crate::support::*;

/// Returns the standard output of `command`, which must succeed.
async fn run_successfully(command: &mut Command) -> String {
    let output = wait_for(command.output()).await.unwrap();
    assert!(output.status.success(), "{output:?}");
    String::from_utf8(output.stdout).unwrap()
}

async fn assert_fails_with(command: &mut Command, expected_message: &str) {
    let output = wait_for(command.output()).await.unwrap();
    assert!(!output.status.success());
    assert!(
        String::from_utf8_lossy(&output.stderr).contains(expected_message),
        "{output:?}"
    );
}

#[sqlx::test(migrations = false)]
async fn serve_migrates_an_empty_database(pool: PgPool) {
    let server = ServerProcess::start(&pool).await;

    server.anonymous.register(EMAIL).await.assert_status(201);
}

#[sqlx::test]
async fn serve_has_no_default_jwt_secret(pool: PgPool) {
    assert_fails_with(
        build_command(&pool)
            .await
            .env_remove("JWT_SECRET")
            .arg("serve"),
        "JWT_SECRET",
    )
    .await;
}

#[sqlx::test]
async fn serve_names_an_invalid_setting(pool: PgPool) {
    let settings = [
        ("JWT_SECRET", "short"),
        ("SMTP_URL", "mail"),
        ("PUBLIC_URL", "warhost.example"),
        ("MAINTENANCE_SCHEDULE", "hourly"),
        ("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE", "missing.json"),
    ];

    for (name, value) in settings {
        assert_fails_with(
            build_command(&pool).await.env(name, value).arg("serve"),
            name,
        )
        .await;
    }
}

#[sqlx::test]
async fn serve_refuses_a_partial_app_store_configuration(pool: PgPool) {
    let mut command = build_command(&pool).await;

    assert_fails_with(
        command.env("APP_STORE_KEY_ID", "KEY").arg("serve"),
        "app-store-issuer-id",
    )
    .await;
}

#[sqlx::test]
async fn fake_purchase_token_is_rejected(pool: PgPool) {
    let server = ServerProcess::start(&pool).await;
    let client = server.register(EMAIL).await;

    for store in ["appStore", "googlePlay"] {
        client
            .submit_purchase(store, FAKE_PURCHASE_TOKEN)
            .await
            .assert_error(400, "invalidPurchase");
    }
}

#[test]
fn executable_does_not_contain_the_fake_verifier() {
    let executable = std::fs::read(env!("CARGO_BIN_EXE_warhost-server")).unwrap();

    assert!(
        !regex::bytes::Regex::new("fake-purchase")
            .unwrap()
            .is_match(&executable)
    );
}

#[test]
fn lock_file_omits_the_aws_credential_discovery_crate() {
    assert!(!include_str!("../../Cargo.lock").contains(r#"name = "aws-config""#));
}

#[sqlx::test]
async fn log_is_json_without_emails_or_secrets(pool: PgPool) {
    let smtp_server = SmtpServer::start(&[550]).await;
    let server =
        ServerProcess::spawn(build_command(&pool).await.env("SMTP_URL", &smtp_server.url)).await;
    let share_id = "AAAAAAAAAAAAAAAAAAAAAA";

    let client = server.register(EMAIL).await;
    LiveSocket::connect(&client).await.unwrap();
    client.get(&format!("/shares/{share_id}")).await;
    wait_until(async || server.read_log().contains("SMTP reply 550")).await;

    let log = server.read_log();
    assert!(log.contains(r#""route":"/shares/{id}""#));
    assert!(
        log.lines()
            .all(|line| serde_json::from_str::<Value>(line).is_ok())
    );
    for secret in [EMAIL, PASSWORD, client.token.as_ref().unwrap(), share_id] {
        assert!(!log.contains(secret), "{secret} is in {log}");
    }
}

#[cfg(unix)]
#[sqlx::test]
async fn sigterm_lets_a_running_request_finish(pool: PgPool) {
    let mut server = ServerProcess::start(&pool).await;
    let client = server.register(EMAIL).await;
    let mut blocker = pool.begin().await.unwrap();
    sqlx::query("SELECT FROM users FOR UPDATE")
        .execute(&mut *blocker)
        .await
        .unwrap();
    let push = tokio::spawn(async move { client.push_change(&build_change(json!({}))).await });
    let lock_wait_query = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    wait_until(async || {
        sqlx::query(lock_wait_query)
            .fetch_optional(&pool)
            .await
            .unwrap()
            .is_some()
    })
    .await;

    server.terminate().await;
    wait_until(async || server.read_log().contains("shutting down")).await;
    blocker.rollback().await.unwrap();

    assert_eq!(push.await.unwrap()["record"]["revision"], 1);
    assert!(server.wait_for_exit().await.success());
    assert!(!server.read_log().contains("shutdown timed out"));
}

#[cfg(unix)]
#[sqlx::test]
async fn sigterm_closes_sockets_with_1001(pool: PgPool) {
    let server = ServerProcess::start(&pool).await;
    let mut socket = LiveSocket::connect(&server.register(EMAIL).await)
        .await
        .unwrap();

    server.terminate().await;

    assert_eq!(socket.receive_close_code().await, 1001);
}

#[sqlx::test(migrations = false)]
async fn publish_stores_a_snapshot_file(pool: PgPool) {
    let snapshot = build_sample_snapshot();
    let file = write_temporary_file(serde_json::to_vec(&snapshot).unwrap());

    run_successfully(build_command(&pool).await.arg("publish").arg(file.path())).await;

    assert!(
        run_successfully(build_command(&pool).await.arg("versions"))
            .await
            .contains(&snapshot.version)
    );
}

#[sqlx::test]
async fn republish_makes_a_stored_version_current(pool: PgPool) {
    for version in ["older", "newer"] {
        publish_snapshot(
            &pool,
            RulesSnapshot {
                version: version.into(),
                ..build_sample_snapshot()
            },
        )
        .await
        .unwrap();
    }

    run_successfully(build_command(&pool).await.args(["republish", "older"])).await;

    assert_eq!(list_snapshots(&pool).await.unwrap()[0].version, "older");
}

#[sqlx::test]
async fn republish_fails_for_an_unknown_version(pool: PgPool) {
    assert_fails_with(
        build_command(&pool).await.args(["republish", "unknown"]),
        "was never published",
    )
    .await;
}
