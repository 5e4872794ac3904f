//! Groups armies into factions, and decides which part of the snapshot holds each warscroll and option.

use std::collections::{BTreeMap, BTreeSet};

use itertools::Itertools;
use serde::Deserialize;

use super::army::CompiledArmy;
use super::game::Game;
use super::warscroll::read_warscroll;
use crate::battlescribe::Entry;
use crate::error::Result;
use crate::snapshot::{ArmyOption, Faction, Warscroll};
use crate::supplement::parse_data_file;

const GRAND_ALLIANCES: [&str; 4] = ["Order", "Chaos", "Death", "Destruction"];

#[derive(Default)]
pub struct Partition {
    pub factions: Vec<Faction>,
    pub shared_warscrolls: Vec<Warscroll>,
    pub shared_options: Vec<ArmyOption>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct Emblem {
    short_name: String,
    color: String,
    glyph: String,
}

/// An army and the index of its faction.
type Owner<'r, 'a> = (usize, &'r CompiledArmy<'a>);

/// `renown_members` are the units of all Regiments of Renown, and their manifestations.
pub fn partition_content<'a>(
    game: &Game<'a>,
    armies: &[CompiledArmy<'a>],
    renown_members: &[Entry<'a>],
) -> Result<Partition> {
    let mut emblems: BTreeMap<String, Emblem> = parse_data_file!("emblems.json");
    let mut partition = Partition::default();
    let mut owners = Vec::new();
    for compiled in armies
        .iter()
        .sorted_by_key(|compiled| (compiled.army.is_army_of_renown, &compiled.army.name))
    {
        let name = &compiled.faction_name;
        if !compiled.army.is_army_of_renown {
            partition
                .factions
                .push(create_faction(compiled, emblems.remove(name))?);
        }
        let index = partition
            .factions
            .iter()
            .rposition(|faction| &faction.name == name);
        let index = index.ok_or_else(|| {
            compiled
                .catalogue
                .build_error(format!("no catalogue defines the faction {name:?}"))
        })?;
        partition.factions[index].armies.push(compiled.army.clone());
        owners.push((index, compiled));
    }
    partition.distribute_options(&owners)?;
    partition.distribute_warscrolls(game, &owners, renown_members)?;
    Ok(partition)
}

impl Partition {
    fn distribute_options(&mut self, owners: &[Owner]) -> Result<()> {
        let offers = owners
            .iter()
            .flat_map(|&owner| owner.1.options.iter().map(move |option| (option, owner)));
        let offers_by_id = offers.clone().into_group_map_by(|(option, _)| &option.id);
        for (option, (faction_index, _)) in offers.unique_by(|(option, _)| &option.id) {
            let offers = &offers_by_id[&option.id];
            if let Some((_, (_, compiled))) = offers.iter().find(|(other, _)| *other != option) {
                return Err(compiled
                    .catalogue
                    .build_error(format!("option {:?} differs between armies", option.name)));
            }
            if offers.iter().all(|(_, (index, _))| *index == faction_index) {
                self.factions[faction_index].options.push(option.clone());
            } else {
                self.shared_options.push(option.clone());
            }
        }
        Ok(())
    }

    fn distribute_warscrolls<'a>(
        &mut self,
        game: &Game<'a>,
        owners: &[Owner<'_, 'a>],
        renown_members: &[Entry<'a>],
    ) -> Result<()> {
        let references = owners.iter().flat_map(|&owner| {
            owner
                .1
                .warscroll_entries
                .iter()
                .map(move |&entry| (entry, owner))
        });
        let owners_by_id = references
            .clone()
            .map(|(entry, owner)| (entry.target.id, owner))
            .into_group_map();
        let member_ids = renown_members.iter().map(|entry| &entry.target.source_id);
        let shared_ids: BTreeSet<_> = self
            .shared_options
            .iter()
            .flat_map(|option| &option.warscroll_ids)
            .chain(member_ids)
            .collect();

        let entries = references
            .map(|(entry, _)| entry)
            .chain(renown_members.iter().copied());
        for entry in entries
            .unique_by(|entry| entry.target.id)
            .sorted_by_cached_key(|entry| entry.name().to_lowercase())
        {
            let owners = owners_by_id
                .get(&entry.target.id)
                .map_or(&[][..], Vec::as_slice);
            let home_index = find_home_index(owners);
            let warscroll = read_warscroll(
                game,
                entry,
                home_index.map(|index| self.factions[index].id.clone()),
            )?;
            if home_index.is_none() || shared_ids.contains(&warscroll.id) {
                self.shared_warscrolls.push(warscroll.clone());
            }
            if let Some(home_index) = home_index {
                let home_id = self.factions[home_index].id.clone();
                self.factions[home_index].warscrolls.push(warscroll);
                for &(index, _) in owners.iter().filter(|(index, _)| *index != home_index) {
                    self.factions[index]
                        .dependency_faction_ids
                        .push(home_id.clone());
                }
            }
        }
        for faction in &mut self.factions {
            faction.dependency_faction_ids.sort();
            faction.dependency_faction_ids.dedup();
        }
        Ok(())
    }
}

/// Returns the only faction that lists a warscroll. Armies of Renown count when no main army lists it.
fn find_home_index(owners: &[Owner]) -> Option<usize> {
    let preferred_owners = owners
        .iter()
        .min_set_by_key(|(_, compiled)| compiled.army.is_army_of_renown);
    preferred_owners
        .into_iter()
        .map(|&(index, _)| index)
        .all_equal_value()
        .ok()
}

fn create_faction(main: &CompiledArmy, emblem: Option<Emblem>) -> Result<Faction> {
    let name = &main.faction_name;
    let emblem = emblem.unwrap_or_else(|| Emblem {
        short_name: name.split(' ').next().unwrap_or(name).to_owned(),
        color: "#41434E".to_owned(),
        glyph: "flag".to_owned(),
    });
    Ok(Faction {
        id: main.army.id.clone(),
        name: name.clone(),
        short_name: emblem.short_name,
        grand_alliance: find_grand_alliance(main)?.to_owned(),
        color: emblem.color,
        glyph: emblem.glyph,
        is_legends: main.army.is_legends,
        dependency_faction_ids: Vec::new(),
        warscrolls: Vec::new(),
        options: Vec::new(),
        armies: Vec::new(),
    })
}

/// The source records a grand alliance only as a unit keyword, so this returns the most common one.
fn find_grand_alliance(main: &CompiledArmy) -> Result<&'static str> {
    let count_units = |alliance: &&str| {
        let keyword = alliance.to_uppercase();
        main.warscroll_entries
            .iter()
            .filter(|entry| entry.has_category(&keyword))
            .count()
    };
    GRAND_ALLIANCES
        .into_iter()
        .max_by_key(count_units)
        .filter(|alliance| count_units(alliance) > 0)
        .ok_or_else(|| {
            main.catalogue
                .build_error("no unit has a grand alliance keyword")
        })
}
