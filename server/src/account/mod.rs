//! The signed-in user's account.

pub mod deletion;
mod password_change;

use axum::{Json, extract::State};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    AppState,
    auth::AuthUser,
    entitlements::find_premium_until,
    error::{ApiError, ApiResult},
    timestamp::Timestamp,
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_user))
        .routes(routes!(password_change::set_password))
        .routes(routes!(deletion::request_deletion))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    id: Uuid,
    email: String,
    is_email_verified: bool,
    has_password: bool,
    created_at: Timestamp,
    /// The latest expiry of the user's entitlements, which can be in the past. Null without any.
    #[schema(required)]
    premium_until: Option<Timestamp>,
    #[schema(required)]
    deletion_requested_at: Option<Timestamp>,
}

pub async fn load_user(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<User> {
    let row = sqlx::query!(
        r#"SELECT email, is_email_verified, password_hash IS NOT NULL AS "has_password!",
               created_at, deletion_requested_at
           FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(ApiError::Unauthorized)?;

    Ok(User {
        id: user_id,
        email: row.email,
        is_email_verified: row.is_email_verified,
        has_password: row.has_password,
        created_at: row.created_at.into(),
        premium_until: find_premium_until(connection, user_id).await?,
        deletion_requested_at: row.deletion_requested_at.map(Timestamp),
    })
}

/// Returns the signed-in user.
#[utoipa::path(get, path = "/me", tag = "account", security(("bearer" = [])), responses(
    (status = 200, description = "The user", body = User),
))]
async fn get_user(State(state): State<AppState>, user: AuthUser) -> ApiResult<Json<User>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(load_user(&mut connection, user.id).await?))
}
