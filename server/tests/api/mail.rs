use serde_json::json;
use sqlx::PgPool;
use warhost_server::mail::{SmtpConfig, SmtpMailer};

use crate::support::*;

fn create_mailer(smtp_url: &str) -> anyhow::Result<SmtpMailer> {
    SmtpMailer::new(&SmtpConfig {
        smtp_url: smtp_url.into(),
    })
}

async fn request_link_over_smtp(pool: PgPool, smtp_server: &SmtpServer) -> TestApp {
    let mailer = create_mailer(&smtp_server.url).unwrap();
    let app = TestApp::start_with(pool, |_, services| services.mailer = Box::new(mailer)).await;
    app.anonymous
        .post("/auth/magic", json!({"email": EMAIL}))
        .await
        .assert_status(202);
    app
}

#[sqlx::test]
async fn mail_is_sent_over_smtp_as_text_and_html(pool: PgPool) {
    let smtp_server = SmtpServer::start(&[]).await;

    let _app = request_link_over_smtp(pool, &smtp_server).await;

    let message = smtp_server.wait_for_message().await;
    for expected in [
        "To: general@example.com",
        "Subject: Sign in to Warhost",
        "text/plain",
        "text/html",
    ] {
        assert!(
            message.contains(expected),
            "{expected} is missing from {message}"
        );
    }
}

#[sqlx::test]
async fn transient_rejection_is_retried(pool: PgPool) {
    let smtp_server = SmtpServer::start(&[451]).await;

    let app = request_link_over_smtp(pool, &smtp_server).await;

    app.wait_until_mail_jobs_finish().await;
    assert_eq!(smtp_server.count_messages(), 1);
}

#[sqlx::test]
async fn permanent_rejection_is_not_retried(pool: PgPool) {
    let smtp_server = SmtpServer::start(&[550]).await;

    let app = request_link_over_smtp(pool, &smtp_server).await;

    app.wait_until_mail_jobs_finish().await;
    assert_eq!(smtp_server.count_messages(), 0);
}

#[sqlx::test]
async fn html_button_has_the_link_of_the_text(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.anonymous
        .post("/auth/magic", json!({"email": EMAIL}))
        .await;

    let mail = app.mailbox.take_mail(EMAIL).await;

    let link = mail
        .text
        .lines()
        .find(|line| line.contains("/auth/link#"))
        .unwrap();
    assert!(mail.html.contains(&format!(r#"href="{link}""#)));
}

#[tokio::test]
async fn smtp_password_requires_tls() {
    assert!(create_mailer("smtp://user:password@mail.invalid").is_err());
    assert!(create_mailer("smtp://user:password@mail.invalid?tls=required").is_ok());
}
