import {createApiClient} from 'infra/api/apiClient';
import {openWebSocket} from 'infra/api/openWebSocket';
import {createDocumentFilePicker} from 'infra/device/documentFilePicker';
import {createKeychainTokenStorage} from 'infra/device/keychainTokenStorage';
import {createNativeClipboard} from 'infra/device/nativeClipboard';
import {createNativeHaptics} from 'infra/device/nativeHaptics';
import {createNativeLinks} from 'infra/device/nativeLinks';
import {createNativePhotoFiles} from 'infra/device/nativePhotoFiles';
import {createNativePhotoPicker} from 'infra/device/nativePhotoPicker';
import {createNativeShareSheet} from 'infra/device/nativeShareSheet';
import {createNativeWakeLock} from 'infra/device/nativeWakeLock';
import {createNetInfoConnectivity} from 'infra/device/netInfoConnectivity';
import {createAsyncKeyValueStorage} from 'infra/storage/asyncKeyValueStorage';
import {systemEnvironment} from 'infra/support/systemEnvironment';
import {createServices} from './createServices';

/**
 * Builds the services on the phone's own adapters.
 *
 * @param {{apiUrl: string, billing: import('core/ports/billing').Billing}} options
 * @returns {import('./createServices').Services}
 */
export function createDeviceServices({apiUrl, billing}) {
    return createServices({
        apiClient: createApiClient(apiUrl),
        billing,
        clipboard: createNativeClipboard(),
        connectivity: createNetInfoConnectivity(),
        environment: systemEnvironment,
        filePicker: createDocumentFilePicker(),
        haptics: createNativeHaptics(),
        links: createNativeLinks(),
        openWebSocket,
        photoFiles: createNativePhotoFiles(),
        photoPicker: createNativePhotoPicker(),
        shareSheet: createNativeShareSheet(),
        storage: createAsyncKeyValueStorage(),
        tokenStorage: createKeychainTokenStorage(),
        wakeLock: createNativeWakeLock(),
    });
}
