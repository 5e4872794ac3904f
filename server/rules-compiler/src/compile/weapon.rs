//! Reads weapon profiles.

use std::sync::LazyLock;

use itertools::Itertools;
use regex::Regex;

use super::text::{clean_name, parse_number, split_list};
use crate::battlescribe::Entry;
use crate::error::Result;
use crate::snapshot::Weapon;

const CORE_ABILITIES: [&str; 6] = [
    "Charge (+1 Damage)",
    "Companion",
    "Crit (2 Hits)",
    "Crit (Auto-wound)",
    "Crit (Mortal)",
    "Shoot in Combat",
];

static DICE_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^([0-9]+|[0-9]*D[36](\+[0-9]+)?)$").expect("the pattern is valid")
});
static ANTI_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^(?:anti|anit)-([a-z -]+?)(?: ?\(?\+([0-9]) rend\)?)?$")
        .expect("the pattern is valid")
});

pub fn is_weapon(entry: &Entry) -> bool {
    matches!(
        entry.target.type_name.as_str(),
        "Melee Weapon" | "Ranged Weapon"
    )
}

/// Reads the characteristics of `profile`. The loadout sets the count afterwards.
pub fn read_weapon(profile: Entry) -> Result<Weapon> {
    // "See ... ability" is printed across the last three columns.
    let refers_to_ability = profile
        .target
        .get_field("Wnd")
        .is_some_and(|text| text.contains("See"));
    let (wound, rend, damage) = if refers_to_ability {
        (None, None, None)
    } else {
        (
            Some(require_number(profile, "Wnd")?),
            Some(parse_number(profile, "Rnd")?.unwrap_or(0)),
            Some(parse_dice(profile, "Dmg")?),
        )
    };
    let abilities = split_list(profile.target.get_field("Ability"));
    Ok(Weapon {
        name: clean_name(profile.name()),
        ranged: profile.target.type_name == "Ranged Weapon",
        range: parse_number(profile, "Rng")?,
        attacks: parse_dice(profile, "Atk")?,
        hit: require_number(profile, "Hit")?,
        wound,
        rend,
        damage,
        abilities: abilities
            .iter()
            .map(|ability| normalize_weapon_ability(ability))
            .collect(),
        default_count: 0,
        excludes_champion: false,
    })
}

/// Returns the canonical spelling of `ability`, which must be free of markup.
pub fn normalize_weapon_ability(ability: &str) -> String {
    if let Some(captures) = ANTI_PATTERN.captures(&ability.to_lowercase()) {
        let target = match &captures[1] {
            "charge" => "charge".to_owned(),
            keyword => capitalize_words(keyword),
        };
        let bonus = captures.get(2).map_or("1", |bonus| bonus.as_str());
        return format!("Anti-{target} (+{bonus} Rend)");
    }
    let to_key = |text: &str| text.to_lowercase().replace([' ', '(', ')'], "");
    let canonical = CORE_ABILITIES
        .into_iter()
        .find(|core| to_key(core) == to_key(ability));
    canonical.unwrap_or(ability).to_owned()
}

/// `text` must be ASCII.
fn capitalize_words(text: &str) -> String {
    text.split_whitespace()
        .map(|word| word[..1].to_uppercase() + &word[1..])
        .join(" ")
}

fn require_number(profile: Entry, field: &str) -> Result<u32> {
    parse_number(profile, field)?.ok_or_else(|| profile.build_error(format!("{field} is missing")))
}

fn parse_dice(profile: Entry, field: &str) -> Result<String> {
    let text = profile.target.get_field(field).unwrap_or_default();
    let expression = text.split_whitespace().join("").to_uppercase();
    if !DICE_PATTERN.is_match(&expression) {
        return Err(profile.build_error(format!(
            "{field} must be a number or dice expression, found {text:?}"
        )));
    }
    Ok(expression)
}
