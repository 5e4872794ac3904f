use std::fs;
use std::path::Path;
use std::process::{Command, Output};

use rules_compiler::snapshot::RulesSnapshot;

use crate::support::get_fixture_directory;

/// Returns the process output, and the snapshot if the command wrote one.
fn run_compiler(subcommand: &str, source: Option<&Path>) -> (Output, Option<RulesSnapshot>) {
    let output_directory = tempfile::tempdir().unwrap();
    let output_file = output_directory.path().join("snapshot.json");
    let mut command = Command::new(env!("CARGO_BIN_EXE_rules-compiler"));
    let output = command
        .arg(subcommand)
        .args(source)
        .arg(&output_file)
        .output()
        .unwrap();
    let json = fs::read(output_file).ok();
    (
        output,
        json.map(|json| serde_json::from_slice(&json).unwrap()),
    )
}

#[test]
fn build_writes_the_snapshot() {
    let (_, snapshot) = run_compiler("build", Some(&get_fixture_directory()));

    assert_eq!(snapshot.unwrap().factions[0].name, "Marsh Watch");
}

#[test]
fn build_prints_the_counts() {
    let (output, _) = run_compiler("build", Some(&get_fixture_directory()));

    assert!(String::from_utf8_lossy(&output.stdout).contains("units: 2"));
}

#[test]
fn build_prints_the_skipped_corrections() {
    let (output, _) = run_compiler("build", Some(&get_fixture_directory()));

    assert!(String::from_utf8_lossy(&output.stderr).contains("warning: skipped the correction"));
}

#[test]
fn build_fails_and_writes_nothing_for_an_empty_source() {
    let source = tempfile::tempdir().unwrap();

    let (output, snapshot) = run_compiler("build", Some(source.path()));

    assert_eq!((output.status.code(), snapshot), (Some(1), None));
}

#[test]
fn sample_writes_the_sample_snapshot() {
    assert!(run_compiler("sample", None).1.unwrap().is_sample);
}
