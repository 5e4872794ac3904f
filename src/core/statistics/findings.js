import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {formatCount, joinDetails} from '../text/index.js';
import {UNSPECIFIED_KEY} from './breakdowns.js';
import {formatTally, formatWinRate} from './formatting.js';
import {rankTallies} from './tally.js';

/**
 * @typedef {object} Finding
 * @property {string} key At most one finding has each key.
 * @property {boolean} isWeakness
 * @property {string} title A sentence for the player.
 * @property {string} detail The figures behind it.
 * @property {string} selectionTitle Names its games.
 * @property {string[]} gameIds
 * @property {number} zScore The size of the effect in standard errors, which makes different kinds comparable.
 */

export const MIN_FINDING_GAME_COUNT = 5;

const MAX_FINDING_COUNT = 3;
const MIN_RATE_DIFFERENCE = 0.1;
const MIN_POINTS_DIFFERENCE = 1;

/** The standard normal quantile of one-sided 90% confidence. */
const MIN_Z_SCORE = 1.28;

/** Keeps the z-score finite when every game has the same margin. */
const MIN_MARGIN_DEVIATION = 1;

/** A card is a weakness when the player completes its first stage less often than this. */
const EXPECTED_FIRST_STAGE_RATE = 0.5;

const PHRASES_BY_DECISION = {
    turnOrder: {first: 'going first', second: 'going second'},
    initiative: {seized: 'after seizing the initiative', declined: 'after declining to seize'},
    drops: {fewer: 'with fewer drops', more: 'with more drops'},
};

function getWinRate({winCount, gameCount}) {
    return winCount / gameCount;
}

function formatComparison(...tallies) {
    return tallies.map((tally) => `${formatWinRate(tally)} (${formatTally(tally)})`).join(' vs ');
}

/** Returns 0 for a difference below `MIN_RATE_DIFFERENCE`, however many games make it certain. */
function calculateRateZScore(difference, baselineRate, sampleSize) {
    return difference < MIN_RATE_DIFFERENCE
        ? 0
        : difference / Math.sqrt((baselineRate * (1 - baselineRate)) / sampleSize);
}

function createRoundCandidate({round, gameIds, me, opponent, meanMargin, marginDeviation}, groupName) {
    const isWeakness = meanMargin < 0;
    const difference = Math.abs(meanMargin);
    const pointsText = formatCount(Math.round(difference), isWeakness ? 'fewer point' : 'more point');
    const objectiveShare = (me.objectivePoints - opponent.objectivePoints) / meanMargin;
    const standardError = Math.max(marginDeviation, MIN_MARGIN_DEVIATION) / Math.sqrt(gameIds.length - 1);

    return {
        key: isWeakness ? 'round:worst' : 'round:best',
        isWeakness,
        title: `You score ${pointsText} than your opponents in round ${round}`,
        detail: joinDetails([
            `Mostly on ${objectiveShare >= 0.5 ? 'objectives' : 'tactics'}`,
            formatCount(gameIds.length, 'game'),
            groupName,
        ]),
        selectionTitle: `Round ${round}`,
        gameIds,
        zScore: difference < MIN_POINTS_DIFFERENCE ? 0 : difference / standardError,
    };
}

function listRoundCandidates({scoringGroups}) {
    const [group] = orderBy(scoringGroups, ({rounds}) => rounds[0]?.gameIds.length ?? 0, 'desc');
    return group?.rounds.map((round) => createRoundCandidate(round, scoringGroups.length > 1 && group.name)) ?? [];
}

function attachPhrases(rows, preposition) {
    return rows
        .filter(({key}) => key !== UNSPECIFIED_KEY)
        .map((row) => ({...row, phrase: `${preposition} ${row.name}`}));
}

/** A cell that holds every game of its row or column would only repeat that faction's finding. */
function listFactionPairs({columns, rows}) {
    return rows.flatMap((row) =>
        columns.flatMap((column) => {
            const tally = row.cellsByColumnKey.get(column.key);
            return tally.gameCount > 0 && tally.gameCount < Math.min(row.gameCount, column.gameCount)
                ? [{...tally, name: `${column.name} vs ${row.name}`, phrase: `as ${column.name} against ${row.name}`}]
                : [];
        }),
    );
}

