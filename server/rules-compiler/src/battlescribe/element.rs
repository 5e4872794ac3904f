use std::fmt;
use std::rc::Rc;

use super::logic::{Constraint, Modifier};
use crate::error::CompileError;

/// An interned `id` attribute.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Hash)]
pub struct Id(pub(super) usize);

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum ElementKind {
    GameSystem,
    Catalogue,
    Library,
    Category,
    Force,
    Unit,
    Model,
    Upgrade,
    Group,
    Profile,
    Rule,
    Link,
}

/// A named XML element: a catalogue, force, selection entry, group, profile, rule or link.
#[derive(Debug)]
pub struct Element {
    pub kind: ElementKind,
    pub id: Id,
    /// The `id` attribute as written.
    pub source_id: String,
    pub name: String,
    /// A profile's `typeName`.
    pub type_name: String,
    pub is_hidden: bool,
    /// A link's target.
    pub target_id: Option<Id>,
    /// A group's default selection.
    pub default_child_id: Option<Id>,
    pub category_ids: Vec<Id>,
    /// Catalogues whose root entries this catalogue also offers.
    pub imported_ids: Vec<Id>,
    /// Cost type and amount.
    pub costs: Vec<(Id, i32)>,
    pub constraints: Vec<Constraint>,
    pub modifiers: Vec<Modifier>,
    /// Name and text of each characteristic and attribute, and of a rule's `description`.
    pub fields: Vec<(String, String)>,
    pub children: Vec<Element>,
    /// Definitions that take effect only through a link.
    pub shared_children: Vec<Element>,
    pub location: Location,
}

impl Element {
    /// Returns the trimmed text of the field `name`, or `None` when it is absent or blank.
    pub fn get_field(&self, name: &str) -> Option<&str> {
        let (_, text) = self
            .fields
            .iter()
            .find(|(field_name, _)| field_name == name)?;
        Some(text.trim()).filter(|text| !text.is_empty())
    }
}

/// Identifies an XML element in an error or warning.
#[derive(Debug, Clone)]
pub struct Location {
    pub file_name: Rc<str>,
    pub line: usize,
    /// The tag and name, such as `<profile name="Spear">`.
    pub label: String,
}

impl Location {
    pub fn build_error(&self, message: impl Into<String>) -> CompileError {
        CompileError::InvalidElement {
            location: self.to_string(),
            message: message.into(),
        }
    }
}

impl fmt::Display for Location {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        write!(
            formatter,
            "{}:{}: {}",
            self.file_name, self.line, self.label
        )
    }
}
