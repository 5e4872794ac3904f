import sumBy from 'lodash/sumBy.js';
import {createItem} from './items.js';
import {getMiniatureKey, getMiniatureName} from './miniatures.js';

/** @typedef {import('../armyLists/resolveList.js').ResolvedList} ResolvedList */
/** @typedef {import('./items.js').ItemSummary} ItemSummary */
/** @typedef {import('./miniatures.js').UnitReference} UnitReference */
/** @typedef {(unit: UnitReference) => {ownedCount: number, battleReadyCount: number}} OwnershipLookup */

/**
 * Counts of models. The last three add up to the first.
 *
 * @typedef {{requiredCount: number, battleReadyCount: number, unfinishedCount: number, missingCount: number}} CoverageCounts
 */

/** @typedef {UnitReference & CoverageCounts} UnitCoverage */
/** @typedef {CoverageCounts & {units: UnitCoverage[]}} ListCoverage */

const NO_MODELS = {ownedCount: 0, battleReadyCount: 0};

/**
 * Indexes a collection without its conflict copies. Models count whichever faction they are listed under.
 *
 * @param {ItemSummary[]} items
 * @param {import('./miniatures.js').FactionRules | null} factionRules The rules of the units that will be looked up.
 * @returns {OwnershipLookup}
 */
export function createOwnershipLookup(items, factionRules) {
    const countsByKey = new Map();
    for (const item of items) {
        if (!item.conflictOf) {
            const key = getMiniatureKey(item, factionRules);
            const {ownedCount, battleReadyCount} = countsByKey.get(key) ?? NO_MODELS;
            countsByKey.set(key, {
                ownedCount: ownedCount + item.quantity,
                battleReadyCount: battleReadyCount + (item.stage === 'battleReady' ? item.quantity : 0),
            });
        }
    }
    return (unit) => countsByKey.get(getMiniatureKey(unit, factionRules)) ?? NO_MODELS;
}

/** Units that use the same miniatures form one requirement, so no model is counted for two of them. */
function listRequirements({fieldedUnits, factionRules}) {
    const requirementsByKey = new Map();
    for (const unit of fieldedUnits) {
        const key = getMiniatureKey(unit, factionRules);
        requirementsByKey.set(key, {
            warscrollId: unit.warscrollId,
            name: getMiniatureName(unit, factionRules),
            requiredCount: unit.size + (requirementsByKey.get(key)?.requiredCount ?? 0),
        });
    }
    return [...requirementsByKey.values()];
}

function calculateUnitCoverage(requirement, ownership) {
    const {requiredCount} = requirement;
    const ownedCount = Math.min(ownership.ownedCount, requiredCount);
    const battleReadyCount = Math.min(ownership.battleReadyCount, requiredCount);
    return {
        ...requirement,
        battleReadyCount,
        unfinishedCount: ownedCount - battleReadyCount,
        missingCount: requiredCount - ownedCount,
    };
}

/**
 * Compares the models of a list's units, Regiments of Renown included, with a collection.
 *
 * @param {ResolvedList} resolvedList
 * @param {OwnershipLookup} getOwnership
 * @returns {ListCoverage}
 */
export function calculateListCoverage(resolvedList, getOwnership) {
    const units = listRequirements(resolvedList).map((unit) => calculateUnitCoverage(unit, getOwnership(unit)));
    return {
        units,
        requiredCount: sumBy(units, 'requiredCount'),
        battleReadyCount: sumBy(units, 'battleReadyCount'),
        unfinishedCount: sumBy(units, 'unfinishedCount'),
        missingCount: sumBy(units, 'missingCount'),
    };
}

/**
 * Returns the items that a collection needs for a list to have no missing models.
 *
 * @param {ResolvedList} resolvedList
 * @param {ListCoverage} coverage
 * @returns {import('./items.js').CollectionItem[]}
 */
export function createMissingItems({list, factionName}, coverage) {
    return coverage.units
        .filter(({missingCount}) => missingCount > 0)
        .map(({warscrollId, name, missingCount}) =>
            createItem({warscrollId, name, factionId: list.factionId, factionName, quantity: missingCount}),
        );
}
