import {
    allowsMember,
    countUsedSlots,
    evaluateCountLimit,
    findExceededLimits,
    findExcludedUnit,
    findUniqueCopy,
    getMaxUnitPoints,
    isInSeason,
    MAX_REGIMENT_COUNT,
    selectUnits,
} from './composition.js';
import {describeCountLimit} from './validation/armyRules.js';
import {summarizeNames} from './validation/violation.js';

export const REGIMENT_FULL_OBJECTION = 'The regiment is full';

function explainMemberObjection(armyUnit, {leader, members, slotCount}) {
    const nextMembers = [...members, {armyUnit}];
    if (leader.armyUnit?.regimentOptions) {
        if (!allowsMember(leader.armyUnit, armyUnit)) {
            return 'Not among this leader’s regiment options';
        }
        const limit = findExceededLimits(leader.armyUnit, nextMembers).find(({unitIds}) =>
            unitIds.includes(armyUnit.id),
        );
        if (limit) {
            return `Limit of ${limit.max} reached by ${summarizeNames(selectUnits(members, limit.unitIds))}`;
        }
    }
    return !armyUnit.isSlotFree && countUsedSlots(nextMembers) > slotCount ? REGIMENT_FULL_OBJECTION : null;
}

/**
 * Explains the rule that a unit would break at `placement`.
 *
 * @param {import('../ports/apiSchema').ArmyUnit} armyUnit
 * @param {import('./unitEdits.js').Placement} placement
 * @param {import('./resolveList.js').ResolvedList} resolvedList
 * @returns {string | null}
 */
export function explainPlacementObjection(armyUnit, {role, regimentId}, {regiments, regimentCount}) {
    switch (role) {
        case 'member':
            return explainMemberObjection(
                armyUnit,
                regiments.find(({id}) => id === regimentId),
            );
        case 'leader':
            if (!armyUnit.regimentOptions) {
                return 'Can’t lead a regiment';
            }
            return !regimentId && regimentCount >= MAX_REGIMENT_COUNT
                ? `An army has at most ${MAX_REGIMENT_COUNT} regiments`
                : null;
        case 'auxiliary':
            return armyUnit.cannotBeAuxiliary || armyUnit.requiredUnitIds ? 'Must be part of a regiment' : null;
        default:
            return null;
    }
}

/**
 * Explains the rule that adding a unit would break, wherever it were placed.
 *
 * @param {import('../ports/apiSchema').ArmyUnit} armyUnit
 * @param {import('./resolveList.js').ResolvedList} resolvedList
 * @returns {string | null}
 */
export function explainArmyObjection(armyUnit, {list, army, season, units, fieldedUnits}) {
    if (findUniqueCopy(armyUnit, fieldedUnits)) {
        return 'Unique, and already in this list';
    }
    if (!isInSeason(armyUnit, season)) {
        return `Only in the ${armyUnit.seasonIds.join(' or ')} season`;
    }
    if (armyUnit.isLegends && !list.allowLegends) {
        return 'Legends are off for this list';
    }
    if (armyUnit.points > getMaxUnitPoints(list)) {
        return 'Costs more than half the limit';
    }
    const excludedUnit = findExcludedUnit(armyUnit, fieldedUnits, army);
    if (excludedUnit) {
        return `Can’t be fielded with ${excludedUnit.name}`;
    }
    const exceededLimit = army.countLimits
        .filter(({leadersOnly, unitIds}) => !leadersOnly && unitIds.includes(armyUnit.id))
        .find((limit) => {
            const {countedUnits, max} = evaluateCountLimit(limit, [...units, {armyUnit}]);
            return countedUnits.length > max;
        });
    return exceededLimit ? `The army can have ${describeCountLimit(exceededLimit, 'max', army)}` : null;
}
