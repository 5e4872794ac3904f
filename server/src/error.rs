//! The API's one error type and its JSON representation.

use axum::{
    Json,
    body::to_bytes,
    http::{StatusCode, header},
    response::{IntoResponse, Response},
};
use serde::Serialize;
use utoipa::ToSchema;

const MAX_REJECTION_MESSAGE_BYTES: usize = 1024;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    InvalidRequest(String),
    #[error("email is not a valid address")]
    InvalidEmail,
    #[error("password must have between 8 and 128 characters")]
    InvalidPassword,
    #[error("token is unknown, expired, already used or was sent to another email")]
    InvalidLink,
    #[error("currentPassword is missing or incorrect")]
    IncorrectPassword,
    #[error("purchaseToken was rejected: {0}")]
    InvalidPurchase(String),
    #[error("email or password is incorrect")]
    InvalidCredentials,
    #[error("bearer token is missing, expired or revoked")]
    Unauthorized,
    #[error("this route requires an active premium entitlement")]
    PremiumRequired,
    #[error("{0} not found")]
    NotFound(&'static str),
    #[error("email already belongs to an account")]
    EmailTaken,
    #[error("the account is being deleted")]
    DeletionPending,
    #[error("the purchase belongs to another account")]
    PurchaseInUse,
    #[error("{0}")]
    PayloadTooLarge(String),
    #[error("{0}")]
    UnsupportedMediaType(&'static str),
    #[error("rate limit exceeded; retry in {retry_after_seconds} seconds")]
    RateLimited { retry_after_seconds: i32 },
    #[error("the store did not respond")]
    StoreUnavailable(#[source] anyhow::Error),
    #[error("the database is unavailable")]
    DatabaseUnavailable(#[source] sqlx::Error),
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
}

/// The body of every error response of the JSON API.
#[derive(Serialize, ToSchema)]
pub struct ErrorBody {
    code: ErrorCode,
    /// For developers. The app words its own message from `code`.
    message: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum ErrorCode {
    InvalidRequest,
    InvalidEmail,
    InvalidPassword,
    InvalidLink,
    IncorrectPassword,
    InvalidPurchase,
    InvalidCredentials,
    Unauthorized,
    PremiumRequired,
    NotFound,
    EmailTaken,
    DeletionPending,
    PurchaseInUse,
    PayloadTooLarge,
    UnsupportedMediaType,
    RateLimited,
    StoreUnavailable,
    Unavailable,
    Internal,
}

impl ApiError {
    fn classify(&self) -> (StatusCode, ErrorCode) {
        use {ErrorCode as Code, StatusCode as Status};
        match self {
            Self::InvalidRequest(_) => (Status::BAD_REQUEST, Code::InvalidRequest),
            Self::InvalidEmail => (Status::BAD_REQUEST, Code::InvalidEmail),
            Self::InvalidPassword => (Status::BAD_REQUEST, Code::InvalidPassword),
            Self::InvalidLink => (Status::BAD_REQUEST, Code::InvalidLink),
            Self::IncorrectPassword => (Status::BAD_REQUEST, Code::IncorrectPassword),
            Self::InvalidPurchase(_) => (Status::BAD_REQUEST, Code::InvalidPurchase),
            Self::InvalidCredentials => (Status::UNAUTHORIZED, Code::InvalidCredentials),
            Self::Unauthorized => (Status::UNAUTHORIZED, Code::Unauthorized),
            Self::PremiumRequired => (Status::FORBIDDEN, Code::PremiumRequired),
            Self::NotFound(_) => (Status::NOT_FOUND, Code::NotFound),
            Self::EmailTaken => (Status::CONFLICT, Code::EmailTaken),
            Self::DeletionPending => (Status::CONFLICT, Code::DeletionPending),
            Self::PurchaseInUse => (Status::CONFLICT, Code::PurchaseInUse),
            Self::PayloadTooLarge(_) => (Status::PAYLOAD_TOO_LARGE, Code::PayloadTooLarge),
            Self::UnsupportedMediaType(_) => {
                (Status::UNSUPPORTED_MEDIA_TYPE, Code::UnsupportedMediaType)
            }
            Self::RateLimited { .. } => (Status::TOO_MANY_REQUESTS, Code::RateLimited),
            Self::StoreUnavailable(_) => (Status::SERVICE_UNAVAILABLE, Code::StoreUnavailable),
            Self::DatabaseUnavailable(_) => (Status::SERVICE_UNAVAILABLE, Code::Unavailable),
            Self::Internal(_) => (Status::INTERNAL_SERVER_ERROR, Code::Internal),
        }
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        match error {
            sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => {
                Self::DatabaseUnavailable(error)
            }
            _ => Self::Internal(error.into()),
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let (status, code) = self.classify();
        let message = self.to_string();
        let mut response = (status, Json(ErrorBody { code, message })).into_response();
        if let Self::RateLimited {
            retry_after_seconds,
        } = self
        {
            response
                .headers_mut()
                .insert(header::RETRY_AFTER, retry_after_seconds.into());
        }
        if status.is_server_error() {
            log_failure("request", self);
        }
        response
    }
}

/// Logs that `operation` failed, with the causes of `error`.
pub fn log_failure(operation: &str, error: impl Into<anyhow::Error>) {
    tracing::error!(error = format!("{:#}", error.into()), "{operation} failed");
}

/// Converts the plain-text and empty errors of extractors, routing and middleware to [`ErrorBody`].
pub async fn convert_rejection(response: Response) -> Response {
    let status = response.status();
    let is_error = status.is_client_error() || status.is_server_error();
    let content_type = response.headers().get(header::CONTENT_TYPE);
    let is_plain_text =
        content_type.is_none_or(|value| value.as_bytes().starts_with(b"text/plain"));
    if !(is_error && is_plain_text) {
        return response;
    }

    let code = match status {
        StatusCode::NOT_FOUND => ErrorCode::NotFound,
        StatusCode::PAYLOAD_TOO_LARGE => ErrorCode::PayloadTooLarge,
        StatusCode::UNSUPPORTED_MEDIA_TYPE => ErrorCode::UnsupportedMediaType,
        StatusCode::SERVICE_UNAVAILABLE => ErrorCode::Unavailable,
        _ if status.is_client_error() => ErrorCode::InvalidRequest,
        _ => ErrorCode::Internal,
    };
    let (mut parts, body) = response.into_parts();
    let message = match to_bytes(body, MAX_REJECTION_MESSAGE_BYTES).await {
        Ok(bytes) if !bytes.is_empty() => String::from_utf8_lossy(&bytes).into_owned(),
        _ => status.to_string(),
    };
    if status == StatusCode::UNPROCESSABLE_ENTITY {
        parts.status = StatusCode::BAD_REQUEST;
    }
    parts.headers.remove(header::CONTENT_TYPE);
    parts.headers.remove(header::CONTENT_LENGTH);
    (parts, Json(ErrorBody { code, message })).into_response()
}
