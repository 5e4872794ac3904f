import {AxiosError} from 'axios';
import {createApiClient} from 'infra/api/apiClient';
import {systemEnvironment} from 'infra/support/systemEnvironment';
import {createFakeBilling} from '../billing.fake';
import {createFakeDevice} from '../device.fake';
import {createFakePhotoFiles, createFakePhotoPicker} from '../photos.fake';
import {createFakeStorage} from '../storage.fake';
import {createFakeTokenStorage} from '../tokenStorage.fake';

async function rejectRequest(config) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/**
 * Creates the ports of one fresh phone.
 *
 * @param {import('axios').AxiosAdapter} [adapter] Answers API requests. By default the server is unreachable.
 * @returns {import('app/composition/createServices').Ports}
 */
export function createTestPorts(adapter = rejectRequest) {
    const apiClient = createApiClient('https://api.warhost.test');
    apiClient.defaults.adapter = adapter;

    return {
        ...createFakeDevice(),
        apiClient,
        billing: createFakeBilling(createFakeStorage()),
        environment: systemEnvironment,
        openWebSocket: () => ({close() {}}),
        photoFiles: createFakePhotoFiles(createFakeStorage()),
        photoPicker: createFakePhotoPicker(),
        storage: createFakeStorage(),
        tokenStorage: createFakeTokenStorage(createFakeStorage()),
    };
}
