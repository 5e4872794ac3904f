//! The scheduled job that keeps the published snapshot current.

use anyhow::ensure;
use sqlx::PgPool;

use super::{RulesSource, list_snapshots, publish_snapshot};
use crate::{AppState, error::log_failure};

/// A greater loss suggests a truncated or restructured source rather than a rules update.
const MAX_LOST_UNIT_PERCENT: usize = 20;

#[derive(Debug, PartialEq)]
pub enum RefreshOutcome {
    Published,
    /// The version is current, or the maintainer has replaced it.
    AlreadyPublished,
}

/// Compiles `source` and publishes the result, unless that would undo a rollback or lose over a
/// fifth of the units. A failure keeps the current snapshot.
pub async fn refresh_rules(pool: &PgPool, source: &RulesSource) -> anyhow::Result<RefreshOutcome> {
    let snapshot = source.compile_snapshot().await?;
    let history = list_snapshots(pool).await?;
    if history
        .iter()
        .any(|published| published.version == snapshot.version)
    {
        return Ok(RefreshOutcome::AlreadyPublished);
    }
    if let Some(current) = history.first() {
        check_unit_loss(usize::try_from(current.unit_count)?, snapshot.count_units())?;
    }
    publish_snapshot(pool, snapshot).await?;
    Ok(RefreshOutcome::Published)
}

fn check_unit_loss(current_count: usize, new_count: usize) -> anyhow::Result<()> {
    ensure!(
        current_count.saturating_sub(new_count) * 100 <= current_count * MAX_LOST_UNIT_PERCENT,
        "unit count fell from {current_count} to {new_count}, by more than {MAX_LOST_UNIT_PERCENT}%"
    );
    Ok(())
}

pub async fn run_refresh(state: AppState) {
    let Some(source) = &state.config.rules_source else {
        return;
    };
    match refresh_rules(&state.pool, source).await {
        Ok(outcome) => tracing::info!(?outcome, "rules refreshed"),
        Err(error) => log_failure("rules refresh", error),
    }
}

/// Gives a new installation its rules without waiting for the schedule.
pub async fn run_initial_refresh(state: AppState) {
    match list_snapshots(&state.pool).await {
        Ok(history) if history.is_empty() => run_refresh(state).await,
        Ok(_) => {}
        Err(error) => log_failure("rules refresh", error),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn check_unit_loss_accepts_exactly_a_fifth() {
        assert!(check_unit_loss(1000, 800).is_ok());
    }

    #[test]
    fn check_unit_loss_rejects_more_than_a_fifth() {
        assert!(check_unit_loss(1000, 799).is_err());
    }
}
