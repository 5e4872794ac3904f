//! A hypothetical roster, and the queries that conditions make on it.

use std::iter;

use super::database::Entry;
use super::element::{ElementKind, Id};
use super::logic::{Comparison, Condition, Measure, Query, Scope};

/// A tree of forces and selections, stored in insertion order. The root is a force.
#[derive(Clone)]
pub struct Roster<'a> {
    nodes: Vec<Node<'a>>,
}

/// A force or selection.
#[derive(Clone)]
pub struct Node<'a> {
    pub entry: Entry<'a>,
    /// What the node is an instance of: its link, target and categories, and a force's catalogue.
    pub ids: Vec<Id>,
    /// `None` for a candidate, which is not part of the roster.
    index: Option<usize>,
    parent_index: Option<usize>,
}

impl<'a> Node<'a> {
    fn new(entry: Entry<'a>, parent_index: Option<usize>) -> Self {
        let ids = entry
            .parts()
            .flat_map(|part| iter::once(&part.id).chain(&part.category_ids));
        Node {
            entry,
            ids: ids.copied().collect(),
            index: None,
            parent_index,
        }
    }

    /// `None` matches every node.
    pub(super) fn matches(&self, id: Option<Id>) -> bool {
        id.is_none_or(|id| self.ids.contains(&id))
    }

    fn is_force(&self) -> bool {
        self.entry.kind() == ElementKind::Force
    }
}

impl<'a> Roster<'a> {
    /// Index of the root force.
    pub const ROOT: usize = 0;

    /// Creates a roster whose root `force` is also an instance of every id in `extra_ids`.
    pub fn new(force: Entry<'a>, extra_ids: impl IntoIterator<Item = Id>) -> Self {
        let mut roster = Roster { nodes: Vec::new() };
        roster.push(Node::new(force, None));
        roster.nodes[Self::ROOT].ids.extend(extra_ids);
        roster
    }

    /// Adds a force from `catalogue` to the root force and returns its index.
    pub fn add_force(&mut self, force: Entry<'a>, catalogue: Entry<'a>) -> usize {
        let mut node = Node::new(force, Some(Self::ROOT));
        node.ids.push(catalogue.target.id);
        self.push(node)
    }

    /// Selects `entry` under the node at `parent_index` and returns its index.
    pub fn add_selection(&mut self, parent_index: usize, entry: Entry<'a>) -> usize {
        self.push(self.build_candidate(parent_index, entry))
    }

    /// Returns the node that selecting `entry` would add. No query counts it.
    pub fn build_candidate(&self, parent_index: usize, entry: Entry<'a>) -> Node<'a> {
        let mut node = Node::new(entry, Some(parent_index));
        self.assign_categories(parent_index, &mut node);
        node
    }

    pub fn node(&self, index: usize) -> &Node<'a> {
        &self.nodes[index]
    }

    pub fn children(&self, index: usize) -> impl Iterator<Item = &Node<'a>> {
        self.nodes
            .iter()
            .filter(move |node| node.parent_index == Some(index))
    }

    fn push(&mut self, node: Node<'a>) -> usize {
        let index = self.nodes.len();
        self.nodes.push(Node {
            index: Some(index),
            ..node
        });
        index
    }

    pub(super) fn satisfies_all(&self, node: &Node<'a>, conditions: &[Condition]) -> bool {
        conditions
            .iter()
            .all(|condition| self.satisfies(node, condition))
    }

    fn satisfies(&self, node: &Node<'a>, condition: &Condition) -> bool {
        match condition {
            Condition::All(conditions) => self.satisfies_all(node, conditions),
            Condition::Any(conditions) => conditions
                .iter()
                .any(|condition| self.satisfies(node, condition)),
            Condition::InstanceOf { query, is_negated } => {
                self.is_instance(node, query) != *is_negated
            }
            Condition::Count {
                query,
                filters,
                comparison,
                value,
            } => {
                let count = self.count_matches(node, query, filters);
                match comparison {
                    Comparison::LessThan => count < *value,
                    Comparison::AtMost => count <= *value,
                    Comparison::EqualTo => count == *value,
                    Comparison::NotEqualTo => count != *value,
                    Comparison::AtLeast => count >= *value,
                    Comparison::GreaterThan => count > *value,
                    Comparison::Always => true,
                }
            }
        }
    }

    fn is_instance(&self, node: &Node<'a>, query: &Query) -> bool {
        let is_match = |other: &Node| other.matches(query.child_id);
        match query.scope {
            Scope::Ancestor => self.lineage(node).skip(1).any(is_match),
            // The source uses this scope to test for an enclosing force at any depth.
            Scope::Parent => self
                .lineage(node)
                .skip(1)
                .filter(|other| other.index == node.parent_index || other.is_force())
                .any(is_match),
            scope => self.resolve_scope(node, scope).is_some_and(is_match),
        }
    }

    pub(super) fn count_matches(
        &self,
        node: &Node<'a>,
        query: &Query,
        filters: &[Condition],
    ) -> i32 {
        let Some(scope) = self.resolve_scope(node, query.scope) else {
            return 0;
        };
        self.nodes
            .iter()
            .filter(|other| other.matches(query.child_id) && self.satisfies_all(other, filters))
            .filter(|other| {
                self.lineage(other)
                    .any(|ancestor| ancestor.index == scope.index)
            })
            .map(|other| match query.measure {
                Measure::Cost(cost_type_id) => other.entry.get_cost(cost_type_id),
                Measure::Forces => other.is_force().into(),
                Measure::Selections => self.is_counted_selection(other, scope, query).into(),
            })
            .fold(0, i32::saturating_add)
    }

    /// Child forces are always searched: the source omits `includeChildForces` on queries that
    /// need it, and no regiment has a child force that a query could include by mistake.
    fn is_counted_selection(&self, node: &Node<'a>, scope: &Node<'a>, query: &Query) -> bool {
        let is_direct = node.parent_index == scope.index || self.is_root_entry(node);
        !node.is_force()
            && node.index != scope.index
            && (is_direct || query.includes_child_selections)
    }

    fn resolve_scope<'n>(&'n self, node: &'n Node<'a>, scope: Scope) -> Option<&'n Node<'a>> {
        let mut lineage = self.lineage(node);
        match scope {
            Scope::Own => Some(node),
            Scope::Parent => lineage.nth(1),
            Scope::Ancestor | Scope::Roster => Some(self.node(Self::ROOT)),
            Scope::RootEntry => lineage.find(|other| self.is_root_entry(other)),
            Scope::Nearest(kind) => lineage.find(|other| other.entry.kind() == kind),
            Scope::Instance(id) => lineage.find(|other| other.ids.contains(&id)),
        }
    }

    fn is_root_entry(&self, node: &Node<'a>) -> bool {
        !node.is_force() && self.lineage(node).nth(1).is_some_and(Node::is_force)
    }

    /// Yields `node`, then its ancestors.
    fn lineage<'n>(&'n self, node: &'n Node<'a>) -> impl Iterator<Item = &'n Node<'a>> {
        iter::successors(Some(node), |child| {
            child.parent_index.map(|index| self.node(index))
        })
    }
}
