import {removeChoice, updateListSettings} from './listEdits.js';
import {resolveList} from './resolveList.js';
import {markListReviewed} from './saveList.js';
import {removeEnhancement, removeUnits, setGeneral, setUnitSize} from './unitEdits.js';
import {validateList} from './validation/validateList.js';

/** @typedef {import('../ports/apiSchema').ArmyList} ArmyList */

const EDITS_BY_FIX_KIND = {
    allowLegends: (list) => updateListSettings(list, {allowLegends: true}),
    setGeneral: (list, {unitId}) => setGeneral(list, unitId),
    setUnitSize: (list, {unitId, size}) => setUnitSize(list, unitId, size),
    removeUnits: (list, {unitIds}) => removeUnits(list, unitIds),
    removeEnhancement: (list, {unitId, enhancementId}) => removeEnhancement(list, unitId, enhancementId),
    removeChoice: (list, {choice}) => removeChoice(list, choice),
};

const UNAVAILABILITY_CODES = [
    'removedUnit',
    'unitNotInArmy',
    'removedOption',
    'unavailableOption',
    'invalidEnhancement',
];

/**
 * Returns the edit that carries out a fix.
 *
 * @param {import('./validation/violation.js').Fix} fix
 * @returns {((list: ArmyList) => ArmyList) | null} Null when the fix needs a choice by the player.
 */
export function getFixEdit(fix) {
    const editList = EDITS_BY_FIX_KIND[fix.kind];
    return editList ? (list) => editList(list, fix) : null;
}

/**
 * Removes the units, options and enhancements that a list's army cannot use.
 *
 * @param {ArmyList} list
 * @param {import('../rules/factionRules.js').FactionRules} factionRules
 * @returns {ArmyList}
 */
export function removeUnavailableItems(list, factionRules) {
    // A fix names the ids of the loaded rules, which can differ from the saved ones.
    const relinkedList = markListReviewed(list, factionRules);
    return validateList(resolveList(relinkedList, factionRules))
        .filter(({code}) => UNAVAILABILITY_CODES.includes(code))
        .reduce((result, {fix}) => getFixEdit(fix)(result), relinkedList);
}
