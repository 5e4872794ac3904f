import meanBy from 'lodash/meanBy.js';
import orderBy from 'lodash/orderBy.js';
import times from 'lodash/times.js';
import uniq from 'lodash/uniq.js';
import {mapSides, MAX_ROUND_COUNT} from '../games/index.js';
import {joinNames} from '../text/index.js';
import {groupItems} from './grouping.js';

/** @typedef {import('../games/sides.js').Side} Side */
/** @typedef {{objectivePoints: number, tacticPoints: number}} MeanPoints */

/**
 * Means over the tracked games that completed one round.
 *
 * @typedef {object} RoundFigures
 * @property {number} round
 * @property {string[]} gameIds
 * @property {MeanPoints} me
 * @property {MeanPoints} opponent
 * @property {number} meanMargin The player's points minus the opponent's.
 * @property {number} marginDeviation The standard deviation of that margin.
 */

/**
 * Games with the same maximum score, whose points are therefore comparable.
 *
 * @typedef {object} ScoringGroup
 * @property {number | null} maxScore Null for open play.
 * @property {string} name Its seasons, latest first.
 * @property {string[]} gameIds
 * @property {Record<Side, number>} meanScores
 * @property {number | null} meanTacticCount Null when every game is a manual entry.
 * @property {RoundFigures[]} rounds Manual entries have no rounds, and so are in none of these.
 */

function getRoundPoints(sideSummary, roundIndex) {
    return sideSummary.objectivePoints[roundIndex] + sideSummary.tacticPoints[roundIndex];
}

function summarizeRound(games, roundIndex) {
    const margins = games.map(
        ({me, opponent}) => getRoundPoints(me, roundIndex) - getRoundPoints(opponent, roundIndex),
    );
    const meanMargin = meanBy(margins);

    return {
        round: roundIndex + 1,
        gameIds: games.map(({id}) => id),
        meanMargin,
        marginDeviation: Math.sqrt(meanBy(margins, (margin) => (margin - meanMargin) ** 2)),
        ...mapSides((side) => ({
            objectivePoints: meanBy(games, (game) => game[side].objectivePoints[roundIndex]),
            tacticPoints: meanBy(games, (game) => game[side].tacticPoints[roundIndex]),
        })),
    };
}

/** A round in which only one side had its turn would count as a round in which the other scored nothing. */
function countCompleteRounds({me, isLastRoundIncomplete}) {
    return me.objectivePoints.length - (isLastRoundIncomplete ? 1 : 0);
}

function summarizeRounds(games) {
    return times(MAX_ROUND_COUNT, (index) => games.filter((game) => index < countCompleteRounds(game)))
        .filter((roundGames) => roundGames.length > 0)
        .map(summarizeRound);
}

function summarizeGroup(maxScore, games) {
    const trackedGames = games.filter(({isManualEntry}) => !isManualEntry);
    const seasonNames = uniq(games.map(({seasonId}) => seasonId ?? 'Open play'));

    return {
        maxScore,
        name: joinNames(seasonNames.sort().reverse()),
        gameIds: games.map(({id}) => id),
        meanScores: mapSides((side) => meanBy(games, (game) => game[side].score)),
        meanTacticCount: trackedGames.length > 0 ? meanBy(trackedGames, ({me}) => me.tacticCount) : null,
        rounds: summarizeRounds(trackedGames),
    };
}

/**
 * Averages points separately for each maximum score. The group with the most games is first, and of equal groups the
 * one played last.
 *
 * @param {import('./selection.js').CountedGame[]} games Oldest first.
 * @returns {ScoringGroup[]}
 */
export function calculateScoringGroups(games) {
    const gamesByMaxScore = groupItems(games.toReversed(), ({maxScore}) => maxScore);
    const groups = [...gamesByMaxScore].map(([maxScore, groupGames]) => summarizeGroup(maxScore, groupGames));
    return orderBy(groups, ({gameIds}) => gameIds.length, 'desc');
}
