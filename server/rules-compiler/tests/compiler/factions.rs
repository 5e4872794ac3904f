use rules_compiler::SourceFile;
use rules_compiler::snapshot::{RegimentOfRenownMember, RulesSnapshot};

use crate::support::*;
use crate::xml::*;

fn create_main_catalogue() -> SourceFile {
    create_catalogue(FACTION, &[create_captain()], &[])
}

fn create_other_faction() -> SourceFile {
    create_catalogue("Tomb Guard", &[TestUnit::hero("Sexton")], &[])
}

fn import_catalogue(name: &str) -> String {
    format!(
        r#"<catalogueLinks><catalogueLink targetId="{name}" importRootEntries="true"/></catalogueLinks>"#
    )
}

fn compile_hired_blades() -> RulesSnapshot {
    let create_member = |name, force| {
        TestUnit::new(name)
            .with_models(5, &[])
            .with_link_part(create_cost(0))
            .with_link_part(
                create_constraint("min", "force", 2) + &create_constraint("max", "force", 2),
            )
            .with_link_part(hide_when(&[test_not_instance("force", force)]))
    };
    let members = [
        create_member("Duellists", "Hired Blades"),
        create_member("Outsiders", "Regiment"),
    ];
    let catalogue = create_catalogue("۞ Regiments of Renown", &members, &[]);
    compile_catalogues(&[create_main_catalogue(), create_other_faction(), catalogue]).snapshot
}

#[test]
fn files_an_army_of_renown_under_its_faction() {
    let catalogue = create_catalogue(
        "Marsh Watch - Night Patrol [LEGENDS]",
        &[],
        &[import_catalogue(FACTION)],
    );

    let snapshot = compile_catalogues(&[create_main_catalogue(), catalogue]).snapshot;

    let army = &snapshot.factions[0].armies[1];
    assert_eq!(
        (army.name.as_str(), army.is_army_of_renown, army.is_legends),
        ("Night Patrol", true, true)
    );
}

#[test]
fn depends_on_the_faction_that_holds_a_borrowed_warscroll() {
    let catalogue = create_catalogue(ARMY_OF_RENOWN, &[], &[import_catalogue("Tomb Guard")]);

    let snapshot =
        compile_catalogues(&[create_main_catalogue(), create_other_faction(), catalogue]).snapshot;

    assert_eq!(snapshot.factions[0].dependency_faction_ids, ["Tomb Guard"]);
}

#[test]
fn shares_an_option_that_two_factions_offer() {
    let lore = create_entry(
        "upgrade",
        "Spell Lore",
        &[create_entry("upgrade", "Old Songs", &[])],
    );
    let link = create_link("lore", "Spell Lore", &[]);

    let snapshot = compile_catalogues(&[
        create_catalogue(FACTION, &[create_captain()], &[lore]),
        create_catalogue("Tomb Guard", &[TestUnit::hero("Sexton")], &[link]),
    ])
    .snapshot;

    assert_eq!(snapshot.shared_options[0].name, "Old Songs");
    assert_eq!(snapshot.factions[0].options, []);
}

#[test]
fn includes_the_manifestation_that_a_unit_summons() {
    let profile = create_profile("Manifestation", "Wisp", &[("Banishment", "7+")]);
    let captain = create_captain().with_link_part(create_entry("unit", "Wisp", &[profile]));

    let snapshot = compile_catalogues(&[create_catalogue(FACTION, &[captain], &[])]).snapshot;

    let warscrolls = snapshot.factions[0].warscrolls.iter();
    assert_eq!(
        warscrolls
            .map(|warscroll| &warscroll.name)
            .collect::<Vec<_>>(),
        ["Captain", "Wisp"]
    );
}

#[test]
fn takes_the_most_common_grand_alliance() {
    let units = [
        create_captain(),
        TestUnit::troop("Ghosts").with_keyword("DEATH"),
    ];

    let snapshot = compile_catalogues(&[create_catalogue(FACTION, &units, &[])]).snapshot;

    assert_eq!(snapshot.factions[0].grand_alliance, "Order");
}

#[test]
fn gives_an_unknown_faction_the_default_emblem() {
    let faction = compile_catalogues(&[create_main_catalogue()])
        .snapshot
        .factions
        .remove(0);

    assert_eq!(
        [faction.short_name, faction.color, faction.glyph],
        ["Marsh", "#41434E", "flag"]
    );
}

#[test]
fn gives_a_listed_faction_its_emblem() {
    let snapshot =
        compile_catalogues(&[create_catalogue("Skaven", &[create_captain()], &[])]).snapshot;

    assert_eq!(snapshot.factions[0].glyph, "rat");
}

#[test]
fn offers_a_regiment_of_renown_to_the_eligible_armies() {
    let regiment = compile_hired_blades().regiments_of_renown.remove(0);

    assert_eq!(
        (regiment.points, regiment.army_ids),
        (340, vec![FACTION.to_owned()])
    );
}

#[test]
fn lists_the_members_of_a_regiment_of_renown() {
    let expected = RegimentOfRenownMember {
        warscroll_id: "Duellists".into(),
        min: 2,
        max: 2,
        size: 5,
        points: 0,
    };

    assert_eq!(
        compile_hired_blades().regiments_of_renown[0].members,
        [expected]
    );
}

#[test]
fn gives_battle_tactic_cards_only_to_their_season() {
    let seasons = compile_catalogues(&[create_main_catalogue()])
        .snapshot
        .seasons;

    let with_cards = seasons
        .iter()
        .filter(|season| !season.battle_tactic_cards.is_empty());
    assert_eq!(
        with_cards.map(|season| &season.id).collect::<Vec<_>>(),
        ["2026-27"]
    );
}

#[test]
fn splits_a_battle_tactic_after_its_bold_name() {
    let seasons = compile_catalogues(&[create_main_catalogue()])
        .snapshot
        .seasons;

    let card = seasons
        .iter()
        .find_map(|season| season.battle_tactic_cards.first())
        .unwrap();
    assert_eq!(
        [&card.tactics[0].name, &card.tactics[0].body],
        ["Wade In", "Reach the ford."]
    );
}

#[test]
fn adds_a_shared_rule_to_the_glossary_without_its_parameter() {
    let glossary = compile_catalogues(&[create_main_catalogue()])
        .snapshot
        .glossary;

    let entry = glossary
        .iter()
        .find(|entry| entry.term == "Anti-X")
        .unwrap();
    assert_eq!(entry.body, "Sharper against the named foe.");
}

#[test]
fn does_not_depend_on_the_order_of_the_files() {
    let first = compile_catalogues(&[create_main_catalogue(), create_other_faction()]);
    let second = compile_catalogues(&[create_other_faction(), create_main_catalogue()]);

    assert_eq!(first.snapshot, second.snapshot);
}

#[test]
fn changes_the_version_when_points_change() {
    let repriced = create_catalogue(
        FACTION,
        &[create_captain().with_link_part(create_cost(110))],
        &[],
    );

    assert_ne!(
        compile_catalogues(&[repriced]).snapshot.version,
        compile_catalogues(&[create_main_catalogue()])
            .snapshot
            .version
    );
}
