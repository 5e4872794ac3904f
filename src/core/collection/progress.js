import orderBy from 'lodash/orderBy.js';
import sortBy from 'lodash/sortBy.js';
import sum from 'lodash/sum.js';
import {createTextFilter} from '../text/index.js';
import {STAGES} from './stages.js';

/** @typedef {import('./items.js').ItemSummary} ItemSummary */
/** @typedef {import('./stages.js').CollectionStage} CollectionStage */
/** @typedef {{query: string, stage: CollectionStage | null}} ItemFilter */

/**
 * @typedef {object} Progress
 * @property {Record<CollectionStage, number>} modelCountsByStage
 * @property {number} modelCount
 * @property {number} battleReadyPercentage Rounded down, so that 100 means every model.
 */

/** @typedef {{factionId: string, factionName: string, items: ItemSummary[], progress: Progress}} FactionGroup */

/**
 * Counts the models at each stage, without conflict copies.
 *
 * @param {ItemSummary[]} items
 * @returns {Progress}
 */
export function calculateProgress(items) {
    const modelCountsByStage = Object.fromEntries(STAGES.map((stage) => [stage, 0]));
    for (const item of items) {
        if (!item.conflictOf) {
            modelCountsByStage[item.stage] += item.quantity;
        }
    }
    const modelCount = sum(Object.values(modelCountsByStage));
    const battleReadyPercentage = modelCount > 0 ? Math.floor((100 * modelCountsByStage.battleReady) / modelCount) : 0;
    return {modelCountsByStage, modelCount, battleReadyPercentage};
}

/**
 * Groups items by faction, starting with the faction that has the most models.
 *
 * @param {ItemSummary[]} items
 * @returns {FactionGroup[]}
 */
export function groupItemsByFaction(items) {
    const itemsByFactionId = new Map();
    for (const item of items) {
        if (!itemsByFactionId.has(item.factionId)) {
            itemsByFactionId.set(item.factionId, []);
        }
        itemsByFactionId.get(item.factionId).push(item);
    }
    const groups = [...itemsByFactionId].map(([factionId, factionItems]) => ({
        factionId,
        factionName: factionItems[0].factionName,
        items: factionItems,
        progress: calculateProgress(factionItems),
    }));
    return orderBy(groups, ['progress.modelCount', 'factionName'], ['desc', 'asc']);
}

/**
 * Returns the items that pass `filter`, by name. The order ignores the stage, so advancing an item does not move it.
 *
 * @param {ItemSummary[]} items
 * @param {ItemFilter} filter `query` applies to the names of the item and its faction.
 * @returns {ItemSummary[]}
 */
export function searchItems(items, {query, stage}) {
    const matchesQuery = createTextFilter(query);
    const matches = items.filter(
        (item) => (!stage || item.stage === stage) && matchesQuery(`${item.name} ${item.factionName}`),
    );
    return sortBy(matches, [(item) => item.name.toLowerCase(), 'id']);
}
