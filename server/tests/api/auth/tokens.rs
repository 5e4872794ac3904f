use jsonwebtoken::{EncodingKey, Header, dangerous::insecure_decode_claims};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

/// Returns a client whose token has the claims of `client` and `overrides`, signed with `secret`.
fn resign_token(client: &ApiClient, overrides: Value, secret: &str) -> ApiClient {
    let claims = merge_fields(
        insecure_decode_claims(client.token.as_ref().unwrap()).unwrap(),
        overrides,
    );
    let key = EncodingKey::from_secret(secret.as_bytes()).unwrap();
    client.with_token(&jsonwebtoken::encode(&Header::default(), &claims, &key).unwrap())
}

#[sqlx::test]
async fn token_needs_the_configured_secret(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;

    resign_token(&client, json!({}), JWT_SECRET)
        .get("/me")
        .await
        .assert_status(200);
    resign_token(&client, json!({}), "another-secret-of-at-least-32-bytes")
        .get("/me")
        .await
        .assert_status(401);
}

#[sqlx::test]
async fn expired_token_is_rejected(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;

    resign_token(&client, json!({"exp": 1_000_000}), JWT_SECRET)
        .get("/me")
        .await
        .assert_error(401, "unauthorized");
}

#[sqlx::test]
async fn logout_revokes_only_its_own_token(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    let other_device = app
        .anonymous
        .with_session(&app.anonymous.log_in(EMAIL, PASSWORD).await);

    client.post_empty("/auth/logout").await.assert_status(204);

    client.get("/me").await.assert_error(401, "unauthorized");
    other_device.get("/me").await.assert_status(200);
}
