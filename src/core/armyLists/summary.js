import {getPointsReview} from './pointsReview.js';
import {resolveList} from './resolveList.js';
import {findLegendsItems} from './validation/availabilityRules.js';
import {validateList} from './validation/validateList.js';

/**
 * @typedef {object} ListSummary
 * @property {string} name
 * @property {string} factionId
 * @property {string} factionName
 * @property {string} armyId
 * @property {string | null} armyOfRenownName
 * @property {string} seasonId
 * @property {number} pointsLimit
 * @property {number} totalPoints
 * @property {number} unitCount With the members of Regiments of Renown.
 * @property {number} dropCount
 * @property {string[]} violationCodes One per violation. Empty when the list is valid.
 * @property {boolean} hasLegends
 * @property {boolean} needsReview
 */

/** Increment when the shape or meaning of a list summary changes. */
export const LIST_SUMMARY_FORMAT = 3;

/**
 * Returns what the Lists screen shows of a list.
 *
 * @param {import('../ports/apiSchema').ArmyList} list
 * @param {import('../rules/factionRules.js').FactionRules | null} factionRules
 * @returns {ListSummary}
 */
export function summarizeList(list, factionRules) {
    const resolvedList = resolveList(list, factionRules);
    const violations = validateList(resolvedList);
    return {
        name: list.name,
        factionId: list.factionId,
        factionName: resolvedList.factionName,
        armyId: list.armyId,
        armyOfRenownName: resolvedList.armyOfRenownName,
        seasonId: list.seasonId,
        pointsLimit: list.pointsLimit,
        totalPoints: resolvedList.totalPoints,
        unitCount: resolvedList.fieldedUnits.length,
        dropCount: resolvedList.dropCount,
        violationCodes: violations.map(({code}) => code),
        hasLegends: findLegendsItems(resolvedList).length > 0,
        needsReview: getPointsReview(resolvedList, violations) !== null,
    };
}
