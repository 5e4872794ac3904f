//! Merges the project's own data files into compiled or sample content.

use std::collections::BTreeMap;

use chrono::{DateTime, Utc};
use serde::Deserialize;

use crate::snapshot::{
    ArmyOption, BattleTacticCard, Faction, GlossaryEntry, RegimentOfRenown, Warscroll,
};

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
