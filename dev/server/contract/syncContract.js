import omit from 'lodash/omit.js';
import times from 'lodash/times.js';
import {MAX_BODY_BYTES, MAX_CHANGES_PER_PUSH, MAX_PUSH_BYTES} from '../../../src/core/sync/index.js';
import {createPurchase} from './contractClient.js';
import {buildChange, createSyncUser, createTimestamp} from './syncUser.js';

function buildBody(byteCount) {
    return {notes: 'x'.repeat(byteCount - JSON.stringify({notes: ''}).length)};
}

const INVALID_FIELDS_BY_NAME = {
    'an id that is no UUID': {id: 'list-1'},
    'an unknown kind': {kind: 'campaign'},
    'a tombstone with a body': {deleted: true},
    'a live record without a body': {body: null},
    'a negative baseRevision': {baseRevision: -1},
    'U+0000': {body: {name: 'a\0b'}},
    'an unpaired surrogate': {body: {name: '\uD83C'}},
    'a body one byte over the limit': {body: buildBody(MAX_BODY_BYTES + 1)},
};

function waitForEvent(socket, handlerName) {
    return new Promise((resolve) => {
        socket[handlerName] = resolve;
    });
}

function getRejections(results) {
    return results.map((result) => result.rejection ?? null);
}

/**
 * Defines the tests of the limits, paging and premium rule of `/sync`, and of `/live`.
 *
 * @param {import('./index.js').TestRunner} runner
 * @param {ReturnType<typeof import('./contractClient.js').createContractClient>} client
 */
export function defineSyncContract({test, expect}, client) {
    test('a pushed record is pulled unchanged, unknown fields included', async () => {
        const user = await createSyncUser(client);
        const change = buildChange({body: {name: 'Sigmar’s 🎲', futureField: {depth: [1, null]}}});

        await user.pushChanges(change);

        const expectedRecord = {...omit(change, ['baseRevision', 'changeId']), revision: 1};
        expect(await user.pullPage()).toEqual({records: [expectedRecord], cursor: 1, hasMore: false});
    });

    test('an empty page returns since as its cursor', async () => {
        const user = await createSyncUser(client);

        expect(await user.pullPage(7)).toEqual({records: [], cursor: 7, hasMore: false});
    });

    test('a page holds at most 200 records', async () => {
        const user = await createSyncUser(client);
        for (const changeCount of [MAX_CHANGES_PER_PUSH, MAX_CHANGES_PER_PUSH, 1]) {
            await user.pushChanges(...times(changeCount, () => buildChange()));
        }

        expect(await user.pullPage()).toMatchObject({cursor: 200, hasMore: true});
        expect(await user.pullPage(200)).toMatchObject({cursor: 201, hasMore: false});
    });

    test('bodies at the size limit are accepted, and pulled in separate pages', async () => {
        const user = await createSyncUser(client);
        for (const change of times(3, () => buildChange({body: buildBody(MAX_BODY_BYTES)}))) {
            await user.pushChanges(change);
        }

        expect((await user.pullPage()).hasMore).toBe(true);
    });

    test('two users keep separate records under one id', async () => {
        const [user, otherUser] = [await createSyncUser(client), await createSyncUser(client)];
        const change = buildChange();
        await user.pushChanges(change);

        await otherUser.pushChanges({...change, updatedAt: createTimestamp(6), body: {name: 'Other'}});

        expect(await user.pullVersions(change.id)).toEqual({original: 'Original', copies: []});
        expect(await otherUser.pullVersions(change.id)).toEqual({original: 'Other', copies: []});
    });

    for (const [name, fields] of Object.entries(INVALID_FIELDS_BY_NAME)) {
        test(`${name} is rejected without failing the batch`, async () => {
            const user = await createSyncUser(client);

            const results = await user.pushChanges(buildChange(fields), buildChange());

            expect(getRejections(results)).toEqual(['invalid', null]);
        });
    }

    for (const [limitName, changes] of [
        ['change count', times(MAX_CHANGES_PER_PUSH + 1, () => buildChange())],
        ['size', times(2, () => buildChange({body: buildBody(MAX_PUSH_BYTES / 2)}))],
    ]) {
        test(`a request over the ${limitName} limit is refused`, async () => {
            const {token} = await createSyncUser(client);

            expect((await client.sendRequest('POST /sync', {token, data: {changes}})).status).toBe(413);
        });
    }

    test('a free user can delete a collection item, but not store one', async () => {
        const user = await createSyncUser(client);

        const results = await user.pushChanges(
            buildChange({kind: 'collectionItem'}),
            buildChange({kind: 'collectionItem', deleted: true, body: null}),
        );

        expect(getRejections(results)).toEqual(['premiumRequired', null]);
    });

    test('after expiry, only a collection item edited by premiumUntil is stored', async () => {
        const user = await createSyncUser(client);
        await client.sendRequest('POST /me/entitlement', {token: user.token, data: createPurchase(createTimestamp(5))});

        const results = await user.pushChanges(
            buildChange({kind: 'collectionItem', updatedAt: createTimestamp(5)}),
            buildChange({kind: 'collectionItem', updatedAt: createTimestamp(6)}),
        );

        expect(getRejections(results)).toEqual([null, 'premiumRequired']);
    });

    test('a push sends a message to the user’s socket', async () => {
        const user = await createSyncUser(client);
        const socket = client.openLiveSocket(['bearer', user.token]);
        await waitForEvent(socket, 'onopen');

        const [message] = await Promise.all([waitForEvent(socket, 'onmessage'), user.pushChanges(buildChange())]);
        socket.close();

        expect(JSON.parse(message.data)).toEqual({type: 'changed'});
    });
}
