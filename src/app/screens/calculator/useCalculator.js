import {useDeferredValue, useMemo} from 'react';
import {analyzeAttack, createAttackingSide, createTargetSide, resolveUnit} from 'core/damage';
import {useFactionRules} from 'app/hooks';

/**
 * One side of the calculator, resolved against the loaded rules.
 *
 * @template Side
 * @typedef {object} LoadedSide
 * @property {Side | null} side Null while its warscroll is loading or unavailable.
 * @property {import('core/damage/combatants').ResolvedUnit | null} unit
 * @property {boolean} isLoading
 * @property {boolean} isError
 * @property {() => void} refetch
 */

function useLoadedSide(sideSetup, createSide) {
    const reference = sideSetup?.source === 'warscroll' ? sideSetup.unit : null;
    const {data: rules, isLoading, isError, refetch} = useFactionRules(reference?.factionId);
    const unit = useMemo(() => reference && resolveUnit(reference, rules), [reference, rules]);
    const side = useMemo(() => (sideSetup ? createSide(sideSetup, unit) : null), [createSide, sideSetup, unit]);
    return useMemo(() => ({side, unit, isLoading, isError, refetch}), [side, unit, isLoading, isError, refetch]);
}

function useAnalysis(attacker, target) {
    const deferredAttacker = useDeferredValue(attacker);
    const deferredTarget = useDeferredValue(target);
    return useMemo(() => analyzeAttack(deferredAttacker, deferredTarget), [deferredAttacker, deferredTarget]);
}

/**
 * Resolves a set-up and calculates its odds. `results` follows one render later, so a control answers a tap first.
 *
 * @param {import('core/damage/setup').CalculatorSetup} setup
 * @returns {{
 *     attackers: LoadedSide<import('core/damage/sides').CalculatorAttacker>[],
 *     target: LoadedSide<import('core/damage/attack').TargetSide>,
 *     results: {analyses: import('core/damage/analysis').Analysis[], attackerIndex: number, isLoading: boolean},
 * }}
 */
export function useCalculator(setup) {
    const firstAttacker = useLoadedSide(setup.attackers[0], createAttackingSide);
    const secondAttacker = useLoadedSide(setup.attackers[1], createAttackingSide);
    const target = useLoadedSide(setup.target, createTargetSide);
    const firstAnalysis = useAnalysis(firstAttacker.side, target.side);
    const secondAnalysis = useAnalysis(secondAttacker.side, target.side);

    const attackerCount = useDeferredValue(setup.attackers.length);
    const attackerIndex = useDeferredValue(setup.attackerIndex);
    const isLoading = useDeferredValue([firstAttacker, secondAttacker, target].some((side) => side.isLoading));
    const analyses = useMemo(
        () => [firstAnalysis, secondAnalysis].slice(0, attackerCount),
        [firstAnalysis, secondAnalysis, attackerCount],
    );

    return {attackers: [firstAttacker, secondAttacker], target, results: {analyses, attackerIndex, isLoading}};
}
