use regex::Regex;
use sqlx::PgPool;

use crate::support::*;

const PAGE_PATHS: [&str; 5] = [
    "/auth/link",
    "/delete-account",
    "/delete-account/confirm",
    "/privacy",
    "/terms",
];

#[sqlx::test]
async fn every_page_has_a_content_security_policy(pool: PgPool) {
    let app = TestApp::start(pool).await;

    for path in PAGE_PATHS {
        let response = app.anonymous.get(path).await;
        let policy = response.assert_status(200).headers["content-security-policy"]
            .to_str()
            .unwrap();
        assert!(policy.starts_with("default-src 'none'"), "{path}");
    }
}

#[sqlx::test]
async fn every_referenced_asset_is_served(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let asset_pattern = Regex::new(r"/assets/[\w.-]+").unwrap();

    for path in PAGE_PATHS.into_iter().chain(["/assets/theme.css"]) {
        let response = app.anonymous.get(path).await;
        assert!(asset_pattern.is_match(response.text()), "{path}");
        for asset_path in asset_pattern.find_iter(response.text()) {
            app.anonymous
                .get(asset_path.as_str())
                .await
                .assert_status(200);
        }
    }
}

#[sqlx::test]
async fn sign_in_page_opens_the_configured_app_link(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.anonymous.get("/auth/link").await;

    assert!(
        response
            .text()
            .contains(r#"data-app-link-base="warhost://auth?token=""#)
    );
}

#[sqlx::test]
async fn legal_pages_show_the_contact_email(pool: PgPool) {
    let app = TestApp::start(pool).await;

    for path in ["/privacy", "/terms"] {
        assert!(
            app.anonymous
                .get(path)
                .await
                .text()
                .contains("mailto:contact@example.com")
        );
    }
}

#[sqlx::test]
async fn deletion_form_keeps_an_invalid_email_as_text(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app
        .anonymous
        .post_form("/delete-account", "email", r#""><b>"#)
        .await;

    assert!(
        response
            .assert_status(400)
            .text()
            .contains(r#"value="&#34;&#62;&#60;b&#62;""#)
    );
}
