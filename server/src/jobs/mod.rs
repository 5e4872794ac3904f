//! Background workers. Every instance runs all of them, so each scheduled job is idempotent.

mod maintenance;

use std::{io, time::Duration};

use apalis::{
    layers::retry::{
        HasherRng, RetryPolicy,
        backoff::{ExponentialBackoffMaker, MakeBackoff},
    },
    prelude::*,
};
use apalis_cron::{CronScheduler, Tick};
use apalis_postgres::PostgresStorage;
use cron::Schedule;
use tokio::time::sleep;
use uuid::Uuid;

pub use maintenance::run_maintenance;

use crate::{
    AppState,
    error::log_failure,
    mail::{self, MailJob},
    rules,
};

const RESTART_DELAY: Duration = Duration::from_secs(1);
/// Finds the jobs whose notification was lost with a database connection.
const MAIL_POLL_INTERVAL: Duration = Duration::from_secs(5);
/// After three missed heartbeats, other instances take over a worker's jobs.
const MAIL_HEARTBEAT_INTERVAL: Duration = Duration::from_secs(10);
const MAIL_RETRY_COUNT: usize = 24;
const MIN_MAIL_BACKOFF: Duration = Duration::from_secs(1);
const MAX_MAIL_BACKOFF: Duration = Duration::from_secs(60);

pub(crate) fn spawn_workers(state: &AppState) {
    spawn_worker(state, "mail worker", run_mail_worker);
    spawn_worker(state, "maintenance worker", |state| {
        let schedule = state.config.maintenance_schedule.clone();
        run_cron_worker(state, "maintenance", schedule, run_maintenance)
    });
    if state.config.rules_source.is_some() {
        state.tasks.spawn(rules::run_initial_refresh(state.clone()));
        spawn_worker(state, "rules worker", |state| {
            let schedule = state.config.rules_refresh_schedule.clone();
            run_cron_worker(state, "rules", schedule, rules::run_refresh)
        });
    }
}

/// Restarts the worker until shutdown, because apalis stops one on its first database error.
fn spawn_worker<F>(state: &AppState, name: &'static str, run_worker: fn(AppState) -> F)
where
    F: Future<Output = anyhow::Result<()>> + Send + 'static,
{
    let state = state.clone();
    state.tasks.clone().spawn(async move {
        while !state.shutdown.is_cancelled() {
            if let Err(error) = run_worker(state.clone()).await {
                log_failure(name, error);
            }
            state
                .shutdown
                .run_until_cancelled(sleep(RESTART_DELAY))
                .await;
        }
    });
}

async fn run_mail_worker(state: AppState) -> anyhow::Result<()> {
    let queue_config = apalis_postgres::Config::default()
        .queue(mail::QUEUE_NAME)
        .heartbeat_interval(MAIL_HEARTBEAT_INTERVAL)
        .missed_heartbeats(3);
    let queue = PostgresStorage::<MailJob>::new(&state.pool)
        .with_config(queue_config)
        .with_pubsub()
        .poll_with_interval(MAIL_POLL_INTERVAL);
    let backoff = ExponentialBackoffMaker::new(
        MIN_MAIL_BACKOFF,
        MAX_MAIL_BACKOFF,
        0.1,
        HasherRng::default(),
    )?
    .make_backoff();

    // The queue rejects the name of a running or recently stopped worker.
    let worker = WorkerBuilder::new(format!("mail-{}", Uuid::new_v4()))
        .backend(queue)
        .retry(RetryPolicy::retries(MAIL_RETRY_COUNT).with_backoff(backoff))
        .data(state.clone())
        .build(handle_mail_job);
    Ok(worker.run_until(wait_for_shutdown(state)).await?)
}

async fn handle_mail_job(job: MailJob, state: Data<AppState>) -> Result<(), BoxDynError> {
    let result = mail::deliver_mail(&state, job).await;
    Ok(result.inspect_err(|error| tracing::warn!(%error, "mail delivery failed"))?)
}

async fn run_cron_worker<F>(
    state: AppState,
    name: &'static str,
    schedule: Schedule,
    run_job: fn(AppState) -> F,
) -> anyhow::Result<()>
where
    F: Future<Output = ()> + Send + 'static,
{
    let worker = WorkerBuilder::new(name)
        .backend(CronScheduler::new(schedule))
        .concurrency(1)
        .data(state.clone())
        .build(move |_: Tick, state: Data<AppState>| run_job(AppState::clone(&state)));
    Ok(worker.run_until(wait_for_shutdown(state)).await?)
}

async fn wait_for_shutdown(state: AppState) -> io::Result<()> {
    state.shutdown.cancelled().await;
    Ok(())
}
