import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15000;

/**
 * Creates the HTTP client for the Warhost API.
 *
 * @param {string} apiUrl
 * @returns {import('axios').AxiosInstance}
 */
export function createApiClient(apiUrl) {
    return axios.create({baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS});
}
