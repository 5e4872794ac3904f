import {decodeValue, encodeValue, listKeys} from './storedValues';

/**
 * Returns the prefix of every storage key that belongs to a namespace.
 *
 * @param {string} namespace A user id, or `ANONYMOUS_NAMESPACE`.
 * @returns {string}
 */
export function getNamespacePrefix(namespace) {
    return `accounts/${namespace}/`;
}

/**
 * Maps one namespace's records and summaries to storage keys. A read gives null for an absent or unreadable value.
 *
 * @param {import('core/ports/storage').KeyValueStorage} storage
 * @param {string} namespace
 */
export function createRecordStorage(storage, namespace) {
    const recordPrefix = `${getNamespacePrefix(namespace)}records/`;
    const summaryPrefix = `${getNamespacePrefix(namespace)}summaries/`;

    async function readValues(prefix, ids) {
        const textsByKey = await storage.getMany(ids.map((id) => prefix + id));
        return ids.map((id) => decodeValue(textsByKey[prefix + id]));
    }

    function encodeEntries(prefix, values) {
        return values.map((value) => [prefix + value.id, encodeValue(value)]);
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
        removeEntries: (ids) => storage.removeMany(ids.flatMap((id) => [recordPrefix + id, summaryPrefix + id])),
    };
}
