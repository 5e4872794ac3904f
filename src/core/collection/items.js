import isMatch from 'lodash/isMatch.js';
import {getNextStage, STAGES} from './stages.js';

/** @typedef {import('../ports/apiSchema').CollectionItem} CollectionItem */
/** @typedef {CollectionItem & {id: string, conflictOf: string | null}} ItemSummary */

export const MAX_ITEM_QUANTITY = 999;
export const MAX_ITEM_NAME_LENGTH = 80;

/**
 * Returns an item whose models are at the first stage.
 *
 * @param {Pick<CollectionItem, 'warscrollId' | 'name' | 'factionId' | 'factionName' | 'quantity'>} fields
 * @returns {CollectionItem}
 */
export function createItem({warscrollId, name, factionId, factionName, quantity}) {
    return {warscrollId, name, factionId, factionName, quantity, stage: STAGES[0], photoUri: null};
}

/**
 * Returns an item's summary, which is its whole body. The server stores bodies unchecked.
 *
 * @param {CollectionItem} item
 * @returns {CollectionItem}
 * @throws {TypeError} When this version of the app cannot count the item.
 */
export function summarizeItem(item) {
    const {name, quantity, stage} = item;
    if (typeof name !== 'string' || !Number.isInteger(quantity) || quantity < 0 || !STAGES.includes(stage)) {
        throw new TypeError(`invalid collection item: ${JSON.stringify({name, quantity, stage})}`);
    }
    return item;
}

/**
 * Moves all of an item's models to the next stage.
 *
 * @param {CollectionItem} item
 * @returns {CollectionItem} The same object when the item is at the last stage.
 */
export function advanceItem(item) {
    const stage = getNextStage(item.stage);
    return stage ? {...item, stage} : item;
}

/**
 * Applies `changes`. A change of stage that applies to only some of the models splits the item.
 *
 * @param {CollectionItem} item
 * @param {Partial<CollectionItem>} changes
 * @param {number} [movedCount] The number of models that take `changes.stage`. The default is all.
 * @returns {{item: CollectionItem, remainder: CollectionItem | null}} `remainder` has the models that did not move.
 */
export function reviseItem(item, changes, movedCount = Infinity) {
    const revisedItem = isMatch(item, changes) ? item : {...item, ...changes};
    if (revisedItem.stage === item.stage || movedCount >= revisedItem.quantity) {
        return {item: revisedItem, remainder: null};
    }
    return {
        item: {...revisedItem, quantity: movedCount},
        remainder: {...revisedItem, stage: item.stage, quantity: revisedItem.quantity - movedCount},
    };
}

/**
 * Combines two items of the same miniature and stage.
 *
 * @param {CollectionItem} item
 * @param {CollectionItem} otherItem
 * @returns {CollectionItem | null} Null when they differ, or when one item cannot hold their photos or models.
 */
export function mergeItems(item, otherItem) {
    const isSameKind = ['warscrollId', 'name', 'factionId', 'stage'].every((field) => item[field] === otherItem[field]);
    const hasTwoPhotos = item.photoUri && otherItem.photoUri && item.photoUri !== otherItem.photoUri;
    const quantity = item.quantity + otherItem.quantity;
    if (!isSameKind || hasTwoPhotos || quantity > MAX_ITEM_QUANTITY) {
        return null;
    }
    return {...item, quantity, photoUri: item.photoUri ?? otherItem.photoUri};
}

/**
 * Finds another item that `item` can be merged with. Conflict copies are never merged.
 *
 * @param {ItemSummary} item
 * @param {ItemSummary[]} items
 * @returns {ItemSummary | undefined}
 */
export function findMergeableItem(item, items) {
    return items.find(
        (other) => other.id !== item.id && !item.conflictOf && !other.conflictOf && mergeItems(item, other),
    );
}
