//! Compiles community BattleScribe files into the rules snapshot that the app reads.

mod battlescribe;
mod check;
mod compile;
mod corrections;
mod error;
mod source;

pub mod sample;
pub mod snapshot;
pub mod supplement;

pub use check::{MAX_PART_BYTES, MAX_SNAPSHOT_BYTES, check_snapshot};
pub use compile::{Compilation, compile_snapshot, compile_with_corrections};
pub use corrections::Correction;
pub use error::CompileError;
pub use source::{
    MAX_SOURCE_BYTES, MAX_SOURCE_FILE_COUNT, SourceFile, SourceFiles, read_archive, read_source,
};
