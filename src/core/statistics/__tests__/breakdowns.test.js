import {buildSummaries, defineGames} from 'dev/testing/statisticsBuilders';
import {calculateBreakdown, calculateFactionGrid, formatTally, formatWinRate} from '../index.js';
import {calculateWilsonInterval} from '../tally.js';

const AS_A = {myFactionId: 'a', myFaction: 'Faction A'};
const AS_B = {myFactionId: 'b', myFaction: 'Faction B'};

function listOpponentNames(definitions, ranking) {
    return calculateBreakdown(buildSummaries(...definitions), 'opponent', ranking).map(({name}) => name);
}

function defineOpponents(...names) {
    return names.map((opponentName) => ({opponentName}));
}

test('acceptance check 11: two wins of three show 67% and one loss shows 0%', () => {
    const games = buildSummaries(defineGames('WWL', AS_A), defineGames('L', AS_B));

    expect(calculateBreakdown(games, 'myFaction').map((row) => [row.name, formatWinRate(row)])).toEqual([
        ['Faction A', '67%'],
        ['Faction B', '0%'],
    ]);
});

test('a draw counts as a game that was not won', () => {
    const [row] = calculateBreakdown(buildSummaries(defineGames('WDDL')), 'myFaction');

    expect([formatWinRate(row), formatTally(row)]).toEqual(['25%', '1–2–1']);
});

test('"Sam", "sam" and "Sam " are one opponent, with the latest spelling', () => {
    expect(listOpponentNames(defineOpponents('Sam ', 'sam', 'Sam'))).toEqual(['Sam']);
});

test('names of symbols alone are distinct opponents', () => {
    expect(listOpponentNames(defineOpponents('🐀', '??', ''))).toEqual(['??', '🐀', 'Unnamed opponents']);
});

test('a name that is an Object property is an ordinary opponent', () => {
    expect(listOpponentNames(defineOpponents('constructor'))).toEqual(['constructor']);
});

test('the row of games without a value is last, whatever its record', () => {
    const games = buildSummaries(defineGames('WWW'), defineGames('L', {eventName: 'Club night'}));

    expect(calculateBreakdown(games, 'event').map(({name}) => name)).toEqual(['Club night', 'No event']);
});

test('two lists with one name are separate rows', () => {
    const games = buildSummaries({listId: 'first', listName: 'Vigil'}, {listId: 'second', listName: 'Vigil'});

    expect(calculateBreakdown(games, 'list')).toHaveLength(2);
});

test('the Wilson interval of 8 in 10 is 0.490 to 0.943', () => {
    expect(calculateWilsonInterval(8, 10)).toEqual({
        lowerBound: expect.closeTo(0.49, 3),
        upperBound: expect.closeTo(0.943, 3),
    });
});

test.each([
    ['best', 'WWWWWWWWLL', 'W'],
    ['best', 'L', 'LLLLL'],
    ['best', 'WD', 'WL'],
    ['best', 'DDD', 'L'],
    ['worst', 'WWLLLLLLLL', 'L'],
    ['worst', 'W', 'WWWWW'],
    ['worst', 'WL', 'WD'],
    ['mostPlayed', 'LL', 'W'],
])('the %s ranking puts %s before %s', (ranking, firstResults, secondResults) => {
    const definitions = [
        defineGames(secondResults, {opponentName: 'Alex'}),
        defineGames(firstResults, {opponentName: 'Zoe'}),
    ];

    expect(listOpponentNames(definitions, ranking)).toEqual(['Zoe', 'Alex']);
});

test('the faction grid has a cell for each pair, played or not', () => {
    const games = buildSummaries(
        defineGames('WWL', {...AS_A, opponentFactionId: 'x'}),
        defineGames('L', {...AS_B, opponentFactionId: 'x'}),
        defineGames('D', {...AS_B, opponentFactionId: 'y'}),
    );

    const {columns, rows} = calculateFactionGrid(games);

    expect(rows.map((row) => columns.map(({key}) => formatTally(row.cellsByColumnKey.get(key))))).toEqual([
        ['2–0–1', '0–0–1'],
        ['0–0–0', '0–1–0'],
    ]);
});
