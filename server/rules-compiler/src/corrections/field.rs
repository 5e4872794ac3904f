//! Replaces a single value.

use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};

use super::{Outcome, find_unit_index};
use crate::snapshot::Army;
use crate::supplement::SourceContent;

#[derive(Debug, Deserialize)]
pub struct UnitFieldChange {
    pub army: String,
    unit: String,
    #[serde(flatten)]
    change: FieldChange,
}

impl UnitFieldChange {
    pub fn apply(&self, army: &mut Army) -> Outcome {
        let index = find_unit_index(army, &self.unit)?;
        self.change.apply(&mut army.units[index], &self.unit)
    }
}

#[derive(Debug, Deserialize)]
pub struct WarscrollFieldChange {
    warscroll: String,
    #[serde(flatten)]
    change: FieldChange,
}

impl WarscrollFieldChange {
    /// Changes the faction's warscroll and its shared copy.
    pub fn apply(&self, content: &mut SourceContent) -> Outcome {
        let name = &self.warscroll;
        let warscrolls = content
            .factions
            .iter_mut()
            .flat_map(|faction| &mut faction.warscrolls);
        let copies: Vec<_> = warscrolls
            .chain(&mut content.shared_warscrolls)
            .filter(|warscroll| &warscroll.name == name)
            .collect();
        if copies.is_empty() {
            return Err(format!("the source has no warscroll {name}"));
        }
        copies
            .into_iter()
            .try_for_each(|warscroll| self.change.apply(warscroll, name))
    }
}

#[derive(Debug, Deserialize)]
pub struct ArmyFieldChange {
    pub army: String,
    #[serde(flatten)]
    change: FieldChange,
}

impl ArmyFieldChange {
    pub fn apply(&self, army: &mut Army) -> Outcome {
        self.change.apply(army, &self.army)
    }
}

/// Identifies the option by id, because its name is not unique within a faction.
#[derive(Debug, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct OptionFieldChange {
    option_id: String,
    #[serde(flatten)]
    change: FieldChange,
}

impl OptionFieldChange {
    pub fn apply(&self, content: &mut SourceContent) -> Outcome {
        let name = format!("option {}", self.option_id);
        let options = content
            .factions
            .iter_mut()
            .flat_map(|faction| &mut faction.options);
        let option = options
            .chain(&mut content.shared_options)
            .find(|option| option.id == self.option_id)
            .ok_or_else(|| format!("the source has no {name}"))?;
        self.change.apply(option, &name)
    }
}

/// Values are written as in the snapshot's JSON. An omitted field is `null`.
#[derive(Debug, Deserialize)]
struct FieldChange {
    /// A field name, or a path such as `weapons/0/defaultCount`.
    field: String,
    replaces: Value,
    value: Value,
}

impl FieldChange {
    fn apply<T: Serialize + DeserializeOwned + PartialEq>(
        &self,
        target: &mut T,
        name: &str,
    ) -> Outcome {
        let Self {
            field,
            replaces,
            value,
        } = self;
        let mut document = json!(target);
        let slot = field
            .split('/')
            .try_fold(&mut document, |parent, key| match parent {
                Value::Object(fields) => Some(fields.entry(key).or_insert(Value::Null)),
                _ => parent.get_mut(key.parse::<usize>().ok()?),
            });
        let slot = slot.ok_or_else(|| format!("{name} has no {field}"))?;
        if slot != replaces {
            return Err(format!("{field} of {name} is {slot}, not {replaces}"));
        }
        *slot = value.clone();
        let corrected: T = serde_json::from_value(document)
            .map_err(|cause| format!("invalid value for {field}: {cause}"))?;
        if &corrected == target {
            return Err(format!("setting {field} does not change {name}"));
        }
        *target = corrected;
        Ok(())
    }
}
