import {achieveTactic, addPoints, applySteps, buildGame} from 'dev/testing/gameBuilders';
import {
    changeRound,
    deriveGameState,
    deriveOutcome,
    describeLead,
    finishGame,
    formatElapsedTime,
    formatGameReport,
    recordAction,
    undoLastAction,
} from '../index.js';

function playToScore(myScore, opponentScore, options) {
    return applySteps(buildGame(options), addPoints('me', myScore), addPoints('opponent', opponentScore));
}

test.each([
    [20, 18, 'win'],
    [18, 20, 'loss'],
    [20, 20, 'draw'],
])('open play at %i to %i is a %s without a margin', (myScore, opponentScore, result) => {
    expect(deriveOutcome(deriveGameState(playToScore(myScore, opponentScore)))).toEqual({
        result,
        margin: null,
        basis: 'score',
    });
});

test('open play has no tie-break', () => {
    expect(deriveOutcome(deriveGameState(applySteps(playToScore(0, 4), achieveTactic('me')))).result).toBe('draw');
});

test.each([
    [25, 20, 'win', 'major'],
    [24, 20, 'win', 'minor'],
    [20, 25, 'loss', 'major'],
    [20, 20, 'draw', null],
])('season play at %i to %i is a %s with margin %s', (myScore, opponentScore, result, margin) => {
    const state = deriveGameState(playToScore(myScore, opponentScore, {seasonId: '2026-27'}));

    expect(deriveOutcome(state)).toMatchObject({result, margin});
});

test.each([
    [{endReason: 'myConcession'}, 'loss', 'concession'],
    [{endReason: 'timeout'}, 'win', 'score'],
    [{result: 'draw'}, 'draw', 'override'],
])('finishing a lead with %j saves a %s', (ending, result, basis) => {
    const game = applySteps(playToScore(20, 18), [finishGame, ending]);

    expect([game.result, deriveOutcome(deriveGameState(game)).basis]).toEqual([result, basis]);
});

test('a finished game drops its abilityUsed and unitDamaged events', () => {
    const drafts = ['abilityUsed', 'unitDamaged'].map((kind) => ({kind, side: 'me', label: 'Lampwright'}));

    const game = applySteps(playToScore(1, 0), [recordAction, drafts], [finishGame, {}]);

    expect(game.events.map(({kind}) => kind)).toEqual(['objectiveVP']);
});

test.each([[addPoints('me', 1)], [[undoLastAction]], [[finishGame, {result: 'loss'}]]])(
    'a finished game is read-only (%#)',
    (step) => {
        const game = applySteps(playToScore(20, 18), [finishGame, {}]);

        expect(applySteps(game, step)).toBe(game);
    },
);

test('the lead dates from the round after the last one without it', () => {
    const game = applySteps(playToScore(3, 5), addPoints('me', 2, 2), addPoints('me', 1, 3));

    expect(describeLead(deriveGameState(game))).toBe('You led from round 3');
});

test.each([
    ['2027-01-09T10:48:59Z', '48 min'],
    ['2027-01-09T12:48:00Z', '2 h 48 min'],
    ['2027-01-12T11:00:00Z', '3 days'],
    ['2027-01-09T09:00:00Z', '0 min'],
])('the time from 10:00 to %s reads %s', (endTimestamp, expectedText) => {
    expect(formatElapsedTime('2027-01-09T10:00:00Z', endTimestamp)).toBe(expectedText);
});

test('the shared report has the result and each round, and not the notes', () => {
    const fields = {battleplan: 'Night Raid', notes: 'Private', startedAt: new Date(2027, 5, 1, 12).toISOString()};
    const game = applySteps(playToScore(6, 4, fields), [changeRound, {round: 2}], achieveTactic('me'));

    expect(formatGameReport(deriveGameState(game)).split('\n')).toEqual([
        'Victory, 10–4',
        'Highbeacon Wardens vs Cinderpact Reavers (Robin)',
        'Night Raid · 2 rounds · 1 Jun 2027',
        'Round 1: 6–4',
        'Round 2: 4–0',
        'Tracked with Warhost',
    ]);
});
