import {ANONYMOUS_NAMESPACE} from 'infra/storage/recordRepository';

/**
 * Creates the services for the session, sync and premium status.
 *
 * @param {object} services The ports and the local repositories.
 */
export function createAccountServices({records}) {
    return {
        /** Activates the stored session's namespace. Resolves, without the network, with a function that stops sync. */
        async startAccount() {
            await records.activateNamespace(ANONYMOUS_NAMESPACE);
            return () => {};
        },
    };
}
