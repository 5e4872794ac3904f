import uniqueId from 'lodash/uniqueId.js';

/**
 * Returns the body of an item of ten primed Beacon Spears.
 *
 * @param {Partial<import('../../src/core/ports/apiSchema').CollectionItem>} [overrides]
 * @returns {import('../../src/core/ports/apiSchema').CollectionItem}
 */
export function buildItem(overrides) {
    return {
        warscrollId: 'beacon-spears',
        name: 'Beacon Spears',
        factionId: 'highbeacon-wardens',
        factionName: 'Highbeacon Wardens',
        quantity: 10,
        stage: 'primed',
        photoUri: null,
        ...overrides,
    };
}

/**
 * Returns the summary of `buildItem`, with an id of its own.
 *
 * @param {Partial<import('../../src/core/collection/items.js').ItemSummary>} [overrides]
 * @returns {import('../../src/core/collection/items.js').ItemSummary}
 */
export function buildItemSummary(overrides) {
    return {id: uniqueId('item-'), conflictOf: null, ...buildItem(overrides)};
}

/**
 * Returns `buildItem` as a record to launch the app with.
 *
 * @param {Partial<import('../../src/core/ports/apiSchema').CollectionItem>} [overrides]
 * @returns {{kind: 'collectionItem', body: import('../../src/core/ports/apiSchema').CollectionItem}}
 */
export function buildItemRecord(overrides) {
    return {kind: 'collectionItem', body: buildItem(overrides)};
}
