//! Gives the leaders of an Army of Renown the regiment options that they have in their main army.
//!
//! Regiment options belong to a unit's battle profile, which an Army of Renown can only extend. The
//! source keeps a copy per army, and many copies are out of date.

use std::collections::HashMap;
use std::iter;

use crate::snapshot::{Army, ArmyUnit, Faction, RegimentLimit, RegimentOptions};

/// `source_armies` holds each faction's main army as it was before its corrections.
pub fn inherit_regiment_options(factions: &mut [Faction], source_armies: &[Army]) {
    let main_armies: Vec<_> = factions
        .iter()
        .map(|faction| faction.armies[0].clone())
        .collect();
    for (faction_index, faction) in factions.iter_mut().enumerate() {
        for army in &mut faction.armies[1..] {
            for unit_index in 0..army.units.len() {
                let mut search_order = iter::once(faction_index).chain(0..main_armies.len());
                let options = search_order.find_map(|index| {
                    merge_options(
                        army,
                        &army.units[unit_index],
                        &main_armies[index],
                        &source_armies[index],
                    )
                });
                if options.is_some() {
                    army.units[unit_index].regiment_options = options;
                }
            }
        }
    }
}

/// Returns `None` when `leader` is not a leader in `main_army`.
fn merge_options(
    army: &Army,
    leader: &ArmyUnit,
    main_army: &Army,
    source_army: &Army,
) -> Option<RegimentOptions> {
    let main_index = main_army
        .units
        .iter()
        .position(|unit| is_same_profile(unit, leader))?;
    let main_options = main_army.units[main_index].regiment_options.as_ref()?;
    let ids_by_main_id: HashMap<_, _> = main_army
        .units
        .iter()
        .filter_map(|main_unit| {
            Some((
                &main_unit.id,
                &army
                    .units
                    .iter()
                    .find(|unit| is_same_profile(unit, main_unit))?
                    .id,
            ))
        })
        .collect();
    let translate_id = |main_id: &String| ids_by_main_id.get(main_id).map(|&id| id.clone());
    let mut options = filter_map_ids(main_options, translate_id);

    // A member that a correction removed from the main army is not an extension.
    let source_options = source_army.units[main_index].regiment_options.iter();
    let source_ids = source_options
        .flat_map(|options| &options.allowed_unit_ids)
        .filter_map(translate_id);
    let inherited_ids: Vec<_> = source_ids.chain(options.allowed_unit_ids.clone()).collect();
    if let Some(own_options) = &leader.regiment_options {
        let extension = filter_map_ids(own_options, |id| {
            (!inherited_ids.contains(id)).then(|| id.clone())
        });
        options.allowed_unit_ids.extend(extension.allowed_unit_ids);
        options.limits.extend(extension.limits);
    }
    Some(options)
}

fn is_same_profile(unit: &ArmyUnit, other: &ArmyUnit) -> bool {
    unit.warscroll_id == other.warscroll_id && unit.name == other.name
}

fn filter_map_ids(
    options: &RegimentOptions,
    map_id: impl Fn(&String) -> Option<String>,
) -> RegimentOptions {
    let map_ids = |ids: &[String]| ids.iter().filter_map(&map_id).collect();
    RegimentOptions {
        allowed_unit_ids: map_ids(&options.allowed_unit_ids),
        limits: options
            .limits
            .iter()
            .map(|limit| RegimentLimit {
                max: limit.max,
                unit_ids: map_ids(&limit.unit_ids),
            })
            .collect(),
    }
}
