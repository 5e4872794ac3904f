import {achieveTactic, addPoints, applySteps, buildGame, toggleObjectives} from 'dev/testing/gameBuilders';
import {
    adjustPoints,
    changeResource,
    changeRound,
    deriveGameState,
    describeLastAction,
    getObjectiveControl,
    getResources,
    recordTactic,
    setPriority,
    undoLastAction,
} from '../index.js';

function playOpenGame(...steps) {
    return deriveGameState(applySteps(buildGame(), ...steps));
}

describe('score', () => {
    test('is the sum of event points per side', () => {
        const state = playOpenGame(addPoints('me', 3), achieveTactic('me'), addPoints('opponent', 2));

        expect(state.scores).toEqual({me: 7, opponent: 2});
    });

    test('stops at 0 when a stepper decreases it', () => {
        expect(playOpenGame(addPoints('me', 2), addPoints('me', -5)).scores.me).toBe(0);
    });
});

describe('tactics', () => {
    test('score the points that the player enters', () => {
        expect(playOpenGame(achieveTactic('me', {points: 6})).scores.me).toBe(6);
    });

    test('a second achieved tactic in a round replaces the first', () => {
        const state = playOpenGame(achieveTactic('me', {name: 'A'}), achieveTactic('me', {name: 'B', points: 3}));

        expect(state.scores.me).toBe(3);
    });

    test('the same tactic scores again in the next round', () => {
        const state = playOpenGame(
            achieveTactic('me', {name: 'A'}),
            [changeRound, {round: 2}],
            achieveTactic('me', {name: 'A'}),
        );

        expect(state.scores.me).toBe(8);
    });

    test.each(['failed', 'cleared'])('an achieved tactic that is then %s loses its points', (outcome) => {
        expect(playOpenGame(achieveTactic('me'), [recordTactic, {side: 'me', outcome}]).scores.me).toBe(0);
    });

    test('clearing a tactic whose points were removed with the stepper leaves 0', () => {
        const state = playOpenGame(
            achieveTactic('me'),
            [adjustPoints, {side: 'me', category: 'tacticPoints', delta: -4}],
            [recordTactic, {side: 'me', outcome: 'cleared'}],
        );

        expect(state.scores.me).toBe(0);
    });
});

describe('objectives', () => {
    test.each([
        [[0], 'held'],
        [[0, 0], 'contested'],
        [[0, 0, 0], 'none'],
    ])('toggling %j gives %s', (indexes, expectedControl) => {
        expect(getObjectiveControl(playOpenGame(...toggleObjectives('me', ...indexes)), 'me', 0)).toBe(expectedControl);
    });

    test('holding an objective takes it from the other side', () => {
        const state = playOpenGame(...toggleObjectives('me', 2), ...toggleObjectives('opponent', 2));

        expect([getObjectiveControl(state, 'me', 2), getObjectiveControl(state, 'opponent', 2)]).toEqual([
            'none',
            'held',
        ]);
    });

    test('control persists into the next round', () => {
        const state = playOpenGame(...toggleObjectives('me', 2), [changeRound, {round: 2}]);

        expect(getObjectiveControl(state, 'me', 2)).toBe('held');
    });
});

describe('rounds', () => {
    test.each([
        [0, 1],
        [6, 5],
    ])('changing to round %i gives round %i', (round, expectedRound) => {
        expect(playOpenGame([changeRound, {round}]).game.currentRound).toBe(expectedRound);
    });

    test('priority belongs to one round', () => {
        const {rounds} = playOpenGame([setPriority, {side: 'opponent'}], [changeRound, {round: 2}]);

        expect([rounds[0].prioritySide, rounds[1].prioritySide]).toEqual(['opponent', null]);
    });

    test('nobody is the underdog', () => {
        expect(playOpenGame(addPoints('me', 5), [changeRound, {round: 2}]).current.underdog).toBeNull();
    });

    test('command points carry over', () => {
        const state = playOpenGame(
            [changeResource, {side: 'me', resource: 'commandPoints', delta: 3}],
            [changeRound, {round: 2}],
        );

        expect(getResources(state, 'me')).toEqual({commandPoints: 3});
    });
});

describe('undo', () => {
    test('removes the last event', () => {
        expect(playOpenGame(addPoints('me', 3), achieveTactic('me'), [undoLastAction]).scores.me).toBe(3);
    });

    test('leaves a game without events unchanged', () => {
        const game = buildGame();

        expect(undoLastAction(game)).toBe(game);
    });

    test.each([
        [[addPoints('opponent', 3)], {headline: 'Robin +3', detail: 'Objective VP'}],
        [[achieveTactic('me', {name: 'Outflank', outcome: 'failed'})], {headline: 'You', detail: 'Outflank failed'}],
        [[[changeRound, {round: 2}]], {headline: 'Moved to round 2', detail: ''}],
        [[[changeRound, {round: 2}], addPoints('me', 1, 1)], {headline: 'You +1', detail: 'Objective VP, round 1'}],
    ])('names what it would remove (%#)', (steps, expectedDescription) => {
        expect(describeLastAction(playOpenGame(...steps).game)).toEqual(expectedDescription);
    });
});
