use axum::{Json, extract::State, http::StatusCode};
use secrecy::SecretString;
use serde::Deserialize;
use utoipa::ToSchema;

use crate::{
    AppState,
    auth::{AuthUser, EmailAddress, check_password, revoke_tokens},
    client_address::ClientAddress,
    error::{ApiError, ApiResult, ErrorBody},
    rate_limit::RateLimit,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasswordChange {
    #[schema(value_type = String, format = Password, min_length = 8, max_length = 128)]
    password: SecretString,
    /// Not needed for 15 minutes after signing in with a magic link.
    #[schema(value_type = Option<String>, format = Password)]
    current_password: Option<SecretString>,
}

/// Sets the password and signs the user's other devices out.
///
/// A password reset is a magic-link sign-in followed by this request.
#[utoipa::path(put, path = "/me/password", tag = "account", security(("bearer" = [])),
    request_body = PasswordChange,
    responses(
        (status = 204, description = "The password is set"),
        (status = 400, description = "`invalidPassword` or `incorrectPassword`", body = ErrorBody),
        (status = 429, description = "`rateLimited`, with `Retry-After`", body = ErrorBody),
    ),
)]
pub async fn set_password(
    State(state): State<AppState>,
    ClientAddress(address): ClientAddress,
    user: AuthUser,
    Json(change): Json<PasswordChange>,
) -> ApiResult<StatusCode> {
    RateLimit::AuthRequests(address).consume(&state).await?;
    authorize_change(&state, user, change.current_password).await?;
    let password_hash = state
        .password_hasher
        .hash_new_password(change.password)
        .await?;

    let mut transaction = state.pool.begin().await?;
    user.lock_account(&mut transaction).await?;
    sqlx::query!(
        "UPDATE users SET password_hash = $2 WHERE id = $1",
        user.id,
        password_hash
    )
    .execute(&mut *transaction)
    .await?;
    revoke_tokens(&mut transaction, user.id, Some(user.token_id)).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn authorize_change(
    state: &AppState,
    user: AuthUser,
    current_password: Option<SecretString>,
) -> ApiResult<()> {
    let account = sqlx::query!(
        r#"SELECT email AS "email: EmailAddress", password_hash,
               sign_in_method = 'magic_link'
                   AND auth_tokens.created_at > now() - interval '15 minutes' AS "is_reset!"
           FROM auth_tokens JOIN users ON users.id = auth_tokens.user_id
           WHERE auth_tokens.id = $1"#,
        user.token_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::Unauthorized)?;
    if account.is_reset {
        return Ok(());
    }

    let password = current_password.ok_or(ApiError::IncorrectPassword)?;
    if !check_password(state, &account.email, password, account.password_hash).await? {
        return Err(ApiError::IncorrectPassword);
    }
    Ok(())
}
