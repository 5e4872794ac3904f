use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use sqlx::{PgConnection, types::Json};
use utoipa::ToSchema;
use uuid::Uuid;

use super::bodies::{ArmyList, CollectionItem, Game};
use crate::timestamp::Timestamp;

/// JSON text that the server stores and returns without rewriting it.
pub type RawBody = Json<Box<RawValue>>;

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "record_kind", rename_all = "snake_case")]
pub enum RecordKind {
    List,
    Game,
    CollectionItem,
}

/// The body that matches the record's `kind`. The server stores it as received, additional fields
/// included, and checks only that it is an object of at most 900 KiB without U+0000 or an unpaired
/// surrogate.
#[derive(Serialize, ToSchema)]
#[serde(untagged)]
#[expect(dead_code, reason = "only describes the schema")]
pub enum RecordBody {
    List(Box<ArmyList>),
    Game(Box<Game>),
    CollectionItem(Box<CollectionItem>),
}

/// A record as the server stores it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncRecord {
    pub id: Uuid,
    pub kind: RecordKind,
    pub updated_at: Timestamp,
    pub deleted: bool,
    /// Null in a tombstone.
    #[schema(value_type = Option<RecordBody>, required)]
    pub body: Option<RawBody>,
    /// In a conflict copy, the id of the record whose concurrent edit won.
    #[schema(required)]
    pub conflict_of: Option<Uuid>,
    /// Increases with every write to any of the user's records.
    pub revision: i64,
    #[serde(skip)]
    pub change_id: Uuid,
    #[serde(skip)]
    pub photo_id: Option<Uuid>,
}

pub async fn find_record(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<SyncRecord>> {
    sqlx::query_as!(
        SyncRecord,
        r#"SELECT id, kind AS "kind: _", updated_at, body IS NULL AS "deleted!", body AS "body: _",
               conflict_of, revision, change_id, photo_id
           FROM records WHERE user_id = $1 AND id = $2"#,
        user_id,
        id,
    )
    .fetch_optional(connection)
    .await
}

/// Inserts or replaces `record` under the user's next revision, and returns it with that revision.
/// The counter's row stays locked until commit, so revision order is commit order and a pull cannot
/// skip a record.
pub async fn write_record(
    transaction: &mut PgConnection,
    user_id: Uuid,
    record: SyncRecord,
) -> sqlx::Result<SyncRecord> {
    let revision = sqlx::query_scalar!(
        "WITH counter AS (UPDATE users SET revision = revision + 1 WHERE id = $1 RETURNING revision)
         INSERT INTO records
             (user_id, id, kind, updated_at, body, body_size, photo_id, conflict_of, change_id, revision)
         SELECT $1, $2, $3, $4, $5::text::json, coalesce(octet_length($5), 0), $6, $7, $8, revision
         FROM counter
         ON CONFLICT (user_id, id) DO UPDATE SET
             kind = excluded.kind, updated_at = excluded.updated_at, body = excluded.body,
             body_size = excluded.body_size, photo_id = excluded.photo_id,
             conflict_of = excluded.conflict_of, change_id = excluded.change_id,
             revision = excluded.revision
         RETURNING revision",
        user_id,
        record.id,
        record.kind as RecordKind,
        record.updated_at.0,
        record.body.as_ref().map(|body| body.get()),
        record.photo_id,
        record.conflict_of,
        record.change_id,
    )
    .fetch_one(transaction)
    .await?;
    Ok(SyncRecord { revision, ..record })
}
