use serde_json::json;
use sqlx::{AssertSqlSafe, PgPool};

use crate::support::*;

/// Hold no user data: migration history and the names of job workers.
const SYSTEM_TABLES: [&str; 2] = ["_sqlx_migrations", "workers"];

async fn list_non_empty_tables(pool: &PgPool) -> Vec<String> {
    let table_names: Vec<String> = sqlx::query_scalar(
        "SELECT format('%I.%I', schemaname, tablename) FROM pg_tables
         WHERE schemaname IN ('public', 'apalis') AND tablename <> ALL($1) ORDER BY 1",
    )
    .bind(SYSTEM_TABLES)
    .fetch_all(pool)
    .await
    .unwrap();
    let mut non_empty_names = Vec::new();
    for name in table_names {
        let query = sqlx::query(AssertSqlSafe(format!("SELECT FROM {name}")));
        if query.fetch_optional(pool).await.unwrap().is_some() {
            non_empty_names.push(name);
        }
    }
    non_empty_names
}

async fn create_account_with_data(app: &TestApp, email: &str) -> ApiClient {
    let client = app.register_premium(email).await;
    client.create_record().await;
    client.put_bytes(PHOTO_PATH, JPEG).await.assert_status(204);
    client.share_list(json!({})).await;
    app.request_magic_token(email).await;
    client
}

async fn request_deletion_token(app: &TestApp) -> String {
    app.anonymous
        .post_form("/delete-account", "email", EMAIL)
        .await
        .assert_status(200);
    app.mailbox.take_token(EMAIL).await
}

async fn confirm_deletion(app: &TestApp, token: &str) -> TestResponse {
    app.anonymous
        .post_form("/delete-account/confirm", "token", token)
        .await
}

#[sqlx::test]
async fn nothing_of_a_deleted_user_remains(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = create_account_with_data(&app, EMAIL).await;
    app.wait_until_mail_jobs_finish().await;
    assert_eq!(list_non_empty_tables(&app.pool).await.len(), 10);

    client.post_empty("/me/deletion").await.assert_status(202);
    app.execute_sql("UPDATE rate_limits SET window_ends_at = window_ends_at - interval '1 hour'")
        .await;
    app.run_maintenance().await;

    assert_eq!(list_non_empty_tables(&app.pool).await, [""; 0]);
    assert_eq!(app.count_stored_photos(), 0);
}

#[sqlx::test]
async fn erasure_keeps_the_data_of_other_users(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let other_user = create_account_with_data(&app, OTHER_EMAIL).await;

    create_account_with_data(&app, EMAIL)
        .await
        .post_empty("/me/deletion")
        .await;
    app.run_maintenance().await;

    assert_eq!(other_user.pull_names().await, ["Original"]);
    assert_eq!(other_user.get(PHOTO_PATH).await.body, JPEG);
}

#[sqlx::test]
async fn scheduled_job_erases_a_marked_user(pool: PgPool) {
    let app = TestApp::start_with(pool, |config, _| {
        config.maintenance_schedule = "* * * * * *".parse().unwrap()
    })
    .await;

    app.register(EMAIL).await.post_empty("/me/deletion").await;

    wait_until(async || app.query_count("SELECT count(*) FROM users").await == 0).await;
}

#[sqlx::test]
async fn user_stays_marked_while_a_photo_cannot_be_deleted(pool: PgPool) {
    let app = TestApp::start(pool).await;
    create_account_with_data(&app, EMAIL)
        .await
        .post_empty("/me/deletion")
        .await;
    // The store cannot remove a directory.
    let photo_path = app
        .photo_directory
        .path()
        .read_dir()
        .unwrap()
        .next()
        .unwrap()
        .unwrap()
        .path();
    std::fs::remove_file(&photo_path).unwrap();
    std::fs::create_dir(&photo_path).unwrap();

    app.run_maintenance().await;

    assert_eq!(app.query_count("SELECT count(*) FROM users").await, 1);
}

#[sqlx::test]
async fn request_signs_out_every_device(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let other_device = app.sign_in_with_link(EMAIL).await;

    app.sign_in_with_link(EMAIL)
        .await
        .post_empty("/me/deletion")
        .await;

    other_device
        .get("/me")
        .await
        .assert_error(401, "unauthorized");
}

#[sqlx::test]
async fn request_revokes_web_links_at_once(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register_premium(EMAIL).await;
    let url = client.share_list(json!({})).await;

    client.post_empty("/me/deletion").await;

    app.anonymous.get(&url).await.assert_status(404);
}

#[sqlx::test]
async fn retry_succeeds_before_and_after_erasure(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    client.post_empty("/me/deletion").await;

    client.post_empty("/me/deletion").await.assert_status(202);
    app.run_maintenance().await;
    client.post_empty("/me/deletion").await.assert_status(202);
}

#[sqlx::test]
async fn revoked_token_cannot_delete_an_account(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    client.post_empty("/auth/logout").await;

    client
        .post_empty("/me/deletion")
        .await
        .assert_error(401, "unauthorized");

    app.anonymous
        .log_in(EMAIL, PASSWORD)
        .await
        .assert_status(200);
}

#[sqlx::test]
async fn sign_in_is_refused_until_erasure(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.register(EMAIL).await.post_empty("/me/deletion").await;
    let token = app.request_magic_token(EMAIL).await;

    app.anonymous
        .log_in(EMAIL, PASSWORD)
        .await
        .assert_error(409, "deletionPending");
    app.anonymous
        .redeem_token(EMAIL, &token)
        .await
        .assert_error(409, "deletionPending");
    app.anonymous
        .register(EMAIL)
        .await
        .assert_error(409, "deletionPending");
    app.run_maintenance().await;
    app.anonymous.register(EMAIL).await.assert_status(201);
}

#[sqlx::test]
async fn web_request_deletes_nothing_until_it_is_confirmed(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    let token = request_deletion_token(&app).await;
    client.get("/me").await.assert_status(200);

    confirm_deletion(&app, &token).await.assert_status(200);

    app.anonymous
        .log_in(EMAIL, PASSWORD)
        .await
        .assert_error(409, "deletionPending");
}

#[sqlx::test]
async fn web_request_for_an_unknown_email_succeeds_and_sends_no_mail(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.anonymous
        .post_form("/delete-account", "email", EMAIL)
        .await
        .assert_status(200);

    app.wait_until_mail_jobs_finish().await;
    assert!(app.mailbox.is_empty());
}

#[sqlx::test]
async fn sign_in_token_cannot_confirm_a_deletion(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.register(EMAIL).await;

    let response = confirm_deletion(&app, &app.request_magic_token(EMAIL).await).await;

    assert!(
        response
            .assert_status(400)
            .text()
            .contains("This link has expired")
    );
}

#[sqlx::test]
async fn deletion_token_cannot_sign_in(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.register(EMAIL).await;
    let token = request_deletion_token(&app).await;

    app.anonymous
        .redeem_token(EMAIL, &token)
        .await
        .assert_error(400, "invalidLink");
}
