use std::collections::HashSet;

use super::parse_data_file;
use crate::snapshot::GlossaryEntry;

/// Adds the project's entry for every term that `entries` lacks, and sorts the result by term.
pub(super) fn complete_glossary(mut entries: Vec<GlossaryEntry>) -> Vec<GlossaryEntry> {
    let source_terms: HashSet<String> = entries.iter().map(normalize_term).collect();
    let default_entries: Vec<GlossaryEntry> = parse_data_file!("reference/glossary.json");
    entries.extend(
        default_entries
            .into_iter()
            .filter(|entry| !source_terms.contains(&normalize_term(entry))),
    );
    entries.sort_by_cached_key(normalize_term);
    entries
}

fn normalize_term(entry: &GlossaryEntry) -> String {
    entry.term.to_lowercase()
}
