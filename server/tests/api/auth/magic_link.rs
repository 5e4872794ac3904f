use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn redemption_creates_a_verified_account_without_a_password(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let user = app.sign_in_with_link(EMAIL).await.get_user().await;

    assert_eq!(user["isEmailVerified"], true);
    assert_eq!(user["hasPassword"], false);
}

#[sqlx::test]
async fn link_works_once(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let token = app.request_magic_token(EMAIL).await;
    app.anonymous
        .redeem_token(EMAIL, &token)
        .await
        .assert_status(200);

    app.anonymous
        .redeem_token(EMAIL, &token)
        .await
        .assert_error(400, "invalidLink");
}

#[sqlx::test]
async fn one_of_twenty_concurrent_redemptions_succeeds(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let token = app.request_magic_token(EMAIL).await;

    let responses = join_all((0..20).map(|_| app.anonymous.redeem_token(EMAIL, &token))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 200)
            .count(),
        1
    );
}

#[sqlx::test]
async fn link_expires_after_15_minutes(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let token = app.request_magic_token(EMAIL).await;

    app.execute_sql("UPDATE email_tokens SET expires_at = expires_at - interval '15 minutes'")
        .await;

    app.anonymous
        .redeem_token(EMAIL, &token)
        .await
        .assert_error(400, "invalidLink");
}

#[sqlx::test]
async fn redemption_with_another_email_fails_and_keeps_the_link_usable(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let token = app.request_magic_token(EMAIL).await;

    app.anonymous
        .redeem_token(OTHER_EMAIL, &token)
        .await
        .assert_error(400, "invalidLink");

    app.anonymous
        .redeem_token(EMAIL, &token)
        .await
        .assert_status(200);
}

#[sqlx::test]
async fn opening_the_link_does_not_use_it_up(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.anonymous
        .post("/auth/magic", json!({"email": EMAIL}))
        .await;
    let link = app.mailbox.take_link(EMAIL).await;

    app.anonymous.get(link.as_str()).await.assert_status(200);

    app.anonymous
        .redeem_token(EMAIL, link.fragment().unwrap())
        .await
        .assert_status(200);
}

#[sqlx::test]
async fn first_redemption_locks_out_whoever_registered_the_email(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let registrant = app.register(EMAIL).await;

    app.sign_in_with_link(EMAIL).await;

    registrant
        .get("/me")
        .await
        .assert_error(401, "unauthorized");
    app.anonymous
        .log_in(EMAIL, PASSWORD)
        .await
        .assert_error(401, "invalidCredentials");
}

#[sqlx::test]
async fn first_redemption_keeps_the_records(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.register(EMAIL)
        .await
        .push_change(&build_change(json!({})))
        .await;

    let owner = app.sign_in_with_link(EMAIL).await;

    assert_eq!(owner.pull_records().await.len(), 1);
}

#[sqlx::test]
async fn verification_by_the_registrant_keeps_the_password(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let registrant = app
        .anonymous
        .with_session(&app.anonymous.register(EMAIL).await);

    registrant
        .redeem_token(EMAIL, &app.mailbox.take_token(EMAIL).await)
        .await;

    assert_eq!(registrant.get_user().await["isEmailVerified"], true);
    app.anonymous
        .log_in(EMAIL, PASSWORD)
        .await
        .assert_status(200);
}

#[sqlx::test]
async fn later_redemption_keeps_other_devices_signed_in(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let first_device = app.sign_in_with_link(EMAIL).await;

    app.sign_in_with_link(EMAIL).await;

    first_device.get("/me").await.assert_status(200);
}

#[sqlx::test]
async fn redemption_ignores_an_invalid_bearer_token(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let token = app.request_magic_token(EMAIL).await;

    app.anonymous
        .with_token("stale")
        .redeem_token(EMAIL, &token)
        .await
        .assert_status(200);
}
