//! Derives a unit's weapon counts and weapon options from the upgrades of its models.

use super::text::clean_name;
use super::weapon::{is_weapon, read_weapon};
use crate::battlescribe::{Bound, Constraint, ElementKind, Entry, Roster, Scope, State};
use crate::error::Result;
use crate::snapshot::{Weapon, WeaponOption};

/// Limit on a required count of models or upgrades. It bounds the work for a mistyped constraint.
const MAX_REQUIRED_COUNT: u32 = 100;

#[derive(Default)]
pub struct Loadout {
    pub weapons: Vec<Weapon>,
    pub options: Vec<WeaponOption>,
    /// Indexes of the weapons that the champion can carry. Empty when no model is the champion.
    champion_indexes: Vec<usize>,
}

/// A selected unit, model or upgrade, with the roster that contains it.
#[derive(Clone)]
pub struct Carrier<'a> {
    roster: Roster<'a>,
    index: usize,
}

impl<'a> Carrier<'a> {
    pub fn select_unit(roster: &Roster<'a>, unit: Entry<'a>) -> Self {
        Carrier {
            roster: roster.clone(),
            index: Roster::ROOT,
        }
        .select_child(unit)
    }

    /// A warscroll without model entries, such as a manifestation, counts as one model.
    pub fn count_models(&self) -> Result<u32> {
        let models = self.entry().children_of_kind(ElementKind::Model);
        let count = models
            .map(|model| self.count_required(model))
            .sum::<Result<u32>>()?;
        Ok(count.max(1))
    }

    fn entry(&self) -> Entry<'a> {
        self.roster.node(self.index).entry
    }

    fn select_child(&self, child: Entry<'a>) -> Self {
        let mut roster = self.roster.clone();
        let index = roster.add_selection(self.index, child);
        Carrier { roster, index }
    }

    fn with_upgrade(&self, upgrade: Entry<'a>) -> Self {
        Carrier {
            index: self.index,
            ..self.select_child(upgrade)
        }
    }

    fn evaluate_child(&self, child: Entry<'a>) -> State<'a> {
        self.roster.evaluate_candidate(self.index, child)
    }

    fn count_required(&self, child: Entry<'a>) -> Result<u32> {
        match self
            .evaluate_child(child)
            .get_bound(Bound::Min, Scope::Parent)
            .unwrap_or(0)
        {
            count @ ..=MAX_REQUIRED_COUNT => Ok(count),
            count => Err(child.build_error(format!(
                "min must be at most {MAX_REQUIRED_COUNT}, found {count}"
            ))),
        }
    }

    fn can_select(&self, child: Entry<'a>) -> bool {
        let state = self.evaluate_child(child);
        !state.is_hidden && state.get_bound(Bound::Max, Scope::Parent) != Some(0)
    }
}

pub fn read_loadout(unit: &Carrier) -> Result<Loadout> {
    let mut loadout = Loadout::default();
    loadout.equip_models(unit, 1)?;
    for model in unit.entry().children_of_kind(ElementKind::Model) {
        loadout.equip_models(&unit.select_child(model), unit.count_required(model)?)?;
    }
    if !loadout.champion_indexes.is_empty() {
        for (index, weapon) in loadout.weapons.iter_mut().enumerate() {
            weapon.excludes_champion = !loadout.champion_indexes.contains(&index);
        }
    }
    Ok(loadout)
}

impl Loadout {
    fn equip_models(&mut self, model: &Carrier, model_count: u32) -> Result<()> {
        let champion = find_champion(model.entry()).map(|upgrade| model.with_upgrade(upgrade));
        let champion_count = u32::from(champion.is_some()).min(model_count);
        let default_indexes = self.index_default_weapons(model)?;
        self.add_copies(&default_indexes, model_count - champion_count);
        if let Some(champion) = &champion {
            let indexes = self.index_default_weapons(champion)?;
            self.add_copies(&indexes, champion_count);
            self.champion_indexes.extend(indexes);
        }

        for (upgrade, replaced_indexes) in self.list_alternatives(model, &default_indexes)? {
            let added_indexes = self.index_default_weapons(&model.select_child(upgrade))?;
            if champion
                .as_ref()
                .is_some_and(|champion| champion.can_select(upgrade))
            {
                self.champion_indexes.extend(&added_indexes);
            }
            let state = model.evaluate_child(upgrade);
            let is_unit_wide = |constraint: &Constraint| constraint.scope != Scope::Parent;
            let option = WeaponOption {
                id: upgrade.element().source_id.clone(),
                name: clean_name(upgrade.name()),
                max_count: state
                    .find_bound(Bound::Max, is_unit_wide)
                    .unwrap_or(model_count),
                added_weapon_indexes: subtract(&added_indexes, &replaced_indexes),
                replaced_weapon_indexes: subtract(&replaced_indexes, &added_indexes),
            };
            let required_count = state.find_bound(Bound::Min, is_unit_wide).unwrap_or(0);
            self.add_option(option, required_count.min(model_count));
        }
        Ok(())
    }

