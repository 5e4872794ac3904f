//! Repairs the compiled content where the source departs from the game's rules.

mod allowance;
mod field;
mod inheritance;
mod ratio;

use itertools::Itertools;
use serde::Deserialize;

use self::allowance::{AllowanceChange, align_variants};
use self::field::{ArmyFieldChange, OptionFieldChange, UnitFieldChange, WarscrollFieldChange};
use self::inheritance::inherit_regiment_options;
use self::ratio::{RatioChange, index_keywords};
use crate::snapshot::Army;
use crate::supplement::{SourceContent, parse_data_file};

/// `Err` explains why a correction does not match the source.
type Outcome<T = ()> = Result<T, String>;

#[derive(Debug, Deserialize)]
pub struct Correction {
    /// The official rule or other evidence. It also identifies the correction in a warning.
    reason: String,
    #[serde(flatten)]
    change: Change,
}

#[derive(Debug, Deserialize)]
#[serde(tag = "kind", rename_all = "camelCase")]
enum Change {
    RegimentOption(AllowanceChange),
    ArmyField(ArmyFieldChange),
    UnitField(UnitFieldChange),
    WarscrollField(WarscrollFieldChange),
    Ratios(RatioChange),
    OptionField(OptionFieldChange),
}

/// Returns the corrections in `data/corrections`, in the order in which they apply.
pub fn load_corrections() -> Vec<Correction> {
    let files: [Vec<Correction>; 4] = [
        parse_data_file!("corrections/points.json"),
        parse_data_file!("corrections/units.json"),
        parse_data_file!("corrections/regiment-options.json"),
        parse_data_file!("corrections/ratios.json"),
    ];
    files.into_iter().flatten().collect()
}

/// Returns a warning for each correction that was skipped.
pub fn correct_content(content: &mut SourceContent, corrections: &[Correction]) -> Vec<String> {
    let source_armies: Vec<_> = content
        .factions
        .iter()
        .map(|faction| faction.armies[0].clone())
        .collect();
    let (main_corrections, other_corrections): (Vec<_>, Vec<_>) =
        corrections.iter().partition(|correction| {
            source_armies
                .iter()
                .any(|army| Some(&army.name) == correction.change.army_name())
        });

    let mut warnings = apply_corrections(content, &main_corrections);
    inherit_regiment_options(&mut content.factions, &source_armies);
    warnings.extend(apply_corrections(content, &other_corrections));
    list_armies(content).for_each(align_variants);
    warnings
}

fn apply_corrections(content: &mut SourceContent, corrections: &[&Correction]) -> Vec<String> {
    let warnings = corrections.iter().filter_map(|correction| {
        let mismatch = correction.change.apply(content).err()?;
        Some(format!(
            "skipped the correction {:?}: {mismatch}",
            correction.reason
        ))
    });
    warnings.collect()
}

impl Change {
    fn army_name(&self) -> Option<&String> {
        match self {
            Change::RegimentOption(change) => Some(&change.army),
            Change::ArmyField(change) => Some(&change.army),
            Change::UnitField(change) => Some(&change.army),
            Change::Ratios(change) => Some(&change.army),
            Change::WarscrollField(_) | Change::OptionField(_) => None,
        }
    }

    fn apply(&self, content: &mut SourceContent) -> Outcome {
        match self {
            Change::RegimentOption(change) => {
                update_armies(content, &change.army, |army| change.apply(army))
            }
            Change::UnitField(change) => {
                update_armies(content, &change.army, |army| change.apply(army))
            }
            Change::ArmyField(change) => {
                update_armies(content, &change.army, |army| change.apply(army))
            }
            Change::Ratios(change) => {
                let keywords = index_keywords(content);
                update_armies(content, &change.army, |army| change.apply(army, &keywords))
            }
            Change::WarscrollField(change) => change.apply(content),
            Change::OptionField(change) => change.apply(content),
        }
    }
}

/// Several factions can offer an Army of Renown with the same `name`.
fn update_armies(
    content: &mut SourceContent,
    name: &str,
    update: impl Fn(&mut Army) -> Outcome,
) -> Outcome {
    let outcomes: Vec<_> = list_armies(content)
        .filter(|army| army.name == name)
        .map(update)
        .collect();
    if outcomes.is_empty() {
        return Err(format!("the source has no army {name}"));
    }
    combine_outcomes(outcomes).map_err(|mismatch| format!("in {name}, {mismatch}"))
}

fn combine_outcomes(outcomes: impl IntoIterator<Item = Outcome>) -> Outcome {
    let mismatches = outcomes
        .into_iter()
        .filter_map(Result::err)
        .unique()
        .join("; ");
    if mismatches.is_empty() {
        Ok(())
    } else {
        Err(mismatches)
    }
}

fn list_armies(content: &mut SourceContent) -> impl Iterator<Item = &mut Army> {
    content
        .factions
        .iter_mut()
        .flat_map(|faction| &mut faction.armies)
}

fn find_unit_index(army: &Army, name: &str) -> Outcome<usize> {
    let index = army.units.iter().position(|unit| unit.name == name);
    index.ok_or_else(|| format!("there is no unit {name}"))
}

fn find_unit_id(army: &Army, name: &str) -> Outcome<String> {
    Ok(army.units[find_unit_index(army, name)?].id.clone())
}
