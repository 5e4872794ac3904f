use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn register_signs_in_with_an_unverified_email(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.anonymous.register(" General@Example.com ").await;

    let user = app
        .anonymous
        .with_session(response.assert_status(201))
        .get_user()
        .await;
    assert_eq!(user["email"], EMAIL);
    assert_eq!(user["isEmailVerified"], false);
}

#[sqlx::test]
async fn register_stores_an_argon2id_hash(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.register(EMAIL).await;

    assert_eq!(
        app.query_count("SELECT count(*) FROM users WHERE password_hash LIKE '$argon2id$%'")
            .await,
        1
    );
}

#[sqlx::test]
async fn register_does_not_change_an_existing_account(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.register(EMAIL).await;

    let response = app
        .anonymous
        .post(
            "/auth/register",
            json!({"email": EMAIL, "password": "another password"}),
        )
        .await;

    response.assert_error(409, "emailTaken");
    app.anonymous
        .log_in(EMAIL, PASSWORD)
        .await
        .assert_status(200);
}

#[sqlx::test]
async fn register_rejects_a_malformed_email(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.anonymous
        .register("general")
        .await
        .assert_error(400, "invalidEmail");
}

#[sqlx::test]
async fn register_counts_the_password_length_in_characters(pool: PgPool) {
    let app = TestApp::start(pool).await;

    for (length, expected_status) in [(7, 400), (8, 201), (128, 201), (129, 400)] {
        let credentials =
            json!({"email": format!("{length}@example.com"), "password": "é".repeat(length)});
        app.anonymous
            .post("/auth/register", credentials)
            .await
            .assert_status(expected_status);
    }
}

#[sqlx::test]
async fn login_signs_in_to_the_registered_account(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let first_device = app.register(EMAIL).await;

    let second_device = app
        .anonymous
        .with_session(&app.anonymous.log_in("GENERAL@example.com", PASSWORD).await);

    assert_eq!(
        second_device.get_user().await,
        first_device.get_user().await
    );
}

#[sqlx::test]
async fn login_does_not_distinguish_an_unknown_email_from_a_wrong_password(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.register(EMAIL).await;

    let wrong_password = app.anonymous.log_in(EMAIL, "wrong password").await;
    let unknown_email = app.anonymous.log_in(OTHER_EMAIL, PASSWORD).await;

    wrong_password.assert_error(401, "invalidCredentials");
    assert_eq!(unknown_email.body, wrong_password.body);
}

#[sqlx::test]
async fn login_fails_for_an_account_without_a_password(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.sign_in_with_link(EMAIL).await;

    app.anonymous
        .log_in(EMAIL, "")
        .await
        .assert_error(401, "invalidCredentials");
}
