import {randomUUID} from 'node:crypto';

/**
 * Returns a timestamp in the past. A greater `minute` is later.
 *
 * @param {number} minute
 * @returns {string}
 */
export function createTimestamp(minute) {
    return new Date(Date.UTC(2024, 6, 1, 10, minute)).toISOString();
}

/**
 * Returns a valid change that creates a list.
 *
 * @param {object} [fields] Overrides.
 * @returns {import('../../../src/core/ports/apiSchema').SyncChange}
 */
export function buildChange(fields) {
    return {
        id: randomUUID(),
        kind: 'list',
        updatedAt: createTimestamp(5),
        deleted: false,
        body: {name: 'Original'},
        conflictOf: null,
        baseRevision: 0,
        changeId: randomUUID(),
        ...fields,
    };
}

/**
 * Registers a user, and returns the token with that user's sync requests.
 *
 * @param {ReturnType<typeof import('./contractClient.js').createContractClient>} client
 */
export async function createSyncUser({sendRequest, registerUser}) {
    const {token} = await registerUser();
    const pullPage = async (since = 0) => (await sendRequest('GET /sync', {token, params: {since}})).data;

    return {
        token,
        pullPage,
        pushChanges: async (...changes) => (await sendRequest('POST /sync', {token, data: {changes}})).data.results,
        /** Resolves with the names in the record `id` and in its conflict copies. */
        async pullVersions(id) {
            const {records} = await pullPage();
            return {
                original: records.find((record) => record.id === id).body?.name ?? null,
                copies: records.filter((record) => record.conflictOf === id).map((record) => record.body.name),
            };
        },
    };
}