    /// Returns each upgrade that `model` lacks by default, with the weapons that it replaces.
    fn list_alternatives<'a>(
        &mut self,
        model: &Carrier<'a>,
        default_indexes: &[usize],
    ) -> Result<Vec<(Entry<'a>, Vec<usize>)>> {
        let mut alternatives = Vec::new();
        for upgrade in model.entry().children_of_kind(ElementKind::Upgrade) {
            if model.count_required(upgrade)? == 0 && model.can_select(upgrade) {
                let kept_indexes = self.index_default_weapons(&model.with_upgrade(upgrade))?;
                alternatives.push((upgrade, subtract(default_indexes, &kept_indexes)));
            }
        }
        let groups = model.entry().children_of_kind(ElementKind::Group);
        for group in groups.filter(|&group| find_champion(group).is_none()) {
            let default_choice = find_default_choice(model, group)?;
            let replaced_indexes = match default_choice {
                Some(choice) => self.index_default_weapons(&model.select_child(choice))?,
                None => Vec::new(),
            };
            let default_id = default_choice.map(|choice| choice.element().id);
            let choices = group
                .children_of_kind(ElementKind::Upgrade)
                .filter(|choice| Some(choice.element().id) != default_id);
            alternatives.extend(choices.map(|choice| (choice, replaced_indexes.clone())));
        }
        Ok(alternatives)
    }

    /// Returns one index for each weapon that `carrier` has without optional upgrades.
    fn index_default_weapons(&mut self, carrier: &Carrier) -> Result<Vec<usize>> {
        let mut indexes = Vec::new();
        for child in carrier.entry().children() {
            let upgrade = match child.kind() {
                ElementKind::Upgrade => Some(child),
                ElementKind::Group => find_default_choice(carrier, child)?,
                _ => None,
            };
            if let Some(upgrade) = upgrade {
                for _ in 0..carrier.count_required(child)? {
                    indexes.extend(self.index_default_weapons(&carrier.select_child(upgrade))?);
                }
            } else if is_weapon(&child) {
                indexes.push(self.index_weapon(read_weapon(child)?));
            }
        }
        Ok(indexes)
    }

    /// Models that carry identical profiles share one weapon.
    fn index_weapon(&mut self, weapon: Weapon) -> usize {
        let is_same = |other: &Weapon| {
            weapon
                == Weapon {
                    default_count: 0,
                    ..other.clone()
                }
        };
        self.weapons.iter().position(is_same).unwrap_or_else(|| {
            self.weapons.push(weapon);
            self.weapons.len() - 1
        })
    }

    /// Applies `option` to the defaults `required_count` times and offers what remains of it.
    fn add_option(&mut self, mut option: WeaponOption, required_count: u32) {
        self.add_copies(&option.added_weapon_indexes, required_count);
        for &index in &option.replaced_weapon_indexes {
            let count = &mut self.weapons[index].default_count;
            *count = count.saturating_sub(required_count);
        }
        option.max_count = option.max_count.saturating_sub(required_count);
        let changes_weapons = option.added_weapon_indexes != option.replaced_weapon_indexes;
        if option.max_count > 0 && changes_weapons {
            self.options.push(option);
        }
    }

    fn add_copies(&mut self, indexes: &[usize], count: u32) {
        for &index in indexes {
            self.weapons[index].default_count += count;
        }
    }
}

fn find_champion(owner: Entry<'_>) -> Option<Entry<'_>> {
    owner.children().find_map(|child| match child.kind() {
        ElementKind::Upgrade if child.name() == "Champion" => Some(child),
        ElementKind::Group => find_champion(child),
        _ => None,
    })
}

/// Returns the declared default of a mandatory group, or else its first upgrade.
fn find_default_choice<'a>(carrier: &Carrier<'a>, group: Entry<'a>) -> Result<Option<Entry<'a>>> {
    if carrier.count_required(group)? == 0 {
        return Ok(None);
    }
    let list_choices = || group.children_of_kind(ElementKind::Upgrade);
    let declared =
        list_choices().find(|choice| Some(choice.element().id) == group.target.default_child_id);
    Ok(declared.or(list_choices().next()))
}

/// Multiset difference.
fn subtract(indexes: &[usize], removed_indexes: &[usize]) -> Vec<usize> {
    let mut remaining = indexes.to_vec();
    for removed in removed_indexes {
        if let Some(position) = remaining.iter().position(|index| index == removed) {
            remaining.remove(position);
        }
    }
    remaining
}
