use std::fmt;

use async_trait::async_trait;
use axum::body::Bytes;
use uuid::Uuid;

/// Displays as the object key, `{user_id}/{photo_id}`.
#[derive(Clone, Copy)]
pub struct PhotoKey {
    pub user_id: Uuid,
    pub photo_id: Uuid,
}

impl fmt::Display for PhotoKey {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}/{}", self.user_id, self.photo_id)
    }
}

#[async_trait]
pub trait PhotoStore: Send + Sync {
    /// Creates or replaces the photo.
    async fn put_photo(&self, key: PhotoKey, content: Bytes) -> anyhow::Result<()>;

    async fn get_photo(&self, key: PhotoKey) -> anyhow::Result<Option<Bytes>>;

    /// Also succeeds if the photo does not exist.
    async fn delete_photo(&self, key: PhotoKey) -> anyhow::Result<()>;
}
