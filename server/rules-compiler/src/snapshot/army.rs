use std::collections::BTreeMap;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::RuleText;

/// What a list can contain: a faction's main army or an Army of Renown.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Army {
    pub id: String,
    /// An Army of Renown's name excludes the faction's.
    pub name: String,
    pub is_army_of_renown: bool,
    pub is_legends: bool,
    /// Battle traits.
    pub rules: Vec<RuleText>,
    /// Formations, lores, terrain and enhancements that the army offers.
    pub option_ids: Vec<String>,
    /// Maximum per list, keyed by `ArmyOption.enhancementKind`.
    pub enhancement_limits: BTreeMap<String, u32>,
    pub units: Vec<ArmyUnit>,
    pub count_limits: Vec<CountLimit>,
    /// When present, only these units can be the general.
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
    pub general_unit_ids: Vec<String>,
}

/// A warscroll as one army offers it. Every unit id in it refers to the same army.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ArmyUnit {
    /// Unique within the army.
    pub id: String,
    pub warscroll_id: String,
    pub name: String,
    /// Cost at `unitSizeMin`. A reinforced unit costs twice as much.
    pub points: u32,
    pub unit_size_min: u32,
    /// The reinforced size, or `unitSizeMin` when the unit cannot be reinforced.
    pub unit_size_max: u32,
    pub is_unique: bool,
    pub is_legends: bool,
    /// When present, the unit is available in these seasons only.
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
    pub season_ids: Vec<String>,
    /// Keywords that the army adds to the warscroll's.
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
    pub extra_keywords: Vec<String>,
    pub enhancement_ids: Vec<String>,
    #[serde(default, skip_serializing_if = "std::ops::Not::not")]
    pub cannot_be_general: bool,
    /// True when the unit ranks as a `WARMASTER` in the choice of the general, without the keyword.
    #[serde(default, skip_serializing_if = "std::ops::Not::not")]
    pub has_general_priority: bool,
    #[serde(default, skip_serializing_if = "std::ops::Not::not")]
    pub cannot_be_auxiliary: bool,
    /// True when the unit does not count towards a regiment's size.
    #[serde(default, skip_serializing_if = "std::ops::Not::not")]
    pub is_slot_free: bool,
    /// Units that must be in the same regiment as this one.
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
    pub required_unit_ids: Vec<String>,
    /// Units that cannot be in the same list as this one. The relation is symmetric.
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
    pub excluded_unit_ids: Vec<String>,
    /// Present when the unit can lead a regiment.
    #[serde(default, skip_serializing_if = "Option::is_none")]
    pub regiment_options: Option<RegimentOptions>,
}

/// The members that a leader accepts.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RegimentOptions {
    pub allowed_unit_ids: Vec<String>,
    pub limits: Vec<RegimentLimit>,
}

/// At most `max` members of one regiment may be among `unitIds`.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RegimentLimit {
    pub max: u32,
    pub unit_ids: Vec<String>,
}

/// Bounds on how many of a list's units are among `unitIds`.
#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CountLimit {
    pub unit_ids: Vec<String>,
    /// A player's name for a large `unitIds` group, such as "Troggoth units".
    #[serde(default, skip_serializing_if = "Option::is_none")]
    pub label: Option<String>,
    #[serde(default, skip_serializing_if = "Option::is_none")]
    pub min: Option<u32>,
    #[serde(default, skip_serializing_if = "Option::is_none")]
    pub max: Option<u32>,
    /// When present, `min` and `max` are multiplied by the count of these units.
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
    pub per_unit_ids: Vec<String>,
    /// A player's name for a large `perUnitIds` group.
    #[serde(default, skip_serializing_if = "Option::is_none")]
    pub per_label: Option<String>,
    /// True when only regiment leaders are counted, in both groups.
    #[serde(default, skip_serializing_if = "std::ops::Not::not")]
    pub leaders_only: bool,
}

/// A formation, lore, terrain feature or enhancement.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ArmyOption {
    pub id: String,
    pub kind: ArmyOptionKind,
    /// An enhancement's table as a player reads it, such as "Heroic Traits".
    #[serde(default, skip_serializing_if = "Option::is_none")]
    pub enhancement_kind: Option<String>,
    /// Not unique within a faction.
    pub name: String,
    /// Has one key for each season in which the option is available.
    pub points_by_season_id: BTreeMap<String, u32>,
    pub is_legends: bool,
    #[serde(default, skip_serializing_if = "Option::is_none")]
    pub restriction_text: Option<String>,
    pub rules: Vec<RuleText>,
    /// A lore's manifestations, or the terrain feature's warscroll.
    pub warscroll_ids: Vec<String>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ArmyOptionKind {
    Formation,
    SpellLore,
    PrayerLore,
    ManifestationLore,
    Terrain,
    Enhancement,
}

/// A fixed group of units that other factions can hire.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RegimentOfRenown {
    pub id: String,
    pub name: String,
    pub points: u32,
    pub is_legends: bool,
    /// When present, the regiment is available in these seasons only.
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
    pub season_ids: Vec<String>,
    /// Armies that can include the regiment.
    pub army_ids: Vec<String>,
    pub members: Vec<RegimentOfRenownMember>,
    pub rules: Vec<RuleText>,
}

/// Between `min` and `max` units of one warscroll.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RegimentOfRenownMember {
    pub warscroll_id: String,
    pub min: u32,
    pub max: u32,
    /// Models per unit.
    pub size: u32,
    /// Cost per unit, added to the regiment's own.
    pub points: u32,
}
