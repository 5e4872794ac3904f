use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn later_concurrent_edit_wins_and_the_stored_one_becomes_a_copy(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    let record = client.create_record().await;
    client.push_change(&build_edit(&record, "Earlier", 1)).await;

    let result = client.push_change(&build_edit(&record, "Later", 2)).await;

    assert_eq!(result["record"]["body"]["name"], "Later");
    let copy = &client.pull_records().await[1];
    assert_eq!(copy["body"]["name"], "Earlier");
    assert_eq!(copy["conflictOf"], record["id"]);
}

#[sqlx::test]
async fn earlier_concurrent_edit_loses_and_becomes_a_copy(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    let record = client.create_record().await;
    client.push_change(&build_edit(&record, "Later", 2)).await;

    let result = client.push_change(&build_edit(&record, "Earlier", 1)).await;

    assert_eq!(result["record"]["body"]["name"], "Later");
    let copy = &client.pull_records().await[1];
    assert_eq!(copy["body"]["name"], "Earlier");
    assert_eq!(copy["conflictOf"], record["id"]);
}

#[sqlx::test]
async fn stored_record_wins_a_tie(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    let record = client.create_record().await;
    client.push_change(&build_edit(&record, "First", 1)).await;

    let result = client.push_change(&build_edit(&record, "Second", 1)).await;

    assert_eq!(result["record"]["body"]["name"], "First");
}

#[sqlx::test]
async fn edit_that_loses_to_a_concurrent_delete_becomes_a_copy(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    let record = client.create_record().await;
    client.push_change(&build_edit(&record, "Edited", 1)).await;

    client.push_change(&build_tombstone(&record, 2)).await;

    assert_eq!(client.pull_names().await, [json!(null), json!("Edited")]);
}

#[sqlx::test]
async fn delete_that_loses_to_a_concurrent_edit_leaves_no_copy(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    let record = client.create_record().await;
    client.push_change(&build_tombstone(&record, 1)).await;

    client.push_change(&build_edit(&record, "Edited", 2)).await;

    assert_eq!(client.pull_names().await, ["Edited"]);
}

#[sqlx::test]
async fn second_edit_after_a_lost_response_is_not_a_conflict(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    let record = client.create_record().await;
    let first_edit = build_edit(&record, "First", 1);
    client.push_change(&first_edit).await;

    let second_edit = merge_fields(
        build_edit(&record, "Second", 2),
        json!({"changeId": first_edit["changeId"]}),
    );
    client.push_change(&second_edit).await;

    assert_eq!(client.pull_names().await, ["Second"]);
}

#[sqlx::test]
async fn retry_after_another_device_has_edited_is_not_a_conflict(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    let change = build_change(json!({}));
    let result = client.push_change(&change).await;
    client
        .push_change(&build_edit(&result["record"], "Edited", 1))
        .await;

    client.push_change(&change).await;

    assert_eq!(client.pull_names().await, ["Edited"]);
}

#[sqlx::test]
async fn retry_of_a_losing_edit_makes_no_second_copy(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    let record = client.create_record().await;
    client.push_change(&build_edit(&record, "Later", 2)).await;
    let losing_edit = build_edit(&record, "Earlier", 1);
    client.push_change(&losing_edit).await;

    client.push_change(&losing_edit).await;

    assert_eq!(client.pull_names().await, ["Later", "Earlier"]);
}

#[sqlx::test]
async fn editing_a_copy_clears_conflict_of(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    let record = client.create_record().await;
    client
        .push_changes(&[
            build_edit(&record, "Later", 2),
            build_edit(&record, "Earlier", 1),
        ])
        .await;
    let copy = &client.pull_records().await[1];

    client.push_change(&build_edit(copy, "Kept", 3)).await;

    assert_eq!(client.pull_records().await[1]["conflictOf"], json!(null));
}
