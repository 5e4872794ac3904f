use std::time::Duration;

use anyhow::anyhow;
use async_trait::async_trait;
use chrono::{DateTime, Utc};
use clap::Args;
use reqwest::{RequestBuilder, StatusCode};
use serde::{Deserialize, de::DeserializeOwned};
use url::Url;
use utoipa::ToSchema;

use super::{
    app_store::{AppStoreClient, AppStoreConfig},
    google_play::{GooglePlayClient, GooglePlayConfig},
};

/// Shorter than the app's own timeout, so that the app receives `storeUnavailable`.
const STORE_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Debug, Clone, Copy, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "purchase_store", rename_all = "snake_case")]
pub enum PurchaseStore {
    AppStore,
    GooglePlay,
}

#[derive(Debug, Clone, Copy, PartialEq, sqlx::Type)]
#[sqlx(type_name = "entitlement_status", rename_all = "snake_case")]
pub enum EntitlementStatus {
    Active,
    Grace,
    Expired,
}

/// A subscription to the premium product, as its store reports it now.
#[derive(Debug, Clone, PartialEq)]
pub struct VerifiedPurchase {
    /// Identifies the subscription across renewals.
    pub transaction_id: String,
    pub status: EntitlementStatus,
    /// The end of the paid period or, with status `Grace`, of the grace period.
    pub expires_at: DateTime<Utc>,
    pub is_sandbox: bool,
    /// The subscription that this one replaced, which no longer gives access.
    pub replaced_transaction_id: Option<String>,
}

#[derive(Debug, thiserror::Error)]
pub enum VerificationError {
    #[error("invalid purchase: {0}")]
    Invalid(String),
    #[error("store unavailable")]
    Unavailable(#[from] anyhow::Error),
}

impl From<reqwest::Error> for VerificationError {
    /// Drops the URL, which contains the purchase token.
    fn from(error: reqwest::Error) -> Self {
        Self::Unavailable(error.without_url().into())
    }
}

#[async_trait]
pub trait PurchaseVerifier: Send + Sync {
    async fn verify_purchase(
        &self,
        store: PurchaseStore,
        purchase_token: &str,
    ) -> Result<VerifiedPurchase, VerificationError>;
}

/// A store that is not configured grants nothing.
#[derive(Args)]
pub struct StoreConfig {
    #[command(flatten)]
    pub app_store: Option<AppStoreConfig>,
    #[command(flatten)]
    pub google_play: Option<GooglePlayConfig>,
}

/// Verifies purchases with the App Store and Google Play.
pub struct StoreVerifier {
    app_store: Option<AppStoreClient>,
    google_play: Option<GooglePlayClient>,
}

impl StoreVerifier {
    /// Fails if a key or certificate file is missing or malformed.
    pub fn new(config: &StoreConfig) -> anyhow::Result<Self> {
        let http_client = reqwest::Client::builder().timeout(STORE_TIMEOUT).build()?;
        let app_store = config
            .app_store
            .as_ref()
            .map(|config| AppStoreClient::new(config, http_client.clone()));
        let google_play = config
            .google_play
            .as_ref()
            .map(|config| GooglePlayClient::new(config, http_client));
        Ok(Self {
            app_store: app_store.transpose()?,
            google_play: google_play.transpose()?,
        })
    }
}

#[async_trait]
impl PurchaseVerifier for StoreVerifier {
    async fn verify_purchase(
        &self,
        store: PurchaseStore,
        purchase_token: &str,
    ) -> Result<VerifiedPurchase, VerificationError> {
        match (store, &self.app_store, &self.google_play) {
            (PurchaseStore::AppStore, Some(client), _) => {
                client.verify_purchase(purchase_token).await
            }
            (PurchaseStore::GooglePlay, _, Some(client)) => {
                client.verify_purchase(purchase_token).await
            }
            _ => Err(VerificationError::Invalid(format!(
                "store {store:?} is not configured"
            ))),
        }
    }
}

/// Sends a subscription lookup. Both stores respond 400, 404 or 410 to an unknown purchase. Any
/// other failure, such as rejected credentials, says nothing about the purchase.
pub(super) async fn fetch_subscription<T: DeserializeOwned>(
    request: RequestBuilder,
) -> Result<T, VerificationError> {
    let response = request.send().await?;
    match response.status() {
        status @ (StatusCode::BAD_REQUEST | StatusCode::NOT_FOUND | StatusCode::GONE) => Err(
            VerificationError::Invalid(format!("the store responded {status}")),
        ),
        _ => Ok(response.error_for_status()?.json().await?),
    }
}

/// Returns `base_url` with `segments` appended, each percent-encoded.
pub(super) fn append_segments(base_url: &Url, segments: &[&str]) -> anyhow::Result<Url> {
    let mut url = base_url.clone();
    url.path_segments_mut()
        .map_err(|()| anyhow!("store API address {base_url} is not an HTTP URL"))?
        .pop_if_empty()
        .extend(segments);
    Ok(url)
}
