import {TURN_PHASES} from '../rules/index.js';
import {getOtherSide} from './sides.js';
import {getTurnOrder} from './state.js';

/** @typedef {import('./sides.js').Side} Side */
/** @typedef {import('./state.js').GameState} GameState */

/**
 * One phase of one turn.
 *
 * @typedef {object} PhasePosition
 * @property {number} round
 * @property {Side} firstSide The side that takes the round's first turn.
 * @property {Side} turnSide
 * @property {import('../rules/timing.js').TurnPhase} phase
 */

function getTurnStart({game, current, activeSide}) {
    if (!game.season) {
        const firstSide = current.prioritySide ?? 'me';
        return {round: current.round, firstSide, turnSide: firstSide, phase: 'start'};
    }
    const [firstSide, secondSide] = getTurnOrder(current);
    const turnSide = activeSide ?? (current.firstSide ? secondSide : firstSide);
    return {round: current.round, firstSide, turnSide, phase: 'start'};
}

/**
 * Returns the phase that a game is in. A saved position holds until the round changes, or in season play the turn.
 *
 * @param {GameState} state
 * @param {PhasePosition} [savedPosition]
 * @returns {PhasePosition}
 */
export function resolvePhasePosition(state, savedPosition) {
    const turnStart = getTurnStart(state);
    if (savedPosition?.round !== turnStart.round) {
        return turnStart;
    }
    if (!state.game.season) {
        return savedPosition;
    }
    return savedPosition.turnSide === turnStart.turnSide ? {...turnStart, phase: savedPosition.phase} : turnStart;
}

/**
 * Returns the same phase of the other side's turn, for open play. At the start of a round, that side then goes first.
 *
 * @param {PhasePosition} position
 * @returns {PhasePosition}
 */
export function switchTurnSide(position) {
    const turnSide = getOtherSide(position.turnSide);
    const isRoundStart = position.phase === 'start' && position.turnSide === position.firstSide;
    return {...position, turnSide, firstSide: isRoundStart ? turnSide : position.firstSide};
}

/**
 * Returns the phase after `position`.
 *
 * @param {GameState} state
 * @param {PhasePosition} position
 * @returns {PhasePosition | null} Null when the result of `getNextStep` comes first.
 */
export function getNextPhasePosition({game, activeSide}, position) {
    if (game.season && !activeSide) {
        return null;
    }
    const nextPhase = TURN_PHASES[TURN_PHASES.indexOf(position.phase) + 1];
    if (nextPhase) {
        return {...position, phase: nextPhase};
    }
    const startsSecondTurn = !game.season && position.turnSide === position.firstSide;
    return startsSecondTurn ? {...switchTurnSide(position), phase: 'start'} : null;
}
