//! Changes which units a leader accepts, and how many.

use itertools::Itertools;
use serde::Deserialize;

use super::{Outcome, combine_outcomes, find_unit_id, find_unit_index};
use crate::compile::split_variant_name;
use crate::snapshot::{Army, RegimentLimit, RegimentOptions};

/// Changes the allowance of every unit in `units`, for each of `leaders` separately.
#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct AllowanceChange {
    pub army: String,
    leaders: Vec<String>,
    units: Vec<String>,
    replaces: Allowance,
    value: Allowance,
}

#[derive(Debug, PartialEq, Deserialize)]
#[serde(rename_all = "camelCase")]
enum Allowance {
    None,
    Any,
    /// One limit that the units share.
    Max(u32),
    /// The allowance of the unit with this name, and a share in its limits.
    SameAs(String),
}

impl AllowanceChange {
    pub fn apply(&self, army: &mut Army) -> Outcome {
        let unit_ids: Vec<_> = self
            .units
            .iter()
            .map(|name| find_unit_id(army, name))
            .try_collect()?;
        combine_outcomes(
            self.leaders
                .iter()
                .map(|leader| self.update_leader(army, leader, &unit_ids)),
        )
    }

    fn update_leader(&self, army: &mut Army, leader: &str, unit_ids: &[String]) -> Outcome {
        let leader_index = find_unit_index(army, leader)?;
        let options = army.units[leader_index].regiment_options.clone();
        let mut options = options.ok_or_else(|| format!("{leader} cannot lead a regiment"))?;
        for (name, id) in self.units.iter().zip(unit_ids) {
            let allowance = get_allowance(&options, id);
            if allowance != self.replaces {
                return Err(format!(
                    "{leader} has the allowance {allowance:?} for {name}, not {:?}",
                    self.replaces
                ));
            }
            remove_member(&mut options, id);
        }
        match &self.value {
            Allowance::None => {}
            Allowance::Any => options.allowed_unit_ids.extend_from_slice(unit_ids),
            &Allowance::Max(max) => {
                options.allowed_unit_ids.extend_from_slice(unit_ids);
                options.limits.push(RegimentLimit {
                    max,
                    unit_ids: unit_ids.to_vec(),
                });
            }
            Allowance::SameAs(name) => {
                add_beside(&mut options, &find_unit_id(army, name)?, unit_ids)
            }
        }
        army.units[leader_index].regiment_options = Some(options);
        Ok(())
    }
}

/// Lets a seasonal variant join wherever its base unit can, under the same limits.
pub fn align_variants(army: &mut Army) {
    let pairs: Vec<_> = army
        .units
        .iter()
        .filter_map(|unit| match split_variant_name(&unit.name) {
            (base_name, Some(_)) => Some((find_unit_id(army, base_name).ok()?, unit.id.clone())),
            (_, None) => None,
        })
        .collect();
    let ordered_ids: Vec<_> = army.units.iter().map(|unit| unit.id.clone()).collect();
    for options in army
        .units
        .iter_mut()
        .flat_map(|unit| &mut unit.regiment_options)
    {
        for (base_id, variant_id) in &pairs {
            if options.allowed_unit_ids.contains(base_id) {
                remove_member(options, variant_id);
                add_beside(options, base_id, std::slice::from_ref(variant_id));
            }
        }
        normalize_options(options, &ordered_ids);
    }
}

/// Restores the army's unit order, and drops each limit that another implies.
fn normalize_options(options: &mut RegimentOptions, ordered_ids: &[String]) {
    for ids in list_id_sets(options) {
        *ids = ordered_ids
            .iter()
            .filter(|id| ids.contains(id))
            .cloned()
            .collect();
    }
    let mut limits: Vec<RegimentLimit> = Vec::new();
    let widest_first = options
        .limits
        .drain(..)
        .sorted_by_key(|limit| (limit.max, std::cmp::Reverse(limit.unit_ids.len())));
    for limit in widest_first {
        let is_implied = limits
            .iter()
            .any(|other| limit.unit_ids.iter().all(|id| other.unit_ids.contains(id)));
        if !is_implied && !limit.unit_ids.is_empty() {
            limits.push(limit);
        }
    }
    options.limits = limits;
}

fn get_allowance(options: &RegimentOptions, unit_id: &String) -> Allowance {
    if !options.allowed_unit_ids.contains(unit_id) {
        return Allowance::None;
    }
    let limits = options
        .limits
        .iter()
        .filter(|limit| limit.unit_ids.contains(unit_id));
    limits
        .map(|limit| limit.max)
        .min()
        .map_or(Allowance::Any, Allowance::Max)
}

fn remove_member(options: &mut RegimentOptions, unit_id: &str) {
    for ids in list_id_sets(options) {
        ids.retain(|id| id != unit_id);
    }
}

fn add_beside(options: &mut RegimentOptions, existing_id: &String, added_ids: &[String]) {
    for ids in list_id_sets(options).filter(|ids| ids.contains(existing_id)) {
        ids.extend_from_slice(added_ids);
    }
}

fn list_id_sets(options: &mut RegimentOptions) -> impl Iterator<Item = &mut Vec<String>> {
    let limited_ids = options.limits.iter_mut().map(|limit| &mut limit.unit_ids);
    limited_ids.chain([&mut options.allowed_unit_ids])
}
