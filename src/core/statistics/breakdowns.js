import memoize from 'lodash/memoize.js';
import partition from 'lodash/partition.js';
import {normalizeName} from '../text/index.js';
import {groupItems} from './grouping.js';
import {rankTallies, tallyGames} from './tally.js';

/** @typedef {import('./selection.js').CountedGame} CountedGame */
/** @typedef {keyof typeof DIMENSIONS} Dimension */
/** @typedef {import('./tally.js').Tally & {key: string, name: string, factionId: string | null}} BreakdownRow */

/**
 * @typedef {object} FactionGrid
 * @property {BreakdownRow[]} columns The player's factions, most played first.
 * @property {Array<BreakdownRow & {cellsByColumnKey: Map<string, import('./tally.js').Tally>}>} rows The opposing
 *     factions, likewise, with one cell per column.
 */

/** The key of the games that have no value in a dimension, such as those without an event. */
export const UNSPECIFIED_KEY = '';

// Thousands of games share a few dozen names. A name of symbols alone normalises to nothing, and is its own key.
const getNameKey = memoize((name) => normalizeName(name) || name);

const DIMENSIONS = {
    myFaction: {getKey: (game) => game.myFactionId, nameField: 'myFaction', factionField: 'myFactionId'},
    opponentFaction: {
        getKey: (game) => game.opponentFactionId,
        nameField: 'opponentFaction',
        factionField: 'opponentFactionId',
    },
    list: {
        getKey: (game) => game.listId,
        nameField: 'listName',
        factionField: 'myFactionId',
        unspecifiedName: 'No saved list',
    },
    battleplan: {
        getKey: (game) => getNameKey(game.battleplan),
        nameField: 'battleplan',
        unspecifiedName: 'No battleplan',
    },
    opponent: {
        getKey: (game) => getNameKey(game.opponentName),
        nameField: 'opponentName',
        unspecifiedName: 'Unnamed opponents',
    },
    event: {getKey: (game) => getNameKey(game.eventName), nameField: 'eventName', unspecifiedName: 'No event'},
    season: {getKey: (game) => game.seasonId, nameField: 'seasonId', unspecifiedName: 'Open play'},
};

function createRow(dimension, key, games) {
    const {nameField, factionField, unspecifiedName} = DIMENSIONS[dimension];
    if (key === UNSPECIFIED_KEY) {
        return {key, name: unspecifiedName, factionId: null, ...tallyGames(games)};
    }
    const latestGame = games.at(-1);
    const factionId = factionField ? latestGame[factionField] : null;
    return {key, name: latestGame[nameField], factionId, ...tallyGames(games)};
}

/**
 * Returns the key of the row to which `game` belongs.
 *
 * @param {CountedGame} game
 * @param {Dimension} dimension
 * @returns {string}
 */
export function getRowKey(game, dimension) {
    return DIMENSIONS[dimension].getKey(game) ?? UNSPECIFIED_KEY;
}

/**
 * Partitions games by one dimension. A row takes its name from its latest game, so it outlives its list or faction.
 * The row with `UNSPECIFIED_KEY` is last.
 *
 * @param {CountedGame[]} games Oldest first.
 * @param {Dimension} dimension
 * @param {import('./tally.js').Ranking} [ranking]
 * @returns {BreakdownRow[]}
 */
export function calculateBreakdown(games, dimension, ranking = 'best') {
    const gamesByKey = groupItems(games, (game) => getRowKey(game, dimension));
    const rows = [...gamesByKey].map(([key, rowGames]) => createRow(dimension, key, rowGames));
    const [unspecifiedRows, namedRows] = partition(rows, ({key}) => key === UNSPECIFIED_KEY);
    return [...rankTallies(namedRows, ranking), ...unspecifiedRows];
}

/**
 * Tallies each of the player's factions against each opposing faction.
 *
 * @param {CountedGame[]} games Oldest first.
 * @returns {FactionGrid}
 */
export function calculateFactionGrid(games) {
    const columns = calculateBreakdown(games, 'myFaction', 'mostPlayed');
    const gamesByRowKey = groupItems(games, (game) => getRowKey(game, 'opponentFaction'));
    const rows = calculateBreakdown(games, 'opponentFaction', 'mostPlayed').map((row) => {
        const gamesByColumnKey = groupItems(gamesByRowKey.get(row.key), (game) => getRowKey(game, 'myFaction'));
        const cells = columns.map(({key}) => [key, tallyGames(gamesByColumnKey.get(key) ?? [])]);
        return {...row, cellsByColumnKey: new Map(cells)};
    });
    return {columns, rows};
}
