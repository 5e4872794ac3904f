//! Single-use tokens that prove access to a mailbox. Only their SHA-256 digest is stored.

use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgPool};

use super::EmailAddress;
use crate::error::{ApiError, ApiResult};

pub const LIFETIME_MINUTES: i32 = 15;

#[derive(Debug, sqlx::Type)]
#[sqlx(type_name = "email_token_purpose", rename_all = "snake_case")]
pub enum Purpose {
    SignIn,
    Deletion,
}

/// Returns a new token of 64 hexadecimal digits.
pub async fn create_token(
    pool: &PgPool,
    email: &EmailAddress,
    purpose: Purpose,
) -> sqlx::Result<String> {
    let token = hex::encode(rand::random::<[u8; 32]>());
    sqlx::query!(
        "INSERT INTO email_tokens (token_hash, email, purpose, expires_at)
         VALUES ($1, $2, $3, now() + make_interval(mins => $4))",
        hash_token(&token),
        email.as_str(),
        purpose as Purpose,
        LIFETIME_MINUTES,
    )
    .execute(pool)
    .await?;
    Ok(token)
}

/// Deletes `token` and returns the address that it was sent to. If `transaction` is rolled back,
/// the token stays usable.
pub async fn consume_token(
    transaction: &mut PgConnection,
    token: &str,
    purpose: Purpose,
) -> ApiResult<EmailAddress> {
    sqlx::query_scalar!(
        r#"DELETE FROM email_tokens WHERE token_hash = $1 AND purpose = $2 AND expires_at > now()
           RETURNING email AS "email: EmailAddress""#,
        hash_token(token),
        purpose as Purpose,
    )
    .fetch_optional(transaction)
    .await?
    .ok_or(ApiError::InvalidLink)
}

fn hash_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}
