use std::fs::{self, File};
use std::io::{Read, Write};

use flate2::Compression;
use flate2::write::GzEncoder;
use rules_compiler::{
    CompileError, MAX_SOURCE_BYTES, MAX_SOURCE_FILE_COUNT, read_archive, read_source,
};

use crate::support::get_fixture_directory;

/// Each file is a path, a modification time in seconds and the content.
fn create_archive(files: &[(&str, u64, &[u8])]) -> Vec<u8> {
    let mut builder = tar::Builder::new(GzEncoder::new(Vec::new(), Compression::fast()));
    for &(path, modified_at, content) in files {
        let mut header = tar::Header::new_gnu();
        header.set_size(content.len() as u64);
        header.set_mtime(modified_at);
        builder.append_data(&mut header, path, content).unwrap();
    }
    builder.into_inner().unwrap().finish().unwrap()
}

#[test]
fn reads_a_directory() {
    assert_eq!(
        read_source(&get_fixture_directory()).unwrap().files.len(),
        2
    );
}

#[test]
fn reads_only_the_rules_files_of_an_archive() {
    let archive = create_archive(&[
        ("top/A.cat", 0, b"<a/>"),
        ("top/._A.cat", 0, b"\xff"),
        ("top/README.md", 0, b""),
    ]);

    let files = read_archive(&archive[..]).unwrap().files;

    assert_eq!(
        files.iter().map(|file| &file.name).collect::<Vec<_>>(),
        ["A.cat"]
    );
}

#[test]
fn dates_an_archive_by_its_newest_rules_file() {
    let archive = create_archive(&[
        ("A.cat", 200, b""),
        ("B.gst", 100, b""),
        ("README.md", 300, b""),
    ]);

    assert_eq!(
        read_archive(&archive[..]).unwrap().modified_at.timestamp(),
        200
    );
}

#[test]
fn names_a_file_that_is_not_utf8() {
    let archive = create_archive(&[("A.cat", 0, b"\xff")]);

    assert!(
        read_archive(&archive[..])
            .unwrap_err()
            .to_string()
            .starts_with("cannot read A.cat")
    );
}

#[test]
fn names_a_missing_path() {
    let error = read_source("no-such-source".as_ref()).unwrap_err();

    assert!(error.to_string().starts_with("cannot read no-such-source"));
}

#[test]
fn rejects_a_truncated_archive() {
    let archive = create_archive(&[("A.cat", 0, b"<a/>")]);

    let result = read_archive(archive.take(archive.len() as u64 - 4));

    assert!(matches!(result, Err(CompileError::Read { .. })));
}

#[test]
fn rejects_an_oversized_archive_entry_before_inflating_it() {
    let mut header = tar::Header::new_gnu();
    header.set_path("A.cat").unwrap();
    header.set_size(MAX_SOURCE_BYTES + 1);
    header.set_cksum();
    let mut encoder = GzEncoder::new(Vec::new(), Compression::fast());
    encoder.write_all(header.as_bytes()).unwrap();

    let result = read_archive(&encoder.finish().unwrap()[..]);

    assert!(matches!(result, Err(CompileError::SourceTooLarge { .. })));
}

#[test]
fn rejects_an_oversized_directory() {
    let directory = tempfile::tempdir().unwrap();
    let file = File::create(directory.path().join("A.cat")).unwrap();
    file.set_len(MAX_SOURCE_BYTES + 1).unwrap();

    assert!(matches!(
        read_source(directory.path()),
        Err(CompileError::SourceTooLarge { .. })
    ));
}

#[test]
fn rejects_too_many_files() {
    let archive = create_archive(&vec![("A.cat", 0, &b""[..]); MAX_SOURCE_FILE_COUNT + 1]);

    assert!(matches!(
        read_archive(&archive[..]),
        Err(CompileError::SourceTooLarge { .. })
    ));
}

#[test]
fn names_a_file_that_is_not_an_archive() {
    let error = read_source(&get_fixture_directory().join("Marsh Watch.cat")).unwrap_err();

    assert!(
        error
            .to_string()
            .contains("Marsh Watch.cat as a .tar.gz archive")
    );
}

#[test]
fn names_a_directory_without_rules_files() {
    let directory = tempfile::tempdir().unwrap();

    let error = read_source(directory.path()).unwrap_err();

    let expected = format!("{} contains no .gst", directory.path().display());
    assert!(error.to_string().starts_with(&expected));
}

#[test]
fn reads_only_the_rules_files_of_a_directory() {
    let directory = tempfile::tempdir().unwrap();
    fs::create_dir(directory.path().join(".git")).unwrap();
    for name in ["A.cat", "._A.cat", ".git/B.cat"] {
        fs::write(directory.path().join(name), "<a/>").unwrap();
    }

    assert_eq!(read_source(directory.path()).unwrap().files.len(), 1);
}
