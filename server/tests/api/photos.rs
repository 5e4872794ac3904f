use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

const PNG: &[u8] = b"\x89PNG\r\n\x1A\n image data";
const MAX_PHOTO_BYTES: usize = 5 * 1024 * 1024;

async fn create_item_with_photo(client: &ApiClient) -> Value {
    client.put_bytes(PHOTO_PATH, JPEG).await.assert_status(204);
    let change = build_change(json!({"kind": "collectionItem", "body": {"photoUri": PHOTO_PATH}}));
    client.push_change(&change).await["record"].take()
}

async fn run_maintenance_for_30_days(app: &TestApp) {
    app.run_maintenance().await;
    app.execute_sql(
        "UPDATE photos SET unreferenced_since = unreferenced_since - interval '30 days'",
    )
    .await;
    app.run_maintenance().await;
}

#[sqlx::test]
async fn download_returns_the_upload_with_the_type_of_its_signature(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register_premium(EMAIL).await;

    for (content, expected_type) in [(JPEG, "image/jpeg"), (PNG, "image/png")] {
        client
            .put_bytes(PHOTO_PATH, content)
            .await
            .assert_status(204);
        let response = client.get(PHOTO_PATH).await;
        assert_eq!(response.body, content);
        assert_eq!(response.headers["content-type"], expected_type);
    }
}

#[sqlx::test]
async fn upload_requires_premium(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.register(EMAIL)
        .await
        .put_bytes(PHOTO_PATH, JPEG)
        .await
        .assert_error(403, "premiumRequired");
}

#[sqlx::test]
async fn upload_refuses_another_file_type(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app
        .register_premium(EMAIL)
        .await
        .put_bytes(PHOTO_PATH, b"<svg/>")
        .await;

    response.assert_error(415, "unsupportedMediaType");
}

#[sqlx::test]
async fn upload_limit_is_5_mib(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register_premium(EMAIL).await;
    let mut content = JPEG.to_vec();
    content.resize(MAX_PHOTO_BYTES + 1, 0);

    client
        .put_bytes(PHOTO_PATH, &content[..MAX_PHOTO_BYTES])
        .await
        .assert_status(204);
    client
        .put_bytes(PHOTO_PATH, &content)
        .await
        .assert_error(413, "payloadTooLarge");
}

#[sqlx::test]
async fn id_must_be_a_uuid(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app
        .register_premium(EMAIL)
        .await
        .put_bytes("/photos/a%2Fb", JPEG)
        .await;

    response.assert_error(400, "invalidRequest");
}

#[sqlx::test]
async fn expired_premium_is_read_only(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register_premium(EMAIL).await;
    client.put_bytes(PHOTO_PATH, JPEG).await;

    client.set_premium_expiry(TimeDelta::days(-1)).await;

    client
        .put_bytes(PHOTO_PATH, PNG)
        .await
        .assert_error(403, "premiumRequired");
    assert_eq!(client.get(PHOTO_PATH).await.body, JPEG);
}

#[sqlx::test]
async fn cleanup_keeps_a_referenced_photo(pool: PgPool) {
    let app = TestApp::start(pool).await;
    create_item_with_photo(&app.register_premium(EMAIL).await).await;

    run_maintenance_for_30_days(&app).await;

    assert_eq!(app.count_stored_photos(), 1);
}

#[sqlx::test]
async fn cleanup_keeps_the_photo_of_a_conflict_copy(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register_premium(EMAIL).await;
    let record = create_item_with_photo(&client).await;
    client
        .push_change(&merge_fields(
            build_tombstone(&record, 1),
            json!({"baseRevision": 0}),
        ))
        .await;

    run_maintenance_for_30_days(&app).await;

    assert_eq!(app.count_stored_photos(), 1);
}

#[sqlx::test]
async fn cleanup_keeps_a_photo_whose_record_arrives_late(pool: PgPool) {
    let app = TestApp::start(pool).await;
    create_item_with_photo(&app.register_premium(EMAIL).await).await;
    app.execute_sql("UPDATE photos SET unreferenced_since = now() - interval '31 days'")
        .await;

    app.run_maintenance().await;

    assert_eq!(app.count_stored_photos(), 1);
}

#[sqlx::test]
async fn cleanup_deletes_a_photo_30_days_after_its_record(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register_premium(EMAIL).await;
    let record = create_item_with_photo(&client).await;
    client.push_change(&build_tombstone(&record, 1)).await;

    app.run_maintenance().await;
    assert_eq!(app.count_stored_photos(), 1);
    run_maintenance_for_30_days(&app).await;
    assert_eq!(app.count_stored_photos(), 0);
}
