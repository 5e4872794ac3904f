//! Parses constraints, modifiers and conditions.

use roxmltree::Node;

use super::element::ElementKind;
use super::logic::{
    Bound, Comparison, Condition, Constraint, Effect, Measure, Modifier, Operator, Query,
    Recipient, Repeat, Scope,
};
use super::parse::{Parser, has_flag};
use crate::error::Result;

impl Parser {
    pub(super) fn parse_constraint(&mut self, node: Node) -> Result<Constraint> {
        Ok(Constraint {
            id: self.parse_id(node, "id")?,
            bound: match node.attribute("type") {
                Some("min") => Bound::Min,
                Some("max") => Bound::Max,
                _ => return Err(self.reject_attribute(node, "type")),
            },
            scope: self.parse_scope(node)?,
            value: self.parse_integer(node, "value")?,
        })
    }

    /// Returns the modifiers of `owner`, then those of its modifier groups.
    pub(super) fn parse_modifiers(
        &mut self,
        owner: Node,
        inherited_conditions: &[Condition],
    ) -> Result<Vec<Modifier>> {
        let mut modifiers = Vec::new();
        for node in list_items(owner, "modifiers") {
            modifiers.push(Modifier {
                effect: self.parse_effect(node)?,
                conditions: [inherited_conditions, &self.parse_conditions(node)?].concat(),
                repeats: list_items(node, "repeats")
                    .map(|repeat| self.parse_repeat(repeat))
                    .collect::<Result<_>>()?,
            });
        }
        for group in list_items(owner, "modifierGroups") {
            if list_items(group, "repeats").next().is_some() {
                return Err(self
                    .locate(group)
                    .build_error("a repeated group is unsupported"));
            }
            let conditions = [inherited_conditions, &self.parse_conditions(group)?].concat();
            modifiers.extend(self.parse_modifiers(group, &conditions)?);
        }
        Ok(modifiers)
    }

    fn parse_effect(&mut self, node: Node) -> Result<Effect> {
        let value = self.require_attribute(node, "value")?;
        let field = self.require_attribute(node, "field")?;
        Ok(match (field, self.require_attribute(node, "type")?) {
            ("hidden", "set") => Effect::SetHidden(value == "true"),
            ("error", "add" | "set") => Effect::AddError,
            ("name", "set") => Effect::SetName(value.to_owned()),
            ("name", "append") => Effect::AppendName(value.to_owned()),
            ("name", "prepend") => Effect::PrependName(value.to_owned()),
            ("category", operation @ ("add" | "set-primary" | "remove")) => Effect::Categorize {
                category_id: self.intern(value),
                is_member: operation != "remove",
                recipient: self.parse_recipient(node)?,
            },
            ("hidden" | "error" | "name" | "category", _) => {
                return Err(self.reject_attribute(node, "type"));
            }
            ("defaultAmount" | "annotation" | "info" | "warning", _) => Effect::Presentation,
            _ if self.characteristic_type_ids.contains(field) => Effect::ChangeCharacteristic,
            _ => Effect::Calculate {
                id: self.intern(field),
                operator: self.parse_operator(node)?,
                operand: self.parse_integer(node, "value")?,
            },
        })
    }

    fn parse_operator(&self, node: Node) -> Result<Operator> {
        match node.attribute("type") {
            Some("set") => Ok(Operator::Set),
            Some("increment") => Ok(Operator::Increment),
            Some("decrement") => Ok(Operator::Decrement),
            Some("multiply") => Ok(Operator::Multiply),
            _ => Err(self.reject_attribute(node, "type")),
        }
    }

    fn parse_recipient(&mut self, node: Node) -> Result<Recipient> {
        match node.attribute("scope") {
            None | Some("self" | "root-entry" | "unit") => return Ok(Recipient::Owner),
            Some("force") => {}
            Some(_) => return Err(self.reject_attribute(node, "scope")),
        }
        let path: Vec<_> = self
            .require_attribute(node, "affects")?
            .split('.')
            .collect();
        match path[..] {
            ["self", "entries", "recursive"] => Ok(Recipient::Force(None)),
            ["self", "entries", "recursive", id] => Ok(Recipient::Force(Some(self.intern(id)))),
            _ => Err(self.reject_attribute(node, "affects")),
        }
    }

