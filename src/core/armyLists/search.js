import {closest, distance} from 'fastest-levenshtein';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import {createTextFilter, normalizeName} from '../text/index.js';

const MAX_TYPO_FRACTION = 0.4;

const SORT_KEYS = {
    recent: () => 0,
    name: (summary) => normalizeName(summary.name),
    faction: (summary) => summary.factionName,
    points: (summary) => -summary.totalPoints,
};

/**
 * Returns the summaries whose name, faction or army matches `query`, in `sortOrder`.
 *
 * @template {import('./summary.js').ListSummary} Summary
 * @param {Summary[]} summaries Most recently edited first, which also breaks ties.
 * @param {string} query
 * @param {keyof typeof SORT_KEYS} [sortOrder]
 * @returns {Summary[]}
 */
export function searchListSummaries(summaries, query, sortOrder = 'recent') {
    const matchesQuery = createTextFilter(query);
    const matches = summaries.filter(({name, factionName, armyOfRenownName}) =>
        matchesQuery(`${name} ${factionName} ${armyOfRenownName ?? ''}`),
    );
    return sortBy(matches, SORT_KEYS[sortOrder]);
}

/**
 * Finds the name that a query without results most probably meant.
 *
 * @param {string} query
 * @param {string[]} names
 * @returns {string | undefined}
 */
export function suggestName(query, names) {
    const normalizedQuery = normalizeName(query);
    const countTypos = (name) =>
        sumBy(normalizedQuery.split(' '), (word) => distance(word, closest(word, normalizeName(name).split(' '))));
    const nearestName = minBy(names, countTypos);
    return nearestName && countTypos(nearestName) <= normalizedQuery.length * MAX_TYPO_FRACTION
        ? nearestName
        : undefined;
}
