import {addUnit, MAX_POINTS_LIMIT, moveUnit, removeUnits, setGeneral, updateUnit} from '../src/core/armyLists/index.js';

/** Returns the list's units of which another copy breaks no rule about the army as a whole. */
function listRepeatableUnits({units, army}) {
    const limitedIds = army.countLimits.flatMap(({unitIds, perUnitIds = []}) => [...unitIds, ...perUnitIds]);
    return units.filter(
        ({isUnique, armyUnit}) => !isUnique && !armyUnit.requiredUnitIds && !limitedIds.includes(armyUnit.id),
    );
}

function addCopies({list}, unit, placement, copyCount, environment) {
    let result = {...list, pointsLimit: MAX_POINTS_LIMIT};
    for (let index = 0; index < copyCount; index++) {
        result = addUnit(result, unit.armyUnit, placement, environment);
    }
    return result;
}

/** Pairs each regiment with each repeatable unit. `remainingCount` is how many more its limits allow. */
function listMemberships(resolvedList) {
    return resolvedList.regiments.flatMap(({id, leader, members, freeSlotCount}) =>
        listRepeatableUnits(resolvedList).map((unit) => {
            const {allowedUnitIds, limits} = leader.armyUnit.regimentOptions;
            const remainingCounts = limits
                .filter(({unitIds}) => unitIds.includes(unit.armyUnit.id))
                .map(({max, unitIds}) => max - members.filter(({armyUnit}) => unitIds.includes(armyUnit.id)).length);
            return {
                unit,
                placement: {role: 'member', regimentId: id},
                freeSlotCount,
                isAllowed: allowedUnitIds.includes(unit.armyUnit.id),
                remainingCount: Math.min(...remainingCounts),
            };
        }),
    );
}

/**
 * For each violation code, a change that breaks only that rule. It takes a valid `ResolvedList` and an environment,
 * and returns a list body, or a falsy value when the list has no unit that suits the change.
 */
export const ILLEGAL_CHANGES = {
    overLimit: ({list, units, totalPoints}) =>
        units.every(({points}) => 2 * points < totalPoints) && {...list, pointsLimit: totalPoints - 1},

    // A full general's regiment would also become too large.
    missingGeneral: ({list, regiments}) => regiments[0].freeSlotCount > 0 && setGeneral(list, null),

    ineligibleGeneral({list, units, regiments}) {
        const unit = regiments[0].freeSlotCount > 0 && units.find(({role}) => role !== 'leader');
        return unit && setGeneral(list, unit.id);
    },

    duplicateUnique(resolvedList, environment) {
        const limitedIds = resolvedList.army.countLimits
            .filter(({max}) => max !== undefined)
            .flatMap(({unitIds}) => unitIds);
        const unit = resolvedList.units.find(
            ({armyUnit}) =>
                armyUnit.isUnique &&
                !armyUnit.cannotBeAuxiliary &&
                !armyUnit.requiredUnitIds &&
                !limitedIds.includes(armyUnit.id),
        );
        return unit && addCopies(resolvedList, unit, {role: 'auxiliary'}, 1, environment);
    },

    invalidSize: ({list, general}) =>
        updateUnit({...list, pointsLimit: MAX_POINTS_LIMIT}, general.id, {size: general.armyUnit.unitSizeMax + 1}),

    regimentTooLarge(resolvedList, environment) {
        const pair = listMemberships(resolvedList).find(
            ({isAllowed, remainingCount}) => isAllowed && remainingCount === Infinity,
        );
        return pair && addCopies(resolvedList, pair.unit, pair.placement, pair.freeSlotCount + 1, environment);
    },

    unitNotAllowedInRegiment(resolvedList, environment) {
        const pair = listMemberships(resolvedList).find(
            ({isAllowed, freeSlotCount}) => !isAllowed && freeSlotCount > 0,
        );
        return pair && addCopies(resolvedList, pair.unit, pair.placement, 1, environment);
    },

    regimentOptionLimit(resolvedList, environment) {
        const pair = listMemberships(resolvedList).find(
            ({isAllowed, remainingCount, freeSlotCount}) => isAllowed && remainingCount < freeSlotCount,
        );
        return pair && addCopies(resolvedList, pair.unit, pair.placement, pair.remainingCount + 1, environment);
    },

    tooManyRegiments(resolvedList, environment) {
        const unit = listRepeatableUnits(resolvedList).find(({role}) => role === 'leader');
        return unit && addCopies(resolvedList, unit, {role: 'leader'}, 6 - resolvedList.regimentCount, environment);
    },

    invalidEnhancement({list, army, units, factionRules}) {
        const optionId = army.optionIds.find((id) => factionRules.optionsById.get(id).kind === 'enhancement');
        const unit = optionId && units.find(({armyUnit}) => !armyUnit.enhancementIds.includes(optionId));
        return unit && updateUnit({...list, pointsLimit: MAX_POINTS_LIMIT}, unit.id, {enhancementIds: [optionId]});
    },

    unassignedUnit: ({list, auxiliaries: [unit]}, environment) =>
        unit && moveUnit(list, unit.id, {role: 'unassigned'}, environment),

    removedUnit(resolvedList) {
        const unit = listRepeatableUnits(resolvedList).find(({role}) => role === 'auxiliary');
        return (
            unit &&
            updateUnit(resolvedList.list, unit.id, {armyUnitId: 'removed', warscrollId: 'removed', name: 'Removed'})
        );
    },

    missingCompanion({list, army, units}) {
        const unit = units.find(
            ({role, isUnique, armyUnit}) => role === 'member' && isUnique && armyUnit.requiredUnitIds,
        );
        return unit && !army.isArmyOfRenown && removeUnits(list, [unit.id]);
    },

    legendsNotAllowed: ({list, army}) => army.isLegends && {...list, allowLegends: false},
};
