use proptest::prelude::*;
use proptest::sample::{Index, select};
use proptest::test_runner::RngSeed;
use rules_compiler::{SourceFile, SourceFiles, compile_with_corrections};

use crate::support::*;
use crate::xml::*;

fn create_valid_catalogue() -> SourceFile {
    create_catalogue(FACTION, &[create_captain()], &[])
}

fn get_error(source: &SourceFiles) -> String {
    compile_with_corrections(source, &[])
        .unwrap_err()
        .to_string()
}

/// `part` starts on the catalogue's first line.
fn get_catalogue_error(part: String) -> String {
    get_error(&create_source(&[create_catalogue(
        FACTION,
        &[create_captain()],
        &[part],
    )]))
}

fn get_unit_error(unit: TestUnit) -> String {
    get_error(&create_source(&[create_catalogue(FACTION, &[unit], &[])]))
}

#[test]
fn names_the_file_with_malformed_xml() {
    assert!(get_catalogue_error("<rules>".into()).starts_with("Marsh Watch.cat: malformed XML"));
}

#[test]
fn names_the_file_line_and_element_of_an_unknown_condition() {
    let error = get_catalogue_error(hide_when(&[test_count("force", "HERO", "roughly", 1)]));

    assert_eq!(
        error,
        r#"Marsh Watch.cat:2: <condition>: unsupported type "roughly""#
    );
}

#[test]
fn rejects_an_unknown_scope() {
    let error = get_catalogue_error(hide_when(&[test_instance("cousin", "HERO")]));

    assert!(error.ends_with(r#"unsupported scope "cousin""#));
}

#[test]
fn rejects_an_unknown_modifier() {
    let error = get_catalogue_error(create_modifier("halve", "points", "2", &[]));

    assert!(error.ends_with(r#"<modifier>: unsupported type "halve""#));
}

#[test]
fn rejects_an_unknown_element() {
    let error = get_catalogue_error("<gadgets><gadget/></gadgets>".into());

    assert!(error.ends_with("<gadget>: unsupported element"));
}

#[test]
fn rejects_a_link_to_an_undefined_id() {
    let error = get_catalogue_error(create_link("link", "Eels", &[]));

    assert!(error.ends_with(r#"<entryLink name="Eels">: no file defines the linked targetId"#));
}

#[test]
fn rejects_a_cycle_of_links() {
    let error = get_catalogue_error(create_group("Loop", &[create_link("link", "Loop", &[])]));

    assert!(error.contains("links form a cycle"));
}

#[test]
fn rejects_deeply_nested_elements() {
    let depth = 20_000;
    let opening = r#"<selectionEntryGroups><selectionEntryGroup id="group">"#.repeat(depth);
    let closing = "</selectionEntryGroup></selectionEntryGroups>".repeat(depth);

    assert!(get_catalogue_error(opening + &closing).ends_with("nested deeper than 64 levels"));
}

#[test]
fn names_the_weapon_with_an_invalid_characteristic() {
    let error =
        get_unit_error(create_captain().with_part(create_weapon("Spear", &[("Hit", "often")])));

    assert!(error.ends_with(r#"<profile name="Spear">: Hit must be a number, found "often""#));
}

#[test]
fn rejects_a_modifier_of_a_characteristic() {
    let error = get_unit_error(create_captain().with_part(create_modifier(
        "increment",
        "Health",
        "1",
        &[],
    )));

    assert!(error.ends_with("a modifier of a warscroll's characteristic is unsupported"));
}

#[test]
fn rejects_negative_points() {
    let error = get_unit_error(create_captain().with_link_part(create_cost(-10)));

    assert!(error.ends_with("points must not be negative, found -10"));
}

#[test]
fn rejects_an_army_without_a_leader() {
    assert!(
        get_unit_error(TestUnit::troop("Spears"))
            .ends_with("Marsh Watch: no unit can lead a regiment")
    );
}

#[test]
fn rejects_a_source_without_a_game_system() {
    assert!(get_error(&SourceFiles::default()).ends_with("exactly one .gst file, found 0"));
}

#[test]
fn names_both_copies_of_a_catalogue() {
    let copy = SourceFile {
        name: "Marsh Watch (1).cat".to_owned(),
        ..create_valid_catalogue()
    };

    let error = get_error(&create_source(&[create_valid_catalogue(), copy]));

    assert!(error.starts_with("Marsh Watch.cat:") && error.contains("Marsh Watch (1).cat"));
}

#[test]
fn warns_about_a_condition_on_an_undefined_id() {
    let captain = create_captain().with_link_part(hide_when(&[test_instance("self", "Eels")]));

    let warnings = compile_catalogues(&[create_catalogue(FACTION, &[captain], &[])]).warnings;

    assert!(
        warnings
            .iter()
            .any(|warning| warning.starts_with("Marsh Watch.cat:")
                && warning.ends_with("<condition>: refers to an undefined id"))
    );
}

#[test]
fn skips_a_season_without_a_data_file() {
    let mut source = create_source(&[create_valid_catalogue()]);
    source.files[0].text = source.files[0]
        .text
        .replace("Handbook 2025-26", "Handbook 2098-99");

    let warnings = compile_with_corrections(&source, &[]).unwrap().warnings;

    assert!(
        warnings
            .iter()
            .any(|warning| warning.ends_with("data/seasons has no season 2098-99"))
    );
}

#[test]
fn ignores_a_byte_order_mark_and_control_characters() {
    let mut catalogue = create_valid_catalogue();
    catalogue.text = format!("\u{feff}{}", catalogue.text.replace('\n', "\u{1a}\r\n"));

    assert_eq!(
        compile_catalogues(&[catalogue]).snapshot,
        compile_catalogues(&[create_valid_catalogue()]).snapshot
    );
}

#[test]
fn ignores_links_into_a_path_to_glory_file() {
    let campaign = create_catalogue("Path to Glory - Fens", &[TestUnit::troop("Eels")], &[]);
    let catalogue = create_catalogue(
        FACTION,
        &[create_captain()],
        &[create_link("eels", "Eels", &[])],
    );

    assert_eq!(
        compile_catalogues(&[catalogue, campaign])
            .snapshot
            .count_units(),
        1
    );
}

proptest! {
    #![proptest_config(ProptestConfig {rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default()})]

    #[test]
    fn compiles_or_names_the_faction_whatever_one_attribute_holds(
        attribute_index in any::<Index>(),
        value in select(&["", "-1", "0", "2147483647", "1.5", "é", "Captain", "Captain link", "self"]),
    ) {
        let spear = [create_weapon("Spear", &[]), create_constraint("min", "parent", 1)];
        let captain = create_captain().with_models(1, &[create_entry("upgrade", "Spear", &spear)]);
        let mut catalogue = create_catalogue(FACTION, &[captain, TestUnit::troop("Spears")], &[]);
        let offsets: Vec<_> = catalogue.text.match_indices("=\"").collect();
        let start = attribute_index.get(&offsets).0 + 2;
        let end = start + catalogue.text[start..].find('"').unwrap();
        catalogue.text.replace_range(start..end, value);

        if let Err(error) = compile_with_corrections(&create_source(&[catalogue]), &[]) {
            prop_assert!(error.to_string().contains(FACTION), "{error}");
        }
    }
}
