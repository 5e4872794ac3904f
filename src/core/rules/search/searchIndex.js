import chunk from 'lodash/chunk.js';
import memoize from 'lodash/memoize.js';
import MiniSearch from 'minisearch';
import {listFactionEntries, listSharedEntries} from './entries.js';
import {listReferenceEntries} from './referenceEntries.js';
import {tokenizeText} from './terms.js';

/**
 * @typedef {object} SearchIndex
 * @property {MiniSearch} engine
 * @property {import('./entries').SearchEntry[]} entries An entry's id is its index.
 * @property {string[]} normalizedTitles In the order of `entries`.
 * @property {Map<string, Set<string>>} titleWordsByInitial
 * @property {Map<string, Set<number>>} entryIdsByNormalizedTag
 */

/** Entries indexed between two yields to the event loop. One chunk takes less than a frame. */
const CHUNK_SIZE = 50;

function addToSet(setsByKey, key, value) {
    setsByKey.set(key, (setsByKey.get(key) ?? new Set()).add(value));
}

/**
 * Builds the search index one faction at a time, in chunks, so that input is handled meanwhile.
 *
 * @param {object} source
 * @param {import('../../ports/apiSchema').RulesSnapshot} source.sharedRules Needs no factions.
 * @param {string[]} source.factionIds
 * @param {(factionId: string) => Promise<import('../factionRules').FactionRules>} source.loadFactionRules
 * @returns {Promise<SearchIndex>}
 */
export async function buildSearchIndex({sharedRules, factionIds, loadFactionRules}) {
    const entries = [];
    const normalizedTitles = [];
    const titleWordsByInitial = new Map();
    const entryIdsByNormalizedTag = new Map();
    const normalizeTag = memoize((tag) => tokenizeText(tag).join(' '));
    const engine = new MiniSearch({fields: ['title', 'tags'], tokenize: tokenizeText, processTerm: (term) => term});

    function addToLookupTables({id, title, tags = []}) {
        const words = tokenizeText(title);
        normalizedTitles.push(words.join(' '));
        words.forEach((word) => addToSet(titleWordsByInitial, word[0], word));
        tags.forEach((tag) => addToSet(entryIdsByNormalizedTag, normalizeTag(tag), id));
    }

    async function addEntries(newEntries) {
        for (const chunkEntries of chunk(newEntries, CHUNK_SIZE)) {
            const documents = chunkEntries.map((entry, index) => ({...entry, id: entries.length + index}));
            // `addAllAsync` yields to the event loop before it indexes.
            await engine.addAllAsync(documents, {chunkSize: documents.length});
            entries.push(...documents);
            documents.forEach(addToLookupTables);
        }
    }

    for (const factionId of factionIds) {
        await addEntries(listFactionEntries(await loadFactionRules(factionId)));
    }
    await addEntries(listSharedEntries(sharedRules, factionIds[0]));
    await addEntries(listReferenceEntries(sharedRules));
    return {engine, entries, normalizedTitles, titleWordsByInitial, entryIdsByNormalizedTag};
}
