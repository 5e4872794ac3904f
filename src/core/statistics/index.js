export {calculateBreakdown, calculateFactionGrid, UNSPECIFIED_KEY} from './breakdowns.js';
export * from './csv.js';
export * from './formatting.js';
export {MIN_FINDING_GAME_COUNT} from './findings.js';
export * from './selection.js';
export * from './statistics.js';
export * from './tacticCards.js';
export {rankTallies, tallyGames} from './tally.js';
export {listRecentGames, MIN_TREND_GAME_COUNT, RECENT_GAME_COUNT} from './trend.js';
