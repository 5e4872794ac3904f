//! Revocable bearer tokens: an HS256 JWT whose `jti` names a row of `auth_tokens`.

use anyhow::{Context, ensure};
use axum::{extract::FromRequestParts, http::request::Parts};
use axum_extra::headers::{Authorization, HeaderMapExt, authorization::Bearer};
use chrono::{TimeDelta, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use secrecy::{ExposeSecret, SecretString};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use crate::{
    AppState,
    error::{ApiError, ApiResult},
    live,
};

const TOKEN_LIFETIME: TimeDelta = TimeDelta::days(90);
const MIN_SECRET_BYTES: usize = 32;

pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
}

impl TokenKeys {
    pub fn new(secret: &SecretString) -> anyhow::Result<Self> {
        let secret = secret.expose_secret().as_bytes();
        ensure!(
            secret.len() >= MIN_SECRET_BYTES,
            "JWT_SECRET must have at least {MIN_SECRET_BYTES} bytes, received {}",
            secret.len()
        );
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
        })
    }

    /// Checks the signature and expiry of `token`, but not whether it was revoked.
    pub fn decode_token(&self, token: &str) -> ApiResult<Claims> {
        jsonwebtoken::decode(
            token,
            &self.decoding_key,
            &Validation::new(Algorithm::HS256),
        )
        .map(|data| data.claims)
        .map_err(|_| ApiError::Unauthorized)
    }
}

/// The claims of a correctly signed token, which may have been revoked. See [`AuthUser`].
#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct Claims {
    #[serde(rename = "sub")]
    pub user_id: Uuid,
    #[serde(rename = "jti")]
    token_id: Uuid,
    #[serde(rename = "exp")]
    expires_at: i64,
}

impl Claims {
    /// Fails with `Unauthorized` if the token was revoked.
    pub async fn authenticate(self, executor: impl PgExecutor<'_>) -> ApiResult<AuthUser> {
        let user = AuthUser {
            id: self.user_id,
            token_id: self.token_id,
        };
        user.require_valid_token(executor).await?;
        Ok(user)
    }
}

impl FromRequestParts<AppState> for Claims {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let header = parts.headers.typed_get::<Authorization<Bearer>>();
        state
            .token_keys
            .decode_token(header.ok_or(ApiError::Unauthorized)?.token())
    }
}

/// The user whose valid bearer token the request carries.
#[derive(Clone, Copy)]
pub struct AuthUser {
    pub id: Uuid,
    pub token_id: Uuid,
}

impl AuthUser {
    /// Fails with `Unauthorized` if the token has been revoked or has expired since extraction.
    pub async fn require_valid_token(self, executor: impl PgExecutor<'_>) -> ApiResult<()> {
        sqlx::query!(
            "SELECT id FROM auth_tokens WHERE id = $1 AND user_id = $2 AND expires_at > now()",
            self.token_id,
            self.id,
        )
        .fetch_optional(executor)
        .await?
        .ok_or(ApiError::Unauthorized)?;
        Ok(())
    }

    /// Locks the user's row until `transaction` ends, then checks the token again. Deletion and
    /// password changes take the same lock, so no write can follow the revocation of its token.
    pub async fn lock_account(self, transaction: &mut PgConnection) -> ApiResult<()> {
        sqlx::query!(
            "SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE",
            self.id
        )
        .fetch_optional(&mut *transaction)
        .await?;
        self.require_valid_token(transaction).await
    }
}

impl FromRequestParts<AppState> for AuthUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let claims = Claims::from_request_parts(parts, state).await?;
        claims.authenticate(&state.pool).await
    }
}

#[derive(Debug, sqlx::Type)]
#[sqlx(type_name = "sign_in_method", rename_all = "snake_case")]
pub enum SignInMethod {
    Password,
    MagicLink,
}

pub async fn issue_token(
    keys: &TokenKeys,
    connection: &mut PgConnection,
    user_id: Uuid,
    method: SignInMethod,
) -> ApiResult<String> {
    let expires_at = Utc::now() + TOKEN_LIFETIME;
    let token_id = sqlx::query_scalar!(
        "INSERT INTO auth_tokens (user_id, sign_in_method, expires_at) VALUES ($1, $2, $3)
         RETURNING id",
        user_id,
        method as SignInMethod,
        expires_at,
    )
    .fetch_one(connection)
    .await?;

    let claims = Claims {
        user_id,
        token_id,
        expires_at: expires_at.timestamp(),
    };
    let token = jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &keys.encoding_key);
    Ok(token.context("cannot sign the bearer token")?)
}

/// Revokes all of the user's tokens except `kept_token_id`, and closes their WebSockets.
pub async fn revoke_tokens(
    connection: &mut PgConnection,
    user_id: Uuid,
    kept_token_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM auth_tokens WHERE user_id = $1 AND id IS DISTINCT FROM $2",
        user_id,
        kept_token_id,
    )
    .execute(&mut *connection)
    .await?;
    live::notify_user(connection, user_id).await
}
