/** Creates the services for collection photos. */
export function createPhotoServices() {
    return {
        /** Starts background transfers, and returns a function that stops them. */
        startPhotoTransfers: () => () => {},
    };
}
