import {countWeapons, scaleCountToSize} from '../../rules/warscrolls.js';
import {formatCount} from '../../text/index.js';
import {findExcludedUnit, findUniqueCopy, getMaxUnitPoints} from '../composition.js';
import {createChoiceRemovalFix, createRemovalFix, createViolation} from './violation.js';

function createEditFix(unit) {
    return {kind: 'editUnit', label: 'Edit', unitId: unit.id};
}

/** Of two conflicting units the later one is at fault, and never the member of a Regiment of Renown. */
function getPrecedingUnits({units, fieldedUnits}, index) {
    return units.slice(0, index).concat(fieldedUnits.slice(units.length));
}

function checkUniqueUnits(resolvedList) {
    return resolvedList.units
        .filter((unit, index) => findUniqueCopy(unit, getPrecedingUnits(resolvedList, index)))
        .map((unit) =>
            createViolation('duplicateUnique', {
                units: [unit],
                title: `${unit.name} is in the list twice`,
                detail: 'A unique unit appears once, counting a Regiment of Renown.',
                fix: createRemovalFix([unit]),
            }),
        );
}

function checkExclusions(resolvedList) {
    return resolvedList.units.flatMap((unit, index) => {
        const other =
            unit.armyUnit && findExcludedUnit(unit.armyUnit, getPrecedingUnits(resolvedList, index), resolvedList.army);
        if (!other) {
            return [];
        }
        return createViolation('mutuallyExclusiveUnits', {
            units: [unit],
            title: `${unit.name} can’t be fielded with ${other.name}`,
            detail: 'An army can include one of the two, but not both.',
            fix: createRemovalFix([unit]),
        });
    });
}

function checkSizes({units}) {
    return units
        .filter(({armyUnit, size}) => armyUnit && size !== armyUnit.unitSizeMin && size !== armyUnit.unitSizeMax)
        .map((unit) => {
            const {unitSizeMin, unitSizeMax} = unit.armyUnit;
            const reinforcement =
                unitSizeMax > unitSizeMin ? `, or ${unitSizeMax} reinforced` : ' and can’t be reinforced';
            const size = unit.isReinforced ? unitSizeMax : unitSizeMin;
            return createViolation('invalidSize', {
                units: [unit],
                title: `${unit.name} can’t have ${formatCount(unit.size, 'model')}`,
                detail: `The unit has ${formatCount(unitSizeMin, 'model')}${reinforcement}.`,
                fix: {kind: 'setUnitSize', label: `Make it ${size}`, unitId: unit.id, size},
            });
        });
}

function describeHalfPointsRule(name, list) {
    return {
        title: `${name} costs more than half the limit`,
        detail: `One unit can cost at most ${getMaxUnitPoints(list)} points in this list.`,
    };
}

function checkHalfPoints({units, list}) {
    return units
        .filter(({points}) => points > getMaxUnitPoints(list))
        .map((unit) =>
            createViolation('unitOverHalfLimit', {
                ...describeHalfPointsRule(unit.name, list),
                units: [unit],
                fix: createEditFix(unit),
            }),
        );
}

/** A Regiment of Renown with one unit spends its whole cost on that unit. */
function checkRegimentOfRenownHalfPoints({regimentsOfRenown, list}) {
    return regimentsOfRenown
        .filter(({units, points}) => units.length === 1 && points > getMaxUnitPoints(list))
        .map((regiment) =>
            createViolation('unitOverHalfLimit', {
                ...describeHalfPointsRule(regiment.name, list),
                subjectId: regiment.id,
                fix: createChoiceRemovalFix(regiment),
            }),
        );
}

/**
 * Tests that a unit takes no weapon option too often, and replaces no more weapons than it has.
 *
 * @param {Pick<import('../resolveUnits.js').ResolvedUnit, 'warscroll' | 'size' | 'weaponOptionCounts'>} unit
 * @returns {boolean}
 */
export function hasLegalWeapons({warscroll, size, weaponOptionCounts}) {
    if (!warscroll?.weaponOptions) {
        return true;
    }
    const isWithinMax = ({id, maxCount}) =>
        (weaponOptionCounts[id] ?? 0) <= scaleCountToSize(maxCount, warscroll, size);
    return (
        warscroll.weaponOptions.every(isWithinMax) &&
        countWeapons(warscroll, size, weaponOptionCounts).every((count) => count >= 0)
    );
}

function checkWeaponOptions({units}) {
    return units
        .filter((unit) => !hasLegalWeapons(unit))
        .map((unit) =>
            createViolation('invalidWeaponOptions', {
                units: [unit],
                title: `Too many weapon swaps in ${unit.name}`,
                detail: 'Its warscroll limits how many models take each weapon.',
                fix: createEditFix(unit),
            }),
        );
}

export const UNIT_RULES = [
    checkUniqueUnits,
    checkExclusions,
    checkSizes,
    checkHalfPoints,
    checkRegimentOfRenownHalfPoints,
    checkWeaponOptions,
];
