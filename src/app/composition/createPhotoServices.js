import {createPhotoService} from 'infra/photos/photoService';

/**
 * Creates the services for collection photos.
 *
 * @param {object} services The ports, the local repositories and the account services.
 */
export function createPhotoServices(services) {
    const {startTransfers, ...photos} = createPhotoService(services);
    return {
        photos,
        /** Starts background transfers, and returns a function that stops them. */
        startPhotoTransfers: startTransfers,
    };
}
