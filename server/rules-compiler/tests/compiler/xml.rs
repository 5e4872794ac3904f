//! Builds BattleScribe XML. An entry's id is its name, and each function includes its container.

pub fn create_entry(kind: &str, name: &str, parts: &[String]) -> String {
    let body = parts.concat();
    format!(
        r#"<selectionEntries><selectionEntry type="{kind}" id="{name}" name="{name}">
            {body}</selectionEntry></selectionEntries>"#
    )
}

pub fn create_group(name: &str, parts: &[String]) -> String {
    let body = parts.concat();
    format!(
        r#"<selectionEntryGroups><selectionEntryGroup id="{name}" name="{name}">
            {body}</selectionEntryGroup></selectionEntryGroups>"#
    )
}

pub fn create_link(id: &str, target_id: &str, parts: &[String]) -> String {
    let body = parts.concat();
    format!(
        r#"<entryLinks><entryLink id="{id}" name="{target_id}" targetId="{target_id}">
            {body}</entryLink></entryLinks>"#
    )
}

pub fn create_profile(type_name: &str, name: &str, fields: &[(&str, &str)]) -> String {
    let to_xml = |(name, text): &(&str, &str)| {
        format!(r#"<characteristic name="{name}">{text}</characteristic>"#)
    };
    let body: String = fields.iter().map(to_xml).collect();
    format!(
        r#"<profiles><profile id="{name} profile" name="{name}" typeName="{type_name}">
            <characteristics>{body}</characteristics></profile></profiles>"#
    )
}

/// A melee weapon profile. The first field with a name wins, so `overrides` replace the defaults.
pub fn create_weapon(name: &str, overrides: &[(&str, &str)]) -> String {
    let defaults = [
        ("Atk", "2"),
        ("Hit", "3+"),
        ("Wnd", "4+"),
        ("Rnd", "-"),
        ("Dmg", "1"),
    ];
    create_profile("Melee Weapon", name, &[overrides, &defaults].concat())
}

pub fn create_cost(points: i32) -> String {
    format!(r#"<costs><cost typeId="points" value="{points}"/></costs>"#)
}

pub fn link_category(name: &str) -> String {
    format!(r#"<categoryLinks><categoryLink targetId="{name}"/></categoryLinks>"#)
}

/// The constraint's id is `bound`, which is `min` or `max`.
pub fn create_constraint(bound: &str, scope: &str, value: i32) -> String {
    format!(
        r#"<constraints><constraint id="{bound}" type="{bound}" field="selections"
            scope="{scope}" value="{value}"/></constraints>"#
    )
}

pub fn create_modifier(operation: &str, field: &str, value: &str, parts: &[String]) -> String {
    let body = parts.concat();
    format!(
        r#"<modifiers><modifier type="{operation}" field="{field}" value="{value}">
            {body}</modifier></modifiers>"#
    )
}

pub fn hide_when(conditions: &[String]) -> String {
    create_modifier("set", "hidden", "true", conditions)
}

pub fn test_count(scope: &str, child_id: &str, comparison: &str, value: i32) -> String {
    format!(
        r#"<conditions><condition type="{comparison}" value="{value}" field="selections"
            scope="{scope}" childId="{child_id}"/></conditions>"#
    )
}

pub fn test_instance(scope: &str, child_id: &str) -> String {
    test_count(scope, child_id, "instanceOf", 1)
}

pub fn test_not_instance(scope: &str, child_id: &str) -> String {
    test_count(scope, child_id, "notInstanceOf", 1)
}

pub fn test_led_by(leader: &str) -> String {
    let filters = test_instance("self", "Regimental Leader") + &test_instance("self", leader);
    format!(
        r#"<localConditionGroups><localConditionGroup type="atLeast" value="1"
            field="selections" scope="force">{filters}</localConditionGroup></localConditionGroups>"#
    )
}

pub fn repeat_for_each(scope: &str, child_id: &str) -> String {
    format!(
        r#"<repeats><repeat value="1" repeats="1" field="selections"
            scope="{scope}" childId="{child_id}"/></repeats>"#
    )
}

/// Makes the owner, while it leads, give `category` to each instance of `child_id` in its force.
pub fn grant_category(category: &str, child_id: &str) -> String {
    let condition = test_instance("self", "Regimental Leader");
    format!(
        r#"<modifierGroups><modifierGroup type="and">{condition}<modifiers>
            <modifier type="add" field="category" value="{category}" scope="force"
            affects="self.entries.recursive.{child_id}"/></modifiers></modifierGroup></modifierGroups>"#
    )
}
