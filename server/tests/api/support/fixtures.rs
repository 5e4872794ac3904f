use serde_json::{Value, json};
use tempfile::NamedTempFile;
use uuid::Uuid;

pub const EMAIL: &str = "general@example.com";
pub const OTHER_EMAIL: &str = "opponent@example.com";
pub const PASSWORD: &str = "correct horse";
pub const JWT_SECRET: &str = "test-only-secret-of-at-least-32-bytes";

/// Expires in 2100.
pub const FAKE_PURCHASE_TOKEN: &str = "fake-purchase:1:4102444800000";

pub const PHOTO_PATH: &str = "/photos/0b1e7d52-6c0a-4a55-9d53-3f1c2b8a9e10";
pub const JPEG: &[u8] = b"\xFF\xD8\xFF\xE0 image data";

/// Returns a valid change that creates a list, with `overrides` applied.
pub fn build_change(overrides: Value) -> Value {
    let defaults = json!({
        "id": Uuid::new_v4(),
        "kind": "list",
        "updatedAt": build_timestamp(0),
        "deleted": false,
        "body": {"name": "Original"},
        "conflictOf": null,
        "baseRevision": 0,
        "changeId": Uuid::new_v4(),
    });
    merge_fields(defaults, overrides)
}

/// Returns a change that renames `record` at `minute`.
pub fn build_edit(record: &Value, name: &str, minute: u32) -> Value {
    build_change(json!({
        "id": record["id"],
        "kind": record["kind"],
        "baseRevision": record["revision"],
        "updatedAt": build_timestamp(minute),
        "body": {"name": name},
    }))
}

/// Returns a change that deletes `record` at `minute`.
pub fn build_tombstone(record: &Value, minute: u32) -> Value {
    merge_fields(
        build_edit(record, "", minute),
        json!({"deleted": true, "body": null}),
    )
}

pub fn build_timestamp(minute: u32) -> String {
    format!("2025-01-08T10:{minute:02}:00.000Z")
}

pub fn build_share(overrides: Value) -> Value {
    let defaults = json!({
        "listId": "7d444840-9dc0-41d1-b245-5ffdce74fad2",
        "title": "Tunnel Party",
        "text": "Tunnel Party 130/1000 pts\n\nSkaven\n\nRegiment 1\nGrey Seer (130)\n• General",
    });
    merge_fields(defaults, overrides)
}

pub fn merge_fields(mut object: Value, mut overrides: Value) -> Value {
    object
        .as_object_mut()
        .unwrap()
        .append(overrides.as_object_mut().unwrap());
    object
}

pub fn write_temporary_file(content: impl AsRef<[u8]>) -> NamedTempFile {
    let file = NamedTempFile::new().unwrap();
    std::fs::write(&file, content).unwrap();
    file
}
