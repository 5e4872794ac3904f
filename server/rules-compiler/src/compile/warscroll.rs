//! Reads a unit entry as a warscroll.

use std::iter;

use itertools::Itertools;

use super::game::Game;
use super::loadout::{Carrier, read_loadout};
use super::rule_text::{read_body, read_rules};
use super::text::{clean_name, parse_number, strip_markup};
use crate::battlescribe::{ElementKind, Entry, Modifier, Roster};
use crate::error::Result;
use crate::snapshot::{RuleText, Warscroll, WarscrollKind};

/// Keywords that a printed warscroll lists first, in its order. The source's order is arbitrary.
const LEADING_KEYWORDS: [&str; 21] = [
    "WARMASTER",
    "UNIQUE",
    "HERO",
    "MONSTER",
    "WIZARD",
    "PRIEST",
    "INFANTRY",
    "CAVALRY",
    "BEAST",
    "WAR MACHINE",
    "MANIFESTATION",
    "FACTION TERRAIN",
    "CHAMPION",
    "MUSICIAN",
    "STANDARD BEARER",
    "FLY",
    "WARD",
    "ORDER",
    "CHAOS",
    "DEATH",
    "DESTRUCTION",
];

/// Reads the warscroll behind `unit`, ignoring whatever an army's link adds.
pub fn read_warscroll<'a>(
    game: &Game<'a>,
    unit: Entry<'a>,
    faction_id: Option<String>,
) -> Result<Warscroll> {
    let unit = unit.without_link();
    let roster = game.create_open_roster(game.system);
    let carrier = Carrier::select_unit(&roster, unit);
    let parts = list_parts(unit);
    reject_characteristic_modifiers(&parts)?;
    let profile = find_profile(unit)?;
    let keywords = list_keywords(unit);
    let loadout = read_loadout(&carrier)?;

    Ok(Warscroll {
        id: unit.target.source_id.clone(),
        faction_id,
        kind: get_warscroll_kind(unit),
        name: clean_name(unit.name()),
        r#move: profile
            .target
            .get_field("Move")
            .filter(|&text| text != "-")
            .map(strip_markup),
        health: parse_number(profile, "Health")?,
        save: parse_number(profile, "Save")?,
        control: parse_number(profile, "Control")?,
        banishment: parse_number(profile, "Banishment")?,
        ward_save: find_keyword_number(&keywords, "WARD (", "+)"),
        model_count: carrier.count_models()?,
        base_sizes: list_base_sizes(&parts),
        has_champion: keywords
            .iter()
            .any(|keyword| get_keyword_stem(keyword) == "CHAMPION"),
        models_per_champion: find_keyword_number(&keywords, "CHAMPION (1/", ")"),
        keywords,
        weapons: loadout.weapons,
        weapon_options: loadout.options,
        abilities: read_abilities(&roster, &parts)?,
    })
}

pub fn get_warscroll_kind(unit: Entry) -> WarscrollKind {
    if unit.has_category("FACTION TERRAIN") {
        WarscrollKind::Terrain
    } else if unit
        .children()
        .any(|child| child.target.type_name == "Manifestation")
    {
        WarscrollKind::Manifestation
    } else {
        WarscrollKind::Unit
    }
}

/// Returns `unit` and the manifestations that its own abilities summon, which its link contains.
pub fn list_with_manifestations(unit: Entry<'_>) -> impl Iterator<Item = Entry<'_>> {
    let manifestations = unit
        .children_of_kind(ElementKind::Unit)
        .filter(|&child| get_warscroll_kind(child) == WarscrollKind::Manifestation);
    iter::once(unit).chain(manifestations)
}

/// Returns the upper-case categories. The others exist only to encode regiment options.
pub fn list_keywords(unit: Entry) -> Vec<String> {
    unit.categories()
        .map(|category| clean_name(category.name()))
        .filter(|name| !name.chars().any(char::is_lowercase))
        .unique()
        .sorted_by_key(|keyword| {
            let position = LEADING_KEYWORDS
                .iter()
                .position(|&stem| stem == get_keyword_stem(keyword));
            position.unwrap_or(LEADING_KEYWORDS.len())
        })
        .collect()
}

fn get_keyword_stem(keyword: &str) -> &str {
    keyword.split_once(" (").map_or(keyword, |(stem, _)| stem)
}

fn find_keyword_number(keywords: &[String], prefix: &str, suffix: &str) -> Option<u32> {
    keywords
        .iter()
        .filter_map(|keyword| {
            keyword
                .strip_prefix(prefix)?
                .strip_suffix(suffix)?
                .parse()
                .ok()
        })
        .min()
}

fn find_profile(unit: Entry<'_>) -> Result<Entry<'_>> {
    unit.children()
        .filter(|child| matches!(child.target.type_name.as_str(), "Unit" | "Manifestation"))
        .exactly_one()
        .map_err(|_| unit.build_error("a unit must have exactly one Unit or Manifestation profile"))
}

/// Returns `owner` and the models, groups and upgrades that are defined inside it. Linked entries,
/// such as the command models, hold core rules and are not part of the warscroll.
fn list_parts(owner: Entry<'_>) -> Vec<Entry<'_>> {
    let children = owner.children().filter(|child| {
        child.link.is_none()
            && matches!(
                child.kind(),
                ElementKind::Model | ElementKind::Group | ElementKind::Upgrade
            )
    });
    iter::once(owner)
        .chain(children.flat_map(list_parts))
        .collect()
}

fn reject_characteristic_modifiers(parts: &[Entry]) -> Result<()> {
    let profiles = parts
        .iter()
        .flat_map(|part| part.children_of_kind(ElementKind::Profile));
    let mut entries = parts.iter().copied().chain(profiles);
    match entries.find(|entry| entry.modifiers().any(Modifier::changes_characteristic)) {
        Some(entry) => {
            Err(entry.build_error("a modifier of a warscroll's characteristic is unsupported"))
        }
        None => Ok(()),
    }
}

fn list_base_sizes(parts: &[Entry]) -> Vec<String> {
    let rules = parts
        .iter()
        .flat_map(|part| part.children_of_kind(ElementKind::Rule));
    rules
        .filter(|rule| rule.name() == "Base Size")
        .map(|rule| strip_markup(&read_body(rule)))
        .filter(|size| !size.is_empty())
        .unique()
        .collect()
}

/// An ability that belongs to an upgrade names that upgrade as its requirement.
fn read_abilities<'a>(roster: &Roster<'a>, parts: &[Entry<'a>]) -> Result<Vec<RuleText>> {
    let mut abilities = Vec::new();
    for &part in parts {
        for mut ability in read_rules(roster, part)? {
            if part.kind() == ElementKind::Upgrade {
                ability
                    .requirement
                    .get_or_insert_with(|| clean_name(part.name()));
            }
            abilities.push(ability);
        }
    }
    Ok(abilities)
}
