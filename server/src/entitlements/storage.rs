use futures_util::{StreamExt, stream};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::{EntitlementStatus, PREMIUM_PRODUCT_ID, PurchaseStore, VerifiedPurchase};
use crate::{
    AppState,
    error::{ApiError, ApiResult, log_failure},
    timestamp::Timestamp,
};

const MAX_CONCURRENT_RECHECKS: usize = 4;

/// Returns the latest expiry of the user's entitlements.
pub async fn find_premium_until(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<Option<Timestamp>> {
    let expires_at = sqlx::query_scalar!(
        "SELECT max(expires_at) FROM entitlements WHERE user_id = $1",
        user_id
    )
    .fetch_one(executor)
    .await?;
    Ok(expires_at.map(Timestamp))
}

/// Saves `purchase` for the user. Fails with `PurchaseInUse` if another user has claimed it.
pub async fn claim_purchase(
    transaction: &mut PgConnection,
    user_id: Uuid,
    store: PurchaseStore,
    purchase_token: &str,
    purchase: &VerifiedPurchase,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "INSERT INTO entitlements
             (store, platform_txn_id, user_id, product, status, expires_at, is_sandbox, purchase_token)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (store, platform_txn_id) DO UPDATE SET purchase_token = excluded.purchase_token
         WHERE entitlements.user_id = excluded.user_id",
        store as PurchaseStore,
        purchase.transaction_id,
        user_id,
        PREMIUM_PRODUCT_ID,
        purchase.status as EntitlementStatus,
        purchase.expires_at,
        purchase.is_sandbox,
        purchase_token,
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::PurchaseInUse);
    }
    Ok(update_status(transaction, store, purchase).await?)
}

/// A refunded or replaced purchase can still have an expiry in the future. Its access ends when the
/// server first learns of that.
async fn update_status(
    connection: &mut PgConnection,
    store: PurchaseStore,
    purchase: &VerifiedPurchase,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE entitlements SET
             status = $3::entitlement_status,
             expires_at = CASE WHEN $3 = 'expired' THEN least($4, expires_at, now()) ELSE $4 END,
             replaced_txn_id = $5,
             checked_at = now()
         WHERE store = $1 AND platform_txn_id = $2",
        store as PurchaseStore,
        purchase.transaction_id,
        purchase.status as EntitlementStatus,
        purchase.expires_at,
        purchase.replaced_transaction_id,
    )
    .execute(&mut *connection)
    .await?;

    // Google Play can go on reporting a replaced purchase as active, so this one is checked too.
    sqlx::query!(
        "UPDATE entitlements AS replaced
         SET status = 'expired', expires_at = least(replaced.expires_at, successor.created_at)
         FROM entitlements AS successor
         WHERE replaced.store = $1 AND replaced.platform_txn_id IN ($2, $3)
             AND successor.store = $1 AND successor.replaced_txn_id = replaced.platform_txn_id",
        store as PurchaseStore,
        purchase.transaction_id,
        purchase.replaced_transaction_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Asks the stores for renewals and refunds: hourly within a day of an entitlement's expiry, and
/// otherwise daily until 60 days after it. Without an answer, the entitlement stands until it expires.
pub async fn recheck_entitlements(state: &AppState) -> anyhow::Result<()> {
    // Updating `checked_at` first keeps other instances from taking the same rows.
    let due_entitlements = sqlx::query!(
        r#"UPDATE entitlements SET checked_at = now()
           WHERE (checked_at < now() - interval '23 hours' AND expires_at > now() - interval '60 days')
              OR (checked_at < now() - interval '30 minutes'
                  AND expires_at BETWEEN now() - interval '1 day' AND now() + interval '1 day')
           RETURNING store AS "store: PurchaseStore", purchase_token"#
    )
    .fetch_all(&state.pool)
    .await?;

    stream::iter(due_entitlements)
        .for_each_concurrent(MAX_CONCURRENT_RECHECKS, |entitlement| async move {
            if let Err(error) =
                recheck_purchase(state, entitlement.store, &entitlement.purchase_token).await
            {
                log_failure("entitlement recheck", error);
            }
        })
        .await;
    Ok(())
}

async fn recheck_purchase(
    state: &AppState,
    store: PurchaseStore,
    purchase_token: &str,
) -> anyhow::Result<()> {
    let purchase = state
        .services
        .purchase_verifier
        .verify_purchase(store, purchase_token)
        .await?;
    let mut transaction = state.pool.begin().await?;
    update_status(&mut transaction, store, &purchase).await?;
    Ok(transaction.commit().await?)
}
