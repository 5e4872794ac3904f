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
    /// Cards that a list can choose. When 0, the season uses `tacticRules.namedTactics` instead.
    pub battle_tactic_card_count: u32,
    pub battle_tactic_cards: Vec<BattleTacticCard>,
    /// Commands that every army can use. `cost` is in command points.
    pub universal_commands: Vec<RuleText>,
    /// Battle rounds in a game. Each side has one turn per round.
    pub round_count: u32,
    /// The highest total of objective and tactic victory points that one side can reach.
    pub max_score: u32,
    pub tactic_rules: TacticRules,
    pub command_point_rules: CommandPointRules,
    pub priority_rules: PriorityRules,
    /// Present in a season that has fury levels and rage dice.
    #[serde(default, skip_serializing_if = "Option::is_none")]
    pub fury_rules: Option<FuryRules>,
    pub result_rules: ResultRules,
    pub battleplans: Vec<Battleplan>,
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
    /// Uses the same markup as `RuleText.body`.
    pub body: String,
}

/// How a side scores battle tactics, which it does at the end of its own turn.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TacticRules {
    /// Victory points for one completed tactic.
    pub points_per_tactic: u32,
    /// Tactics that a side can complete in one turn.
    pub max_per_turn: u32,
    /// In a season without cards, the tactics from which a side picks one at the start of its turn.
    pub named_tactics: Vec<String>,
    /// True when `namedTactics` is incomplete, so that a player can type another name.
    pub allows_custom_name: bool,
    /// True when a side cannot pick a tactic again after completing or failing it.
    pub is_attempted_once_per_battle: bool,
    /// True when a side cannot decline a tactic whose condition holds.
    pub is_completion_mandatory: bool,
}

/// Command points that a side gains at the start of a round. Unspent points expire with the round.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CommandPointRules {
    /// Gained by both sides.
    pub base: u32,
    /// Added for the round's underdog.
    pub underdog_bonus: u32,
    /// Added in every round for the side with strictly fewer auxiliary units.
    pub fewer_auxiliaries_bonus: u32,
    /// Present in a season that rewards a list for unspent points.
    #[serde(default, skip_serializing_if = "Option::is_none")]
    pub underspend: Option<UnderspendRule>,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnderspendRule {
    /// The bonus applies when the points limit minus the list's total is at least this value.
    pub min_unspent_points: u32,
    /// Command points added in round 1 only.
    pub bonus: u32,
}

/// Rules for the roll-off that decides who chooses the turn order, from round 2.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PriorityRules {
    /// The previous round's second player seizes the initiative by winning priority and choosing
    /// to go first, unless that side trails by at least this many victory points. A side that
    /// seizes completes no tactic in that turn, and its opponent is the underdog until it seizes.
    pub seizing_threshold: u32,
    /// Priority re-rolls per battle for the side with strictly more regiments.
    pub more_regiments_reroll_count: u32,
}

/// A side's fury level persists between rounds and lies between 0 and `maxLevel`.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FuryRules {
    /// The attacker's level at the start of the battle.
    pub attacker_start_level: u32,
    /// The defender's level at the start of the battle.
    pub defender_start_level: u32,
    pub max_level: u32,
    /// Rage dice gained per fury level at the start of a round. They expire with the round.
    pub rage_dice_per_level: u32,
}

/// How the final totals become a result.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ResultRules {
    /// The smallest lead in victory points that is a major victory. A smaller lead is a minor one.
    pub major_victory_margin: u32,
    /// True when, on equal totals, more completed tactics are a minor victory instead of a draw.
    pub breaks_tie_by_tactic_count: bool,
}

/// A scenario: its objectives and the ways to score victory points other than tactics.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Battleplan {
    /// Unique across seasons.
    pub id: String,
    pub name: String,
    /// Every objective that exists in at least one round, in display order.
    pub objectives: Vec<BattleplanObjective>,
    /// Cumulative. A side scores them at the end of its own turn, unless `isAtBattleEnd`.
    pub conditions: Vec<ScoringCondition>,
    /// Cap on the sum of one turn's conditions. Conditions with `isAtBattleEnd` are exempt.
    pub max_points_per_turn: u32,
    /// Advice for the player on how to record this battleplan.
    #[serde(default, skip_serializing_if = "Option::is_none")]
    pub note: Option<String>,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BattleplanObjective {
    /// Unique within the battleplan. An objective without a name is shown by its number.
    #[serde(default, skip_serializing_if = "Option::is_none")]
    pub name: Option<String>,
    /// When present, the objective exists in these rounds only, and counts for nobody in others.
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
    pub rounds: Vec<u32>,
}

/// One way to score victory points in a battleplan.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScoringCondition {
    /// Unique within the battleplan.
    pub id: String,
    /// A short description for the player that suits either side.
    pub label: String,
    /// Victory points each time that `rule` is met.
    pub points: u32,
    pub rule: ScoringRule,
    /// When present, the condition applies in these rounds only.
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
    pub rounds: Vec<u32>,
    /// True when both sides score the condition once, after the last turn, and in no turn.
    #[serde(default, skip_serializing_if = "std::ops::Not::not")]
    pub is_at_battle_end: bool,
}

/// How many times a side meets a condition. Every kind but `manual` follows from objective control.
///
/// Indexes are zero-based and refer to `Battleplan.objectives`.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "kind", rename_all = "camelCase")]
pub enum ScoringRule {
    /// Once, when the side controls at least `count` objectives.
    AtLeast { count: u32 },
    /// Once, when the side controls more objectives than the other side.
    More,
    /// Once, when the side controls every objective of at least one group of indexes.
    CompleteGroup { groups: Vec<Vec<usize>> },
    /// Once for each of `objectiveIndexes` that the side controls.
    #[serde(rename_all = "camelCase")]
    PerObjective { objective_indexes: Vec<usize> },
    /// Once, when the side controls one objective, which differs between the sides: `myIndex` for
    /// the player who tracks the game, and `opponentIndex` for the opponent.
    #[serde(rename_all = "camelCase")]
    SideObjective {
        my_index: usize,
        opponent_index: usize,
    },
    /// Once, when the side controls an objective that the other side held at the turn's start.
    TakenThisTurn,
    /// As many times as the player enters, from 0 to `maxCount`.
    #[serde(rename_all = "camelCase")]
    Manual { max_count: u32 },
}
