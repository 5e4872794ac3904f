//! The real verifier against a mock of the App Store Server API.

use axum::{Json, Router, http::StatusCode, routing::get};
use axum_extra::{
    TypedHeader,
    headers::{Authorization, authorization::Bearer},
};
use chrono::DateTime;
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use rcgen::{KeyPair, date_time_ymd};
use serde_json::{Value, json};
use url::Url;
use warhost_server::entitlements::{
    APPLICATION_ID, AppStoreConfig, EntitlementStatus, PREMIUM_PRODUCT_ID, PurchaseStore,
    PurchaseVerifier, StoreConfig, StoreVerifier, VerificationError, VerifiedPurchase,
};

use super::{
    apple_certificates::{CertificateChain, generate_es256_key},
    assert_invalid,
};
use crate::support::*;

/// 1 January 2025.
const SIGNED_DATE: i64 = 1_735_689_600_000;
const RENEWED_EXPIRY: i64 = 4_102_444_800_000;
const GRACE_EXPIRY: i64 = 4_103_000_000_000;

struct MockAppStore {
    chain: CertificateChain,
    environment: &'static str,
    http_status: StatusCode,
    subscription_status: u8,
}

impl Default for MockAppStore {
    fn default() -> Self {
        Self {
            chain: CertificateChain::generate(),
            environment: "Production",
            http_status: StatusCode::OK,
            subscription_status: 1,
        }
    }
}

impl MockAppStore {
    fn sign_transaction(&self, overrides: Value) -> String {
        let defaults = json!({
            "transactionId": "2000",
            "originalTransactionId": "1000",
            "bundleId": APPLICATION_ID,
            "productId": PREMIUM_PRODUCT_ID,
            "environment": self.environment,
            "signedDate": SIGNED_DATE,
            "expiresDate": SIGNED_DATE + 1000,
        });
        self.chain.sign_payload(&merge_fields(defaults, overrides))
    }

    async fn verify_own_transaction(&self) -> Result<VerifiedPurchase, VerificationError> {
        self.verify_token(&self.sign_transaction(json!({}))).await
    }

    async fn verify_token(
        &self,
        purchase_token: &str,
    ) -> Result<VerifiedPurchase, VerificationError> {
        let api_key = generate_es256_key();
        let key_file = write_temporary_file(api_key.serialize_pem());
        let root_file = write_temporary_file(&self.chain.certificates[2]);
        let app_store = AppStoreConfig {
            issuer_id: "issuer".into(),
            key_id: "key".into(),
            private_key_file: key_file.path().into(),
            root_certificate_file: root_file.path().into(),
            production_url: self.start_api("Production", &api_key).await,
            sandbox_url: self.start_api("Sandbox", &api_key).await,
        };
        let verifier = StoreVerifier::new(&StoreConfig {
            app_store: Some(app_store),
            google_play: None,
        })
        .unwrap();
        verifier
            .verify_purchase(PurchaseStore::AppStore, purchase_token)
            .await
    }

    /// Only the API of the store's own environment knows the subscription.
    async fn start_api(&self, environment: &str, api_key: &KeyPair) -> Url {
        let status = if environment == self.environment {
            self.http_status
        } else {
            StatusCode::NOT_FOUND
        };
        let renewal = json!({"signedDate": SIGNED_DATE, "gracePeriodExpiresDate": GRACE_EXPIRY});
        let body = json!({"data": [{"lastTransactions": [{
            "originalTransactionId": "1000",
            "status": self.subscription_status,
            "signedTransactionInfo": self.sign_transaction(json!({"expiresDate": RENEWED_EXPIRY})),
            "signedRenewalInfo": self.chain.sign_payload(&renewal),
        }]}]});
        let public_key = DecodingKey::from_ec_der(api_key.public_key_raw());
        let get_statuses = async move |authorization: TypedHeader<Authorization<Bearer>>| {
            assert_api_token(authorization.token(), &public_key);
            (status, Json(body))
        };
        start_mock_server(Router::new().route("/inApps/v1/subscriptions/1000", get(get_statuses)))
            .await
    }
}

fn assert_api_token(token: &str, public_key: &DecodingKey) {
    let mut validation = Validation::new(Algorithm::ES256);
    validation.set_issuer(&["issuer"]);
    validation.set_audience(&["appstoreconnect-v1"]);
    let token = jsonwebtoken::decode::<Value>(token, public_key, &validation).unwrap();
    assert_eq!(token.header.kid.unwrap(), "key");
    assert_eq!(token.claims["bid"], APPLICATION_ID);
}

