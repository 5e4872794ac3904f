import {HttpStatusCode} from 'axios';
import {sendApiRequest} from './apiError';

/**
 * Makes requests as the user who was signed in when the client was created.
 *
 * @typedef {object} AuthorizedClient
 * @property {string} userId Also the namespace of that user's records.
 * @property {(config: import('axios').AxiosRequestConfig) => Promise<any>} sendRequest Resolves with the response body,
 *     or rejects with an `ApiError`.
 * @property {(path: string) => import('core/ports/photos').PhotoRequest} describeRequest For a transfer without axios.
 * @property {(status: number) => Promise<void>} reportStatus Takes that transfer's HTTP status.
 */

/**
 * Returns the headers that authenticate a request.
 *
 * @param {string} token
 * @returns {Record<string, string>}
 */
export function createBearerHeaders(token) {
    return {Authorization: `Bearer ${token}`};
}

/**
 * Creates the one place that handles a 401 and a premium 403.
 *
 * @param {object} dependencies
 * @param {import('axios').AxiosInstance} dependencies.apiClient
 * @param {ReturnType<typeof import('infra/account/sessionStore').createSessionStore>} dependencies.sessionStore
 * @param {() => void} dependencies.onPremiumRequired
 * @returns {AuthorizedClient | null} Null when there is no token.
 */
export function createAuthorizedClient({apiClient, sessionStore, onPremiumRequired}) {
    const {user, token} = sessionStore.session.getValue() ?? {};
    if (!token) {
        return null;
    }
    const headers = createBearerHeaders(token);

    async function handleRefusal(status, isPremiumRequired) {
        if (status === HttpStatusCode.Unauthorized) {
            await sessionStore.expireToken(token);
        } else if (isPremiumRequired) {
            onPremiumRequired();
        }
    }

    return {
        userId: user.id,
        async sendRequest(config) {
            try {
                return await sendApiRequest(apiClient, {...config, headers: {...config.headers, ...headers}});
            } catch (error) {
                await handleRefusal(error.status, error.code === 'premiumRequired');
                throw error;
            }
        },
        describeRequest: (path) => ({url: apiClient.getUri({url: path}), headers}),
        reportStatus: (status) => handleRefusal(status, status === HttpStatusCode.Forbidden),
    };
}
