use serde_json::json;
use sqlx::{ConnectOptions, PgPool};
use tempfile::TempDir;
use tokio_util::sync::{CancellationToken, DropGuard};
use url::Url;
use warhost_server::{
    AppState, Config, Services, build_router,
    config::RateLimitConfig,
    database::{DatabaseConfig, open_pool},
    jobs::run_maintenance,
    serve,
};

use super::{
    ApiClient, DirectoryPhotoStore, JWT_SECRET, bind_loopback,
    fake_purchase_verifier::FakePurchaseVerifier, mailbox::Mailbox, wait_until,
};

/// Tests run the scheduled jobs themselves.
const DISTANT_SCHEDULE: &str = "0 0 0 1 1 * 2099";

/// The server, running in the test's process with stand-ins for its services.
pub struct TestApp {
    pub anonymous: ApiClient,
    pub mailbox: Mailbox,
    pub pool: PgPool,
    pub photo_directory: TempDir,
    state: AppState,
    _shutdown: DropGuard,
}

impl TestApp {
    pub async fn start(pool: PgPool) -> Self {
        Self::start_with(pool, |_, _| {}).await
    }

    pub async fn start_with(
        pool: PgPool,
        customize: impl FnOnce(&mut Config, &mut Services),
    ) -> Self {
        let (listener, url) = bind_loopback().await;
        let mailbox = Mailbox::default();
        let photo_directory = TempDir::new().unwrap();
        let mut config = build_config(url.clone());
        let mut services = Services {
            mailer: Box::new(mailbox.clone()),
            photo_store: Box::new(DirectoryPhotoStore::new(photo_directory.path().into())),
            purchase_verifier: Box::new(FakePurchaseVerifier),
        };
        customize(&mut config, &mut services);

        let database = DatabaseConfig {
            database_url: pool.connect_options().to_url_lossy().as_str().into(),
            database_pool_size: 6,
        };
        let state = AppState::new(config, open_pool(&database).await.unwrap(), services).unwrap();
        let shutdown = CancellationToken::new();
        let termination = shutdown.clone().cancelled_owned();
        tokio::spawn(serve(
            listener,
            build_router(state.clone()),
            state.clone(),
            termination,
        ));
        wait_until(async || is_listening_for_changes(&pool).await).await;

        Self {
            anonymous: ApiClient::new(url),
            mailbox,
            pool,
            photo_directory,
            state,
            _shutdown: shutdown.drop_guard(),
        }
    }

    /// Registers `email` and discards its verification mail.
    pub async fn register(&self, email: &str) -> ApiClient {
        let client = self
            .anonymous
            .with_session(&self.anonymous.register(email).await);
        self.mailbox.take_mail(email).await;
        client
    }

    pub async fn register_premium(&self, email: &str) -> ApiClient {
        let client = self.register(email).await;
        client.set_premium_expiry(chrono::TimeDelta::days(30)).await;
        client
    }

    pub async fn request_magic_token(&self, email: &str) -> String {
        self.anonymous
            .post("/auth/magic", json!({"email": email}))
            .await
            .assert_status(202);
        self.mailbox.take_token(email).await
    }

    pub async fn sign_in_with_link(&self, email: &str) -> ApiClient {
        let token = self.request_magic_token(email).await;
        self.anonymous
            .with_session(&self.anonymous.redeem_token(email, &token).await)
    }

    pub async fn run_maintenance(&self) {
        run_maintenance(self.state.clone()).await;
    }

    /// Tests move stored times into the past with this, in place of a clock.
    pub async fn execute_sql(&self, statement: &'static str) {
        sqlx::query(statement).execute(&self.pool).await.unwrap();
    }

    pub async fn query_count(&self, query: &'static str) -> i64 {
        sqlx::query_scalar(query)
            .fetch_one(&self.pool)
            .await
            .unwrap()
    }

    pub async fn wait_until_mail_jobs_finish(&self) {
        let query = "SELECT count(*) FROM apalis.jobs WHERE status <> 'Done'";
        wait_until(async || self.query_count(query).await == 0).await;
    }

    pub fn count_stored_photos(&self) -> usize {
        self.photo_directory.path().read_dir().unwrap().count()
    }
}

fn build_config(public_url: Url) -> Config {
    Config {
        public_url,
        jwt_secret: JWT_SECRET.into(),
        mail_from: "Warhost <hello@example.com>".parse().unwrap(),
        contact_email: "contact@example.com".parse().unwrap(),
        app_link_base: "warhost://auth?token=".parse().unwrap(),
        trust_proxy: false,
        rules_source: None,
        rules_refresh_schedule: DISTANT_SCHEDULE.parse().unwrap(),
        maintenance_schedule: DISTANT_SCHEDULE.parse().unwrap(),
        rate_limits: RateLimitConfig {
            mail_rate_limit: 5,
            login_failure_rate_limit: 10,
            auth_rate_limit: 60,
        },
    }
}

/// The listener wakes every socket when it connects, which must not happen during a test.
async fn is_listening_for_changes(pool: &PgPool) -> bool {
    sqlx::query_scalar(
        "SELECT EXISTS (SELECT FROM pg_stat_activity
         WHERE datname = current_database() AND state = 'idle' AND query LIKE 'LISTEN%user_changed%')",
    )
    .fetch_one(pool)
    .await
    .unwrap()
}
