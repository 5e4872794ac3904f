use chrono::TimeDelta;

use super::*;

fn build_empty_source() -> SourceContent {
    SourceContent {
        published_at: DateTime::UNIX_EPOCH + TimeDelta::days(1),
        is_sample: false,
        source_credit: "a test".to_owned(),
        cards_by_season_id: BTreeMap::new(),
        factions: Vec::new(),
        regiments_of_renown: Vec::new(),
        shared_warscrolls: Vec::new(),
        shared_options: Vec::new(),
        glossary: Vec::new(),
    }
}

#[test]
fn version_is_twelve_hexadecimal_digits() {
    let version = finish_snapshot(build_empty_source()).version;

    assert_eq!(version.len(), 12);
    assert!(version.chars().all(|digit| digit.is_ascii_hexdigit()));
}

#[test]
fn version_ignores_published_at() {
    let mut later_source = build_empty_source();
    later_source.published_at += TimeDelta::days(30);

    assert_eq!(
        finish_snapshot(later_source).version,
        finish_snapshot(build_empty_source()).version
    );
}

#[test]
fn version_changes_with_the_content() {
    let mut changed_source = build_empty_source();
    changed_source.source_credit = "another test".to_owned();

    assert_ne!(
        finish_snapshot(changed_source).version,
        finish_snapshot(build_empty_source()).version
    );
}

#[test]
fn published_at_comes_from_the_source() {
    let source = build_empty_source();
    let expected = source.published_at;

    assert_eq!(finish_snapshot(source).published_at, expected);
}

#[test]
fn source_glossary_entry_replaces_the_default_in_any_letter_case() {
    let entry = GlossaryEntry {
        term: "FLY".to_owned(),
        body: "From the source.".to_owned(),
    };
    let mut source = build_empty_source();
    source.glossary.push(entry.clone());

    let mut glossary = finish_snapshot(source).glossary;
    glossary.retain(|entry| entry.term.eq_ignore_ascii_case("fly"));

    assert_eq!(glossary, [entry]);
}

#[test]
fn default_glossary_supplies_a_term_that_the_source_lacks() {
    let glossary = finish_snapshot(build_empty_source()).glossary;

    assert!(glossary.iter().any(|entry| entry.term == "Ward"));
}
