use axum::{Json, extract::State};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    AppState,
    error::{ApiError, ApiResult, ErrorBody},
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_health))
}

#[derive(Serialize, ToSchema)]
struct Health {
    /// The server's version.
    version: &'static str,
}

/// Reports whether this instance can reach its database.
#[utoipa::path(get, path = "/health", tag = "operation", responses(
    (status = 200, description = "The instance can serve requests", body = Health),
    (status = 503, description = "`unavailable`", body = ErrorBody),
))]
async fn get_health(State(state): State<AppState>) -> ApiResult<Json<Health>> {
    sqlx::query("SELECT 1")
        .execute(&state.pool)
        .await
        .map_err(ApiError::DatabaseUnavailable)?;
    Ok(Json(Health {
        version: env!("CARGO_PKG_VERSION"),
    }))
}
