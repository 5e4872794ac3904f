use sqlx::PgPool;

use crate::{AppState, account::deletion, entitlements, error::log_failure, photos};

/// Runs each maintenance step once. A failed step is logged and does not prevent the others.
pub async fn run_maintenance(state: AppState) {
    let results = [
        (
            "account erasure",
            deletion::erase_marked_users(&state).await,
        ),
        ("pruning", prune_expired_rows(&state.pool).await),
        (
            "photo cleanup",
            photos::delete_unreferenced_photos(&state).await,
        ),
        (
            "entitlement recheck",
            entitlements::recheck_entitlements(&state).await,
        ),
    ];
    for (step_name, result) in results {
        if let Err(error) = result {
            log_failure(step_name, error);
        }
    }
}

async fn prune_expired_rows(pool: &PgPool) -> anyhow::Result<()> {
    let queries = [
        sqlx::query!("DELETE FROM auth_tokens WHERE expires_at < now()"),
        sqlx::query!("DELETE FROM email_tokens WHERE expires_at < now()"),
        sqlx::query!("DELETE FROM rate_limits WHERE window_ends_at < now()"),
        sqlx::query!("DELETE FROM applied_changes WHERE applied_at < now() - interval '90 days'"),
        // Mail jobs contain addresses. apalis owns these tables, so the queries are unchecked.
        sqlx::query(
            "DELETE FROM apalis.jobs
             WHERE status IN ('Done', 'Killed') OR run_at < now() - interval '1 day'",
        ),
        sqlx::query(
            "DELETE FROM apalis.workers WHERE last_seen < now() - interval '1 day'
                 AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id)",
        ),
    ];
    for query in queries {
        query.execute(pool).await?;
    }
    Ok(())
}
