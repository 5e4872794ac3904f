#[cfg(test)]
mod tests;

use std::collections::BTreeMap;

use super::parse_data_file;
use crate::snapshot::{BattleTacticCard, RuleText, Season};

/// Returns the seasons, newest first, each with its cards and all universal commands.
///
/// A season's file lists only the commands that differ from `universal-commands.json`.
pub(super) fn build_seasons(
    mut cards_by_season_id: BTreeMap<String, Vec<BattleTacticCard>>,
) -> Vec<Season> {
    let default_commands: Vec<RuleText> = parse_data_file!("seasons/universal-commands.json");
    let seasons: [Season; 3] = [
        parse_data_file!("seasons/2026-27.json"),
        parse_data_file!("seasons/2025-26.json"),
        parse_data_file!("seasons/2024-25.json"),
    ];
    seasons
        .into_iter()
        .map(|season| Season {
            battle_tactic_cards: cards_by_season_id.remove(&season.id).unwrap_or_default(),
            universal_commands: merge_commands(&default_commands, &season.universal_commands),
            ..season
        })
        .collect()
}

fn merge_commands(defaults: &[RuleText], overrides: &[RuleText]) -> Vec<RuleText> {
    defaults
        .iter()
        .map(|default| {
            overrides
                .iter()
                .find(|command| command.title == default.title)
                .unwrap_or(default)
        })
        .cloned()
        .collect()
}
