//! Turns the BattleScribe files into the plain tables of a snapshot.

mod army;
mod core_rules;
mod factions;
mod force;
mod game;
mod list_rules;
mod loadout;
mod options;
mod regiment_options;
mod regiments_of_renown;
mod rule_text;
mod text;
mod unit;
mod warscroll;
mod weapon;

use itertools::Itertools;

use self::army::compile_army;
use self::game::Game;
use self::regiments_of_renown::compile_regiments_of_renown;
use self::text::clean_name;
use self::warscroll::list_with_manifestations;
use crate::battlescribe::{Database, ElementKind, parse_source};
use crate::check::check_snapshot;
use crate::corrections::{Correction, correct_content, load_corrections};
use crate::error::Result;
use crate::snapshot::RulesSnapshot;
use crate::source::SourceFiles;
use crate::supplement::{SourceContent, finish_snapshot};

pub(crate) use self::text::split_variant_name;

const SOURCE_CREDIT: &str = "the community files of the BSData contributors";

/// A checked snapshot, with the source defects that did not prevent it.
#[derive(Debug, Clone)]
pub struct Compilation {
    pub snapshot: RulesSnapshot,
    pub warnings: Vec<String>,
}

/// Compiles, corrects and checks a snapshot. This is CPU-bound work that can take seconds.
pub fn compile_snapshot(source: &SourceFiles) -> Result<Compilation> {
    compile_with_corrections(source, &load_corrections())
}

/// Like [`compile_snapshot`], with `corrections` instead of those in `data/corrections`.
pub fn compile_with_corrections(
    source: &SourceFiles,
    corrections: &[Correction],
) -> Result<Compilation> {
    let parsed_source = parse_source(source, |name| name.contains("Path to Glory"))?;
    let mut warnings = parsed_source.warnings.clone();
    let database = Database::new(&parsed_source)?;
    let game = Game::new(&database, &list_season_ids(), &mut warnings)?;

    let mut content = compile_content(&game, source, &mut warnings)?;
    warnings.extend(correct_content(&mut content, corrections));
    let snapshot = finish_snapshot(content);
    check_snapshot(&snapshot)?;
    Ok(Compilation { snapshot, warnings })
}

fn compile_content(
    game: &Game,
    source: &SourceFiles,
    warnings: &mut Vec<String>,
) -> Result<SourceContent> {
    let catalogues = game
        .system
        .database
        .roots()
        .filter(|root| root.kind() == ElementKind::Catalogue);
    let (renown_catalogues, army_catalogues): (Vec<_>, Vec<_>) = catalogues
        .sorted_by_key(|catalogue| catalogue.name())
        .partition(|catalogue| clean_name(catalogue.name()) == "Regiments of Renown");

    let armies: Vec<_> = army_catalogues
        .iter()
        .map(|&catalogue| compile_army(game, catalogue, warnings))
        .try_collect()?;
    let mut regiments = Vec::new();
    for catalogue in renown_catalogues {
        regiments.extend(compile_regiments_of_renown(
            game,
            catalogue,
            &army_catalogues,
        )?);
    }
    let renown_members: Vec<_> = regiments
        .iter()
        .flat_map(|compiled| &compiled.member_entries)
        .flat_map(|&member| list_with_manifestations(member))
        .collect();
    let partition = factions::partition_content(game, &armies, &renown_members)?;

    Ok(SourceContent {
        published_at: source.modified_at,
        is_sample: false,
        source_credit: SOURCE_CREDIT.to_owned(),
        cards_by_season_id: core_rules::read_cards_by_season_id(game)?,
        factions: partition.factions,
        regiments_of_renown: regiments
            .into_iter()
            .map(|compiled| compiled.regiment)
            .collect(),
        shared_warscrolls: partition.shared_warscrolls,
        shared_options: partition.shared_options,
        glossary: core_rules::read_glossary(game),
    })
}

/// Every snapshot, the sample included, has exactly the seasons in `data/seasons`.
fn list_season_ids() -> Vec<String> {
    let seasons = crate::sample::build_sample_snapshot().seasons;
    seasons.into_iter().map(|season| season.id).collect()
}
