//! The real verifier against mocks of Google's token endpoint and the Play Developer API.

use std::{
    collections::HashMap,
    sync::{
        Arc, LazyLock,
        atomic::{AtomicUsize, Ordering},
    },
};

use axum::{
    Form, Json, Router,
    extract::{Path, State},
    http::{HeaderMap, StatusCode},
    routing::{get, post},
};
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use rcgen::{KeyPair, PKCS_RSA_SHA256};
use serde_json::{Value, json};
use warhost_server::entitlements::{
    EntitlementStatus, GooglePlayConfig, PREMIUM_PRODUCT_ID, PurchaseStore, PurchaseVerifier,
    StoreConfig, StoreVerifier, VerificationError, VerifiedPurchase,
};

use super::assert_invalid;
use crate::support::*;

/// Contains characters that need percent-encoding in a path.
const PURCHASE_TOKEN: &str = "opaque/token?1";
const PURCHASES_PATH: &str = "/androidpublisher/v3/applications/app.warhost.companion/purchases";

static SERVICE_ACCOUNT_KEY: LazyLock<KeyPair> =
    LazyLock::new(|| KeyPair::generate_for(&PKCS_RSA_SHA256).unwrap());

#[derive(Default)]
struct MockApi {
    subscription: Value,
    lookup_status: StatusCode,
    acknowledgement_status: StatusCode,
    token_request_count: AtomicUsize,
    acknowledgement_count: AtomicUsize,
}

fn build_api(subscription_overrides: Value) -> MockApi {
    let defaults = json!({
        "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
        "lineItems": [{"productId": PREMIUM_PRODUCT_ID, "expiryTime": "2100-01-01T00:00:00.123Z"}],
    });
    MockApi {
        subscription: merge_fields(defaults, subscription_overrides),
        ..Default::default()
    }
}

async fn issue_access_token(
    State(api): State<Arc<MockApi>>,
    Form(form): Form<HashMap<String, String>>,
) -> Json<Value> {
    let public_key = DecodingKey::from_rsa_der(SERVICE_ACCOUNT_KEY.public_key_raw());
    let mut validation = Validation::new(Algorithm::RS256);
    validation.validate_aud = false;
    validation.set_issuer(&["warhost@example.com"]);
    let claims: Value = jsonwebtoken::decode(&form["assertion"], &public_key, &validation)
        .unwrap()
        .claims;
    assert_eq!(
        claims["scope"],
        "https://www.googleapis.com/auth/androidpublisher"
    );
    assert_eq!(
        form["grant_type"],
        "urn:ietf:params:oauth:grant-type:jwt-bearer"
    );
    api.token_request_count.fetch_add(1, Ordering::SeqCst);
    Json(json!({"access_token": "access-token", "expires_in": 3599, "token_type": "Bearer"}))
}

async fn get_subscription(
    State(api): State<Arc<MockApi>>,
    Path(token): Path<String>,
    headers: HeaderMap,
) -> (StatusCode, Json<Value>) {
    assert_eq!(headers["authorization"], "Bearer access-token");
    let status = if token == PURCHASE_TOKEN {
        api.lookup_status
    } else {
        StatusCode::BAD_REQUEST
    };
    (status, Json(api.subscription.clone()))
}

async fn acknowledge_purchase(
    State(api): State<Arc<MockApi>>,
    Path(action): Path<String>,
) -> StatusCode {
    assert_eq!(action, format!("{PURCHASE_TOKEN}:acknowledge"));
    api.acknowledgement_count.fetch_add(1, Ordering::SeqCst);
    api.acknowledgement_status
}

struct MockGooglePlay {
    api: Arc<MockApi>,
    verifier: StoreVerifier,
}

impl MockGooglePlay {
    async fn start(api: MockApi) -> Self {
        let api = Arc::new(api);
        let purchase_routes = Router::new()
            .route("/subscriptionsv2/tokens/{token}", get(get_subscription))
            .route(
                "/subscriptions/warhost.premium.monthly/tokens/{action}",
                post(acknowledge_purchase),
            );
        let router = Router::new()
            .route("/token", post(issue_access_token))
            .nest(PURCHASES_PATH, purchase_routes);
        let api_url = start_mock_server(router.with_state(api.clone())).await;

        let key = json!({
            "client_email": "warhost@example.com",
            "private_key": SERVICE_ACCOUNT_KEY.serialize_pem(),
            "token_uri": api_url.join("/token").unwrap(),
        });
        let key_file = write_temporary_file(key.to_string());
        let google_play = Some(GooglePlayConfig {
            service_account_file: key_file.path().into(),
            api_url,
        });
        Self {
            api,
            verifier: StoreVerifier::new(&StoreConfig {
                app_store: None,
                google_play,
            })
            .unwrap(),
        }
    }

