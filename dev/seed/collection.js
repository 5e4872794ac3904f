import times from 'lodash/times.js';
import uniqBy from 'lodash/uniqBy.js';
import {resolveList} from '../../src/core/armyLists/index.js';
import {
    calculateListCoverage,
    createItem,
    createMissingItems,
    createOwnershipLookup,
    listMiniatures,
    STAGES,
} from '../../src/core/collection/index.js';
import {createFactionRules} from '../../src/core/rules/index.js';

/** @typedef {import('../../src/core/ports/apiSchema').CollectionItem} CollectionItem */
/** @typedef {import('../../src/core/ports/apiSchema').RulesSnapshot} RulesSnapshot */

/** A nearly finished army, one in progress and a new project. */
const STAGES_BY_ARMY = [
    ['battleReady', 'battleReady', 'battleReady', 'painted', 'primed', 'battleReady', 'assembled', 'based', 'sprue'],
    ['battleReady', 'battleReady', 'based', 'painted', 'assembled', 'battleReady', 'primed', 'sprue'],
    ['painted', 'primed', 'assembled', 'sprue', 'battleReady', 'based', 'sprue', 'battleReady'],
];

function createListItems(snapshot, list) {
    const resolvedList = resolveList(list, createFactionRules(snapshot, list.factionId));
    return createMissingItems(resolvedList, calculateListCoverage(resolvedList, createOwnershipLookup([], null)));
}

/**
 * Returns the miniatures of the first three factions in `lists`. Each of those lists lacks its last unit.
 *
 * @param {RulesSnapshot} snapshot
 * @param {import('../../src/core/ports/apiSchema').ArmyList[]} lists
 * @returns {CollectionItem[]}
 */
export function createSeedCollection(snapshot, lists) {
    return uniqBy(lists, 'factionId')
        .slice(0, STAGES_BY_ARMY.length)
        .flatMap((list, armyIndex) => {
            const stages = STAGES_BY_ARMY[armyIndex];
            return createListItems(snapshot, list)
                .slice(0, -1)
                .map((item, index) => ({...item, stage: stages[index % stages.length]}));
        });
}

/**
 * Returns `itemCount` items that cycle through every miniature of every faction.
 *
 * @param {RulesSnapshot} snapshot
 * @param {number} itemCount
 * @returns {CollectionItem[]}
 */
export function generateCollection(snapshot, itemCount) {
    const items = snapshot.factions.flatMap(({id: factionId, name: factionName}) =>
        listMiniatures(createFactionRules(snapshot, factionId)).map((miniature) =>
            createItem({...miniature, factionId, factionName, quantity: miniature.warscroll.modelCount}),
        ),
    );
    return times(itemCount, (index) => ({...items[index % items.length], stage: STAGES[index % STAGES.length]}));
}
