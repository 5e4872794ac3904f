import uniq from 'lodash/uniq.js';
import {formatCount, joinNames} from '../../text/index.js';

/**
 * What resolves a violation or follows a hint. `label` is the text of its control.
 *
 * @typedef {{label: string} & (
 *     | {kind: 'showPoints' | 'editSettings' | 'arrange' | 'chooseGeneral' | 'allowLegends'}
 *     | {kind: 'editUnit' | 'moveUnit' | 'setGeneral', unitId: string}
 *     | {kind: 'setUnitSize', unitId: string, size: number}
 *     | {kind: 'removeUnits', unitIds: string[], removedName: string}
 *     | {kind: 'removeEnhancement', unitId: string, enhancementId: string, removedName: string}
 *     | {kind: 'removeChoice', choice: {id: string, kind: string}, removedName: string}
 *     | {kind: 'chooseOptions', optionKinds: string[]}
 *     | {kind: 'editRegimentOfRenown', regimentId: string}
 *     | {kind: 'pickUnit', placement: import('../unitEdits.js').Placement, armyUnitIds?: string[]}
 * )} Fix
 */

/**
 * @typedef {object} Violation
 * @property {string} code
 * @property {string} key Unique within a list, and the same for the same fault in every rules version.
 * @property {string} title What is wrong, in a player's words.
 * @property {string} detail The rule.
 * @property {string[]} unitIds The units at fault.
 * @property {Fix} fix
 */

const MAX_NAME_COUNT = 3;

/**
 * Returns a violation.
 *
 * @param {string} code
 * @param {{title: string, detail: string, fix: Fix, units?: {id: string}[], subjectId?: string}} content
 *     `subjectId` distinguishes violations with one code. The default is the first unit's id.
 * @returns {Violation}
 */
export function createViolation(code, {title, detail, fix, units = [], subjectId = units[0]?.id}) {
    const key = subjectId ? `${code}/${subjectId}` : code;
    return {code, key, title, detail, unitIds: units.map(({id}) => id), fix};
}

/**
 * Returns the fix that removes units.
 *
 * @param {{id: string}[]} units
 * @returns {Fix}
 */
export function createRemovalFix(units) {
    return {kind: 'removeUnits', label: 'Remove', unitIds: units.map(({id}) => id), removedName: summarizeNames(units)};
}

/**
 * Returns the fix that removes an option, a card or a Regiment of Renown.
 *
 * @param {import('../savedChoices.js').ResolvedChoice} choice
 * @returns {Fix}
 */
export function createChoiceRemovalFix({id, kind, name}) {
    return {kind: 'removeChoice', label: 'Remove', choice: {id, kind}, removedName: name};
}

/**
 * Joins the distinct names of a few items, and counts the rest.
 *
 * @param {{name: string}[]} items
 * @param {string} [conjunction]
 * @returns {string}
 */
export function summarizeNames(items, conjunction) {
    const names = uniq(items.map(({name}) => name));
    const shownCount = MAX_NAME_COUNT - 1;
    const shownNames =
        names.length > MAX_NAME_COUNT
            ? [...names.slice(0, shownCount), formatCount(names.length - shownCount, 'other')]
            : names;
    return joinNames(shownNames, conjunction);
}
