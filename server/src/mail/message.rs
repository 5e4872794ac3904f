use askama::Template;
use lettre::message::Mailbox;

use super::{Mail, MailJob, MailKind};
use crate::auth::email_token::LIFETIME_MINUTES;

struct MailContent {
    subject: &'static str,
    instruction: &'static str,
    button_label: &'static str,
    /// For a recipient who did not request the mail.
    footnote: &'static str,
}

#[derive(Template)]
#[template(path = "mail/link.html")]
struct HtmlBody<'a> {
    content: &'a MailContent,
    link: &'a str,
}

#[derive(Template)]
#[template(path = "mail/link.txt")]
struct TextBody<'a> {
    content: &'a MailContent,
    link: &'a str,
}

pub fn compose_mail(sender: &Mailbox, job: &MailJob, link: &str) -> anyhow::Result<Mail> {
    let content = &select_content(job.kind);
    Ok(Mail {
        sender: sender.clone(),
        recipient: job.recipient.as_str().parse()?,
        subject: content.subject,
        text: TextBody { content, link }.render()?,
        html: HtmlBody { content, link }.render()?,
    })
}

fn select_content(kind: MailKind) -> MailContent {
    match kind {
        MailKind::SignIn => MailContent {
            subject: "Sign in to Warhost",
            instruction: "Open this link on the phone where you asked for it.",
            button_label: "Sign in",
            footnote: "Didn’t ask to sign in? You can ignore this email.",
        },
        MailKind::Verification => MailContent {
            subject: "Confirm your email for Warhost",
            instruction: "Welcome to Warhost. Open this link on the phone where you signed up.",
            button_label: "Confirm my email",
            footnote: "Didn’t sign up? You can ignore this email.",
        },
        MailKind::Deletion => MailContent {
            subject: "Delete your Warhost account",
            instruction: "Open this link to confirm that you want your account and data erased.",
            button_label: "Continue",
            footnote: "Didn’t ask for this? Ignore this email and nothing will be deleted.",
        },
    }
}
