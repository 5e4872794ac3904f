//! Merges the project's own data files into compiled or sample content.

mod glossary;
mod seasons;
#[cfg(test)]
mod tests;

use std::collections::BTreeMap;

use chrono::{DateTime, Utc};
use serde::Deserialize;
use sha2::{Digest, Sha256};

use crate::snapshot::{
    ArmyOption, BattleTacticCard, Faction, GlossaryEntry, RegimentOfRenown, RulesSnapshot,
    SCHEMA_VERSION, Warscroll,
};

const VERSION_BYTE_COUNT: usize = 6;

/// Embeds the JSON file at `$path`, relative to the crate's `data` directory, and parses it.
///
/// Panics when the file does not match the expected type, which the crate's tests rule out.
macro_rules! parse_data_file {
    ($path:literal) => {
        serde_json::from_str(include_str!(concat!(
            env!("CARGO_MANIFEST_DIR"),
            "/data/",
            $path
        )))
        .expect(concat!("data/", $path, " must match its type"))
    };
}
pub(crate) use parse_data_file;

/// The part of a snapshot that a rules source provides.
#[derive(Debug, Clone, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct SourceContent {
    pub published_at: DateTime<Utc>,
    pub is_sample: bool,
    pub source_credit: String,
    pub cards_by_season_id: BTreeMap<String, Vec<BattleTacticCard>>,
    pub factions: Vec<Faction>,
    pub regiments_of_renown: Vec<RegimentOfRenown>,
    pub shared_warscrolls: Vec<Warscroll>,
    pub shared_options: Vec<ArmyOption>,
    pub glossary: Vec<GlossaryEntry>,
}

/// Adds the seasons, glossary, quick reference and aliases to `source`, and derives the version.
pub fn finish_snapshot(source: SourceContent) -> RulesSnapshot {
    // `version` and `published_at` are constant here, so that the digest covers only the content.
    let content = RulesSnapshot {
        schema_version: SCHEMA_VERSION,
        version: String::new(),
        published_at: DateTime::UNIX_EPOCH,
        is_sample: source.is_sample,
        source_credit: source.source_credit,
        seasons: seasons::build_seasons(source.cards_by_season_id),
        factions: source.factions,
        regiments_of_renown: source.regiments_of_renown,
        shared_warscrolls: source.shared_warscrolls,
        shared_options: source.shared_options,
        glossary: glossary::complete_glossary(source.glossary),
        quick_reference: parse_data_file!("reference/quick-reference.json"),
        aliases: parse_data_file!("aliases.json"),
    };
    RulesSnapshot {
        version: calculate_version(&content),
        published_at: source.published_at,
        ..content
    }
}

fn calculate_version(content: &RulesSnapshot) -> String {
    let json = serde_json::to_vec(content).expect("a snapshot must serialize to JSON");
    Sha256::digest(json)
        .iter()
        .take(VERSION_BYTE_COUNT)
        .map(|byte| format!("{byte:02x}"))
        .collect()
}
