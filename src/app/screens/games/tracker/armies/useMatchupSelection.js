import {useCallback, useMemo, useState} from 'react';
import {useHaptics} from 'app/hooks';
import {getCurrentCombatant, getOtherSide} from 'core/games';

/** @typedef {import('core/games/sides').Side} Side */

function useSelectedCombatant(roster, damageByUnitId, unitId) {
    const unit = roster.find(({id}) => id === unitId);
    const recordedDamage = damageByUnitId.get(unitId);
    return useMemo(() => (unit ? getCurrentCombatant(unit, recordedDamage) : null), [unit, recordedDamage]);
}

/**
 * Holds one selected unit per side. A unit that is destroyed or removed stops being selected.
 *
 * @param {Record<Side, {roster: import('core/games/roster').RosterUnit[]}>} armies
 * @param {Record<Side, Map<string, number>>} damageBySide
 * @returns {{
 *     combatants: Record<Side, import('core/damage/combatants').Combatant | null>,
 *     attackingSide: Side,
 *     toggleUnit: (side: Side, unitId: string) => void,
 *     swapAttacker: () => void,
 *     clearSelection: () => void,
 * }}
 */
export function useMatchupSelection(armies, damageBySide) {
    const triggerHaptic = useHaptics();
    const [unitIds, setUnitIds] = useState({});
    const [attackingSide, setAttackingSide] = useState('me');

    return {
        combatants: {
            me: useSelectedCombatant(armies.me.roster, damageBySide.me, unitIds.me),
            opponent: useSelectedCombatant(armies.opponent.roster, damageBySide.opponent, unitIds.opponent),
        },
        attackingSide,
        toggleUnit: useCallback(
            (side, unitId) => {
                triggerHaptic('light');
                setUnitIds((latest) => ({...latest, [side]: latest[side] === unitId ? undefined : unitId}));
            },
            [triggerHaptic],
        ),
        swapAttacker: () => setAttackingSide(getOtherSide),
        clearSelection: () => setUnitIds({}),
    };
}
