//! Constraints, modifiers and conditions.

use super::element::{ElementKind, Id};

/// The roster node that a constraint or query refers to, relative to its owner.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Scope {
    Own,
    Parent,
    /// Every enclosing node.
    Ancestor,
    /// The enclosing selection whose parent is a force.
    RootEntry,
    Roster,
    /// The nearest node of this kind.
    Nearest(ElementKind),
    /// The nearest instance of this entry.
    Instance(Id),
}

impl Scope {
    pub const FORCE: Scope = Scope::Nearest(ElementKind::Force);
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Bound {
    Min,
    Max,
}

/// A bound on the selections of its owner within `scope`. A negative value is no bound.
#[derive(Debug, Clone, Copy)]
pub struct Constraint {
    pub id: Id,
    pub bound: Bound,
    pub scope: Scope,
    pub value: i32,
}

/// A change to its owner. The conditions of enclosing modifier groups are part of `conditions`.
#[derive(Debug)]
pub struct Modifier {
    pub effect: Effect,
    pub conditions: Vec<Condition>,
    pub repeats: Vec<Repeat>,
}

#[derive(Debug)]
pub enum Effect {
    SetHidden(bool),
    AddError,
    SetName(String),
    AppendName(String),
    PrependName(String),
    /// Changes the constraint or cost type `id`.
    Calculate {
        id: Id,
        operator: Operator,
        operand: i32,
    },
    Categorize {
        category_id: Id,
        is_member: bool,
        recipient: Recipient,
    },
    /// Changes a profile. The evaluator does not apply it.
    ChangeCharacteristic,
    /// Changes only what a BattleScribe editor preselects or displays.
    Presentation,
}

#[derive(Debug, Clone, Copy)]
pub enum Operator {
    Set,
    Increment,
    Decrement,
    Multiply,
}

/// The selections whose categories a modifier changes.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Recipient {
    Owner,
    /// Every selection in the owner's force, or only the instances of one entry or category.
    Force(Option<Id>),
}

#[derive(Debug, Clone)]
pub enum Condition {
    All(Vec<Condition>),
    Any(Vec<Condition>),
    InstanceOf {
        query: Query,
        is_negated: bool,
    },
    /// Counts the nodes that match `query` and satisfy every condition in `filters`.
    Count {
        query: Query,
        filters: Vec<Condition>,
        comparison: Comparison,
        value: i32,
    },
}

#[derive(Debug, Clone, Copy)]
pub struct Query {
    pub scope: Scope,
    pub measure: Measure,
    /// `None` matches every node.
    pub child_id: Option<Id>,
    pub includes_child_selections: bool,
}

#[derive(Debug, Clone, Copy)]
pub enum Measure {
    Selections,
    Forces,
    Cost(Id),
}

#[derive(Debug, Clone, Copy)]
pub enum Comparison {
    LessThan,
    AtMost,
    EqualTo,
    NotEqualTo,
    AtLeast,
    GreaterThan,
    Always,
}

/// Applies a modifier `multiplier` times for every `divisor` matches of `query`.
#[derive(Debug)]
pub struct Repeat {
    pub query: Query,
    pub divisor: i32,
    pub multiplier: i32,
    pub rounds_up: bool,
}

impl Modifier {
    /// True when a condition or repeat tests for the entry `id`.
    pub fn depends_on_id(&self, id: Id) -> bool {
        self.has_query(&|query| query.child_id == Some(id))
    }

    /// True when selections outside the owner's force can change the outcome.
    pub fn depends_on_roster(&self) -> bool {
        self.has_query(&|query| query.scope == Scope::Roster)
    }

    pub fn changes_constraint(&self, constraint: &Constraint) -> bool {
        matches!(self.effect, Effect::Calculate { id, .. } if id == constraint.id)
    }

    pub fn changes_characteristic(&self) -> bool {
        matches!(self.effect, Effect::ChangeCharacteristic)
    }

    fn has_query(&self, predicate: &impl Fn(&Query) -> bool) -> bool {
        self.conditions
            .iter()
            .any(|condition| condition.has_query(predicate))
            || self.repeats.iter().any(|repeat| predicate(&repeat.query))
    }
}

impl Condition {
    fn has_query(&self, predicate: &impl Fn(&Query) -> bool) -> bool {
        let search = |conditions: &[Condition]| {
            conditions
                .iter()
                .any(|condition| condition.has_query(predicate))
        };
        match self {
            Condition::All(conditions) | Condition::Any(conditions) => search(conditions),
            Condition::InstanceOf { query, .. } => predicate(query),
            Condition::Count { query, filters, .. } => predicate(query) || search(filters),
        }
    }
}
