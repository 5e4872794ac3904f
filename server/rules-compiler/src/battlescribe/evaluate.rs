//! Applies modifiers to the nodes of a roster.

use std::borrow::Cow;

use super::database::Entry;
use super::element::Id;
use super::logic::{Bound, Constraint, Effect, Modifier, Operator, Recipient, Scope};
use super::roster::{Node, Roster};

/// An entry after its modifiers have been applied.
pub struct State<'a> {
    pub name: Cow<'a, str>,
    pub points: i32,
    pub is_hidden: bool,
    pub has_error: bool,
    constraints: Vec<Constraint>,
}

impl State<'_> {
    /// Returns the strictest `bound` that applies to `scope`.
    pub fn get_bound(&self, bound: Bound, scope: Scope) -> Option<u32> {
        self.find_bound(bound, |constraint| constraint.scope == scope)
    }

    /// Returns the strictest `bound` among the constraints that satisfy `predicate`.
    pub fn find_bound(&self, bound: Bound, predicate: impl Fn(&Constraint) -> bool) -> Option<u32> {
        let values = self
            .constraints
            .iter()
            .filter(|constraint| {
                constraint.bound == bound && constraint.value >= 0 && predicate(constraint)
            })
            .map(|constraint| constraint.value.unsigned_abs());
        match bound {
            Bound::Min => values.max(),
            Bound::Max => values.min(),
        }
    }

    fn apply_effect(&mut self, effect: &Effect, repeat_count: i32, points_id: Id) {
        match effect {
            Effect::SetHidden(is_hidden) => self.is_hidden = *is_hidden,
            Effect::AddError => self.has_error = true,
            Effect::SetName(name) => self.name = name.clone().into(),
            Effect::AppendName(suffix) => self.name = format!("{} {suffix}", self.name).into(),
            Effect::PrependName(prefix) => self.name = format!("{prefix} {}", self.name).into(),
            &Effect::Calculate {
                id,
                operator,
                operand,
            } => {
                let update =
                    |value: &mut i32| *value = calculate(*value, operator, operand, repeat_count);
                if id == points_id {
                    update(&mut self.points);
                }
                for constraint in self
                    .constraints
                    .iter_mut()
                    .filter(|constraint| constraint.id == id)
                {
                    update(&mut constraint.value);
                }
            }
            Effect::Categorize { .. } | Effect::ChangeCharacteristic | Effect::Presentation => {}
        }
    }
}

impl<'a> Roster<'a> {
    pub fn evaluate(&self, node: &Node<'a>) -> State<'a> {
        self.evaluate_modifiers(node, |_| true)
    }

    /// Evaluates `entry` as an unselected choice under the node at `parent_index`.
    pub fn evaluate_candidate(&self, parent_index: usize, entry: Entry<'a>) -> State<'a> {
        self.evaluate(&self.build_candidate(parent_index, entry))
    }

    /// Applies only the modifiers that satisfy `predicate`.
    pub fn evaluate_modifiers(
        &self,
        node: &Node<'a>,
        predicate: impl Fn(&Modifier) -> bool,
    ) -> State<'a> {
        let entry = node.entry;
        let points_id = entry.database.points_id();
        let mut state = State {
            name: entry.name().into(),
            points: entry.get_cost(points_id),
            is_hidden: entry.parts().any(|part| part.is_hidden),
            has_error: false,
            constraints: entry
                .parts()
                .flat_map(|part| &part.constraints)
                .copied()
                .collect(),
        };
        for modifier in entry.modifiers() {
            let repeat_count = self.count_repeats(node, modifier);
            if repeat_count > 0 && predicate(modifier) {
                state.apply_effect(&modifier.effect, repeat_count, points_id);
            }
        }
        state
    }

    /// Applies category modifiers. Those of the siblings run before and after the node's own,
    /// because each side can test for a category that the other assigns.
    pub(super) fn assign_categories(&self, parent_index: usize, node: &mut Node<'a>) {
        self.assign_sibling_categories(parent_index, node);
        for modifier in node.entry.modifiers() {
            if let Effect::Categorize {
                category_id,
                is_member,
                recipient: Recipient::Owner,
            } = modifier.effect
                && self.count_repeats(node, modifier) > 0
            {
                set_category(node, category_id, is_member);
            }
        }
        self.assign_sibling_categories(parent_index, node);
    }

    fn assign_sibling_categories(&self, parent_index: usize, node: &mut Node<'a>) {
        for sibling in self.children(parent_index) {
            for modifier in sibling.entry.modifiers() {
                if let Effect::Categorize {
                    category_id,
                    is_member,
                    recipient: Recipient::Force(id),
                } = modifier.effect
                    && node.matches(id)
                    && self.count_repeats(sibling, modifier) > 0
                {
                    set_category(node, category_id, is_member);
                }
            }
        }
    }

    /// Returns how many times `modifier` applies, which is 0 when a condition fails.
    fn count_repeats(&self, node: &Node<'a>, modifier: &Modifier) -> i32 {
        if !self.satisfies_all(node, &modifier.conditions) {
            return 0;
        }
        if modifier.repeats.is_empty() {
            return 1;
        }
        let counts = modifier.repeats.iter().map(|repeat| {
            let match_count = self.count_matches(node, &repeat.query, &[]);
            let has_partial_step = repeat.rounds_up && match_count % repeat.divisor > 0;
            (match_count / repeat.divisor + i32::from(has_partial_step))
                .saturating_mul(repeat.multiplier)
        });
        counts.fold(0, i32::saturating_add)
    }
}

fn set_category(node: &mut Node, category_id: Id, is_member: bool) {
    node.ids.retain(|&id| id != category_id);
    if is_member {
        node.ids.push(category_id);
    }
}

fn calculate(value: i32, operator: Operator, operand: i32, repeat_count: i32) -> i32 {
    match operator {
        Operator::Set => operand,
        Operator::Increment => value.saturating_add(operand.saturating_mul(repeat_count)),
        Operator::Decrement => value.saturating_sub(operand.saturating_mul(repeat_count)),
        Operator::Multiply => {
            value.saturating_mul(operand.saturating_pow(repeat_count.unsigned_abs()))
        }
    }
}
