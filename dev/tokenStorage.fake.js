const TOKEN_KEY = 'token';

/**
 * Stands in for the Keychain.
 *
 * @param {import('core/ports/storage').KeyValueStorage} storage
 * @returns {import('core/ports/storage').TokenStorage}
 */
export function createFakeTokenStorage(storage) {
    return {
        getToken: () => storage.getItem(TOKEN_KEY),
        setToken: (token) => storage.setMany({[TOKEN_KEY]: token}),
        clearToken: () => storage.removeMany([TOKEN_KEY]),
    };
}
