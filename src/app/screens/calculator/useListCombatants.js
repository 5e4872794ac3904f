import {useMemo} from 'react';
import {resolveList} from 'core/armyLists';
import {createCombatants, removeIdenticalCombatants} from 'core/damage';
import {useFactionRules, useRecord} from 'app/hooks';

/**
 * Loads the distinct units of a saved list.
 *
 * @param {{id: string, factionId: string} | undefined} summary
 * @returns {{combatants: import('core/damage/combatants').Combatant[], isPending: boolean, isError: boolean, refetch: () => void}}
 */
export function useListCombatants(summary) {
    const recordQuery = useRecord(summary?.id);
    const rulesQuery = useFactionRules(summary?.factionId);
    const list = recordQuery.data?.body;
    const rules = rulesQuery.data;
    const combatants = useMemo(
        () => (list && rules ? removeIdenticalCombatants(createCombatants(resolveList(list, rules))) : []),
        [list, rules],
    );

    return {
        combatants,
        isPending: recordQuery.isPending || rulesQuery.isPending,
        isError: recordQuery.isError || rulesQuery.isError,
        refetch: () => [recordQuery, rulesQuery].forEach((query) => query.refetch()),
    };
}
