//! Signing in and out.

mod bearer_token;
mod email_address;
pub mod email_token;
mod magic_link;
mod password;
mod password_sign_in;

use axum::{extract::State, http::StatusCode};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use bearer_token::{AuthUser, Claims, TokenKeys, revoke_tokens};
use bearer_token::{SignInMethod, issue_token};
pub use email_address::EmailAddress;
pub use password::{PasswordHasher, check_password};

use crate::{
    AppState,
    account::{User, load_user},
    error::ApiResult,
    live,
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(password_sign_in::register))
        .routes(routes!(password_sign_in::log_in))
        .routes(routes!(magic_link::request_magic_link))
        .routes(routes!(magic_link::redeem_magic_link))
        .routes(routes!(log_out))
}

#[derive(Serialize, ToSchema)]
struct Session {
    /// Bearer token, valid for 90 days unless revoked.
    token: String,
    user: User,
}

async fn create_session(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: Uuid,
    method: SignInMethod,
) -> ApiResult<Session> {
    Ok(Session {
        token: issue_token(&state.token_keys, connection, user_id, method).await?,
        user: load_user(connection, user_id).await?,
    })
}

/// Revokes the request's bearer token. The user's other devices stay signed in.
#[utoipa::path(post, path = "/auth/logout", tag = "auth", security(("bearer" = [])), responses(
    (status = 204, description = "The token is revoked"),
))]
async fn log_out(State(state): State<AppState>, user: AuthUser) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!("DELETE FROM auth_tokens WHERE id = $1", user.token_id)
        .execute(&mut *transaction)
        .await?;
    live::notify_user(&mut transaction, user.id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
