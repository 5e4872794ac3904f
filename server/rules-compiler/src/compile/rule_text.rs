//! Reads ability profiles and rules.

use super::text::{clean_name, clean_prose, parse_number, split_list, strip_markup};
use crate::battlescribe::{ElementKind, Entry, Roster};
use crate::error::Result;
use crate::snapshot::{PhaseColor, RuleText};

const COST_FIELDS: [&str; 5] = [
    "Casting Value",
    "Chanting Value",
    "Cost",
    "Blood Tithe Points",
    "Fate Points",
];
const UNNAMED_RULE_TITLE: &str = "Note";

/// Returns the visible abilities and rules that are direct children of `owner`.
pub fn read_rules<'a>(roster: &Roster<'a>, owner: Entry<'a>) -> Result<Vec<RuleText>> {
    owner
        .children()
        .filter_map(|child| Some((child, get_rule_kind(child)?)))
        .filter(|&(child, _)| !roster.evaluate_candidate(Roster::ROOT, child).is_hidden)
        .map(|(child, kind)| read_rule(child, kind))
        .collect()
}

/// Returns the effect of an ability or the description of a rule.
pub fn read_body(entry: Entry) -> String {
    let text = entry
        .target
        .get_field("Effect")
        .or(entry.target.get_field("description"));
    clean_prose(text.unwrap_or_default())
}

fn get_rule_kind(entry: Entry<'_>) -> Option<&str> {
    match entry.kind() {
        ElementKind::Rule => Some("Passive"),
        _ => entry
            .target
            .type_name
            .strip_prefix("Ability (")?
            .strip_suffix(')'),
    }
}

fn read_rule(entry: Entry, kind: &str) -> Result<RuleText> {
    let get_field = |name| entry.target.get_field(name).filter(|&text| text != "-");
    let cost_field = COST_FIELDS
        .into_iter()
        .find(|&name| get_field(name).is_some());
    Ok(RuleText {
        title: match entry.name() {
            "" => UNNAMED_RULE_TITLE.to_owned(),
            name => clean_name(name),
        },
        kind: kind.to_lowercase(),
        timing: get_field("Timing").map(strip_markup),
        declare: get_field("Declare").map(clean_prose),
        body: read_body(entry),
        keywords: split_list(get_field("Keywords"))
            .iter()
            .map(|keyword| keyword.to_uppercase())
            .collect(),
        cost: cost_field.map_or(Ok(None), |name| parse_number(entry, name))?,
        requirement: get_field("Unlock Condition")
            .or(get_field("Used By"))
            .map(strip_markup),
        color: get_field("Color").and_then(parse_color),
    })
}

/// Returns `None` for a misspelled colour, which leaves the app to derive one from the timing.
fn parse_color(name: &str) -> Option<PhaseColor> {
    match name {
        "Black" => Some(PhaseColor::Start),
        "Yellow" => Some(PhaseColor::Hero),
        "Gray" | "Grey" => Some(PhaseColor::Movement),
        "Blue" => Some(PhaseColor::Shooting),
        "Orange" => Some(PhaseColor::Charge),
        "Red" => Some(PhaseColor::Combat),
        "Purple" => Some(PhaseColor::End),
        "Green" => Some(PhaseColor::Passive),
        _ => None,
    }
}
