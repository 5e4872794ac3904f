//! Reads the community files from a directory or a `.tar.gz` archive.

use std::fs::{self, File};
use std::io::{self, Read};
use std::path::Path;

use chrono::{DateTime, SubsecRound, Utc};
use flate2::read::GzDecoder;

use crate::error::{CompileError, Result};

/// Limit on the uncompressed size of a rules source.
pub const MAX_SOURCE_BYTES: u64 = 128 * 1024 * 1024;
/// Limit on the number of `.gst` and `.cat` files in a rules source.
pub const MAX_SOURCE_FILE_COUNT: usize = 2000;

/// The `.gst` and `.cat` files of a rules source.
#[derive(Debug, Clone, Default)]
pub struct SourceFiles {
    pub files: Vec<SourceFile>,
    /// Modification time of the newest file.
    pub modified_at: DateTime<Utc>,
}

#[derive(Debug, Clone)]
pub struct SourceFile {
    pub name: String,
    pub text: String,
}

/// Reads the files directly inside the directory at `path`, or those of the archive at `path`.
pub fn read_source(path: &Path) -> Result<SourceFiles> {
    if path.is_dir() {
        return read_directory(path);
    }
    let file = File::open(path).map_err(|cause| build_read_error(path, cause))?;
    inflate_archive(file, &format!("{} as a .tar.gz archive", path.display()))
}

/// Reads a `.tar.gz` stream in memory, inflating at most [`MAX_SOURCE_BYTES`].
pub fn read_archive(reader: impl Read) -> Result<SourceFiles> {
    inflate_archive(reader, "the .tar.gz archive")
}

/// `label` names the archive in an error.
fn inflate_archive(reader: impl Read, label: &str) -> Result<SourceFiles> {
    let mut inflated = GzDecoder::new(reader).take(MAX_SOURCE_BYTES + 1);
    let result = read_tar(&mut inflated, label);
    if inflated.limit() == 0 {
        return Err(build_size_error());
    }
    result
}

fn read_tar(mut reader: impl Read, label: &str) -> Result<SourceFiles> {
    let to_error = |cause| build_read_error(Path::new(label), cause);
    let mut source = SourceFiles::default();
    let mut archive = tar::Archive::new(&mut reader);
    for entry in archive.entries().map_err(to_error)? {
        let entry = entry.map_err(to_error)?;
        let path = entry.path().map_err(to_error)?.into_owned();
        if entry.header().entry_type().is_file() && is_rules_file(&path) {
            let seconds = entry.header().mtime().map_err(to_error)?.cast_signed();
            let modified_at = DateTime::from_timestamp(seconds, 0).unwrap_or_default();
            source.add_file(&path, entry.size(), modified_at, entry)?;
        }
    }
    // The decoder verifies the gzip checksum only at the end of the stream.
    io::copy(&mut reader, &mut io::sink()).map_err(to_error)?;
    Ok(source)
}

fn read_directory(directory: &Path) -> Result<SourceFiles> {
    let to_directory_error = |cause| build_read_error(directory, cause);
    let mut source = SourceFiles::default();
    for entry in fs::read_dir(directory).map_err(to_directory_error)? {
        let path = entry.map_err(to_directory_error)?.path();
        if path.is_file() && is_rules_file(&path) {
            let to_error = |cause| build_read_error(&path, cause);
            let file = File::open(&path).map_err(to_error)?;
            let metadata = file.metadata().map_err(to_error)?;
            let modified_at = DateTime::<Utc>::from(metadata.modified().map_err(to_error)?);
            source.add_file(&path, metadata.len(), modified_at.trunc_subsecs(0), file)?;
        }
    }
    if source.files.is_empty() {
        let path = directory.display().to_string();
        return Err(CompileError::NoRulesFiles { path });
    }
    Ok(source)
}

impl SourceFiles {
    fn add_file(
        &mut self,
        path: &Path,
        byte_count: u64,
        modified_at: DateTime<Utc>,
        reader: impl Read,
    ) -> Result<()> {
        if self.files.len() == MAX_SOURCE_FILE_COUNT {
            return Err(CompileError::SourceTooLarge {
                limit: MAX_SOURCE_FILE_COUNT as u64,
                unit: "files",
            });
        }
        let read_byte_count: u64 = self.files.iter().map(|file| file.text.len() as u64).sum();
        if read_byte_count.saturating_add(byte_count) > MAX_SOURCE_BYTES {
            return Err(build_size_error());
        }
        self.files.push(SourceFile {
            name: get_file_name(path),
            text: io::read_to_string(reader).map_err(|cause| build_read_error(path, cause))?,
        });
        self.modified_at = self.modified_at.max(modified_at);
        Ok(())
    }
}

/// Dot files are excluded because macOS archives hold a binary `._NAME` beside each file.
fn is_rules_file(path: &Path) -> bool {
    let name = get_file_name(path);
    !name.starts_with('.') && (name.ends_with(".cat") || name.ends_with(".gst"))
}

fn get_file_name(path: &Path) -> String {
    let name = path.file_name().unwrap_or_default();
    name.to_string_lossy().into_owned()
}

fn build_read_error(path: &Path, cause: io::Error) -> CompileError {
    let path = path.display().to_string();
    CompileError::Read { path, cause }
}

fn build_size_error() -> CompileError {
    CompileError::SourceTooLarge {
        limit: MAX_SOURCE_BYTES,
        unit: "uncompressed bytes",
    }
}
