//! Web links that show a list to someone without the app. `pages::shared_list` renders them.

use axum::{
    Json,
    extract::{DefaultBodyLimit, Path, State},
    http::StatusCode,
};
use base64::{Engine, engine::general_purpose::URL_SAFE_NO_PAD};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    AppState,
    auth::AuthUser,
    entitlements::PremiumUser,
    error::{ApiError, ApiResult, ErrorBody},
    timestamp::Timestamp,
};

const MAX_TITLE_LENGTH: usize = 200;
const MAX_TEXT_LENGTH: usize = 50_000;
const MAX_REQUEST_BYTES: usize = 256 * 1024;
const PAGE_PATH_PREFIX: &str = "/shares/";

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(share_list, list_shares))
        .routes(routes!(revoke_share))
        .layer(DefaultBodyLimit::max(MAX_REQUEST_BYTES))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ShareRequest {
    list_id: Uuid,
    #[schema(min_length = 1, max_length = 200)]
    title: String,
    /// The list as the app exports it, in the official app's plain layout.
    #[schema(min_length = 1, max_length = 50_000)]
    text: String,
    /// The faction's colour.
    #[schema(pattern = "^#[0-9A-Fa-f]{6}$")]
    color: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Share {
    id: String,
    list_id: Uuid,
    title: String,
    /// The web page. Anyone who has this address can read it.
    url: String,
    updated_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
struct ShareList {
    /// Most recently updated first.
    shares: Vec<Share>,
}

/// Returns whether `id` has the form of a share's id: 128 bits in base64url.
pub fn is_share_id(id: &str) -> bool {
    URL_SAFE_NO_PAD
        .decode(id)
        .is_ok_and(|bytes| bytes.len() == size_of::<u128>())
}

fn generate_share_id() -> String {
    URL_SAFE_NO_PAD.encode(rand::random::<u128>().to_be_bytes())
}

/// Publishes a copy of a list as a web page.
///
/// Sharing the same `listId` again updates the page and keeps its address.
#[utoipa::path(post, path = "/shares", tag = "shares", security(("bearer" = [])),
    request_body = ShareRequest,
    responses(
        (status = 200, description = "The link", body = Share),
        (status = 403, description = "`premiumRequired`", body = ErrorBody),
    ),
)]
async fn share_list(
    State(state): State<AppState>,
    PremiumUser(user): PremiumUser,
    Json(request): Json<ShareRequest>,
) -> ApiResult<Json<Share>> {
    validate_text("title", &request.title, MAX_TITLE_LENGTH)?;
    validate_text("text", &request.text, MAX_TEXT_LENGTH)?;
    if !request.color.as_deref().is_none_or(is_hex_color) {
        return Err(ApiError::InvalidRequest(
            "color must have the form #RRGGBB".into(),
        ));
    }

    let mut transaction = state.pool.begin().await?;
    user.lock_account(&mut transaction).await?;
    let share = sqlx::query_as!(
        Share,
        r#"INSERT INTO shares (id, user_id, list_id, title, text, color)
           VALUES ($1, $2, $3, $4, $5, $6)
           ON CONFLICT (user_id, list_id) DO UPDATE
           SET title = excluded.title, text = excluded.text, color = excluded.color, updated_at = now()
           RETURNING id, list_id, title, $7 || id AS "url!", updated_at"#,
        generate_share_id(),
        user.id,
        request.list_id,
        request.title,
        request.text,
        request.color,
        state.config.build_public_url(PAGE_PATH_PREFIX),
    )
    .fetch_one(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(Json(share))
}

/// Returns the user's links, also after premium has expired.
#[utoipa::path(get, path = "/shares", tag = "shares", security(("bearer" = [])), responses(
    (status = 200, description = "The links", body = ShareList),
))]
async fn list_shares(State(state): State<AppState>, user: AuthUser) -> ApiResult<Json<ShareList>> {
    let shares = sqlx::query_as!(
        Share,
        r#"SELECT id, list_id, title, $2 || id AS "url!", updated_at
           FROM shares WHERE user_id = $1 ORDER BY updated_at DESC"#,
        user.id,
        state.config.build_public_url(PAGE_PATH_PREFIX),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(ShareList { shares }))
}

/// Revokes one of the user's links, also after premium has expired.
///
/// Sharing the list again creates a different address.
#[utoipa::path(delete, path = "/shares/{id}", tag = "shares", security(("bearer" = [])),
    params(("id" = String, Path)),
    responses(
        (status = 204, description = "The link is revoked"),
        (status = 404, description = "`notFound`", body = ErrorBody),
    ),
)]
async fn revoke_share(
    State(state): State<AppState>,
    user: AuthUser,
    Path(id): Path<String>,
) -> ApiResult<StatusCode> {
    if !is_share_id(&id) {
        return Err(ApiError::NotFound("share"));
    }
    sqlx::query!(
        "DELETE FROM shares WHERE id = $1 AND user_id = $2 RETURNING id",
        id,
        user.id
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound("share"))?;
    Ok(StatusCode::NO_CONTENT)
}

fn validate_text(field_name: &str, value: &str, max_length: usize) -> ApiResult<()> {
    let length = value.chars().count();
    if !(1..=max_length).contains(&length) {
        return Err(ApiError::InvalidRequest(format!(
            "{field_name} must have between 1 and {max_length} characters, received {length}"
        )));
    }
    if value.contains('\0') {
        return Err(ApiError::InvalidRequest(format!(
            "{field_name} must not contain U+0000"
        )));
    }
    Ok(())
}

fn is_hex_color(color: &str) -> bool {
    color
        .strip_prefix('#')
        .is_some_and(|digits| digits.len() == 6 && hex::decode(digits).is_ok())
}
