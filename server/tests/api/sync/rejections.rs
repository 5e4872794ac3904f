use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

fn build_collection_change(offset: TimeDelta) -> Value {
    build_change(json!({"kind": "collectionItem", "updatedAt": Utc::now() + offset}))
}

fn build_body_of_size(byte_count: usize) -> Value {
    json!({"name": "x".repeat(byte_count - r#"{"name":""}"#.len())})
}

#[sqlx::test]
async fn malformed_change_is_invalid(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    let malformed_fields = [
        json!({"id": "1"}),
        json!({"kind": "roster"}),
        json!({"updatedAt": "yesterday"}),
        json!({"baseRevision": -1}),
        json!({"changeId": null}),
        json!({"deleted": true}),
        json!({"body": null}),
        json!({"body": []}),
        json!({"body": {"units": [{"notes": "\0"}]}}),
        json!({"body": {"\0": 1}}),
    ];

    for fields in malformed_fields {
        let result = client.push_change(&build_change(fields.clone())).await;
        assert_eq!(result, json!({"rejection": "invalid"}), "{fields}");
    }
}

#[sqlx::test]
async fn body_limit_is_900_kib(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;

    let at_limit = client
        .push_change(&build_change(
            json!({"body": build_body_of_size(900 * 1024)}),
        ))
        .await;
    let over_limit = client
        .push_change(&build_change(
            json!({"body": build_body_of_size(900 * 1024 + 1)}),
        ))
        .await;

    assert_eq!(at_limit["record"]["revision"], 1);
    assert_eq!(over_limit["rejection"], "invalid");
}

#[sqlx::test]
async fn unpaired_surrogate_does_not_fail_the_batch(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    let changes = [
        build_change(json!({"body": {"name": "SURROGATE"}})),
        build_change(json!({})),
    ];
    let request = json!({"changes": changes})
        .to_string()
        .replace("SURROGATE", r"\ud83d");

    let response = client.post_raw_json("/sync", request).await;

    assert_eq!(response.json()["results"][0]["rejection"], "invalid");
    assert_eq!(client.pull_names().await, ["Original"]);
}

#[sqlx::test]
async fn collection_item_without_premium_does_not_fail_the_batch(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let changes = [
        build_collection_change(TimeDelta::zero()),
        build_change(json!({})),
    ];

    let results = app.register(EMAIL).await.push_changes(&changes).await;

    assert_eq!(results[0], json!({"rejection": "premiumRequired"}));
    assert_eq!(results[1]["record"]["revision"], 1);
}

#[sqlx::test]
async fn expired_premium_admits_only_edits_made_before_expiry(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    client.set_premium_expiry(TimeDelta::days(-2)).await;

    let changes = [
        build_collection_change(TimeDelta::days(-3)),
        build_collection_change(TimeDelta::days(-1)),
    ];
    let results = client.push_changes(&changes).await;

    assert_eq!(results[0]["record"]["revision"], 1);
    assert_eq!(results[1]["rejection"], "premiumRequired");
}

#[sqlx::test]
async fn active_premium_admits_an_edit_from_a_fast_clock(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register_premium(EMAIL).await;

    let result = client
        .push_change(&build_collection_change(TimeDelta::days(365)))
        .await;

    assert_eq!(result["record"]["revision"], 1);
}

#[sqlx::test]
async fn collection_tombstone_needs_no_premium(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let tombstone = build_change(json!({"kind": "collectionItem", "deleted": true, "body": null}));

    let result = app.register(EMAIL).await.push_change(&tombstone).await;

    assert_eq!(result["record"]["deleted"], true);
}

#[sqlx::test]
async fn collection_stays_readable_after_expiry(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register_premium(EMAIL).await;
    client
        .push_change(&build_collection_change(TimeDelta::zero()))
        .await;

    client.set_premium_expiry(TimeDelta::days(-1)).await;

    assert_eq!(client.pull_records().await.len(), 1);
}
