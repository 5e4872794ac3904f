use rules_compiler::snapshot::RulesSnapshot;
use rules_compiler::{MAX_PART_BYTES, check_snapshot};

use crate::support::*;

fn get_problems(corrupt: impl Fn(&mut RulesSnapshot)) -> String {
    let mut snapshot = compile_catalogues(&[
        create_catalogue(FACTION, &[create_captain()], &[]),
        create_catalogue("Tomb Guard", &[TestUnit::hero("Sexton")], &[]),
    ])
    .snapshot;
    corrupt(&mut snapshot);
    check_snapshot(&snapshot).unwrap_err().to_string()
}

#[test]
fn rejects_a_warscroll_of_a_faction_that_is_not_a_dependency() {
    let problems = get_problems(|snapshot| {
        snapshot.factions[0].armies[0].units[0].warscroll_id = "Sexton".into()
    });

    assert_eq!(
        problems,
        "invalid snapshot: Marsh Watch, Captain: unknown warscroll id Sexton"
    );
}

#[test]
fn rejects_a_reference_to_a_unit_of_another_army() {
    let problems = get_problems(|snapshot| {
        snapshot.factions[0].armies[0].units[0].required_unit_ids = vec!["Sexton link".into()]
    });

    assert!(problems.ends_with("unknown unit id Sexton link"));
}

#[test]
fn rejects_an_unknown_option() {
    let problems =
        get_problems(|snapshot| snapshot.factions[0].armies[0].option_ids = vec!["lore".into()]);

    assert!(problems.ends_with("unknown option id lore"));
}

#[test]
fn rejects_a_duplicate_unit_id() {
    let problems =
        get_problems(|snapshot| snapshot.factions[0].armies[0].units.extend_from_within(..));

    assert!(problems.ends_with("duplicate id Captain link"));
}

#[test]
fn rejects_a_snapshot_without_factions() {
    assert!(get_problems(|snapshot| snapshot.factions.clear()).ends_with("factions is empty"));
}

#[test]
fn rejects_another_schema_version() {
    assert!(
        get_problems(|snapshot| snapshot.schema_version += 1)
            .ends_with("schemaVersion is unsupported")
    );
}

#[test]
fn rejects_an_oversized_faction() {
    let problems =
        get_problems(|snapshot| snapshot.factions[0].short_name = "x".repeat(MAX_PART_BYTES));

    assert!(problems.ends_with("bytes of JSON exceed the limit of 1000000"));
}
