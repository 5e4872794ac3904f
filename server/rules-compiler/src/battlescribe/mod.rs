//! Parses BattleScribe files and evaluates their modifiers. Nothing here is specific to one game.

mod database;
mod element;
mod evaluate;
mod logic;
mod parse;
mod parse_element;
mod parse_logic;
mod roster;

pub use database::{Database, Entry};
pub use element::{ElementKind, Id};
pub use evaluate::State;
pub use logic::{Bound, Constraint, Modifier, Scope};
pub use parse::parse_source;
pub use roster::{Node, Roster};
