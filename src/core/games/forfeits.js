import {recordAction} from './events.js';
import {countRemovablePoints} from './points.js';
import {deriveGameState} from './state.js';
import {countAchievedTactics} from './tactics.js';

/** @typedef {import('./state.js').GameState} GameState */
/** @typedef {{side: import('./sides.js').Side, round: number}} Turn */

/**
 * Returns the events that clear every tactic of a turn.
 *
 * @param {GameState} state
 * @param {Turn} turn
 * @returns {import('./events.js').EventDraft[]}
 */
export function createForfeitDrafts(state, {side, round}) {
    let remainingPoints = countRemovablePoints(state, {side, round}, 'tacticPoints');
    return [...state.rounds[round - 1].turns[side].attemptsBySlot].map(([slotIndex, attempt]) => {
        const forfeitedPoints = Math.min(attempt.points, remainingPoints);
        remainingPoints -= forfeitedPoints;
        return {kind: 'adjust', side, round, label: attempt.name, targetIndex: slotIndex, points: 0 - forfeitedPoints};
    });
}

/**
 * Finds the first turn that has achieved tactics although its side seized the initiative. Correcting an earlier score
 * or turn order can cause one.
 *
 * @param {GameState} state
 * @returns {Turn | null}
 */
export function findSeizedTurnWithTactics({rounds}) {
    const roundState = rounds.find(
        ({seizingSide, turns}) => seizingSide && countAchievedTactics(turns[seizingSide]) > 0,
    );
    return roundState ? {side: roundState.seizingSide, round: roundState.round} : null;
}

/**
 * Clears the tactics of the side that seized the initiative in `round`.
 *
 * @param {import('../ports/apiSchema').Game} game Returned unchanged when nobody seized in `round`.
 * @param {{round: number}} target
 * @param {import('../sync/records.js').Environment} environment
 * @returns {import('../ports/apiSchema').Game}
 */
export function forfeitTactics(game, {round}, environment) {
    const state = deriveGameState(game);
    const side = state.rounds[round - 1].seizingSide;
    return side ? recordAction(game, createForfeitDrafts(state, {side, round}), environment) : game;
}
