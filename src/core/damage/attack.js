import maxBy from 'lodash/maxBy.js';
import min from 'lodash/min.js';
import sumBy from 'lodash/sumBy.js';
import {getRollThreshold} from './attackSequence.js';
import {calculateMeanDamage} from './calculateDamage.js';
import {formatDice, modifyDice, parseDice} from './dice.js';
import {sumModifiers} from './modifiers.js';

/** @typedef {import('./calculateDamage.js').DamageWeapon} DamageWeapon */
/** @typedef {import('./loadout.js').CarriedWeapon} CarriedWeapon */
/** @typedef {import('./calculateDamage.js').DamageTarget & {keywords: string[]}} TargetProfile */
/** @typedef {{weapons: CarriedWeapon[], isRanged: boolean, modifiers: import('./modifiers.js').AttackerModifiers}} AttackingSide */
/** @typedef {{profile: TargetProfile, modifiers: import('./modifiers.js').TargetModifiers}} TargetSide */

/** @typedef {Pick<DamageWeapon, 'attacks' | 'hit' | 'wound' | 'rend' | 'damage' | 'crit'>} EffectiveProfile */

const NULLABLE_CHARACTERISTICS = ['wound', 'rend', 'damage'];

/** A weapon with several critical hit abilities uses one: here, the one with the highest mean damage. */
function selectCrit(crits, profile, target) {
    if (crits.length < 2) {
        return crits[0] ?? null;
    }
    return maxBy(crits, (crit) =>
        calculateMeanDamage({weapons: [{...profile, modelCount: 1, attacks: '1', crit}], target}),
    );
}

/** Returns one `DamageWeapon` for the weapon's ordinary models and one for its champions, where there are any. */
function applyModifiers(weapon, attacker, target) {
    const sums = sumModifiers(weapon.effects, attacker, target);
    const {ignoresSaveModifiers} = target.modifiers;
    const profile = {
        hit: weapon.hit,
        wound: weapon.wound,
        rend: ignoresSaveModifiers ? 0 : Math.max(0, weapon.rend + sums.rend),
        damage: modifyDice(weapon.damage, sums.damage),
        critThreshold: sums.critThreshold,
        modifiers: {hit: sums.hit, wound: sums.wound, save: ignoresSaveModifiers ? 0 : sums.save},
    };
    const crit = selectCrit(weapon.effects.crits.concat(sums.grantedCrit ?? []), profile, target.profile);
    const championCount = attacker.modifiers.hasChampion ? weapon.championCount : 0;
    return [
        {modelCount: weapon.modelCount - championCount, attacks: modifyDice(weapon.attacks, sums.attacks)},
        {modelCount: championCount, attacks: modifyDice(weapon.attacks, sums.attacks + 1)},
    ]
        .filter(({modelCount}) => modelCount > 0)
        .map(({modelCount, attacks}) => ({...profile, modelCount, attacks, crit}));
}

function formatTotalAttacks(damageWeapons) {
    const groups = damageWeapons.map(({modelCount, attacks}) => ({modelCount, ...parseDice(attacks)}));
    return formatDice({
        dieCount: sumBy(groups, ({modelCount, dieCount}) => modelCount * dieCount),
        sideCount: groups[0].sideCount,
        constant: sumBy(groups, ({modelCount, constant}) => modelCount * constant),
    });
}

/**
 * Returns the characteristics for which a weapon has no value.
 *
 * @param {Pick<CarriedWeapon, 'wound' | 'rend' | 'damage'>} weapon
 * @returns {Array<'wound' | 'rend' | 'damage'>}
 */
export function listMissingCharacteristics(weapon) {
    return NULLABLE_CHARACTERISTICS.filter((characteristic) => weapon[characteristic] === null);
}

/**
 * Tests whether a weapon has a value for every characteristic.
 *
 * @param {Pick<CarriedWeapon, 'wound' | 'rend' | 'damage'>} weapon
 * @returns {boolean}
 */
export function isWeaponComplete(weapon) {
    return listMissingCharacteristics(weapon).length === 0;
}

/**
 * Returns what the player rolls for a complete weapon: the attacks of all its models, and the values after modifiers.
 *
 * @param {CarriedWeapon} weapon
 * @param {AttackingSide} attacker
 * @param {TargetSide} target
 * @returns {EffectiveProfile}
 */
export function getEffectiveProfile(weapon, attacker, target) {
    const damageWeapons = applyModifiers(weapon, attacker, target);
    const [{hit, wound, rend, damage, crit, modifiers}] = damageWeapons;
    return {
        attacks: formatTotalAttacks(damageWeapons),
        hit: getRollThreshold(hit, modifiers.hit),
        wound: getRollThreshold(wound, modifiers.wound),
        rend,
        damage,
        crit,
    };
}

/**
 * Applies weapon abilities and both sides' modifiers. Incomplete weapons are omitted, and only the best ward applies.
 *
 * @param {AttackingSide} attacker
 * @param {TargetSide} target
 * @returns {import('./calculateDamage.js').DamageInput}
 */
export function createDamageInput(attacker, target) {
    return {
        weapons: attacker.weapons
            .filter(isWeaponComplete)
            .flatMap((weapon) => applyModifiers(weapon, attacker, target)),
        target: {...target.profile, wardSave: min([target.profile.wardSave, target.modifiers.grantedWard]) ?? null},
    };
}
