import chunk from 'lodash/chunk.js';
import compact from 'lodash/compact.js';
import difference from 'lodash/difference.js';
import noop from 'lodash/noop.js';
import once from 'lodash/once.js';
import union from 'lodash/union.js';
import zip from 'lodash/zip.js';
import {createRecord, editRecord} from 'core/sync';
import {createObservable} from 'core/observable';
import {createTaskQueue} from 'infra/support/taskQueue';
import {createRecordStorage} from './recordStorage';
import {createSummarySelectors} from './summarySelectors';

/** @typedef {import('core/sync/records').LocalRecord} LocalRecord */

/**
 * @typedef {object} SyncState
 * @property {number} cursor The last revision pulled.
 * @property {string | null} syncedAt When a cycle last completed.
 * @property {boolean} isPullPending True from a push result until the end of the next pull, which has any conflict copy.
 * @property {string | null} rejectionStamp Rejected records are sent again when the current stamp differs from this.
 */

const INITIAL_SYNC_STATE = {cursor: 0, syncedAt: null, isPullPending: false, rejectionStamp: null};
const REBUILD_BATCH_SIZE = 50;

/**
 * Creates the store of one namespace's lists, games and collection items. Operations run one at a time, in call order.
 * Subscribers see an edit before it is written. When the write fails, the edit stays in memory and in `unsavedIds`.
 *
 * @param {object} dependencies
 * @param {import('core/ports/storage').KeyValueStorage} dependencies.storage
 * @param {string} dependencies.namespace
 * @param {ReturnType<typeof import('./recordSummarizer').createRecordSummarizer>} dependencies.summarizer
 * @param {import('core/sync/records').Environment} dependencies.environment
 */
