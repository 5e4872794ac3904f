use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use crate::support::*;
use crate::xml::*;

/// Reports an error when the Captain's regiment has more than `max` instances of `keyword`.
fn limit_keyword(unit: TestUnit, keyword: &str, max: i32) -> TestUnit {
    let conditions = [
        test_led_by("Captain"),
        test_count("force", keyword, "greaterThan", max),
    ];
    unit.with_keyword(keyword).with_link_part(create_modifier(
        "add",
        "error",
        "Too many",
        &conditions,
    ))
}

fn create_monster(name: &str, max: i32) -> TestUnit {
    limit_keyword(TestUnit::troop(name), "MONSTER", max)
}

fn create_companion() -> TestUnit {
    TestUnit::troop("Hounds")
        .with_link_part(create_constraint("min", "force", -1))
        .with_link_part(create_modifier(
            "set",
            "min",
            "1",
            &[test_led_by("Captain")],
        ))
}

#[test]
fn allows_the_units_with_the_leaders_keyword() {
    let army = compile_army(&[
        TestUnit::hero("Captain").with_option("INFANTRY"),
        TestUnit::troop("Spears").with_keyword("INFANTRY"),
        TestUnit::troop("Toad").with_keyword("MONSTER"),
    ]);

    assert_eq!(list_members(&army, "Captain"), ["Spears"]);
}

#[test]
fn gives_no_regiment_options_to_a_troop() {
    let army = compile_army(&[create_captain(), TestUnit::troop("Spears")]);

    assert_eq!(find_unit(&army, "Spears").regiment_options, None);
}

#[test]
fn does_not_admit_a_hero_through_a_keyword_option() {
    let army = compile_army(&[create_captain(), TestUnit::hero("Seer")]);

    assert!(list_members(&army, "Captain").is_empty());
}

#[test]
fn admits_one_of_the_heroes_that_have_a_role() {
    let role_rules = create_constraint("max", "force", 0)
        + &create_modifier("set", "max", "1", &[test_led_by("Captain")]);
    let role = format!(
        r#"<categoryEntries><categoryEntry id="Aide" name="Aide">
            {role_rules}</categoryEntry></categoryEntries>"#
    );
    let create_aide = |name| {
        let is_member = test_not_instance("self", "Regimental Leader");
        TestUnit::hero(name).with_link_part(create_modifier(
            "add",
            "category",
            "Aide",
            &[is_member],
        ))
    };
    let captain = create_captain().with_link_part(grant_category("Regimental Hero", "Aide"));
    let units = [captain, create_aide("Scribe"), create_aide("Seer")];

    let snapshot = compile_catalogues(&[create_catalogue(FACTION, &units, &[role])]).snapshot;

    assert_eq!(
        list_limits(&snapshot.factions[0].armies[0], "Captain"),
        [(1, vec!["Scribe", "Seer"])]
    );
}

#[test]
fn applies_a_limit_only_to_the_leader_that_it_names() {
    let seer = TestUnit::hero("Seer").with_option("ORDER");
    let army = compile_army(&[create_captain(), seer, create_monster("Toad", 1)]);

    assert_eq!(list_limits(&army, "Captain"), [(1, vec!["Toad"])]);
    assert_eq!(list_limits(&army, "Seer"), []);
}

#[test]
fn finds_a_shared_limit_of_two() {
    let army = compile_army(&[
        create_captain(),
        create_monster("Newt", 2),
        create_monster("Toad", 2),
    ]);

    assert_eq!(list_limits(&army, "Captain"), [(2, vec!["Newt", "Toad"])]);
}

#[test]
fn lets_a_seasonal_variant_share_the_option_of_its_base_unit() {
    let army = compile_army(&[
        TestUnit::hero("Captain").with_option("Toad"),
        create_monster("Toad", 1),
        TestUnit::troop("Toad (Scourge of Fog)"),
    ]);

    assert_eq!(
        list_limits(&army, "Captain"),
        [(1, vec!["Toad", "Toad (Scourge of Fog)"])]
    );
}

#[test]
fn makes_a_leader_and_its_companion_require_each_other() {
    let army = compile_army(&[create_captain(), create_companion()]);

    assert_eq!(
        list_names(&find_unit(&army, "Captain").required_unit_ids),
        ["Hounds"]
    );
    assert_eq!(
        list_names(&find_unit(&army, "Hounds").required_unit_ids),
        ["Captain"]
    );
}

#[test]
fn withholds_a_companion_from_other_leaders() {
    let seer = TestUnit::hero("Seer").with_option("ORDER");
    let army = compile_army(&[create_captain(), create_companion(), seer]);

    assert!(list_members(&army, "Seer").is_empty());
}

#[test]
fn bars_a_leader_with_a_companion_from_the_auxiliaries() {
    let army = compile_army(&[create_captain(), create_companion()]);

    assert!(find_unit(&army, "Captain").cannot_be_auxiliary);
}

#[test]
fn allows_a_unit_that_joins_only_beside_another_member() {
    let has_cook = test_count("force", "Cook", "atLeast", 1);
    let porters = TestUnit::troop("Porters")
        .with_link_part(create_constraint("max", "force", 0))
        .with_link_part(create_modifier("set", "max", "1", &[has_cook]));

    let army = compile_army(&[create_captain(), TestUnit::troop("Cook"), porters]);

    assert_eq!(list_members(&army, "Captain"), ["Cook", "Porters"]);
    assert_eq!(
        list_names(&find_unit(&army, "Porters").required_unit_ids),
        ["Cook"]
    );
}

#[test]
fn marks_a_unit_that_raises_the_regiment_capacity_as_slot_free() {
    let army = compile_army(&[create_captain(), TestUnit::troop("Porters")]);

    assert!(find_unit(&army, "Porters").is_slot_free);
    assert!(!find_unit(&army, "Captain").is_slot_free);
}

proptest! {
    #![proptest_config(ProptestConfig {cases: 128, rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default()})]

    #[test]
    fn tabulates_two_overlapping_keyword_limits_exactly(
        keyword_flags in prop::array::uniform5(any::<[bool; 2]>()),
        maximums in prop::array::uniform2(1..=3_usize),
        members in prop::collection::vec(0..5_usize, 2..=4),
    ) {
        let mut units = vec![create_captain()];
        for (index, flags) in keyword_flags.iter().enumerate() {
            let rules = (0..2).filter(|&rule| flags[rule]);
            units.push(rules.fold(TestUnit::troop(&index.to_string()), |unit, rule| {
                limit_keyword(unit, ["INFANTRY", "MONSTER"][rule], maximums[rule] as i32)
            }));
        }
        let count_members = |predicate: &dyn Fn(usize) -> bool| {
            members.iter().filter(|&&member| predicate(member)).count()
        };
        let expected = (0..2).all(|rule| {
            count_members(&|member| keyword_flags[member][rule]) <= maximums[rule]
        });

        let army = compile_army(&units);
        let actual = list_limits(&army, "Captain").iter().all(|(max, names)| {
            count_members(&|member| names.contains(&member.to_string().as_str())) <= *max as usize
        });

        prop_assert_eq!(actual, expected);
    }
}
