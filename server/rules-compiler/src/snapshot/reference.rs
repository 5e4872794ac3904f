use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// The explanation of a weapon ability, keyword or other game term.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GlossaryEntry {
    /// Without a parameter that varies: `Ward` explains `WARD (5+)`, `Anti-X` every `Anti-` ability.
    pub term: String,
    /// Uses the same markup as `RuleText.body`.
    pub body: String,
}

/// One page of the quick reference.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReferenceTopic {
    pub id: String,
    pub title: String,
    pub summary: String,
    pub steps: Vec<ReferenceStep>,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReferenceStep {
    pub title: String,
    pub body: String,
}

/// A name that other list builders print for one or more units, or for a Regiment of Renown.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NameAlias {
    pub alias: String,
    pub names: Vec<String>,
}
