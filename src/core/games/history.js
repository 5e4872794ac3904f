import {distance} from 'fastest-levenshtein';
import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import minBy from 'lodash/minBy.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import {formatCount, joinDetails, normalizeName} from '../text/index.js';

/** @typedef {import('./summary.js').GameSummary & {id: string, conflictOf: string | null}} Summary */

/**
 * Summary fields with the value that each must have. An undefined value accepts any.
 *
 * @typedef {Partial<Pick<Summary, 'result' | 'seasonId' | 'myFactionId' | 'opponentFactionId'>>} GameFilters
 */

const SEARCHED_FIELDS = ['opponentName', 'opponentFaction', 'myFaction', 'battleplan', 'eventName', 'listName'];

function compareByStart(first, second) {
    return Number(first.startedAt < second.startedAt) - Number(first.startedAt > second.startedAt);
}

/** Thousands of games share a few dozen names, so the matcher tests each name once. */
function createWordMatcher(word) {
    const resultsByName = new Map([[null, false]]);
    return (name) => {
        if (!resultsByName.has(name)) {
            resultsByName.set(name, normalizeName(name).includes(word));
        }
        return resultsByName.get(name);
    };
}

function getMonthKey({startedAt}) {
    const date = new Date(startedAt);
    return `${date.getFullYear()}-${date.getMonth() + 1}`;
}

/**
 * Returns the game to resume: the most recently edited one in progress that is not a conflict copy.
 *
 * @param {Summary[]} summaries Most recently edited first.
 * @returns {Summary | null}
 */
export function findGameInProgress(summaries) {
    return summaries.find((summary) => summary.status === 'inProgress' && !summary.conflictOf) ?? null;
}

/**
 * Returns the game for Home: the one to resume, or else the one played last.
 *
 * @param {Summary[]} summaries Most recently edited first.
 * @returns {Summary | null}
 */
export function findLatestGame(summaries) {
    return (
        findGameInProgress(summaries) ?? summaries.filter(({conflictOf}) => !conflictOf).sort(compareByStart)[0] ?? null
    );
}

/**
 * Returns the games that match `filters` and whose names contain every word of `query`.
 *
 * @param {Summary[]} summaries
 * @param {string} query
 * @param {GameFilters} filters
 * @returns {Summary[]}
 */
export function filterGames(summaries, query, filters) {
    const requiredEntries = Object.entries(filters).filter(([, value]) => value !== undefined);
    const wordMatchers = normalizeName(query).split(' ').filter(Boolean).map(createWordMatcher);

    return summaries.filter(
        (summary) =>
            requiredEntries.every(([field, value]) => summary[field] === value) &&
            wordMatchers.every((matchesWord) => SEARCHED_FIELDS.some((field) => matchesWord(summary[field]))),
    );
}

/**
 * Returns the searchable name that is closest to a misspelt `query`.
 *
 * @param {Summary[]} summaries
 * @param {string} query
 * @returns {string | null} Null when no name is within two edits of it, or one is the same.
 */
export function suggestGameQuery(summaries, query) {
    const normalizedQuery = normalizeName(query);
    const names = uniq(SEARCHED_FIELDS.flatMap((field) => listRecentValues(summaries, field)));
    const measureDistance = (name) => distance(normalizeName(name), normalizedQuery);
    const closestName = minBy(
        names.flatMap((name) => [name, ...name.split(' ')]),
        measureDistance,
    );
    return normalizedQuery && closestName && [1, 2].includes(measureDistance(closestName)) ? closestName : null;
}

/**
 * Groups games by the local month in which they started, latest first.
 *
 * @param {Summary[]} summaries
 * @returns {{key: string, games: Summary[]}[]}
 */
export function groupGamesByMonth(summaries) {
    const gamesByMonth = groupBy([...summaries].sort(compareByStart), getMonthKey);
    return Object.entries(gamesByMonth).map(([key, games]) => ({key, games}));
}

/**
 * Returns a record such as "2 wins · 1 loss". Conflict copies do not count.
 *
 * @param {Summary[]} summaries
 * @returns {string}
 */
export function describeResults(summaries) {
    const {win, draw, loss} = countBy(summaries, ({result, conflictOf}) => (conflictOf ? null : result));
    return joinDetails([
        win && formatCount(win, 'win'),
        draw && formatCount(draw, 'draw'),
        loss && formatCount(loss, 'loss', 'losses'),
    ]);
}

/**
 * Returns the distinct non-empty values of a field, most recent first. Spellings that differ in case are one value.
 *
 * @param {Summary[]} summaries Most recently edited first.
 * @param {keyof Summary} field Holds a string or an array of strings.
 * @returns {string[]}
 */
export function listRecentValues(summaries, field) {
    return uniqBy(uniq(summaries.flatMap((summary) => summary[field])).filter(Boolean), normalizeName);
}
