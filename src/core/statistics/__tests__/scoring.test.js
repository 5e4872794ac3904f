import {buildSummaries} from 'dev/testing/statisticsBuilders';
import {calculateScoringGroups} from '../scoring.js';

const NO_ROUNDS = {objectivePoints: [], tacticPoints: []};
const MANUAL_ENTRY = {isManualEntry: true, me: {...NO_ROUNDS, score: 40}, opponent: {...NO_ROUNDS, score: 21}};
const TWO_ROUNDS = {
    me: {score: 20, objectivePoints: [4, 6], tacticPoints: [5, 5], tacticCount: 2},
    opponent: {score: 9, objectivePoints: [1, 3], tacticPoints: [0, 5]},
};
const ONE_ROUND = {
    me: {score: 2, objectivePoints: [2], tacticPoints: [0]},
    opponent: {score: 8, objectivePoints: [3], tacticPoints: [5]},
};

function calculateGroups(...definitions) {
    return calculateScoringGroups(buildSummaries(...definitions));
}

test('mean scores include manual entries', () => {
    expect(calculateGroups(TWO_ROUNDS, MANUAL_ENTRY)[0].meanScores).toEqual({me: 30, opponent: 15});
});

test('seasons are averaged together only when their maxScore is equal', () => {
    const groups = calculateGroups(
        {seasonId: '2024-25', maxScore: 50, me: {score: 30}},
        {seasonId: '2025-26', maxScore: 80, me: {score: 60}},
        {seasonId: '2026-27', maxScore: 80, me: {score: 70}},
        {seasonId: null, maxScore: null, me: {score: 20}},
    );

    expect(groups.map(({name, meanScores}) => [name, meanScores.me])).toEqual([
        ['2026-27 and 2025-26', 65],
        ['Open play', 20],
        ['2024-25', 30],
    ]);
});

test('a round has the mean objective and tactic points of both sides', () => {
    expect(calculateGroups(TWO_ROUNDS, ONE_ROUND)[0].rounds[0]).toMatchObject({
        me: {objectivePoints: 3, tacticPoints: 2.5},
        opponent: {objectivePoints: 2, tacticPoints: 2.5},
        meanMargin: 1,
    });
});

test('a round is averaged over the games that reached it', () => {
    expect(calculateGroups(TWO_ROUNDS, ONE_ROUND)[0].rounds[1]).toMatchObject({
        round: 2,
        gameIds: ['game-0'],
        me: {objectivePoints: 6},
    });
});

test('an incomplete last round is not averaged', () => {
    expect(calculateGroups({...TWO_ROUNDS, isLastRoundIncomplete: true})[0].rounds).toHaveLength(1);
});

test('a manual entry is in neither the rounds nor meanTacticCount', () => {
    expect(calculateGroups(TWO_ROUNDS, MANUAL_ENTRY)[0]).toMatchObject({
        meanTacticCount: 2,
        rounds: [{gameIds: ['game-0']}, {gameIds: ['game-0']}],
    });
});

test('manual entries alone have a null meanTacticCount', () => {
    expect(calculateGroups(MANUAL_ENTRY)[0].meanTacticCount).toBeNull();
});
