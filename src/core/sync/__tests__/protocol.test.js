import fc from 'fast-check';
import times from 'lodash/times.js';
import {createFakeEnvironment} from 'dev/environment.fake';
import {
    advanceCursor,
    calculateRetryDelay,
    createRecord,
    getSyncStatus,
    MAX_BODY_BYTES,
    MAX_PUSH_BYTES,
    planPush,
} from '../index.js';

const EMPTY_BODY_BYTES = JSON.stringify({notes: ''}).length;
const environment = createFakeEnvironment();

function buildRecord(notes) {
    const record = createRecord({id: environment.createId(), kind: 'collectionItem', body: {notes}}, environment);
    return {...record, conflictOf: environment.createId(), revision: Number.MAX_SAFE_INTEGER};
}

describe('planPush', () => {
    test('starts a new request after 100 changes', () => {
        const {batches} = planPush(times(201, () => buildRecord('')));

        expect(batches.map((batch) => batch.length)).toEqual([100, 100, 1]);
    });

    test('sends every record once, in order, in requests within the size limit', () => {
        fc.assert(
            fc.property(fc.array(fc.nat(15000), {maxLength: 250, size: 'max'}), (characterCounts) => {
                const records = characterCounts.map((count) => buildRecord('é'.repeat(count)));

                const {batches} = planPush(records);

                expect(batches.flat().map(({id}) => id)).toEqual(records.map(({id}) => id));
                for (const changes of batches) {
                    expect(Buffer.byteLength(JSON.stringify({changes}))).toBeLessThanOrEqual(MAX_PUSH_BYTES);
                }
            }),
            {numRuns: 20},
        );
    });

    test.each([
        [MAX_BODY_BYTES, 0],
        [MAX_BODY_BYTES + 1, 1],
    ])('a body of %d bytes gives %d oversized changes', (byteCount, expectedCount) => {
        const {oversizedChanges} = planPush([buildRecord('x'.repeat(byteCount - EMPTY_BODY_BYTES))]);

        expect(oversizedChanges).toHaveLength(expectedCount);
    });
});

test.each([
    [[6, 7], 7],
    [[6, 8], 6],
    [[7, 8], 5],
    [[2, 6], 6],
])('advanceCursor from 5 over the revisions %j returns %d', (revisions, expectedCursor) => {
    const results = [{rejection: 'invalid'}, ...revisions.map((revision) => ({record: {revision}}))];

    expect(advanceCursor(5, results)).toBe(expectedCursor);
});

test.each([
    ['synced', {}],
    ['rejected', {rejectedCount: 1}],
    ['waiting', {pendingCount: 1, rejectedCount: 1}],
    ['failed', {activity: 'failed', pendingCount: 1}],
    ['offline', {isOnline: false, activity: 'failed'}],
    ['expired', {sessionStatus: 'expired', isOnline: false}],
])('getSyncStatus returns %s for %j', (expectedStatus, fields) => {
    const state = {sessionStatus: 'signedIn', isOnline: true, activity: 'idle', pendingCount: 0, rejectedCount: 0};

    expect(getSyncStatus({...state, ...fields})).toBe(expectedStatus);
});

test('calculateRetryDelay doubles up to one minute', () => {
    expect([1, 2, 5, 6, 2000].map((failureCount) => calculateRetryDelay(failureCount, 0))).toEqual([
        2000, 4000, 32000, 60000, 60000,
    ]);
});
