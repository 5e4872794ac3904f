//! Builds catalogues around the fixture game system, and finds things in the result.

use std::path::PathBuf;

use rules_compiler::snapshot::{Army, ArmyUnit};
use rules_compiler::{Compilation, SourceFile, SourceFiles, compile_with_corrections};

use crate::xml::*;

pub const FACTION: &str = "Marsh Watch";
pub const ARMY_OF_RENOWN: &str = "Marsh Watch - Night Patrol";

/// A warscroll whose id is its name, and an army's link to it.
#[derive(Clone)]
pub struct TestUnit {
    name: String,
    warscroll_parts: Vec<String>,
    link_parts: Vec<String>,
}

impl TestUnit {
    pub fn new(name: &str) -> Self {
        let fields = [
            ("Move", "5\""),
            ("Health", "2"),
            ("Save", "4+"),
            ("Control", "-"),
        ];
        TestUnit {
            name: name.to_owned(),
            warscroll_parts: vec![
                create_profile("Unit", name, &fields),
                link_category("ORDER"),
            ],
            link_parts: vec![create_cost(100)],
        }
    }

    /// Leads a regiment, and joins one only with the category `Regimental Hero`.
    pub fn hero(name: &str) -> Self {
        let has_no_leader = test_count("force", "Regimental Leader", "lessThan", 1);
        TestUnit::new(name)
            .with_keyword("HERO")
            .with_link_part(create_modifier(
                "set-primary",
                "category",
                "Regimental Leader",
                &[has_no_leader],
            ))
            .with_link_part(hide_when(&[
                test_instance("ancestor", "Regiment"),
                test_not_instance("self", "Regimental Leader"),
                test_not_instance("self", "Regimental Hero"),
            ]))
    }

    /// Joins a regiment only with the category `Regimental Option`.
    pub fn troop(name: &str) -> Self {
        TestUnit::new(name).with_link_part(hide_when(&[
            test_instance("ancestor", "Regiment"),
            test_not_instance("self", "Regimental Option"),
        ]))
    }

    pub fn with_option(self, child_id: &str) -> Self {
        self.with_link_part(grant_category("Regimental Option", child_id))
    }

    pub fn with_keyword(self, keyword: &str) -> Self {
        self.with_part(link_category(keyword))
    }

    pub fn with_models(self, count: i32, parts: &[String]) -> Self {
        let name = format!("{} model {}", self.name, self.warscroll_parts.len());
        self.with_part(create_entry(
            "model",
            &name,
            &[create_constraint("min", "parent", count), parts.concat()],
        ))
    }

    pub fn with_part(mut self, xml: String) -> Self {
        self.warscroll_parts.push(xml);
        self
    }

    pub fn with_link_part(mut self, xml: String) -> Self {
        self.link_parts.push(xml);
        self
    }

    fn to_xml(&self) -> String {
        let name = &self.name;
        let warscroll = self.warscroll_parts.concat();
        let link = create_link(&format!("{name} link"), name, &self.link_parts);
        format!(
            r#"{link}<sharedSelectionEntries><selectionEntry type="unit" id="{name}" name="{name}">
                {warscroll}</selectionEntry></sharedSelectionEntries>"#
        )
    }
}

/// A hero that accepts every troop.
pub fn create_captain() -> TestUnit {
    TestUnit::hero("Captain").with_option("ORDER")
}

pub fn create_catalogue(name: &str, units: &[TestUnit], parts: &[String]) -> SourceFile {
    let body = parts.concat() + &units.iter().map(TestUnit::to_xml).collect::<String>();
    SourceFile {
        name: format!("{name}.cat"),
        text: format!(r#"<catalogue id="{name}" name="{name}">{body}</catalogue>"#),
    }
}

pub fn create_source(catalogues: &[SourceFile]) -> SourceFiles {
    let game_system = SourceFile {
        name: "Test System.gst".to_owned(),
        text: include_str!("../fixtures/source/Test System.gst").to_owned(),
    };
    SourceFiles {
        files: [&[game_system], catalogues].concat(),
        ..SourceFiles::default()
    }
}

pub fn get_fixture_directory() -> PathBuf {
    PathBuf::from(env!("CARGO_MANIFEST_DIR")).join("tests/fixtures/source")
}

pub fn compile_catalogues(catalogues: &[SourceFile]) -> Compilation {
    compile_with_corrections(&create_source(catalogues), &[]).unwrap()
}

pub fn compile_army(units: &[TestUnit]) -> Army {
    let compilation = compile_catalogues(&[create_catalogue(FACTION, units, &[])]);
    compilation.snapshot.factions[0].armies[0].clone()
}

pub fn find_unit<'a>(army: &'a Army, name: &str) -> &'a ArmyUnit {
    army.units.iter().find(|unit| unit.name == name).unwrap()
}

pub fn list_names(unit_ids: &[String]) -> Vec<&str> {
    unit_ids
        .iter()
        .map(|id| id.trim_end_matches(" link"))
        .collect()
}

pub fn list_members<'a>(army: &'a Army, leader: &str) -> Vec<&'a str> {
    let options = find_unit(army, leader).regiment_options.as_ref().unwrap();
    list_names(&options.allowed_unit_ids)
}

pub fn list_limits<'a>(army: &'a Army, leader: &str) -> Vec<(u32, Vec<&'a str>)> {
    let options = find_unit(army, leader).regiment_options.as_ref().unwrap();
    options
        .limits
        .iter()
        .map(|limit| (limit.max, list_names(&limit.unit_ids)))
        .collect()
}
