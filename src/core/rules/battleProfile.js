import {joinNames} from '../text/index.js';

/** @typedef {import('../ports/apiSchema').Warscroll} Warscroll */

function joinWeaponNames(warscroll, weaponIndexes) {
    return joinNames([...new Set(weaponIndexes.map((index) => `**${warscroll.weapons[index].name}**`))]);
}

function describeEligibleModels(maxCount, modelCount) {
    if (modelCount === 1) {
        return 'This model';
    }
    if (maxCount >= modelCount) {
        return 'Any model';
    }
    return `${maxCount === 1 ? '1' : `Up to ${maxCount}`} in ${modelCount} models`;
}

/**
 * Returns a weapon option as a sentence of rule markup.
 *
 * @param {Warscroll} warscroll
 * @param {import('../ports/apiSchema').WeaponOption} option
 * @returns {string}
 */
export function describeWeaponOption(warscroll, {name, maxCount, addedWeaponIndexes, replacedWeaponIndexes}) {
    const subject = describeEligibleModels(maxCount, warscroll.modelCount);
    const addedNames = joinWeaponNames(warscroll, addedWeaponIndexes) || `**${name}**`;
    return replacedWeaponIndexes.length > 0
        ? `${subject} can replace ${joinWeaponNames(warscroll, replacedWeaponIndexes)} with ${addedNames}.`
        : `${subject} can also take ${addedNames}.`;
}

/**
 * Returns the weapons of a unit that takes no option, as a sentence of rule markup.
 *
 * @param {Warscroll} warscroll
 * @returns {string | null} Null when every model has every weapon, or none has any.
 */
export function describeDefaultWeapons({weapons, modelCount}) {
    const names = weapons
        .filter(({defaultCount}) => defaultCount > 0)
        .map(({name, defaultCount}) =>
            modelCount === 1 && defaultCount === 1 ? `**${name}**` : `${defaultCount} × **${name}**`,
        );
    const isUniform = weapons.every(({defaultCount}) => defaultCount === modelCount);
    return isUniform || names.length === 0 ? null : `Armed with ${joinNames([...new Set(names)])}.`;
}

/**
 * Returns a sentence for each restriction that applies to a unit in a list.
 *
 * @param {import('./factionRules').IndexedArmy} army
 * @param {import('../ports/apiSchema').ArmyUnit} armyUnit
 * @returns {string[]}
 */
export function listUnitNotes(army, armyUnit) {
    const getNames = (unitIds) => unitIds.map((id) => army.unitsById.get(id).name);
    return [
        armyUnit.seasonIds && `Available in ${joinNames(armyUnit.seasonIds)} only.`,
        armyUnit.requiredUnitIds && `Must share a regiment with ${joinNames(getNames(armyUnit.requiredUnitIds))}.`,
        armyUnit.excludedUnitIds && `Can’t share a list with ${joinNames(getNames(armyUnit.excludedUnitIds), 'or')}.`,
        armyUnit.cannotBeGeneral && 'Can’t be your general.',
        armyUnit.cannotBeAuxiliary && 'Can’t be an auxiliary unit.',
        armyUnit.isSlotFree && 'Doesn’t count towards the size of its regiment.',
    ].filter(Boolean);
}
