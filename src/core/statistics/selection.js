import {startOfDay} from 'date-fns/startOfDay';
import {startOfYear} from 'date-fns/startOfYear';
import {subDays} from 'date-fns/subDays';
import {subMonths} from 'date-fns/subMonths';
import {getRowKey} from './breakdowns.js';

/** @typedef {import('../games/history.js').Summary & {updatedAt: string}} CountedGame */

/**
 * A period, and the key of one breakdown row per dimension. An undefined value accepts every game.
 *
 * @typedef {{period?: keyof typeof PERIODS} & Partial<Record<import('./breakdowns.js').Dimension, string>>} Filters
 */

/** The periods by which games can be filtered. Each starts at the beginning of a local day. */
export const PERIODS = {
    last30Days: {name: 'Last 30 days', getStart: (now) => subDays(now, 30)},
    last3Months: {name: 'Last 3 months', getStart: (now) => subMonths(now, 3)},
    last12Months: {name: 'Last 12 months', getStart: (now) => subMonths(now, 12)},
    thisYear: {name: 'This year', getStart: startOfYear},
};

function compareStrings(first, second) {
    return Number(first > second) - Number(first < second);
}

/** Past games of one day can share `startedAt`, and then follow the order in which they were entered. */
function compareChronologically(first, second) {
    return (
        compareStrings(first.startedAt, second.startedAt) ||
        compareStrings(first.updatedAt, second.updatedAt) ||
        compareStrings(first.id, second.id)
    );
}

/**
 * Returns the games that count, oldest first: those that are finished, not deleted and not a conflict copy.
 *
 * @param {Array<CountedGame & {deleted?: boolean}>} summaries In any order.
 * @param {{id: string, name: string}[]} [lists] A game whose list is among these takes the list's current name.
 * @returns {CountedGame[]}
 */
export function selectCountedGames(summaries, lists = []) {
    const listNamesById = new Map(lists.map(({id, name}) => [id, name]));

    return summaries
        .filter(({status, deleted, conflictOf}) => status === 'finished' && !deleted && !conflictOf)
        .map((game) => {
            const listName = listNamesById.get(game.listId) ?? game.listName;
            return listName === game.listName ? game : {...game, listName};
        })
        .sort(compareChronologically);
}

/**
 * Returns the games that pass every filter.
 *
 * @param {CountedGame[]} games
 * @param {Filters} filters
 * @param {import('../sync/records.js').Environment} environment
 * @returns {CountedGame[]}
 */
export function applyFilters(games, {period, ...keysByDimension}, {getTimestamp}) {
    const periodStart = period ? startOfDay(PERIODS[period].getStart(getTimestamp())).toISOString() : '';
    const requiredKeys = Object.entries(keysByDimension).filter(([, key]) => key !== undefined);

    return games.filter(
        (game) =>
            game.startedAt >= periodStart &&
            requiredKeys.every(([dimension, key]) => getRowKey(game, dimension) === key),
    );
}
