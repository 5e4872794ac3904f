use serde_json::json;
use sqlx::PgPool;
use tokio_tungstenite::tungstenite;

use crate::support::*;

#[sqlx::test]
async fn push_notifies_every_socket_of_the_user(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    let mut first_socket = LiveSocket::connect(&client).await.unwrap();
    let mut second_socket = LiveSocket::connect(&client).await.unwrap();

    client.create_record().await;

    first_socket.assert_changed().await;
    second_socket.assert_changed().await;
}

#[sqlx::test]
async fn push_notifies_a_socket_on_another_instance(pool: PgPool) {
    let socket_instance = TestApp::start(pool.clone()).await;
    let client = socket_instance.register(EMAIL).await;
    let mut socket = LiveSocket::connect(&client).await.unwrap();
    let push_instance = TestApp::start(pool).await;

    client
        .with_server_of(&push_instance.anonymous)
        .create_record()
        .await;

    socket.assert_changed().await;
}

#[sqlx::test]
async fn push_that_writes_nothing_sends_no_notification(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (client, other_client) = (app.register(EMAIL).await, app.register(OTHER_EMAIL).await);
    let mut socket = LiveSocket::connect(&client).await.unwrap();
    let mut other_socket = LiveSocket::connect(&other_client).await.unwrap();

    client
        .push_change(&build_change(json!({"kind": "roster"})))
        .await;

    // Notifications arrive in commit order, so this one follows any from the first push.
    other_client.create_record().await;
    other_socket.assert_changed().await;
    socket.assert_no_message().await;
}

#[sqlx::test]
async fn handshake_needs_a_valid_token(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let revoked_client = app.register(EMAIL).await;
    revoked_client.post_empty("/auth/logout").await;

    for client in [
        &app.anonymous,
        &app.anonymous.with_token("forged"),
        &revoked_client,
    ] {
        let result = LiveSocket::connect(client).await;
        assert!(
            matches!(result, Err(tungstenite::Error::Http(response)) if response.status() == 401)
        );
    }
}

#[sqlx::test]
async fn logout_closes_the_socket_with_4401(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    let mut socket = LiveSocket::connect(&client).await.unwrap();

    client.post_empty("/auth/logout").await;

    assert_eq!(socket.receive_close_code().await, 4401);
}
