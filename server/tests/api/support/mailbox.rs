use std::sync::{Arc, Mutex};

use async_trait::async_trait;
use url::Url;
use warhost_server::mail::{Mail, MailError, Mailer};

use super::wait_until;

/// A mailer that keeps its mail in memory.
#[derive(Clone, Default)]
pub struct Mailbox {
    mails: Arc<Mutex<Vec<Mail>>>,
}

impl Mailbox {
    /// Waits for a mail to `recipient` and removes it.
    pub async fn take_mail(&self, recipient: &str) -> Mail {
        let mut mail = None;
        wait_until(async || {
            let mut mails = self.mails.lock().unwrap();
            mail = mails
                .extract_if(.., |mail| mail.recipient.to_string() == recipient)
                .next();
            mail.is_some()
        })
        .await;
        mail.unwrap()
    }

    pub async fn take_link(&self, recipient: &str) -> Url {
        let mail = self.take_mail(recipient).await;
        mail.text
            .lines()
            .find(|line| line.starts_with("http"))
            .unwrap()
            .parse()
            .unwrap()
    }

    pub async fn take_token(&self, recipient: &str) -> String {
        self.take_link(recipient)
            .await
            .fragment()
            .unwrap()
            .to_owned()
    }

    pub fn is_empty(&self) -> bool {
        self.mails.lock().unwrap().is_empty()
    }
}

#[async_trait]
impl Mailer for Mailbox {
    async fn send_mail(&self, mail: Mail) -> Result<(), MailError> {
        self.mails.lock().unwrap().push(mail);
        Ok(())
    }
}
