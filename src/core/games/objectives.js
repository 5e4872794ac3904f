import times from 'lodash/times.js';
import {recordAction} from './events.js';
import {deriveGameState} from './state.js';

/** @typedef {import('../ports/apiSchema').Game} Game */
/** @typedef {import('./sides.js').Side} Side */

const NEXT_CONTROLS = {none: 'held', held: 'contested', contested: 'none'};

/** What the player reads for each `ObjectiveControl`. */
export const CONTROL_LABELS = {none: 'not held', held: 'held', contested: 'contested'};

/**
 * Returns whether an objective or a scoring condition exists in `round`.
 *
 * @param {{rounds?: number[]}} item
 * @param {number} round
 * @returns {boolean}
 */
export function isInRound({rounds}, round) {
    return !rounds || rounds.includes(round);
}

/**
 * Returns the objectives that exist in `round`.
 *
 * @param {Game} game
 * @param {number} round
 * @returns {{index: number, name: string, isNamed: boolean}[]}
 */
export function listObjectives(game, round) {
    const objectives = game.battleplanRules?.objectives ?? times(game.objectiveCount, () => ({}));
    return objectives
        .map(({name}, index) => ({index, name: name ?? `Objective ${index + 1}`, isNamed: Boolean(name)}))
        .filter(({index}) => isInRound(objectives[index], round));
}

/**
 * Returns an objective's control as one side's toggle shows it.
 *
 * @param {import('./state.js').GameState} state
 * @param {Side} side
 * @param {number} index
 * @returns {import('../ports/apiSchema').ObjectiveControl}
 */
export function getObjectiveControl({holders}, side, index) {
    if (holders[index] === 'contested') {
        return 'contested';
    }
    return holders[index] === side ? 'held' : 'none';
}

/**
 * Cycles an objective through held, contested and not held. Holding it takes it from the other side.
 *
 * @param {Game} game
 * @param {{side: Side, index: number}} toggle
 * @param {import('../sync/records.js').Environment} environment
 * @returns {Game}
 */
export function toggleObjective(game, {side, index}, environment) {
    const objective = listObjectives(game, game.currentRound).find((other) => other.index === index);
    if (!objective) {
        return game;
    }
    const control = NEXT_CONTROLS[getObjectiveControl(deriveGameState(game), side, index)];
    const label = `${objective.name} ${CONTROL_LABELS[control]}`;
    return recordAction(game, [{kind: 'objectiveHeld', side, label, targetIndex: index, control}], environment);
}
