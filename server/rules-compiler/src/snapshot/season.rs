use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::RuleText;

/// The matched play rules of one General's Handbook.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Season {
    /// Such as `2026-27`.
    pub id: String,
    pub name: String,
    pub is_current: bool,
    /// Auxiliary unit number k costs an extra `(k - 1) * auxiliarySurchargeStep` points.
    pub auxiliary_surcharge_step: u32,
    /// Cards that a list can choose.
    pub battle_tactic_card_count: u32,
    pub battle_tactic_cards: Vec<BattleTacticCard>,
    pub universal_commands: Vec<RuleText>,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BattleTacticCard {
    pub id: String,
    pub name: String,
    #[serde(default, skip_serializing_if = "Option::is_none")]
    pub setup_text: Option<String>,
    /// In the order in which they must be completed.
    pub tactics: Vec<BattleTactic>,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BattleTactic {
    /// `Affray`, `Strike` or `Domination`.
    pub stage: String,
    pub name: String,
    pub body: String,
}
