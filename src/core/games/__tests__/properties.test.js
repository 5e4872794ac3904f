import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import {applySteps, buildGame} from 'dev/testing/gameBuilders';
import * as games from '../index.js';

const side = fc.constantFrom(...games.SIDES);
const round = fc.integer({min: 1, max: 5});
const delta = fc.integer({min: -6, max: 12});

function createStepArbitrary(action, parameters, weight = 1) {
    return {weight, arbitrary: fc.tuple(fc.constant(action), fc.record(parameters))};
}

const step = fc.oneof(
    createStepArbitrary(games.adjustPoints, {
        side,
        round,
        delta,
        category: fc.constantFrom('objectivePoints', 'tacticPoints'),
    }),
    createStepArbitrary(games.toggleObjective, {side, index: fc.nat(5)}),
    createStepArbitrary(games.changeResource, {
        side,
        delta,
        resource: fc.constantFrom(...Object.keys(games.RESOURCE_LABELS)),
    }),
    createStepArbitrary(games.changeRound, {round: fc.integer({min: -2, max: 8})}),
    createStepArbitrary(games.setPriority, {side}),
    createStepArbitrary(games.setTurnOrder, {round, prioritySide: side, firstSide: side}, 2),
    createStepArbitrary(games.endTurn, {side}, 3),
    createStepArbitrary(
        games.recordTactic,
        {
            side,
            round,
            slotIndex: fc.nat(2),
            name: fc.constantFrom('', 'A', 'B'),
            outcome: fc.constantFrom('achieved', 'achieved', 'achieved', 'failed', 'cleared'),
        },
        6,
    ),
);

const playedGame = fc
    .tuple(
        fc.constantFrom(
            {},
            {seasonId: '2026-27'},
            {seasonId: '2026-27', battleplanId: 'bloodstained-coasts'},
            {seasonId: '2025-26', battleplanId: 'noxious-nexus'},
            {seasonId: '2024-25', battleplanId: 'the-vice'},
        ),
        fc.array(fc.oneof({weight: 9, arbitrary: step}, fc.constant([games.undoLastAction])), {
            maxLength: 100,
            size: 'max',
        }),
    )
    .map(([options, steps]) => applySteps(buildGame(options), ...steps));

function checkEverySide(assertSide) {
    fc.assert(
        fc.property(playedGame, side, (game, checkedSide) => assertSide(games.deriveGameState(game), checkedSide)),
    );
}

test('an action followed by undo restores the game', () => {
    fc.assert(
        fc.property(playedGame, step, (game, lastStep) => {
            const nextGame = applySteps(game, lastStep);
            fc.pre(nextGame !== game);

            expect(games.undoLastAction(nextGame)).toEqual(game);
        }),
    );
});

test('the current round stays in range', () => {
    fc.assert(
        fc.property(playedGame, (game) => {
            expect([1, 2, 3, 4, 5]).toContain(game.currentRound);
        }),
    );
});

test('no turn exceeds the tactic limit', () => {
    checkEverySide(({game, rounds}, checkedSide) => {
        const counts = rounds.map(({turns}) => games.countAchievedTactics(turns[checkedSide]));

        expect(Math.max(...counts)).toBeLessThanOrEqual(games.getTacticRules(game).maxPerTurn);
    });
});

test('no card scores more than its three stages', () => {
    checkEverySide((state, checkedSide) => {
        fc.pre(games.countCardSlots(state.game) > 0);

        expect(games.listAchievedRounds(state, {side: checkedSide, slotIndex: 0}).length).toBeLessThanOrEqual(3);
    });
});

test('a score is the sum of event points', () => {
    checkEverySide(({game, scores}, checkedSide) => {
        expect(scores[checkedSide]).toBe(
            sumBy(game.events, (event) => (event.side === checkedSide ? event.points : 0)),
        );
    });
});

test('no running score or resource is negative', () => {
    checkEverySide((state, checkedSide) => {
        const values = [
            ...state.rounds.map(({endScores}) => endScores[checkedSide]),
            ...Object.values(games.getResources(state, checkedSide)),
        ];

        expect(Math.min(...values)).toBeGreaterThanOrEqual(0);
    });
});

test('a game read back from JSON has the same state', () => {
    fc.assert(
        fc.property(playedGame, (game) => {
            expect(games.deriveGameState(JSON.parse(JSON.stringify(game)))).toEqual(games.deriveGameState(game));
        }),
    );
});
