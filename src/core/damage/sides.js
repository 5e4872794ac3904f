import pick from 'lodash/pick.js';
import {listMissingCharacteristics} from './attack.js';
import {canTakeSide, createTargetProfile} from './combatants.js';
import {listCarriedWeapons, resolveWeaponKind} from './loadout.js';
import {CRIT_NAMES, parseWeaponAbilities} from './weaponAbilities.js';

/**
 * An attacking side with what the calculator shows about it. `availableWeapons` includes the excluded weapons.
 *
 * @typedef {import('./attack.js').AttackingSide & {
 *     availableWeapons: import('./loadout.js').CarriedWeapon[], hasBothKinds: boolean, points: number | null,
 * }} CalculatorAttacker
 */

function createManualAttacker({manualWeapons, modifiers}) {
    const weapons = manualWeapons.map(({crit, ...weapon}, index) => ({
        ...weapon,
        index,
        name: `Weapon ${index + 1}`,
        championCount: 1,
        effects: parseWeaponAbilities(crit ? [CRIT_NAMES[crit]] : []),
    }));
    return {weapons, availableWeapons: weapons, isRanged: false, hasBothKinds: false, modifiers, points: null};
}

function createUnitAttacker({isRanged, enteredValuesByWeaponIndex, excludedWeaponIndexes, modifiers}, unit) {
    const weaponKind = resolveWeaponKind(unit, isRanged);
    const availableWeapons = listCarriedWeapons(unit, weaponKind.isRanged).map((weapon) => ({
        ...weapon,
        ...pick(enteredValuesByWeaponIndex[weapon.index], listMissingCharacteristics(weapon)),
    }));
    const weapons = availableWeapons.filter(({index}) => !excludedWeaponIndexes.includes(index));
    return {weapons, availableWeapons, ...weaponKind, modifiers, points: unit.points};
}

/**
 * Returns the attacker that the player has set up.
 *
 * @param {import('./setup.js').AttackerSetup} setup
 * @param {import('./combatants.js').ResolvedUnit | null} unit
 * @returns {CalculatorAttacker | null} Null when the source is a warscroll and `unit` is null.
 */
export function createAttackingSide(setup, unit) {
    return setup.source === 'manual' ? createManualAttacker(setup) : unit && createUnitAttacker(setup, unit);
}

/**
 * Returns the target that the player has set up.
 *
 * @param {import('./setup.js').TargetSetup} setup
 * @param {import('./combatants.js').ResolvedUnit | null} unit
 * @returns {import('./attack.js').TargetSide | null} Null when the source is a warscroll and `unit` is null or has no Health.
 */
export function createTargetSide({source, manualProfile, modifiers}, unit) {
    if (source === 'manual') {
        return {profile: manualProfile, modifiers};
    }
    return unit && canTakeSide(unit.warscroll, 'target') ? {profile: createTargetProfile(unit), modifiers} : null;
}
