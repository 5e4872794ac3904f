import {buildChange, createSyncUser, createTimestamp} from './syncUser.js';

const TOMBSTONE = {deleted: true, body: null};

/** Each case is a second change to a record that was stored at minute 5, made without having seen that version. */
const CONCURRENT_CASES = [
    ['a later edit wins', {updatedAt: createTimestamp(6)}, {original: 'Edited', copies: ['Original']}],
    ['an earlier edit loses', {updatedAt: createTimestamp(4)}, {original: 'Original', copies: ['Edited']}],
    ['a simultaneous edit loses', {}, {original: 'Original', copies: ['Edited']}],
    ['a later delete wins', {updatedAt: createTimestamp(6), ...TOMBSTONE}, {original: null, copies: ['Original']}],
    [
        'an earlier delete leaves no copy',
        {updatedAt: createTimestamp(4), ...TOMBSTONE},
        {original: 'Original', copies: []},
    ],
];

/**
 * Defines the tests of how `/sync` chooses between two versions.
 *
 * @param {import('./index.js').TestRunner} runner
 * @param {ReturnType<typeof import('./contractClient.js').createContractClient>} client
 */
export function defineConflictContract({test, expect}, client) {
    async function storeOriginal() {
        const user = await createSyncUser(client);
        const change = buildChange();
        const [{record}] = await user.pushChanges(change);
        return {user, change, record};
    }

    for (const [name, fields, expectedVersions] of CONCURRENT_CASES) {
        test(`of two concurrent changes, ${name}`, async () => {
            const {user, record} = await storeOriginal();

            await user.pushChanges(buildChange({id: record.id, body: {name: 'Edited'}, ...fields}));

            expect(await user.pullVersions(record.id)).toEqual(expectedVersions);
        });
    }

    test('a losing push returns the stored record', async () => {
        const {user, record} = await storeOriginal();

        const results = await user.pushChanges(buildChange({id: record.id, updatedAt: createTimestamp(4)}));

        expect(results).toEqual([{record}]);
    });

    test('an edit of the stored revision makes no copy', async () => {
        const {user, record} = await storeOriginal();
        const {id, revision: baseRevision} = record;

        await user.pushChanges(buildChange({id, baseRevision, updatedAt: createTimestamp(6), body: {name: 'Edited'}}));

        expect(await user.pullVersions(id)).toEqual({original: 'Edited', copies: []});
    });

    test('a later edit under the same changeId makes no copy', async () => {
        const {user, change} = await storeOriginal();

        await user.pushChanges({...change, updatedAt: createTimestamp(6), body: {name: 'Edited'}});

        expect(await user.pullVersions(change.id)).toEqual({original: 'Edited', copies: []});
    });

    test('a repeated change is applied once', async () => {
        const {user, record} = await storeOriginal();
        const losingChange = buildChange({id: record.id, updatedAt: createTimestamp(4), body: {name: 'Edited'}});

        await user.pushChanges(losingChange);
        await user.pushChanges(losingChange);

        expect((await user.pullVersions(record.id)).copies).toEqual(['Edited']);
    });
}
