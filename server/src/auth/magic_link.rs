use axum::{Json, extract::State, http::StatusCode};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    AuthUser, EmailAddress, Session, SignInMethod, create_session,
    email_token::{Purpose, consume_token},
    revoke_tokens,
};
use crate::{
    AppState,
    client_address::ClientAddress,
    error::{ApiError, ApiResult, ErrorBody},
    mail::{MailKind, request_mail},
    rate_limit::RateLimit,
};

#[derive(Deserialize, ToSchema)]
pub struct MagicLinkRequest {
    email: String,
}

#[derive(Deserialize, ToSchema)]
pub struct MagicLinkRedemption {
    /// The address typed on this device, so that a stranger's link cannot sign the device in.
    email: String,
    /// The `token` parameter of the app link `warhost://auth?token=...`.
    token: String,
}

/// Mails a sign-in link, whether or not the email has an account.
///
/// The link works once, for 15 minutes. It opens a web page whose button opens the app.
#[utoipa::path(post, path = "/auth/magic", tag = "auth", request_body = MagicLinkRequest, responses(
    (status = 202, description = "The mail is queued"),
    (status = 400, description = "`invalidEmail`", body = ErrorBody),
    (status = 429, description = "`rateLimited`, with `Retry-After`", body = ErrorBody),
))]
pub(super) async fn request_magic_link(
    State(state): State<AppState>,
    ClientAddress(address): ClientAddress,
    Json(request): Json<MagicLinkRequest>,
) -> ApiResult<StatusCode> {
    request_mail(&state, address, MailKind::SignIn, &request.email).await?;
    Ok(StatusCode::ACCEPTED)
}

/// Signs in with a mailed token, and creates the account if there is none.
///
/// The first redemption verifies the email. Anyone can register an unverified email, so it also
/// clears the password and revokes all earlier tokens, unless the request carries one of them.
#[utoipa::path(post, path = "/auth/magic/redeem", tag = "auth", security((), ("bearer" = [])),
    request_body = MagicLinkRedemption,
    responses(
        (status = 200, description = "Signed in", body = Session),
        (status = 400, description = "`invalidEmail` or `invalidLink`", body = ErrorBody),
        (status = 409, description = "`deletionPending`", body = ErrorBody),
        (status = 429, description = "`rateLimited`, with `Retry-After`", body = ErrorBody),
    ),
)]
pub(super) async fn redeem_magic_link(
    State(state): State<AppState>,
    ClientAddress(address): ClientAddress,
    requester: ApiResult<AuthUser>,
    Json(redemption): Json<MagicLinkRedemption>,
) -> ApiResult<Json<Session>> {
    RateLimit::AuthRequests(address).consume(&state).await?;
    let email = EmailAddress::parse(&redemption.email)?;
    let requester_id = match requester {
        Ok(requester) => Some(requester.id),
        Err(ApiError::Unauthorized) => None,
        Err(error) => return Err(error),
    };

    let mut transaction = state.pool.begin().await?;
    let recipient = consume_token(&mut transaction, &redemption.token, Purpose::SignIn).await?;
    if recipient.as_str() != email.as_str() {
        return Err(ApiError::InvalidLink);
    }
    let user_id = upsert_verified_user(&mut transaction, &email, requester_id).await?;
    let session =
        create_session(&state, &mut transaction, user_id, SignInMethod::MagicLink).await?;
    transaction.commit().await?;
    Ok(Json(session))
}

async fn upsert_verified_user(
    transaction: &mut PgConnection,
    email: &EmailAddress,
    requester_id: Option<Uuid>,
) -> ApiResult<Uuid> {
    // The no-op update locks and returns an existing row.
    let user = sqlx::query!(
        "INSERT INTO users (email, is_email_verified) VALUES ($1, true)
         ON CONFLICT (email) DO UPDATE SET revision = users.revision
         RETURNING id, is_email_verified, deletion_requested_at",
        email.as_str(),
    )
    .fetch_one(&mut *transaction)
    .await?;
    if user.deletion_requested_at.is_some() {
        return Err(ApiError::DeletionPending);
    }
    if user.is_email_verified {
        return Ok(user.id);
    }

    let is_registrant = requester_id == Some(user.id);
    sqlx::query!(
        "UPDATE users
         SET is_email_verified = true, password_hash = CASE WHEN $2 THEN password_hash END
         WHERE id = $1",
        user.id,
        is_registrant,
    )
    .execute(&mut *transaction)
    .await?;
    if !is_registrant {
        revoke_tokens(transaction, user.id, None).await?;
    }
    Ok(user.id)
}
