use std::path::{Path, PathBuf};

use axum::{Router, routing::get};
use flate2::{Compression, read::GzDecoder, write::GzEncoder};
use rules_compiler::{sample::build_sample_snapshot, snapshot::RulesSnapshot};
use sqlx::PgPool;
use warhost_server::rules::{
    RefreshOutcome, RulesSource, list_snapshots, publish_snapshot, refresh_rules,
};

use crate::support::*;

fn get_fixture_directory() -> PathBuf {
    Path::new(env!("CARGO_MANIFEST_DIR")).join("rules-compiler/tests/fixtures/source")
}

fn build_fixture_archive() -> Vec<u8> {
    let mut archive = tar::Builder::new(GzEncoder::new(Vec::new(), Compression::fast()));
    archive
        .append_dir_all("source", get_fixture_directory())
        .unwrap();
    archive.into_inner().unwrap().finish().unwrap()
}

/// Publishes the sample as if it had `unit_count` units, and returns its version.
async fn publish_sample(pool: &PgPool, unit_count: i32) -> String {
    publish_snapshot(pool, build_sample_snapshot())
        .await
        .unwrap();
    sqlx::query("UPDATE rules_snapshots SET unit_count = $1")
        .bind(unit_count)
        .execute(pool)
        .await
        .unwrap();
    get_current_version(pool).await
}

async fn get_current_version(pool: &PgPool) -> String {
    list_snapshots(pool).await.unwrap().remove(0).version
}

async fn start_with_sample(pool: PgPool) -> TestApp {
    publish_snapshot(&pool, build_sample_snapshot())
        .await
        .unwrap();
    TestApp::start(pool).await
}

#[sqlx::test]
async fn latest_is_not_found_before_the_first_publish(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.anonymous
        .get("/rules/latest")
        .await
        .assert_error(404, "notFound");
}

#[sqlx::test]
async fn latest_is_compressed_for_a_client_that_accepts_gzip(pool: PgPool) {
    let app = start_with_sample(pool).await;

    let response = app
        .anonymous
        .get_with_header("/rules/latest", "accept-encoding", "br, gzip;q=0.5")
        .await;

    assert_eq!(response.headers["content-encoding"], "gzip");
    let snapshot: RulesSnapshot =
        serde_json::from_reader(GzDecoder::new(&response.body[..])).unwrap();
    assert!(snapshot == build_sample_snapshot());
}

#[sqlx::test]
async fn latest_is_plain_for_a_client_without_gzip(pool: PgPool) {
    let app = start_with_sample(pool).await;

    for accept_encoding in ["", "identity", "gzip;q=0"] {
        let response = app
            .anonymous
            .get_with_header("/rules/latest", "accept-encoding", accept_encoding)
            .await;
        assert_eq!(response.json()["version"], build_sample_snapshot().version);
    }
}

#[sqlx::test]
async fn etag_is_the_quoted_version(pool: PgPool) {
    let app = start_with_sample(pool).await;

    let response = app.anonymous.get("/rules/latest").await;

    assert_eq!(
        response.headers["etag"],
        format!("\"{}\"", build_sample_snapshot().version)
    );
}

#[sqlx::test]
async fn only_the_current_version_is_not_modified(pool: PgPool) {
    let app = start_with_sample(pool).await;

    for (version, expected_status) in [
        (build_sample_snapshot().version.as_str(), 304),
        ("older", 200),
    ] {
        let etag = format!("\"{version}\"");
        app.anonymous
            .get_with_header("/rules/latest", "if-none-match", &etag)
            .await
            .assert_status(expected_status);
    }
}

#[sqlx::test]
async fn publishing_an_earlier_snapshot_makes_it_the_latest_again(pool: PgPool) {
    let app = start_with_sample(pool).await;
    let newer = RulesSnapshot {
        version: "newer".into(),
        ..build_sample_snapshot()
    };
    publish_snapshot(&app.pool, newer).await.unwrap();
    assert_eq!(
        app.anonymous.get("/rules/latest").await.json()["version"],
        "newer"
    );

    publish_snapshot(&app.pool, build_sample_snapshot())
        .await
        .unwrap();

    assert_eq!(
        app.anonymous.get("/rules/latest").await.json()["version"],
        build_sample_snapshot().version
    );
}

