use rules_compiler::snapshot::ArmyUnit;

use crate::support::*;
use crate::xml::*;

fn compile_spears(customize: impl Fn(TestUnit) -> TestUnit) -> ArmyUnit {
    let army = compile_army(&[create_captain(), customize(TestUnit::troop("Spears"))]);
    find_unit(&army, "Spears").clone()
}

#[test]
fn reads_points_from_the_link() {
    assert_eq!(
        compile_spears(|unit| unit.with_part(create_cost(999))).points,
        100
    );
}

#[test]
fn sums_the_models_of_every_kind() {
    let unit = compile_spears(|unit| unit.with_models(4, &[]).with_models(1, &[]));

    assert_eq!((unit.unit_size_min, unit.unit_size_max), (5, 5));
}

#[test]
fn doubles_the_size_of_a_unit_that_can_be_reinforced() {
    let unit = compile_spears(|unit| {
        unit.with_models(5, &[])
            .with_link_part(create_link("reinforce", "Reinforced", &[]))
    });

    assert_eq!(unit.unit_size_max, 10);
}

#[test]
fn accepts_the_keyword_as_unique() {
    assert!(compile_spears(|unit| unit.with_keyword("UNIQUE")).is_unique);
}

#[test]
fn accepts_a_roster_maximum_on_the_warscroll_as_unique() {
    assert!(compile_spears(|unit| unit.with_part(create_constraint("max", "roster", 1))).is_unique);
}

#[test]
fn marks_a_unit_that_needs_the_legends_switch() {
    let unit = compile_spears(|unit| {
        unit.with_part(hide_when(&[test_count(
            "roster",
            "Allow Legends",
            "lessThan",
            1,
        )]))
    });

    assert!(unit.is_legends);
}

#[test]
fn reports_the_keywords_that_the_link_adds() {
    let unit = compile_spears(|unit| unit.with_link_part(link_category("INFANTRY")));

    assert_eq!(unit.extra_keywords, ["INFANTRY"]);
}

#[test]
fn marks_a_restricted_general() {
    assert!(
        compile_spears(|unit| unit.with_link_part(link_category("Restrict General")))
            .cannot_be_general
    );
}

#[test]
fn marks_a_unit_that_is_hidden_among_the_auxiliaries() {
    let unit = compile_spears(|unit| {
        unit.with_link_part(hide_when(&[test_instance("ancestor", "Auxiliary Units")]))
    });

    assert!(unit.cannot_be_auxiliary);
}

#[test]
fn omits_a_unit_that_no_season_offers() {
    let hide_in = |season| hide_when(&[test_instance("ancestor", season)]);
    let spears = TestUnit::troop("Spears")
        .with_part(hide_in("2025-26"))
        .with_part(hide_in("2026-27"));

    assert_eq!(compile_army(&[create_captain(), spears]).units.len(), 1);
}

#[test]
fn gives_an_unrestricted_variant_the_season_of_its_suffix() {
    let restriction = hide_when(&[test_not_instance("ancestor", "2026-27")]);
    let army = compile_army(&[
        create_captain(),
        TestUnit::troop("Spears (Scourge of Fog)").with_part(restriction),
        TestUnit::troop("Toad (Scourge of Fog)"),
    ]);

    assert_eq!(
        find_unit(&army, "Toad (Scourge of Fog)").season_ids,
        ["2026-27"]
    );
}

#[test]
fn names_a_warscroll_that_the_army_makes_a_hero() {
    let toad = TestUnit::troop("Toad (Scourge of Fog)").with_link_part(link_category("HERO"));

    assert_eq!(
        compile_army(&[create_captain(), toad]).units[1].name,
        "Toad (Hero) (Scourge of Fog)"
    );
}

#[test]
fn skips_a_second_link_that_lacks_the_points() {
    let duplicate = create_link("duplicate", "Captain", &[]);

    let compilation =
        compile_catalogues(&[create_catalogue(FACTION, &[create_captain()], &[duplicate])]);

    let units = &compilation.snapshot.factions[0].armies[0].units;
    assert_eq!(
        units.iter().map(|unit| unit.points).collect::<Vec<_>>(),
        [100]
    );
}
