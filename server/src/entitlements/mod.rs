//! Premium entitlements. The app sends a purchase token, and only the store's answer counts.

mod app_store;
mod apple_signature;
mod google_oauth;
mod google_play;
mod storage;
mod verifier;

use axum::{
    Json,
    extract::{FromRequestParts, State},
    http::request::Parts,
};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

pub use app_store::AppStoreConfig;
pub use google_play::GooglePlayConfig;
pub(crate) use storage::{find_premium_until, recheck_entitlements};
pub use verifier::{
    EntitlementStatus, PurchaseStore, PurchaseVerifier, StoreConfig, StoreVerifier,
    VerificationError, VerifiedPurchase,
};

use crate::{
    AppState,
    account::{User, load_user},
    auth::AuthUser,
    client_address::ClientAddress,
    error::{ApiError, ApiResult, ErrorBody},
    rate_limit::RateLimit,
    timestamp::Timestamp,
};

/// The iOS bundle id and the Android package name.
pub const APPLICATION_ID: &str = "app.warhost.companion";
pub const PREMIUM_PRODUCT_ID: &str = "warhost.premium.monthly";

pub(crate) fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(submit_purchase))
}

/// A signed-in user with an unexpired entitlement.
pub(crate) struct PremiumUser(pub AuthUser);

impl FromRequestParts<AppState> for PremiumUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let user = AuthUser::from_request_parts(parts, state).await?;
        match find_premium_until(&state.pool, user.id).await? {
            Some(premium_until) if premium_until > Timestamp::now() => Ok(Self(user)),
            _ => Err(ApiError::PremiumRequired),
        }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PurchaseSubmission {
    store: PurchaseStore,
    /// The StoreKit 2 transaction JWS, or Google Play's purchase token.
    purchase_token: String,
}

/// Verifies a purchase with its store and saves the entitlement.
///
/// One purchase serves one account, until that account is deleted. Repeating the request updates
/// the entitlement. An expired purchase is accepted too, and gives a `premiumUntil` in the past.
#[utoipa::path(post, path = "/me/entitlement", tag = "account", security(("bearer" = [])),
    request_body = PurchaseSubmission,
    responses(
        (status = 200, description = "The user, with the new `premiumUntil`", body = User),
        (status = 400, description = "`invalidPurchase`", body = ErrorBody),
        (status = 409, description = "`purchaseInUse`", body = ErrorBody),
        (status = 429, description = "`rateLimited`, with `Retry-After`", body = ErrorBody),
        (status = 503, description = "`storeUnavailable`: nothing was changed", body = ErrorBody),
    ),
)]
async fn submit_purchase(
    State(state): State<AppState>,
    ClientAddress(address): ClientAddress,
    user: AuthUser,
    Json(PurchaseSubmission {
        store,
        purchase_token,
    }): Json<PurchaseSubmission>,
) -> ApiResult<Json<User>> {
    // Each request spends some of the store's API quota.
    RateLimit::AuthRequests(address).consume(&state).await?;
    // A URL parser drops tabs and line breaks, which would give one purchase several tokens.
    if purchase_token.is_empty() || !purchase_token.bytes().all(|byte| byte.is_ascii_graphic()) {
        return Err(ApiError::InvalidPurchase(
            "expected printable ASCII characters".into(),
        ));
    }
    let purchase = state
        .services
        .purchase_verifier
        .verify_purchase(store, &purchase_token)
        .await?;

    let mut transaction = state.pool.begin().await?;
    user.lock_account(&mut transaction).await?;
    storage::claim_purchase(&mut transaction, user.id, store, &purchase_token, &purchase).await?;
    let updated_user = load_user(&mut transaction, user.id).await?;
    transaction.commit().await?;
    Ok(Json(updated_user))
}

impl From<VerificationError> for ApiError {
    fn from(error: VerificationError) -> Self {
        match error {
            VerificationError::Invalid(reason) => Self::InvalidPurchase(reason),
            VerificationError::Unavailable(cause) => Self::StoreUnavailable(cause),
        }
    }
}
