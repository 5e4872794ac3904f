//! Killed instances and dropped database connections lose no acknowledged change.

use std::{
    cell::{Cell, RefCell},
    collections::BTreeSet,
};

use futures_util::future::join_all;
use reqwest::Method;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

const WRITER_COUNT: usize = 6;
const BATCHES_PER_WRITER: usize = 20;
const CHANGES_PER_BATCH: usize = 3;
const TOTAL_CHANGE_COUNT: usize = WRITER_COUNT * BATCHES_PER_WRITER * CHANGES_PER_BATCH;

/// Concurrent writers that, like the app, repeat a push until an instance acknowledges it.
#[derive(Default)]
struct Workload {
    acknowledged_ids: RefCell<BTreeSet<String>>,
    failure_count: Cell<usize>,
}

impl Workload {
    async fn run_writers(&self, clients: &[ApiClient]) {
        let run_writer = async |writer_index: usize| {
            for _ in 0..BATCHES_PER_WRITER {
                self.push_batch(clients.iter().cycle().skip(writer_index))
                    .await;
            }
        };
        wait_for(join_all((0..WRITER_COUNT).map(run_writer))).await;
    }

    async fn push_batch(&self, clients: impl Iterator<Item = &ApiClient>) {
        let changes: Vec<Value> = (0..CHANGES_PER_BATCH)
            .map(|_| build_change(json!({})))
            .collect();
        for client in clients {
            let request = client
                .build_request(Method::POST, "/sync")
                .json(&json!({"changes": changes}));
            if request
                .send()
                .await
                .is_ok_and(|response| response.status().is_success())
            {
                self.acknowledged_ids
                    .borrow_mut()
                    .extend(collect_ids(&changes));
                return;
            }
            self.failure_count.update(|count| count + 1);
        }
    }

    fn count_acknowledged(&self) -> usize {
        self.acknowledged_ids.borrow().len()
    }

    /// An extra record would be a conflict copy that a retry created.
    async fn assert_stored_exactly_once(&self, client: &ApiClient) {
        assert!(self.failure_count.get() > 0, "no push was interrupted");
        assert_eq!(self.count_acknowledged(), TOTAL_CHANGE_COUNT);
        let stored_ids = collect_ids(&client.pull_records().await);
        assert_eq!(stored_ids, *self.acknowledged_ids.borrow());
    }
}

fn collect_ids(records: &[Value]) -> BTreeSet<String> {
    records
        .iter()
        .map(|record| record["id"].to_string())
        .collect()
}

/// Terminates the other connections to the test's own database.
async fn drop_connections(connection: impl sqlx::PgExecutor<'_>) {
    sqlx::query(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()",
    )
    .execute(connection)
    .await
    .unwrap();
}

#[sqlx::test]
async fn killing_one_of_two_instances_during_pushes_loses_nothing(pool: PgPool) {
    let (mut killed_server, other_server) =
        tokio::join!(ServerProcess::start(&pool), ServerProcess::start(&pool));
    let client = other_server.register(EMAIL).await;
    let clients = [
        client.with_server_of(&killed_server.anonymous),
        client.clone(),
    ];
    let workload = Workload::default();

    tokio::join!(workload.run_writers(&clients), async {
        wait_until(async || workload.count_acknowledged() >= TOTAL_CHANGE_COUNT / 10).await;
        killed_server.kill().await;
    });

    workload.assert_stored_exactly_once(&client).await;
}

#[sqlx::test]
async fn dropping_database_connections_during_pushes_loses_nothing(pool: PgPool) {
    let server = ServerProcess::start(&pool).await;
    let clients = [server.register(EMAIL).await];
    let workload = Workload::default();

    tokio::join!(workload.run_writers(&clients), async {
        for step in 1..=5 {
            wait_until(async || workload.count_acknowledged() >= TOTAL_CHANGE_COUNT * step / 10)
                .await;
            drop_connections(&pool).await;
        }
    });

    workload.assert_stored_exactly_once(&clients[0]).await;
}

#[sqlx::test]
async fn socket_is_told_to_sync_after_the_listener_reconnects(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.register(EMAIL).await;
    let mut socket = LiveSocket::connect(&client).await.unwrap();

    drop_connections(&app.pool).await;

    socket.assert_changed().await;
    client.create_record().await;
    socket.assert_changed().await;
}

#[sqlx::test]
async fn mail_is_delivered_after_database_connections_drop(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.request_magic_token(OTHER_EMAIL).await;

    drop_connections(&app.pool).await;

    wait_until(async || {
        app.anonymous
            .post("/auth/magic", json!({"email": EMAIL}))
            .await
            .status
            == 202
    })
    .await;
    assert_eq!(
        app.mailbox.take_mail(EMAIL).await.subject,
        "Sign in to Warhost"
    );
}

#[sqlx::test]
async fn health_follows_the_availability_of_the_database(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let mut connection = app.pool.acquire().await.unwrap();

    allow_connections(&app.pool, false).await;
    drop_connections(&mut *connection).await;
    wait_until(async || app.anonymous.get("/health").await.status == 503).await;

    allow_connections(&app.pool, true).await;
    app.anonymous.get("/health").await.assert_status(200);
}

/// PostgreSQL accepts this change only from a connection to another database.
async fn allow_connections(pool: &PgPool, is_allowed: bool) {
    let options = pool.connect_options();
    let statement = format!(
        r#"ALTER DATABASE "{}" ALLOW_CONNECTIONS {is_allowed}"#,
        options.get_database().unwrap()
    );
    let admin_pool = PgPool::connect(&std::env::var("DATABASE_URL").unwrap())
        .await
        .unwrap();
    sqlx::query(sqlx::AssertSqlSafe(statement))
        .execute(&admin_pool)
        .await
        .unwrap();
}
