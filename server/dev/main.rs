//! The development entry point. It passes stand-ins to the library, and has the commands that the
//! npm scripts need. None of it is part of the production executable.

mod directory_photo_store;
mod fake_purchase_verifier;
mod local_database;

use std::{io, net::SocketAddr, path::PathBuf, process::ExitCode};

use anyhow::Context;
use clap::{Args, Parser};
use rules_compiler::sample::build_sample_snapshot;
use tokio::net::TcpListener;
use tower_http::cors::{AllowHeaders, CorsLayer};
use tracing_subscriber::EnvFilter;
use warhost_server::{
    AppState, Config, Services, build_openapi, build_router,
    database::{DatabaseConfig, open_pool},
    listen_for_termination,
    mail::{SmtpConfig, SmtpMailer},
    rules::publish_snapshot,
    serve,
};

use crate::{
    directory_photo_store::DirectoryPhotoStore,
    fake_purchase_verifier::FakePurchaseVerifier,
    local_database::{CreateDatabaseArguments, create_database},
};

const DEFAULT_LOG_FILTER: &str = "warn,sqlx=error,warhost_server=info,dev_server=info";

#[derive(Parser)]
enum Command {
    /// Publish RULES_SOURCE, or else the sample rules, and serve the API
    Serve(Box<ServeArguments>),
    /// Create a database unless it exists, and print its address
    CreateDatabase(CreateDatabaseArguments),
    /// Print the OpenAPI document
    PrintOpenapi,
    /// Print the sample snapshot
    PrintSampleRules,
}

#[derive(Args)]
struct ServeArguments {
    /// IP address and port to bind
    #[arg(long, env)]
    listen_address: SocketAddr,
    /// Holds the photos in place of an S3 bucket
    #[arg(long, env)]
    photo_directory: PathBuf,
    #[command(flatten)]
    database: DatabaseConfig,
    #[command(flatten)]
    config: Config,
    #[command(flatten)]
    smtp: SmtpConfig,
}

#[tokio::main]
async fn main() -> ExitCode {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
    tracing_subscriber::fmt()
        .with_target(false)
        .with_writer(io::stderr)
        .with_env_filter(filter)
        .init();

    match run_command(Command::parse()).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_command(command: Command) -> anyhow::Result<()> {
    match command {
        Command::Serve(arguments) => run_server(*arguments).await?,
        Command::CreateDatabase(arguments) => println!("{}", create_database(arguments).await?),
        Command::PrintOpenapi => println!("{}", build_openapi().to_pretty_json()?),
        Command::PrintSampleRules => {
            println!("{}", serde_json::to_string(&build_sample_snapshot())?)
        }
    }
    Ok(())
}

async fn run_server(arguments: ServeArguments) -> anyhow::Result<()> {
    let pool = open_pool(&arguments.database).await?;
    let snapshot = match &arguments.config.rules_source {
        Some(source) => source
            .compile_snapshot()
            .await
            .context("cannot compile RULES_SOURCE")?,
        None => build_sample_snapshot(),
    };
    tracing::info!(
        version = snapshot.version,
        is_sample = snapshot.is_sample,
        "publishing rules"
    );
    publish_snapshot(&pool, snapshot).await?;

    let services = Services {
        mailer: Box::new(SmtpMailer::new(&arguments.smtp)?),
        photo_store: Box::new(DirectoryPhotoStore::new(arguments.photo_directory)),
        purchase_verifier: Box::new(FakePurchaseVerifier),
    };
    let state = AppState::new(arguments.config, pool, services)?;
    // The browser preview has another origin. Phones do not enforce CORS.
    let cors = CorsLayer::permissive().allow_headers(AllowHeaders::mirror_request());
    let router = build_router(state.clone()).layer(cors);
    let listener = TcpListener::bind(arguments.listen_address)
        .await
        .with_context(|| format!("cannot bind {}", arguments.listen_address))?;
    Ok(serve(listener, router, state, listen_for_termination()?).await?)
}
