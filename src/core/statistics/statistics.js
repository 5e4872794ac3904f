import {calculateBreakdown, calculateFactionGrid} from './breakdowns.js';
import {calculateDecisions} from './decisions.js';
import {listFindings} from './findings.js';
import {calculateScoringGroups} from './scoring.js';
import {calculateCardFigures} from './tacticCards.js';
import {tallyGames} from './tally.js';
import {calculateStreaks, calculateTrend, listRecentGames} from './trend.js';

/**
 * @typedef {object} Statistics
 * @property {import('./tally.js').Tally} total
 * @property {import('./selection.js').CountedGame[]} recentGames
 * @property {import('./trend.js').Streaks} streaks
 * @property {import('./trend.js').TrendPoint[]} trend
 * @property {import('./scoring.js').ScoringGroup[]} scoringGroups
 * @property {Record<string, import('./breakdowns.js').BreakdownRow[]>} breakdowns By dimension, best row first.
 * @property {import('./breakdowns.js').FactionGrid} factionGrid
 * @property {import('./decisions.js').Decisions} decisions
 * @property {import('./tacticCards.js').CardFigures[]} cards
 * @property {import('./findings.js').Finding[]} findings
 */

const BREAKDOWN_DIMENSIONS = ['myFaction', 'opponentFaction', 'list', 'battleplan', 'opponent', 'event'];

/**
 * Calculates every figure of the statistics.
 *
 * @param {import('./selection.js').CountedGame[]} games From `selectCountedGames`.
 * @returns {Statistics}
 */
export function calculateStatistics(games) {
    const figures = {
        total: tallyGames(games),
        recentGames: listRecentGames(games),
        streaks: calculateStreaks(games),
        trend: calculateTrend(games),
        scoringGroups: calculateScoringGroups(games),
        breakdowns: Object.fromEntries(
            BREAKDOWN_DIMENSIONS.map((dimension) => [dimension, calculateBreakdown(games, dimension)]),
        ),
        factionGrid: calculateFactionGrid(games),
        decisions: calculateDecisions(games),
        cards: calculateCardFigures(games),
    };
    return {...figures, findings: listFindings(figures)};
}
