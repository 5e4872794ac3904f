//! Mails that carry a single-use link. A request queues a job, and the job creates the token, so
//! that no token is stored in the queue.

mod message;
mod smtp;

use std::net::IpAddr;

use anyhow::Context;
use apalis::prelude::TaskBuilder;
use async_trait::async_trait;
use lettre::{Address, message::Mailbox};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;

pub use smtp::{SmtpConfig, SmtpMailer};

use crate::{
    AppState,
    auth::{
        EmailAddress,
        email_token::{Purpose, create_token},
    },
    error::ApiResult,
    pages::{DELETION_CONFIRMATION_PATH, SIGN_IN_PATH},
    rate_limit::RateLimit,
};

pub(crate) const QUEUE_NAME: &str = "mail";

pub struct Mail {
    pub sender: Mailbox,
    pub recipient: Address,
    pub subject: &'static str,
    pub text: String,
    pub html: String,
}

/// The messages are logged, so they must not contain the recipient.
#[derive(Debug, thiserror::Error)]
pub enum MailError {
    #[error("permanent failure: {0}")]
    Permanent(String),
    #[error("transient failure: {0}")]
    Transient(String),
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send_mail(&self, mail: Mail) -> Result<(), MailError>;
}

#[derive(Clone, Copy, Serialize, Deserialize)]
pub(crate) enum MailKind {
    SignIn,
    Verification,
    Deletion,
}

#[derive(Clone, Serialize, Deserialize)]
pub(crate) struct MailJob {
    kind: MailKind,
    recipient: EmailAddress,
}

/// Queues a mail that an unauthenticated client asked for, within the rate limits.
pub(crate) async fn request_mail(
    state: &AppState,
    client_address: IpAddr,
    kind: MailKind,
    email: &str,
) -> ApiResult<()> {
    RateLimit::AuthRequests(client_address)
        .consume(state)
        .await?;
    let recipient = EmailAddress::parse(email)?;
    RateLimit::Mails(&recipient).consume(state).await?;
    let mut connection = state.pool.acquire().await?;
    Ok(enqueue_mail(&mut connection, kind, recipient).await?)
}

pub(crate) async fn enqueue_mail(
    connection: &mut PgConnection,
    kind: MailKind,
    recipient: EmailAddress,
) -> anyhow::Result<()> {
    let task = TaskBuilder::new(serde_json::to_vec(&MailJob { kind, recipient })?).build();
    apalis_postgres::queries::push_tasks(connection, QUEUE_NAME, vec![task])
        .await
        .context("cannot queue the mail job")
}

/// Sends the mail of `job`. An error makes the worker retry it.
pub(crate) async fn deliver_mail(state: &AppState, job: MailJob) -> anyhow::Result<()> {
    let (purpose, path) = match job.kind {
        MailKind::SignIn | MailKind::Verification => (Purpose::SignIn, SIGN_IN_PATH),
        MailKind::Deletion if has_active_account(state, &job.recipient).await? => {
            (Purpose::Deletion, DELETION_CONFIRMATION_PATH)
        }
        MailKind::Deletion => return Ok(()),
    };
    let token = create_token(&state.pool, &job.recipient, purpose).await?;
    // A browser does not send the fragment, so the token reaches no access log.
    let link = state.config.build_public_url(&format!("{path}#{token}"));
    let mail = message::compose_mail(&state.config.mail_from, &job, &link)?;

    match state.services.mailer.send_mail(mail).await {
        Err(error @ MailError::Permanent(_)) => {
            tracing::warn!(%error, "mail discarded");
            Ok(())
        }
        result => Ok(result?),
    }
}

async fn has_active_account(state: &AppState, email: &EmailAddress) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM users WHERE email = $1 AND deletion_requested_at IS NULL)
               AS "exists!""#,
        email.as_str(),
    )
    .fetch_one(&state.pool)
    .await
}
