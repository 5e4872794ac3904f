import sumBy from 'lodash/sumBy.js';
import {describeUnitRole, OPTION_KIND_LABELS} from './labels.js';
import {findSavedOption, isChoiceRemoved, listChoices} from './savedChoices.js';
import {validateList} from './validation/validateList.js';

/** @typedef {import('./validation/violation.js').Violation} Violation */

/**
 * A unit, option, card, Regiment of Renown or the auxiliary surcharge, as last reviewed and as it is now.
 *
 * @typedef {object} ReviewItem
 * @property {string} id
 * @property {string} name
 * @property {string} previousName
 * @property {string} detail Its role or kind.
 * @property {number} points
 * @property {number} previousPoints
 * @property {boolean} isRemoved True when the rules lack it.
 * @property {boolean} wasRemoved True when they already did at the last review.
 */

/**
 * @typedef {object} PointsReview
 * @property {number} previousTotalPoints
 * @property {ReviewItem[]} changedItems Those whose points changed.
 * @property {ReviewItem[]} removedItems
 * @property {ReviewItem[]} renamedItems Those whose name alone changed.
 * @property {number} unchangedUnitCount
 * @property {Violation[]} newViolations
 */

/** The id of the auxiliary surcharge's `ReviewItem`. */
export const SURCHARGE_ID = 'auxiliarySurcharge';

function listUnitItems(resolvedList) {
    const savedUnitsById = new Map(resolvedList.list.units.map((unit) => [unit.id, unit]));
    return resolvedList.units.map((unit) => {
        const saved = savedUnitsById.get(unit.id);
        return {
            id: unit.id,
            name: unit.name,
            previousName: saved.name,
            detail: describeUnitRole(unit, resolvedList),
            points: unit.basePoints,
            previousPoints: saved.savedPoints,
            isRemoved: unit.isRemoved,
            wasRemoved: saved.wasRemoved,
        };
    });
}

function listChoiceItems(resolvedList) {
    return listChoices(resolvedList).map((choice) => {
        const saved = findSavedOption(resolvedList.list, choice) ?? choice;
        return {
            id: choice.id,
            name: choice.name,
            previousName: saved.name,
            detail: choice.option?.enhancementKind ?? OPTION_KIND_LABELS[choice.kind],
            points: choice.points,
            previousPoints: saved.points,
            isRemoved: isChoiceRemoved(choice),
            wasRemoved: saved.wasRemoved,
        };
    });
}

function createSurchargeItem({list, auxiliarySurcharge}) {
    const name = 'Auxiliary surcharge';
    return {
        id: SURCHARGE_ID,
        name,
        previousName: name,
        detail: 'Season rule',
        points: auxiliarySurcharge,
        previousPoints: list.savedAuxiliarySurcharge,
        isRemoved: false,
        wasRemoved: false,
    };
}

/**
 * Compares a list as it was last reviewed with the loaded rules.
 *
 * @param {import('./resolveList.js').ResolvedList} resolvedList
 * @param {Violation[]} [violations] The result of `validateList`, when the caller has it.
 * @returns {PointsReview | null} Null when the list needs no review.
 */
export function getPointsReview(resolvedList, violations = validateList(resolvedList)) {
    const {list, factionRules, totalPoints} = resolvedList;
    if (list.dataVersion === factionRules?.version && !list.isReviewPending) {
        return null;
    }
    const unitItems = listUnitItems(resolvedList);
    const items = [...unitItems, ...listChoiceItems(resolvedList), createSurchargeItem(resolvedList)];
    const hasSamePoints = (item) => item.points === item.previousPoints;
    const changedItems = items.filter((item) => !hasSamePoints(item));
    const removedItems = items.filter((item) => item.isRemoved && !item.wasRemoved);
    const newViolations = violations.filter(({key}) => !list.savedViolationKeys.includes(key));
    if (!list.isReviewPending && changedItems.length + removedItems.length + newViolations.length === 0) {
        return null;
    }
    return {
        previousTotalPoints: totalPoints - sumBy(changedItems, (item) => item.points - item.previousPoints),
        changedItems,
        removedItems,
        renamedItems: items.filter((item) => hasSamePoints(item) && item.name !== item.previousName),
        unchangedUnitCount: unitItems.filter((item) => hasSamePoints(item) && !item.isRemoved).length,
        newViolations,
    };
}
