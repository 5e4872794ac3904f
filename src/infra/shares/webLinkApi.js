import {HttpStatusCode} from 'axios';

/** @typedef {import('core/ports/apiSchema').Share} WebLink */

/**
 * @typedef {object} WebLinkApi Each method needs a session, and rejects with an `ApiError`.
 * @property {() => Promise<WebLink[]>} listWebLinks
 * @property {(page: {listId: string, title: string, text: string, color: string}) => Promise<WebLink>} publishWebLink
 *     Creates a list's page, or replaces its text under the same address.
 * @property {(id: string) => Promise<void>} revokeWebLink
 */

/**
 * Creates the adapter for the server's `/shares` routes.
 *
 * @param {() => Promise<{sendRequest: Function} | null>} getAuthorizedClient
 * @returns {WebLinkApi}
 */
export function createWebLinkApi(getAuthorizedClient) {
    async function sendRequest(request) {
        const client = await getAuthorizedClient();
        if (!client) {
            throw new Error(`${request.method} ${request.url} requires a session token`);
        }
        return client.sendRequest(request);
    }

    return {
        listWebLinks: async () => (await sendRequest({method: 'get', url: '/shares'})).shares,
        publishWebLink: (page) => sendRequest({method: 'post', url: '/shares', data: page}),
        async revokeWebLink(id) {
            try {
                await sendRequest({method: 'delete', url: `/shares/${id}`});
            } catch (error) {
                // Another device revoked it first.
                if (error.status !== HttpStatusCode.NotFound) {
                    throw error;
                }
            }
        },
    };
}