    async fn verify_token(
        &self,
        purchase_token: &str,
    ) -> Result<VerifiedPurchase, VerificationError> {
        self.verifier
            .verify_purchase(PurchaseStore::GooglePlay, purchase_token)
            .await
    }
}

async fn verify_with_api(api: MockApi) -> Result<VerifiedPurchase, VerificationError> {
    MockGooglePlay::start(api)
        .await
        .verify_token(PURCHASE_TOKEN)
        .await
}

#[tokio::test]
async fn subscription_is_converted_to_a_purchase() {
    let api = build_api(json!({"linkedPurchaseToken": "previous", "testPurchase": {}}));

    let purchase = verify_with_api(api).await.unwrap();

    let expected = VerifiedPurchase {
        transaction_id: PURCHASE_TOKEN.into(),
        status: EntitlementStatus::Active,
        expires_at: "2100-01-01T00:00:00.123Z".parse().unwrap(),
        is_sandbox: true,
        replaced_transaction_id: Some("previous".into()),
    };
    assert_eq!(purchase, expected);
}

#[tokio::test]
async fn subscription_state_determines_the_status() {
    let cases = [
        ("SUBSCRIPTION_STATE_CANCELED", EntitlementStatus::Active),
        (
            "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
            EntitlementStatus::Grace,
        ),
        ("SUBSCRIPTION_STATE_ON_HOLD", EntitlementStatus::Expired),
        ("SUBSCRIPTION_STATE_PAUSED", EntitlementStatus::Expired),
        ("SUBSCRIPTION_STATE_EXPIRED", EntitlementStatus::Expired),
    ];

    for (state, expected_status) in cases {
        let purchase = verify_with_api(build_api(json!({"subscriptionState": state}))).await;
        assert_eq!(purchase.unwrap().status, expected_status, "{state}");
    }
}

#[tokio::test]
async fn pending_purchase_grants_nothing() {
    let api = build_api(json!({"subscriptionState": "SUBSCRIPTION_STATE_PENDING"}));

    assert_invalid(verify_with_api(api).await, "grants no access");
}

#[tokio::test]
async fn another_product_is_invalid() {
    let api = build_api(
        json!({"lineItems": [{"productId": "other", "expiryTime": "2100-01-01T00:00:00Z"}]}),
    );

    assert_invalid(verify_with_api(api).await, "no line item");
}

#[tokio::test]
async fn only_an_unacknowledged_purchase_is_acknowledged() {
    for (state, expected_count) in [
        ("ACKNOWLEDGEMENT_STATE_PENDING", 1),
        ("ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED", 0),
    ] {
        let store = MockGooglePlay::start(build_api(json!({"acknowledgementState": state}))).await;

        store.verify_token(PURCHASE_TOKEN).await.unwrap();

        assert_eq!(
            store.api.acknowledgement_count.load(Ordering::SeqCst),
            expected_count
        );
    }
}

#[tokio::test]
async fn failed_acknowledgement_still_grants_access() {
    let api = MockApi {
        acknowledgement_status: StatusCode::SERVICE_UNAVAILABLE,
        ..build_api(json!({"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING"}))
    };

    assert_eq!(
        verify_with_api(api).await.unwrap().status,
        EntitlementStatus::Active
    );
}

#[tokio::test]
async fn access_token_is_reused() {
    let store = MockGooglePlay::start(build_api(json!({}))).await;

    store.verify_token(PURCHASE_TOKEN).await.unwrap();
    store.verify_token(PURCHASE_TOKEN).await.unwrap();

    assert_eq!(store.api.token_request_count.load(Ordering::SeqCst), 1);
}

#[tokio::test]
async fn fake_purchase_token_is_invalid() {
    let store = MockGooglePlay::start(build_api(json!({}))).await;

    assert_invalid(store.verify_token(FAKE_PURCHASE_TOKEN).await, "400");
}

#[tokio::test]
async fn api_failure_is_unavailable_and_omits_the_purchase_token() {
    let api = MockApi {
        lookup_status: StatusCode::SERVICE_UNAVAILABLE,
        ..build_api(json!({}))
    };

    let result = verify_with_api(api).await;

    assert!(
        matches!(&result, Err(VerificationError::Unavailable(cause)) if !format!("{cause:#}").contains("opaque"))
    );
}
