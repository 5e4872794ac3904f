import chunk from 'lodash/chunk.js';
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
 */

/** Entries indexed between two yields to the event loop. One chunk takes less than a frame. */
const CHUNK_SIZE = 50;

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
    const engine = new MiniSearch({fields: ['title', 'tags'], tokenize: tokenizeText, processTerm: (term) => term});

    function addTitle({title}) {
        const words = tokenizeText(title);
        normalizedTitles.push(words.join(' '));
        words.forEach((word) =>
            titleWordsByInitial.set(word[0], (titleWordsByInitial.get(word[0]) ?? new Set()).add(word)),
        );
    }

    async function addEntries(newEntries) {
        for (const chunkEntries of chunk(newEntries, CHUNK_SIZE)) {
            const documents = chunkEntries.map((entry, index) => ({...entry, id: entries.length + index}));
            // `addAllAsync` yields to the event loop before it indexes.
            await engine.addAllAsync(documents, {chunkSize: documents.length});
            entries.push(...documents);
            documents.forEach(addTitle);
        }
    }

    for (const factionId of factionIds) {
        await addEntries(listFactionEntries(await loadFactionRules(factionId)));
    }
    await addEntries(listSharedEntries(sharedRules, factionIds[0]));
    await addEntries(listReferenceEntries(sharedRules));
    return {engine, entries, normalizedTitles, titleWordsByInitial};
}
