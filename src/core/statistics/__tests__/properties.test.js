import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import {buildSummaries} from 'dev/testing/statisticsBuilders';
import {calculateStatistics, selectCountedGames} from '../index.js';

const COUNT_FIELDS = ['gameCount', 'winCount', 'drawCount', 'lossCount'];

const nameArbitrary = fc.constantFrom('', 'Sam', 'sam', 'Zoë', '__proto__', '??');
const idArbitrary = fc.constantFrom('a', 'b', 'c');

function createSideArbitrary(roundCount) {
    const pointsArbitrary = fc.array(fc.nat(10), {minLength: roundCount, maxLength: roundCount});
    const cardArbitrary = fc.record({id: idArbitrary, name: idArbitrary, achievedRounds: fc.subarray([2, 5])});
    return fc.record({
        score: fc.nat(80),
        objectivePoints: pointsArbitrary,
        tacticPoints: pointsArbitrary,
        seizedRounds: fc.subarray([2]),
        declinedRounds: fc.subarray([4]),
        dropCount: fc.constantFrom(null, 2, 3),
        cards: fc.uniqueArray(cardArbitrary, {selector: ({id}) => id, maxLength: 2}),
    });
}

function createGameArbitrary(roundCount) {
    return fc.record({
        result: fc.constantFrom('win', 'draw', 'loss'),
        startedAt: fc.constantFrom('2026-03-01T12:00:00.000Z', '2026-04-01T12:00:00.000Z', '2026-05-01T12:00:00.000Z'),
        isManualEntry: fc.constant(roundCount === 0),
        myFactionId: idArbitrary,
        opponentFactionId: idArbitrary,
        listId: fc.option(idArbitrary),
        listName: nameArbitrary,
        opponentName: nameArbitrary,
        battleplan: nameArbitrary,
        eventName: nameArbitrary,
        maxScore: fc.constantFrom(null, 50, 80),
        firstSides: fc.array(fc.constantFrom('me', 'opponent', null), {minLength: roundCount, maxLength: roundCount}),
        stageNames: fc.constant(['Affray', 'Strike']),
        me: createSideArbitrary(roundCount),
        opponent: createSideArbitrary(roundCount),
    });
}

const historyArbitrary = fc
    .array(fc.oneof(...[0, 2, 5].map(createGameArbitrary)), {maxLength: 30, size: 'max'})
    .map((definitions) => buildSummaries(definitions));

function calculateFigures(summaries) {
    return calculateStatistics(selectCountedGames(summaries));
}

function sumTallies(tallies) {
    return {
        counts: COUNT_FIELDS.map((field) => sumBy(tallies, field)),
        gameIds: tallies.flatMap(({gameIds}) => gameIds).sort(),
    };
}

test('every breakdown sums to the total', () => {
    fc.assert(
        fc.property(historyArbitrary, (summaries) => {
            const {total, breakdowns, decisions, trend, factionGrid} = calculateFigures(summaries);
            const cells = factionGrid.rows.flatMap((row) => [...row.cellsByColumnKey.values()]);

            for (const tallies of [...Object.values(breakdowns), ...Object.values(decisions), trend, cells]) {
                expect(sumTallies(tallies)).toEqual(sumTallies([total]));
            }
        }),
    );
});

test('the order of games does not matter', () => {
    const permutationsArbitrary = historyArbitrary.chain((summaries) =>
        fc.tuple(fc.constant(summaries), fc.shuffledSubarray(summaries, {minLength: summaries.length})),
    );

    fc.assert(
        fc.property(permutationsArbitrary, ([summaries, shuffledSummaries]) => {
            expect(calculateFigures(shuffledSummaries)).toEqual(calculateFigures(summaries));
        }),
    );
});

test('no finding has fewer than 5 games', () => {
    fc.assert(
        fc.property(historyArbitrary, (summaries) => {
            expect(calculateFigures(summaries).findings.filter(({gameIds}) => gameIds.length < 5)).toEqual([]);
        }),
    );
});
