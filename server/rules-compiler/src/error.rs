use std::io;

/// A reason why a rules source produced no snapshot.
#[derive(Debug, thiserror::Error)]
pub enum CompileError {
    #[error("cannot read {path}: {cause}")]
    Read { path: String, cause: io::Error },

    #[error("{path} contains no .gst or .cat file; subdirectories are not read")]
    NoRulesFiles { path: String },

    #[error("the rules source exceeds the limit of {limit} {unit}")]
    SourceTooLarge { limit: u64, unit: &'static str },

    #[error("the rules source must contain exactly one .gst file, found {count}")]
    GameSystemCount { count: usize },

    #[error("{file_name}: malformed XML: {cause}")]
    MalformedXml {
        file_name: String,
        cause: roxmltree::Error,
    },

    /// `location` names the file, line and element.
    #[error("{location}: {message}")]
    InvalidElement { location: String, message: String },

    #[error("invalid snapshot: {}", .problems.join("; "))]
    InvalidSnapshot { problems: Vec<String> },
}

pub(crate) type Result<T> = std::result::Result<T, CompileError>;
