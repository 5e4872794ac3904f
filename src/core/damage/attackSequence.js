import clamp from 'lodash/clamp.js';
import {createRollDistribution, parseDice, splitRolls} from './dice.js';
import {
    compoundDistribution,
    convolveDistributions,
    createBernoulli,
    createConstant,
    mixDistributions,
    repeatDistribution,
} from './distribution.js';

/** @typedef {import('./distribution.js').Distribution} Distribution */

/**
 * The independent rolls of one weapon. A damage instance is an unsaved wound or a mortal critical hit.
 *
 * @typedef {object} WeaponRolls
 * @property {import('./dice.js').RollTerm[]} attackTerms They sum to the attacks of all the weapon's models.
 * @property {Distribution} instancesPerAttack
 * @property {Distribution} damagePerInstance After ward rolls.
 */

/** A 1 always fails, and a threshold that is null or above 6 cannot be met. */
function getSuccessProbability(threshold) {
    return threshold === null ? 0 : (7 - clamp(threshold, 2, 7)) / 6;
}

/**
 * Returns the unmodified roll that a hit or wound needs. The modifier is capped at 1 either way.
 *
 * @param {number} characteristic
 * @param {number} modifier
 * @returns {number} From 2 to 6.
 */
export function getRollThreshold(characteristic, modifier) {
    return clamp(characteristic - clamp(modifier, -1, 1), 2, 6);
}

/** The cap of +1 applies to the sum of the modifier and rend. */
function getSaveThreshold(save, modifier, rend) {
    return save === null ? null : save - Math.min(modifier - rend, 1);
}

/** A critical hit that misses after modifiers triggers only Crit (Mortal). */
function getCritProbability({crit, critThreshold}, hitThreshold) {
    return getSuccessProbability(crit === 'mortal' ? critThreshold : Math.max(critThreshold, hitThreshold));
}

function countInstancesPerCrit(crit, instancesPerHit, unsavedProbability) {
    switch (crit) {
        case 'twoHits':
            return repeatDistribution(instancesPerHit, 2);
        case 'autoWound':
            return createBernoulli(unsavedProbability);
        case 'mortal':
            return createConstant(1);
        default:
            throw new RangeError(`crit must be twoHits, autoWound, mortal or null, received ${crit}`);
    }
}

function countInstancesPerAttack(weapon, modifiers, save) {
    const hitThreshold = getRollThreshold(weapon.hit, modifiers.hit);
    const hitProbability = getSuccessProbability(hitThreshold);
    const woundProbability = getSuccessProbability(getRollThreshold(weapon.wound, modifiers.wound));
    const unsavedProbability = 1 - getSuccessProbability(getSaveThreshold(save, modifiers.save, weapon.rend));
    if (!weapon.crit) {
        return createBernoulli(hitProbability * woundProbability * unsavedProbability);
    }

    const instancesPerHit = createBernoulli(woundProbability * unsavedProbability);
    const critProbability = getCritProbability(weapon, hitThreshold);
    const ordinaryHitProbability = Math.max(0, hitProbability - critProbability);
    return mixDistributions(
        [countInstancesPerCrit(weapon.crit, instancesPerHit, unsavedProbability), instancesPerHit, createConstant(0)],
        [critProbability, ordinaryHitProbability, 1 - critProbability - ordinaryHitProbability],
    );
}

/**
 * Applies the attack sequence to one weapon.
 *
 * @param {import('./calculateDamage.js').DamageWeapon} weapon
 * @param {import('./calculateDamage.js').RollModifiers} modifiers Used unless the weapon has its own.
 * @param {{save: number | null, wardSave: number | null}} target
 * @returns {WeaponRolls}
 */
export function createWeaponRolls(weapon, modifiers, {save, wardSave}) {
    const damageRoll = createRollDistribution(parseDice(weapon.damage));
    return {
        attackTerms: splitRolls(parseDice(weapon.attacks), weapon.modelCount),
        instancesPerAttack: countInstancesPerAttack(weapon, weapon.modifiers ?? modifiers, save),
        damagePerInstance: wardSave
            ? compoundDistribution(damageRoll, createBernoulli(1 - getSuccessProbability(wardSave)))
            : damageRoll,
    };
}

/**
 * Returns the distribution of a quantity summed over all of a weapon's attacks.
 *
 * @param {WeaponRolls} rolls
 * @param {Distribution} quantityPerAttack
 * @returns {Distribution}
 */
export function sumOverAttacks({attackTerms}, quantityPerAttack) {
    return attackTerms
        .map(({roll, count}) => repeatDistribution(compoundDistribution(roll, quantityPerAttack), count))
        .reduce(convolveDistributions);
}
