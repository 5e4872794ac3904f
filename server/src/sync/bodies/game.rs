use chrono::{DateTime, Utc};
use rules_compiler::snapshot::{
    Battleplan, CommandPointRules, FuryRules, PriorityRules, ResultRules, TacticRules,
};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::ArmyList;

/// The body of a `game` record: its set-up and its events.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Game {
    /// Null in open play.
    season: Option<GameSeason>,
    list_id: Option<Uuid>,
    /// A copy of the player's list as it was played.
    my_list: Option<ArmyList>,
    my_faction: String,
    my_faction_id: String,
    opponent_name: String,
    opponent_faction: String,
    opponent_faction_id: String,
    opponent_list: Option<ArmyList>,
    armies: GameArmies,
    battleplan: String,
    /// A copy of the season's battleplan. Null when `battleplan` is a typed name.
    battleplan_rules: Option<Battleplan>,
    /// Applies when `battleplanRules` is null.
    objective_count: u32,
    attacker: Option<GameSide>,
    event_name: String,
    rounds: u32,
    current_round: u32,
    status: GameStatus,
    result: Option<GameResult>,
    end_reason: Option<GameEndReason>,
    notes: String,
    /// True for a past game of which only the final score was entered.
    is_manual_entry: bool,
    started_at: DateTime<Utc>,
    ended_at: Option<DateTime<Utc>>,
    events: Vec<GameEvent>,
}

/// A copy of the `Season` rules that a game was played with.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct GameSeason {
    id: String,
    name: String,
    round_count: u32,
    max_score: u32,
    /// The highest `maxPointsPerTurn` of the season's battleplans, for a typed battleplan.
    max_objective_points_per_turn: u32,
    battle_tactic_card_count: u32,
    /// The stages of the season's cards, in order.
    stage_names: Vec<String>,
    tactic_rules: TacticRules,
    command_point_rules: CommandPointRules,
    priority_rules: PriorityRules,
    #[serde(skip_serializing_if = "Option::is_none")]
    fury_rules: Option<FuryRules>,
    result_rules: ResultRules,
}

#[derive(Serialize, ToSchema)]
struct GameArmies {
    me: GameArmy,
    opponent: GameArmy,
}

/// What season play needs to know of one side's army, from its list or from the player.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct GameArmy {
    /// By slot; an empty slot is null or absent. Tactic events refer to the slot's index.
    cards: Vec<Option<GameCard>>,
    /// 0 when unknown.
    drop_count: u32,
    /// 0 when unknown.
    regiment_count: u32,
    auxiliary_count: u32,
    /// The points limit minus the list's total.
    unspent_points: i32,
}

/// The names of a `BattleTacticCard`, without its rules text.
#[derive(Serialize, ToSchema)]
struct GameCard {
    id: String,
    name: String,
    tactics: Vec<GameCardTactic>,
}

#[derive(Serialize, ToSchema)]
struct GameCardTactic {
    stage: String,
    name: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum GameStatus {
    InProgress,
    Finished,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum GameResult {
    Win,
    Loss,
    Draw,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum GameEndReason {
    Completed,
    Timeout,
    MyConcession,
    OpponentConcession,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct GameEvent {
    id: Uuid,
    /// Shared by the events of one tap, which are undone together.
    action_id: Uuid,
    round: u32,
    side: GameSide,
    kind: GameEventKind,
    label: String,
    /// The change of the side's score.
    points: i32,
    at: DateTime<Utc>,
    /// The objective of `objectiveHeld`, or the card slot of a tactic event.
    #[serde(skip_serializing_if = "Option::is_none")]
    target_index: Option<u32>,
    /// The resource, unit or ability that the event is about.
    #[serde(skip_serializing_if = "Option::is_none")]
    target_id: Option<String>,
    /// The change of the counter that `targetId` names.
    #[serde(skip_serializing_if = "Option::is_none")]
    amount: Option<i32>,
    /// Present in `objectiveHeld`.
    #[serde(skip_serializing_if = "Option::is_none")]
    control: Option<ObjectiveControl>,
    /// Present in `abilityUsed`: whose turn it was.
    #[serde(skip_serializing_if = "Option::is_none")]
    turn_side: Option<GameSide>,
    /// Present in `abilityUsed`.
    #[serde(skip_serializing_if = "Option::is_none")]
    phase: Option<GamePhase>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum GamePhase {
    Start,
    Hero,
    Movement,
    Shooting,
    Charge,
    Combat,
    End,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum GameSide {
    Me,
    Opponent,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ObjectiveControl {
    None,
    Held,
    Contested,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum GameEventKind {
    #[serde(rename = "objectiveVP")]
    ObjectiveVp,
    TacticAchieved,
    TacticFailed,
    ObjectiveHeld,
    Priority,
    /// Changes tactic points. With a `targetIndex` it also clears that slot's attempt.
    Adjust,
    RoundChanged,
    /// The side takes the round's first turn.
    TurnStarted,
    TurnEnded,
    ResourceChanged,
    UnitDamaged,
    AbilityUsed,
}
