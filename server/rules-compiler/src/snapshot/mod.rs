//! The rules snapshot format. These types are the source of the app's generated API types.
//!
//! Rarely used fields are omitted from the JSON when absent, empty or false.

mod army;
mod reference;
mod season;
mod warscroll;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub use army::*;
pub use reference::*;
pub use season::*;
pub use warscroll::*;

/// Incremented for a change that an installed app cannot read.
pub const SCHEMA_VERSION: u32 = 1;

/// All rules data that the app needs.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RulesSnapshot {
    pub schema_version: u32,
    /// Hexadecimal digest of every other field except `publishedAt`.
    pub version: String,
    /// Date of the source data.
    pub published_at: DateTime<Utc>,
    /// True for the invented sample rules.
    pub is_sample: bool,
    /// Completes the sentence "Rules come from ...".
    pub source_credit: String,
    /// Newest first.
    pub seasons: Vec<Season>,
    pub factions: Vec<Faction>,
    pub regiments_of_renown: Vec<RegimentOfRenown>,
    /// Universal manifestations, and a copy of every Regiment of Renown member.
    pub shared_warscrolls: Vec<Warscroll>,
    /// Options that several factions offer, such as the universal manifestation lores.
    pub shared_options: Vec<ArmyOption>,
    pub glossary: Vec<GlossaryEntry>,
    pub quick_reference: Vec<ReferenceTopic>,
    pub aliases: Vec<NameAlias>,
}

impl RulesSnapshot {
    /// Counts the units of the main armies. Armies of Renown repeat them.
    pub fn count_units(&self) -> usize {
        let armies = self.factions.iter().flat_map(|faction| &faction.armies);
        let main_armies = armies.filter(|army| !army.is_army_of_renown);
        main_armies.map(|army| army.units.len()).sum()
    }
}

/// A faction with its main army and its Armies of Renown.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Faction {
    pub id: String,
    pub name: String,
    /// One word for narrow tiles.
    pub short_name: String,
    /// `Order`, `Chaos`, `Death` or `Destruction`.
    pub grand_alliance: String,
    /// Emblem colour as `#RRGGBB`.
    pub color: String,
    /// Name of the emblem's Lucide icon.
    pub glyph: String,
    pub is_legends: bool,
    /// Factions that hold warscrolls or options which this faction's armies reference.
    pub dependency_faction_ids: Vec<String>,
    pub warscrolls: Vec<Warscroll>,
    pub options: Vec<ArmyOption>,
    /// The main army, whose `id` equals the faction's, then the Armies of Renown.
    pub armies: Vec<Army>,
}
