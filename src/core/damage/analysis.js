import {createDamageInput} from './attack.js';
import {calculateDamage, calculateMeanDamage, getRemainingHealth} from './calculateDamage.js';
import {createHistogram, findQuantile} from './histogram.js';
import {countMaxAttacks, MAX_ATTACK_COUNT} from './limits.js';

/** @typedef {'noAttacker' | 'noTarget' | 'noWeapons' | 'missingValues' | 'tooManyAttacks'} AnalysisErrorCode */

/**
 * @typedef {import('./calculateDamage.js').DamageResult & {
 *     destroyDamage: number,
 *     histogram: import('./histogram.js').HistogramBin[],
 *     typicalDamage: {min: number, max: number},
 *     meanDamageBySave: number[],
 *     meanDamagePer100Points: number | null,
 * }} Odds `typicalDamage` runs from the 10th to the 90th percentile. `meanDamageBySave` follows `SAVES`.
 */

/** @typedef {{odds: Odds, errorCode: null} | {odds: null, errorCode: AnalysisErrorCode}} Analysis */

/** Every save characteristic, from the best to none. */
export const SAVES = [2, 3, 4, 5, 6, null];

function createFailure(errorCode) {
    return {odds: null, errorCode};
}

function calculateOdds(input, points) {
    const result = calculateDamage(input);
    const destroyDamage = getRemainingHealth(input.target);
    return {
        ...result,
        destroyDamage,
        histogram: createHistogram(result.distribution, destroyDamage),
        typicalDamage: {min: findQuantile(result.distribution, 0.1), max: findQuantile(result.distribution, 0.9)},
        meanDamageBySave: SAVES.map((save) => calculateMeanDamage({...input, target: {...input.target, save}})),
        meanDamagePer100Points: points && (100 * result.meanDamage) / points,
    };
}

/**
 * Calculates every figure that the calculator shows, or reports why it cannot.
 *
 * @param {import('./sides.js').CalculatorAttacker | null} attacker
 * @param {import('./attack.js').TargetSide | null} target
 * @returns {Analysis}
 */
export function analyzeAttack(attacker, target) {
    if (!attacker || !target) {
        return createFailure(attacker ? 'noTarget' : 'noAttacker');
    }
    const input = createDamageInput(attacker, target);
    if (input.weapons.length === 0) {
        return createFailure(attacker.weapons.length === 0 ? 'noWeapons' : 'missingValues');
    }
    if (countMaxAttacks(input.weapons) > MAX_ATTACK_COUNT) {
        return createFailure('tooManyAttacks');
    }
    return {odds: calculateOdds(input, attacker.points), errorCode: null};
}
