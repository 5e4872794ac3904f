import {createDamageInput, isWeaponComplete} from './attack.js';
import {calculateDamageWithCarryOver, getRemainingHealth} from './calculateDamage.js';
import {canTakeSide, countModelsLeft, createTargetProfile, createUnitReference} from './combatants.js';
import {countMaxAttacks, MAX_ATTACK_COUNT} from './limits.js';
import {listCarriedWeapons} from './loadout.js';
import {DEFAULT_ATTACKER_MODIFIERS, DEFAULT_TARGET_MODIFIERS} from './modifiers.js';

/** @typedef {import('./combatants.js').Combatant} Combatant */
/** @typedef {{isRanged?: boolean, hasCharged?: boolean}} MatchupOptions */

/**
 * One unit's odds against another, with damage carrying over between models.
 *
 * @typedef {{meanDamage: number, meanSlain: number, destroyProbability: number, destroyDamage: number}} Matchup
 */

/**
 * @typedef {object} MatchupRow
 * @property {Combatant} attacker
 * @property {boolean} isPartial True when a weapon is omitted because its warscroll lacks a characteristic.
 * @property {Array<Matchup | null>} matchups In the order of the grid's targets; null when there is no result.
 */

/** @typedef {{targets: Combatant[], rows: MatchupRow[], isTruncated: boolean}} MatchupGrid */

/** The most rows and columns of a grid. */
export const MAX_GRID_SIZE = 30;

function createAttacker(combatant, {isRanged = false, hasCharged = false}) {
    return {
        weapons: listCarriedWeapons(combatant, isRanged),
        isRanged,
        modifiers: {...DEFAULT_ATTACKER_MODIFIERS, hasCharged},
    };
}

function createTarget(combatant) {
    return {profile: createTargetProfile(combatant), modifiers: DEFAULT_TARGET_MODIFIERS};
}

function canBeAttacked(combatant) {
    return canTakeSide(combatant.warscroll, 'target') && countModelsLeft(combatant) > 0;
}

function resolveMatchup(attacker, target) {
    const input = createDamageInput(attacker, target);
    if (input.weapons.length === 0 || countMaxAttacks(input.weapons) > MAX_ATTACK_COUNT) {
        return null;
    }
    const result = calculateDamageWithCarryOver(input);
    return {
        meanDamage: result.meanDamage,
        meanSlain: result.meanSlainWithCarryOver,
        destroyProbability: result.destroyProbabilityWithCarryOver,
        destroyDamage: getRemainingHealth(input.target),
    };
}

/**
 * Calculates one unit's odds against another, from the models and health that each has left.
 *
 * @param {Combatant} attacker
 * @param {Combatant} target
 * @param {MatchupOptions} [options]
 * @returns {Matchup | null} Null when `attacker` has no usable weapon of that kind, or `target` cannot be attacked.
 */
export function calculateMatchup(attacker, target, options = {}) {
    return canBeAttacked(target) ? resolveMatchup(createAttacker(attacker, options), createTarget(target)) : null;
}

/**
 * Calculates every attacker's odds against every target. Destroyed units, attackers without a weapon of that kind and
 * targets without Health are omitted. Exchange the arrays for the other direction.
 *
 * @param {Combatant[]} attackers
 * @param {Combatant[]} defenders
 * @param {MatchupOptions} [options]
 * @returns {MatchupGrid}
 */
export function calculateMatchupGrid(attackers, defenders, options = {}) {
    const allTargets = defenders.filter(canBeAttacked);
    const targets = allTargets.slice(0, MAX_GRID_SIZE);
    const targetSides = targets.map(createTarget);
    const armedAttackers = attackers
        .map((attacker) => ({attacker, side: createAttacker(attacker, options)}))
        .filter(({side}) => side.weapons.length > 0 && targets.length > 0);
    const rows = armedAttackers.slice(0, MAX_GRID_SIZE).map(({attacker, side}) => ({
        attacker,
        isPartial: !side.weapons.every(isWeaponComplete),
        matchups: targetSides.map((targetSide) => resolveMatchup(side, targetSide)),
    }));
    return {targets, rows, isTruncated: Math.max(allTargets.length, armedAttackers.length) > MAX_GRID_SIZE};
}

/**
 * Returns the request that opens the calculator on the figures of a matchup.
 *
 * @param {Combatant} attacker
 * @param {Combatant} target
 * @param {MatchupOptions} [options]
 * @returns {import('./setup.js').OddsRequest}
 */
export function createOddsRequest(attacker, target, {isRanged = false, hasCharged = false} = {}) {
    return {attacker: createUnitReference(attacker), target: createUnitReference(target), isRanged, hasCharged};
}
