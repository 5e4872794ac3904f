//! Evaluates the source's rules for one regiment or one group of auxiliary units.

use itertools::Itertools;

use super::game::Game;
use crate::battlescribe::{Bound, Constraint, ElementKind, Entry, Id, Node, Roster, Scope, State};

/// A roster with a single force of units.
#[derive(Clone)]
pub struct Force<'a> {
    roster: Roster<'a>,
    index: usize,
}

impl<'a> Force<'a> {
    pub fn new(game: &Game<'a>, catalogue: Entry<'a>, force: Entry<'a>) -> Self {
        let mut roster = game.create_open_roster(catalogue);
        let index = roster.add_force(force, catalogue);
        Force { roster, index }
    }

    pub fn with_units(&self, units: impl IntoIterator<Item = Entry<'a>>) -> Self {
        let mut force = self.clone();
        for unit in units {
            force.roster.add_selection(force.index, unit);
        }
        force
    }

    /// Evaluates `entry` without adding it to the force.
    pub fn evaluate_candidate(&self, entry: Entry<'a>) -> State<'a> {
        self.roster.evaluate_candidate(self.index, entry)
    }

    /// Evaluates the first unit, applying only the modifiers that depend on the whole list.
    pub fn evaluate_list_rules(&self) -> State<'a> {
        let first_unit = self.roster.node(self.index + 1);
        self.roster
            .evaluate_modifiers(first_unit, |modifier| modifier.depends_on_roster())
    }

    /// Returns the categories of the last unit, those from modifiers included.
    pub fn list_last_categories(&self) -> impl Iterator<Item = Entry<'a>> {
        self.roster
            .children(self.index)
            .last()
            .into_iter()
            .flat_map(list_categories)
    }

    /// Returns the number of units that the force can hold.
    pub fn get_capacity(&self) -> Option<u32> {
        self.roster
            .evaluate(self.roster.node(self.index))
            .get_bound(Bound::Max, Scope::Own)
    }

    pub fn count_instances(&self, id: Id) -> usize {
        self.roster
            .children(self.index)
            .filter(|unit| unit.ids.contains(&id))
            .count()
    }

    /// Ignores the force's capacity, missing companions, and every rule about the whole list.
    pub fn is_legal(&self) -> bool {
        let list_units = || self.roster.children(self.index);
        list_units().all(|unit| self.is_legal_unit(unit))
            && list_units()
                .flat_map(list_categories)
                .filter(|category| !category.target.constraints.is_empty())
                .unique_by(|category| category.target.id)
                .all(|category| self.is_within_max(category, &self.evaluate_candidate(category)))
    }

    fn is_legal_unit(&self, unit: &Node<'a>) -> bool {
        let state = self
            .roster
            .evaluate_modifiers(unit, |modifier| !modifier.depends_on_roster());
        !state.is_hidden && !state.has_error && self.is_within_max(unit.entry, &state)
    }

    fn is_within_max(&self, entry: Entry<'a>, state: &State) -> bool {
        let max = state.find_bound(Bound::Max, |constraint| {
            matches!(constraint.scope, Scope::Parent | Scope::FORCE)
                && !is_list_constraint(entry, constraint)
        });
        max.is_none_or(|max| self.count_instances(entry.target.id) <= max as usize)
    }
}

/// True when `constraint` expresses a rule about the whole list. The source declares some of these
/// with force scope, and then computes their value from the roster.
pub fn is_list_constraint(owner: Entry, constraint: &Constraint) -> bool {
    constraint.scope == Scope::Roster
        || owner
            .modifiers()
            .any(|modifier| modifier.changes_constraint(constraint) && modifier.depends_on_roster())
}

fn list_categories<'a>(unit: &Node<'a>) -> impl Iterator<Item = Entry<'a>> {
    let entries = unit
        .ids
        .iter()
        .filter_map(|&id| unit.entry.database.find_entry(id));
    entries.filter(|entry| entry.kind() == ElementKind::Category)
}
