import {HttpStatusCode} from 'axios';

/**
 * Downloads the published snapshot.
 *
 * @param {import('axios').AxiosInstance} apiClient
 * @param {string | null} storedVersion Null makes the request unconditional.
 * @param {(fraction: number) => void} onProgress
 * @returns {Promise<import('core/ports/apiSchema').RulesSnapshot | null>} Null when `storedVersion` is the published one.
 */
export async function fetchLatestSnapshot(apiClient, storedVersion, onProgress) {
    const response = await apiClient.get('/rules/latest', {
        headers: storedVersion === null ? {} : {'If-None-Match': `"${storedVersion}"`},
        validateStatus: (status) => status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified,
        onDownloadProgress({loaded, progress = 0}) {
            if (loaded > 0) {
                onProgress(Math.min(progress, 1));
            }
        },
    });
    return response.status === HttpStatusCode.NotModified ? null : response.data;
}
