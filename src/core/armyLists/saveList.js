import uniqBy from 'lodash/uniqBy.js';
import {getPointsReview, SURCHARGE_ID} from './pointsReview.js';
import {REINFORCEMENT_MULTIPLIER} from './pricing.js';
import {resolveList} from './resolveList.js';
import {findSavedOption, isChoiceRemoved, listChoices} from './savedChoices.js';
import {validateList} from './validation/validateList.js';

/** @typedef {import('../ports/apiSchema').ArmyList} ArmyList */
/** @typedef {import('../rules/factionRules.js').FactionRules} FactionRules */

function saveUnit(listUnit, unit) {
    return {
        ...listUnit,
        armyUnitId: unit.armyUnit?.id ?? listUnit.armyUnitId,
        warscrollId: unit.warscrollId,
        name: unit.name,
        savedPoints: unit.basePoints,
        wasRemoved: unit.isRemoved,
        enhancementIds: unit.enhancements.map(({id}) => id),
    };
}

function saveChoice(choice, list) {
    const {id, kind, name, points} = choice;
    return {...findSavedOption(list, choice), id, kind, name, points, wasRemoved: isChoiceRemoved(choice)};
}

/** Returns the list with the ids, names, points and violations of the loaded rules as its saved ones. */
function saveResolvedList(resolvedList, violations = validateList(resolvedList)) {
    const {list, factionRules, army, units, options, regimentsOfRenown, battleTacticCards} = resolvedList;
    const unitsById = new Map(units.map((unit) => [unit.id, unit]));
    return {
        ...list,
        factionName: resolvedList.factionName,
        armyName: army?.name ?? list.armyName,
        units: list.units.map((listUnit) => saveUnit(listUnit, unitsById.get(listUnit.id))),
        optionIdsByKind: {...list.optionIdsByKind, ...Object.fromEntries(options.map(({kind, id}) => [kind, id]))},
        battleTacticCardIds: battleTacticCards.map(({id}) => id),
        regimentsOfRenown: list.regimentsOfRenown.map((entry, index) => ({...entry, id: regimentsOfRenown[index].id})),
        savedOptions: uniqBy(listChoices(resolvedList), 'id').map((choice) => saveChoice(choice, list)),
        savedAuxiliarySurcharge: resolvedList.auxiliarySurcharge,
        savedViolationKeys: violations.map(({key}) => key),
        dataVersion: factionRules?.version ?? list.dataVersion,
        dataPublishedAt: factionRules?.publishedAt ?? list.dataPublishedAt,
        isReviewPending: false,
    };
}

/**
 * Makes the loaded rules the baseline of a list's next review. It accepts a pending review, and finishes a list that
 * was assembled without `applyListEdit`. Nothing is removed from the list.
 *
 * @param {ArmyList} list
 * @param {FactionRules | null} factionRules
 * @returns {ArmyList}
 */
export function markListReviewed(list, factionRules) {
    return saveResolvedList(resolveList(list, factionRules));
}

/** Returns what a changed unit would have cost after an edit. Another army's earlier price is unknown. */
function getPreviousUnitPoints(item, before, after) {
    const [unitBefore, unitAfter] = [before, after].map(({units}) => units.find(({id}) => id === item.id));
    if (unitAfter.armyUnit && unitAfter.armyUnit.points !== unitBefore.armyUnit.points) {
        return unitAfter.basePoints;
    }
    const getMultiplier = (unit) => (unit.isReinforced ? REINFORCEMENT_MULTIPLIER : 1);
    const scale = unitAfter.armyUnit ? getMultiplier(unitAfter) / getMultiplier(unitBefore) : 1;
    return Math.round(item.previousPoints * scale);
}

/** Members added to a Regiment of Renown count at today's price. Another season's earlier price is unknown. */
function getPreviousOptionPoints(item, {kind, points}) {
    const isComparable = kind === 'regimentOfRenown' || points === item.points;
    return isComparable ? Math.max(0, item.previousPoints + points - item.points) : points;
}

/** Saves an edited list, except for the parts that its pending review reports. */
function saveWithPendingReview(review, before, after) {
    const saved = saveResolvedList(after);
    const items = [...review.changedItems, ...review.removedItems, ...review.renamedItems];
    const itemsById = new Map(items.map((item) => [item.id, item]));
    const restoreEntries = (entries, getPointsField) =>
        entries.map((entry) => {
            const item = itemsById.get(entry.id);
            if (!item) {
                return entry;
            }
            return {
                ...entry,
                name: item.previousName,
                ...(item.isRemoved ? {wasRemoved: false} : getPointsField(item, entry)),
            };
        });
    const surchargeItem = itemsById.get(SURCHARGE_ID);

    return {
        ...saved,
        units: restoreEntries(saved.units, (item) => ({savedPoints: getPreviousUnitPoints(item, before, after)})),
        savedOptions: restoreEntries(saved.savedOptions, (item, entry) => ({
            points: getPreviousOptionPoints(item, entry),
        })),
        savedAuxiliarySurcharge: surchargeItem
            ? getPreviousOptionPoints(surchargeItem, {points: after.auxiliarySurcharge})
            : after.auxiliarySurcharge,
        savedViolationKeys: saved.savedViolationKeys.filter(
            (key) => !review.newViolations.some((other) => other.key === key),
        ),
        dataVersion: before.list.dataVersion,
        dataPublishedAt: before.list.dataPublishedAt,
        isReviewPending: true,
    };
}

/**
 * Applies a player's edit to a saved list. What the edit changes never appears in a points review, and a pending
 * review stays pending.
 *
 * @param {ArmyList} list
 * @param {FactionRules | null} factionRules
 * @param {(list: ArmyList) => ArmyList} editList Receives the list with the ids of the loaded rules.
 * @param {FactionRules | null} [nextFactionRules] The rules of the edited list, when the edit changes its faction.
 * @returns {ArmyList}
 */
export function applyListEdit(list, factionRules, editList, nextFactionRules = factionRules) {
    const before = resolveList(list, factionRules);
    const violations = validateList(before);
    const review = getPointsReview(before, violations);
    const after = resolveList(editList(saveResolvedList(before, violations)), nextFactionRules);
    return review ? saveWithPendingReview(review, before, after) : saveResolvedList(after);
}
