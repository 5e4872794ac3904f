//! Client of the App Store Server API.

use std::{fs, path::PathBuf};

use anyhow::Context;
use chrono::{
    DateTime, TimeDelta, Utc,
    serde::{ts_milliseconds, ts_milliseconds_option},
};
use clap::Args;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use serde::Deserialize;
use serde_json::json;
use url::Url;

use super::{
    APPLICATION_ID, EntitlementStatus, PREMIUM_PRODUCT_ID, VerificationError, VerifiedPurchase,
    apple_signature::AppleSignatureVerifier,
    verifier::{append_segments, fetch_subscription},
};

const API_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(5);
const STATUS_ACTIVE: u8 = 1;
const STATUS_GRACE_PERIOD: u8 = 4;

#[derive(Args, Clone)]
#[group(requires_all = ["issuer_id", "key_id", "private_key_file", "root_certificate_file"])]
pub struct AppStoreConfig {
    /// Issuer ID from App Store Connect
    #[arg(
        long = "app-store-issuer-id",
        env = "APP_STORE_ISSUER_ID",
        required = false
    )]
    pub issuer_id: String,

    /// ID of the In-App Purchase key
    #[arg(long = "app-store-key-id", env = "APP_STORE_KEY_ID", required = false)]
    pub key_id: String,

    /// The In-App Purchase key, a .p8 file
    #[arg(
        long = "app-store-private-key-file",
        env = "APP_STORE_PRIVATE_KEY_FILE",
        required = false
    )]
    pub private_key_file: PathBuf,

    /// Apple Root CA - G3, a DER-encoded .cer file
    #[arg(
        long = "app-store-root-certificate-file",
        env = "APP_STORE_ROOT_CERTIFICATE_FILE",
        required = false
    )]
    pub root_certificate_file: PathBuf,

    /// Address of the App Store Server API
    #[arg(
        long = "app-store-api-url",
        env = "APP_STORE_API_URL",
        default_value = "https://api.storekit.apple.com"
    )]
    pub production_url: Url,

    /// Address of its sandbox
    #[arg(
        long = "app-store-sandbox-api-url",
        env = "APP_STORE_SANDBOX_API_URL",
        default_value = "https://api.storekit-sandbox.apple.com"
    )]
    pub sandbox_url: Url,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Transaction {
    original_transaction_id: String,
    bundle_id: String,
    product_id: String,
    environment: Environment,
    #[serde(with = "ts_milliseconds")]
    expires_date: DateTime<Utc>,
}

#[derive(Deserialize, PartialEq)]
enum Environment {
    Production,
    Sandbox,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct RenewalInfo {
    #[serde(default, with = "ts_milliseconds_option")]
    grace_period_expires_date: Option<DateTime<Utc>>,
}

#[derive(Deserialize)]
struct StatusResponse {
    data: Vec<SubscriptionGroup>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SubscriptionGroup {
    last_transactions: Vec<SubscriptionStatus>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SubscriptionStatus {
    original_transaction_id: String,
    status: u8,
    signed_transaction_info: String,
    signed_renewal_info: String,
}

pub struct AppStoreClient {
    config: AppStoreConfig,
    http_client: reqwest::Client,
    private_key: EncodingKey,
    signature_verifier: AppleSignatureVerifier,
}

impl AppStoreClient {
    pub fn new(config: &AppStoreConfig, http_client: reqwest::Client) -> anyhow::Result<Self> {
        let key_pem =
            fs::read(&config.private_key_file).context("cannot read APP_STORE_PRIVATE_KEY_FILE")?;
        let root_der = fs::read(&config.root_certificate_file)
            .context("cannot read APP_STORE_ROOT_CERTIFICATE_FILE")?;
        let client = Self {
            config: config.clone(),
            http_client,
            private_key: EncodingKey::from_ec_pem(&key_pem)
                .context("APP_STORE_PRIVATE_KEY_FILE is not a PEM-encoded EC key")?,
            signature_verifier: AppleSignatureVerifier::new(&root_der)
                .context("APP_STORE_ROOT_CERTIFICATE_FILE is not a DER-encoded certificate")?,
        };
        client
            .create_api_token()
            .context("APP_STORE_PRIVATE_KEY_FILE is not a P-256 key")?;
        Ok(client)
    }

    /// A signature outlives a refund, so the signed transaction only identifies the subscription.
    /// App Review buys in the sandbox against the production server, so both environments count.
    pub async fn verify_purchase(
        &self,
        signed_transaction: &str,
    ) -> Result<VerifiedPurchase, VerificationError> {
        let submitted = self.decode_transaction(signed_transaction)?;
        let subscription = self.fetch_status(&submitted).await?;
        let latest = self.decode_transaction(&subscription.signed_transaction_info)?;

        let (status, expires_at) = match subscription.status {
            STATUS_ACTIVE => (EntitlementStatus::Active, latest.expires_date),
            STATUS_GRACE_PERIOD => {
                let renewal: RenewalInfo = self
                    .signature_verifier
                    .decode_payload(&subscription.signed_renewal_info)?;
                (
                    EntitlementStatus::Grace,
                    renewal
                        .grace_period_expires_date
                        .unwrap_or(latest.expires_date),
                )
            }
            _ => (EntitlementStatus::Expired, latest.expires_date),
        };
        Ok(VerifiedPurchase {
            transaction_id: submitted.original_transaction_id,
            status,
            expires_at,
            is_sandbox: submitted.environment == Environment::Sandbox,
            replaced_transaction_id: None,
        })
    }

    fn decode_transaction(&self, jws: &str) -> Result<Transaction, VerificationError> {
        let transaction: Transaction = self
            .signature_verifier
            .decode_payload(jws)
            .map_err(|error| VerificationError::Invalid(format!("{error:#}")))?;
        if transaction.bundle_id != APPLICATION_ID || transaction.product_id != PREMIUM_PRODUCT_ID {
            return Err(VerificationError::Invalid(format!(
                "expected product {PREMIUM_PRODUCT_ID} of {APPLICATION_ID}, received {} of {}",
                transaction.product_id, transaction.bundle_id
            )));
        }
        Ok(transaction)
    }

    async fn fetch_status(
        &self,
        transaction: &Transaction,
    ) -> Result<SubscriptionStatus, VerificationError> {
        let id = &transaction.original_transaction_id;
        let base_url = match transaction.environment {
            Environment::Production => &self.config.production_url,
            Environment::Sandbox => &self.config.sandbox_url,
        };
        let url = append_segments(base_url, &["inApps", "v1", "subscriptions", id])?;
        let request = self
            .http_client
            .get(url)
            .bearer_auth(self.create_api_token()?);
        let response: StatusResponse = fetch_subscription(request).await?;
        response
            .data
            .into_iter()
            .flat_map(|group| group.last_transactions)
            .find(|subscription| subscription.original_transaction_id == *id)
            .ok_or_else(|| VerificationError::Invalid("the store has no such subscription".into()))
    }

    fn create_api_token(&self) -> anyhow::Result<String> {
        let mut header = Header::new(Algorithm::ES256);
        header.kid = Some(self.config.key_id.clone());
        let now = Utc::now();
        let claims = json!({
            "iss": self.config.issuer_id,
            "iat": now.timestamp(),
            "exp": (now + API_TOKEN_LIFETIME).timestamp(),
            "aud": "appstoreconnect-v1",
            "bid": APPLICATION_ID,
        });
        Ok(jsonwebtoken::encode(&header, &claims, &self.private_key)?)
    }
}
