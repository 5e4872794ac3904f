//! Parses the named elements.

use roxmltree::Node;

use super::element::{Element, ElementKind};
use super::parse::{Parser, has_flag};
use crate::error::Result;

impl Parser {
    pub(super) fn parse_element(&mut self, node: Node) -> Result<Element> {
        let kind = self.parse_kind(node)?;
        let source_id = self.require_attribute(node, "id")?;
        let mut element = Element {
            kind,
            id: self.intern(source_id),
            source_id: source_id.to_owned(),
            name: node.attribute("name").unwrap_or_default().to_owned(),
            type_name: node.attribute("typeName").unwrap_or_default().to_owned(),
            is_hidden: has_flag(node, "hidden"),
            target_id: (kind == ElementKind::Link)
                .then(|| self.parse_id(node, "targetId"))
                .transpose()?,
            default_child_id: node
                .attribute("defaultSelectionEntryId")
                .map(|id| self.intern(id)),
            category_ids: Vec::new(),
            imported_ids: Vec::new(),
            costs: Vec::new(),
            constraints: Vec::new(),
            modifiers: self.parse_modifiers(node, &[])?,
            fields: Vec::new(),
            children: Vec::new(),
            shared_children: Vec::new(),
            location: self.locate(node),
        };
        for container in node.children().filter(Node::is_element) {
            if container.tag_name().name() == "description" {
                element
                    .fields
                    .push(("description".to_owned(), get_text(container)));
            }
            for item in container.children().filter(Node::is_element) {
                self.parse_item(container.tag_name().name(), item, &mut element)?;
            }
        }
        Ok(element)
    }

    fn parse_item(&mut self, container_tag: &str, item: Node, owner: &mut Element) -> Result<()> {
        match container_tag {
            "selectionEntries"
            | "selectionEntryGroups"
            | "entryLinks"
            | "forceEntries"
            | "forceEntryLinks"
            | "profiles"
            | "rules"
            | "infoLinks" => {
                owner.children.push(self.parse_element(item)?);
            }
            "sharedSelectionEntries"
            | "sharedSelectionEntryGroups"
            | "sharedProfiles"
            | "sharedRules"
            | "categoryEntries" => {
                owner.shared_children.push(self.parse_element(item)?);
            }
            "characteristics" | "attributes" => {
                let name = self.require_attribute(item, "name")?;
                owner.fields.push((name.to_owned(), get_text(item)));
            }
            "catalogueLinks" if has_flag(item, "importRootEntries") => {
                owner.imported_ids.push(self.parse_id(item, "targetId")?);
            }
            "categoryLinks" => owner
                .category_ids
                .push(self.parse_reference(item, "targetId")?),
            "constraints" => owner.constraints.push(self.parse_constraint(item)?),
            "costs" => owner.costs.push((
                self.parse_id(item, "typeId")?,
                self.parse_integer(item, "value")?,
            )),
            "catalogueLinks" | "costTypes" | "modifierGroups" | "modifiers" | "profileTypes"
            | "publications" => {}
            _ => return Err(self.locate(item).build_error("unsupported element")),
        }
        Ok(())
    }

    fn parse_kind(&self, node: Node) -> Result<ElementKind> {
        Ok(match (node.tag_name().name(), node.attribute("type")) {
            ("gameSystem", _) => ElementKind::GameSystem,
            ("catalogue", _) if has_flag(node, "library") => ElementKind::Library,
            ("catalogue", _) => ElementKind::Catalogue,
            ("categoryEntry", _) => ElementKind::Category,
            ("forceEntry", _) => ElementKind::Force,
            ("selectionEntry", Some("unit")) => ElementKind::Unit,
            ("selectionEntry", Some("model")) => ElementKind::Model,
            ("selectionEntry", Some("upgrade")) => ElementKind::Upgrade,
            ("selectionEntry", _) => return Err(self.reject_attribute(node, "type")),
            ("selectionEntryGroup", _) => ElementKind::Group,
            ("profile", _) => ElementKind::Profile,
            ("rule", _) => ElementKind::Rule,
            ("entryLink" | "forceEntryLink" | "infoLink", _) => ElementKind::Link,
            _ => return Err(self.locate(node).build_error("unsupported element")),
        })
    }
}

fn get_text(node: Node) -> String {
    node.text().unwrap_or_default().to_owned()
}
