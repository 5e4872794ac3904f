import {closest, distance} from 'fastest-levenshtein';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import {SEARCH_GROUP_TITLES} from './entries.js';
import {tokenizeQuery, tokenizeText} from './terms.js';

/** @typedef {import('./searchIndex').SearchIndex} SearchIndex */
/** @typedef {{entry: import('./entries').SearchEntry, terms: string[]}} SearchResult `terms` are the ones to highlight. */
/** @typedef {{key: keyof typeof SEARCH_GROUP_TITLES, title: string, results: SearchResult[]}} SearchGroup */

const TITLE_BOOST = 8;
const TITLE_START_BOOST = 4;
const LEGENDS_BOOST = 0.5;

/** For a query of several words that is one whole tag, such as "strike first". */
const TAG_PHRASE_BOOST = 8;

/** A shorter query starts a keyword or weapon of too many entries, so it is matched against titles only. */
const MIN_TAG_QUERY_LENGTH = 3;

/** Edits allowed per character of a term. */
const TYPO_TOLERANCE = 0.25;
const NEAREST_TOLERANCE = 0.45;
const MAX_TYPOS_PER_TERM = 2;

/** Each fuzzy term traverses much of the index, so their number bounds the duration of a keystroke. */
const MAX_FUZZY_TERM_COUNT = 2;

function findMatches(index, terms, {grandAlliance, group}, searchOptions) {
    const {engine, entries, normalizedTitles, entryIdsByNormalizedTag} = index;
    const normalizedQuery = terms.join(' ');
    const phraseEntryIds = terms.length > 1 ? entryIdsByNormalizedTag.get(normalizedQuery) : undefined;

    function passesFilters({id}) {
        const entry = entries[id];
        const isOtherAlliance = grandAlliance && entry.grandAlliance && entry.grandAlliance !== grandAlliance;
        return !isOtherAlliance && (!group || entry.group === group);
    }

    function getEntryBoost(id) {
        return (
            (entries[id].isLegends ? LEGENDS_BOOST : 1) *
            (phraseEntryIds?.has(id) ? TAG_PHRASE_BOOST : 1) *
            (normalizedTitles[id].startsWith(normalizedQuery) ? TITLE_START_BOOST : 1)
        );
    }

    const matches = engine.search(normalizedQuery, {
        combineWith: 'AND',
        prefix: true,
        fields: normalizedQuery.length < MIN_TAG_QUERY_LENGTH ? ['title'] : ['title', 'tags'],
        boost: {title: TITLE_BOOST},
        filter: passesFilters,
        ...searchOptions,
    });
    // MiniSearch's `boostDocument` would run for every candidate of every term, rather than once per match.
    for (const match of matches) {
        match.score *= getEntryBoost(match.id);
    }
    return matches.sort((first, second) => second.score - first.score);
}

function listWordsWithSameInitial(index, term) {
    return [...(index.titleWordsByInitial.get(term[0]) ?? [])];
}

function findExactResults(index, terms, filters) {
    return findMatches(index, terms, filters).map(({id}) => ({entry: index.entries[id], terms}));
}

function findFuzzyResults(index, terms, filters) {
    const isKnownTerm = (term) => listWordsWithSameInitial(index, term).some((word) => word.startsWith(term));
    const unknownTerms = terms.filter((term) => !isKnownTerm(term));
    const fuzzyTerms = (unknownTerms.length > 0 ? unknownTerms : terms).slice(-MAX_FUZZY_TERM_COUNT);
    const searchOptions = {fuzzy: (term) => fuzzyTerms.includes(term) && TYPO_TOLERANCE, maxFuzzy: MAX_TYPOS_PER_TERM};
    return findMatches(index, terms, filters, searchOptions).map((match) => ({
        entry: index.entries[match.id],
        terms: match.terms,
    }));
}

/** Tries the terms as typed, then as one word ("lamp wright"), then with typos. */
function findResults(index, terms, filters) {
    const exactResults = findExactResults(index, terms, filters);
    if (exactResults.length > 0) {
        return exactResults;
    }
    const compoundResults = findExactResults(index, [terms.join('')], filters);
    return compoundResults.length > 0 ? compoundResults : findFuzzyResults(index, terms, filters);
}

function containsTerm(text, term) {
    return tokenizeText(text).some((word) => word.startsWith(term));
}

/** Returns 0 for a title that equals the query, 1 for one that contains a term, and 2 for a match by tag alone. */
function rankResult(index, {entry, terms}) {
    if (index.normalizedTitles[entry.id] === terms.join(' ')) {
        return 0;
    }
    return terms.some((term) => containsTerm(entry.title, term)) ? 1 : 2;
}

/**
 * Searches the rules by the starts of words. Typos are tolerated when nothing matches as typed.
 *
 * @param {SearchIndex} index
 * @param {string} query
 * @param {{grandAlliance?: string | null, group?: string | null}} [filters] An entry without an alliance passes any.
 * @returns {SearchGroup[]} Without empty groups. A group whose best result has the query as its title comes first.
 */
export function searchRules(index, query, filters = {}) {
    const resultsByGroup = groupBy(findResults(index, tokenizeQuery(query), filters), (result) => result.entry.group);
    const groups = Object.entries(SEARCH_GROUP_TITLES)
        .filter(([key]) => key in resultsByGroup)
        .map(([key, title]) => ({key, title, results: resultsByGroup[key]}));
    return sortBy(groups, ({results}) => rankResult(index, results[0]));
}

/**
 * Finds the title nearest to a query that has no results.
 *
 * @param {SearchIndex} index
 * @param {string} query
 * @returns {string | null}
 */
export function findNearestTitle(index, query) {
    const nearestWords = tokenizeQuery(query).flatMap((term) => {
        const word = closest(term, listWordsWithSameInitial(index, term));
        return word && distance(term, word) <= term.length * NEAREST_TOLERANCE ? word : [];
    });
    const [match] = findMatches(index, nearestWords, {}, {combineWith: 'OR', prefix: false, fields: ['title']});
    return match ? index.entries[match.id].title : null;
}

/**
 * Returns the tags that explain a result: one that has every term, or else one for each term that its title lacks.
 *
 * @param {SearchResult} result
 * @returns {string[]}
 */
export function listMatchedTags({entry: {title, detail, tags = []}, terms}) {
    const completeTag = tags.find((tag) => terms.every((term) => containsTerm(tag, term)));
    const matchedTags = terms
        .filter((term) => !containsTerm(`${title} ${detail}`, term))
        .flatMap((term) => completeTag ?? tags.find((tag) => containsTerm(tag, term)) ?? []);
    return [...new Set(matchedTags)];
}
