//! Resolves links between the parsed elements.

use std::collections::{HashMap, HashSet};
use std::iter;

use super::element::{Element, ElementKind, Id};
use super::logic::Modifier;
use super::parse::{MAX_DEPTH, ParsedSource};
use crate::error::{CompileError, Result};

/// The parsed elements, indexed by id. The first definition of a duplicated id wins.
pub struct Database<'a> {
    source: &'a ParsedSource,
    game_system: &'a Element,
    elements_by_id: HashMap<Id, &'a Element>,
}

impl<'a> Database<'a> {
    /// Fails on a link to an undefined id and on a link that contains itself.
    pub fn new(source: &'a ParsedSource) -> Result<Self> {
        let game_systems: Vec<_> = source
            .roots
            .iter()
            .filter(|root| root.kind == ElementKind::GameSystem)
            .collect();
        let [game_system] = game_systems[..] else {
            return Err(CompileError::GameSystemCount {
                count: game_systems.len(),
            });
        };
        let mut database = Database {
            source,
            game_system,
            elements_by_id: HashMap::new(),
        };
        for root in &source.roots {
            database.index_element(root);
        }
        let mut heights_by_target_id = HashMap::new();
        for root in &source.roots {
            database.check_links(root, 0, &mut heights_by_target_id)?;
        }
        Ok(database)
    }

    pub fn game_system(&'a self) -> Entry<'a> {
        self.wrap(self.game_system)
    }

    /// Returns the root entry of every file.
    pub fn roots(&'a self) -> impl Iterator<Item = Entry<'a>> {
        self.source.roots.iter().map(|root| self.wrap(root))
    }

    pub fn find_entry(&'a self, id: Id) -> Option<Entry<'a>> {
        self.resolve(self.elements_by_id.get(&id)?)
    }

    pub(super) fn points_id(&self) -> Id {
        self.source.points_id
    }

    fn wrap(&'a self, element: &'a Element) -> Entry<'a> {
        Entry {
            database: self,
            link: None,
            target: element,
        }
    }

    /// Returns `None` for a link into an excluded file.
    fn resolve(&'a self, element: &'a Element) -> Option<Entry<'a>> {
        let Some(target_id) = element.target_id else {
            return Some(self.wrap(element));
        };
        Some(Entry {
            database: self,
            link: Some(element),
            target: self.elements_by_id.get(&target_id)?,
        })
    }

    fn index_element(&mut self, element: &'a Element) {
        self.elements_by_id.entry(element.id).or_insert(element);
        for child in element.shared_children.iter().chain(&element.children) {
            self.index_element(child);
        }
    }

    /// Returns the number of levels below `element`, following links.
    fn check_links(
        &self,
        element: &Element,
        depth: usize,
        heights_by_target_id: &mut HashMap<Id, usize>,
    ) -> Result<usize> {
        let mut linked_ids = element.target_id.iter().chain(&element.imported_ids);
        if !linked_ids.all(|id| self.source.defined_ids.contains(id)) {
            return Err(element
                .location
                .build_error("no file defines the linked targetId"));
        }
        let target = element
            .target_id
            .and_then(|id| self.elements_by_id.get(&id));
        let known_height = target.and_then(|target| heights_by_target_id.get(&target.id).copied());
        let mut height = known_height.unwrap_or(0);
        if depth + height > MAX_DEPTH {
            let message = format!("links form a cycle or nest deeper than {MAX_DEPTH} levels");
            return Err(element.location.build_error(message));
        }
        if let (Some(target), None) = (target, known_height) {
            height = self.check_links(target, depth + 1, heights_by_target_id)? + 1;
            heights_by_target_id.insert(target.id, height);
        }
        for child in element.shared_children.iter().chain(&element.children) {
            height = height.max(self.check_links(child, depth + 1, heights_by_target_id)? + 1);
        }
        Ok(height)
    }
}

/// An element, merged with the link through which it was reached.
#[derive(Clone, Copy)]
pub struct Entry<'a> {
    pub database: &'a Database<'a>,
    pub link: Option<&'a Element>,
    pub target: &'a Element,
}

impl<'a> Entry<'a> {
    pub fn kind(self) -> ElementKind {
        self.target.kind
    }

    /// The target's name. A link's own name is a copy that can be stale.
    pub fn name(self) -> &'a str {
        self.target.name.trim()
    }

    /// The link if there is one, otherwise the target.
    pub fn element(self) -> &'a Element {
        self.link.unwrap_or(self.target)
    }

    pub fn without_link(self) -> Self {
        Entry { link: None, ..self }
    }

    pub fn children(self) -> impl Iterator<Item = Entry<'a>> {
        self.parts()
            .flat_map(|part| &part.children)
            .filter_map(|child| self.database.resolve(child))
    }

    pub fn children_of_kind(self, kind: ElementKind) -> impl Iterator<Item = Entry<'a>> {
        self.children().filter(move |child| child.kind() == kind)
    }

    pub fn shared_children(self) -> impl Iterator<Item = Entry<'a>> {
        self.target
            .shared_children
            .iter()
            .filter_map(|child| self.database.resolve(child))
    }

    pub fn categories(self) -> impl Iterator<Item = Entry<'a>> {
        self.parts()
            .flat_map(|part| &part.category_ids)
            .filter_map(|&id| self.database.find_entry(id))
    }

    pub fn has_category(self, name: &str) -> bool {
        self.categories().any(|category| category.name() == name)
    }

    pub fn modifiers(self) -> impl Iterator<Item = &'a Modifier> {
        self.parts().flat_map(|part| &part.modifiers)
    }

    /// Returns a catalogue's own root entries and those that it imports, directly or not.
    pub fn list_root_entries(self) -> Vec<Entry<'a>> {
        let mut visited_ids = HashSet::from([self.target.id]);
        let mut pending_catalogues = vec![self];
        let mut entries = Vec::new();
        while let Some(catalogue) = pending_catalogues.pop() {
            entries.extend(catalogue.children());
            let new_ids = catalogue
                .target
                .imported_ids
                .iter()
                .filter(|&&id| visited_ids.insert(id));
            pending_catalogues.extend(new_ids.filter_map(|&id| self.database.find_entry(id)));
        }
        entries
    }

    pub fn build_error(self, message: impl Into<String>) -> CompileError {
        self.element().location.build_error(message)
    }

    /// Returns the cost before modifiers. A link's cost replaces its target's.
    pub(super) fn get_cost(self, cost_type_id: Id) -> i32 {
        let costs = self.parts().flat_map(|part| &part.costs);
        costs
            .filter(|(id, _)| *id == cost_type_id)
            .last()
            .map_or(0, |&(_, amount)| amount)
    }

    pub(super) fn parts(self) -> impl Iterator<Item = &'a Element> {
        iter::once(self.target).chain(self.link)
    }
}
