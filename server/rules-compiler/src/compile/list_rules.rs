//! Derives the rules that span a whole list by evaluating each unit beside every other unit.

use std::iter;

use itertools::Itertools;

use super::force::{Force, is_list_constraint};
use super::game::Game;
use super::text::clean_name;
use super::unit::{RESTRICT_GENERAL_CATEGORY, Unit, list_unit_ids};
use crate::battlescribe::{Bound, Entry, Scope};
use crate::snapshot::CountLimit;

/// A list whose units are all auxiliaries, so that no regiment rule interferes.
pub struct ListRules<'a> {
    empty_list: Force<'a>,
}

impl<'a> ListRules<'a> {
    pub fn new(game: &Game<'a>, catalogue: Entry<'a>) -> Self {
        ListRules {
            empty_list: Force::new(game, catalogue, game.auxiliary_force),
        }
    }

    /// Sets `excluded_unit_ids`.
    pub fn assign_exclusions(&self, units: &mut [Unit<'a>]) {
        for (first, second) in (0..units.len()).tuple_combinations() {
            let (unit, other) = (&units[first], &units[second]);
            if unit.is_version_of(other) || self.excludes(unit, other) || self.excludes(other, unit)
            {
                let (id, other_id) = (unit.output.id.clone(), other.output.id.clone());
                units[first].output.excluded_unit_ids.push(other_id);
                units[second].output.excluded_unit_ids.push(id);
            }
        }
    }

    /// Sets `has_general_priority` on each leader whose presence stops another from being the general.
    pub fn assign_general_priority(&self, units: &mut [Unit<'a>]) {
        let can_be_general =
            |unit: &Unit| unit.output.regiment_options.is_some() && !unit.output.cannot_be_general;
        let candidates: Vec<_> = units
            .iter()
            .filter(|unit| can_be_general(unit))
            .map(|unit| unit.entry)
            .collect();
        for unit in units.iter_mut().filter(|unit| can_be_general(unit)) {
            unit.output.has_general_priority = candidates.iter().any(|&candidate| {
                let list = self.empty_list.with_units([unit.entry, candidate]);
                list.list_last_categories()
                    .any(|category| category.name() == RESTRICT_GENERAL_CATEGORY)
            });
        }
    }

    pub fn find_count_limits(&self, units: &[Unit<'a>]) -> Vec<CountLimit> {
        let requirements = units
            .iter()
            .filter_map(|unit| self.find_requirement(units, unit));
        let maximums = units
            .iter()
            .filter_map(|unit| self.find_maximum(units, unit));
        let categories = units
            .iter()
            .flat_map(|unit| unit.entry.categories())
            .unique_by(|category| category.target.id);
        let category_limits =
            categories.filter_map(|category| self.find_category_limit(units, category));
        requirements
            .chain(maximums)
            .chain(category_limits)
            .unique_by(|limit| {
                (
                    limit.unit_ids.clone(),
                    limit.min,
                    limit.max,
                    limit.per_unit_ids.clone(),
                )
            })
            .collect()
    }

    /// The trial with two copies of `other` rules out a ratio whose maximum rises from -1 through 0.
    fn excludes(&self, unit: &Unit<'a>, other: &Unit<'a>) -> bool {
        let is_allowed = |other_count| {
            let entries = iter::once(unit.entry).chain(iter::repeat_n(other.entry, other_count));
            let state = self.empty_list.with_units(entries).evaluate_list_rules();
            !state.is_hidden
                && !state.has_error
                && state.get_bound(Bound::Max, Scope::Roster) != Some(0)
        };
        !is_allowed(1) && !is_allowed(2) && is_allowed(0)
    }

    /// Returns the `bound` on `unit` in a list that contains `others`.
    fn find_bound(&self, bound: Bound, unit: &Unit<'a>, others: &[&Unit<'a>]) -> Option<u32> {
        let list = self
            .empty_list
            .with_units(others.iter().map(|other| other.entry));
        list.evaluate_candidate(unit.entry)
            .find_bound(bound, |constraint| {
                is_list_constraint(unit.entry, constraint)
            })
    }

    /// A required unit can be replaced by any unit whose presence lifts the requirement.
    fn find_requirement(&self, units: &[Unit<'a>], unit: &Unit<'a>) -> Option<CountLimit> {
        let min = self
            .find_bound(Bound::Min, unit, &[])
            .filter(|&min| min > 0)?;
        let unit_ids = select_versions(units, |other| {
            other.is_version_of(unit) || self.find_bound(Bound::Min, unit, &[other]) < Some(min)
        });
        Some(CountLimit {
            unit_ids,
            min: Some(min),
            ..CountLimit::default()
        })
    }

    /// A maximum of 0 that other units raise is a ratio. Units that lower a maximum share it.
    fn find_maximum(&self, units: &[Unit<'a>], unit: &Unit<'a>) -> Option<CountLimit> {
        let find_max = |others: &[&Unit<'a>]| self.find_bound(Bound::Max, unit, others);
        let base_max = find_max(&[])?;
        if unit.output.is_unique && base_max > 0 {
            return None;
        }
        let raises_max = |other: &Unit<'a>| base_max == 0 && find_max(&[other]) > Some(0);
        let enabling_units = Vec::from_iter(units.iter().find(|other| raises_max(other)));
        let max = find_max(&enabling_units);
        let lowers_max =
            |other: &Unit<'a>| find_max(&[&enabling_units[..], &[other]].concat()) < max;
        Some(CountLimit {
            unit_ids: select_versions(units, |other| {
                other.is_version_of(unit) || lowers_max(other)
            }),
            max,
            per_unit_ids: select_versions(units, raises_max),
            ..CountLimit::default()
        })
    }

    fn find_category_limit(&self, units: &[Unit<'a>], category: Entry<'a>) -> Option<CountLimit> {
        let state = self.empty_list.evaluate_candidate(category);
        let min = state
            .get_bound(Bound::Min, Scope::Roster)
            .filter(|&min| min > 0);
        let max = state.get_bound(Bound::Max, Scope::Roster);
        (min.is_some() || max.is_some()).then(|| CountLimit {
            unit_ids: select_versions(units, |unit| unit.entry.has_category(category.name())),
            label: Some(clean_name(category.name())),
            min,
            max,
            ..CountLimit::default()
        })
    }
}

/// Returns the ids of the units that satisfy `predicate`, and of their other seasonal versions.
fn select_versions<'a>(units: &[Unit<'a>], predicate: impl Fn(&Unit<'a>) -> bool) -> Vec<String> {
    let matches: Vec<_> = units.iter().filter(|unit| predicate(unit)).collect();
    list_unit_ids(
        units,
        units
            .iter()
            .positions(|unit| matches.iter().any(|other| other.is_version_of(unit))),
    )
}
