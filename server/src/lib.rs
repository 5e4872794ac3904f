//! Warhost's HTTP API.

pub mod sync;
