use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn unknown_path_has_the_error_shape(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.anonymous
        .get("/unknown")
        .await
        .assert_error(404, "notFound");
}

#[sqlx::test]
async fn wrong_method_has_the_error_shape(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.anonymous
        .delete("/health")
        .await
        .assert_error(405, "invalidRequest");
}

#[sqlx::test]
async fn malformed_json_has_the_error_shape(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.anonymous
        .post_raw_json("/auth/login", "{".into())
        .await
        .assert_error(400, "invalidRequest");
}

#[sqlx::test]
async fn missing_field_is_named(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app
        .anonymous
        .post("/auth/login", json!({"email": EMAIL}))
        .await;

    response.assert_error(400, "invalidRequest");
    assert!(response.text().contains("missing field `password`"));
}

#[sqlx::test]
async fn wrong_content_type_has_the_error_shape(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.anonymous
        .post_form("/auth/magic", "email", EMAIL)
        .await
        .assert_error(415, "unsupportedMediaType");
}

#[sqlx::test]
async fn default_body_limit_is_64_kib(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app
        .anonymous
        .post_raw_json("/auth/login", " ".repeat(64 * 1024 + 1))
        .await;

    response.assert_error(413, "payloadTooLarge");
}

#[sqlx::test]
async fn internal_error_discloses_no_details(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.execute_sql("DROP TABLE rules_snapshots").await;

    let response = app.anonymous.get("/rules/latest").await;

    assert_eq!(
        response.assert_status(500).json(),
        json!({"code": "internal", "message": "internal server error"})
    );
}
