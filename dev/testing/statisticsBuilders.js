import {addDays} from 'date-fns/addDays';
import {summarizeGame} from 'core/games';
import {buildGame} from './gameBuilders';

/** @typedef {import('core/statistics/selection').CountedGame} CountedGame */

const RESULTS_BY_LETTER = {W: 'win', D: 'draw', L: 'loss'};
const FIRST_STARTED_AT = '2026-01-01T12:00:00.000Z';
const BASE_SUMMARY = {...summarizeGame(buildGame()), status: 'finished', result: 'win', conflictOf: null};

/**
 * Returns one set of summary fields per letter of `resultLetters`.
 *
 * @param {string} resultLetters Such as "WWDL".
 * @param {object} [fields] Shared by all of them.
 * @returns {object[]}
 */
export function defineGames(resultLetters, fields = {}) {
    return [...resultLetters].map((letter) => ({result: RESULTS_BY_LETTER[letter], ...fields}));
}

/**
 * Returns the summaries of finished open play games on consecutive days, with the ids "game-0", "game-1" and so on.
 *
 * @param {...(object | object[])} definitions The fields in which each game differs. `me` and `opponent` are merged.
 * @returns {CountedGame[]}
 */
export function buildSummaries(...definitions) {
    return definitions.flat().map((fields, index) => ({
        ...BASE_SUMMARY,
        id: `game-${index}`,
        startedAt: addDays(FIRST_STARTED_AT, index).toISOString(),
        updatedAt: FIRST_STARTED_AT,
        ...fields,
        me: {...BASE_SUMMARY.me, ...fields.me},
        opponent: {...BASE_SUMMARY.opponent, ...fields.opponent},
    }));
}
