use rules_compiler::snapshot::CountLimit;

use crate::support::*;
use crate::xml::*;

fn test_list_has(name: &str) -> String {
    test_count("roster", name, "atLeast", 1)
}

fn build_ids(names: &[&str]) -> Vec<String> {
    names.iter().map(|name| format!("{name} link")).collect()
}

fn create_scouts(initial_max: i32) -> TestUnit {
    TestUnit::troop("Scouts")
        .with_link_part(create_constraint("max", "roster", initial_max))
        .with_link_part(create_modifier(
            "increment",
            "max",
            "1",
            &[repeat_for_each("roster", "Captain")],
        ))
}

#[test]
fn makes_a_one_sided_exclusion_symmetric() {
    let rival = TestUnit::hero("Rival")
        .with_link_part(create_constraint("max", "roster", -1))
        .with_link_part(create_modifier(
            "set",
            "max",
            "0",
            &[test_list_has("Captain")],
        ));

    let army = compile_army(&[create_captain(), rival]);

    assert_eq!(
        find_unit(&army, "Rival").excluded_unit_ids,
        build_ids(&["Captain"])
    );
    assert_eq!(
        find_unit(&army, "Captain").excluded_unit_ids,
        build_ids(&["Rival"])
    );
}

#[test]
fn makes_a_base_unit_exclude_its_seasonal_variant() {
    let army = compile_army(&[create_captain(), TestUnit::hero("Captain (Scourge of Fog)")]);

    assert_eq!(
        find_unit(&army, "Captain").excluded_unit_ids,
        build_ids(&["Captain (Scourge of Fog)"])
    );
}

#[test]
fn does_not_mistake_a_rising_maximum_for_an_exclusion() {
    let army = compile_army(&[create_captain(), create_scouts(-1)]);

    assert!(find_unit(&army, "Scouts").excluded_unit_ids.is_empty());
}

#[test]
fn lets_either_version_satisfy_a_requirement() {
    let captain = create_captain().with_link_part(create_constraint("min", "roster", 1));

    let army = compile_army(&[captain, TestUnit::hero("Captain (Scourge of Fog)")]);

    let expected = CountLimit {
        unit_ids: build_ids(&["Captain", "Captain (Scourge of Fog)"]),
        min: Some(1),
        ..CountLimit::default()
    };
    assert_eq!(army.count_limits, [expected]);
}

#[test]
fn turns_a_repeated_increment_into_a_ratio() {
    let army = compile_army(&[create_captain(), create_scouts(0)]);

    let expected = CountLimit {
        unit_ids: build_ids(&["Scouts"]),
        max: Some(1),
        per_unit_ids: build_ids(&["Captain"]),
        ..CountLimit::default()
    };
    assert_eq!(army.count_limits, [expected]);
}

#[test]
fn keeps_a_ratio_out_of_the_regiment_options() {
    let seer = TestUnit::hero("Seer").with_option("ORDER");
    let army = compile_army(&[create_captain(), create_scouts(0), seer]);

    assert_eq!(list_members(&army, "Seer"), ["Scouts"]);
}

#[test]
fn merges_maximums_that_lower_each_other() {
    let create_monster = |name, other| {
        TestUnit::troop(name)
            .with_link_part(create_constraint("max", "parent", 2))
            .with_link_part(create_modifier(
                "decrement",
                "max",
                "1",
                &[test_list_has(other)],
            ))
    };

    let army = compile_army(&[
        create_captain(),
        create_monster("Newt", "Toad"),
        create_monster("Toad", "Newt"),
    ]);

    let expected = CountLimit {
        unit_ids: build_ids(&["Newt", "Toad"]),
        max: Some(2),
        ..CountLimit::default()
    };
    assert_eq!(army.count_limits, [expected]);
}

#[test]
fn gives_general_priority_to_a_hero_that_restricts_the_others() {
    let restriction = create_modifier(
        "add",
        "category",
        "Restrict General",
        &[test_list_has("Captain")],
    );

    let army = compile_army(&[
        create_captain(),
        TestUnit::hero("Seer").with_link_part(restriction),
    ]);

    assert!(find_unit(&army, "Captain").has_general_priority);
    assert!(!find_unit(&army, "Seer").has_general_priority);
}
