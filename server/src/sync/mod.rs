//! Record sync. A whole record is the unit, the greater `updatedAt` wins, and the loser of two
//! concurrent edits is kept as a conflict copy.

#[expect(dead_code, reason = "only describes the schemas")]
mod bodies;
mod change;
mod pull;
mod push;
mod record;

use axum::extract::DefaultBodyLimit;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::AppState;

const MAX_REQUEST_BYTES: usize = 1024 * 1024;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(pull::pull_records, push::push_changes))
        .layer(DefaultBodyLimit::max(MAX_REQUEST_BYTES))
}
