/**
 * Persistent string storage. `setMany` is one transaction and rejects a value above 1 MB.
 *
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(keys: string[]) => Promise<Record<string, string | null>>} getMany
 * @property {(valuesByKey: Record<string, string>) => Promise<void>} setMany
 * @property {(keys: string[]) => Promise<void>} removeMany
 * @property {() => Promise<string[]>} getAllKeys
 */

/**
 * Holds the bearer token in the Keychain or Keystore.
 *
 * @typedef {object} TokenStorage
 * @property {() => Promise<string | null>} getToken
 * @property {(token: string) => Promise<void>} setToken
 * @property {() => Promise<void>} clearToken
 */

export {};
