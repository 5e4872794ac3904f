import {decodeValue, encodeValue, listKeys} from './storedValues';

const NAMESPACES_PREFIX = 'accounts/';
const SYNC_STATE_KEY = 'syncState';

function getNamespacePrefix(namespace) {
    return `${NAMESPACES_PREFIX}${namespace}/`;
}

/**
 * Returns the namespaces that have a stored key.
 *
 * @param {import('core/ports/storage').KeyValueStorage} storage
 * @returns {Promise<string[]>}
 */
export async function listNamespaces(storage) {
    const keys = await listKeys(storage, NAMESPACES_PREFIX);
    return [...new Set(keys.map((key) => key.split('/')[1]))];
}

/**
 * Removes every key of every namespace. Cursors go first, so an interruption leaves none ahead of its records.
 *
 * @param {import('core/ports/storage').KeyValueStorage} storage
 * @returns {Promise<void>}
 */
export async function removeNamespaces(storage) {
    const keys = await listKeys(storage, NAMESPACES_PREFIX);
    await storage.removeMany(keys.filter((key) => key.endsWith(`/${SYNC_STATE_KEY}`)));
    await storage.removeMany(keys);
}

/**
 * Maps one namespace's records, summaries and sync state to storage keys.
 * A read gives null for an absent or unreadable value.
 *
 * @param {import('core/ports/storage').KeyValueStorage} storage
 * @param {string} namespace
 */
export function createRecordStorage(storage, namespace) {
    const recordPrefix = `${getNamespacePrefix(namespace)}records/`;
    const summaryPrefix = `${getNamespacePrefix(namespace)}summaries/`;
    const backupPrefix = `${getNamespacePrefix(namespace)}unreadableRecords/`;
    const syncStateKey = getNamespacePrefix(namespace) + SYNC_STATE_KEY;

    async function readValues(prefix, ids) {
        const textsByKey = await storage.getMany(ids.map((id) => prefix + id));
        return ids.map((id) => decodeValue(textsByKey[prefix + id]));
    }

    function encodeEntries(prefix, values) {
        return values.map((value) => [prefix + value.id, encodeValue(value)]);
    }

    async function backUpRecords(ids) {
        const textsByKey = await storage.getMany(ids.map((id) => recordPrefix + id));
        const entries = ids.map((id) => [backupPrefix + id, textsByKey[recordPrefix + id] ?? '']);
        await storage.setMany(Object.fromEntries(entries));
    }

    return {
        listIds: async () => (await listKeys(storage, recordPrefix)).map((key) => key.slice(recordPrefix.length)),
        readRecords: (ids) => readValues(recordPrefix, ids),
        readSummaries: (ids) => readValues(summaryPrefix, ids),
        writeEntries: ({records = [], summaries}) =>
            storage.setMany(
                Object.fromEntries([
                    ...encodeEntries(recordPrefix, records),
                    ...encodeEntries(summaryPrefix, summaries),
                ]),
            ),
        /** Copies the stored text of each record, undecoded, to a key that sync never writes. */
        backUpRecords,
        readSyncState: async () => decodeValue(await storage.getItem(syncStateKey)),
        writeSyncState: (syncState) => storage.setMany({[syncStateKey]: encodeValue(syncState)}),
        removeEntries: (ids) => storage.removeMany(ids.flatMap((id) => [recordPrefix + id, summaryPrefix + id])),
    };
}
