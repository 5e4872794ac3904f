import {buildSummaries, defineGames} from 'dev/testing/statisticsBuilders';
import {formatTally} from '../formatting.js';
import {calculateStreaks, calculateTrend, listRecentGames, MIN_TREND_GAME_COUNT} from '../trend.js';

const buildResults = (resultLetters) => buildSummaries(defineGames(resultLetters));

test('recent games are the last 12', () => {
    const games = buildResults('W'.repeat(15));

    expect(listRecentGames(games)).toEqual(games.slice(3));
});

test('the current streak is the final sequence of equal results', () => {
    expect(calculateStreaks(buildResults('LWWWLL')).current).toEqual({result: 'loss', gameCount: 2});
});

test('a draw ends a winning streak', () => {
    expect(calculateStreaks(buildResults('WWWDWW')).longestWinCount).toBe(3);
});

test('the trend tallies consecutive bins of equal size', () => {
    expect(calculateTrend(buildResults('LLLWLDWWW')).map(formatTally)).toEqual(['0–0–3', '1–1–1', '3–0–0']);
});

test.each([
    [0, 0],
    [MIN_TREND_GAME_COUNT - 1, 1],
    [MIN_TREND_GAME_COUNT, 2],
    [200, 5],
])('the trend of %i games has %i points', (gameCount, expectedCount) => {
    expect(calculateTrend(buildResults('W'.repeat(gameCount)))).toHaveLength(expectedCount);
});
