use std::{ops::Deref, sync::Arc};

use sqlx::PgPool;
use tokio_util::{sync::CancellationToken, task::TaskTracker};

use crate::{
    Config,
    auth::{PasswordHasher, TokenKeys},
    entitlements::PurchaseVerifier,
    live::ChangeHub,
    mail::Mailer,
    photos::PhotoStore,
};

/// The external systems that the server uses. Each entry point chooses the implementations.
pub struct Services {
    pub mailer: Box<dyn Mailer>,
    pub photo_store: Box<dyn PhotoStore>,
    pub purchase_verifier: Box<dyn PurchaseVerifier>,
}

/// Everything that handlers and jobs share. Cloning it copies one pointer.
#[derive(Clone)]
pub struct AppState(Arc<SharedState>);

pub struct SharedState {
    pub(crate) config: Config,
    pub(crate) pool: PgPool,
    pub(crate) services: Services,
    pub(crate) token_keys: TokenKeys,
    pub(crate) password_hasher: PasswordHasher,
    pub(crate) change_hub: ChangeHub,
    /// Cancelled when the server starts to shut down.
    pub(crate) shutdown: CancellationToken,
    /// Tasks that a graceful shutdown waits for.
    pub(crate) tasks: TaskTracker,
}

impl AppState {
    /// Fails if `config.jwt_secret` is too short.
    pub fn new(config: Config, pool: PgPool, services: Services) -> anyhow::Result<Self> {
        Ok(Self(Arc::new(SharedState {
            token_keys: TokenKeys::new(&config.jwt_secret)?,
            password_hasher: PasswordHasher::default(),
            change_hub: ChangeHub::default(),
            shutdown: CancellationToken::new(),
            tasks: TaskTracker::new(),
            config,
            pool,
            services,
        })))
    }
}

impl Deref for AppState {
    type Target = SharedState;

    fn deref(&self) -> &SharedState {
        &self.0
    }
}
