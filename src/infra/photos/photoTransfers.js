import {HttpStatusCode} from 'axios';
import intersection from 'lodash/intersection.js';
import {formatPhotoUri} from 'core/collection';
import {ApiError} from 'infra/api/apiError';
import {listReferencedPhotoIds} from './photoReferences';

/** Any other status is a failure that can be retried. */
const OUTCOMES_BY_STATUS = new Map([
    [HttpStatusCode.Ok, 'onServer'],
    [HttpStatusCode.NoContent, 'onServer'],
    [HttpStatusCode.PayloadTooLarge, 'tooLarge'],
    [HttpStatusCode.UnsupportedMediaType, 'unsupportedType'],
]);

/**
 * Creates the functions that move photos between the device and the server.
 *
 * @param {Pick<import('app/composition/createServices').Services, 'getAuthorizedClient' | 'photoFiles' | 'premium' | 'records'>
 *     & {photoStore: ReturnType<typeof import('./photoStore').createPhotoStore>}} dependencies
 */
export function createPhotoTransfers({getAuthorizedClient, photoFiles, photoStore, premium, records}) {
    const isActiveUser = (client) => client.userId === records.activeStore.getValue().namespace;

    async function transferPhoto(client, photoId, sendRequest) {
        const status = await sendRequest(photoId, client.describeRequest(formatPhotoUri(photoId))).catch((error) => {
            throw new ApiError(error);
        });
        await client.reportStatus(status);
        if (!OUTCOMES_BY_STATUS.has(status)) {
            throw new ApiError({message: `transfer of photo ${photoId} returned ${status}`, response: {status}});
        }
        await photoStore.saveOutcome(photoId, OUTCOMES_BY_STATUS.get(status));
        // The device may have been wiped during the transfer.
        if (!isActiveUser(client)) {
            await photoStore.removeUnreferencedPhotos();
        }
    }

    async function uploadPendingPhotos() {
        if (!premium.status.getValue().isAccountPremium) {
            return;
        }
        const store = records.activeStore.getValue();
        const photoIds = intersection(await listReferencedPhotoIds(store), await photoStore.listUntransferredIds());
        for (const photoId of photoIds) {
            const client = await getAuthorizedClient({isBackground: true});
            if (client?.userId !== store.namespace) {
                return;
            }
            await transferPhoto(client, photoId, photoFiles.uploadPhoto);
        }
    }

    async function downloadPhoto(photoId) {
        const client = await getAuthorizedClient({isBackground: true});
        if (!client) {
            throw new Error(`download of photo ${photoId} requires a bearer token`);
        }
        await transferPhoto(client, photoId, photoFiles.downloadPhoto);
        return photoFiles.getPhotoUri(photoId);
    }

    return {
        /**
         * Uploads the files that the signed-in account's records reference and that have no outcome. The queue is
         * derived from those three, so it survives a restart and follows records that sign-in moves to an account.
         */
        uploadPendingPhotos,
        /** Resolves with the address of the photo's file, after a download when the device lacks it. */
        loadPhoto: async (photoId) => (await photoFiles.getPhotoUri(photoId)) ?? downloadPhoto(photoId),
    };
}
