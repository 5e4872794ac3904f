/** A request that failed. Unlike an axios error, it holds no token or password, so it is safe to log. */
export class ApiError extends Error {
    /** @param {import('axios').AxiosError} axiosError */
    constructor({message, response}) {
        super(message);
        this.name = 'ApiError';
        /** The HTTP status, or null when there was no response. */
        this.status = response?.status ?? null;
        /** The server's error code, or `unreachable` after a network failure or timeout. */
        this.code = response ? (response.data?.code ?? 'unknown') : 'unreachable';
        this.retryAfterSeconds = Number(response?.headers?.['retry-after']) || 0;
    }
}

/**
 * Sends a request and resolves with the response body.
 *
 * @param {import('axios').AxiosInstance} apiClient
 * @param {import('axios').AxiosRequestConfig} config
 * @returns {Promise<any>}
 * @throws {ApiError}
 */
export async function sendApiRequest(apiClient, config) {
    try {
        return (await apiClient.request(config)).data;
    } catch (error) {
        throw new ApiError(error);
    }
}
