import mapValues from 'lodash/mapValues.js';
import {UNSPECIFIED_KEY} from './breakdowns.js';
import {groupItems} from './grouping.js';
import {tallyGames} from './tally.js';

/** @typedef {import('./tally.js').Tally & {key: string, name: string}} DecisionRow */
/** @typedef {Record<keyof typeof DECISIONS, DecisionRow[]>} Decisions */

function classifyTurnOrder({firstSides}) {
    return {me: 'first', opponent: 'second'}[firstSides[0]] ?? UNSPECIFIED_KEY;
}

function classifyInitiative({me: {seizedRounds, declinedRounds}}) {
    if (seizedRounds.length > 0) {
        return declinedRounds.length > 0 ? 'both' : 'seized';
    }
    return declinedRounds.length > 0 ? 'declined' : UNSPECIFIED_KEY;
}

function classifyDrops({me, opponent}) {
    if (me.dropCount === null || opponent.dropCount === null) {
        return UNSPECIFIED_KEY;
    }
    if (me.dropCount === opponent.dropCount) {
        return 'equal';
    }
    return me.dropCount < opponent.dropCount ? 'fewer' : 'more';
}

const DECISIONS = {
    turnOrder: {
        classifyGame: classifyTurnOrder,
        namesByKey: {first: 'Going first', second: 'Going second', [UNSPECIFIED_KEY]: 'First turn not recorded'},
    },
    initiative: {
        classifyGame: classifyInitiative,
        namesByKey: {
            seized: 'After seizing',
            declined: 'After declining',
            both: 'After doing both',
            [UNSPECIFIED_KEY]: 'No chance to seize',
        },
    },
    drops: {
        classifyGame: classifyDrops,
        namesByKey: {
            fewer: 'Fewer drops',
            equal: 'Equal drops',
            more: 'More drops',
            [UNSPECIFIED_KEY]: 'Drops not recorded',
        },
    },
};

/**
 * Partitions games by who went first in round 1, by what the player did with the chance to seize the initiative, and
 * by how the drops compared. Rows have a fixed order, and a row without games is omitted.
 *
 * @param {import('./selection.js').CountedGame[]} games
 * @returns {Decisions}
 */
export function calculateDecisions(games) {
    return mapValues(DECISIONS, ({classifyGame, namesByKey}) => {
        const gamesByKey = groupItems(games, classifyGame);
        return Object.entries(namesByKey)
            .filter(([key]) => gamesByKey.has(key))
            .map(([key, name]) => ({key, name, ...tallyGames(gamesByKey.get(key))}));
    });
}
