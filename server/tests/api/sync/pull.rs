use std::cell::Cell;

use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

async fn create_records(client: &ApiClient, count: usize) {
    let changes: Vec<_> = (0..count).map(|_| build_change(json!({}))).collect();
    for batch in changes.chunks(100) {
        client.push_changes(batch).await;
    }
}

/// Returns the page's record count, `cursor` and `hasMore`.
async fn summarize_page(client: &ApiClient, since: i64) -> (usize, i64, bool) {
    let page = client.get(&format!("/sync?since={since}")).await.json();
    (
        page["records"].as_array().unwrap().len(),
        page["cursor"].as_i64().unwrap(),
        page["hasMore"].as_bool().unwrap(),
    )
}

#[sqlx::test]
async fn since_is_a_revision_so_an_old_offline_edit_arrives(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    client.create_record().await;
    let old_change = build_change(json!({"updatedAt": "2001-01-01T00:00:00.000Z"}));
    let result = client.push_change(&old_change).await;

    let page = client.get("/sync?since=1").await.json();

    assert_eq!(
        page,
        json!({"records": [result["record"]], "cursor": 2, "hasMore": false})
    );
}

#[sqlx::test]
async fn empty_page_repeats_since_as_its_cursor(pool: PgPool) {
    let app = TestApp::start(pool).await;

    assert_eq!(
        summarize_page(&app.register(EMAIL).await, 7).await,
        (0, 7, false)
    );
}

#[sqlx::test]
async fn page_has_at_most_200_records(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    create_records(&client, 201).await;

    assert_eq!(summarize_page(&client, 0).await, (200, 200, true));
    assert_eq!(summarize_page(&client, 1).await, (200, 201, false));
}

#[sqlx::test]
async fn page_ends_at_about_1_mib(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    for _ in 0..3 {
        client
            .push_change(&build_change(
                json!({"body": {"notes": "x".repeat(600_000)}}),
            ))
            .await;
    }

    assert_eq!(summarize_page(&client, 0).await, (2, 2, true));
}

#[sqlx::test]
async fn refuses_a_since_that_is_not_a_revision(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;

    for since in ["-1", "2025-01-08T10:00:00.000Z"] {
        client
            .get(&format!("/sync?since={since}"))
            .await
            .assert_error(400, "invalidRequest");
    }
}

#[sqlx::test]
async fn reader_misses_no_record_of_concurrent_writers(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    let is_writing = Cell::new(true);
    let write_records = async {
        join_all((0..30).map(|_| create_records(&client, 5))).await;
        is_writing.set(false);
    };
    let count_pulled_records = async {
        let (mut total_count, mut cursor, mut is_last_pull) = (0, 0, false);
        while !is_last_pull {
            is_last_pull = !is_writing.get();
            let (record_count, next_cursor, _) = summarize_page(&client, cursor).await;
            total_count += record_count;
            cursor = next_cursor;
        }
        total_count
    };

    let ((), pulled_count) = tokio::join!(write_records, count_pulled_records);

    assert_eq!(pulled_count, 150);
}
