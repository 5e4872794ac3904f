import orderBy from 'lodash/orderBy.js';

/**
 * The win-draw-loss record of a set of games.
 *
 * @typedef {object} Tally
 * @property {string[]} gameIds
 * @property {number} gameCount
 * @property {number} winCount
 * @property {number} drawCount
 * @property {number} lossCount
 */

/** @typedef {'best' | 'worst' | 'mostPlayed'} Ranking */

/** The standard normal quantile of a two-sided 95% interval. */
const Z_95 = 1.96;

const getLowerBound = ({winCount, gameCount}) => calculateWilsonInterval(winCount, gameCount).lowerBound;
const getUpperBound = ({winCount, gameCount}) => calculateWilsonInterval(winCount, gameCount).upperBound;
const getLossRate = ({lossCount, gameCount}) => lossCount / gameCount;

/** Ascending sort keys. Tallies with no wins, or only wins, share one bound, so the other bound separates them. */
const SORT_KEYS_BY_RANKING = {
    best: [(tally) => -getLowerBound(tally), getLossRate, (tally) => -getUpperBound(tally)],
    worst: [getUpperBound, (tally) => -getLossRate(tally), getLowerBound],
    mostPlayed: [(tally) => -tally.gameCount],
};

/**
 * Returns the 95% Wilson score interval of a proportion.
 *
 * @param {number} successCount
 * @param {number} trialCount At least 1.
 * @returns {{lowerBound: number, upperBound: number}}
 */
export function calculateWilsonInterval(successCount, trialCount) {
    const center = successCount + Z_95 ** 2 / 2;
    const margin = Z_95 * Math.sqrt((successCount * (trialCount - successCount)) / trialCount + Z_95 ** 2 / 4);
    const denominator = trialCount + Z_95 ** 2;
    // The bounds of 0 and 1 are set exactly, because rounding errors would otherwise decide ties.
    return {
        lowerBound: successCount === 0 ? 0 : (center - margin) / denominator,
        upperBound: successCount === trialCount ? 1 : (center + margin) / denominator,
    };
}

/**
 * Counts the saved results of `games`.
 *
 * @param {import('./selection.js').CountedGame[]} games
 * @returns {Tally}
 */
export function tallyGames(games) {
    const counts = {win: 0, draw: 0, loss: 0};
    for (const {result} of games) {
        counts[result] += 1;
    }
    return {
        gameIds: games.map(({id}) => id),
        gameCount: games.length,
        winCount: counts.win,
        drawCount: counts.draw,
        lossCount: counts.loss,
    };
}

/**
 * Sorts tallies. `best` starts with the highest Wilson lower bound of the win rate, and `worst` with the lowest upper
 * bound, so a few games lead neither ranking.
 *
 * @template {Tally & {name: string}} NamedTally
 * @param {NamedTally[]} tallies
 * @param {Ranking} ranking
 * @returns {NamedTally[]}
 */
export function rankTallies(tallies, ranking) {
    return orderBy(tallies, [...SORT_KEYS_BY_RANKING[ranking], 'name']);
}
