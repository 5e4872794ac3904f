import compact from 'lodash/compact.js';
import difference from 'lodash/difference.js';
import uniq from 'lodash/uniq.js';
import without from 'lodash/without.js';
import {parsePhotoId} from 'core/collection';
import {createRecordStorage, listNamespaces} from 'infra/storage/recordStorage';

/** @typedef {ReturnType<typeof import('infra/storage/recordStore').createRecordStore>} RecordStore */

function extractPhotoIds(summaries) {
    return uniq(compact(summaries.map((summary) => parsePhotoId(summary.photoUri))));
}

/** Waits for the store's queued writes. */
async function readSettledSummaries(store) {
    await store.readRecords([]);
    return [...store.summariesById.getValue().values()];
}

async function readStoredNamespace(storage, namespace) {
    const recordStorage = createRecordStorage(storage, namespace);
    return {
        summaries: await recordStorage.readSummaries(await recordStorage.listIds()),
        syncState: await recordStorage.readSyncState(),
    };
}

/** An edit that lost a conflict leaves the device at its push, and returns as a conflict copy with the next pull. */
function hasKnownReferences({summaries, syncState}) {
    return !syncState?.isPullPending && summaries.every((summary) => summary && !summary.isUnreadable);
}

/**
 * Lists the photos of a namespace's records, conflict copies included.
 *
 * @param {RecordStore} store
 * @returns {Promise<string[]>}
 */
export async function listReferencedPhotoIds(store) {
    return extractPhotoIds(await readSettledSummaries(store));
}

/**
 * Returns those of `photoIds` that no record on the device references, in any namespace: a signed-out account can
 * hold the only copy of a photo. None is returned while a record is unreadable, unsaved or awaiting a pull.
 *
 * @param {string[]} photoIds
 * @param {Pick<import('app/composition/createServices').Services, 'records' | 'storage'>} dependencies
 * @returns {Promise<string[]>}
 */
export async function selectUnreferencedPhotoIds(photoIds, {records, storage}) {
    const store = records.activeStore.getValue();
    const candidateIds = difference(photoIds, await listReferencedPhotoIds(store));
    if (candidateIds.length === 0) {
        return [];
    }

    const otherNamespaces = without(await listNamespaces(storage), store.namespace);
    const otherContents = await Promise.all(otherNamespaces.map((name) => readStoredNamespace(storage, name)));
    // Sign-in copies a record into the active store before it removes the original, so that store is read last.
    const activeContent = {summaries: await readSettledSummaries(store), syncState: store.syncState.getValue()};
    const contents = [...otherContents, activeContent];
    const areReferencesKnown =
        store === records.activeStore.getValue() &&
        store.unsavedIds.getValue().length === 0 &&
        contents.every(hasKnownReferences);
    const summaries = contents.flatMap((content) => content.summaries);
    return areReferencesKnown ? difference(candidateIds, extractPhotoIds(summaries)) : [];
}
