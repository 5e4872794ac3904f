//! Turns the BattleScribe files into the plain tables of a snapshot.

use crate::error::{CompileError, Result};
use crate::snapshot::RulesSnapshot;
use crate::source::SourceFiles;

/// A checked snapshot, with the source defects that did not prevent it.
#[derive(Debug, Clone)]
pub struct Compilation {
    pub snapshot: RulesSnapshot,
    pub warnings: Vec<String>,
}

/// Compiles and checks a snapshot. This is CPU-bound work of several seconds.
pub fn compile_snapshot(source: &SourceFiles) -> Result<Compilation> {
    let problem = format!("compiling {} files is not implemented", source.files.len());
    Err(CompileError::InvalidSnapshot {
        problems: vec![problem],
    })
}
