//! Compiles community BattleScribe files into the rules snapshot that the app reads.

pub mod sample;
pub mod snapshot;
pub mod supplement;
