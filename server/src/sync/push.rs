use axum::{Json, extract::State};
use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    change::{SyncChange, parse_change},
    record::{RecordKind, SyncRecord, find_record, write_record},
};
use crate::{
    AppState,
    auth::AuthUser,
    entitlements::find_premium_until,
    error::{ApiError, ApiResult, ErrorBody},
    live,
    timestamp::Timestamp,
};

const MAX_CHANGE_COUNT: usize = 100;

#[derive(Deserialize, ToSchema)]
pub struct SyncPushRequest {
    #[schema(value_type = Vec<SyncChange>, max_items = 100)]
    changes: Vec<Box<RawValue>>,
}

#[derive(Serialize, ToSchema)]
pub struct SyncPushResponse {
    /// In the order of `changes`.
    results: Vec<SyncResult>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum SyncResult {
    /// The record now stored under the change's `id`, whether or not the change won.
    Record(SyncRecord),
    Rejection(SyncRejection),
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum SyncRejection {
    Invalid,
    PremiumRequired,
}

/// Applies changes in order, in one transaction.
///
/// A rejected change does not affect the others, so this route never responds 403. A collection
/// item needs premium at the earlier of now and its `updatedAt`; its tombstone does not. Repeating
/// a push has no further effect.
#[utoipa::path(post, path = "/sync", tag = "sync", security(("bearer" = [])),
    request_body = SyncPushRequest,
    responses(
        (status = 200, description = "The changes are committed", body = SyncPushResponse),
        (status = 413, description = "`payloadTooLarge`: over 100 changes or 1 MiB", body = ErrorBody),
    ),
)]
pub async fn push_changes(
    State(state): State<AppState>,
    user: AuthUser,
    Json(request): Json<SyncPushRequest>,
) -> ApiResult<Json<SyncPushResponse>> {
    let change_count = request.changes.len();
    if change_count > MAX_CHANGE_COUNT {
        return Err(ApiError::PayloadTooLarge(format!(
            "changes must have at most {MAX_CHANGE_COUNT} items, received {change_count}"
        )));
    }

    let mut transaction = state.pool.begin().await?;
    let initial_revision = lock_revision(&mut transaction, user.id).await?;
    let mut results = Vec::with_capacity(change_count);
    for change in &request.changes {
        results.push(process_change(&mut transaction, user.id, change).await?);
    }
    if lock_revision(&mut transaction, user.id).await? > initial_revision {
        live::notify_user(&mut transaction, user.id).await?;
    }
    transaction.commit().await?;
    Ok(Json(SyncPushResponse { results }))
}

/// Returns the user's revision counter and locks it, which serialises the user's pushes.
async fn lock_revision(transaction: &mut PgConnection, user_id: Uuid) -> ApiResult<i64> {
    sqlx::query_scalar!(
        "SELECT revision FROM users WHERE id = $1 AND deletion_requested_at IS NULL
         FOR NO KEY UPDATE",
        user_id,
    )
    .fetch_optional(transaction)
    .await?
    .ok_or(ApiError::Unauthorized)
}

async fn process_change(
    transaction: &mut PgConnection,
    user_id: Uuid,
    json: &RawValue,
) -> sqlx::Result<SyncResult> {
    let Some(proposed) = parse_change(json) else {
        return Ok(SyncResult::Rejection(SyncRejection::Invalid));
    };
    if !is_entitled(transaction, user_id, &proposed).await? {
        return Ok(SyncResult::Rejection(SyncRejection::PremiumRequired));
    }

    let is_new_change = register_change(transaction, user_id, &proposed).await?;
    let record = match find_record(transaction, user_id, proposed.id).await? {
        None => write_record(transaction, user_id, proposed).await?,
        Some(stored) if is_new_change => {
            resolve_versions(transaction, user_id, proposed, stored).await?
        }
        Some(stored) => stored,
    };
    Ok(SyncResult::Record(record))
}

/// Admits a collection edit that was made offline before the entitlement expired.
async fn is_entitled(
    connection: &mut PgConnection,
    user_id: Uuid,
    proposed: &SyncRecord,
) -> sqlx::Result<bool> {
    if proposed.kind != RecordKind::CollectionItem || proposed.deleted {
        return Ok(true);
    }
    let edited_at = proposed.updated_at.min(Timestamp::now());
    let premium_until = find_premium_until(connection, user_id).await?;
    Ok(premium_until.is_some_and(|premium_until| edited_at <= premium_until))
}

/// Returns false if this `change_id` was already applied with an equal or greater `updated_at`.
async fn register_change(
    transaction: &mut PgConnection,
    user_id: Uuid,
    proposed: &SyncRecord,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO applied_changes (user_id, change_id, updated_at) VALUES ($1, $2, $3)
         ON CONFLICT (user_id, change_id) DO UPDATE
         SET updated_at = excluded.updated_at, applied_at = now()
         WHERE applied_changes.updated_at < excluded.updated_at",
        user_id,
        proposed.change_id,
        proposed.updated_at.0,
    )
    .execute(transaction)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Returns the version that wins. If the two were concurrent, the loser becomes a conflict copy.
async fn resolve_versions(
    transaction: &mut PgConnection,
    user_id: Uuid,
    proposed: SyncRecord,
    stored: SyncRecord,
) -> sqlx::Result<SyncRecord> {
    // An equal `change_id` means that the device edited again after losing the response.
    let is_concurrent =
        proposed.revision != stored.revision && proposed.change_id != stored.change_id;
    let (winner, loser) = if proposed.updated_at > stored.updated_at {
        (write_record(transaction, user_id, proposed).await?, stored)
    } else {
        (stored, proposed)
    };
    if is_concurrent && !loser.deleted {
        let copy = SyncRecord {
            id: Uuid::new_v4(),
            conflict_of: Some(loser.id),
            ..loser
        };
        write_record(transaction, user_id, copy).await?;
    }
    Ok(winner)
}
