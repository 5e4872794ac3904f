import {buildSummaries, defineGames} from 'dev/testing/statisticsBuilders';
import {calculateStatistics} from '../index.js';

const AGAINST_X = {opponentFactionId: 'x', opponentFaction: 'Faction X'};
const AS_B = {myFactionId: 'b', myFaction: 'Faction B'};

function defineRounds(myPoints, opponentPoints) {
    const tacticPoints = myPoints.map(() => 0);
    return {me: {objectivePoints: myPoints, tacticPoints}, opponent: {objectivePoints: opponentPoints, tacticPoints}};
}

const WEAK_THIRD_ROUND = defineRounds([5, 5, 2], [5, 5, 6]);

function listFindings(...definitions) {
    return calculateStatistics(buildSummaries(...definitions)).findings;
}

function listTitles(...definitions) {
    return listFindings(...definitions).map(({title}) => title);
}

test('reports a round in which the player is outscored, with its games', () => {
    expect(listFindings(defineGames('LLLLL', WEAK_THIRD_ROUND), {})).toMatchObject([
        {
            title: 'You score 4 fewer points than your opponents in round 3',
            detail: 'Mostly on objectives · 5 games',
            gameIds: ['game-4', 'game-3', 'game-2', 'game-1', 'game-0'],
        },
    ]);
});

test('reports nothing that has only 4 games behind it', () => {
    expect(listTitles(defineGames('LLLL', {...WEAK_THIRD_ROUND, ...AGAINST_X}), defineGames('WWWW'))).toEqual([]);
});

test('does not report a round margin that one game causes', () => {
    expect(listTitles(defineGames('LLLL', defineRounds([5], [5])), defineGames('L', defineRounds([0], [15])))).toEqual(
        [],
    );
});

test('a round finding names its seasons when there are several scoring groups', () => {
    const [finding] = listFindings(defineGames('LLLLL', {...WEAK_THIRD_ROUND, seasonId: '2026-27', maxScore: 80}), {});

    expect(finding.detail).toContain('2026-27');
});

test.each([
    [AGAINST_X, 'You win less often against Faction X'],
    [AS_B, 'You win less often as Faction B'],
    [{battleplan: 'Night Raid'}, 'You win less often on Night Raid'],
    [{listId: 'list', listName: 'Vigil'}, 'You win less often with Vigil'],
])('reports a low win rate in the games with %j', (fields, expectedTitle) => {
    expect(listFindings(defineGames('LLLLL', fields), defineGames('WWWW'))).toMatchObject([
        {title: expectedTitle, detail: '0% (0–0–5) vs 44% (4–0–5) overall'},
    ]);
});

test('reports a weak pair of factions', () => {
    const titles = listTitles(
        defineGames('LLLLL', {...AS_B, ...AGAINST_X}),
        defineGames('WWWW', AS_B),
        defineGames('WWWW', AGAINST_X),
    );

    expect(titles).toEqual(['You win less often as Faction B against Faction X']);
});

test('does not report a small difference, however many games show it', () => {
    const titles = listTitles(defineGames('WWWWLLLLL'.repeat(50), AGAINST_X), defineGames('WWWWWLLLL'.repeat(50)));

    expect(titles).toEqual([]);
});

test('compares the two sides of a decision', () => {
    const findings = listFindings(
        defineGames('WWWWL', {firstSides: ['me']}),
        defineGames('WLLLL', {firstSides: ['opponent']}),
    );

    expect(findings).toMatchObject([
        {title: 'You win less often going second than going first', detail: '20% (1–0–4) vs 80% (4–0–1)'},
    ]);
});

test('does not compare a decision when one side has only 4 games', () => {
    const titles = listTitles(
        defineGames('WWWW', {firstSides: ['me']}),
        defineGames('LLLLL', {firstSides: ['opponent']}),
    );

    expect(titles).toEqual([]);
});

test('reports a card whose first stage is rarely completed', () => {
    const definitions = [[2], [], [], [], []].map((achievedRounds) => ({
        stageNames: ['Affray'],
        me: {cards: [{id: 'card', name: 'Break the Line', achievedRounds}]},
    }));

    expect(listFindings(definitions)).toMatchObject([
        {title: 'You usually score nothing from Break the Line', detail: 'Affray completed in 1 of 5 games'},
    ]);
});

test('a weakness precedes a more certain strength', () => {
    expect(listTitles(defineGames('WWWWW', defineRounds([9, 4], [1, 5])))).toEqual([
        'You score 1 fewer point than your opponents in round 2',
        'You score 8 more points than your opponents in round 1',
    ]);
});

test('reports at most 3 findings', () => {
    const findings = listFindings(
        defineGames('LLLLL', {...WEAK_THIRD_ROUND, ...AGAINST_X, firstSides: ['me']}),
        defineGames('WWWWW', {firstSides: ['opponent']}),
    );

    expect(findings).toHaveLength(3);
});
