use std::collections::HashSet;

use super::*;
use crate::snapshot::{Battleplan, ScoringCondition, ScoringRule};

fn load_seasons() -> Vec<Season> {
    build_seasons(BTreeMap::new())
}

fn load_battleplans() -> impl Iterator<Item = Battleplan> {
    load_seasons()
        .into_iter()
        .flat_map(|season| season.battleplans)
}

fn map_seasons<T>(select: impl Fn(Season) -> T) -> Vec<T> {
    load_seasons().into_iter().map(select).collect()
}

fn get_objective_indexes(rule: &ScoringRule) -> Vec<usize> {
    match rule {
        ScoringRule::CompleteGroup { groups } => groups.concat(),
        ScoringRule::PerObjective { objective_indexes } => objective_indexes.clone(),
        ScoringRule::SideObjective {
            my_index,
            opponent_index,
        } => vec![*my_index, *opponent_index],
        _ => Vec::new(),
    }
}

fn calculate_max_condition_points(condition: &ScoringCondition) -> u32 {
    let max_count = match &condition.rule {
        ScoringRule::PerObjective { objective_indexes } => objective_indexes.len() as u32,
        ScoringRule::Manual { max_count } => *max_count,
        _ => 1,
    };
    condition.points * max_count
}

fn calculate_max_battleplan_points(battleplan: &Battleplan, round_count: u32) -> u32 {
    let (end_conditions, turn_conditions): (Vec<_>, Vec<_>) = battleplan
        .conditions
        .iter()
        .cloned()
        .partition(|condition| condition.is_at_battle_end);
    let mut total = end_conditions
        .iter()
        .map(calculate_max_condition_points)
        .sum();
    for round in 1..=round_count {
        let turn_points: u32 = turn_conditions
            .iter()
            .filter(|condition| condition.rounds.is_empty() || condition.rounds.contains(&round))
            .map(calculate_max_condition_points)
            .sum();
        total += turn_points.min(battleplan.max_points_per_turn);
    }
    total
}

fn calculate_max_tactic_points(season: &Season) -> u32 {
    const TACTICS_PER_CARD: u32 = 3;
    let tactic_count = match season.battle_tactic_card_count {
        0 => season.round_count * season.tactic_rules.max_per_turn,
        card_count => card_count * TACTICS_PER_CARD,
    };
    tactic_count * season.tactic_rules.points_per_tactic
}

#[test]
fn seasons_are_ordered_newest_first() {
    assert_eq!(
        map_seasons(|season| season.id),
        ["2026-27", "2025-26", "2024-25"]
    );
}

#[test]
fn only_the_newest_season_is_current() {
    assert_eq!(
        map_seasons(|season| season.is_current),
        [true, false, false]
    );
}

#[test]
fn cards_are_assigned_to_their_own_season() {
    let card = BattleTacticCard {
        id: "card".to_owned(),
        name: "Card".to_owned(),
        setup_text: None,
        tactics: Vec::new(),
    };

    let seasons = build_seasons(BTreeMap::from([("2025-26".to_owned(), vec![card])]));

    let card_counts: Vec<_> = seasons
        .iter()
        .map(|season| season.battle_tactic_cards.len())
        .collect();
    assert_eq!(card_counts, [0, 1, 0]);
}

#[test]
fn every_season_has_ten_universal_commands() {
    assert_eq!(
        map_seasons(|season| season.universal_commands.len()),
        [10, 10, 10]
    );
}

#[test]
fn all_out_attack_has_no_save_penalty_in_2024_25() {
    let has_save_penalty = map_seasons(|season| {
        season
            .universal_commands
            .iter()
            .any(|command| command.title == "All-out Attack" && command.body.contains("-1 to save"))
    });

    assert_eq!(has_save_penalty, [true, true, false]);
}

#[test]
fn every_season_has_twelve_battleplans() {
    assert_eq!(map_seasons(|season| season.battleplans.len()), [12, 12, 12]);
}

#[test]
fn battleplan_ids_are_unique_across_seasons() {
    let ids: HashSet<_> = load_battleplans().map(|battleplan| battleplan.id).collect();

    assert_eq!(ids.len(), load_battleplans().count());
}

#[test]
fn condition_ids_are_unique_within_a_battleplan() {
    for Battleplan { id, conditions, .. } in load_battleplans() {
        let ids: HashSet<_> = conditions.iter().map(|condition| &condition.id).collect();

        assert_eq!(ids.len(), conditions.len(), "battleplan {id}");
    }
}

#[test]
fn objective_indexes_are_in_range() {
    for battleplan in load_battleplans() {
        for condition in &battleplan.conditions {
            for index in get_objective_indexes(&condition.rule) {
                assert!(
                    index < battleplan.objectives.len(),
                    "index {index} in battleplan {}",
                    battleplan.id
                );
            }
        }
    }
}

#[test]
fn every_battleplan_adds_up_to_the_max_score_of_its_season() {
    for season in load_seasons() {
        for battleplan in &season.battleplans {
            let total = calculate_max_battleplan_points(battleplan, season.round_count)
                + calculate_max_tactic_points(&season);

            assert_eq!(total, season.max_score, "battleplan {}", battleplan.id);
        }
    }
}
