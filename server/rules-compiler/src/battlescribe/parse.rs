//! Parses XML into [`Element`] trees. A construct that the compiler does not know is an error.

use std::collections::{HashMap, HashSet};
use std::rc::Rc;

use roxmltree::{Document, Node};

use super::element::{Element, Id, Location};
use crate::error::{CompileError, Result};
use crate::source::{SourceFile, SourceFiles};

/// Limit on the nesting of XML elements, and of links. It keeps recursion within the stack.
pub(super) const MAX_DEPTH: usize = 64;

/// The root element of every included file.
pub struct ParsedSource {
    pub(super) roots: Vec<Element>,
    /// Every id in the source, excluded files included.
    pub(super) defined_ids: HashSet<Id>,
    pub(super) points_id: Id,
    pub warnings: Vec<String>,
}

/// Parses the files, leaving out each catalogue whose name satisfies `is_excluded`.
pub fn parse_source(source: &SourceFiles, is_excluded: fn(&str) -> bool) -> Result<ParsedSource> {
    let mut files: Vec<_> = source.files.iter().collect();
    // The game system comes first because it declares the characteristic types.
    files.sort_by_key(|file| (!file.name.ends_with(".gst"), &file.name));

    let mut parser = Parser::default();
    let mut roots = Vec::new();
    for file in files {
        roots.extend(parser.parse_file(file, is_excluded)?);
    }
    reject_duplicate_files(&roots)?;
    for (id, location) in &parser.references {
        if !parser.defined_ids.contains(id) {
            parser
                .warnings
                .push(format!("{location}: refers to an undefined id"));
        }
    }
    Ok(ParsedSource {
        roots,
        points_id: parser.intern("points"),
        defined_ids: parser.defined_ids,
        warnings: parser.warnings,
    })
}

/// Of two revisions of one file, such as `A.cat` and `A (1).cat`, the older could otherwise win.
fn reject_duplicate_files(roots: &[Element]) -> Result<()> {
    let mut file_names_by_id = HashMap::new();
    for root in roots {
        if let Some(file_name) = file_names_by_id.insert(root.id, &root.location.file_name) {
            let message = format!("has the same id as {file_name}; remove one of the two files");
            return Err(root.location.build_error(message));
        }
    }
    Ok(())
}

#[derive(Default)]
pub(super) struct Parser {
    ids: HashMap<String, Id>,
    defined_ids: HashSet<Id>,
    pub(super) characteristic_type_ids: HashSet<String>,
    references: Vec<(Id, Location)>,
    warnings: Vec<String>,
    file_name: Rc<str>,
    newline_offsets: Vec<usize>,
}

impl Parser {
    fn parse_file(
        &mut self,
        file: &SourceFile,
        is_excluded: fn(&str) -> bool,
    ) -> Result<Option<Element>> {
        // Some revisions contain control characters that XML forbids.
        let text = file.text.replace(
            |character| character < ' ' && !matches!(character, '\t' | '\n' | '\r'),
            "",
        );
        let document = Document::parse(&text).map_err(|cause| CompileError::MalformedXml {
            file_name: file.name.clone(),
            cause,
        })?;
        self.file_name = file.name.as_str().into();
        self.newline_offsets = text.match_indices('\n').map(|(offset, _)| offset).collect();
        if let Some(node) = document
            .descendants()
            .find(|node| node.is_element() && node.ancestors().nth(MAX_DEPTH + 1).is_some())
        {
            return Err(self
                .locate(node)
                .build_error(format!("nested deeper than {MAX_DEPTH} levels")));
        }
        self.define_ids(&document);

        let root = document.root_element();
        if is_excluded(self.require_attribute(root, "name")?) {
            return Ok(None);
        }
        self.parse_element(root).map(Some)
    }

    fn define_ids(&mut self, document: &Document) {
        let mut duplicates = Vec::new();
        for node in document.descendants() {
            let Some(source_id) = node.attribute("id") else {
                continue;
            };
            if node.tag_name().name() == "characteristicType" {
                self.characteristic_type_ids.insert(source_id.to_owned());
            }
            let id = self.intern(source_id);
            if !self.defined_ids.insert(id) {
                duplicates.push(source_id);
            }
        }
        if !duplicates.is_empty() {
            duplicates.sort_unstable();
            duplicates.dedup();
            self.warnings.push(format!(
                "{}: duplicate ids: {}",
                self.file_name,
                duplicates.join(", ")
            ));
        }
    }

    pub(super) fn intern(&mut self, source_id: &str) -> Id {
        let next_id = Id(self.ids.len());
        *self.ids.entry(source_id.to_owned()).or_insert(next_id)
    }

    pub(super) fn parse_id(&mut self, node: Node, attribute: &str) -> Result<Id> {
        Ok(self.intern(self.require_attribute(node, attribute)?))
    }

    /// Parses an id that causes a warning, not an error, when no file defines it.
    pub(super) fn parse_reference(&mut self, node: Node, attribute: &str) -> Result<Id> {
        let id = self.parse_id(node, attribute)?;
        self.references.push((id, self.locate(node)));
        Ok(id)
    }

    /// Accepts `3` and, as BattleScribe writes it, `3.0`.
    pub(super) fn parse_integer(&self, node: Node, attribute: &str) -> Result<i32> {
        let text = self.require_attribute(node, attribute)?;
        let digits = text.strip_suffix(".0").unwrap_or(text);
        digits.parse().map_err(|_| {
            self.locate(node)
                .build_error(format!("{attribute} must be an integer, found {text:?}"))
        })
    }

    pub(super) fn require_attribute<'a>(
        &self,
        node: Node<'a, '_>,
        attribute: &str,
    ) -> Result<&'a str> {
        node.attribute(attribute).ok_or_else(|| {
            self.locate(node)
                .build_error(format!("missing attribute {attribute}"))
        })
    }

    pub(super) fn reject_attribute(&self, node: Node, attribute: &str) -> CompileError {
        let value = node.attribute(attribute).unwrap_or_default();
        self.locate(node)
            .build_error(format!("unsupported {attribute} {value:?}"))
    }

    pub(super) fn locate(&self, node: Node) -> Location {
        let tag = node.tag_name().name();
        let start = node.range().start;
        Location {
            file_name: self.file_name.clone(),
            line: self
                .newline_offsets
                .partition_point(|&offset| offset < start)
                + 1,
            label: match node.attribute("name") {
                Some(name) => format!("<{tag} name=\"{name}\">"),
                None => format!("<{tag}>"),
            },
        }
    }
}

pub(super) fn has_flag(node: Node, attribute: &str) -> bool {
    node.attribute(attribute) == Some("true")
}
