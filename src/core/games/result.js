import sumBy from 'lodash/sumBy.js';
import {recordAction} from './events.js';
import {findLeadingSide} from './initiative.js';
import {startGame} from './setup.js';
import {mapSides, SIDES} from './sides.js';
import {deriveGameState} from './state.js';
import {countAchievedTactics} from './tactics.js';

/** @typedef {import('../ports/apiSchema').Game} Game */
/** @typedef {import('../ports/apiSchema').GameResult} GameResult */
/** @typedef {{endReason?: import('../ports/apiSchema').GameEndReason | null, result?: GameResult | null}} Ending */

/**
 * @typedef {object} Outcome
 * @property {GameResult} result
 * @property {'major' | 'minor' | null} margin Only a season's score or tie-break gives one.
 * @property {'score' | 'tieBreak' | 'concession' | 'override'} basis
 */

const TRANSIENT_EVENT_KINDS = ['abilityUsed', 'unitDamaged'];
const RESULTS_BY_CONCESSION = {myConcession: 'loss', opponentConcession: 'win'};

/**
 * Returns the result for the side with the higher value.
 *
 * @param {Record<import('./sides.js').Side, number>} scores
 * @returns {GameResult}
 */
export function compareScores(scores) {
    return {me: 'win', opponent: 'loss'}[findLeadingSide(scores)] ?? 'draw';
}

function deriveScoreOutcome({game, rounds, scores}) {
    const resultRules = game.season?.resultRules;
    const result = compareScores(scores);
    if (resultRules && result !== 'draw') {
        const isMajor = Math.abs(scores.me - scores.opponent) >= resultRules.majorVictoryMargin;
        return {result, margin: isMajor ? 'major' : 'minor', basis: 'score'};
    }
    const tacticResult = compareScores(
        mapSides((side) => sumBy(rounds, ({turns}) => countAchievedTactics(turns[side]))),
    );
    if (resultRules?.breaksTieByTacticCount && tacticResult !== 'draw') {
        return {result: tacticResult, margin: 'minor', basis: 'tieBreak'};
    }
    return {result, margin: null, basis: 'score'};
}

/**
 * Returns a game's result and what decided it.
 *
 * @param {import('./state.js').GameState} state
 * @param {Ending} [ending] Its `result` overrides the computed one. The default is what the game has saved.
 * @returns {Outcome}
 */
export function deriveOutcome(state, {endReason, result} = state.game) {
    const concessionResult = RESULTS_BY_CONCESSION[endReason];
    const outcome = concessionResult
        ? {result: concessionResult, margin: null, basis: 'concession'}
        : deriveScoreOutcome(state);
    return result && result !== outcome.result ? {result, margin: null, basis: 'override'} : outcome;
}

/**
 * Saves the result, and drops the events that only matter during play.
 *
 * @param {Game} game Returned unchanged when it is already finished.
 * @param {Ending} ending
 * @param {import('../sync/records.js').Environment} environment
 * @returns {Game}
 */
export function finishGame(game, ending, {getTimestamp}) {
    if (game.status === 'finished') {
        return game;
    }
    return {
        ...game,
        status: 'finished',
        result: deriveOutcome(deriveGameState(game), ending).result,
        endReason: ending.endReason ?? 'completed',
        endedAt: getTimestamp(),
        events: game.events.filter(({kind}) => !TRANSIENT_EVENT_KINDS.includes(kind)),
    };
}

/**
 * Returns a finished game of which only the final score is known.
 *
 * @param {import('./setup.js').GameSetup} setup
 * @param {{scores: Record<import('./sides.js').Side, number>, playedAt: string, result?: GameResult | null}} entry
 * @param {import('../sync/records.js').Environment} environment
 * @returns {Game}
 */
export function createPastGame(setup, {scores, playedAt, result}, {createId}) {
    const environment = {createId, getTimestamp: () => playedAt};
    const game = {...startGame(setup, environment), isManualEntry: true};
    const drafts = SIDES.map((side) => ({kind: 'adjust', side, label: 'Final score', points: scores[side]}));
    return finishGame(recordAction(game, drafts, environment), {result}, environment);
}
