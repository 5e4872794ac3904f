//! Creates the databases of development, tests and benchmarks.

use std::time::Duration;

use anyhow::{anyhow, bail};
use clap::Args;
use sqlx::{Postgres, migrate::MigrateDatabase};
use tokio::time::timeout;
use url::Url;

/// Tried in order when `DATABASE_URL` is not set.
const LOCAL_DATABASE_URLS: [&str; 3] = [
    // Docker, Postgres.app and any installation that trusts local connections.
    "postgres://postgres:postgres@localhost/warhost_dev",
    // Homebrew, where the role is named after the operating system's user.
    "postgres://localhost/warhost_dev",
    // Linux packages, which authenticate that user through the Unix socket.
    "postgres:///warhost_dev",
];
const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Args)]
pub struct CreateDatabaseArguments {
    /// Defaults to the database warhost_dev of a local PostgreSQL installation
    #[arg(long, env, hide_env_values = true)]
    database_url: Option<Url>,
    /// Replaces the database name in that address
    #[arg(long)]
    name: Option<String>,
    /// Drop the named database first
    #[arg(long, requires = "name")]
    reset: bool,
}

pub async fn create_database(arguments: CreateDatabaseArguments) -> anyhow::Result<Url> {
    let mut url = find_reachable_url(arguments.database_url).await?;
    if let Some(name) = &arguments.name {
        url.set_path(&format!("/{name}"));
    }
    if arguments.reset {
        Postgres::force_drop_database(url.as_str()).await?;
    }
    if !Postgres::database_exists(url.as_str()).await? {
        Postgres::create_database(url.as_str()).await?;
    }
    Ok(url)
}

async fn find_reachable_url(configured_url: Option<Url>) -> anyhow::Result<Url> {
    let candidates = match configured_url {
        Some(url) => vec![url],
        None => LOCAL_DATABASE_URLS
            .into_iter()
            .map(Url::parse)
            .collect::<Result<_, _>>()?,
    };
    let mut errors = Vec::new();
    for url in candidates {
        match timeout(CONNECT_TIMEOUT, Postgres::database_exists(url.as_str())).await {
            Ok(Ok(_)) => return Ok(url),
            Ok(Err(error)) => errors.push(anyhow!(error)),
            Err(error) => errors.push(anyhow!(error)),
        }
    }
    bail!(
        "cannot connect to PostgreSQL ({}). Start it, or set DATABASE_URL to an address such as \
         postgres://user:password@localhost/warhost_dev",
        errors[0]
    )
}
