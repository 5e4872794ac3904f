//! No route exposes or changes another user's data.

use serde_json::json;
use sqlx::PgPool;
use warhost_server::build_openapi;

use crate::support::*;

/// `/live` takes its token as a subprotocol, and is tested in `live.rs`.
const PATHS_WITHOUT_AUTHORIZATION: [&str; 7] = [
    "/health",
    "/rules/latest",
    "/auth/register",
    "/auth/login",
    "/auth/magic",
    "/auth/magic/redeem",
    "/live",
];

#[sqlx::test]
async fn every_other_documented_route_requires_a_token(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let document = serde_json::to_value(build_openapi()).unwrap();
    let mut paths = document["paths"].as_object().unwrap().clone();
    paths.retain(|path, _| !PATHS_WITHOUT_AUTHORIZATION.contains(&path.as_str()));
    assert!(!paths.is_empty());

    for (path, operations) in paths {
        for method in operations.as_object().unwrap().keys() {
            let request = app
                .anonymous
                .build_request(method.to_uppercase().parse().unwrap(), &path);
            assert_eq!(
                TestResponse::receive(request).await.status,
                401,
                "{method} {path}"
            );
        }
    }
}

#[sqlx::test]
async fn me_returns_the_user_of_the_token(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, other_user) = (app.register(EMAIL).await, app.register(OTHER_EMAIL).await);

    assert_eq!(owner.get_user().await["email"], EMAIL);
    assert_eq!(other_user.get_user().await["email"], OTHER_EMAIL);
}

#[sqlx::test]
async fn pull_omits_records_of_another_user(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.register(EMAIL).await.create_record().await;

    assert!(
        app.register(OTHER_EMAIL)
            .await
            .pull_records()
            .await
            .is_empty()
    );
}

#[sqlx::test]
async fn push_with_the_ids_of_another_user_creates_a_separate_record(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, other_user) = (app.register(EMAIL).await, app.register(OTHER_EMAIL).await);
    let change = build_change(json!({}));
    owner.push_change(&change).await;

    let overrides = json!({"userId": owner.get_user().await["id"], "body": {"name": "Other"}});
    let result = other_user
        .push_change(&merge_fields(change, overrides))
        .await;

    assert_eq!(result["record"]["body"]["name"], "Other");
    assert_eq!(owner.pull_names().await, ["Original"]);
}

#[sqlx::test]
async fn socket_is_not_notified_of_a_push_by_another_user(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, other_user) = (app.register(EMAIL).await, app.register(OTHER_EMAIL).await);
    let mut owner_socket = LiveSocket::connect(&owner).await.unwrap();
    let mut other_socket = LiveSocket::connect(&other_user).await.unwrap();

    owner.create_record().await;

    owner_socket.assert_changed().await;
    other_socket.assert_no_message().await;
}

#[sqlx::test]
async fn photo_of_another_user_is_not_found(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.register_premium(EMAIL)
        .await
        .put_bytes(PHOTO_PATH, JPEG)
        .await
        .assert_status(204);

    app.register_premium(OTHER_EMAIL)
        .await
        .get(PHOTO_PATH)
        .await
        .assert_error(404, "notFound");
}

#[sqlx::test]
async fn upload_does_not_replace_the_photo_of_another_user(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let owner = app.register_premium(EMAIL).await;
    owner.put_bytes(PHOTO_PATH, JPEG).await;

    app.register_premium(OTHER_EMAIL)
        .await
        .put_bytes(PHOTO_PATH, b"\xFF\xD8\xFF other")
        .await
        .assert_status(204);

    assert_eq!(owner.get(PHOTO_PATH).await.body, JPEG);
}

#[sqlx::test]
async fn share_list_omits_links_of_another_user(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.register_premium(EMAIL)
        .await
        .share_list(json!({}))
        .await;

    let response = app.register_premium(OTHER_EMAIL).await.get("/shares").await;

    assert_eq!(response.json(), json!({"shares": []}));
}

#[sqlx::test]
async fn link_of_another_user_cannot_be_revoked(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let url = app
        .register_premium(EMAIL)
        .await
        .share_list(json!({}))
        .await;

    app.register_premium(OTHER_EMAIL)
        .await
        .delete(&url)
        .await
        .assert_error(404, "notFound");

    app.anonymous.get(&url).await.assert_status(200);
}

#[sqlx::test]
async fn sharing_the_list_id_of_another_user_creates_a_separate_link(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let url = app
        .register_premium(EMAIL)
        .await
        .share_list(json!({}))
        .await;

    let other_url = app
        .register_premium(OTHER_EMAIL)
        .await
        .share_list(json!({}))
        .await;

    assert_ne!(other_url, url);
}
