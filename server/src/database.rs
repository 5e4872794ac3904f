//! The PostgreSQL connection pool and schema.

use std::time::Duration;

use anyhow::Context;
use apalis_postgres::PostgresStorage;
use clap::Args;
use secrecy::{ExposeSecret, SecretString};
use sqlx::{
    ConnectOptions, Connection, PgPool,
    postgres::{PgConnectOptions, PgPoolOptions},
};

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Args)]
pub struct DatabaseConfig {
    /// PostgreSQL address, such as postgres://user:password@host/warhost
    #[arg(long, env, hide_env_values = true)]
    pub database_url: SecretString,

    /// Connections per instance, two of which are held for LISTEN
    #[arg(long, env, default_value_t = 16, value_parser = clap::value_parser!(u32).range(4..))]
    pub database_pool_size: u32,
}

/// Connects to the database and applies pending migrations, the job queue's included.
pub async fn open_pool(config: &DatabaseConfig) -> anyhow::Result<PgPool> {
    let options: PgConnectOptions = config
        .database_url
        .expose_secret()
        .parse()
        .context("DATABASE_URL is not a PostgreSQL address")?;

    // The pool retries a refused connection and then reports only a timeout.
    let probe = options
        .connect()
        .await
        .context("cannot connect to DATABASE_URL")?;
    probe.close().await?;

    let pool = PgPoolOptions::new()
        .max_connections(config.database_pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .connect_lazy_with(options);
    sqlx::migrate!()
        .run(&pool)
        .await
        .context("cannot migrate the database")?;
    PostgresStorage::setup(&pool)
        .await
        .context("cannot migrate the job queue")?;
    Ok(pool)
}
