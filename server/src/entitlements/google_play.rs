//! Client of the Google Play Developer API.

use std::path::PathBuf;

use anyhow::Context;
use chrono::{DateTime, Utc};
use clap::Args;
use reqwest::{Method, RequestBuilder};
use serde::{Deserialize, de::IgnoredAny};
use serde_json::json;
use url::Url;

use super::{
    APPLICATION_ID, EntitlementStatus, PREMIUM_PRODUCT_ID, VerificationError, VerifiedPurchase,
    google_oauth::ServiceAccount,
    verifier::{append_segments, fetch_subscription},
};
use crate::error::log_failure;

#[derive(Args)]
#[group(requires = "service_account_file")]
pub struct GooglePlayConfig {
    /// JSON key of a service account that can manage the app's subscriptions
    #[arg(
        long = "google-play-service-account-file",
        env = "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE",
        required = false
    )]
    pub service_account_file: PathBuf,

    /// Address of the Google Play Developer API
    #[arg(
        long = "google-play-api-url",
        env = "GOOGLE_PLAY_API_URL",
        default_value = "https://androidpublisher.googleapis.com"
    )]
    pub api_url: Url,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SubscriptionPurchase {
    subscription_state: String,
    acknowledgement_state: Option<String>,
    linked_purchase_token: Option<String>,
    test_purchase: Option<IgnoredAny>,
    #[serde(default)]
    line_items: Vec<LineItem>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct LineItem {
    product_id: String,
    expiry_time: Option<DateTime<Utc>>,
}

pub struct GooglePlayClient {
    http_client: reqwest::Client,
    purchases_url: Url,
    service_account: ServiceAccount,
}

impl GooglePlayClient {
    pub fn new(config: &GooglePlayConfig, http_client: reqwest::Client) -> anyhow::Result<Self> {
        let segments = [
            "androidpublisher",
            "v3",
            "applications",
            APPLICATION_ID,
            "purchases",
        ];
        Ok(Self {
            http_client,
            purchases_url: append_segments(&config.api_url, &segments)?,
            service_account: ServiceAccount::from_key_file(&config.service_account_file)
                .context("cannot load GOOGLE_PLAY_SERVICE_ACCOUNT_FILE")?,
        })
    }

    pub async fn verify_purchase(
        &self,
        purchase_token: &str,
    ) -> Result<VerifiedPurchase, VerificationError> {
        let request = self
            .build_request(Method::GET, &["subscriptionsv2", "tokens", purchase_token])
            .await?;
        let subscription: SubscriptionPurchase = fetch_subscription(request).await?;
        let status = convert_state(&subscription.subscription_state)?;
        let expires_at = subscription
            .line_items
            .iter()
            .find(|item| item.product_id == PREMIUM_PRODUCT_ID)
            .and_then(|item| item.expiry_time)
            .ok_or_else(|| {
                VerificationError::Invalid(format!("no line item for {PREMIUM_PRODUCT_ID}"))
            })?;

        // The purchase is paid for even if this fails, and the next recheck tries again.
        if status != EntitlementStatus::Expired
            && subscription.acknowledgement_state.as_deref()
                == Some("ACKNOWLEDGEMENT_STATE_PENDING")
            && let Err(error) = self.acknowledge_purchase(purchase_token).await
        {
            log_failure("purchase acknowledgement", error);
        }
        Ok(VerifiedPurchase {
            transaction_id: purchase_token.to_owned(),
            status,
            expires_at,
            is_sandbox: subscription.test_purchase.is_some(),
            replaced_transaction_id: subscription.linked_purchase_token,
        })
    }

    /// Google refunds a purchase that is not acknowledged within three days.
    async fn acknowledge_purchase(&self, purchase_token: &str) -> Result<(), VerificationError> {
        let action = format!("{purchase_token}:acknowledge");
        let request = self
            .build_request(
                Method::POST,
                &["subscriptions", PREMIUM_PRODUCT_ID, "tokens", &action],
            )
            .await?;
        request.json(&json!({})).send().await?.error_for_status()?;
        Ok(())
    }

    async fn build_request(
        &self,
        method: Method,
        segments: &[&str],
    ) -> anyhow::Result<RequestBuilder> {
        let url = append_segments(&self.purchases_url, segments)?;
        let access_token = self
            .service_account
            .get_access_token(&self.http_client)
            .await?;
        Ok(self
            .http_client
            .request(method, url)
            .bearer_auth(access_token))
    }
}

fn convert_state(state: &str) -> Result<EntitlementStatus, VerificationError> {
    match state.trim_start_matches("SUBSCRIPTION_STATE_") {
        // A cancelled subscription only stops renewing.
        "ACTIVE" | "CANCELED" => Ok(EntitlementStatus::Active),
        "IN_GRACE_PERIOD" => Ok(EntitlementStatus::Grace),
        "ON_HOLD" | "PAUSED" | "EXPIRED" => Ok(EntitlementStatus::Expired),
        _ => Err(VerificationError::Invalid(format!(
            "subscriptionState {state} grants no access"
        ))),
    }
}
