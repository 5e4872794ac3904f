//! Verifies that the app can store a snapshot and resolve every id in it.

use std::collections::HashSet;

use serde::Serialize;

use crate::error::{CompileError, Result};
use crate::snapshot::{Army, ArmyOption, Faction, RulesSnapshot, SCHEMA_VERSION};

/// Limit on the minified JSON of one faction, and of everything outside the factions.
/// The app stores each of these parts in one row, and Android cannot read a row of 2 MB.
pub const MAX_PART_BYTES: usize = 1_000_000;
/// Limit on the minified JSON of a snapshot.
pub const MAX_SNAPSHOT_BYTES: usize = 10_000_000;
const MAX_REPORTED_PROBLEM_COUNT: usize = 20;

type IdSet<'a> = HashSet<&'a String>;

/// Fails with [`CompileError::InvalidSnapshot`] on a duplicate id, an unresolved id, an army
/// without a leader or an exceeded size limit.
pub fn check_snapshot(snapshot: &RulesSnapshot) -> Result<()> {
    let mut checker = Checker {
        snapshot,
        season_ids: snapshot.seasons.iter().map(|season| &season.id).collect(),
        problems: Vec::new(),
    };
    checker.check_header();
    checker.check_shared_part();
    for faction in &snapshot.factions {
        checker.check_faction(faction);
    }
    checker.check_sizes();

    let mut problems = checker.problems;
    if problems.is_empty() {
        return Ok(());
    }
    problems.truncate(MAX_REPORTED_PROBLEM_COUNT);
    Err(CompileError::InvalidSnapshot { problems })
}

struct Checker<'a> {
    snapshot: &'a RulesSnapshot,
    season_ids: IdSet<'a>,
    problems: Vec<String>,
}

impl<'a> Checker<'a> {
    fn check_header(&mut self) {
        let snapshot = self.snapshot;
        let current_seasons = snapshot.seasons.iter().filter(|season| season.is_current);
        self.require(
            "snapshot",
            snapshot.schema_version == SCHEMA_VERSION,
            "schemaVersion is unsupported",
        );
        self.require("snapshot", !snapshot.version.is_empty(), "version is empty");
        self.require(
            "snapshot",
            !snapshot.factions.is_empty(),
            "factions is empty",
        );
        self.require(
            "snapshot",
            current_seasons.count() == 1,
            "exactly one season must be current",
        );
    }

    fn check_shared_part(&mut self) {
        let snapshot = self.snapshot;
        let warscrolls = snapshot.shared_warscrolls.iter();
        let warscroll_ids = self.collect_unique_ids(
            "sharedWarscrolls",
            warscrolls.map(|warscroll| &warscroll.id),
        );
        let armies = snapshot.factions.iter().flat_map(|faction| &faction.armies);
        let army_ids = self.collect_unique_ids("armies", armies.map(|army| &army.id));
        let regiments = &snapshot.regiments_of_renown;
        self.collect_unique_ids(
            "regimentsOfRenown",
            regiments.iter().map(|regiment| &regiment.id),
        );

        self.check_options("sharedOptions", &snapshot.shared_options, &warscroll_ids);
        for regiment in regiments {
            let member_ids = regiment.members.iter().map(|member| &member.warscroll_id);
            self.require(
                &regiment.name,
                !regiment.members.is_empty(),
                "members is empty",
            );
            self.resolve_ids(&regiment.name, "warscroll", member_ids, &warscroll_ids);
            self.resolve_ids(&regiment.name, "army", &regiment.army_ids, &army_ids);
            self.resolve_season_ids(&regiment.name, &regiment.season_ids);
        }
    }

    fn check_faction(&mut self, faction: &'a Faction) {
        let snapshot = self.snapshot;
        let name = &faction.name;
        let faction_ids = snapshot.factions.iter().map(|other| &other.id).collect();
        self.resolve_ids(
            name,
            "faction",
            &faction.dependency_faction_ids,
            &faction_ids,
        );
        self.collect_unique_ids(
            name,
            faction.warscrolls.iter().map(|warscroll| &warscroll.id),
        );
        let has_main_army = faction
            .armies
            .first()
            .is_some_and(|army| army.id == faction.id);
        self.require(
            name,
            has_main_army,
            "the first army must have the faction's id",
        );

        let loaded_factions = snapshot.factions.iter().filter(|other| {
            other.id == faction.id || faction.dependency_faction_ids.contains(&other.id)
        });
        let warscrolls = loaded_factions.clone().flat_map(|other| &other.warscrolls);
        let warscroll_ids = warscrolls
            .chain(&snapshot.shared_warscrolls)
            .map(|warscroll| &warscroll.id)
            .collect();
        let options = loaded_factions.flat_map(|other| &other.options);
        let option_ids = options
            .chain(&snapshot.shared_options)
            .map(|option| &option.id)
            .collect();

        self.check_options(name, &faction.options, &warscroll_ids);
        for army in &faction.armies {
            self.resolve_ids(&army.name, "option", &army.option_ids, &option_ids);
            self.check_army(army, &warscroll_ids);
        }
    }

