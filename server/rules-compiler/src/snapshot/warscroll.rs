use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// The rules card of a unit, manifestation or terrain feature.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Warscroll {
    pub id: String,
    /// Null when no faction lists the warscroll.
    pub faction_id: Option<String>,
    pub kind: WarscrollKind,
    pub name: String,
    /// Inches as printed, such as `6"` or `2D6"`.
    pub r#move: Option<String>,
    pub health: Option<u32>,
    pub save: Option<u32>,
    pub control: Option<u32>,
    #[serde(default, skip_serializing_if = "Option::is_none")]
    pub banishment: Option<u32>,
    pub ward_save: Option<u32>,
    /// Models in a unit that is not reinforced. Weapon counts refer to this size.
    pub model_count: u32,
    /// Upper case, such as `HERO` or `WIZARD (2)`.
    pub keywords: Vec<String>,
    pub base_sizes: Vec<String>,
    pub has_champion: bool,
    /// Set when the unit has one champion per this many models instead of exactly one.
    #[serde(default, skip_serializing_if = "Option::is_none")]
    pub models_per_champion: Option<u32>,
    pub weapons: Vec<Weapon>,
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
    pub weapon_options: Vec<WeaponOption>,
    pub abilities: Vec<RuleText>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum WarscrollKind {
    Unit,
    Manifestation,
    Terrain,
}

/// A weapon profile. A null characteristic is set by one of the warscroll's abilities.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Weapon {
    pub name: String,
    pub ranged: bool,
    /// Inches.
    #[serde(default, skip_serializing_if = "Option::is_none")]
    pub range: Option<u32>,
    /// An integer or a dice expression such as `2D6+3`.
    pub attacks: String,
    pub hit: u32,
    pub wound: Option<u32>,
    pub rend: Option<u32>,
    pub damage: Option<String>,
    /// Normalized spellings, such as `Crit (Mortal)` or `Anti-Monster (+1 Rend)`.
    pub abilities: Vec<String>,
    /// Copies in a unit of `modelCount` models with no weapon option chosen.
    pub default_count: u32,
    /// True when the unit has a champion, but that model never carries this weapon.
    #[serde(default, skip_serializing_if = "std::ops::Not::not")]
    pub excludes_champion: bool,
}

/// A departure from a warscroll's default weapons. No weapon's count may fall below zero.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WeaponOption {
    pub id: String,
    pub name: String,
    /// Times that a unit of `modelCount` models can take the option.
    pub max_count: u32,
    /// Indexes into `weapons` that gain one copy each time the option is taken.
    pub added_weapon_indexes: Vec<usize>,
    /// Indexes into `weapons` that lose one copy each time the option is taken.
    pub replaced_weapon_indexes: Vec<usize>,
}

/// An ability. `declare` and `body` use the toggles `**bold**`, `*italic*` and `^^keyword^^`.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RuleText {
    pub title: String,
    /// `passive`, `activated`, `spell`, `prayer`, `command`, or a faction's own kind in lower case.
    pub kind: String,
    /// Free text without markup, such as `Once Per Turn (Army), Your Hero Phase`.
    #[serde(default, skip_serializing_if = "Option::is_none")]
    pub timing: Option<String>,
    #[serde(default, skip_serializing_if = "Option::is_none")]
    pub declare: Option<String>,
    pub body: String,
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
    pub keywords: Vec<String>,
    /// Casting value, chanting value or points to spend, according to `kind`.
    #[serde(default, skip_serializing_if = "Option::is_none")]
    pub cost: Option<u32>,
    /// Who can use the ability, or what unlocks it.
    #[serde(default, skip_serializing_if = "Option::is_none")]
    pub requirement: Option<String>,
    #[serde(default, skip_serializing_if = "Option::is_none")]
    pub color: Option<PhaseColor>,
}

/// The colour of an ability, named after the phase that it denotes.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum PhaseColor {
    Start,
    Hero,
    Movement,
    Shooting,
    Charge,
    Combat,
    End,
    Passive,
}