export function createRecordStore({storage, namespace, summarizer, environment}) {
    const recordStorage = createRecordStorage(storage, namespace);
    const appendToQueue = createTaskQueue();
    const summariesById = createObservable(new Map());
    const changedRecords = createObservable([]);
    const unsavedIds = createObservable([]);
    const syncState = createObservable(INITIAL_SYNC_STATE);
    let isClosed = false;

    /** Holds the records that a screen has opened and the unsaved ones, but not those that only pass through sync. */
    const cachedRecordsById = new Map();

    function enqueueTask(task) {
        return isClosed ? Promise.reject(new Error(`store of namespace ${namespace} is closed`)) : appendToQueue(task);
    }

    async function readRecords(ids) {
        const uncachedIds = ids.filter((id) => !cachedRecordsById.has(id));
        const storedRecordsById = new Map(zip(uncachedIds, await recordStorage.readRecords(uncachedIds)));
        return ids.map((id) => cachedRecordsById.get(id) ?? storedRecordsById.get(id));
    }

    function publishSummaries(summaries) {
        const nextSummariesById = new Map(summariesById.getValue());
        summaries.forEach((summary) => nextSummariesById.set(summary.id, summary));
        summariesById.setValue(nextSummariesById);
    }

    function clearUnsavedIds(ids) {
        if (unsavedIds.getValue().length > 0) {
            unsavedIds.setValue(difference(unsavedIds.getValue(), ids));
        }
    }

    async function writeRecords(records) {
        const ids = records.map((record) => record.id);
        const summaries = await Promise.all(records.map(summarizer.summarizeRecord));
        publishSummaries(summaries);
        try {
            await recordStorage.writeEntries({records, summaries});
            clearUnsavedIds(ids);
        } catch (error) {
            records.forEach((record) => cachedRecordsById.set(record.id, record));
            unsavedIds.setValue(union(unsavedIds.getValue(), ids));
            throw error;
        }
    }

    /** An unreadable record can hold an unsent edit, so its text is kept when the server's version replaces it. */
    async function backUpUnreadableRecords(replacedIds, currentRecords) {
        const readableIds = compact(currentRecords).map(({id}) => id);
        const unreadableIds = difference(replacedIds, readableIds).filter((id) => summariesById.getValue().has(id));
        if (unreadableIds.length > 0) {
            await recordStorage.backUpRecords(unreadableIds);
        }
    }

    function updateRecords(ids, transformRecord) {
        return enqueueTask(async () => {
            const currentRecords = await readRecords(ids);
            const records = currentRecords.flatMap((record, index) => {
                const nextRecord = transformRecord(record, index, currentRecords);
                return nextRecord === record ? [] : [nextRecord];
            });
            if (records.length > 0) {
                const changedIds = records.map(({id}) => id);
                await backUpUnreadableRecords(changedIds, currentRecords);
                records
                    .filter(({id}) => cachedRecordsById.has(id))
                    .forEach((record) => cachedRecordsById.set(record.id, record));
                changedRecords.setValue(records);
                await writeRecords(records);
            }
        });
    }

    async function rebuildSummaries(ids) {
        for (const batchIds of chunk(ids, REBUILD_BATCH_SIZE)) {
            const summaries = await Promise.all(
                zip(batchIds, await readRecords(batchIds)).map(([id, record]) =>
                    record ? summarizer.summarizeRecord(record) : {id, isUnreadable: true},
                ),
            );
            publishSummaries(summaries);
            const savedSummaries = summaries.filter(({id}) => !unsavedIds.getValue().includes(id));
            // A summary that cannot be written is rebuilt at the next launch.
            await Promise.allSettled([recordStorage.writeEntries({summaries: savedSummaries})]);
        }
    }

    async function loadSummaries() {
        const savedIds = difference(await recordStorage.listIds(), unsavedIds.getValue());
        const summaries = await recordStorage.readSummaries(savedIds);
        const isCurrent = (summary) => summary && summarizer.isCurrent(summary);
        publishSummaries(summaries.filter(isCurrent));
        const outdatedIds = savedIds.filter((id, index) => !isCurrent(summaries[index]));
        await rebuildSummaries([...outdatedIds, ...unsavedIds.getValue()]);
    }

    async function cacheRecord(id) {
        const [record] = await readRecords([id]);
        if (record) {
            cachedRecordsById.set(id, record);
        }
        return record;
    }

    async function openRecord(id) {
        const record = await cacheRecord(id);
        if (!record && summariesById.getValue().has(id)) {
            await rebuildSummaries([id]);
            throw new Error(`record ${id} in namespace ${namespace} is unreadable`);
        }
        return record;
    }

    async function removeRecords(ids) {
        await recordStorage.removeEntries(ids);
        const nextSummariesById = new Map(summariesById.getValue());
        for (const id of ids) {
            nextSummariesById.delete(id);
            cachedRecordsById.delete(id);
        }
        summariesById.setValue(nextSummariesById);
        clearUnsavedIds(ids);
    }

    async function saveSyncState(changes) {
        syncState.setValue({...syncState.getValue(), ...changes});
        // The stored cursor must not pass a record that exists only in memory.
        if (unsavedIds.getValue().length === 0) {
            await recordStorage.writeSyncState(syncState.getValue());
        }
    }

    function replaceBody(record, {id, kind, body}) {
        return record ? editRecord(record, body, environment) : createRecord({id, kind, body}, environment);
    }

    function editBody(record, updateBody) {
        const body = record?.body && updateBody(record.body);
        return body === record?.body ? record : editRecord(record, body, environment);
    }

    function editRecords(kind, ids, updateBodies) {
        const getBody = (record) => record?.body ?? null;
        const getNextBodies = once((records) => updateBodies(records.map(getBody)));
        return updateRecords(ids, (record, index, records) => {
            const body = getNextBodies(records)[index];
            return body === getBody(record) ? record : replaceBody(record, {id: ids[index], kind, body});
        });
    }

    return {
        namespace,
        /** A Map of every record's `RecordSummary`, including tombstones and unreadable records. */
        summariesById,
        ...createSummarySelectors(summariesById),
        /** The records of the latest change, from an edit or from sync. */
        changedRecords,
        /** The ids of records whose latest write failed. */
        unsavedIds,
        /** The namespace's `SyncState`. */
        syncState,

        loadSyncState: () =>
            enqueueTask(async () => syncState.setValue((await recordStorage.readSyncState()) ?? INITIAL_SYNC_STATE)),
        saveSyncState: (changes) => enqueueTask(() => saveSyncState(changes)),
        /** Reads the summaries, and rebuilds those that are missing or outdated. */
        loadSummaries: () => enqueueTask(loadSummaries),
        /** Resolves with the record or null, and keeps it in memory for fast edits. Rejects when it is unreadable. */
        openRecord: (id) => enqueueTask(() => openRecord(id)),
        /** Reads the record into memory. An unreadable one is left for `openRecord` to report. */
        preloadRecord: (id) => enqueueTask(() => cacheRecord(id)),
        /** Returns the record when it is in memory, and otherwise undefined. */
        getCachedRecord: (id) => cachedRecordsById.get(id),
        /** Resolves with a record or null for each id. */
        readRecords: (ids) => enqueueTask(() => readRecords(ids)),
        /**
         * Replaces records in one transaction. `transformRecord` returns its argument to leave a record unchanged.
         *
         * @type {(ids: string[], transformRecord: (record: LocalRecord | null, index: number, records: Array<LocalRecord | null>) => LocalRecord | null) => Promise<void>}
         */
        updateRecords,
        /** Creates the record, or restores it when it was deleted. */
        saveRecord: (content) => updateRecords([content.id], (record) => replaceBody(record, content)),
        /** Does nothing when the record is deleted, or when `updateBody` returns its argument. */
        editRecord: (id, updateBody) => updateRecords([id], (record) => editBody(record, updateBody)),
        /** Creates, edits and deletes records in one transaction. An absent or deleted record has a null body. */
        editRecords,
        /** Replaces the record with a tombstone. */
        deleteRecord: (id) => updateRecords([id], (record) => editBody(record, () => null)),
        /** Erases records from the device, leaving no tombstone. */
        removeRecords: (ids) => enqueueTask(() => removeRecords(ids)),
        /** Writes each unsaved record separately, so that one failure does not block the others. */
        retryUnsavedRecords: () =>
            enqueueTask(() =>
                Promise.allSettled(unsavedIds.getValue().map((id) => writeRecords([cachedRecordsById.get(id)]))),
            ),
        /** Resolves when the queued operations are done. Later ones reject, so nothing is written after an erasure. */
        closeStore() {
            isClosed = true;
            return appendToQueue(noop);
        },
    };
}
