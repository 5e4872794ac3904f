import {achieveTactic, addPoints, applySteps, buildGame, endBothTurns, startRound} from 'dev/testing/gameBuilders';
import {createPastGame, summarizeGame, updateArmy} from '../index.js';

function summarizeThreeRounds() {
    const game = updateArmy(buildGame({seasonId: '2026-27', battleplanId: 'into-the-fire'}), 'me', {dropCount: 2});
    return summarizeGame(
        applySteps(
            game,
            ...[startRound(1, 'me'), addPoints('me', 3), achieveTactic('me'), ...endBothTurns('me')],
            ...[startRound(2, 'opponent'), ...endBothTurns('opponent')],
            ...[startRound(3, 'opponent', 'me'), achieveTactic('me')],
        ),
    );
}

test('a side has its points by played round, decisions, drops and cards', () => {
    expect(summarizeThreeRounds().me).toEqual({
        score: 13,
        objectivePoints: [3, 0, 0],
        tacticPoints: [5, 0, 5],
        tacticCount: 2,
        seizedRounds: [],
        declinedRounds: [3],
        dropCount: 2,
        cards: [
            {id: 'break-the-line', name: 'Break the Line', achievedRounds: [1, 3]},
            {id: 'hold-the-crossroads', name: 'Hold the Crossroads', achievedRounds: []},
        ],
    });
});

test('the summary has the turn order and who seized', () => {
    expect(summarizeThreeRounds()).toMatchObject({
        firstSides: ['me', 'opponent', 'opponent'],
        opponent: {seizedRounds: [2]},
    });
});

test.each([
    [{}, null],
    [{seasonId: '2024-25'}, 50],
    [{seasonId: '2026-27', rounds: 2}, 40],
])('the maximum score of %j is %s', (options, expectedMaxScore) => {
    expect(summarizeGame(buildGame(options)).maxScore).toBe(expectedMaxScore);
});

test.each([
    ['one turn ended', endBothTurns('me').slice(0, 1), true],
    ['both turns ended', endBothTurns('me'), false],
    ['only the steppers were used', [addPoints('me', 3)], false],
])('isLastRoundIncomplete when %s', (_, steps, expectedValue) => {
    const game = applySteps(buildGame({seasonId: '2026-27'}), startRound(1, 'me'), ...steps);

    expect(summarizeGame(game).isLastRoundIncomplete).toBe(expectedValue);
});

test('typed names are trimmed', () => {
    expect(summarizeGame(buildGame({opponentName: ' Sam '})).opponentName).toBe('Sam');
});

test('a past game has its score, result and date, and no points by round', () => {
    const playedAt = '2026-11-01T12:00:00.000Z';

    const game = applySteps(buildGame(), [createPastGame, {scores: {me: 41, opponent: 55}, playedAt}]);

    expect(summarizeGame(game)).toMatchObject({
        status: 'finished',
        result: 'loss',
        isManualEntry: true,
        startedAt: playedAt,
        me: {score: 41, objectivePoints: [], tacticPoints: []},
        opponent: {score: 55},
    });
});
