import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import chunk from 'lodash/chunk.js';

/** Android writes a row above about 2 MB, but cannot read it back. */
const MAX_VALUE_BYTES = 1000000;
const MAX_BYTES_PER_CODE_UNIT = 3;

/** Each key is one SQL variable, and older Android versions allow 999. */
const MAX_KEYS_PER_CALL = 500;

function assertValueSize(key, value) {
    if (value.length * MAX_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) {
        return;
    }
    const byteCount = new TextEncoder().encode(value).length;
    if (byteCount > MAX_VALUE_BYTES) {
        throw new RangeError(`value of key "${key}" must be at most ${MAX_VALUE_BYTES} bytes, received ${byteCount}`);
    }
}

/**
 * Creates the app's persistent storage.
 *
 * @returns {import('core/ports/storage').KeyValueStorage}
 */
export function createAsyncKeyValueStorage() {
    const storage = createAsyncStorage('warhost');

    return {
        getItem: (key) => storage.getItem(key),
        getAllKeys: () => storage.getAllKeys(),
        async getMany(keys) {
            const batches = await Promise.all(chunk(keys, MAX_KEYS_PER_CALL).map((batch) => storage.getMany(batch)));
            return Object.assign({}, ...batches);
        },
        async setMany(valuesByKey) {
            Object.entries(valuesByKey).forEach(([key, value]) => assertValueSize(key, value));
            await storage.setMany(valuesByKey);
        },
        async removeMany(keys) {
            for (const batch of chunk(keys, MAX_KEYS_PER_CALL)) {
                await storage.removeMany(batch);
            }
        },
    };
}
