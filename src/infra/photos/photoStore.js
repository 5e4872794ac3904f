import union from 'lodash/union.js';
import {formatPhotoUri} from 'core/collection';
import {decodeValue, encodeValue, listKeys} from 'infra/storage/storedValues';
import {createObservable} from 'core/observable';
import {createTaskQueue} from 'infra/support/taskQueue';
import {selectUnreferencedPhotoIds} from './photoReferences';

/** @typedef {'onServer' | import('core/collection/photos').PhotoRefusal} TransferOutcome */

const OUTCOME_PREFIX = 'photoOutcomes/';

/**
 * Creates the store of the device's photo files and the final outcome of each one's transfer.
 * Its operations run one at a time, so a new file is referenced before a clean-up can see it.
 *
 * @param {Pick<import('app/composition/createServices').Services, 'environment' | 'photoFiles' | 'records' | 'storage'>} dependencies
 */
export function createPhotoStore({environment, photoFiles, records, storage}) {
    const enqueueTask = createTaskQueue();
    const outcomesById = createObservable(new Map());

    async function loadOutcomes() {
        const textsByKey = await storage.getMany(await listKeys(storage, OUTCOME_PREFIX));
        const decodeEntry = ([key, text]) => [key.slice(OUTCOME_PREFIX.length), decodeValue(text)];
        outcomesById.setValue(new Map(Object.entries(textsByKey).map(decodeEntry)));
    }

    async function saveOutcome(photoId, outcome) {
        outcomesById.setValue(new Map(outcomesById.getValue()).set(photoId, outcome));
        await storage.setMany({[OUTCOME_PREFIX + photoId]: encodeValue(outcome)});
    }

    async function attachPhoto(store, itemId, sourceUri) {
        const photoId = environment.createId();
        await photoFiles.savePhoto(photoId, sourceUri);
        await store.editRecord(itemId, (item) => ({...item, photoUri: formatPhotoUri(photoId)}));
    }

    async function listUntransferredIds() {
        return (await photoFiles.listPhotoIds()).filter((photoId) => !outcomesById.getValue().has(photoId));
    }

    async function listStoredIds() {
        return union(await photoFiles.listPhotoIds(), [...outcomesById.getValue().keys()]);
    }

    async function removePhotos(photoIds) {
        if (photoIds.length > 0) {
            await Promise.all(photoIds.map((photoId) => photoFiles.removePhoto(photoId)));
            await storage.removeMany(photoIds.map((photoId) => OUTCOME_PREFIX + photoId));
            await loadOutcomes();
        }
    }

    async function removeUnreferencedPhotos() {
        await removePhotos(await selectUnreferencedPhotoIds(await listStoredIds(), {records, storage}));
    }

    return {
        /** A Map from photo id to `TransferOutcome`. */
        outcomesById,
        loadOutcomes: () => enqueueTask(loadOutcomes),
        saveOutcome: (photoId, outcome) => enqueueTask(() => saveOutcome(photoId, outcome)),
        /** Copies the picker's temporary file, and makes it the photo of one of `store`'s items. */
        attachPhoto: (store, itemId, sourceUri) => enqueueTask(() => attachPhoto(store, itemId, sourceUri)),
        /** Resolves with the ids of the files, of any account, that have no outcome. */
        listUntransferredIds: () => enqueueTask(listUntransferredIds),
        removeUnreferencedPhotos: () => enqueueTask(removeUnreferencedPhotos),
        removeAllPhotos: () => enqueueTask(async () => removePhotos(await listStoredIds())),
    };
}
