use std::fs;
use std::path::{Path, PathBuf};
use std::process::ExitCode;

use clap::Parser;
use rules_compiler::sample::build_sample_snapshot;
use rules_compiler::snapshot::RulesSnapshot;
use rules_compiler::{compile_snapshot, read_source};

type Result = std::result::Result<(), Box<dyn std::error::Error>>;

/// Builds Warhost rules snapshots.
#[derive(Parser)]
enum Command {
    /// Compiles community BattleScribe files.
    Build {
        /// A directory or a .tar.gz archive of .gst and .cat files.
        source: PathBuf,
        output_file: PathBuf,
    },
    /// Writes the invented sample rules.
    Sample { output_file: PathBuf },
}

fn main() -> ExitCode {
    match run_command(Command::parse()) {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error}");
            ExitCode::FAILURE
        }
    }
}

fn run_command(command: Command) -> Result {
    match command {
        Command::Build {
            source,
            output_file,
        } => {
            let compilation = compile_snapshot(&read_source(&source)?)?;
            for warning in &compilation.warnings {
                eprintln!("warning: {warning}");
            }
            write_snapshot(&compilation.snapshot, &output_file)
        }
        Command::Sample { output_file } => write_snapshot(&build_sample_snapshot(), &output_file),
    }
}

fn write_snapshot(snapshot: &RulesSnapshot, output_file: &Path) -> Result {
    let json = serde_json::to_vec(snapshot)?;
    let path = output_file.display();
    fs::write(output_file, &json).map_err(|cause| format!("cannot write {path}: {cause}"))?;

    let army_count: usize = snapshot
        .factions
        .iter()
        .map(|faction| faction.armies.len())
        .sum();
    println!(
        "Wrote {path}: version {}, data of {}, {} bytes",
        snapshot.version,
        snapshot.published_at.date_naive(),
        json.len()
    );
    println!(
        "factions: {}, armies: {army_count}, units: {}, Regiments of Renown: {}",
        snapshot.factions.len(),
        snapshot.count_units(),
        snapshot.regiments_of_renown.len()
    );
    Ok(())
}
