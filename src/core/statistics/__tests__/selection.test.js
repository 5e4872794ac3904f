import {finishGame, summarizeGame} from 'core/games';
import {createFakeEnvironment} from 'dev/environment.fake';
import {addPoints, applySteps, buildGame} from 'dev/testing/gameBuilders';
import {buildSummaries} from 'dev/testing/statisticsBuilders';
import {applyFilters, calculateBreakdown, selectCountedGames, tallyGames, UNSPECIFIED_KEY} from '../index.js';

const listIds = (games) => games.map(({id}) => id);

function filterIds(games, filters) {
    return listIds(applyFilters(games, filters, createFakeEnvironment('2027-01-09T12:00:00.000Z')));
}

test.each([
    ['a game in progress', {status: 'inProgress', result: null}],
    ['a deleted game', {deleted: true}],
    ['a conflict copy', {conflictOf: 'game-0'}],
])('%s does not count', (description, fields) => {
    expect(listIds(selectCountedGames(buildSummaries({}, fields)))).toEqual(['game-0']);
});

test('an overridden result counts instead of the score', () => {
    const game = applySteps(buildGame(), addPoints('me', 20), [finishGame, {result: 'loss'}]);

    expect(tallyGames(selectCountedGames([summarizeGame(game)]))).toMatchObject({winCount: 0, lossCount: 1});
});

test('games with one startedAt are ordered by updatedAt', () => {
    const startedAt = '2026-05-01T12:00:00.000Z';
    const games = buildSummaries(
        {startedAt, updatedAt: '2026-06-02T00:00:00.000Z'},
        {startedAt, updatedAt: '2026-06-01T00:00:00.000Z'},
    );

    expect(listIds(selectCountedGames(games))).toEqual(['game-1', 'game-0']);
});

test.each([
    ['a renamed list has its current name', [{id: 'list', name: 'New name'}], 'New name'],
    ['a deleted list keeps the name that it was played with', [], 'Old name'],
])('%s', (description, lists, expectedName) => {
    const games = selectCountedGames(buildSummaries({listId: 'list', listName: 'Old name'}), lists);

    expect(calculateBreakdown(games, 'list')[0].name).toBe(expectedName);
});

test.each([
    ['last30Days', 2],
    ['last3Months', 3],
    ['last12Months', 4],
    ['thisYear', 1],
    [undefined, 5],
])('the period %s keeps %i games', (period, expectedCount) => {
    const dates = ['2025-12-01', '2026-02-01', '2026-11-01', '2026-12-20', '2027-01-03'];
    const games = buildSummaries(dates.map((date) => ({startedAt: `${date}T12:00:00.000Z`})));

    expect(filterIds(games, {period})).toHaveLength(expectedCount);
});

test('a game must pass every filter', () => {
    const games = buildSummaries(
        {seasonId: '2026-27', myFactionId: 'a', listId: 'list'},
        {seasonId: '2025-26', myFactionId: 'a', listId: 'list'},
        {seasonId: '2026-27', myFactionId: 'b', listId: 'list'},
        {seasonId: '2026-27', myFactionId: 'a', listId: null},
    );

    expect(filterIds(games, {season: '2026-27', myFaction: 'a', list: 'list'})).toEqual(['game-0']);
});

test('the unspecified season selects open play', () => {
    const games = buildSummaries({seasonId: '2026-27'}, {seasonId: null});

    expect(filterIds(games, {season: UNSPECIFIED_KEY})).toEqual(['game-1']);
});
