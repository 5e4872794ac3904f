import * as Keychain from 'react-native-keychain';

const SERVICE = 'app.warhost.companion.session';
const ACCOUNT_NAME = 'bearerToken';

async function getToken() {
    const credentials = await Keychain.getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
}

async function setToken(token) {
    const result = await Keychain.setGenericPassword(ACCOUNT_NAME, token, {
        service: SERVICE,
        // A sync can outlast the screen lock, and a backup must not sign another phone in.
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
        throw new Error(`setGenericPassword returned false for service ${SERVICE}`);
    }
}

async function clearToken() {
    await Keychain.resetGenericPassword({service: SERVICE});
}

/**
 * Creates the adapter that holds the bearer token in the iOS Keychain or the Android Keystore.
 *
 * @returns {import('core/ports/storage').TokenStorage}
 */
export function createKeychainTokenStorage() {
    return {getToken, setToken, clearToken};
}
