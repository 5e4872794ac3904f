import {buildSearchIndex, createFactionRules} from '../../src/core/rules/index.js';

/**
 * Builds the search index of a whole snapshot that is already parsed.
 *
 * @param {import('../../src/core/ports/apiSchema').RulesSnapshot} snapshot
 * @returns {Promise<import('../../src/core/rules/search/searchIndex').SearchIndex>}
 */
export function buildSnapshotIndex(snapshot) {
    return buildSearchIndex({
        sharedRules: snapshot,
        factionIds: snapshot.factions.map(({id}) => id),
        loadFactionRules: async (factionId) => createFactionRules(snapshot, factionId),
    });
}
