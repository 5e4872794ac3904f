use rules_compiler::snapshot::{PhaseColor, RuleText, Warscroll, Weapon};

use crate::support::*;
use crate::xml::*;

fn compile_warscroll(unit: TestUnit) -> Warscroll {
    let snapshot = compile_catalogues(&[create_catalogue(FACTION, &[unit], &[])]).snapshot;
    snapshot.factions[0].warscrolls[0].clone()
}

fn compile_weapon(fields: &[(&str, &str)]) -> Weapon {
    compile_warscroll(create_captain().with_part(create_weapon("Spear", fields)))
        .weapons
        .remove(0)
}

fn compile_five_models(parts: &[String]) -> Warscroll {
    compile_warscroll(create_captain().with_models(5, parts))
}

fn create_wargear(name: &str, parts: &[String]) -> String {
    create_entry("upgrade", name, &[create_weapon(name, &[]), parts.concat()])
}

/// Five models with spears, of which one, never the champion, can take a maul instead.
fn compile_spears_and_maul() -> Warscroll {
    let test_model_has = |name| test_count("parent", name, "atLeast", 1);
    compile_five_models(&[
        create_wargear(
            "Spear",
            &[
                create_constraint("min", "parent", 1),
                create_modifier("set", "min", "0", &[test_model_has("Maul")]),
            ],
        ),
        create_wargear(
            "Maul",
            &[
                create_constraint("max", "unit", 1),
                hide_when(&[test_model_has("Champion")]),
            ],
        ),
        create_group(
            "Command Models",
            &[create_link("champion", "Champion", &[])],
        ),
    ])
}

fn list_counts(warscroll: &Warscroll) -> Vec<(&str, u32)> {
    warscroll
        .weapons
        .iter()
        .map(|weapon| (weapon.name.as_str(), weapon.default_count))
        .collect()
}

#[test]
fn reads_characteristics_with_a_dash_as_null() {
    let warscroll = compile_warscroll(create_captain());

    assert_eq!(
        (warscroll.health, warscroll.save, warscroll.control),
        (Some(2), Some(4), None)
    );
}

#[test]
fn reads_the_ward_from_its_keyword() {
    assert_eq!(
        compile_warscroll(create_captain().with_keyword("WARD (5+)")).ward_save,
        Some(5)
    );
}

#[test]
fn lists_only_upper_case_categories_in_printed_order() {
    let captain = create_captain()
        .with_keyword("Restrict General")
        .with_keyword("UNIQUE");

    assert_eq!(
        compile_warscroll(captain).keywords,
        ["UNIQUE", "HERO", "ORDER"]
    );
}

#[test]
fn reads_a_spell() {
    let fields = [
        ("Timing", "**Your Hero Phase**"),
        ("Casting Value", "6"),
        ("Declare", "Pick a\u{a0}**^^Hero^^**."),
        ("Effect", " Fog rises. \n• It lingers."),
        ("Keywords", "**^^Spell^^**, Unlimited"),
        ("Color", "Yellow"),
    ];

    let warscroll = compile_warscroll(create_captain().with_part(create_profile(
        "Ability (Spell)",
        "Fog",
        &fields,
    )));

    let expected = RuleText {
        title: "Fog".into(),
        kind: "spell".into(),
        timing: Some("Your Hero Phase".into()),
        declare: Some("Pick a **^^Hero^^**.".into()),
        body: "Fog rises.\n• It lingers.".into(),
        keywords: vec!["SPELL".into(), "UNLIMITED".into()],
        cost: Some(6),
        requirement: None,
        color: Some(PhaseColor::Hero),
    };
    assert_eq!(warscroll.abilities, [expected]);
}

#[test]
fn reads_a_dash_as_rend_zero() {
    assert_eq!(compile_weapon(&[("Rnd", "-")]).rend, Some(0));
}

#[test]
fn normalizes_a_dice_expression() {
    assert_eq!(compile_weapon(&[("Atk", "2d6 + 3")]).attacks, "2D6+3");
}

#[test]
fn leaves_characteristics_null_when_an_ability_sets_them() {
    let weapon = compile_weapon(&[("Wnd", "⟝See"), ("Rnd", "Beam"), ("Dmg", "ability⟞")]);

    assert_eq!(
        (weapon.wound, weapon.rend, weapon.damage),
        (None, None, None)
    );
}

#[test]
fn normalizes_the_spellings_of_weapon_abilities() {
    for (spelling, expected) in [
        (
            "Anti\u{2011}**^^WAR MACHINE^^**(+1 Rend)",
            "Anti-War Machine (+1 Rend)",
        ),
        ("Anit-**Infantry** +1 Rend)", "Anti-Infantry (+1 Rend)"),
        ("Anti-**^^Monster^^**", "Anti-Monster (+1 Rend)"),
        ("Anti-charge\u{a0}(+1 Rend)", "Anti-charge (+1 Rend)"),
        ("Charge (+1 Damage", "Charge (+1 Damage)"),
        ("Shoot In Combat", "Shoot in Combat"),
        ("Bog-slick", "Bog-slick"),
    ] {
        assert_eq!(
            compile_weapon(&[("Ability", spelling)]).abilities,
            [expected]
        );
    }
}

#[test]
fn merges_a_weapon_that_two_kinds_of_model_carry() {
    let wargear = [create_wargear(
        "Spear",
        &[create_constraint("min", "parent", 1)],
    )];

    let warscroll = compile_warscroll(
        create_captain()
            .with_models(4, &wargear)
            .with_models(1, &wargear),
    );

    assert_eq!(list_counts(&warscroll), [("Spear", 5)]);
}

#[test]
fn counts_no_copy_of_an_optional_weapon() {
    assert_eq!(
        list_counts(&compile_spears_and_maul()),
        [("Spear", 5), ("Maul", 0)]
    );
}

#[test]
fn finds_the_weapon_that_an_option_replaces() {
    let option = compile_spears_and_maul().weapon_options.remove(0);

    assert_eq!(
        (
            option.max_count,
            option.added_weapon_indexes,
            option.replaced_weapon_indexes
        ),
        (1, vec![1], vec![0])
    );
}

#[test]
fn marks_the_weapon_that_the_champion_cannot_take() {
    let weapons = compile_spears_and_maul().weapons;

    assert_eq!(
        (weapons[0].excludes_champion, weapons[1].excludes_champion),
        (false, true)
    );
}

#[test]
fn counts_a_weapon_that_the_unit_must_have_once() {
    let bounds = [
        create_constraint("min", "unit", 1),
        create_constraint("max", "unit", 1),
    ];

    let warscroll = compile_five_models(&[create_wargear("Horn", &bounds)]);

    assert_eq!(list_counts(&warscroll), [("Horn", 1)]);
    assert_eq!(warscroll.weapon_options, []);
}

#[test]
fn offers_the_second_choice_of_a_group_to_every_model() {
    let choices = [
        create_constraint("min", "parent", 1),
        create_wargear("Spear", &[]),
        create_wargear("Maul", &[]),
    ];

    let option = compile_five_models(&[create_group("Wargear", &choices)])
        .weapon_options
        .remove(0);

    assert_eq!(
        (
            option.name.as_str(),
            option.max_count,
            option.replaced_weapon_indexes
        ),
        ("Maul", 5, vec![0])
    );
}
