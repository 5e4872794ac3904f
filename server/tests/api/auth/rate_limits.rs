use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

async fn request_link(app: &TestApp, email: &str, forwarded_for: &str) -> TestResponse {
    let request = app
        .anonymous
        .build_request(Method::POST, "/auth/magic")
        .header("x-forwarded-for", forwarded_for);
    TestResponse::receive(request.json(&json!({"email": email}))).await
}

#[sqlx::test]
async fn mail_over_the_limit_is_refused_with_retry_after(pool: PgPool) {
    let app = TestApp::start_with(pool, |config, _| config.rate_limits.mail_rate_limit = 1).await;
    app.request_magic_token(EMAIL).await;

    let response = app
        .anonymous
        .post("/auth/magic", json!({"email": "GENERAL@example.com"}))
        .await;

    response.assert_error(429, "rateLimited");
    let retry_after: u32 = response.headers["retry-after"]
        .to_str()
        .unwrap()
        .parse()
        .unwrap();
    assert!((3500..=3600).contains(&retry_after));
}

#[sqlx::test]
async fn limit_resets_when_its_window_ends(pool: PgPool) {
    let app = TestApp::start_with(pool, |config, _| config.rate_limits.mail_rate_limit = 1).await;
    app.request_magic_token(EMAIL).await;

    app.execute_sql("UPDATE rate_limits SET window_ends_at = now()")
        .await;

    app.anonymous
        .post("/auth/magic", json!({"email": EMAIL}))
        .await
        .assert_status(202);
}

#[sqlx::test]
async fn login_failure_limit_holds_for_concurrent_attempts(pool: PgPool) {
    let app = TestApp::start_with(pool, |config, _| {
        config.rate_limits.login_failure_rate_limit = 2
    })
    .await;

    let responses = join_all((0..6).map(|_| app.anonymous.log_in(EMAIL, "wrong password"))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 429)
            .count(),
        4
    );
}

#[sqlx::test]
async fn successful_login_is_not_a_failure(pool: PgPool) {
    let app = TestApp::start_with(pool, |config, _| {
        config.rate_limits.login_failure_rate_limit = 1
    })
    .await;
    app.register(EMAIL).await;

    app.anonymous.log_in(EMAIL, PASSWORD).await;

    app.anonymous
        .log_in(EMAIL, PASSWORD)
        .await
        .assert_status(200);
}

#[sqlx::test]
async fn address_limit_ignores_x_forwarded_for_by_default(pool: PgPool) {
    let app = TestApp::start_with(pool, |config, _| config.rate_limits.auth_rate_limit = 1).await;
    request_link(&app, EMAIL, "192.0.2.1")
        .await
        .assert_status(202);

    request_link(&app, OTHER_EMAIL, "192.0.2.2")
        .await
        .assert_error(429, "rateLimited");
}

#[sqlx::test]
async fn address_limit_uses_the_last_x_forwarded_for_entry_behind_a_proxy(pool: PgPool) {
    let app = TestApp::start_with(pool, |config, _| {
        config.trust_proxy = true;
        config.rate_limits.auth_rate_limit = 1;
    })
    .await;
    request_link(&app, EMAIL, "192.0.2.1")
        .await
        .assert_status(202);

    request_link(&app, EMAIL, "192.0.2.1, 192.0.2.2")
        .await
        .assert_status(202);
    request_link(&app, EMAIL, "192.0.2.3, 192.0.2.1")
        .await
        .assert_status(429);
}
