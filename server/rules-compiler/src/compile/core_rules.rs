//! Reads the battle tactic cards and the glossary from the game system file.

use std::collections::BTreeMap;

use itertools::Itertools;

use super::game::Game;
use super::options::list_choices;
use super::rule_text::read_body;
use super::text::{clean_name, clean_prose, strip_markup};
use super::weapon::normalize_weapon_ability;
use crate::battlescribe::{ElementKind, Entry, Roster};
use crate::error::Result;
use crate::snapshot::{BattleTactic, BattleTacticCard, GlossaryEntry};

const TACTIC_STAGES: [&str; 3] = ["Affray", "Strike", "Domination"];

pub fn read_cards_by_season_id(game: &Game) -> Result<BTreeMap<String, Vec<BattleTacticCard>>> {
    let mut cards_by_season_id = BTreeMap::<_, Vec<_>>::new();
    let decks = game
        .system
        .children()
        .filter(|entry| entry.name() == "Battle Tactic Cards");
    for (deck, season) in decks.cartesian_product(&game.seasons) {
        let mut roster = season.create_roster(game.system);
        let deck_index = roster.add_selection(Roster::ROOT, deck);
        if roster.evaluate(roster.node(deck_index)).is_hidden {
            continue;
        }
        for choice in list_choices(&roster, deck_index) {
            cards_by_season_id
                .entry(season.id.clone())
                .or_default()
                .push(read_card(choice.entry)?);
        }
    }
    Ok(cards_by_season_id)
}

/// Returns the core rules and command model abilities as the newest season words them.
pub fn read_glossary(game: &Game) -> Vec<GlossaryEntry> {
    let roster = game.seasons[0].create_roster(game.system);
    let command_models = game
        .system
        .shared_children()
        .filter(|entry| entry.has_category("Command Model"));
    game.system
        .shared_children()
        .chain(command_models.flat_map(Entry::children))
        .filter(|entry| matches!(entry.kind(), ElementKind::Rule | ElementKind::Profile))
        .filter(|&entry| !roster.evaluate_candidate(Roster::ROOT, entry).is_hidden)
        .map(|entry| GlossaryEntry {
            term: normalize_term(entry.name()),
            body: read_body(entry),
        })
        .unique_by(|entry| entry.term.clone())
        .collect()
}

fn normalize_term(name: &str) -> String {
    match name {
        "Anti-X (+1 Rend)" => "Anti-X".to_owned(),
        "Ward Save" => "Ward".to_owned(),
        _ => normalize_weapon_ability(&clean_name(name)),
    }
}

fn read_card(card: Entry) -> Result<BattleTacticCard> {
    let profile = card.children_of_kind(ElementKind::Profile).next();
    let profile =
        profile.ok_or_else(|| card.build_error("a battle tactic card must have a profile"))?;
    Ok(BattleTacticCard {
        id: card.element().source_id.clone(),
        name: clean_name(card.name()),
        setup_text: profile.target.get_field("Card").map(clean_prose),
        tactics: TACTIC_STAGES
            .iter()
            .map(|stage| read_tactic(profile, stage))
            .try_collect()?,
    })
}

fn read_tactic(profile: Entry, stage: &str) -> Result<BattleTactic> {
    let parts = profile
        .target
        .get_field(stage)
        .and_then(|text| text.split_once(':'));
    let (name, body) = parts
        .ok_or_else(|| profile.build_error(format!("{stage} must have the form \"Name: text\"")))?;
    // The marker that closes a bold name can follow the colon.
    let body = if name.starts_with('*') {
        body.trim_start_matches('*')
    } else {
        body
    };
    Ok(BattleTactic {
        stage: stage.to_owned(),
        name: strip_markup(name),
        body: clean_prose(body),
    })
}
