use std::collections::HashSet;

use super::build_sample_snapshot;
use crate::snapshot::{Army, RulesSnapshot, Warscroll};

fn load_armies() -> impl Iterator<Item = Army> {
    build_sample_snapshot()
        .factions
        .into_iter()
        .flat_map(|faction| faction.armies)
}

fn load_warscrolls() -> impl Iterator<Item = Warscroll> {
    let snapshot = build_sample_snapshot();
    snapshot
        .factions
        .into_iter()
        .flat_map(|faction| faction.warscrolls)
        .chain(snapshot.shared_warscrolls)
}

/// Fails when `defined_ids` has a duplicate or lacks one of `referenced_ids`.
#[track_caller]
fn assert_ids_resolve<'a>(
    referenced_ids: impl IntoIterator<Item = &'a String>,
    defined_ids: impl IntoIterator<Item = &'a String>,
) {
    let mut unique_ids = HashSet::new();
    for id in defined_ids {
        assert!(unique_ids.insert(id), "id {id} is defined twice");
    }
    for id in referenced_ids {
        assert!(unique_ids.contains(id), "id {id} is not defined");
    }
}

fn collect_referenced_unit_ids(army: &Army) -> Vec<&String> {
    let mut ids: Vec<_> = army.general_unit_ids.iter().collect();
    for limit in &army.count_limits {
        ids.extend(&limit.unit_ids);
        ids.extend(&limit.per_unit_ids);
    }
    for unit in &army.units {
        ids.extend(&unit.required_unit_ids);
        ids.extend(&unit.excluded_unit_ids);
        if let Some(options) = &unit.regiment_options {
            ids.extend(&options.allowed_unit_ids);
            ids.extend(options.limits.iter().flat_map(|limit| &limit.unit_ids));
        }
    }
    ids
}

#[test]
fn has_one_faction_per_grand_alliance() {
    let factions = build_sample_snapshot().factions;
    let mut alliances: Vec<_> = factions
        .iter()
        .map(|faction| &faction.grand_alliance)
        .collect();
    alliances.sort();

    assert_eq!(alliances, ["Chaos", "Death", "Destruction", "Order"]);
}

#[test]
fn every_main_army_reaches_2000_points_without_a_repeated_unit() {
    for army in load_armies().filter(|army| !army.is_army_of_renown) {
        let total: u32 = army
            .units
            .iter()
            .filter(|unit| !unit.is_legends && unit.season_ids.is_empty())
            .map(|unit| unit.points)
            .sum();

        assert!(total >= 2000, "army {} totals {total}", army.id);
    }
}

#[test]
fn unit_ids_resolve_within_their_army() {
    for army in load_armies() {
        assert_ids_resolve(
            collect_referenced_unit_ids(&army),
            army.units.iter().map(|unit| &unit.id),
        );
    }
}

#[test]
fn enhancement_ids_resolve_within_their_army() {
    for army in load_armies() {
        assert_ids_resolve(
            army.units.iter().flat_map(|unit| &unit.enhancement_ids),
            &army.option_ids,
        );
    }
}

#[test]
fn option_ids_resolve() {
    let snapshot = build_sample_snapshot();
    for faction in &snapshot.factions {
        let options = faction.options.iter().chain(&snapshot.shared_options);

        assert_ids_resolve(
            faction.armies.iter().flat_map(|army| &army.option_ids),
            options.map(|option| &option.id),
        );
    }
}

#[test]
fn warscroll_ids_resolve_within_their_faction() {
    for faction in build_sample_snapshot().factions {
        let units = faction.armies.iter().flat_map(|army| &army.units);
        let option_warscroll_ids = faction
            .options
            .iter()
            .flat_map(|option| &option.warscroll_ids);

        assert_ids_resolve(
            units
                .map(|unit| &unit.warscroll_id)
                .chain(option_warscroll_ids),
            faction.warscrolls.iter().map(|warscroll| &warscroll.id),
        );
    }
}

#[test]
fn shared_warscroll_ids_resolve() {
    let snapshot = build_sample_snapshot();
    let members = snapshot
        .regiments_of_renown
        .iter()
        .flat_map(|regiment| &regiment.members);
    let option_warscroll_ids = snapshot
        .shared_options
        .iter()
        .flat_map(|option| &option.warscroll_ids);

    assert_ids_resolve(
        members
            .map(|member| &member.warscroll_id)
            .chain(option_warscroll_ids),
        snapshot
            .shared_warscrolls
            .iter()
            .map(|warscroll| &warscroll.id),
    );
}

#[test]
fn regiment_of_renown_army_ids_resolve() {
    let army_ids: Vec<_> = load_armies().map(|army| army.id).collect();

    for regiment in build_sample_snapshot().regiments_of_renown {
        assert_ids_resolve(&regiment.army_ids, &army_ids);
    }
}

#[test]
fn season_ids_resolve() {
    let snapshot = build_sample_snapshot();
    for faction in &snapshot.factions {
        let units = faction.armies.iter().flat_map(|army| &army.units);
        let options = faction.options.iter().chain(&snapshot.shared_options);

        assert_ids_resolve(
            units
                .flat_map(|unit| &unit.season_ids)
                .chain(options.flat_map(|option| option.points_by_season_id.keys())),
            snapshot.seasons.iter().map(|season| &season.id),
        );
    }
}

#[test]
fn seasons_with_cards_offer_six() {
    let seasons = build_sample_snapshot().seasons;
    let card_counts: Vec<_> = seasons
        .iter()
        .map(|season| season.battle_tactic_cards.len())
        .collect();

    assert_eq!(card_counts, [6, 6, 0]);
}

#[test]
fn warscrolls_with_the_same_id_are_equal() {
    let warscrolls: Vec<_> = load_warscrolls().collect();

    for warscroll in &warscrolls {
        let first_match = warscrolls.iter().find(|other| other.id == warscroll.id);
        assert_eq!(first_match, Some(warscroll));
    }
}

#[test]
fn unit_exclusion_is_symmetric() {
    for army in load_armies() {
        let pairs: HashSet<_> = army
            .units
            .iter()
            .flat_map(|unit| unit.excluded_unit_ids.iter().map(|id| (&unit.id, id)))
            .collect();

        for &(unit_id, excluded_id) in &pairs {
            assert!(
                pairs.contains(&(excluded_id, unit_id)),
                "{excluded_id} must exclude {unit_id}"
            );
        }
    }
}

#[test]
fn glossary_explains_every_weapon_ability() {
    let glossary = build_sample_snapshot().glossary;
    let weapons = load_warscrolls().flat_map(|warscroll| warscroll.weapons);

    for ability in weapons.flat_map(|weapon| weapon.abilities) {
        let term = if ability.starts_with("Anti-") {
            "Anti-X"
        } else {
            &ability
        };
        assert!(
            glossary.iter().any(|entry| entry.term == term),
            "glossary lacks {term}"
        );
    }
}

#[test]
fn uses_curly_apostrophes_like_the_app() {
    let json = serde_json::to_string(&RulesSnapshot {
        aliases: Vec::new(),
        ..build_sample_snapshot()
    });

    assert!(!json.unwrap().contains('\''));
}
