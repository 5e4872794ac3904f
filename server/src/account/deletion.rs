//! Account deletion: a request marks the user, and the maintenance job erases the data.

use axum::{extract::State, http::StatusCode};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::{
    AppState,
    auth::{
        Claims,
        email_token::{Purpose, consume_token},
        revoke_tokens,
    },
    error::{ApiResult, log_failure},
    photos,
};

/// Marks the account for deletion, signs every device out and revokes its web links.
///
/// The next maintenance job erases the data; until then sign-in fails with `deletionPending`.
/// Repeating the request with the revoked token also responds 202, so a retry is safe.
#[utoipa::path(post, path = "/me/deletion", tag = "account", security(("bearer" = [])), responses(
    (status = 202, description = "The account is marked, or already erased"),
))]
pub async fn request_deletion(
    State(state): State<AppState>,
    claims: Claims,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    let active_user_id = sqlx::query_scalar!(
        "SELECT id FROM users WHERE id = $1 AND deletion_requested_at IS NULL FOR NO KEY UPDATE",
        claims.user_id,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if let Some(user_id) = active_user_id {
        claims.authenticate(&mut *transaction).await?;
        mark_user(&mut transaction, user_id).await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::ACCEPTED)
}

/// Marks the account that the deletion link `token` was mailed to.
pub async fn confirm_deletion(pool: &PgPool, token: &str) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    let email = consume_token(&mut transaction, token, Purpose::Deletion).await?;
    let active_user_id = sqlx::query_scalar!(
        "SELECT id FROM users WHERE email = $1 AND deletion_requested_at IS NULL FOR NO KEY UPDATE",
        email.as_str(),
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if let Some(user_id) = active_user_id {
        mark_user(&mut transaction, user_id).await?;
    }
    Ok(transaction.commit().await?)
}

/// Also releases the user's purchases, so that another account can restore them at once.
async fn mark_user(transaction: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted_shares AS (DELETE FROM shares WHERE user_id = $1),
              deleted_entitlements AS (DELETE FROM entitlements WHERE user_id = $1)
         UPDATE users SET deletion_requested_at = now() WHERE id = $1",
        user_id,
    )
    .execute(&mut *transaction)
    .await?;
    revoke_tokens(transaction, user_id, None).await
}

/// Erases every marked user. One that fails stays marked for the next run.
pub async fn erase_marked_users(state: &AppState) -> anyhow::Result<()> {
    let user_ids =
        sqlx::query_scalar!("SELECT id FROM users WHERE deletion_requested_at IS NOT NULL")
            .fetch_all(&state.pool)
            .await?;
    for user_id in user_ids {
        match erase_user(state, user_id).await {
            Ok(()) => tracing::info!(%user_id, "account erased"),
            Err(error) => log_failure("account erasure", error),
        }
    }
    Ok(())
}

/// Photos go first, because their keys are lost with the user's rows.
async fn erase_user(state: &AppState, user_id: Uuid) -> anyhow::Result<()> {
    photos::delete_user_photos(state, user_id).await?;
    sqlx::query!(
        "WITH deleted_user AS (DELETE FROM users WHERE id = $1 RETURNING email)
         DELETE FROM email_tokens WHERE email IN (SELECT email FROM deleted_user)",
        user_id,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
