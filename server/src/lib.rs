//! Warhost's HTTP API. An entry point builds an [`AppState`] from a [`Config`] and its
//! [`Services`], and passes it to [`serve`].

mod account;
mod auth;
mod client_address;
pub mod config;
pub mod database;
pub mod entitlements;
mod error;
mod health;
pub mod jobs;
mod live;
pub mod mail;
mod pages;
pub mod photos;
mod rate_limit;
mod router;
pub mod rules;
mod server;
mod shares;
mod state;
mod sync;
mod timestamp;

pub use config::Config;
pub use router::{build_openapi, build_router};
pub use server::{listen_for_termination, serve};
pub use state::{AppState, Services};

/// glibc's allocator retains the 19 MiB blocks of password hashing, which adds up to over 1 GB.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;
