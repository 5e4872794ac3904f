//! Parses one change of a push, separately from the rest of its batch.

use serde::Deserialize;
use serde_json::{Value, value::RawValue};
use utoipa::ToSchema;
use uuid::Uuid;

use super::record::{RawBody, RecordBody, RecordKind, SyncRecord};
use crate::{photos::parse_photo_uri, timestamp::Timestamp};

const MAX_BODY_BYTES: usize = 900 * 1024;

/// A version of a record that a device wants stored.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncChange {
    id: Uuid,
    kind: RecordKind,
    updated_at: Timestamp,
    deleted: bool,
    /// Null if, and only if, `deleted` is true.
    #[schema(value_type = Option<RecordBody>, required)]
    body: Option<RawBody>,
    #[schema(required)]
    conflict_of: Option<Uuid>,
    /// The `revision` of this record that the device last received, or 0.
    #[schema(minimum = 0)]
    base_revision: i64,
    /// Stays the same until the device has received a result for its latest edit of this record.
    change_id: Uuid,
}

/// Returns the proposed record, whose `revision` is the change's `baseRevision`, or `None` if the
/// change is invalid.
pub fn parse_change(json: &RawValue) -> Option<SyncRecord> {
    let change: SyncChange = serde_json::from_str(json.get()).ok()?;
    if change.deleted == change.body.is_some() || change.base_revision < 0 {
        return None;
    }
    let photo_id = match &change.body {
        Some(body) => parse_body(body)?["photoUri"]
            .as_str()
            .and_then(parse_photo_uri),
        None => None,
    };
    Some(SyncRecord {
        id: change.id,
        kind: change.kind,
        updated_at: change.updated_at,
        deleted: change.deleted,
        body: change.body,
        conflict_of: change.conflict_of,
        revision: change.base_revision,
        change_id: change.change_id,
        photo_id,
    })
}

/// serde_json rejects an unpaired surrogate and nesting deeper than 128 levels.
fn parse_body(body: &RawValue) -> Option<Value> {
    if body.get().len() > MAX_BODY_BYTES {
        return None;
    }
    let value: Value = serde_json::from_str(body.get()).ok()?;
    (value.is_object() && !contains_nul(&value)).then_some(value)
}

/// PostgreSQL's JSON operators fail on U+0000.
fn contains_nul(value: &Value) -> bool {
    match value {
        Value::String(text) => text.contains('\0'),
        Value::Array(items) => items.iter().any(contains_nul),
        Value::Object(fields) => fields
            .iter()
            .any(|(key, value)| key.contains('\0') || contains_nul(value)),
        Value::Null | Value::Bool(_) | Value::Number(_) => false,
    }
}
