/**
 * Creates storage that lasts as long as the returned object.
 *
 * @returns {import('core/ports/storage').KeyValueStorage}
 */
export function createFakeStorage() {
    const valuesByKey = new Map();

    return {
        getItem: async (key) => valuesByKey.get(key) ?? null,
        getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, valuesByKey.get(key) ?? null])),
        setMany: async (entries) => Object.entries(entries).forEach(([key, value]) => valuesByKey.set(key, value)),
        removeMany: async (keys) => keys.forEach((key) => valuesByKey.delete(key)),
        getAllKeys: async () => [...valuesByKey.keys()],
    };
}
