//! Compiles the Regiments of Renown: forces of the game system whose units are in one catalogue.

use itertools::Itertools;

use super::game::{Game, SeasonForce};
use super::loadout::Carrier;
use super::rule_text::read_rules;
use super::text::{clean_name, has_legends_suffix, read_points};
use crate::battlescribe::{Bound, ElementKind, Entry, Scope};
use crate::error::Result;
use crate::snapshot::{RegimentOfRenown, RegimentOfRenownMember};

pub struct CompiledRegiment<'a> {
    pub regiment: RegimentOfRenown,
    pub member_entries: Vec<Entry<'a>>,
}

/// Returns the regiments in `catalogue` that at least one of `armies` can include, sorted by name.
pub fn compile_regiments_of_renown<'a>(
    game: &Game<'a>,
    catalogue: Entry<'a>,
    armies: &[Entry<'a>],
) -> Result<Vec<CompiledRegiment<'a>>> {
    let standard_ids = [
        game.regiment_force.target.id,
        game.auxiliary_force.target.id,
    ];
    let offers_by_name = game
        .seasons
        .iter()
        .flat_map(|season| {
            season
                .force
                .children_of_kind(ElementKind::Force)
                .map(move |force| (season, force))
        })
        .filter(|(_, force)| !standard_ids.contains(&force.target.id))
        .into_group_map_by(|(_, force)| (force.name(), force.target.id));

    let mut regiments = Vec::new();
    for (_, offers) in offers_by_name.into_iter().sorted_by_key(|&(key, _)| key) {
        let (newest_season, force) = offers[0];
        let eligible_armies = armies.iter().filter(|&&army| {
            let mut roster = game.allow_legends(newest_season.create_roster(army));
            let index = roster.add_force(force, catalogue);
            !roster.evaluate(roster.node(index)).is_hidden
        });
        let mut compiled = read_regiment(game, newest_season, catalogue, force)?;
        compiled.regiment.army_ids = eligible_armies
            .map(|army| army.target.source_id.clone())
            .collect();
        compiled.regiment.season_ids = game
            .abbreviate_season_ids(offers.iter().map(|(season, _)| season.id.clone()).collect());
        if !compiled.regiment.army_ids.is_empty() {
            regiments.push(compiled);
        }
    }
    Ok(regiments)
}

fn read_regiment<'a>(
    game: &Game<'a>,
    season: &SeasonForce<'a>,
    catalogue: Entry<'a>,
    force: Entry<'a>,
) -> Result<CompiledRegiment<'a>> {
    let mut roster = game.allow_legends(season.create_roster(game.system));
    let force_index = roster.add_force(force, catalogue);
    let mut member_entries = Vec::new();
    let mut regiment = RegimentOfRenown {
        id: force.target.source_id.clone(),
        name: clean_name(force.name()),
        points: read_points(force, &roster.evaluate(roster.node(force_index)))?,
        is_legends: has_legends_suffix(force.name()),
        season_ids: Vec::new(),
        army_ids: Vec::new(),
        members: Vec::new(),
        rules: Vec::new(),
    };
    for entry in list_entries(catalogue) {
        let state = roster.evaluate_candidate(force_index, entry);
        if state.is_hidden {
            continue;
        }
        if entry.kind() != ElementKind::Unit {
            regiment.rules.extend(read_rules(&roster, entry)?);
            continue;
        }
        let max = state.get_bound(Bound::Max, Scope::FORCE);
        regiment.members.push(RegimentOfRenownMember {
            warscroll_id: entry.target.source_id.clone(),
            min: state.get_bound(Bound::Min, Scope::FORCE).unwrap_or(0),
            max: max.ok_or_else(|| {
                entry.build_error("a Regiment of Renown member needs a max constraint")
            })?,
            size: Carrier::select_unit(&roster, entry).count_models()?,
            points: read_points(entry, &state)?,
        });
        member_entries.push(entry);
    }
    Ok(CompiledRegiment {
        regiment,
        member_entries,
    })
}

/// Returns the root entries, heroes first, and the ability entries that the source forgets to link.
fn list_entries(catalogue: Entry<'_>) -> impl Iterator<Item = Entry<'_>> {
    let is_linked = move |entry: &Entry| {
        catalogue
            .children()
            .any(|link| link.target.id == entry.target.id)
    };
    let unlinked_abilities = catalogue.shared_children().filter(move |entry| {
        entry.kind() == ElementKind::Upgrade && entry.target.is_hidden && !is_linked(entry)
    });
    catalogue
        .children()
        .sorted_by_key(|entry| !entry.has_category("HERO"))
        .chain(unlinked_abilities)
}
