import {achieveTactic, addPoints, applySteps, buildGame, endBothTurns, startRound} from 'dev/testing/gameBuilders';
import {
    adjustPoints,
    changeResource,
    changeRound,
    deriveGameState,
    editGameSetup,
    findAttempt,
    findSeizedTurnWithTactics,
    forfeitTactics,
    getResources,
    listCardStages,
    undoLastAction,
} from '../index.js';

const FIRST_ROUND_LOST_BY_11 = [startRound(1, 'opponent'), addPoints('opponent', 11), ...endBothTurns('opponent')];

function playSeasonGame(...steps) {
    return deriveGameState(applySteps(buildGame({seasonId: '2026-27', attacker: 'opponent'}), ...steps));
}

function changeMyResource(resource, delta) {
    return [changeResource, {side: 'me', resource, delta}];
}

describe('a correction that makes a double turn a seized one', () => {
    const DOUBLE_TURN = [
        ...FIRST_ROUND_LOST_BY_11,
        startRound(2, 'me'),
        achieveTactic('me'),
        achieveTactic('me', {slotIndex: 1}),
    ];
    const CORRECTED_GAME = [...DOUBLE_TURN, addPoints('opponent', -1, 1)];

    test('is not reported before the correction', () => {
        expect(findSeizedTurnWithTactics(playSeasonGame(...DOUBLE_TURN))).toBeNull();
    });

    test('is reported with its turn', () => {
        expect(findSeizedTurnWithTactics(playSeasonGame(...CORRECTED_GAME))).toEqual({side: 'me', round: 2});
    });

    test('loses its tactics with forfeitTactics', () => {
        expect(playSeasonGame(...CORRECTED_GAME, [forfeitTactics, {round: 2}]).scores.me).toBe(0);
    });

    test('regains both tactics with one undo', () => {
        expect(playSeasonGame(...CORRECTED_GAME, [forfeitTactics, {round: 2}], [undoLastAction]).scores.me).toBe(10);
    });
});

test('an earlier round offers the stage that was open in that round', () => {
    const state = playSeasonGame(achieveTactic('me'), [changeRound, {round: 3}], achieveTactic('me'));

    const stages = listCardStages(state, {side: 'me', round: 2, slotIndex: 0});

    expect(stages.find(({isEditable}) => isEditable).stage).toBe('Strike');
});

describe('points', () => {
    test('an earlier round cannot lose points that were scored later', () => {
        const state = playSeasonGame(
            addPoints('me', 2),
            [changeRound, {round: 2}],
            addPoints('me', 10),
            addPoints('me', -5, 1),
        );

        expect(state.rounds[0].endScores.me).toBe(0);
    });

    test('a tactic that is recorded again after a stepper removed its points keeps its value', () => {
        const removePoints = [adjustPoints, {side: 'me', category: 'tacticPoints', delta: -5}];

        const state = playSeasonGame(achieveTactic('me'), removePoints, achieveTactic('me'));

        expect(findAttempt(state, {side: 'me', round: 1, slotIndex: 0}).points).toBe(5);
    });
});

describe('a resource that a correction overspent', () => {
    test('gains a command point with one tap', () => {
        const state = playSeasonGame(
            ...FIRST_ROUND_LOST_BY_11,
            changeMyResource('commandPoints', -5),
            addPoints('me', 11, 1),
            changeMyResource('commandPoints', 1),
        );

        expect(getResources(state, 'me').commandPoints).toBe(1);
    });

    test('gains a fury level with one tap', () => {
        const state = playSeasonGame(
            changeMyResource('furyLevel', -2),
            [editGameSetup, (setup) => ({...setup, attacker: 'me'})],
            changeMyResource('furyLevel', 1),
        );

        expect(getResources(state, 'me').furyLevel).toBe(1);
    });
});
