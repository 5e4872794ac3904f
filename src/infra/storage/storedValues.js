/** The format of every stored value. A later format needs a migration in `decodeValue`. */
const STORAGE_FORMAT_VERSION = 1;

/**
 * Returns the text that stores `value`.
 *
 * @param {unknown} value
 * @returns {string}
 */
export function encodeValue(value) {
    return JSON.stringify({formatVersion: STORAGE_FORMAT_VERSION, value});
}

/**
 * Returns the value that `encodeValue` stored.
 *
 * @param {string | null} text
 * @returns {any} Null when `text` is absent, malformed or of an unknown format.
 */
export function decodeValue(text) {
    try {
        const envelope = JSON.parse(text);
        return envelope?.formatVersion === STORAGE_FORMAT_VERSION ? envelope.value : null;
    } catch {
        return null;
    }
}

/**
 * Returns the storage keys that start with `prefix`.
 *
 * @param {import('core/ports/storage').KeyValueStorage} storage
 * @param {string} prefix
 * @returns {Promise<string[]>}
 */
export async function listKeys(storage, prefix) {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
