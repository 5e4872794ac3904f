import {recordAction} from './events.js';
import {deriveGameState, sumPoints} from './state.js';

const DRAFTS_BY_CATEGORY = {
    objectivePoints: {kind: 'objectiveVP', label: 'Objective VP'},
    tacticPoints: {kind: 'adjust', label: 'Tactic VP'},
};

/**
 * Adds or removes victory points, whatever the rules allow. A side's total of a category never falls below 0.
 *
 * @param {import('../ports/apiSchema').Game} game
 * @param {object} change
 * @param {import('./sides.js').Side} change.side
 * @param {'objectivePoints' | 'tacticPoints'} change.category
 * @param {number} change.delta
 * @param {number} [change.round] An earlier round makes this a correction.
 * @param {import('../sync/records.js').Environment} environment
 * @returns {import('../ports/apiSchema').Game}
 */
export function adjustPoints(game, {side, category, delta, round = game.currentRound}, environment) {
    const points = delta < 0 ? Math.max(delta, -sumPoints(deriveGameState(game), side, category)) : delta;
    if (points === 0) {
        return game;
    }
    return recordAction(game, [{...DRAFTS_BY_CATEGORY[category], side, round, points}], environment);
}
