//! Collects an army's formations, lores, terrain features and enhancements.

use std::collections::BTreeMap;
use std::iter;

use itertools::Itertools;

use super::game::Game;
use super::rule_text::{read_body, read_rules};
use super::text::{clean_name, read_points};
use crate::battlescribe::{Bound, ElementKind, Entry, Roster, Scope};
use crate::error::Result;
use crate::snapshot::{ArmyOption, ArmyOptionKind};

/// The options of one army, in source order.
pub struct OptionCollector<'g, 'a> {
    game: &'g Game<'a>,
    catalogue: Entry<'a>,
    pub options: Vec<ArmyOption>,
    /// The manifestations and terrain features that `options` refer to.
    pub warscroll_entries: Vec<Entry<'a>>,
    pub enhancement_limits: BTreeMap<String, u32>,
}

/// An entry that a roster can select.
pub struct Choice<'a> {
    pub entry: Entry<'a>,
    /// The enclosing groups, outermost first.
    groups: Vec<Entry<'a>>,
}

impl<'g, 'a> OptionCollector<'g, 'a> {
    pub fn new(game: &'g Game<'a>, catalogue: Entry<'a>) -> Self {
        OptionCollector {
            game,
            catalogue,
            options: Vec::new(),
            warscroll_entries: Vec::new(),
            enhancement_limits: BTreeMap::new(),
        }
    }

    /// Adds what the root entry `owner` offers in any season, and returns the option ids.
    pub fn add_choices(&mut self, owner: Entry<'a>, kind: ArmyOptionKind) -> Result<Vec<String>> {
        let mut ids = Vec::new();
        for (allows_legends, season) in [false, true]
            .into_iter()
            .cartesian_product(&self.game.seasons)
        {
            let mut roster = season.create_roster(self.catalogue);
            if allows_legends {
                roster = self.game.allow_legends(roster);
            }
            let owner_index = roster.add_selection(Roster::ROOT, owner);
            for choice in list_choices(&roster, owner_index) {
                let enhancement_table = find_enhancement_table(&roster, owner_index, &choice);
                if kind == ArmyOptionKind::Enhancement && enhancement_table.is_none() {
                    continue;
                }
                let points = read_points(
                    choice.entry,
                    &roster.evaluate_candidate(owner_index, choice.entry),
                )?;
                let option = self.get_or_insert(&choice, kind, allows_legends)?;
                option.points_by_season_id.insert(season.id.clone(), points);
                ids.push(option.id.clone());
                if let (ArmyOptionKind::Enhancement, Some((name, limit))) =
                    (kind, enhancement_table)
                {
                    option.enhancement_kind = Some(name.clone());
                    self.enhancement_limits.insert(name, limit);
                }
            }
        }
        Ok(ids.into_iter().unique().collect())
    }

    pub fn add_terrain(&mut self, entry: Entry<'a>) -> Result<()> {
        let season_ids = self.game.list_unit_season_ids(self.catalogue, entry);
        let is_legends = self.game.is_legends_unit(self.catalogue, entry);
        let choice = Choice {
            entry,
            groups: Vec::new(),
        };
        for season in self
            .game
            .seasons
            .iter()
            .filter(|season| season_ids.contains(&season.id))
        {
            let state = season
                .create_roster(self.catalogue)
                .evaluate_candidate(Roster::ROOT, entry);
            let option = self.get_or_insert(&choice, ArmyOptionKind::Terrain, is_legends)?;
            option
                .points_by_season_id
                .insert(season.id.clone(), read_points(entry, &state)?);
        }
        Ok(())
    }

    fn get_or_insert(
        &mut self,
        choice: &Choice<'a>,
        kind: ArmyOptionKind,
        is_legends: bool,
    ) -> Result<&mut ArmyOption> {
        let id = &choice.entry.element().source_id;
        if let Some(index) = self.options.iter().position(|option| &option.id == id) {
            return Ok(&mut self.options[index]);
        }
        let roster = self.game.create_open_roster(self.catalogue);
        let (warscrolls, parts): (Vec<_>, Vec<_>) = list_contents(&roster, choice.entry)
            .into_iter()
            .unique_by(|entry| entry.target.id)
            .partition(|entry| entry.kind() == ElementKind::Unit);
        let option = ArmyOption {
            id: id.clone(),
            kind,
            enhancement_kind: None,
            name: clean_name(choice.entry.name()),
            points_by_season_id: BTreeMap::new(),
            is_legends,
            restriction_text: find_restriction_text(choice),
            rules: parts
                .into_iter()
                .map(|part| read_rules(&roster, part))
                .flatten_ok()
                .try_collect()?,
            warscroll_ids: warscrolls
                .iter()
                .map(|entry| entry.target.source_id.clone())
                .collect(),
        };
        self.warscroll_entries.extend(warscrolls);
        Ok(self.options.push_mut(option))
    }
}

/// Returns the upgrades below the node at `owner_index` that have no hidden entry on their path.
pub fn list_choices<'a>(roster: &Roster<'a>, owner_index: usize) -> Vec<Choice<'a>> {
    list_group_choices(roster, owner_index, &[])
}

fn list_group_choices<'a>(
    roster: &Roster<'a>,
    owner_index: usize,
    groups: &[Entry<'a>],
) -> Vec<Choice<'a>> {
    let container = groups.last().unwrap_or(&roster.node(owner_index).entry);
    let is_visible = |child| !roster.evaluate_candidate(owner_index, child).is_hidden;
    let choices = container.children().flat_map(|child| match child.kind() {
        ElementKind::Group if is_visible(child) => {
            list_group_choices(roster, owner_index, &[groups, &[child]].concat())
        }
        ElementKind::Upgrade if is_visible(child) => vec![Choice {
            entry: child,
            groups: groups.to_vec(),
        }],
        _ => Vec::new(),
    });
    choices.collect()
}

/// Returns the name and per-list limit of the outermost group. A group of wargear has no such limit.
fn find_enhancement_table<'a>(
    roster: &Roster<'a>,
    owner_index: usize,
    choice: &Choice<'a>,
) -> Option<(String, u32)> {
    let &table = choice.groups.first()?;
    let limit = roster
        .evaluate_candidate(owner_index, table)
        .get_bound(Bound::Max, Scope::Roster)?;
    Some((clean_name(table.name()), limit))
}

fn find_restriction_text(choice: &Choice) -> Option<String> {
    let path = iter::once(&choice.entry).chain(choice.groups.iter().rev());
    let mut rules = path.flat_map(|entry| entry.children_of_kind(ElementKind::Rule));
    rules
        .find(|rule| rule.name() == "Enhancement Restrictions")
        .map(read_body)
}

/// Returns `entry` with its nested spells and warscrolls, but not the parts of those warscrolls.
fn list_contents<'a>(roster: &Roster<'a>, entry: Entry<'a>) -> Vec<Entry<'a>> {
    let is_visible = |child| !roster.evaluate_candidate(Roster::ROOT, child).is_hidden;
    let children = entry.children().filter(|&child| match child.kind() {
        // A manifestation is hidden until its spell is selected.
        ElementKind::Unit => true,
        ElementKind::Group | ElementKind::Upgrade => {
            entry.kind() != ElementKind::Unit && is_visible(child)
        }
        _ => false,
    });
    iter::once(entry)
        .chain(children.flat_map(|child| list_contents(roster, child)))
        .collect()
}