    fn parse_conditions(&mut self, owner: Node) -> Result<Vec<Condition>> {
        let mut conditions = Vec::new();
        for node in list_items(owner, "conditions").chain(list_items(owner, "localConditionGroups"))
        {
            conditions.push(self.parse_condition(node)?);
        }
        for group in list_items(owner, "conditionGroups") {
            conditions.push(match group.attribute("type") {
                Some("and") => Condition::All(self.parse_conditions(group)?),
                Some("or") => Condition::Any(self.parse_conditions(group)?),
                _ => return Err(self.reject_attribute(group, "type")),
            });
        }
        Ok(conditions)
    }

    fn parse_condition(&mut self, node: Node) -> Result<Condition> {
        let query = self.parse_query(node)?;
        let comparison = match self.require_attribute(node, "type")? {
            "instanceOf" => {
                return Ok(Condition::InstanceOf {
                    query,
                    is_negated: false,
                });
            }
            "notInstanceOf" => {
                return Ok(Condition::InstanceOf {
                    query,
                    is_negated: true,
                });
            }
            "lessThan" => Comparison::LessThan,
            "atMost" => Comparison::AtMost,
            "equalTo" => Comparison::EqualTo,
            "notEqualTo" => Comparison::NotEqualTo,
            "atLeast" => Comparison::AtLeast,
            "greaterThan" => Comparison::GreaterThan,
            "always" => Comparison::Always,
            _ => return Err(self.reject_attribute(node, "type")),
        };
        Ok(Condition::Count {
            query,
            filters: self.parse_conditions(node)?,
            comparison,
            value: self.parse_integer(node, "value")?,
        })
    }

    fn parse_repeat(&mut self, node: Node) -> Result<Repeat> {
        let divisor = self.parse_integer(node, "value")?;
        if divisor < 1 {
            return Err(self.reject_attribute(node, "value"));
        }
        Ok(Repeat {
            query: self.parse_query(node)?,
            divisor,
            multiplier: self.parse_integer(node, "repeats")?,
            rounds_up: has_flag(node, "roundUp"),
        })
    }

    fn parse_query(&mut self, node: Node) -> Result<Query> {
        Ok(Query {
            scope: self.parse_scope(node)?,
            measure: match self.require_attribute(node, "field")? {
                "selections" => Measure::Selections,
                "forces" => Measure::Forces,
                _ => Measure::Cost(self.parse_reference(node, "field")?),
            },
            child_id: match node.attribute("childId") {
                None | Some("any") => None,
                Some(_) => Some(self.parse_reference(node, "childId")?),
            },
            includes_child_selections: has_flag(node, "includeChildSelections"),
        })
    }

    fn parse_scope(&mut self, node: Node) -> Result<Scope> {
        Ok(match self.require_attribute(node, "scope")? {
            "self" => Scope::Own,
            "parent" => Scope::Parent,
            "ancestor" => Scope::Ancestor,
            "root-entry" => Scope::RootEntry,
            "roster" => Scope::Roster,
            // A force node is an instance of its catalogue.
            "force" | "primary-catalogue" => Scope::FORCE,
            "unit" => Scope::Nearest(ElementKind::Unit),
            "model" => Scope::Nearest(ElementKind::Model),
            // An id has digits, and a scope keyword has none.
            id if id.contains(|character: char| character.is_ascii_digit()) => {
                Scope::Instance(self.parse_reference(node, "scope")?)
            }
            _ => return Err(self.reject_attribute(node, "scope")),
        })
    }
}

fn list_items<'a, 'input>(
    owner: Node<'a, 'input>,
    container_tag: &'static str,
) -> impl Iterator<Item = Node<'a, 'input>> {
    owner
        .children()
        .filter(move |child| child.tag_name().name() == container_tag)
        .flat_map(|container| container.children().filter(Node::is_element))
}
