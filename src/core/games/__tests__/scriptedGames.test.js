import {achieveTactic, addPoints, applySteps, buildGame, startRound, toggleObjectives} from 'dev/testing/gameBuilders';
import {deriveGameState, deriveOutcome, endTurn, getOtherSide, getResources, SIDES, updateArmy} from '../index.js';

/** `takes` lists objective indexes, `tactics` card slots or names, and `twist` points outside the conditions. */
function listTurnSteps(side, {takes = [], tactics = [], twist = 0}) {
    return [
        ...toggleObjectives(side, ...takes),
        ...tactics.map((tactic) =>
            achieveTactic(side, typeof tactic === 'string' ? {name: tactic} : {slotIndex: tactic}),
        ),
        addPoints(side, twist),
        [endTurn, {side}],
    ];
}

/** Returns the outcome, and for each round the underdog, the command points gained and the totals at its end. */
function playScript(initialGame, script) {
    let game = initialGame;
    const rows = script.map(({priority, first, ...turns}, index) => {
        game = applySteps(game, startRound(index + 1, first, priority));
        const startState = deriveGameState(game);
        game = applySteps(game, ...[first, getOtherSide(first)].flatMap((side) => listTurnSteps(side, turns[side])));
        return {
            underdog: startState.current.underdog,
            commandPoints: SIDES.map((side) => getResources(startState, side).commandPoints),
            totals: Object.values(deriveGameState(game).scores),
        };
    });
    return {rows, outcome: deriveOutcome(deriveGameState(game))};
}

describe('2026-27, Into the Fire: 3 for one, 3 for two, 4 for more, 5 per tactic', () => {
    function playWithRoundOneTwist(twist) {
        const game = updateArmy(buildGame({seasonId: '2026-27', battleplanId: 'into-the-fire'}), 'me', {
            unspentPoints: 50,
        });
        return playScript(game, [
            // Opponent: 10 + 5 + twist. Me: 6, for two objectives against three.
            {
                priority: 'opponent',
                first: 'opponent',
                opponent: {takes: [0, 1, 2], tactics: [0], twist},
                me: {takes: [3, 4]},
            },
            // Me, on a double turn: 10, and 10 more unless seizing. Opponent: 6 + 5.
            {priority: 'me', first: 'me', me: {takes: [2], tactics: [0, 1]}, opponent: {tactics: [1]}},
            // Me: 10 + 5. Opponent: 10.
            {priority: 'opponent', first: 'me', me: {tactics: [0]}, opponent: {takes: [2]}},
            // Opponent, seizing: 10 and no tactic. Me: 10 + 5.
            {priority: 'opponent', first: 'opponent', opponent: {tactics: [0]}, me: {takes: [1, 2], tactics: [1]}},
            // Opponent: 3 + 5. Me: 10 + 10.
            {priority: 'me', first: 'opponent', opponent: {tactics: [0]}, me: {tactics: [0, 1]}},
        ]);
    }

    test('a double turn at 10 points behind seizes the initiative', () => {
        expect(playWithRoundOneTwist(1)).toEqual({
            rows: [
                {underdog: null, commandPoints: [5, 4], totals: [6, 16]},
                {underdog: 'opponent', commandPoints: [4, 5], totals: [16, 27]},
                {underdog: 'opponent', commandPoints: [4, 5], totals: [31, 37]},
                {underdog: 'me', commandPoints: [5, 4], totals: [46, 47]},
                {underdog: 'me', commandPoints: [5, 4], totals: [66, 55]},
            ],
            outcome: {result: 'win', margin: 'major', basis: 'score'},
        });
    });

    test('a double turn at 11 points behind costs nothing', () => {
        expect(playWithRoundOneTwist(2).rows).toEqual([
            {underdog: null, commandPoints: [5, 4], totals: [6, 17]},
            {underdog: 'me', commandPoints: [5, 4], totals: [26, 28]},
            {underdog: 'me', commandPoints: [5, 4], totals: [41, 38]},
            {underdog: 'me', commandPoints: [5, 4], totals: [56, 48]},
            {underdog: 'me', commandPoints: [5, 4], totals: [76, 56]},
        ]);
    });
});

