//! The invented rules that the app bundles, so that it works before any snapshot is published.

use crate::snapshot::RulesSnapshot;
use crate::supplement::{finish_snapshot, parse_data_file};

/// Builds the sample snapshot from the files in `data/sample`.
pub fn build_sample_snapshot() -> RulesSnapshot {
    finish_snapshot(parse_data_file!("sample/shared.json"))
}