async fn verify_with_chain(chain: CertificateChain) -> Result<VerifiedPurchase, VerificationError> {
    MockAppStore {
        chain,
        ..Default::default()
    }
    .verify_own_transaction()
    .await
}

#[tokio::test]
async fn active_subscription_has_the_expiry_of_its_latest_renewal() {
    let purchase = MockAppStore::default()
        .verify_own_transaction()
        .await
        .unwrap();

    let expected = VerifiedPurchase {
        transaction_id: "1000".into(),
        status: EntitlementStatus::Active,
        expires_at: DateTime::from_timestamp_millis(RENEWED_EXPIRY).unwrap(),
        is_sandbox: false,
        replaced_transaction_id: None,
    };
    assert_eq!(purchase, expected);
}

#[tokio::test]
async fn grace_period_extends_the_expiry() {
    let store = MockAppStore {
        subscription_status: 4,
        ..Default::default()
    };

    let purchase = store.verify_own_transaction().await.unwrap();

    assert_eq!(purchase.status, EntitlementStatus::Grace);
    assert_eq!(purchase.expires_at.timestamp_millis(), GRACE_EXPIRY);
}

#[tokio::test]
async fn expired_retrying_and_revoked_subscriptions_are_expired() {
    for subscription_status in [2, 3, 5] {
        let store = MockAppStore {
            subscription_status,
            ..Default::default()
        };

        assert_eq!(
            store.verify_own_transaction().await.unwrap().status,
            EntitlementStatus::Expired
        );
    }
}

#[tokio::test]
async fn sandbox_transaction_is_verified_with_the_sandbox_api() {
    let store = MockAppStore {
        environment: "Sandbox",
        ..Default::default()
    };

    assert!(store.verify_own_transaction().await.unwrap().is_sandbox);
}

#[tokio::test]
async fn another_app_or_product_is_invalid() {
    let store = MockAppStore::default();

    for overrides in [json!({"bundleId": "other"}), json!({"productId": "other"})] {
        assert_invalid(
            store.verify_token(&store.sign_transaction(overrides)).await,
            "expected product",
        );
    }
}

#[tokio::test]
async fn chain_to_another_root_is_invalid() {
    let transaction = MockAppStore::default().sign_transaction(json!({}));

    assert_invalid(
        MockAppStore::default().verify_token(&transaction).await,
        "not trusted",
    );
}

#[tokio::test]
async fn signature_by_another_key_is_invalid() {
    let chain = CertificateChain {
        leaf_key: generate_es256_key(),
        ..CertificateChain::generate()
    };

    assert_invalid(verify_with_chain(chain).await, "InvalidSignature");
}

#[tokio::test]
async fn leaf_without_the_app_store_extension_is_invalid() {
    let chain = CertificateChain::generate_with(|_, leaf| leaf.custom_extensions.clear());

    assert_invalid(verify_with_chain(chain).await, "1.2.840.113635.100.6.11.1");
}

#[tokio::test]
async fn intermediate_without_the_app_store_extension_is_invalid() {
    let chain =
        CertificateChain::generate_with(|intermediate, _| intermediate.custom_extensions.clear());

    assert_invalid(verify_with_chain(chain).await, "1.2.840.113635.100.6.2.1");
}

#[tokio::test]
async fn leaf_that_expired_before_the_signed_date_is_invalid() {
    let chain =
        CertificateChain::generate_with(|_, leaf| leaf.not_after = date_time_ymd(2024, 12, 1));

    assert_invalid(verify_with_chain(chain).await, "Expired");
}

#[tokio::test]
async fn leaf_that_expired_after_the_signed_date_is_valid() {
    let chain =
        CertificateChain::generate_with(|_, leaf| leaf.not_after = date_time_ymd(2025, 2, 1));

    assert!(verify_with_chain(chain).await.is_ok());
}

#[tokio::test]
async fn fake_purchase_token_is_invalid() {
    assert_invalid(
        MockAppStore::default()
            .verify_token(FAKE_PURCHASE_TOKEN)
            .await,
        "not a JWS",
    );
}

#[tokio::test]
async fn api_failure_is_unavailable_and_not_invalid() {
    for http_status in [
        StatusCode::UNAUTHORIZED,
        StatusCode::TOO_MANY_REQUESTS,
        StatusCode::BAD_GATEWAY,
    ] {
        let result = MockAppStore {
            http_status,
            ..Default::default()
        }
        .verify_own_transaction()
        .await;

        assert!(matches!(result, Err(VerificationError::Unavailable(_))));
    }
}
