use serde::Serialize;
use utoipa::ToSchema;

/// The body of a `collectionItem` record.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CollectionItem {
    warscroll_id: Option<String>,
    name: String,
    faction_id: String,
    faction_name: String,
    /// Number of models.
    quantity: u32,
    stage: CollectionStage,
    /// `/photos/{id}`, never a device path.
    photo_uri: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum CollectionStage {
    Sprue,
    Assembled,
    Primed,
    Painted,
    Based,
    BattleReady,
}
