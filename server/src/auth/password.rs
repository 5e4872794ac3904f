//! Argon2id password hashing.

use std::{ops::RangeInclusive, sync::Arc};

use anyhow::Context;
use argon2::{
    Argon2,
    password_hash::{PasswordHasher as _, PasswordVerifier, phc::PasswordHash},
};
use secrecy::{ExposeSecret, SecretString};
use tokio::{sync::Semaphore, task::spawn_blocking};

use super::EmailAddress;
use crate::{
    AppState,
    error::{ApiError, ApiResult},
    rate_limit::RateLimit,
};

const PASSWORD_LENGTH_RANGE: RangeInclusive<usize> = 8..=128;
/// Each hash allocates 19 MiB.
const MAX_CONCURRENT_HASHES: usize = 4;

pub struct PasswordHasher {
    permits: Arc<Semaphore>,
}

impl Default for PasswordHasher {
    fn default() -> Self {
        Self {
            permits: Arc::new(Semaphore::new(MAX_CONCURRENT_HASHES)),
        }
    }
}

impl PasswordHasher {
    /// Checks the length of a new password and returns its hash as a PHC string.
    pub async fn hash_new_password(&self, password: SecretString) -> ApiResult<String> {
        if !PASSWORD_LENGTH_RANGE.contains(&password.expose_secret().chars().count()) {
            return Err(ApiError::InvalidPassword);
        }
        Ok(self.run_blocking(move || hash_password(&password)).await?)
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> anyhow::Result<T> + Send + 'static,
    ) -> anyhow::Result<T> {
        // The thread owns the permit, because it keeps running if the request is cancelled.
        let permit = Arc::clone(&self.permits).acquire_owned().await?;
        spawn_blocking(move || {
            let _permit = permit;
            task()
        })
        .await?
    }
}

/// Returns whether `password` matches `stored_hash`. A mismatch counts towards the rate limit of
/// `email`; counting before hashing makes the limit hold for concurrent attempts.
pub async fn check_password(
    state: &AppState,
    email: &EmailAddress,
    password: SecretString,
    stored_hash: Option<String>,
) -> ApiResult<bool> {
    let failure_limit = RateLimit::LoginFailures(email);
    failure_limit.consume(state).await?;
    let verify = move || verify_password(&password, stored_hash.as_deref());
    let is_correct = state.password_hasher.run_blocking(verify).await?;
    if is_correct {
        failure_limit.refund(state).await?;
    }
    Ok(is_correct)
}

fn hash_password(password: &SecretString) -> anyhow::Result<String> {
    let hash = Argon2::default().hash_password(password.expose_secret().as_bytes())?;
    Ok(hash.to_string())
}

fn verify_password(password: &SecretString, stored_hash: Option<&str>) -> anyhow::Result<bool> {
    let Some(stored_hash) = stored_hash else {
        // Takes as long as a verification, so that timing does not reveal a missing password.
        hash_password(password)?;
        return Ok(false);
    };
    let hash = PasswordHash::new(stored_hash).context("users.password_hash is not a PHC string")?;
    Ok(Argon2::default()
        .verify_password(password.expose_secret().as_bytes(), &hash)
        .is_ok())
}
