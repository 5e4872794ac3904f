use async_trait::async_trait;
use chrono::{DateTime, Utc};
use warhost_server::entitlements::{
    EntitlementStatus, PurchaseStore, PurchaseVerifier, VerificationError, VerifiedPurchase,
};

/// Accepts the tokens of the app's fake `Billing`:
/// `fake-purchase:<transactionId>:<expiresAt in milliseconds since the Unix epoch>`.
pub struct FakePurchaseVerifier;

#[async_trait]
impl PurchaseVerifier for FakePurchaseVerifier {
    async fn verify_purchase(
        &self,
        _store: PurchaseStore,
        purchase_token: &str,
    ) -> Result<VerifiedPurchase, VerificationError> {
        parse_token(purchase_token).ok_or_else(|| {
            VerificationError::Invalid("expected fake-purchase:<transactionId>:<expiresAt>".into())
        })
    }
}

fn parse_token(purchase_token: &str) -> Option<VerifiedPurchase> {
    let (transaction_id, expires_at) = purchase_token
        .strip_prefix("fake-purchase:")?
        .rsplit_once(':')?;
    let expires_at = DateTime::from_timestamp_millis(expires_at.parse().ok()?)?;
    Some(VerifiedPurchase {
        transaction_id: transaction_id.to_owned(),
        status: if expires_at > Utc::now() {
            EntitlementStatus::Active
        } else {
            EntitlementStatus::Expired
        },
        expires_at,
        is_sandbox: true,
        replaced_transaction_id: None,
    })
}
