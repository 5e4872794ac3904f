use uuid::Uuid;

use super::PhotoKey;
use crate::AppState;

/// Deletes the photos that no record, conflict copies included, has referenced for 30 days.
pub async fn delete_unreferenced_photos(state: &AppState) -> anyhow::Result<()> {
    // Updates only the photos that gained their first reference or lost their last one.
    sqlx::query!(
        "UPDATE photos SET unreferenced_since = CASE WHEN unreferenced_since IS NULL THEN now() END
         WHERE (unreferenced_since IS NOT NULL) = EXISTS (
             SELECT FROM records WHERE records.user_id = photos.user_id AND photo_id = photos.id
         )"
    )
    .execute(&state.pool)
    .await?;

    let keys = sqlx::query_as!(
        PhotoKey,
        "SELECT user_id, id AS photo_id FROM photos
         WHERE unreferenced_since < now() - interval '30 days'"
    )
    .fetch_all(&state.pool)
    .await?;
    delete_photos(state, keys).await
}

pub async fn delete_user_photos(state: &AppState, user_id: Uuid) -> anyhow::Result<()> {
    let keys = sqlx::query_as!(
        PhotoKey,
        "SELECT user_id, id AS photo_id FROM photos WHERE user_id = $1",
        user_id
    )
    .fetch_all(&state.pool)
    .await?;
    delete_photos(state, keys).await
}

/// A row outlives its object, so a failed deletion is repeated by the next run.
async fn delete_photos(state: &AppState, keys: Vec<PhotoKey>) -> anyhow::Result<()> {
    for key in keys {
        state.services.photo_store.delete_photo(key).await?;
        sqlx::query!(
            "DELETE FROM photos WHERE user_id = $1 AND id = $2",
            key.user_id,
            key.photo_id
        )
        .execute(&state.pool)
        .await?;
    }
    Ok(())
}
