//! Publishing and serving the rules snapshot.

mod latest;
mod publish;
mod refresh;
mod source;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use publish::{PublishedSnapshot, list_snapshots, publish_snapshot, republish_snapshot};
pub use refresh::{RefreshOutcome, refresh_rules};
pub(crate) use refresh::{run_initial_refresh, run_refresh};
pub use source::RulesSource;

use crate::AppState;

pub(crate) fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(latest::get_latest_rules))
}
