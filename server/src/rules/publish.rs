use std::io::Write;

use anyhow::ensure;
use chrono::{DateTime, Utc};
use flate2::{Compression, write::GzEncoder};
use rules_compiler::{check_snapshot, snapshot::RulesSnapshot};
use sqlx::PgPool;
use tokio::task::spawn_blocking;

pub struct PublishedSnapshot {
    pub version: String,
    pub unit_count: i32,
    pub activated_at: DateTime<Utc>,
}

/// Checks and compresses `snapshot` and makes it current, even if it was published before.
pub async fn publish_snapshot(pool: &PgPool, snapshot: RulesSnapshot) -> anyhow::Result<()> {
    let version = snapshot.version.clone();
    let unit_count = i32::try_from(snapshot.count_units())?;
    let gzip_body = spawn_blocking(move || encode_snapshot(&snapshot)).await??;
    sqlx::query!(
        "INSERT INTO rules_snapshots (version, gzip_body, unit_count) VALUES ($1, $2, $3)
         ON CONFLICT (version) DO UPDATE SET activated_at = excluded.activated_at",
        version,
        gzip_body,
        unit_count,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Makes the stored snapshot `version` current again.
pub async fn republish_snapshot(pool: &PgPool, version: &str) -> anyhow::Result<()> {
    let result = sqlx::query!(
        "UPDATE rules_snapshots SET activated_at = DEFAULT WHERE version = $1",
        version
    )
    .execute(pool)
    .await?;
    ensure!(
        result.rows_affected() == 1,
        "snapshot version {version} was never published"
    );
    Ok(())
}

/// Returns every stored snapshot, the current one first.
pub async fn list_snapshots(pool: &PgPool) -> sqlx::Result<Vec<PublishedSnapshot>> {
    sqlx::query_as!(
        PublishedSnapshot,
        "SELECT version, unit_count, activated_at FROM rules_snapshots ORDER BY activated_at DESC"
    )
    .fetch_all(pool)
    .await
}

fn encode_snapshot(snapshot: &RulesSnapshot) -> anyhow::Result<Vec<u8>> {
    check_snapshot(snapshot)?;
    let mut encoder = GzEncoder::new(Vec::new(), Compression::best());
    encoder.write_all(&serde_json::to_vec(snapshot)?)?;
    Ok(encoder.finish()?)
}
