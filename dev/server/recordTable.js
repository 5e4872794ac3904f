import sortBy from 'lodash/sortBy.js';
import {validate as isUuid} from 'uuid';
import {MAX_BODY_BYTES} from '../../src/core/sync/index.js';

const RECORD_KINDS = ['list', 'game', 'collectionItem'];
const MAX_PAGE_RECORD_COUNT = 200;
const MAX_PAGE_BYTES = 1024 * 1024;

/** U+0000 and unpaired surrogates, which PostgreSQL's `jsonb` refuses. */
function hasUnstorableText(value) {
    if (typeof value === 'string') {
        return value.includes('\0') || !value.isWellFormed();
    }
    return typeof value === 'object' && value !== null && Object.entries(value).flat().some(hasUnstorableText);
}

function countJsonBytes(value) {
    return Buffer.byteLength(JSON.stringify(value));
}

function isValidBody(body) {
    const isObject = typeof body === 'object' && body !== null && !Array.isArray(body);
    return isObject && countJsonBytes(body) <= MAX_BODY_BYTES && !hasUnstorableText(body);
}

function isValidChange(change) {
    return (
        isUuid(change?.id) &&
        isUuid(change.changeId) &&
        (change.conflictOf === null || isUuid(change.conflictOf)) &&
        RECORD_KINDS.includes(change.kind) &&
        !Number.isNaN(Date.parse(change.updatedAt)) &&
        Number.isInteger(change.baseRevision) &&
        change.baseRevision >= 0 &&
        (change.deleted ? change.body === null : isValidBody(change.body))
    );
}

/**
 * Holds one user's records, and applies the server's half of the sync protocol.
 *
 * @param {import('../../src/core/sync/records.js').Environment} environment
 */
export function createRecordTable(environment) {
    const rowsById = new Map();
    const appliedTimesByChangeId = new Map();
    let revision = 0;

    function writeRow({id, kind, updatedAt, deleted, body, conflictOf}, changeId) {
        revision += 1;
        const record = {id, kind, updatedAt: new Date(updatedAt).toISOString(), deleted, body, conflictOf, revision};
        rowsById.set(id, {record, changeId});
    }

    function resolveChange(change, row) {
        const isWinner = Date.parse(change.updatedAt) > Date.parse(row.record.updatedAt);
        const isConcurrent = change.baseRevision !== row.record.revision && change.changeId !== row.changeId;
        const loser = isWinner ? row.record : change;
        if (isWinner) {
            writeRow(change, change.changeId);
        }
        if (isConcurrent && !loser.deleted) {
            writeRow({...loser, id: environment.createId(), conflictOf: change.id}, environment.createId());
        }
    }

    function lacksPremium(change, premiumUntil) {
        const editedAtMs = Math.min(Date.parse(environment.getTimestamp()), Date.parse(change.updatedAt));
        const isCovered = premiumUntil !== null && editedAtMs <= Date.parse(premiumUntil);
        return change.kind === 'collectionItem' && !change.deleted && !isCovered;
    }

    function applyChange(change, premiumUntil) {
        if (!isValidChange(change)) {
            return {rejection: 'invalid'};
        }
        if (lacksPremium(change, premiumUntil)) {
            return {rejection: 'premiumRequired'};
        }
        if (Date.parse(change.updatedAt) > (appliedTimesByChangeId.get(change.changeId) ?? -Infinity)) {
            appliedTimesByChangeId.set(change.changeId, Date.parse(change.updatedAt));
            if (rowsById.has(change.id)) {
                resolveChange(change, rowsById.get(change.id));
            } else {
                writeRow(change, change.changeId);
            }
        }
        return {record: rowsById.get(change.id).record};
    }

    function listRecords() {
        return sortBy(
            [...rowsById.values()].map((row) => row.record),
            'revision',
        );
    }

    function readPage(since) {
        const newerRecords = listRecords().filter((record) => record.revision > since);
        const records = [];
        let byteCount = 0;
        for (const record of newerRecords.slice(0, MAX_PAGE_RECORD_COUNT)) {
            byteCount += countJsonBytes(record.body);
            if (byteCount > MAX_PAGE_BYTES) {
                break;
            }
            records.push(record);
        }
        return {records, cursor: records.at(-1)?.revision ?? since, hasMore: records.length < newerRecords.length};
    }

    return {applyChange, listRecords, readPage};
}
