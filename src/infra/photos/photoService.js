import debounce from 'lodash/debounce.js';
import {createSyncScheduler} from 'infra/sync/syncScheduler';
import {createPhotoStore} from './photoStore';
import {createPhotoTransfers} from './photoTransfers';

/** Shorter than sync's, so that an upload starts before another device learns of its photo. */
const EDIT_DEBOUNCE_MS = 100;

/**
 * Creates the service that uploads photos in the background, and removes the files that nothing references.
 *
 * @param {object} dependencies The ports, the local repositories and the account services.
 */
export function createPhotoService(dependencies) {
    const {connectivity, premium, records, session, subscribeToWipe} = dependencies;
    const photoStore = createPhotoStore(dependencies);
    const transfers = createPhotoTransfers({...dependencies, photoStore});
    const scheduler = createSyncScheduler(transfers.uploadPendingPhotos);
    const reconcileAfterEdit = debounce(reconcilePhotos, EDIT_DEBOUNCE_MS);
    let isOnline = false;
    let unsubscribeFromEdits;

    function reconcilePhotos() {
        scheduler.requestSync();
        photoStore.removeUnreferencedPhotos().catch((error) => console.warn('removeUnreferencedPhotos failed', error));
    }

    function followStore(store) {
        unsubscribeFromEdits?.();
        unsubscribeFromEdits = store.changedRecords.subscribe((changedRecords) => {
            if (changedRecords.some(({kind}) => kind === 'collectionItem')) {
                reconcileAfterEdit();
            }
        });
        reconcileAfterEdit();
    }

    function setOnline(nextIsOnline) {
        if (!nextIsOnline) {
            scheduler.disableSync();
        } else if (!isOnline) {
            scheduler.enableSync();
        }
        isOnline = nextIsOnline;
    }

    return {
        /** The state of the uploads: `idle`, `syncing`, or `failed` until the retry. */
        activity: scheduler.activity,
        uploadPhotos: scheduler.syncNow,
        outcomesById: photoStore.outcomesById,
        attachPhoto: photoStore.attachPhoto,
        loadPhoto: transfers.loadPhoto,
        /** Returns a function that stops the background work. */
        startTransfers() {
            // Without the outcomes photos are uploaded again, which is harmless.
            photoStore.loadOutcomes().catch((error) => console.warn('loadOutcomes failed', error));
            followStore(records.activeStore.getValue());
            const unsubscribers = [
                records.activeStore.subscribe(followStore),
                session.subscribe(scheduler.requestSync),
                premium.status.subscribe(scheduler.syncNow),
                connectivity.subscribe(setOnline),
                subscribeToWipe(photoStore.removeAllPhotos),
            ];
            return () => {
                [...unsubscribers, unsubscribeFromEdits].forEach((unsubscribe) => unsubscribe());
                reconcileAfterEdit.cancel();
                setOnline(false);
            };
        },
    };
}
