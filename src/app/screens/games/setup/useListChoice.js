import {useCallback} from 'react';
import {showToast} from 'app/components';
import {useRecordStore, useServices} from 'app/hooks';
import {setSideList} from 'core/games';

/**
 * Returns a function that gives a side a saved list, by `listId`, or an imported one, as `list`.
 *
 * @param {import('./GameSetupForm').SetupProps['onChange']} onChange
 * @returns {(side: import('core/games/sides').Side, choice: {listId?: string, list?: object}) => Promise<void>}
 */
export function useListChoice(onChange) {
    const {rules} = useServices();
    const store = useRecordStore();

    return useCallback(
        async (side, choice) => {
            try {
                const list = choice.list ?? (await store.openRecord(choice.listId)).body;
                const factionRules = await rules.loadFactionRules(list.factionId);
                onChange((setup) => setSideList(setup, side, {...choice, list, factionRules}));
            } catch (error) {
                console.warn('loading the list of a game failed', error);
                showToast('That list couldn’t be opened');
            }
        },
        [onChange, rules, store],
    );
}
