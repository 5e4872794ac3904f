use std::collections::BTreeMap;

use rules_compiler::snapshot::{ArmyOptionKind, Faction};

use crate::support::*;
use crate::xml::*;

fn compile_faction(units: &[TestUnit], parts: &[String]) -> Faction {
    compile_catalogues(&[create_catalogue(FACTION, units, parts)])
        .snapshot
        .factions
        .remove(0)
}

fn compile_formation(parts: &[String]) -> Faction {
    let formations = create_group(
        "Formations",
        &[create_entry("upgrade", "Shield Line", parts)],
    );
    compile_faction(
        &[create_captain()],
        &[create_entry("upgrade", "Battle Formation", &[formations])],
    )
}

fn create_charms(parts: &[String]) -> String {
    create_group(
        "Charms",
        &[
            create_constraint("max", "roster", 3),
            create_entry("upgrade", "Reed Whistle", parts),
        ],
    )
}

#[test]
fn prices_an_option_in_each_season() {
    let discount = create_modifier(
        "set",
        "points",
        "0",
        &[test_instance("ancestor", "2025-26")],
    );

    let faction = compile_formation(&[create_cost(20), discount]);

    let expected = BTreeMap::from([("2025-26".into(), 0), ("2026-27".into(), 20)]);
    assert_eq!(faction.options[0].points_by_season_id, expected);
}

#[test]
fn omits_the_season_that_hides_an_option() {
    let faction = compile_formation(&[hide_when(&[test_instance("ancestor", "2025-26")])]);

    assert_eq!(
        faction.options[0].points_by_season_id,
        BTreeMap::from([("2026-27".into(), 0)])
    );
}

#[test]
fn marks_an_option_that_needs_the_legends_switch() {
    let faction = compile_formation(&[hide_when(&[test_count(
        "roster",
        "Allow Legends",
        "lessThan",
        1,
    )])]);

    assert!(faction.options[0].is_legends);
}

#[test]
fn collects_the_spells_and_warscrolls_of_a_lore() {
    let spell = create_entry(
        "upgrade",
        "Summon",
        &[create_profile("Ability (Spell)", "Summon Wisp", &[])],
    );
    let wisp = create_entry(
        "unit",
        "Wisp",
        &[create_profile("Manifestation", "Wisp", &[])],
    );
    let lore = create_entry(
        "upgrade",
        "Marsh Lights",
        &[create_group("Spells", &[spell, wisp])],
    );

    let faction = compile_faction(
        &[create_captain()],
        &[create_entry("upgrade", "Manifestation Lore", &[lore])],
    );

    assert_eq!(faction.options[0].rules[0].title, "Summon Wisp");
    assert_eq!(faction.options[0].warscroll_ids, ["Wisp"]);
}

#[test]
fn makes_faction_terrain_an_option_and_not_a_unit() {
    let faction = compile_faction(
        &[
            create_captain(),
            TestUnit::new("Beacon").with_keyword("FACTION TERRAIN"),
        ],
        &[],
    );

    assert_eq!(faction.options[0].kind, ArmyOptionKind::Terrain);
    assert_eq!(faction.armies[0].units.len(), 1);
}

#[test]
fn takes_the_enhancement_kind_and_limit_from_the_group() {
    let faction = compile_faction(&[create_captain().with_link_part(create_charms(&[]))], &[]);

    assert_eq!(
        faction.options[0].enhancement_kind.as_deref(),
        Some("Charms")
    );
    assert_eq!(faction.armies[0].enhancement_limits["Charms"], 3);
}

#[test]
fn offers_an_enhancement_only_to_the_units_for_which_it_is_visible() {
    let charms = create_charms(&[hide_when(&[test_instance("root-entry", "HERO")])]);
    let spears = TestUnit::troop("Spears").with_link_part(create_link("charms", "Charms", &[]));

    let army = compile_army(&[create_captain().with_link_part(charms), spears]);

    assert!(find_unit(&army, "Captain").enhancement_ids.is_empty());
    assert_eq!(find_unit(&army, "Spears").enhancement_ids, ["Reed Whistle"]);
}

#[test]
fn reads_the_battle_traits() {
    let traits = create_entry(
        "upgrade",
        "Battle Traits: Marsh Watch",
        &[create_profile("Ability (Passive)", "Sure Footing", &[])],
    );

    let faction = compile_faction(&[create_captain()], &[traits]);

    assert_eq!(faction.armies[0].rules[0].title, "Sure Footing");
}

#[test]
fn finds_the_season_through_the_parent_scope() {
    let faction = compile_formation(&[hide_when(&[test_instance("parent", "2025-26")])]);

    assert!(
        !faction.options[0]
            .points_by_season_id
            .contains_key("2025-26")
    );
}
