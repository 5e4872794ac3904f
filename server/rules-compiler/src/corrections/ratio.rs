//! Replaces the ratios of an army, which are its count limits with `perUnitIds`.

use std::collections::HashMap;

use itertools::Itertools;
use serde::Deserialize;

use super::{Outcome, find_unit_index};
use crate::compile::split_variant_name;
use crate::snapshot::{Army, ArmyUnit, CountLimit};
use crate::supplement::SourceContent;

type KeywordsByWarscrollId = HashMap<String, Vec<String>>;

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct RatioChange {
    pub army: String,
    replaces: SourceRatios,
    value: Vec<Ratio>,
}

#[derive(Debug, Deserialize)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct SourceRatios {
    /// Units that at least one ratio in the source limits.
    limited_unit_count: usize,
}

#[derive(Debug, Deserialize)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct Ratio {
    units: UnitSelector,
    per: UnitSelector,
    min: Option<u32>,
    max: Option<u32>,
    #[serde(default)]
    leaders_only: bool,
}

/// Selects units, with their seasonal variants, that have one of `names` or all of `keywords`.
#[derive(Debug, Default, Deserialize)]
#[serde(default, rename_all = "camelCase", deny_unknown_fields)]
struct UnitSelector {
    names: Vec<String>,
    keywords: Vec<String>,
    excluded_names: Vec<String>,
    label: Option<String>,
}

pub fn index_keywords(content: &SourceContent) -> KeywordsByWarscrollId {
    let warscrolls = content
        .factions
        .iter()
        .flat_map(|faction| &faction.warscrolls);
    warscrolls
        .chain(&content.shared_warscrolls)
        .map(|warscroll| (warscroll.id.clone(), warscroll.keywords.clone()))
        .collect()
}

impl RatioChange {
    pub fn apply(&self, army: &mut Army, keywords: &KeywordsByWarscrollId) -> Outcome {
        let source_ratios = army
            .count_limits
            .iter()
            .filter(|limit| !limit.per_unit_ids.is_empty());
        let count = source_ratios
            .flat_map(|limit| &limit.unit_ids)
            .unique()
            .count();
        let expected_count = self.replaces.limited_unit_count;
        if count != expected_count {
            return Err(format!("ratios limit {count} units, not {expected_count}"));
        }
        let limits: Vec<_> = self
            .value
            .iter()
            .map(|ratio| ratio.build_limit(army, keywords))
            .try_collect()?;
        army.count_limits
            .retain(|limit| limit.per_unit_ids.is_empty());
        army.count_limits.extend(limits);
        Ok(())
    }
}

impl Ratio {
    fn build_limit(&self, army: &Army, keywords: &KeywordsByWarscrollId) -> Outcome<CountLimit> {
        Ok(CountLimit {
            unit_ids: self.units.select_ids(army, keywords)?,
            label: self.units.label.clone(),
            min: self.min,
            max: self.max,
            per_unit_ids: self.per.select_ids(army, keywords)?,
            per_label: self.per.label.clone(),
            leaders_only: self.leaders_only,
        })
    }
}

impl UnitSelector {
    fn select_ids(&self, army: &Army, keywords: &KeywordsByWarscrollId) -> Outcome<Vec<String>> {
        for name in self.names.iter().chain(&self.excluded_names) {
            find_unit_index(army, name)?;
        }
        let units = army
            .units
            .iter()
            .filter(|unit| self.matches(unit, &keywords[&unit.warscroll_id]));
        let ids: Vec<_> = units.map(|unit| unit.id.clone()).collect();
        if ids.is_empty() {
            return Err(format!("no unit has the keywords {:?}", self.keywords));
        }
        Ok(ids)
    }

    fn matches(&self, unit: &ArmyUnit, unit_keywords: &[String]) -> bool {
        let base_name = split_variant_name(&unit.name).0.to_owned();
        let has_keywords = !self.keywords.is_empty()
            && self
                .keywords
                .iter()
                .all(|keyword| unit_keywords.contains(keyword));
        (has_keywords || self.names.contains(&base_name))
            && !self.excluded_names.contains(&base_name)
    }
}
