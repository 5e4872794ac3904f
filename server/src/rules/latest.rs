use std::io::Read;

use anyhow::Context;
use axum::{
    extract::State,
    http::{HeaderMap, StatusCode, header},
    response::{IntoResponse, Response},
};
use axum_extra::{
    TypedHeader,
    headers::{ETag, HeaderMapExt, IfNoneMatch},
};
use flate2::read::GzDecoder;
use rules_compiler::snapshot::RulesSnapshot;
use sqlx::PgPool;
use tokio::task::spawn_blocking;

use crate::{
    AppState,
    error::{ApiError, ApiResult, ErrorBody},
};

/// Returns the most recently published snapshot, which after a rollback is an older one.
///
/// The `ETag` is the snapshot's `version` in double quotes, so a client can build `If-None-Match`
/// from the version that it has stored. No account is needed.
#[utoipa::path(get, path = "/rules/latest", tag = "rules",
    params(("If-None-Match" = Option<String>, Header, description = "The stored version, quoted")),
    responses(
        (status = 200, description = "The snapshot", body = RulesSnapshot),
        (status = 304, description = "The client's version is current"),
        (status = 404, description = "`notFound`: nothing is published", body = ErrorBody),
    ),
)]
pub async fn get_latest_rules(
    State(state): State<AppState>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let version = sqlx::query_scalar!(
        "SELECT version FROM rules_snapshots ORDER BY activated_at DESC LIMIT 1"
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound("rules snapshot"))?;
    let etag: ETag = format!("\"{version}\"")
        .parse()
        .context("snapshot version is not a valid ETag")?;

    let is_current = headers
        .typed_get::<IfNoneMatch>()
        .is_some_and(|condition| !condition.precondition_passes(&etag));
    let response = if is_current {
        StatusCode::NOT_MODIFIED.into_response()
    } else {
        load_body(&state.pool, &version, accepts_gzip(&headers)).await?
    };
    let cache_headers = [
        (header::CACHE_CONTROL, "no-cache"),
        (header::VARY, "accept-encoding"),
    ];
    Ok((TypedHeader(etag), cache_headers, response).into_response())
}

async fn load_body(
    pool: &PgPool,
    version: &str,
    is_gzip_accepted: bool,
) -> anyhow::Result<Response> {
    let gzip_body = sqlx::query_scalar!(
        "SELECT gzip_body FROM rules_snapshots WHERE version = $1",
        version
    )
    .fetch_one(pool)
    .await?;
    let content_type = (header::CONTENT_TYPE, "application/json");
    if is_gzip_accepted {
        return Ok((
            [content_type, (header::CONTENT_ENCODING, "gzip")],
            gzip_body,
        )
            .into_response());
    }
    let json = spawn_blocking(move || {
        let mut json = Vec::new();
        GzDecoder::new(gzip_body.as_slice())
            .read_to_end(&mut json)
            .map(|_| json)
    })
    .await??;
    Ok(([content_type], json).into_response())
}

fn accepts_gzip(headers: &HeaderMap) -> bool {
    headers
        .get_all(header::ACCEPT_ENCODING)
        .iter()
        .filter_map(|value| value.to_str().ok())
        .flat_map(|value| value.split(','))
        .any(|entry| {
            let (coding, parameter) = entry.split_once(';').unwrap_or((entry, "q=1"));
            let quality = parameter.trim().trim_start_matches("q=").parse::<f32>();
            coding.trim() == "gzip" && quality.is_ok_and(|quality| quality > 0.0)
        })
}
