use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::ArmyList;

/// The body of a `game` record: its set-up and its events.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Game {
    list_id: Option<Uuid>,
    /// A copy of the player's list as it was played.
    my_list: Option<ArmyList>,
    my_faction: String,
    my_faction_id: String,
    opponent_name: String,
    opponent_faction: String,
    opponent_faction_id: String,
    opponent_list: Option<ArmyList>,
    battleplan: String,
    rounds: u32,
    current_round: u32,
    status: GameStatus,
    result: Option<GameResult>,
    started_at: DateTime<Utc>,
    ended_at: Option<DateTime<Utc>>,
    events: Vec<GameEvent>,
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
struct GameEvent {
    id: Uuid,
    /// Shared by the events of one tap, which are undone together.
    action_id: Uuid,
    round: u32,
    side: GameSide,
    kind: GameEventKind,
    label: String,
    points: i32,
    at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum GameSide {
    Me,
    Opponent,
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
    Adjust,
    RoundChanged,
    TurnStarted,
    ResourceChanged,
    UnitDamaged,
    AbilityUsed,
}
