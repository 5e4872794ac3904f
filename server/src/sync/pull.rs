use axum::{
    Json,
    extract::{Query, State},
};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::record::SyncRecord;
use crate::{
    AppState,
    auth::AuthUser,
    error::{ApiError, ApiResult},
};

const MAX_PAGE_RECORD_COUNT: i64 = 200;
/// A page ends with the record that reaches this total body size.
const TARGET_PAGE_BYTES: i64 = 1024 * 1024;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PullQuery {
    /// The previous page's `cursor`, or 0 for all records. It is a revision, never a time.
    #[serde(default)]
    #[param(minimum = 0)]
    since: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncPage {
    /// In ascending order of `revision`.
    records: Vec<SyncRecord>,
    /// The last record's `revision`, or `since` if the page is empty.
    cursor: i64,
    has_more: bool,
}

/// Returns the records written after revision `since`, tombstones included.
///
/// A page has at most 200 records and about 1 MiB. Pulling never needs premium.
#[utoipa::path(get, path = "/sync", tag = "sync", security(("bearer" = [])), params(PullQuery),
    responses((status = 200, description = "One page", body = SyncPage)),
)]
pub async fn pull_records(
    State(state): State<AppState>,
    user: AuthUser,
    Query(PullQuery { since }): Query<PullQuery>,
) -> ApiResult<Json<SyncPage>> {
    if since < 0 {
        return Err(ApiError::InvalidRequest(format!(
            "since must not be negative, received {since}"
        )));
    }
    let mut connection = state.pool.acquire().await?;
    let records = load_page(&mut connection, user.id, since).await?;
    let cursor = records.last().map_or(since, |record| record.revision);
    let has_more =
        !records.is_empty() && has_records_after(&mut connection, user.id, cursor).await?;
    Ok(Json(SyncPage {
        records,
        cursor,
        has_more,
    }))
}

async fn load_page(
    connection: &mut PgConnection,
    user_id: Uuid,
    since: i64,
) -> sqlx::Result<Vec<SyncRecord>> {
    sqlx::query_as!(
        SyncRecord,
        r#"SELECT id, kind AS "kind: _", updated_at, body IS NULL AS "deleted!", body AS "body: _",
               conflict_of, revision, change_id, photo_id
           FROM (
               SELECT *, sum(body_size) OVER (ORDER BY revision) - body_size AS preceding_bytes
               FROM records WHERE user_id = $1 AND revision > $2
               ORDER BY revision LIMIT $3
           ) AS candidates
           WHERE preceding_bytes < $4
           ORDER BY revision"#,
        user_id,
        since,
        MAX_PAGE_RECORD_COUNT,
        TARGET_PAGE_BYTES,
    )
    .fetch_all(connection)
    .await
}

async fn has_records_after(
    connection: &mut PgConnection,
    user_id: Uuid,
    revision: i64,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM users WHERE id = $1 AND revision > $2) AS "exists!""#,
        user_id,
        revision,
    )
    .fetch_one(connection)
    .await
}
