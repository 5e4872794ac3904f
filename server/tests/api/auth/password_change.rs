use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

const NEW_PASSWORD: &str = "battery staple";

async fn set_password(client: &ApiClient, current_password: Option<&str>) -> TestResponse {
    client
        .put(
            "/me/password",
            json!({"password": NEW_PASSWORD, "currentPassword": current_password}),
        )
        .await
}

#[sqlx::test]
async fn change_replaces_the_password(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;

    set_password(&client, Some(PASSWORD))
        .await
        .assert_status(204);

    app.anonymous
        .log_in(EMAIL, NEW_PASSWORD)
        .await
        .assert_status(200);
    app.anonymous
        .log_in(EMAIL, PASSWORD)
        .await
        .assert_status(401);
}

#[sqlx::test]
async fn change_requires_the_current_password(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;

    for current_password in [None, Some("wrong password")] {
        set_password(&client, current_password)
            .await
            .assert_error(400, "incorrectPassword");
    }
}

#[sqlx::test]
async fn change_signs_out_only_the_other_devices(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    let other_device = app
        .anonymous
        .with_session(&app.anonymous.log_in(EMAIL, PASSWORD).await);

    set_password(&client, Some(PASSWORD)).await;

    other_device.get("/me").await.assert_status(401);
    client.get("/me").await.assert_status(200);
}

#[sqlx::test]
async fn reset_after_a_magic_link_needs_no_current_password(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.sign_in_with_link(EMAIL).await;

    set_password(&client, None).await.assert_status(204);

    app.anonymous
        .log_in(EMAIL, NEW_PASSWORD)
        .await
        .assert_status(200);
}

#[sqlx::test]
async fn reset_is_refused_15_minutes_after_the_magic_link(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.sign_in_with_link(EMAIL).await;

    app.execute_sql("UPDATE auth_tokens SET created_at = now() - interval '15 minutes'")
        .await;

    set_password(&client, None)
        .await
        .assert_error(400, "incorrectPassword");
}
