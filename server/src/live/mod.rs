//! Live updates: a WebSocket that tells a device when to sync.

mod hub;

use std::time::Duration;

use axum::{
    body::Bytes,
    extract::{
        State, WebSocketUpgrade,
        ws::{CloseFrame, Message, WebSocket, close_code},
    },
    http::{HeaderMap, header},
    response::Response,
};
use tokio::time::{Instant, MissedTickBehavior, interval_at, timeout};
use utoipa_axum::{router::OpenApiRouter, routes};

use hub::Subscription;
pub use hub::{ChangeHub, notify_user, run_listener};

use crate::{
    AppState,
    auth::AuthUser,
    error::{ApiError, ApiResult, ErrorBody},
};

const SUBPROTOCOL: &str = "bearer";
const CHANGED_MESSAGE: &str = r#"{"type":"changed"}"#;
const TOKEN_REVOKED_CLOSE_CODE: u16 = 4401;
const PING_INTERVAL: Duration = Duration::from_secs(30);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
/// Clients send only control frames. The default buffers would take 128 KiB per socket.
const BUFFER_BYTES: usize = 1024;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(open_socket))
}

/// Opens a WebSocket that sends `{"type":"changed"}` when the user's records may have changed.
///
/// A browser cannot set `Authorization` on a WebSocket, so the token is offered as the second
/// subprotocol: `new WebSocket(url, ['bearer', token])`. The server selects `bearer`.
///
/// Sync once the socket is open and after each message. The device that pushed is notified too.
/// The server pings every 30 seconds and ignores the client's messages. It closes with code 4401
/// when the token is revoked, and with 1001 when the instance shuts down.
#[utoipa::path(get, path = "/live", tag = "sync",
    params(("Sec-WebSocket-Protocol" = String, Header, description = "`bearer, <token>`")),
    responses(
        (status = 101, description = "The socket is open"),
        (status = 401, description = "`unauthorized`", body = ErrorBody),
    ),
)]
async fn open_socket(
    State(state): State<AppState>,
    headers: HeaderMap,
    upgrade: WebSocketUpgrade,
) -> ApiResult<Response> {
    let token = find_token(&headers).ok_or(ApiError::Unauthorized)?;
    let claims = state.token_keys.decode_token(token)?;
    // Subscribing first ensures that a revocation is seen by the check or by the socket.
    let subscription = state.change_hub.subscribe(claims.user_id);
    let user = claims.authenticate(&state.pool).await?;

    Ok(upgrade
        .protocols([SUBPROTOCOL])
        .read_buffer_size(BUFFER_BYTES)
        .write_buffer_size(BUFFER_BYTES)
        .max_frame_size(BUFFER_BYTES)
        .max_message_size(BUFFER_BYTES)
        .on_upgrade(move |socket| {
            state
                .tasks
                .track_future(run_socket(socket, state.clone(), user, subscription))
        }))
}

fn find_token(headers: &HeaderMap) -> Option<&str> {
    headers
        .get_all(header::SEC_WEBSOCKET_PROTOCOL)
        .iter()
        .filter_map(|value| value.to_str().ok())
        .flat_map(|value| value.split(',').map(str::trim))
        .find(|protocol| *protocol != SUBPROTOCOL)
}

async fn run_socket(
    mut socket: WebSocket,
    state: AppState,
    user: AuthUser,
    mut subscription: Subscription,
) {
    let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
    ping_timer.set_missed_tick_behavior(MissedTickBehavior::Delay);
    let mut is_pong_pending = false;

    let close_code = loop {
        let message = tokio::select! {
            () = state.shutdown.cancelled() => break close_code::AWAY,
            () = subscription.wait_for_change() => Message::text(CHANGED_MESSAGE),
            _ = ping_timer.tick() => {
                if is_pong_pending {
                    return;
                }
                is_pong_pending = true;
                Message::Ping(Bytes::new())
            }
            received = socket.recv() => {
                let Some(Ok(_)) = received else { return };
                is_pong_pending = false;
                continue;
            }
        };
        // A database failure does not close the socket, since neither message discloses any data.
        if let Err(ApiError::Unauthorized) = user.require_valid_token(&state.pool).await {
            break TOKEN_REVOKED_CLOSE_CODE;
        }
        if !try_send(&mut socket, message).await {
            return;
        }
    };
    let frame = CloseFrame {
        code: close_code,
        reason: "".into(),
    };
    try_send(&mut socket, Message::Close(Some(frame))).await;
}

async fn try_send(socket: &mut WebSocket, message: Message) -> bool {
    matches!(
        timeout(SEND_TIMEOUT, socket.send(message)).await,
        Ok(Ok(()))
    )
}
