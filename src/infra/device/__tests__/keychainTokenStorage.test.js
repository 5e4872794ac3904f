import * as Keychain from 'react-native-keychain';
import {createKeychainTokenStorage} from '../keychainTokenStorage';

jest.mock('react-native-keychain', () => ({
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
    getGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
}));

const {getToken, setToken, clearToken} = createKeychainTokenStorage();

beforeEach(() => {
    const credentialsByService = new Map();
    Keychain.getGenericPassword.mockImplementation(async ({service}) => credentialsByService.get(service) ?? false);
    Keychain.resetGenericPassword.mockImplementation(async ({service}) => credentialsByService.delete(service));
    Keychain.setGenericPassword.mockImplementation(async (username, password, {service}) => {
        credentialsByService.set(service, {username, password});
        return {service};
    });
});

test('returns null when no token is stored', async () => {
    expect(await getToken()).toBeNull();
});

test('returns the stored token', async () => {
    await setToken('token');

    expect(await getToken()).toBe('token');
});

test('clears the token', async () => {
    await setToken('token');

    await clearToken();

    expect(await getToken()).toBeNull();
});

test('restricts the token to this device', async () => {
    await setToken('token');

    expect(Keychain.setGenericPassword.mock.lastCall[2].accessible).toMatch(/ThisDeviceOnly$/);
});

test('rejects when the token was not stored', async () => {
    Keychain.setGenericPassword.mockResolvedValue(false);

    await expect(setToken('token')).rejects.toThrow('returned false');
});
