//! Normalizes names, prose and characteristics.

use itertools::Itertools;

use crate::battlescribe::{Entry, State};
use crate::error::Result;

const LEGENDS_SUFFIX: &str = "[LEGENDS]";
/// Prefixes that control the sort order in BattleScribe editors.
const SORT_PREFIXES: [char; 4] = ['þ', '❖', '✦', '۞'];

/// Normalizes spaces and hyphens, and keeps markup and line breaks.
pub fn clean_prose(text: &str) -> String {
    let text = text.trim().replace('\u{2011}', "-");
    text.lines()
        .map(|line| line.split_whitespace().join(" "))
        .join("\n")
}

/// Returns `text` on one line, without markup.
pub fn strip_markup(text: &str) -> String {
    clean_prose(&text.replace(['*', '^'], ""))
        .split_whitespace()
        .join(" ")
}

pub fn clean_name(name: &str) -> String {
    strip_markup(
        &name
            .trim_start_matches(SORT_PREFIXES)
            .replace(LEGENDS_SUFFIX, ""),
    )
}

pub fn has_legends_suffix(name: &str) -> bool {
    name.ends_with(LEGENDS_SUFFIX)
}

/// Splits `Guard (Scourge of Aqshy)` into `Guard` and `Aqshy`.
pub fn split_variant_name(name: &str) -> (&str, Option<&str>) {
    match name
        .strip_suffix(')')
        .and_then(|rest| rest.split_once(" (Scourge of "))
    {
        Some((base_name, variant)) => (base_name, Some(variant)),
        None => (name, None),
    }
}

/// Splits a comma-separated characteristic, in which `-` means none.
pub fn split_list(text: Option<&str>) -> Vec<String> {
    let items = text.unwrap_or_default().split(',').map(strip_markup);
    items
        .filter(|item| !item.is_empty() && item != "-")
        .collect()
}

/// Parses a characteristic such as `3`, `4+` or `12"`. A blank or `-` gives `None`.
pub fn parse_number(profile: Entry, field: &str) -> Result<Option<u32>> {
    let Some(text) = profile.target.get_field(field).filter(|&text| text != "-") else {
        return Ok(None);
    };
    let number = strip_markup(text).trim_end_matches(['+', '"', '”']).parse();
    number
        .map(Some)
        .map_err(|_| profile.build_error(format!("{field} must be a number, found {text:?}")))
}

pub fn read_points(entry: Entry, state: &State) -> Result<u32> {
    let points = state.points;
    u32::try_from(points)
        .map_err(|_| entry.build_error(format!("points must not be negative, found {points}")))
}
