mod app_store;
mod apple_certificates;
mod google_play;
mod recheck;
mod submission;

use warhost_server::entitlements::{VerificationError, VerifiedPurchase};

#[track_caller]
fn assert_invalid(result: Result<VerifiedPurchase, VerificationError>, expected_reason: &str) {
    assert!(
        matches!(&result, Err(VerificationError::Invalid(reason)) if reason.contains(expected_reason)),
        "expected an invalid purchase with {expected_reason:?}, received {result:?}"
    );
}
