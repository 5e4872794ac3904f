//! Collection photos. They pass through the server, so the bucket stays private.

mod cleanup;
mod s3;
mod store;

use axum::{
    body::Bytes,
    extract::{DefaultBodyLimit, Path, State, rejection::BytesRejection},
    http::{StatusCode, header},
    response::IntoResponse,
};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub(crate) use cleanup::{delete_unreferenced_photos, delete_user_photos};
pub use s3::{S3Config, S3PhotoStore};
pub use store::{PhotoKey, PhotoStore};

use crate::{
    AppState,
    auth::AuthUser,
    entitlements::PremiumUser,
    error::{ApiError, ApiResult, ErrorBody},
};

const MAX_PHOTO_BYTES: usize = 5 * 1024 * 1024;

pub(crate) fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload_photo, download_photo))
        .layer(DefaultBodyLimit::max(MAX_PHOTO_BYTES))
}

/// Returns the id in a record's `photoUri`, which has the form `/photos/{id}`.
pub(crate) fn parse_photo_uri(uri: &str) -> Option<Uuid> {
    uri.strip_prefix("/photos/")?.parse().ok()
}

/// The bytes of a JPEG or PNG file.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
#[expect(dead_code, reason = "only describes the schema")]
struct PhotoFile(Vec<u8>);

/// Stores a photo under an id that the app generated. Repeating the request is safe.
///
/// The file's signature determines its type; `Content-Type` is ignored. A photo is deleted once no
/// record has had `photoUri: "/photos/{id}"` for 30 days.
#[utoipa::path(put, path = "/photos/{id}", tag = "photos", security(("bearer" = [])),
    params(("id" = Uuid, Path)),
    request_body(content((PhotoFile = "image/jpeg"), (PhotoFile = "image/png"))),
    responses(
        (status = 204, description = "The photo is stored"),
        (status = 403, description = "`premiumRequired`", body = ErrorBody),
        (status = 413, description = "`payloadTooLarge`: over 5 MiB", body = ErrorBody),
        (status = 415, description = "`unsupportedMediaType`", body = ErrorBody),
    ),
)]
async fn upload_photo(
    State(state): State<AppState>,
    PremiumUser(user): PremiumUser,
    Path(photo_id): Path<Uuid>,
    body: Result<Bytes, BytesRejection>,
) -> ApiResult<StatusCode> {
    let content = body.map_err(convert_body_rejection)?;
    detect_content_type(&content)?;

    // The row comes first, so that the cleanup jobs know of every object in the store.
    let mut transaction = state.pool.begin().await?;
    user.lock_account(&mut transaction).await?;
    sqlx::query!(
        "INSERT INTO photos (user_id, id) VALUES ($1, $2)
         ON CONFLICT (user_id, id) DO UPDATE SET unreferenced_since = NULL",
        user.id,
        photo_id,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;

    // A separate task, because a client that disconnects cancels its handler.
    let key = PhotoKey {
        user_id: user.id,
        photo_id,
    };
    let upload = state.tasks.spawn(store_photo(state.clone(), key, content));
    upload.await.map_err(anyhow::Error::from)??;
    Ok(StatusCode::NO_CONTENT)
}

/// Removes the object again if the account was deleted during the upload.
async fn store_photo(state: AppState, key: PhotoKey, content: Bytes) -> ApiResult<()> {
    let store = &state.services.photo_store;
    store.put_photo(key, content).await?;
    let active_user = sqlx::query!(
        "SELECT id FROM users WHERE id = $1 AND deletion_requested_at IS NULL",
        key.user_id
    )
    .fetch_optional(&state.pool)
    .await?;
    if active_user.is_none() {
        store.delete_photo(key).await?;
        return Err(ApiError::Unauthorized);
    }
    Ok(())
}

/// Returns one of the user's own photos, also after premium has expired.
#[utoipa::path(get, path = "/photos/{id}", tag = "photos", security(("bearer" = [])),
    params(("id" = Uuid, Path)),
    responses(
        (status = 200, description = "The photo",
            content((PhotoFile = "image/jpeg"), (PhotoFile = "image/png"))),
        (status = 404, description = "`notFound`, which includes not yet uploaded", body = ErrorBody),
    ),
)]
async fn download_photo(
    State(state): State<AppState>,
    user: AuthUser,
    Path(photo_id): Path<Uuid>,
) -> ApiResult<impl IntoResponse> {
    let key = PhotoKey {
        user_id: user.id,
        photo_id,
    };
    let content = state
        .services
        .photo_store
        .get_photo(key)
        .await?
        .ok_or(ApiError::NotFound("photo"))?;
    Ok((
        [(header::CONTENT_TYPE, detect_content_type(&content)?)],
        content,
    ))
}

fn detect_content_type(content: &[u8]) -> ApiResult<&'static str> {
    if content.starts_with(b"\xFF\xD8\xFF") {
        Ok("image/jpeg")
    } else if content.starts_with(b"\x89PNG\r\n\x1A\n") {
        Ok("image/png")
    } else {
        Err(ApiError::UnsupportedMediaType(
            "photo must be a JPEG or PNG file",
        ))
    }
}

fn convert_body_rejection(rejection: BytesRejection) -> ApiError {
    match rejection.status() {
        StatusCode::PAYLOAD_TOO_LARGE => {
            ApiError::PayloadTooLarge(format!("photo must have at most {MAX_PHOTO_BYTES} bytes"))
        }
        _ => ApiError::InvalidRequest(rejection.body_text()),
    }
}
