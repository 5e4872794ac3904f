use std::collections::BTreeMap;

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

/// The body of a `list` record. Names and points are those of the last points review.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ArmyList {
    name: String,
    notes: String,
    faction_id: String,
    faction_name: String,
    army_id: String,
    army_name: String,
    season_id: String,
    points_limit: u32,
    allow_legends: bool,
    /// The chosen formation, lores and terrain, keyed by `ArmyOptionKind`.
    option_ids_by_kind: BTreeMap<String, String>,
    battle_tactic_card_ids: Vec<String>,
    regiments_of_renown: Vec<ListRegimentOfRenown>,
    /// Every chosen option, enhancement, card and Regiment of Renown.
    saved_options: Vec<SavedOption>,
    /// `RulesSnapshot.version` at the last points review.
    data_version: String,
    /// `RulesSnapshot.publishedAt` of `dataVersion`.
    data_published_at: DateTime<Utc>,
    saved_auxiliary_surcharge: u32,
    /// Keys of the violations that no pending points review caused.
    saved_violation_keys: Vec<String>,
    /// True after an edit to a list that needs a points review, until the player accepts it.
    is_review_pending: bool,
    units: Vec<ListUnit>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ListUnit {
    id: Uuid,
    /// Null after a change to an army that does not offer the unit.
    army_unit_id: Option<String>,
    warscroll_id: String,
    name: String,
    /// Cost at `size`, without enhancements.
    saved_points: u32,
    /// True when the rules already lacked the unit at the last points review.
    was_removed: bool,
    size: u32,
    is_general: bool,
    role: ListUnitRole,
    /// Shared by a leader and its members; null for the other roles.
    regiment_id: Option<Uuid>,
    enhancement_ids: Vec<String>,
    /// Times each option is taken, keyed by `WeaponOption.id`.
    weapon_option_counts: BTreeMap<String, u32>,
    notes: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ListUnitRole {
    Leader,
    Member,
    Auxiliary,
    Unassigned,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ListRegimentOfRenown {
    /// `RegimentOfRenown.id`.
    id: String,
    /// Unit counts keyed by warscroll id. A member without a key has its minimum count.
    member_counts: BTreeMap<String, u32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SavedOption {
    id: String,
    /// An `ArmyOptionKind`, `battleTacticCard` or `regimentOfRenown`.
    kind: String,
    name: String,
    points: u32,
    /// True when the rules already lacked the option at the last points review.
    was_removed: bool,
}
