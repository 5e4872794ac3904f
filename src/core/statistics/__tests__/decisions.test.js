import {buildSummaries, defineGames} from 'dev/testing/statisticsBuilders';
import {calculateDecisions} from '../decisions.js';
import {calculateCardFigures, formatTally} from '../index.js';

function listDecisionRows(decision, ...definitions) {
    return calculateDecisions(buildSummaries(...definitions))[decision].map((row) => [row.name, formatTally(row)]);
}

function defineCardGame(achievedRounds, seasonId = '2026-27') {
    return {seasonId, stageNames: ['Affray', 'Strike'], me: {cards: [{id: 'card', name: 'Card', achievedRounds}]}};
}

test('turn order is that of round 1', () => {
    const rows = listDecisionRows(
        'turnOrder',
        defineGames('L', {firstSides: ['opponent', 'me']}),
        defineGames('WW', {firstSides: ['me', 'opponent']}),
        defineGames('D', {firstSides: []}),
    );

    expect(rows).toEqual([
        ['Going first', '2–0–0'],
        ['Going second', '0–0–1'],
        ['First turn not recorded', '0–1–0'],
    ]);
});

test('a game in which the player both seized and declined has its own row', () => {
    const rows = listDecisionRows(
        'initiative',
        defineGames('W', {me: {seizedRounds: [2]}}),
        defineGames('L', {me: {declinedRounds: [2, 3]}}),
        defineGames('D', {me: {declinedRounds: [2], seizedRounds: [3]}}),
    );

    expect(rows).toEqual([
        ['After seizing', '1–0–0'],
        ['After declining', '0–0–1'],
        ['After doing both', '0–1–0'],
    ]);
});

test.each([
    [2, 3, 'Fewer drops'],
    [3, 3, 'Equal drops'],
    [4, 3, 'More drops'],
    [2, null, 'Drops not recorded'],
])('%s drops against %s is "%s"', (myDropCount, opponentDropCount, expectedName) => {
    const rows = listDecisionRows('drops', {me: {dropCount: myDropCount}, opponent: {dropCount: opponentDropCount}});

    expect(rows).toEqual([[expectedName, '1–0–0']]);
});

test('a card counts the completions of each stage by round', () => {
    const games = buildSummaries(defineCardGame([1, 3]), defineCardGame([2]), defineCardGame([]));

    expect(calculateCardFigures(games)).toMatchObject([
        {
            gameCount: 3,
            stages: [
                {name: 'Affray', gameIds: ['game-0', 'game-1'], countsByRound: [1, 1, 0, 0, 0]},
                {name: 'Strike', gameIds: ['game-0'], countsByRound: [0, 0, 1, 0, 0]},
            ],
        },
    ]);
});

test('cards of different seasons that share an id are separate', () => {
    const games = buildSummaries(defineCardGame([], '2025-26'), defineCardGame([], '2026-27'));

    expect(calculateCardFigures(games)).toHaveLength(2);
});

test('a manual entry does not count as a game in which its cards failed', () => {
    const games = buildSummaries(defineCardGame([1]), {...defineCardGame([]), isManualEntry: true});

    expect(calculateCardFigures(games)[0].gameIds).toEqual(['game-0']);
});