test('2025-26, Noxious Nexus: 5, 3 and 2 from round 2, and 10 for Heartwood at the end', () => {
    const game = updateArmy(buildGame({seasonId: '2025-26', battleplanId: 'noxious-nexus'}), 'me', {auxiliaryCount: 1});

    const result = playScript(game, [
        // Only tactics score. Me: 5. Opponent: 5.
        {priority: 'me', first: 'me', me: {takes: [0], tactics: [0]}, opponent: {takes: [1, 2], tactics: [0]}},
        // Me: 5 + 10. Opponent: 3 + 2.
        {priority: 'me', first: 'me', me: {tactics: [0, 1]}, opponent: {}},
        // A double turn that I give away. Opponent: 10 + 5. Me: 3.
        {priority: 'me', first: 'opponent', opponent: {takes: [0], tactics: [1]}, me: {takes: [1]}},
        // Opponent: 5 + 2. Me: 5 + 3 + 5.
        {priority: 'opponent', first: 'opponent', opponent: {}, me: {takes: [0], tactics: [0]}},
        // Opponent: 2, and 10 at the end. Me: 8; my first card is already complete.
        {priority: 'opponent', first: 'opponent', opponent: {}, me: {tactics: [0]}},
    ]);

    expect(result).toEqual({
        rows: [
            {underdog: null, commandPoints: [4, 5], totals: [5, 5]},
            {underdog: null, commandPoints: [4, 5], totals: [20, 10]},
            {underdog: 'opponent', commandPoints: [4, 6], totals: [23, 25]},
            {underdog: 'me', commandPoints: [5, 5], totals: [36, 32]},
            {underdog: 'opponent', commandPoints: [4, 6], totals: [44, 44]},
        ],
        outcome: {result: 'win', margin: 'minor', basis: 'tieBreak'},
    });
});

test('2024-25, Border War: 1 for home, 2 per border, 5 for their home, at most 6, and one tactic of 4', () => {
    const game = updateArmy(buildGame({seasonId: '2024-25', battleplanId: 'border-war'}), 'me', {unspentPoints: 100});

    const result = playScript(game, [
        // Me: 5 + 4. Opponent: 3.
        {priority: 'me', first: 'me', me: {takes: [0, 1, 2], tactics: ['Seize the Centre']}, opponent: {takes: [3, 2]}},
        // A free double turn at 6 behind. Opponent: 5 + 4. Me: 1; a tactic cannot be used twice.
        {
            priority: 'opponent',
            first: 'opponent',
            opponent: {takes: [1], tactics: ['Take the Flanks']},
            me: {tactics: ['Seize the Centre']},
        },
        // Me, seizing at 2 behind: 8, capped at 6, and no tactic. Opponent: 3 + 4.
        {
            priority: 'me',
            first: 'me',
            me: {takes: [1, 3], tactics: ['Take Their Land']},
            opponent: {takes: [3], tactics: ['Do Not Waver']},
        },
        // Me: 3 + 4. Opponent: 3.
        {priority: 'me', first: 'me', me: {tactics: ['Take Their Land']}, opponent: {}},
        // Me: 3. Opponent: 3 + 4.
        {priority: 'opponent', first: 'me', me: {}, opponent: {tactics: ['Seize the Centre']}},
    ]);

    expect(result).toEqual({
        rows: [
            {underdog: null, commandPoints: [4, 4], totals: [9, 3]},
            {underdog: 'opponent', commandPoints: [4, 5], totals: [10, 12]},
            {underdog: 'opponent', commandPoints: [4, 5], totals: [16, 19]},
            {underdog: 'opponent', commandPoints: [4, 5], totals: [23, 22]},
            {underdog: 'opponent', commandPoints: [4, 5], totals: [26, 29]},
        ],
        outcome: {result: 'loss', margin: 'minor', basis: 'score'},
    });
});
