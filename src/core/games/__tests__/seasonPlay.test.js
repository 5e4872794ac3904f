import {
    achieveTactic,
    addPoints,
    applySteps,
    buildGame,
    endBothTurns,
    startRound,
    toggleObjectives,
} from 'dev/testing/gameBuilders';
import {SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';
import {
    calculateReachableScore,
    changeResource,
    changeRound,
    deriveGameState,
    endTurn,
    findFirstDeployedSide,
    getNextStep,
    getResources,
    listCardStages,
    previewTurnOrder,
    proposeScoring,
    sumScoringLines,
    updateArmy,
} from '../index.js';

const FIRST_ROUND = [startRound(1, 'opponent'), ...endBothTurns('opponent')];
const BATTLEPLANS = SAMPLE_SNAPSHOT.seasons.flatMap((season) => season.battleplans.map(({id}) => [id, season]));

function playBattleplan(battleplanId, ...steps) {
    const [, season] = BATTLEPLANS.find(([id]) => id === battleplanId);
    return deriveGameState(applySteps(buildGame({seasonId: season.id, battleplanId, attacker: 'me'}), ...steps));
}

function playSeasonGame(...steps) {
    return playBattleplan('into-the-fire', ...steps);
}

function listStageStatuses(state, slotIndex = 0) {
    return listCardStages(state, {side: 'me', round: state.game.currentRound, slotIndex}).map(({status}) => status);
}

describe('turns', () => {
    test.each([
        [[], 'setTurnOrder'],
        [[startRound(1, 'me')], 'endTurn'],
        [[...FIRST_ROUND, [changeRound, {round: 1}]], 'nextRound'],
        [[[changeRound, {round: 5}], startRound(5, 'me'), ...endBothTurns('me')], 'endGame'],
    ])('the next step follows the events (%#)', (steps, expectedStep) => {
        expect(getNextStep(playSeasonGame(...steps))).toBe(expectedStep);
    });

    test('ending a turn twice ends one turn', () => {
        const state = playSeasonGame(startRound(1, 'me'), [endTurn, {side: 'me'}], [endTurn, {side: 'me'}]);

        expect(state.activeSide).toBe('opponent');
    });

    test('the preview of seizing gives the tactics, underdog and command points that it costs', () => {
        const preview = previewTurnOrder(playSeasonGame(...FIRST_ROUND), {
            round: 2,
            prioritySide: 'me',
            firstSide: 'me',
        });

        expect(preview).toMatchObject({
            seizingSide: 'me',
            forfeitedTacticCount: 2,
            underdog: 'opponent',
            commandPoints: {me: 4, opponent: 5},
        });
    });

    test('correcting the order to a seized turn removes the tactics of that turn', () => {
        const state = playSeasonGame(
            ...FIRST_ROUND,
            startRound(2, 'me', 'opponent'),
            achieveTactic('me'),
            startRound(2, 'me'),
        );

        expect(state.scores.me).toBe(0);
    });

    test('correcting an earlier round changes the underdog', () => {
        expect(playSeasonGame(...FIRST_ROUND, addPoints('me', 3, 1)).current.underdog).toBe('opponent');
    });

    test('the side with fewer drops finishes deploying first', () => {
        const game = updateArmy(updateArmy(playSeasonGame().game, 'me', {dropCount: 4}), 'opponent', {dropCount: 2});

        expect(findFirstDeployedSide(game)).toBe('opponent');
    });
});

describe('conditions', () => {
    function sumProposedPoints(state, countsByKey) {
        return sumScoringLines(state.game, proposeScoring(state, countsByKey), state.activeSide);
    }

    test('a contested objective counts for nobody', () => {
        expect(sumProposedPoints(playSeasonGame(startRound(1, 'me'), ...toggleObjectives('me', 0, 0)))).toBe(0);
    });

    test.each([
        ['the enemy held', 0, 7],
        ['nobody held', 1, 3],
    ])('taking an objective that %s scores accordingly', (_, index, expectedPoints) => {
        const steps = [
            ...toggleObjectives('opponent', 0),
            ...FIRST_ROUND,
            startRound(2, 'me'),
            ...toggleObjectives('me', index),
        ];

        expect(sumProposedPoints(playBattleplan('bloodstained-coasts', ...steps))).toBe(expectedPoints);
    });

    test.each([
        [[2, 3], 6],
        [[1, 2], 3],
    ])('holding %j of Focal Points scores %i', (indexes, expectedPoints) => {
        const state = playBattleplan('focal-points', startRound(1, 'me'), ...toggleObjectives('me', ...indexes));

        expect(sumProposedPoints(state)).toBe(expectedPoints);
    });

    test('an objective that has left the battlefield scores nothing', () => {
        const state = playBattleplan(
            'the-vice',
            ...toggleObjectives('me', 0, 1),
            [changeRound, {round: 4}],
            startRound(4, 'me'),
        );

        expect(sumProposedPoints(state)).toBe(0);
    });

    test('a manual condition scores the count that the player enters', () => {
        const state = playBattleplan('shifting-objectives', startRound(1, 'me'));

        expect(sumProposedPoints(state, new Map([['me/secondary', 2]]))).toBe(2);
    });

    test('the player can reject a proposed condition', () => {
        const state = playSeasonGame(startRound(1, 'me'), ...toggleObjectives('me', 0));

        expect(sumProposedPoints(state, new Map([['me/more', 0]]))).toBe(3);
    });
});

describe('cards', () => {
    test('a card scores one stage per turn', () => {
        const state = playSeasonGame(achieveTactic('me'), achieveTactic('me'));

        expect(listStageStatuses(state)).toEqual(['achieved', 'unavailable', 'unavailable']);
    });

    test('one card does not block the other', () => {
        expect(listStageStatuses(playSeasonGame(achieveTactic('me')), 1)[0]).toBe('available');
    });

    test('a failed stage is marked in its own round', () => {
        expect(listStageStatuses(playSeasonGame(achieveTactic('me', {outcome: 'failed'})))[0]).toBe('failed');
    });

    test('a failed stage is available in the next turn', () => {
        const state = playSeasonGame(achieveTactic('me', {outcome: 'failed'}), ...FIRST_ROUND);

        expect(listStageStatuses(state)[0]).toBe('available');
    });

    test('clearing the first stage makes the later attempt the first', () => {
        const state = playSeasonGame(
            achieveTactic('me'),
            ...FIRST_ROUND,
            achieveTactic('me'),
            achieveTactic('me', {round: 1, outcome: 'cleared'}),
        );

        expect(listStageStatuses(state)).toEqual(['achieved', 'unavailable', 'unavailable']);
    });
});

describe('resources', () => {
    const changeMyResource = (resource, delta) => [changeResource, {side: 'me', resource, delta}];

    test('the defender starts with more fury and rage dice', () => {
        expect(getResources(playSeasonGame(), 'opponent')).toEqual({commandPoints: 4, furyLevel: 2, rageDice: 2});
    });

    test('fury gained in a round gives no rage dice in that round', () => {
        expect(getResources(playSeasonGame(changeMyResource('furyLevel', 2)), 'me')).toMatchObject({
            furyLevel: 3,
            rageDice: 1,
        });
    });

    test('a new round keeps fury, and renews rage dice and command points', () => {
        const steps = [
            changeMyResource('furyLevel', 2),
            changeMyResource('rageDice', -1),
            changeMyResource('commandPoints', -3),
        ];

        expect(getResources(playSeasonGame(...steps, ...FIRST_ROUND), 'me')).toEqual({
            commandPoints: 4,
            furyLevel: 3,
            rageDice: 3,
        });
    });

    test('fury stops at the maximum level', () => {
        expect(getResources(playSeasonGame(changeMyResource('furyLevel', 20)), 'me').furyLevel).toBe(7);
    });

    test('a season without fury has only command points', () => {
        expect(getResources(playBattleplan('lifecycle', changeMyResource('furyLevel', 1)), 'me')).toEqual({
            commandPoints: 4,
        });
    });
});

describe('reachable score', () => {
    test.each(BATTLEPLANS)('starts at the season maximum in %s', (battleplanId, season) => {
        expect(calculateReachableScore(playBattleplan(battleplanId), 'me')).toBe(season.maxScore);
    });

    test('loses the objective points of a turn that scored none', () => {
        expect(calculateReachableScore(playSeasonGame(...FIRST_ROUND), 'me')).toBe(70);
    });

    test('loses the stages for which a seized turn leaves no time', () => {
        const state = playSeasonGame(
            ...FIRST_ROUND,
            startRound(2, 'opponent'),
            ...endBothTurns('opponent'),
            startRound(3, 'me'),
        );

        expect(calculateReachableScore(state, 'me')).toBe(3 * 10 + 4 * 5);
    });
});
