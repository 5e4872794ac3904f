import {useMemo} from 'react';
import {createOwnershipLookup, mergeItems, reviseItem} from 'core/collection';
import {showToast} from 'app/components/feedback/Toast';
import {useRecordActions} from './useRecordActions';
import {useRecordStore, useSummaries} from './useRecords';
import {useServices} from './useServices';

/** @typedef {import('core/ports/apiSchema').CollectionItem} CollectionItem */

/**
 * @typedef {object} CollectionActions Each changes its records in one transaction, and shows a failure to the player.
 * @property {(items: CollectionItem[]) => string[]} addItems Returns the new ids.
 * @property {(id: string, changes: Partial<CollectionItem>, movedCount?: number) => void} reviseItem
 * @property {(id: string, otherId: string) => void} mergeItems
 * @property {(ids: string[]) => void} deleteItems
 * @property {(id: string, sourceUri: string) => void} attachPhoto
 */

const KIND = 'collectionItem';

/**
 * Returns the collection's items, most recently edited first, conflict copies included.
 *
 * @returns {import('core/collection/items').ItemSummary[]}
 */
export function useCollectionItems() {
    return useSummaries(KIND);
}

/**
 * Returns the function that counts the player's models of a unit.
 *
 * @param {import('core/rules/factionRules').FactionRules | null} factionRules
 * @returns {import('core/collection/coverage').OwnershipLookup}
 */
export function useOwnershipLookup(factionRules) {
    const items = useCollectionItems();
    return useMemo(() => createOwnershipLookup(items, factionRules), [items, factionRules]);
}

/**
 * Returns the functions that change the collection.
 *
 * @returns {CollectionActions}
 */
export function useCollectionActions() {
    const {environment, photos} = useServices();
    const {editRecords} = useRecordActions();
    const store = useRecordStore();

    return useMemo(
        () => ({
            addItems(items) {
                const ids = items.map(() => environment.createId());
                editRecords(KIND, ids, () => items);
                return ids;
            },
            reviseItem(id, changes, movedCount) {
                editRecords(KIND, [id, environment.createId()], ([latestItem]) => {
                    const revision = latestItem && reviseItem(latestItem, changes, movedCount);
                    return revision ? [revision.item, revision.remainder] : [null, null];
                });
            },
            mergeItems(id, otherId) {
                editRecords(KIND, [id, otherId], ([item, otherItem]) => {
                    const mergedItem = item && otherItem && mergeItems(item, otherItem);
                    return mergedItem ? [mergedItem, null] : [item, otherItem];
                });
            },
            deleteItems(ids) {
                editRecords(KIND, ids, () => ids.map(() => null));
            },
            attachPhoto(id, sourceUri) {
                photos.attachPhoto(store, id, sourceUri).catch((error) => {
                    console.warn('attachPhoto failed', error);
                    showToast('The photo couldn’t be saved');
                });
            },
        }),
        [editRecords, environment, photos, store],
    );
}
