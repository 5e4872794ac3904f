import {buildGame} from 'dev/testing/gameBuilders';
import {
    describeResults,
    filterGames,
    findLatestGame,
    groupGamesByMonth,
    listRecentValues,
    summarizeGame,
} from '../index.js';

function buildSummary(id, fields) {
    return {...summarizeGame(buildGame()), id, status: 'finished', result: 'win', conflictOf: null, ...fields};
}

const OCTOBER_GAME = buildSummary('october', {
    startedAt: '2026-10-15T12:00:00.000Z',
    opponentName: 'Zoë',
    battleplan: 'Night Raid',
});
const NOVEMBER_GAME = buildSummary('november', {
    startedAt: '2026-11-15T12:00:00.000Z',
    result: 'loss',
    seasonId: '2026-27',
});

describe('findLatestGame', () => {
    test('prefers a game in progress', () => {
        expect(findLatestGame([NOVEMBER_GAME, {...OCTOBER_GAME, status: 'inProgress'}]).id).toBe('october');
    });

    test('otherwise takes the game played last, not the one edited last', () => {
        expect(findLatestGame([OCTOBER_GAME, NOVEMBER_GAME]).id).toBe('november');
    });

    test('ignores conflict copies', () => {
        expect(findLatestGame([buildSummary('copy', {status: 'inProgress', conflictOf: 'october'})])).toBeNull();
    });
});

test.each([
    ['zoe raid', {}, ['october']],
    ['cinder', {}, ['october', 'november']],
    ['', {result: 'loss'}, ['november']],
    ['', {seasonId: null, result: undefined}, ['october']],
    ['zoe', {result: 'loss'}, []],
])('query "%s" with filters %j finds %j', (query, filters, expectedIds) => {
    expect(filterGames([OCTOBER_GAME, NOVEMBER_GAME], query, filters).map(({id}) => id)).toEqual(expectedIds);
});

test('months are listed latest first', () => {
    expect(groupGamesByMonth([OCTOBER_GAME, NOVEMBER_GAME]).map(({games}) => games)).toEqual([
        [NOVEMBER_GAME],
        [OCTOBER_GAME],
    ]);
});

test('a record leaves out conflict copies', () => {
    expect(describeResults([OCTOBER_GAME, NOVEMBER_GAME, buildSummary('copy', {conflictOf: 'october'})])).toBe(
        '1 win · 1 loss',
    );
});

test('recent opponents have one spelling each and no blank', () => {
    const summaries = ['Sam', '', 'sam', 'Kit'].map((opponentName) => buildSummary(opponentName, {opponentName}));

    expect(listRecentValues(summaries, 'opponentName')).toEqual(['Sam', 'Kit']);
});
