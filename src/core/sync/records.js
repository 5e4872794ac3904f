/** @typedef {'list' | 'game' | 'collectionItem'} RecordKind */

/**
 * A list, game or collection item as the device stores it.
 *
 * @template [Body=object]
 * @typedef {object} LocalRecord
 * @property {string} id
 * @property {RecordKind} kind
 * @property {string} updatedAt RFC 3339 with milliseconds.
 * @property {boolean} deleted
 * @property {Body | null} body Null in a tombstone.
 * @property {string | null} conflictOf The id of the record that won, when this is a conflict copy.
 * @property {number} revision The last revision received from the server, or 0.
 * @property {string | null} changeId Set while the record has an edit that the server has not acknowledged.
 * @property {'invalid' | 'premiumRequired' | null} rejection
 */

/**
 * The clock and id generator that core functions receive as an argument.
 *
 * @typedef {object} Environment
 * @property {() => string} getTimestamp The current time as RFC 3339 with milliseconds.
 * @property {() => string} createId A random UUID.
 */

/**
 * Returns a new pending record.
 *
 * @param {{id: string, kind: RecordKind, body: object}} content
 * @param {Environment} environment
 * @returns {LocalRecord}
 */
export function createRecord({id, kind, body}, {getTimestamp, createId}) {
    return {
        id,
        kind,
        updatedAt: getTimestamp(),
        deleted: false,
        body,
        conflictOf: null,
        revision: 0,
        changeId: createId(),
        rejection: null,
    };
}

/**
 * Returns the pending record after an edit. `updatedAt` always increases, whatever the clock says.
 *
 * @param {LocalRecord} record
 * @param {object | null} body Spread over the previous body, so unknown fields survive. Null deletes the record.
 * @param {Environment} environment
 * @returns {LocalRecord}
 */
export function editRecord(record, body, {getTimestamp, createId}) {
    const updatedAtMs = Math.max(Date.parse(getTimestamp()), Date.parse(record.updatedAt) + 1);
    return {
        ...record,
        updatedAt: new Date(updatedAtMs).toISOString(),
        deleted: body === null,
        body: body && {...record.body, ...body},
        conflictOf: null,
        changeId: record.changeId ?? createId(),
        rejection: null,
    };
}
