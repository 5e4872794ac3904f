/**
 * Groups items by key, keeping their order. It stands in for `Map.groupBy`, which Hermes lacks.
 *
 * @template Item, Key
 * @param {Item[]} items
 * @param {(item: Item) => Key} getKey
 * @returns {Map<Key, Item[]>}
 */
export function groupItems(items, getKey) {
    const itemsByKey = new Map();
    for (const item of items) {
        const key = getKey(item);
        if (itemsByKey.has(key)) {
            itemsByKey.get(key).push(item);
        } else {
            itemsByKey.set(key, [item]);
        }
    }
    return itemsByKey;
}
