/** Creates the services for a list's web link. */
export function createShareServices() {
    return {};
}
