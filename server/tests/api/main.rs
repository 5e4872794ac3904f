//! Tests of the server over HTTP. `#[sqlx::test]` gives each one its own database on the PostgreSQL
//! server at `DATABASE_URL`.

mod auth;
mod deletion;
mod entitlements;
mod errors;
mod executable;
mod failover;
mod isolation;
mod live;
mod mail;
mod pages;
mod photo_store;
mod photos;
mod rules;
mod shares;
mod support;
mod sync;
