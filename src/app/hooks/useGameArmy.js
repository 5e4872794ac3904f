import {useMemo} from 'react';
import {resolveList} from 'core/armyLists';
import {createRoster, getSideSetup} from 'core/games';
import {useFactionRules} from './useRules';

/**
 * @typedef {object} GameArmyQuery
 * @property {import('core/armyLists/resolveList').ResolvedList | null} resolvedList Null without a list, or until it loads.
 * @property {import('core/games/roster').RosterUnit[]} roster
 * @property {boolean} isPending
 * @property {boolean} isError
 * @property {() => void} refetch
 */

/**
 * Loads the list that a side plays in a game.
 *
 * @param {import('core/ports/apiSchema').Game} game
 * @param {import('core/games/sides').Side} side
 * @returns {GameArmyQuery}
 */
export function useGameArmy(game, side) {
    const {list} = getSideSetup(game, side);
    const {data: factionRules, isPending, isError, refetch} = useFactionRules(list?.factionId);
    const army = useMemo(() => {
        const resolvedList = list && factionRules !== undefined ? resolveList(list, factionRules) : null;
        return {resolvedList, roster: resolvedList ? createRoster(resolvedList) : []};
    }, [list, factionRules]);

    return {...army, isPending: Boolean(list) && isPending, isError, refetch};
}