#[sqlx::test]
async fn invalid_snapshot_is_not_published(pool: PgPool) {
    let snapshot = RulesSnapshot {
        factions: Vec::new(),
        ..build_sample_snapshot()
    };

    assert!(publish_snapshot(&pool, snapshot).await.is_err());

    assert!(list_snapshots(&pool).await.unwrap().is_empty());
}

#[sqlx::test]
async fn refresh_publishes_a_downloaded_archive(pool: PgPool) {
    let previous_version = publish_sample(&pool, 1).await;
    let url =
        start_mock_server(Router::new().route("/", get(async || build_fixture_archive()))).await;

    let outcome = refresh_rules(&pool, &RulesSource::Url(url)).await.unwrap();

    assert_eq!(outcome, RefreshOutcome::Published);
    assert_ne!(get_current_version(&pool).await, previous_version);
}

#[sqlx::test]
async fn refresh_does_not_undo_a_rollback(pool: PgPool) {
    let source = RulesSource::Path(get_fixture_directory());
    refresh_rules(&pool, &source).await.unwrap();
    let rollback_version = publish_sample(&pool, 1).await;

    let outcome = refresh_rules(&pool, &source).await.unwrap();

    assert_eq!(outcome, RefreshOutcome::AlreadyPublished);
    assert_eq!(get_current_version(&pool).await, rollback_version);
}

#[sqlx::test]
async fn refresh_keeps_the_snapshot_when_over_a_fifth_of_the_units_is_lost(pool: PgPool) {
    let previous_version = publish_sample(&pool, 1000).await;

    let error = refresh_rules(&pool, &RulesSource::Path(get_fixture_directory()))
        .await
        .unwrap_err();

    assert!(
        error.to_string().starts_with("unit count fell from 1000"),
        "{error}"
    );
    assert_eq!(get_current_version(&pool).await, previous_version);
}

#[sqlx::test]
async fn refresh_keeps_the_snapshot_when_the_download_fails(pool: PgPool) {
    let previous_version = publish_sample(&pool, 1).await;
    let url = start_mock_server(Router::new()).await;

    let error = refresh_rules(&pool, &RulesSource::Url(url))
        .await
        .unwrap_err();

    assert!(format!("{error:#}").contains("404 Not Found"), "{error:#}");
    assert_eq!(get_current_version(&pool).await, previous_version);
}

#[sqlx::test]
async fn refresh_keeps_the_snapshot_when_a_file_is_malformed(pool: PgPool) {
    let previous_version = publish_sample(&pool, 1).await;
    let directory = tempfile::tempdir().unwrap();
    std::fs::write(directory.path().join("Truncated.gst"), "<gameSystem").unwrap();

    let error = refresh_rules(&pool, &RulesSource::Path(directory.path().into()))
        .await
        .unwrap_err();

    assert!(format!("{error:#}").contains("Truncated.gst"), "{error:#}");
    assert_eq!(get_current_version(&pool).await, previous_version);
}

#[sqlx::test]
async fn scheduled_job_refreshes_the_rules(pool: PgPool) {
    let previous_version = publish_sample(&pool, 1).await;

    let app = TestApp::start_with(pool, |config, _| {
        config.rules_source = Some(RulesSource::Path(get_fixture_directory()));
        config.rules_refresh_schedule = "* * * * * *".parse().unwrap();
    })
    .await;

    wait_until(async || get_current_version(&app.pool).await != previous_version).await;
}

#[sqlx::test]
async fn new_installation_compiles_its_source_at_start(pool: PgPool) {
    let source = RulesSource::Path(get_fixture_directory());

    let app = TestApp::start_with(pool, |config, _| config.rules_source = Some(source)).await;

    wait_until(async || app.anonymous.get("/rules/latest").await.status == 200).await;
}
