//! Reads the properties of an army's unit that do not depend on other units.

use super::force::Force;
use super::game::Game;
use super::loadout::Carrier;
use super::text::{clean_name, read_points, split_variant_name};
use super::warscroll::list_keywords;
use crate::battlescribe::{Bound, Entry, Roster, Scope};
use crate::error::Result;
use crate::snapshot::ArmyUnit;

pub const RESTRICT_GENERAL_CATEGORY: &str = "Restrict General";

/// An army's link to a warscroll, and what has been compiled from it so far.
pub struct Unit<'a> {
    pub entry: Entry<'a>,
    pub output: ArmyUnit,
}

impl Unit<'_> {
    /// True for the unit itself, its base unit and its seasonal variants.
    pub fn is_version_of(&self, other: &Unit) -> bool {
        split_variant_name(&self.output.name).0 == split_variant_name(&other.output.name).0
    }
}

/// Returns `None` when no season offers `entry`.
pub fn read_unit<'a>(
    game: &Game<'a>,
    catalogue: Entry<'a>,
    entry: Entry<'a>,
) -> Result<Option<Unit<'a>>> {
    let season_ids = game.list_unit_season_ids(catalogue, entry);
    let Some(newest_season) = game
        .seasons
        .iter()
        .find(|season| season_ids.contains(&season.id))
    else {
        return Ok(None);
    };
    let roster = newest_season.create_roster(catalogue);
    let state = roster.evaluate_candidate(Roster::ROOT, entry);
    let warscroll_state = roster.evaluate_candidate(Roster::ROOT, entry.without_link());
    let warscroll_keywords = list_keywords(entry.without_link());
    let size = Carrier::select_unit(&roster, entry).count_models()?;
    let can_reinforce = entry.children().any(|child| child.name() == "Reinforced");
    let regiment = Force::new(game, catalogue, game.regiment_force);
    let auxiliaries = Force::new(game, catalogue, game.auxiliary_force);

    let output = ArmyUnit {
        id: entry.element().source_id.clone(),
        warscroll_id: entry.target.source_id.clone(),
        name: build_name(entry, &state.name),
        points: read_points(entry, &state)?,
        unit_size_min: size,
        unit_size_max: if can_reinforce { size * 2 } else { size },
        is_unique: entry.has_category("UNIQUE")
            || warscroll_state.get_bound(Bound::Max, Scope::Roster) == Some(1),
        is_legends: game.is_legends_unit(catalogue, entry),
        season_ids: game.abbreviate_season_ids(season_ids),
        extra_keywords: list_keywords(entry)
            .into_iter()
            .filter(|keyword| !warscroll_keywords.contains(keyword))
            .collect(),
        enhancement_ids: Vec::new(),
        cannot_be_general: entry.has_category(RESTRICT_GENERAL_CATEGORY),
        has_general_priority: false,
        cannot_be_auxiliary: !auxiliaries.with_units([entry]).is_legal(),
        is_slot_free: regiment.with_units([entry]).get_capacity() > regiment.get_capacity(),
        required_unit_ids: Vec::new(),
        excluded_unit_ids: Vec::new(),
        regiment_options: None,
    };
    Ok(Some(Unit { entry, output }))
}

/// An army that makes a warscroll a hero can also offer the ordinary unit under the same name.
fn build_name(entry: Entry, source_name: &str) -> String {
    let name = clean_name(source_name);
    if !entry.has_category("HERO") || entry.without_link().has_category("HERO") {
        return name;
    }
    let (base_name, variant_suffix) = name.split_at(split_variant_name(&name).0.len());
    format!("{base_name} (Hero){variant_suffix}")
}

pub fn list_unit_ids(units: &[Unit], indexes: impl IntoIterator<Item = usize>) -> Vec<String> {
    indexes
        .into_iter()
        .map(|index| units[index].output.id.clone())
        .collect()
}
