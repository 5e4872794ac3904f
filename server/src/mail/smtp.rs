use std::time::Duration;

use anyhow::{Context, ensure};
use async_trait::async_trait;
use clap::Args;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor, message::MultiPart,
    transport::smtp,
};
use secrecy::{ExposeSecret, SecretString};
use url::Url;

use super::{Mail, MailError, Mailer};

const SEND_TIMEOUT: Duration = Duration::from_secs(15);

#[derive(Args)]
pub struct SmtpConfig {
    /// smtps://user:password@host, or smtp://user:password@host:587?tls=required for STARTTLS
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: SecretString,
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
}

impl SmtpMailer {
    /// Fails if the URL is malformed or would send a password without TLS.
    pub fn new(config: &SmtpConfig) -> anyhow::Result<Self> {
        let url = Url::parse(config.smtp_url.expose_secret()).context("SMTP_URL is not a URL")?;
        let is_encrypted = url.scheme() == "smtps"
            || url
                .query_pairs()
                .any(|(name, value)| name == "tls" && value == "required");
        ensure!(
            is_encrypted || url.password().is_none(),
            "SMTP_URL has a password, so it must use smtps:// or ?tls=required"
        );
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(url.as_str())
            .context("SMTP_URL is not an SMTP address")?;
        Ok(Self {
            transport: builder.build(),
        })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_mail(&self, mail: Mail) -> Result<(), MailError> {
        let message_id = format!("<{}@{}>", uuid::Uuid::new_v4(), mail.sender.email.domain());
        let message = Message::builder()
            .message_id(Some(message_id))
            .from(mail.sender)
            .to(mail.recipient.into())
            .subject(mail.subject)
            .multipart(MultiPart::alternative_plain_html(mail.text, mail.html))
            .map_err(|error| MailError::Permanent(error.to_string()))?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .map_err(|_| MailError::Transient(format!("no SMTP reply within {SEND_TIMEOUT:?}")))?
            .map_err(|error| convert_error(&error))?;
        Ok(())
    }
}

/// Keeps only the code of an SMTP reply, because its text often quotes the recipient.
fn convert_error(error: &smtp::Error) -> MailError {
    match error.status() {
        Some(code) if error.is_permanent() => MailError::Permanent(format!("SMTP reply {code}")),
        Some(code) => MailError::Transient(format!("SMTP reply {code}")),
        None => MailError::Transient(error.to_string()),
    }
}
