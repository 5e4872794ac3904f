//! Compiles one playable catalogue.

use std::cmp::Reverse;

use itertools::Itertools;

use super::game::Game;
use super::list_rules::ListRules;
use super::options::OptionCollector;
use super::regiment_options::assign_regiment_options;
use super::rule_text::read_rules;
use super::text::{clean_name, has_legends_suffix};
use super::unit::{Unit, read_unit};
use super::warscroll::{get_warscroll_kind, list_with_manifestations};
use crate::battlescribe::{ElementKind, Entry};
use crate::error::Result;
use crate::snapshot::{Army, ArmyOption, ArmyOptionKind, RuleText, WarscrollKind};

/// An army with the content that its faction or the shared part must hold.
pub struct CompiledArmy<'a> {
    pub catalogue: Entry<'a>,
    pub faction_name: String,
    pub army: Army,
    pub options: Vec<ArmyOption>,
    pub warscroll_entries: Vec<Entry<'a>>,
}

pub fn compile_army<'a>(
    game: &Game<'a>,
    catalogue: Entry<'a>,
    warnings: &mut Vec<String>,
) -> Result<CompiledArmy<'a>> {
    let mut units = read_units(game, catalogue, warnings)?;
    assign_regiment_options(game, catalogue, &mut units);
    let list_rules = ListRules::new(game, catalogue);
    list_rules.assign_exclusions(&mut units);
    list_rules.assign_general_priority(&mut units);
    let mut collector = collect_options(game, catalogue, &mut units)?;
    collector.warscroll_entries.extend(
        units
            .iter()
            .flat_map(|unit| list_with_manifestations(unit.entry)),
    );

    let full_name = clean_name(catalogue.name());
    let renown_names = full_name.split_once(" - ");
    let (faction_name, army_name) = renown_names.unwrap_or((&full_name, &full_name));
    Ok(CompiledArmy {
        catalogue,
        faction_name: faction_name.to_owned(),
        army: Army {
            id: catalogue.target.source_id.clone(),
            name: army_name.to_owned(),
            is_army_of_renown: renown_names.is_some(),
            is_legends: has_legends_suffix(catalogue.name()),
            rules: read_battle_traits(game, catalogue)?,
            option_ids: collector
                .options
                .iter()
                .map(|option| option.id.clone())
                .collect(),
            enhancement_limits: collector.enhancement_limits,
            count_limits: list_rules.find_count_limits(&units),
            units: units.into_iter().map(|unit| unit.output).collect(),
            general_unit_ids: Vec::new(),
        },
        options: collector.options,
        warscroll_entries: collector.warscroll_entries,
    })
}

fn list_warscroll_links(
    catalogue: Entry<'_>,
    kind: WarscrollKind,
) -> impl Iterator<Item = Entry<'_>> {
    let entries = catalogue.list_root_entries().into_iter();
    entries.filter(move |&entry| {
        entry.kind() == ElementKind::Unit && get_warscroll_kind(entry) == kind
    })
}

/// Returns the units sorted by name. Of several links with one name, the most expensive is kept.
fn read_units<'a>(
    game: &Game<'a>,
    catalogue: Entry<'a>,
    warnings: &mut Vec<String>,
) -> Result<Vec<Unit<'a>>> {
    let mut units = Vec::new();
    for entry in list_warscroll_links(catalogue, WarscrollKind::Unit) {
        units.extend(read_unit(game, catalogue, entry)?);
    }
    units.sort_by_cached_key(|unit| (unit.output.name.to_lowercase(), Reverse(unit.output.points)));
    units.dedup_by(|unit, previous| {
        let is_duplicate = unit.output.name == previous.output.name;
        if is_duplicate {
            warnings.push(format!(
                "{}: skipped as a duplicate unit",
                unit.entry.element().location
            ));
        }
        is_duplicate
    });
    Ok(units)
}

/// Also sets the `enhancement_ids` of `units`.
fn collect_options<'g, 'a>(
    game: &'g Game<'a>,
    catalogue: Entry<'a>,
    units: &mut [Unit<'a>],
) -> Result<OptionCollector<'g, 'a>> {
    let mut collector = OptionCollector::new(game, catalogue);
    for entry in catalogue.list_root_entries() {
        let kind = match entry.name() {
            "Battle Formation" => ArmyOptionKind::Formation,
            "Spell Lore" => ArmyOptionKind::SpellLore,
            "Prayer Lore" => ArmyOptionKind::PrayerLore,
            "Manifestation Lore" => ArmyOptionKind::ManifestationLore,
            _ => continue,
        };
        collector.add_choices(entry, kind)?;
    }
    for entry in list_warscroll_links(catalogue, WarscrollKind::Terrain) {
        collector.add_terrain(entry)?;
    }
    for unit in units {
        unit.output.enhancement_ids =
            collector.add_choices(unit.entry, ArmyOptionKind::Enhancement)?;
    }
    Ok(collector)
}

fn read_battle_traits<'a>(game: &Game<'a>, catalogue: Entry<'a>) -> Result<Vec<RuleText>> {
    let roster = game.create_open_roster(catalogue);
    let entries = catalogue.list_root_entries().into_iter();
    entries
        .filter(|entry| entry.name().starts_with("Battle Traits"))
        .map(|entry| read_rules(&roster, entry))
        .flatten_ok()
        .try_collect()
}
