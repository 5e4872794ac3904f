use axum::{Json, extract::State, http::StatusCode};
use secrecy::SecretString;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{EmailAddress, Session, SignInMethod, check_password, create_session};
use crate::{
    AppState,
    client_address::ClientAddress,
    error::{ApiError, ApiResult, ErrorBody},
    mail::{MailKind, enqueue_mail},
    rate_limit::RateLimit,
};

#[derive(Deserialize, ToSchema)]
pub struct Credentials {
    /// Trimmed and lowercased by the server.
    #[schema(max_length = 254)]
    email: String,
    #[schema(value_type = String, format = Password, min_length = 8, max_length = 128)]
    password: SecretString,
}

/// Creates an account and signs in.
///
/// The email stays unverified until the link mailed to it is redeemed. An existing account is never
/// changed.
#[utoipa::path(post, path = "/auth/register", tag = "auth", request_body = Credentials, responses(
    (status = 201, description = "Signed in", body = Session),
    (status = 400, description = "`invalidEmail` or `invalidPassword`", body = ErrorBody),
    (status = 409, description = "`emailTaken` or `deletionPending`", body = ErrorBody),
    (status = 429, description = "`rateLimited`, with `Retry-After`", body = ErrorBody),
))]
pub(super) async fn register(
    State(state): State<AppState>,
    ClientAddress(address): ClientAddress,
    Json(credentials): Json<Credentials>,
) -> ApiResult<(StatusCode, Json<Session>)> {
    RateLimit::AuthRequests(address).consume(&state).await?;
    let email = EmailAddress::parse(&credentials.email)?;
    let password_hash = state
        .password_hasher
        .hash_new_password(credentials.password)
        .await?;

    let mut transaction = state.pool.begin().await?;
    let user_id = insert_user(&mut transaction, &email, &password_hash).await?;
    let session = create_session(&state, &mut transaction, user_id, SignInMethod::Password).await?;
    enqueue_mail(&mut transaction, MailKind::Verification, email).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(session)))
}

async fn insert_user(
    connection: &mut PgConnection,
    email: &EmailAddress,
    password_hash: &str,
) -> ApiResult<Uuid> {
    let inserted_id = sqlx::query_scalar!(
        "INSERT INTO users (email, password_hash) VALUES ($1, $2)
         ON CONFLICT (email) DO NOTHING RETURNING id",
        email.as_str(),
        password_hash,
    )
    .fetch_optional(&mut *connection)
    .await?;
    if let Some(user_id) = inserted_id {
        return Ok(user_id);
    }

    let deletion_requested_at = sqlx::query_scalar!(
        "SELECT deletion_requested_at FROM users WHERE email = $1",
        email.as_str()
    )
    .fetch_optional(connection)
    .await?;
    match deletion_requested_at.flatten() {
        Some(_) => Err(ApiError::DeletionPending),
        None => Err(ApiError::EmailTaken),
    }
}

/// Signs in with a password.
///
/// An unknown email, an account without a password and a wrong password get the same response.
#[utoipa::path(post, path = "/auth/login", tag = "auth", request_body = Credentials, responses(
    (status = 200, description = "Signed in", body = Session),
    (status = 400, description = "`invalidEmail`", body = ErrorBody),
    (status = 401, description = "`invalidCredentials`", body = ErrorBody),
    (status = 409, description = "`deletionPending`", body = ErrorBody),
    (status = 429, description = "`rateLimited`, with `Retry-After`", body = ErrorBody),
))]
pub(super) async fn log_in(
    State(state): State<AppState>,
    ClientAddress(address): ClientAddress,
    Json(credentials): Json<Credentials>,
) -> ApiResult<Json<Session>> {
    RateLimit::AuthRequests(address).consume(&state).await?;
    let email = EmailAddress::parse(&credentials.email)?;
    let password_hash = sqlx::query_scalar!(
        "SELECT password_hash FROM users WHERE email = $1",
        email.as_str()
    )
    .fetch_optional(&state.pool)
    .await?
    .flatten();
    if !check_password(&state, &email, credentials.password, password_hash.clone()).await? {
        return Err(ApiError::InvalidCredentials);
    }

    // The password can be reset during verification, so the hash is compared again under a lock.
    let mut transaction = state.pool.begin().await?;
    let user = sqlx::query!(
        "SELECT id, deletion_requested_at FROM users
         WHERE email = $1 AND password_hash = $2 FOR SHARE",
        email.as_str(),
        password_hash,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::InvalidCredentials)?;
    if user.deletion_requested_at.is_some() {
        return Err(ApiError::DeletionPending);
    }
    let session = create_session(&state, &mut transaction, user.id, SignInMethod::Password).await?;
    transaction.commit().await?;
    Ok(Json(session))
}
