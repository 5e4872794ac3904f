use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn returns_the_stored_record(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let change = build_change(json!({}));

    let result = app.register(EMAIL).await.push_change(&change).await;

    let expected_record = json!({
        "id": change["id"],
        "kind": "list",
        "updatedAt": "2025-01-08T10:00:00.000Z",
        "deleted": false,
        "body": {"name": "Original"},
        "conflictOf": null,
        "revision": 1,
    });
    assert_eq!(result, json!({"record": expected_record}));
}

#[sqlx::test]
async fn edit_on_one_device_reaches_another(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let first_device = app.sign_in_with_link(EMAIL).await;
    let second_device = app.sign_in_with_link(EMAIL).await;
    let record = first_device.create_record().await;

    first_device
        .push_change(&build_edit(&record, "Edited", 1))
        .await;

    assert_eq!(second_device.pull_names().await, ["Edited"]);
}

#[sqlx::test]
async fn keeps_unknown_fields_at_every_depth(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    let body = json!({"future": 1.5, "units": [{"__proto__": {"note": "⚔️ \\u0000 '; --"}}]});

    client
        .push_change(&build_change(json!({"body": body})))
        .await;

    assert_eq!(client.pull_records().await[0]["body"], body);
}

#[sqlx::test]
async fn tombstone_removes_the_body(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    let record = client.create_record().await;

    client.push_change(&build_tombstone(&record, 1)).await;

    let records = client.pull_records().await;
    assert_eq!(
        (&records[0]["deleted"], &records[0]["body"]),
        (&json!(true), &json!(null))
    );
}

#[sqlx::test]
async fn repeating_a_push_changes_nothing(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    let change = build_change(json!({}));
    let first_result = client.push_change(&change).await;

    let second_result = client.push_change(&change).await;

    assert_eq!(second_result, first_result);
    assert_eq!(client.pull_records().await.len(), 1);
}

#[sqlx::test]
async fn refuses_more_than_100_changes(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let changes = vec![build_change(json!({})); 101];

    let response = app
        .register(EMAIL)
        .await
        .post("/sync", json!({"changes": changes}))
        .await;

    response.assert_error(413, "payloadTooLarge");
}

#[sqlx::test]
async fn refuses_a_request_over_1_mib(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app
        .register(EMAIL)
        .await
        .post_raw_json("/sync", " ".repeat(1024 * 1024 + 1))
        .await;

    response.assert_error(413, "payloadTooLarge");
}

#[sqlx::test]
async fn maintenance_prunes_applied_changes_after_90_days(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    client.create_record().await;
    app.execute_sql("UPDATE applied_changes SET applied_at = now() - interval '90 days'")
        .await;
    client.create_record().await;

    app.run_maintenance().await;

    assert_eq!(
        app.query_count("SELECT count(*) FROM applied_changes")
            .await,
        1
    );
}