function createRowCandidate(row, {topic, ranking, total}) {
    const isWeakness = ranking === 'worst';
    const advantage = getWinRate(row) - getWinRate(total);

    return {
        key: `${topic}:${ranking}`,
        isWeakness,
        title: `You win ${isWeakness ? 'less' : 'more'} often ${row.phrase}`,
        detail: `${formatComparison(row, total)} overall`,
        selectionTitle: row.name,
        gameIds: row.gameIds,
        zScore: calculateRateZScore(isWeakness ? -advantage : advantage, getWinRate(total), row.gameCount),
    };
}

function listBreakdownCandidates({breakdowns, factionGrid, total}) {
    const rowsByTopic = {
        matchup: [...attachPhrases(breakdowns.opponentFaction, 'against'), ...listFactionPairs(factionGrid)],
        army: [...attachPhrases(breakdowns.myFaction, 'as'), ...attachPhrases(breakdowns.list, 'with')],
        battleplan: attachPhrases(breakdowns.battleplan, 'on'),
    };

    return Object.entries(rowsByTopic).flatMap(([topic, topicRows]) => {
        const rows = topicRows.filter(({gameCount}) => gameCount >= MIN_FINDING_GAME_COUNT);
        if (rows.length === 0) {
            return [];
        }
        return ['worst', 'best'].map((ranking) =>
            createRowCandidate(rankTallies(rows, ranking)[0], {topic, ranking, total}),
        );
    });
}

function createDecisionCandidate(decision, [worseRow, betterRow]) {
    const phrasesByKey = PHRASES_BY_DECISION[decision];
    const gameCount = worseRow.gameCount + betterRow.gameCount;
    const pooledRate = (worseRow.winCount + betterRow.winCount) / gameCount;
    const effectiveSampleSize = (worseRow.gameCount * betterRow.gameCount) / gameCount;

    return {
        key: decision,
        isWeakness: true,
        title: `You win less often ${phrasesByKey[worseRow.key]} than ${phrasesByKey[betterRow.key]}`,
        detail: formatComparison(worseRow, betterRow),
        selectionTitle: worseRow.name,
        gameIds: worseRow.gameIds,
        zScore: calculateRateZScore(getWinRate(betterRow) - getWinRate(worseRow), pooledRate, effectiveSampleSize),
    };
}

function listDecisionCandidates({decisions}) {
    return Object.entries(PHRASES_BY_DECISION).flatMap(([decision, phrasesByKey]) => {
        const rows = decisions[decision].filter(
            ({key, gameCount}) => key in phrasesByKey && gameCount >= MIN_FINDING_GAME_COUNT,
        );
        return rows.length === 2 ? [createDecisionCandidate(decision, orderBy(rows, getWinRate))] : [];
    });
}

function createCardCandidate({name, gameIds, gameCount, stages: [firstStage]}) {
    const completionCount = firstStage.gameIds.length;
    const shortfall = EXPECTED_FIRST_STAGE_RATE - completionCount / gameCount;

    return {
        key: 'tacticCard',
        isWeakness: true,
        title: `You usually score nothing from ${name}`,
        detail: `${firstStage.name} completed in ${completionCount} of ${gameCount} games`,
        selectionTitle: name,
        gameIds,
        zScore: calculateRateZScore(shortfall, EXPECTED_FIRST_STAGE_RATE, gameCount),
    };
}

/**
 * Returns up to three patterns in the figures: weaknesses before strengths, and the most certain first.
 *
 * @param {Omit<import('./statistics.js').Statistics, 'findings'>} figures
 * @returns {Finding[]}
 */
export function listFindings(figures) {
    const candidates = [
        ...listRoundCandidates(figures),
        ...listBreakdownCandidates(figures),
        ...listDecisionCandidates(figures),
        ...figures.cards.map(createCardCandidate),
    ].filter(({gameIds, zScore}) => gameIds.length >= MIN_FINDING_GAME_COUNT && zScore >= MIN_Z_SCORE);

    return uniqBy(orderBy(candidates, ['isWeakness', 'zScore'], ['desc', 'desc']), 'key').slice(0, MAX_FINDING_COUNT);
}
