use std::{
    collections::HashMap,
    sync::{Arc, Mutex},
};

use anyhow::Context;
use async_trait::async_trait;
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;
use warhost_server::entitlements::{
    EntitlementStatus, PurchaseStore, PurchaseVerifier, VerificationError, VerifiedPurchase,
};

use crate::support::*;

/// Reports the purchases that the test has set, and is unavailable for any other token.
#[derive(Clone, Default)]
struct StubVerifier(Arc<Mutex<HashMap<String, VerifiedPurchase>>>);

impl StubVerifier {
    fn set_purchase(&self, purchase: VerifiedPurchase) {
        self.0
            .lock()
            .unwrap()
            .insert(purchase.transaction_id.clone(), purchase);
    }

    fn make_unavailable(&self) {
        self.0.lock().unwrap().clear();
    }
}

#[async_trait]
impl PurchaseVerifier for StubVerifier {
    async fn verify_purchase(
        &self,
        _store: PurchaseStore,
        purchase_token: &str,
    ) -> Result<VerifiedPurchase, VerificationError> {
        Ok(self
            .0
            .lock()
            .unwrap()
            .get(purchase_token)
            .context("store timed out")?
            .clone())
    }
}

fn build_purchase(transaction_id: &str, remaining_hours: i64) -> VerifiedPurchase {
    VerifiedPurchase {
        transaction_id: transaction_id.into(),
        status: EntitlementStatus::Active,
        expires_at: Utc::now() + TimeDelta::hours(remaining_hours),
        is_sandbox: false,
        replaced_transaction_id: None,
    }
}

/// Starts a server with one user, whose purchase "first" expires in `remaining_hours`.
async fn start_with_subscriber(
    pool: PgPool,
    remaining_hours: i64,
) -> (TestApp, StubVerifier, ApiClient) {
    let verifier = StubVerifier::default();
    verifier.set_purchase(build_purchase("first", remaining_hours));
    let app = TestApp::start_with(pool, |_, services| {
        services.purchase_verifier = Box::new(verifier.clone())
    })
    .await;
    let client = app.register(EMAIL).await;
    client
        .submit_purchase("googlePlay", "first")
        .await
        .assert_status(200);
    (app, verifier, client)
}

/// Returns the time until `premiumUntil`, rounded to hours.
async fn get_remaining_hours(client: &ApiClient) -> i64 {
    let premium_until: DateTime<Utc> =
        serde_json::from_value(client.get_user().await["premiumUntil"].take()).unwrap();
    (premium_until - Utc::now() + TimeDelta::minutes(30)).num_hours()
}

async fn run_maintenance_after(app: &TestApp, elapsed_hours: i32) {
    sqlx::query("UPDATE entitlements SET checked_at = checked_at - make_interval(hours => $1)")
        .bind(elapsed_hours)
        .execute(&app.pool)
        .await
        .unwrap();
    app.run_maintenance().await;
}

#[sqlx::test]
async fn renewal_is_found_within_an_hour_near_expiry(pool: PgPool) {
    let (app, verifier, client) = start_with_subscriber(pool, 2).await;
    verifier.set_purchase(build_purchase("first", 720));

    run_maintenance_after(&app, 1).await;

    assert_eq!(get_remaining_hours(&client).await, 720);
}

#[sqlx::test]
async fn entitlement_far_from_expiry_is_not_rechecked_hourly(pool: PgPool) {
    let (app, verifier, client) = start_with_subscriber(pool, 240).await;
    verifier.set_purchase(build_purchase("first", 720));

    run_maintenance_after(&app, 1).await;

    assert_eq!(get_remaining_hours(&client).await, 240);
}

#[sqlx::test]
async fn refund_ends_premium_within_a_day(pool: PgPool) {
    let (app, verifier, client) = start_with_subscriber(pool, 240).await;
    verifier.set_purchase(VerifiedPurchase {
        status: EntitlementStatus::Expired,
        ..build_purchase("first", 240)
    });

    run_maintenance_after(&app, 24).await;

    client
        .put_bytes(PHOTO_PATH, JPEG)
        .await
        .assert_error(403, "premiumRequired");
}

#[sqlx::test]
async fn entitlement_stands_when_the_recheck_fails(pool: PgPool) {
    let (app, verifier, client) = start_with_subscriber(pool, 240).await;
    verifier.make_unavailable();

    run_maintenance_after(&app, 24).await;

    assert_eq!(get_remaining_hours(&client).await, 240);
}

#[sqlx::test]
async fn submission_changes_nothing_when_the_store_is_unavailable(pool: PgPool) {
    let (_app, verifier, client) = start_with_subscriber(pool, 240).await;
    verifier.make_unavailable();

    client
        .submit_purchase("googlePlay", "first")
        .await
        .assert_error(503, "storeUnavailable");

    assert_eq!(get_remaining_hours(&client).await, 240);
}

#[sqlx::test]
async fn replaced_purchase_stays_expired_while_the_store_reports_it_active(pool: PgPool) {
    let (app, verifier, client) = start_with_subscriber(pool, 240).await;
    verifier.set_purchase(VerifiedPurchase {
        replaced_transaction_id: Some("first".into()),
        ..build_purchase("second", 720)
    });

    app.register(OTHER_EMAIL)
        .await
        .submit_purchase("googlePlay", "second")
        .await;

    assert_eq!(get_remaining_hours(&client).await, 0);
    client
        .submit_purchase("googlePlay", "first")
        .await
        .assert_status(200);
    assert_eq!(get_remaining_hours(&client).await, 0);
}
