use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn page_shows_the_list_without_an_account(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let url = app
        .register_premium(EMAIL)
        .await
        .share_list(json!({"color": "#7D2A22"}))
        .await;

    let response = app.anonymous.get(&url).await;

    for expected in [
        "Tunnel Party</h1>",
        "<h2>Regiment 1</h2>",
        "<h3>Grey Seer</h3>",
        "#7D2A22",
    ] {
        assert!(response.text().contains(expected), "{expected} is missing");
    }
}

#[sqlx::test]
async fn page_is_neither_indexed_nor_cached(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let url = app
        .register_premium(EMAIL)
        .await
        .share_list(json!({}))
        .await;

    let response = app.anonymous.get(&url).await;

    assert!(
        response
            .text()
            .contains(r#"<meta name="robots" content="noindex">"#)
    );
    assert_eq!(response.headers["cache-control"], "no-store");
}

#[sqlx::test]
async fn markup_stays_text_in_every_part_of_the_page(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let text = "<x>\n<x>\n<x>: <x>\nRegiment 1\n<x> (100)\n• <x>";
    let url = app
        .register_premium(EMAIL)
        .await
        .share_list(json!({"title": "<x>", "text": text}))
        .await;

    let response = app.anonymous.get(&url).await;

    assert!(!response.text().contains("<x>"));
    assert_eq!(response.text().matches("&#60;x&#62;").count(), 8);
}

#[sqlx::test]
async fn sharing_requires_premium(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app
        .register(EMAIL)
        .await
        .post("/shares", build_share(json!({})))
        .await;

    response.assert_error(403, "premiumRequired");
}

#[sqlx::test]
async fn sharing_a_list_again_updates_the_same_link(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register_premium(EMAIL).await;
    let first_url = client.share_list(json!({})).await;

    let second_url = client.share_list(json!({"title": "Renamed"})).await;

    assert_eq!(second_url, first_url);
    assert!(
        app.anonymous
            .get(&first_url)
            .await
            .text()
            .contains("Renamed")
    );
}

#[sqlx::test]
async fn sharing_refuses_invalid_fields(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register_premium(EMAIL).await;
    let invalid_fields = [
        json!({"title": ""}),
        json!({"title": "x".repeat(201)}),
        json!({"text": "x".repeat(50_001)}),
        json!({"text": "\0"}),
        json!({"color": "url(#a)"}),
    ];

    for fields in invalid_fields {
        client
            .post("/shares", build_share(fields))
            .await
            .assert_error(400, "invalidRequest");
    }
}

#[sqlx::test]
async fn owner_lists_links_after_premium_expires(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register_premium(EMAIL).await;
    let share = client.post("/shares", build_share(json!({}))).await.json();

    client.set_premium_expiry(TimeDelta::days(-1)).await;

    assert_eq!(
        client.get("/shares").await.json(),
        json!({"shares": [share]})
    );
}

#[sqlx::test]
async fn owner_revokes_a_link_after_premium_expires(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register_premium(EMAIL).await;
    let url = client.share_list(json!({})).await;
    client.set_premium_expiry(TimeDelta::days(-1)).await;

    client.delete(&url).await.assert_status(204);

    app.anonymous.get(&url).await.assert_status(404);
}

#[sqlx::test]
async fn sharing_again_does_not_restore_a_revoked_link(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register_premium(EMAIL).await;
    let revoked_url = client.share_list(json!({})).await;
    client.delete(&revoked_url).await;

    assert_ne!(client.share_list(json!({})).await, revoked_url);
}

#[sqlx::test]
async fn malformed_id_gets_the_not_shared_page(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.anonymous.get("/shares/%00").await;

    assert!(
        response
            .assert_status(404)
            .text()
            .contains("This list isn’t shared")
    );
}
