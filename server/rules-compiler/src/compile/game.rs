//! The entries of the game system file that give the other files their meaning.

use std::collections::BTreeMap;

use itertools::Itertools;

use super::text::split_variant_name;
use crate::battlescribe::{Database, ElementKind, Entry, Id, Modifier, Roster};
use crate::error::Result;

const SEASON_NAME_PREFIX: &str = "General's Handbook ";

pub struct Game<'a> {
    pub system: Entry<'a>,
    /// Newest first. Never empty.
    pub seasons: Vec<SeasonForce<'a>>,
    pub regiment_force: Entry<'a>,
    pub auxiliary_force: Entry<'a>,
    pub leader_category_id: Id,
    legends_switch: Entry<'a>,
    season_ids_by_variant: BTreeMap<&'a str, Vec<String>>,
}

/// The root force of the rosters of one season.
pub struct SeasonForce<'a> {
    pub id: String,
    pub force: Entry<'a>,
}

impl<'a> Game<'a> {
    /// Reads the game system. A season outside `known_season_ids` is skipped with a warning.
    pub fn new(
        database: &'a Database<'a>,
        known_season_ids: &[String],
        warnings: &mut Vec<String>,
    ) -> Result<Self> {
        let system = database.game_system();
        let mut game = Game {
            system,
            seasons: find_seasons(system, known_season_ids, warnings)?,
            regiment_force: require_entry(system, &["Regiment"])?,
            auxiliary_force: require_entry(system, &["Auxiliary Units", "Auxillary Units"])?,
            leader_category_id: require_entry(system, &["Regimental Leader"])?.target.id,
            legends_switch: require_entry(system, &["Allow Legends"])?,
            season_ids_by_variant: BTreeMap::new(),
        };
        game.season_ids_by_variant = game.infer_variant_seasons();
        Ok(game)
    }

    /// Returns an empty roster that allows Legends and belongs to every season at once, so that it
    /// offers everything that any roster of `catalogue` offers.
    pub fn create_open_roster(&self, catalogue: Entry<'a>) -> Roster<'a> {
        let season_ids = self.seasons.iter().map(|season| season.force.target.id);
        self.allow_legends(Roster::new(
            self.seasons[0].force,
            season_ids.chain([catalogue.target.id]),
        ))
    }

    pub fn allow_legends(&self, mut roster: Roster<'a>) -> Roster<'a> {
        roster.add_selection(Roster::ROOT, self.legends_switch);
        roster
    }

    /// Returns the seasons in which `catalogue` offers `unit`.
    pub fn list_unit_season_ids(&self, catalogue: Entry<'a>, unit: Entry<'a>) -> Vec<String> {
        let (_, variant) = split_variant_name(unit.name());
        let variant_season_ids =
            variant.and_then(|variant| self.season_ids_by_variant.get(variant));
        self.seasons
            .iter()
            .filter(|season| variant_season_ids.is_none_or(|ids| ids.contains(&season.id)))
            .filter(|season| {
                self.is_offered(&self.allow_legends(season.create_roster(catalogue)), unit)
            })
            .map(|season| season.id.clone())
            .collect()
    }

    pub fn is_legends_unit(&self, catalogue: Entry<'a>, unit: Entry<'a>) -> bool {
        !self
            .seasons
            .iter()
            .any(|season| self.is_offered(&season.create_roster(catalogue), unit))
    }

    /// Converts to the snapshot's notation, in which an empty list means every season.
    pub fn abbreviate_season_ids(&self, season_ids: Vec<String>) -> Vec<String> {
        if season_ids.len() == self.seasons.len() {
            Vec::new()
        } else {
            season_ids
        }
    }

    /// Ignores the modifiers that hide a unit because of its regiment.
    fn is_offered(&self, roster: &Roster<'a>, unit: Entry<'a>) -> bool {
        let depends_on_setting = |modifier: &Modifier| {
            let forces = self.seasons.iter().map(|season| season.force);
            forces
                .chain([self.legends_switch])
                .any(|setting| modifier.depends_on_id(setting.target.id))
        };
        let candidate = roster.build_candidate(Roster::ROOT, unit);
        !roster
            .evaluate_modifiers(&candidate, depends_on_setting)
            .is_hidden
    }

    /// The source leaves many seasonal variants unrestricted. Each suffix therefore gets the most
    /// common restriction among the warscrolls that have it.
    fn infer_variant_seasons(&self) -> BTreeMap<&'a str, Vec<String>> {
        let entries = self
            .system
            .database
            .roots()
            .flat_map(Entry::shared_children);
        entries
            .filter(|entry| entry.kind() == ElementKind::Unit)
            .filter_map(|unit| {
                Some((
                    split_variant_name(unit.name()).1?,
                    self.list_unit_season_ids(self.system, unit),
                ))
            })
            .filter(|(_, season_ids)| season_ids.len() < self.seasons.len())
            .sorted()
            .dedup_with_count()
            .sorted()
            .map(|(_, restriction)| restriction)
            .collect()
    }
}

impl<'a> SeasonForce<'a> {
    /// Returns an empty roster of `catalogue` that does not allow Legends.
    pub fn create_roster(&self, catalogue: Entry<'a>) -> Roster<'a> {
        Roster::new(self.force, [catalogue.target.id])
    }
}

fn find_seasons<'a>(
    system: Entry<'a>,
    known_season_ids: &[String],
    warnings: &mut Vec<String>,
) -> Result<Vec<SeasonForce<'a>>> {
    let mut seasons = Vec::new();
    for force in system.children_of_kind(ElementKind::Force) {
        let Some((_, id)) = force.name().split_once(SEASON_NAME_PREFIX) else {
            continue;
        };
        if known_season_ids.iter().any(|known_id| known_id == id) {
            seasons.push(SeasonForce {
                id: id.to_owned(),
                force,
            });
        } else {
            warnings.push(format!(
                "{}: skipped, because data/seasons has no season {id}",
                force.target.location
            ));
        }
    }
    if seasons.is_empty() {
        return Err(system.build_error("no force entry matches a season in data/seasons"));
    }
    seasons.sort_by(|first, second| second.id.cmp(&first.id));
    Ok(seasons)
}

fn require_entry<'a>(system: Entry<'a>, spellings: &[&str]) -> Result<Entry<'a>> {
    let mut entries = system.children().chain(system.shared_children());
    entries
        .find(|entry| spellings.contains(&entry.name()))
        .ok_or_else(|| system.build_error(format!("missing entry {:?}", spellings[0])))
}
