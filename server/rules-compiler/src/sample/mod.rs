//! The invented rules that the app bundles, so that it works before any snapshot is published.

#[cfg(test)]
mod tests;

use crate::snapshot::RulesSnapshot;
use crate::supplement::{SourceContent, finish_snapshot, parse_data_file};

/// Builds the sample snapshot from the files in `data/sample`.
pub fn build_sample_snapshot() -> RulesSnapshot {
    finish_snapshot(SourceContent {
        factions: vec![
            parse_data_file!("sample/factions/cinderpact-reavers.json"),
            parse_data_file!("sample/factions/gloamtide-court.json"),
            parse_data_file!("sample/factions/highbeacon-wardens.json"),
            parse_data_file!("sample/factions/mosstusk-clans.json"),
        ],
        ..parse_data_file!("sample/shared.json")
    })
}
