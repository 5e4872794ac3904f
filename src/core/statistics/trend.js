import times from 'lodash/times.js';
import {tallyGames} from './tally.js';

/** @typedef {import('./selection.js').CountedGame} CountedGame */
/** @typedef {import('./tally.js').Tally & {firstStartedAt: string, lastStartedAt: string}} TrendPoint */

/**
 * @typedef {object} Streaks
 * @property {{result: import('../ports/apiSchema').GameResult, gameCount: number} | null} current Null without games.
 * @property {number} longestWinCount
 */

export const RECENT_GAME_COUNT = 12;

/** The fewest games for which `calculateTrend` returns two points. */
export const MIN_TREND_GAME_COUNT = 4;

const MAX_TREND_POINT_COUNT = 5;

/**
 * Returns the games of the player's recent form, oldest first.
 *
 * @param {CountedGame[]} games Oldest first.
 * @returns {CountedGame[]}
 */
export function listRecentGames(games) {
    return games.slice(-RECENT_GAME_COUNT);
}

/**
 * Returns the current sequence of equal results, and the length of the longest sequence of wins.
 *
 * @param {CountedGame[]} games Oldest first.
 * @returns {Streaks}
 */
export function calculateStreaks(games) {
    let current = null;
    let longestWinCount = 0;
    for (const {result} of games) {
        current = {result, gameCount: current?.result === result ? current.gameCount + 1 : 1};
        if (result === 'win') {
            longestWinCount = Math.max(longestWinCount, current.gameCount);
        }
    }
    return {current, longestWinCount};
}

/**
 * Splits games into consecutive bins of equal size, by the square-root rule. Unlike calendar months, such bins give
 * every point of the chart the same weight.
 *
 * @param {CountedGame[]} games Oldest first.
 * @returns {TrendPoint[]}
 */
export function calculateTrend(games) {
    const binCount = Math.min(Math.floor(Math.sqrt(games.length)), MAX_TREND_POINT_COUNT);
    const getBinStart = (index) => Math.floor((index * games.length) / binCount);

    return times(binCount, (index) => {
        const binGames = games.slice(getBinStart(index), getBinStart(index + 1));
        return {
            firstStartedAt: binGames[0].startedAt,
            lastStartedAt: binGames.at(-1).startedAt,
            ...tallyGames(binGames),
        };
    });
}
