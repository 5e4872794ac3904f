import {addRegimentOfRenown, addUnit, createList, markListReviewed, setOption} from '../../src/core/armyLists/index.js';

/**
 * A warscroll id, or an object with it and the fields of the `ListUnit`.
 *
 * @typedef {string | {warscrollId: string} & Partial<import('../../src/core/ports/apiSchema').ListUnit>} UnitDefinition
 */

/**
 * Also takes the settings of `createList`.
 *
 * @typedef {object} ListDefinition
 * @property {UnitDefinition[][]} [regiments] Each starts with its leader. The first leader is the general by default.
 * @property {UnitDefinition[]} [auxiliaries]
 * @property {UnitDefinition[]} [unassignedUnits]
 * @property {string[]} [optionIds] Formation, lores and terrain.
 * @property {string[]} [cardIds]
 * @property {string[]} [regimentOfRenownIds]
 */

/**
 * Builds exactly the list that `definition` describes, legal or not.
 *
 * @param {import('../../src/core/rules/factionRules.js').FactionRules} factionRules
 * @param {ListDefinition} definition
 * @param {import('../../src/core/sync/records.js').Environment} environment
 * @returns {import('../../src/core/ports/apiSchema').ArmyList}
 */
export function buildList(factionRules, definition, environment) {
    const {regiments = [], auxiliaries = [], unassignedUnits = []} = definition;
    const {optionIds = [], cardIds = [], regimentOfRenownIds = []} = definition;
    let list = {...createList(factionRules, definition), battleTacticCardIds: cardIds};
    const army = factionRules.armiesById.get(list.armyId);

    function appendUnit(unit, defaultFields) {
        const fields = typeof unit === 'string' ? {warscrollId: unit} : unit;
        const armyUnit = army.units.find(({warscrollId}) => warscrollId === fields.warscrollId);
        list = addUnit(list, armyUnit, {...defaultFields, ...fields}, environment);
    }

    regiments.forEach(([leader, ...members], index) => {
        const regimentId = environment.createId();
        appendUnit(leader, {role: 'leader', regimentId, isGeneral: index === 0});
        members.forEach((member) => appendUnit(member, {role: 'member', regimentId}));
    });
    auxiliaries.forEach((unit) => appendUnit(unit, {role: 'auxiliary'}));
    unassignedUnits.forEach((unit) => appendUnit(unit, {role: 'unassigned'}));
    for (const optionId of optionIds) {
        list = setOption(list, factionRules.optionsById.get(optionId).kind, optionId);
    }
    for (const regimentId of regimentOfRenownIds) {
        list = addRegimentOfRenown(list, regimentId);
    }
    return markListReviewed(list, factionRules);
}
