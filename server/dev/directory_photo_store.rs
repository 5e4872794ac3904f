use std::{
    io::{self, ErrorKind},
    path::PathBuf,
};

use async_trait::async_trait;
use axum::body::Bytes;
use tokio::fs;
use uuid::Uuid;
use warhost_server::photos::{PhotoKey, PhotoStore};

/// Keeps each photo as the file `{user_id}_{photo_id}` in one directory.
pub struct DirectoryPhotoStore {
    directory: PathBuf,
}

impl DirectoryPhotoStore {
    pub fn new(directory: PathBuf) -> Self {
        Self { directory }
    }

    fn build_path(&self, key: PhotoKey) -> PathBuf {
        self.directory
            .join(format!("{}_{}", key.user_id, key.photo_id))
    }
}

#[async_trait]
impl PhotoStore for DirectoryPhotoStore {
    async fn put_photo(&self, key: PhotoKey, content: Bytes) -> anyhow::Result<()> {
        // Like S3, this never shows a reader a partial file.
        let temporary_path = self.directory.join(format!("{}.tmp", Uuid::new_v4()));
        fs::create_dir_all(&self.directory).await?;
        fs::write(&temporary_path, content).await?;
        Ok(fs::rename(temporary_path, self.build_path(key)).await?)
    }

    async fn get_photo(&self, key: PhotoKey) -> anyhow::Result<Option<Bytes>> {
        let content = ignore_not_found(fs::read(self.build_path(key)).await)?;
        Ok(content.map(Bytes::from))
    }

    async fn delete_photo(&self, key: PhotoKey) -> anyhow::Result<()> {
        ignore_not_found(fs::remove_file(self.build_path(key)).await)?;
        Ok(())
    }
}

fn ignore_not_found<T>(result: io::Result<T>) -> io::Result<Option<T>> {
    match result {
        Err(error) if error.kind() == ErrorKind::NotFound => Ok(None),
        result => result.map(Some),
    }
}