    fn check_options(&mut self, owner: &str, options: &'a [ArmyOption], warscroll_ids: &IdSet) {
        self.collect_unique_ids(owner, options.iter().map(|option| &option.id));
        for option in options {
            self.resolve_ids(
                &option.name,
                "warscroll",
                &option.warscroll_ids,
                warscroll_ids,
            );
            self.resolve_season_ids(&option.name, option.points_by_season_id.keys());
        }
    }

    fn check_army(&mut self, army: &'a Army, warscroll_ids: &IdSet) {
        let unit_ids = self.collect_unique_ids(&army.name, army.units.iter().map(|unit| &unit.id));
        let option_ids = army.option_ids.iter().collect();
        let has_leader = army
            .units
            .iter()
            .any(|unit| unit.regiment_options.is_some());
        self.require(&army.name, has_leader, "no unit can lead a regiment");
        self.resolve_ids(&army.name, "unit", &army.general_unit_ids, &unit_ids);
        for limit in &army.count_limits {
            self.resolve_ids(
                &army.name,
                "unit",
                limit.unit_ids.iter().chain(&limit.per_unit_ids),
                &unit_ids,
            );
        }
        for unit in &army.units {
            let owner = format!("{}, {}", army.name, unit.name);
            let member_ids = unit.regiment_options.iter().flat_map(|options| {
                let limited_ids = options.limits.iter().flat_map(|limit| &limit.unit_ids);
                options.allowed_unit_ids.iter().chain(limited_ids)
            });
            let related_ids = member_ids
                .chain(&unit.required_unit_ids)
                .chain(&unit.excluded_unit_ids);
            let has_valid_size = (1..=unit.unit_size_max).contains(&unit.unit_size_min);
            self.require(
                &owner,
                has_valid_size,
                "unitSizeMin must be between 1 and unitSizeMax",
            );
            self.resolve_ids(&owner, "warscroll", [&unit.warscroll_id], warscroll_ids);
            self.resolve_ids(&owner, "enhancement", &unit.enhancement_ids, &option_ids);
            self.resolve_ids(&owner, "unit", related_ids, &unit_ids);
            self.resolve_season_ids(&owner, &unit.season_ids);
        }
    }

    fn check_sizes(&mut self) {
        let total_bytes = measure_json(self.snapshot);
        let mut shared_bytes = total_bytes;
        for faction in &self.snapshot.factions {
            let faction_bytes = measure_json(faction);
            self.limit_size(&faction.name, faction_bytes, MAX_PART_BYTES);
            shared_bytes -= faction_bytes;
        }
        self.limit_size("shared part", shared_bytes, MAX_PART_BYTES);
        self.limit_size("snapshot", total_bytes, MAX_SNAPSHOT_BYTES);
    }

    fn limit_size(&mut self, owner: &str, byte_count: usize, limit: usize) {
        let message = format!("{byte_count} bytes of JSON exceed the limit of {limit}");
        self.require(owner, byte_count <= limit, &message);
    }

    fn require(&mut self, owner: &str, condition: bool, message: &str) {
        if !condition {
            self.problems.push(format!("{owner}: {message}"));
        }
    }

    fn collect_unique_ids(
        &mut self,
        owner: &str,
        ids: impl Iterator<Item = &'a String>,
    ) -> IdSet<'a> {
        let mut unique_ids = IdSet::new();
        for id in ids {
            if !unique_ids.insert(id) {
                self.problems.push(format!("{owner}: duplicate id {id}"));
            }
        }
        unique_ids
    }

    fn resolve_season_ids(&mut self, owner: &str, ids: impl IntoIterator<Item = &'a String>) {
        self.resolve_ids(owner, "season", ids, &self.season_ids.clone());
    }

    fn resolve_ids(
        &mut self,
        owner: &str,
        kind: &str,
        ids: impl IntoIterator<Item = &'a String>,
        known_ids: &IdSet,
    ) {
        let unknown_ids = ids.into_iter().filter(|id| !known_ids.contains(id));
        self.problems
            .extend(unknown_ids.map(|id| format!("{owner}: unknown {kind} id {id}")));
    }
}

fn measure_json(value: &impl Serialize) -> usize {
    serde_json::to_vec(value)
        .expect("snapshot types serialize to JSON")
        .len()
}
