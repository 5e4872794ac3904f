use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn verified_purchase_sets_premium_until(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;

    let user = client
        .submit_purchase("appStore", FAKE_PURCHASE_TOKEN)
        .await
        .json();

    assert_eq!(user["premiumUntil"], "2100-01-01T00:00:00.000Z");
    assert_eq!(client.get_user().await, user);
}

#[sqlx::test]
async fn client_cannot_claim_premium(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    let claim = json!({"store": "appStore", "purchaseToken": "none", "status": "active", "expiresAt": "2100-01-01T00:00:00.000Z"});

    client
        .post("/me/entitlement", claim)
        .await
        .assert_error(400, "invalidPurchase");

    assert_eq!(client.get_user().await["premiumUntil"], json!(null));
}

#[sqlx::test]
async fn premium_until_is_the_latest_expiry(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    client
        .submit_purchase("appStore", FAKE_PURCHASE_TOKEN)
        .await;

    let user = client
        .submit_purchase("googlePlay", "fake-purchase:expired:1000")
        .await
        .json();

    assert_eq!(user["premiumUntil"], "2100-01-01T00:00:00.000Z");
}

#[sqlx::test]
async fn purchase_serves_one_account(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.register(EMAIL)
        .await
        .submit_purchase("appStore", FAKE_PURCHASE_TOKEN)
        .await;
    let other_user = app.register(OTHER_EMAIL).await;

    other_user
        .submit_purchase("appStore", FAKE_PURCHASE_TOKEN)
        .await
        .assert_error(409, "purchaseInUse");

    assert_eq!(other_user.get_user().await["premiumUntil"], json!(null));
}

#[sqlx::test]
async fn one_of_two_concurrent_claims_succeeds(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let clients = [app.register(EMAIL).await, app.register(OTHER_EMAIL).await];

    let responses = join_all(
        clients
            .iter()
            .map(|client| client.submit_purchase("appStore", FAKE_PURCHASE_TOKEN)),
    )
    .await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 200)
            .count(),
        1
    );
}

#[sqlx::test]
async fn token_with_a_line_break_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app
        .register(EMAIL)
        .await
        .submit_purchase("googlePlay", "fake-purchase:1\n:4102444800000")
        .await;

    response.assert_error(400, "invalidPurchase");
}

#[sqlx::test]
async fn deletion_releases_the_purchase(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    client
        .submit_purchase("appStore", FAKE_PURCHASE_TOKEN)
        .await;

    client.post_empty("/me/deletion").await;

    app.register(OTHER_EMAIL)
        .await
        .submit_purchase("appStore", FAKE_PURCHASE_TOKEN)
        .await
        .assert_status(200);
}
