import xor from 'lodash/xor.js';
import {useCallback, useMemo} from 'react';
import {usePreference, useRulesManifest} from 'app/hooks';
import {useGameArmy} from 'app/hooks/useGameArmy';
import {collectReminders, createChecklist, getSideSetup, getUniversalCommands} from 'core/games';

const NO_TITLES = [];

/**
 * Returns a side's abilities in one phase. An ability that is hidden stays hidden in later games with that faction.
 *
 * @param {import('core/ports/apiSchema').Game} game
 * @param {import('core/games/sides').Side} side
 * @param {import('core/games/phases').PhasePosition} position
 * @returns {{
 *     army: import('app/hooks/useGameArmy').GameArmyQuery,
 *     checklist: import('core/games/checklist').Checklist,
 *     toggleHidden: (title: string) => void,
 * }}
 */
export function useChecklist(game, side, position) {
    const army = useGameArmy(game, side);
    const {resolvedList, roster} = army;
    const {factionId} = getSideSetup(game, side);
    const commands = getUniversalCommands(game, useRulesManifest().seasons);
    const [hiddenTitles, setHiddenTitles] = usePreference(`hiddenAbilities/${side}/${factionId}`, NO_TITLES);
    const reminders = useMemo(() => collectReminders(resolvedList, roster, commands), [resolvedList, roster, commands]);

    return {
        army,
        checklist: useMemo(
            () => createChecklist(game, {side, reminders, position, hiddenTitles}),
            [game, side, reminders, position, hiddenTitles],
        ),
        toggleHidden: useCallback(
            (title) => setHiddenTitles(xor(hiddenTitles, [title])),
            [hiddenTitles, setHiddenTitles],
        ),
    };
}
