use rules_compiler::snapshot::Faction;
use rules_compiler::{Correction, compile_with_corrections};
use serde_json::{Value, json};

use crate::support::*;
use crate::xml::*;

/// The Captain accepts any Spears and one Toad. Night Patrol's copy of him accepts Spears and Owls.
fn compile_corrected(changes: &[Value]) -> (Faction, Vec<String>) {
    let troops = [
        TestUnit::troop("Newt").with_keyword("MONSTER"),
        TestUnit::troop("Owls"),
        TestUnit::troop("Spears"),
        TestUnit::troop("Toad")
            .with_keyword("MONSTER")
            .with_link_part(create_constraint("max", "force", 1)),
    ];
    let list_units = |option| {
        [
            &[TestUnit::hero("Captain")
                .with_option("Spears")
                .with_option(option)],
            &troops[..],
        ]
        .concat()
    };
    let lore = create_entry(
        "upgrade",
        "Spell Lore",
        &[create_entry("upgrade", "Old Songs", &[create_cost(20)])],
    );
    let source = create_source(&[
        create_catalogue(FACTION, &list_units("Toad"), &[lore]),
        create_catalogue(ARMY_OF_RENOWN, &list_units("Owls"), &[]),
    ]);
    let corrections: Vec<_> = changes.iter().cloned().map(parse_correction).collect();

    let mut compilation = compile_with_corrections(&source, &corrections).unwrap();
    compilation
        .warnings
        .retain(|warning| warning.contains("correction"));
    (
        compilation.snapshot.factions.remove(0),
        compilation.warnings,
    )
}

fn parse_correction(mut change: Value) -> Correction {
    change["reason"] = json!("Errata");
    serde_json::from_value(change).unwrap()
}

fn change_option(unit: &str, replaces: Value, value: Value) -> Value {
    json!({
        "kind": "regimentOption", "army": FACTION, "leaders": ["Captain"], "units": [unit],
        "replaces": replaces, "value": value,
    })
}

fn change_captain(field: &str, replaces: Value, value: Value) -> Value {
    json!({
        "kind": "unitField", "army": FACTION, "unit": "Captain", "field": field,
        "replaces": replaces, "value": value,
    })
}

fn change_ratios(limited_unit_count: u32) -> Value {
    json!({
        "kind": "ratios", "army": "Night Patrol",
        "replaces": {"limitedUnitCount": limited_unit_count},
        "value": [{"units": {"keywords": ["MONSTER"]}, "per": {"names": ["Captain"]}, "max": 1}],
    })
}

#[test]
fn replaces_a_unit_field() {
    let (faction, _) = compile_corrected(&[change_captain("points", json!(100), json!(130))]);

    assert_eq!(find_unit(&faction.armies[0], "Captain").points, 130);
}

#[test]
fn skips_a_correction_with_a_warning_when_the_source_value_differs() {
    let (faction, warnings) = compile_corrected(&[change_captain("points", json!(90), json!(130))]);

    assert_eq!(find_unit(&faction.armies[0], "Captain").points, 100);
    assert_eq!(
        warnings,
        [r#"skipped the correction "Errata": in Marsh Watch, points of Captain is 100, not 90"#]
    );
}

#[test]
fn warns_about_a_misspelled_field() {
    let (_, warnings) = compile_corrected(&[change_captain("pionts", Value::Null, json!(130))]);

    assert!(warnings[0].ends_with("setting pionts does not change Captain"));
}

#[test]
fn warns_about_a_unit_that_the_source_removed() {
    let (_, warnings) = compile_corrected(&[change_option("Eels", json!("none"), json!("any"))]);

    assert!(warnings[0].ends_with("there is no unit Eels"));
}

#[test]
fn replaces_a_nested_warscroll_field() {
    let (faction, _) = compile_corrected(&[json!({
        "kind": "warscrollField", "warscroll": "Captain", "field": "keywords/1",
        "replaces": "ORDER", "value": "DEATH",
    })]);

    assert_eq!(faction.warscrolls[0].keywords, ["HERO", "DEATH"]);
}

#[test]
fn replaces_the_points_of_an_option_in_one_season() {
    let (faction, _) = compile_corrected(&[json!({
        "kind": "optionField", "optionId": "Old Songs", "field": "pointsBySeasonId/2025-26",
        "replaces": 20, "value": 0,
    })]);

    assert_eq!(
        json!(faction.options[0].points_by_season_id),
        json!({"2025-26": 0, "2026-27": 20})
    );
}

#[test]
fn adds_a_member_to_the_limit_of_another() {
    let (faction, _) = compile_corrected(&[change_option(
        "Newt",
        json!("none"),
        json!({"sameAs": "Toad"}),
    )]);

    assert_eq!(
        list_limits(&faction.armies[0], "Captain"),
        [(1, vec!["Newt", "Toad"])]
    );
}

#[test]
fn adds_a_key_to_an_army_field() {
    let (faction, _) = compile_corrected(&[json!({
        "kind": "armyField", "army": FACTION, "field": "enhancementLimits/Charms",
        "replaces": null, "value": 2,
    })]);

    assert_eq!(faction.armies[0].enhancement_limits["Charms"], 2);
}

#[test]
fn lifts_a_limit() {
    let (faction, _) = compile_corrected(&[change_option("Toad", json!({"max": 1}), json!("any"))]);

    assert_eq!(list_limits(&faction.armies[0], "Captain"), []);
}

#[test]
fn keeps_a_member_whose_allowance_differs_from_the_replaced_one() {
    let (faction, warnings) =
        compile_corrected(&[change_option("Toad", json!("any"), json!("none"))]);

    assert_eq!(
        list_members(&faction.armies[0], "Captain"),
        ["Spears", "Toad"]
    );
    assert_eq!(warnings.len(), 1);
}

#[test]
fn gives_an_army_of_renown_the_main_options_beside_its_own() {
    let (faction, _) = compile_corrected(&[]);

    assert_eq!(
        list_members(&faction.armies[1], "Captain"),
        ["Owls", "Spears", "Toad"]
    );
}

#[test]
fn carries_a_removal_from_the_main_army_to_an_army_of_renown() {
    let (faction, _) = compile_corrected(&[change_option("Spears", json!("any"), json!("none"))]);

    assert_eq!(
        list_members(&faction.armies[1], "Captain"),
        ["Owls", "Toad"]
    );
}

#[test]
fn selects_the_units_of_a_ratio_by_keyword_and_by_name() {
    let (faction, _) = compile_corrected(&[change_ratios(0)]);

    let limit = &faction.armies[1].count_limits[0];
    assert_eq!(list_names(&limit.unit_ids), ["Newt", "Toad"]);
    assert_eq!(list_names(&limit.per_unit_ids), ["Captain"]);
}

#[test]
fn skips_ratios_when_the_source_limits_other_units() {
    let (_, warnings) = compile_corrected(&[change_ratios(2)]);

    assert!(warnings[0].ends_with("ratios limit 0 units, not 2"));
}
