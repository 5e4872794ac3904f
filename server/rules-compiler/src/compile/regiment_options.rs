//! Tabulates each leader's regiment options by evaluating trial regiments.
//!
//! A `usize` in this module is an index into the army's units.

use std::collections::{BTreeMap, BTreeSet};

use itertools::Itertools;

use super::force::Force;
use super::game::Game;
use super::unit::{Unit, list_unit_ids};
use crate::battlescribe::{Bound, Entry, Scope};
use crate::snapshot::{RegimentLimit, RegimentOptions};

/// Members in the general's regiment, which is the largest.
const MAX_MEMBER_COUNT: usize = 4;

/// Sets `regiment_options` and `required_unit_ids`. A unit that requires another is no auxiliary.
pub fn assign_regiment_options<'a>(game: &Game<'a>, catalogue: Entry<'a>, units: &mut [Unit<'a>]) {
    let entries: Vec<_> = units.iter().map(|unit| unit.entry).collect();
    let empty_regiment = Force::new(game, catalogue, game.regiment_force);
    let regiments_by_leader: BTreeMap<_, _> = entries
        .iter()
        .map(|&entry| empty_regiment.with_units([entry]))
        .enumerate()
        .filter(|(_, regiment)| {
            regiment.count_instances(game.leader_category_id) == 1 && regiment.is_legal()
        })
        .collect();
    let prerequisites = find_prerequisites(&entries, &regiments_by_leader);
    let companions = find_companions(&entries, &regiments_by_leader);

    for (&leader, regiment) in &regiments_by_leader {
        let table = Table {
            regiment,
            entries: &entries,
            prerequisites: &prerequisites,
        };
        let is_reserved = |member| {
            companions
                .get(&member)
                .is_some_and(|&owner| owner != leader)
        };
        let allowed: Vec<_> = (0..entries.len())
            .filter(|&member| !is_reserved(member) && table.accepts(&[member]))
            .collect();
        let limits = table
            .find_limits(&allowed)
            .into_iter()
            .map(|(max, members)| RegimentLimit {
                max: max as u32,
                unit_ids: list_unit_ids(units, members),
            });
        units[leader].output.regiment_options = Some(RegimentOptions {
            limits: limits.collect(),
            allowed_unit_ids: list_unit_ids(units, allowed),
        });
    }

    let mutual_pairs = companions
        .into_iter()
        .flat_map(|(member, leader)| [(member, leader), (leader, member)]);
    for (unit, required) in mutual_pairs.chain(prerequisites) {
        let required_id = units[required].output.id.clone();
        units[unit].output.required_unit_ids.push(required_id);
        units[unit].output.cannot_be_auxiliary = true;
    }
}

/// Maps each unit that a leader must include to that leader.
fn find_companions<'a>(
    entries: &[Entry<'a>],
    regiments_by_leader: &BTreeMap<usize, Force<'a>>,
) -> BTreeMap<usize, usize> {
    let find_leader = |entry| {
        let is_required = |regiment: &Force<'a>| {
            regiment
                .evaluate_candidate(entry)
                .get_bound(Bound::Min, Scope::FORCE)
                > Some(0)
        };
        regiments_by_leader
            .iter()
            .find_map(|(&leader, regiment)| is_required(regiment).then_some(leader))
    };
    entries
        .iter()
        .enumerate()
        .filter_map(|(member, &entry)| Some((member, find_leader(entry)?)))
        .collect()
}

/// Maps each unit that joins no regiment alone to the member in whose presence it can join.
fn find_prerequisites<'a>(
    entries: &[Entry<'a>],
    regiments_by_leader: &BTreeMap<usize, Force<'a>>,
) -> BTreeMap<usize, usize> {
    let is_accepted = |members: &[usize]| {
        regiments_by_leader.values().any(|regiment| {
            regiment
                .with_units(members.iter().map(|&member| entries[member]))
                .is_legal()
        })
    };
    let list_followers =
        || (0..entries.len()).filter(|unit| !regiments_by_leader.contains_key(unit));
    list_followers()
        .filter(|&member| !is_accepted(&[member]))
        .filter_map(|member| {
            Some((
                member,
                list_followers().find(|&other| is_accepted(&[other, member]))?,
            ))
        })
        .collect()
}

/// The trial regiments of one leader.
struct Table<'t, 'a> {
    regiment: &'t Force<'a>,
    entries: &'t [Entry<'a>],
    prerequisites: &'t BTreeMap<usize, usize>,
}

impl Table<'_, '_> {
    fn accepts(&self, members: &[usize]) -> bool {
        let prerequisites = members
            .iter()
            .filter_map(|member| self.prerequisites.get(member));
        let missing = prerequisites
            .filter(|required| !members.contains(required))
            .dedup();
        self.regiment
            .with_units(missing.chain(members).map(|&member| self.entries[member]))
            .is_legal()
    }

    /// Returns the number of copies of `member` that the leader accepts, if that is limited.
    fn find_own_limit(&self, member: usize) -> Option<usize> {
        (1..MAX_MEMBER_COUNT).find(|&count| !self.accepts(&vec![member; count + 1]))
    }

    /// Returns each limit's maximum and units.
    fn find_limits(&self, allowed: &[usize]) -> BTreeSet<(usize, BTreeSet<usize>)> {
        let own_limits: BTreeMap<_, _> = allowed
            .iter()
            .filter_map(|&member| Some((member, self.find_own_limit(member)?)))
            .collect();
        let mut limits = BTreeSet::new();
        for &max in own_limits.values().unique() {
            // Two units share a limit when `max` copies of one leave no room for the other.
            let limited_members = own_limits
                .keys()
                .filter(|&member| own_limits[member] == max);
            let conflicts = limited_members
                .cartesian_product(allowed)
                .filter(|&(&member, &other)| {
                    !self.accepts(&[vec![member; max], vec![other]].concat())
                })
                .flat_map(|(&member, &other)| [(member, other), (other, member)]);
            limits.extend(
                cover_with_cliques(&conflicts.collect())
                    .into_iter()
                    .map(|members| (max, members)),
            );
        }
        limits
    }
}

/// Returns maximal cliques that together contain every edge. `edges` must be symmetric.
fn cover_with_cliques(edges: &BTreeSet<(usize, usize)>) -> Vec<BTreeSet<usize>> {
    let vertices: BTreeSet<_> = edges.iter().map(|&(vertex, _)| vertex).collect();
    let mut cliques: Vec<BTreeSet<usize>> = Vec::new();
    for &(first, second) in edges {
        let mut clique = BTreeSet::from([first, second]);
        if cliques.iter().any(|other| clique.is_subset(other)) {
            continue;
        }
        for &vertex in &vertices {
            if clique
                .iter()
                .all(|&member| edges.contains(&(member, vertex)))
            {
                clique.insert(vertex);
            }
        }
        cliques.push(clique);
    }
    cliques
}
