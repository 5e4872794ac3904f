import {randomUUID} from 'node:crypto';

/**
 * How the contract suite reaches one server.
 *
 * @typedef {object} ServerConnection
 * @property {import('axios').AxiosInstance} apiClient
 * @property {(protocols: string[]) => WebSocket} openLiveSocket
 * @property {(email: string) => Promise<string>} waitForMailedToken Resolves with the token of the first mail.
 */

export const PASSWORD = 'correct horse';

/**
 * Returns an address that no other test uses.
 *
 * @returns {string}
 */
export function createEmail() {
    return `${randomUUID()}@example.com`;
}

/**
 * Returns a purchase that the development verifier accepts.
 *
 * @param {string} expiresAt
 * @returns {import('../../../src/core/ports/apiSchema').PurchaseSubmission}
 */
export function createPurchase(expiresAt) {
    return {store: 'appStore', purchaseToken: `fake-purchase:${randomUUID()}:${Date.parse(expiresAt)}`};
}

/**
 * Creates the requests that the contract tests share. Each resolves with `{status, data}`, whatever the status.
 *
 * @param {ServerConnection} connection
 */
export function createContractClient(connection) {
    async function sendRequest(route, {token, headers, ...config} = {}) {
        const [method, url] = route.split(' ');
        const {status, data} = await connection.apiClient.request({
            method,
            url,
            headers: {...headers, ...(token && {Authorization: `Bearer ${token}`})},
            validateStatus: null,
            ...config,
        });
        return {status, data};
    }

    async function registerUser() {
        const {data} = await sendRequest('POST /auth/register', {data: {email: createEmail(), password: PASSWORD}});
        return {email: data.user.email, token: data.token};
    }

    return {...connection, sendRequest, registerUser};
}
