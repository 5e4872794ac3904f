//! Compiles small invented BattleScribe sources through the crate's public interface.

mod check;
mod command_line;
mod corrections;
mod factions;
mod list_rules;
mod malformed_input;
mod options;
mod regiments;
mod source;
mod support;
mod units;
mod warscrolls;
mod xml;
