import {skipToken, useQuery} from '@tanstack/react-query';
import {HERALDRY_COLORS} from 'app/theme';
import {useObservable} from './useObservable';
import {useServices} from './useServices';

/** The heraldry of a faction that is not chosen yet, or not in the loaded rules. */
export const NEUTRAL_FACTION = {grandAlliance: 'Order', color: HERALDRY_COLORS.neutralFaction, glyph: 'flag'};

/**
 * Returns the version, seasons and faction names of the loaded rules.
 *
 * @returns {import('core/rules/snapshot').RulesManifest}
 */
export function useRulesManifest() {
    return useObservable(useServices().rules.manifest);
}

/**
 * Returns a faction's name and heraldry. For an unknown id it returns `NEUTRAL_FACTION`, which has no name.
 *
 * @param {string | null} factionId
 * @returns {import('core/rules/snapshot').FactionSummary | typeof NEUTRAL_FACTION}
 */
export function useFaction(factionId) {
    return useRulesManifest().factions.find(({id}) => id === factionId) ?? NEUTRAL_FACTION;
}

/**
 * Loads one faction's rules. `data` is null when the snapshot lacks the faction, and undefined without a `factionId`.
 *
 * @param {string | null | undefined} factionId
 * @returns {import('@tanstack/react-query').UseQueryResult<import('core/rules/factionRules').FactionRules | null>}
 */
export function useFactionRules(factionId) {
    const {rules} = useServices();
    const {version} = useRulesManifest();
    return useQuery({
        queryKey: ['factionRules', factionId, version],
        queryFn: factionId ? () => rules.loadFactionRules(factionId) : skipToken,
        // An open screen keeps the previous snapshot's rules until the new ones are parsed.
        placeholderData: (previousRules) => (previousRules?.faction.id === factionId ? previousRules : undefined),
    });
}

/**
 * Loads the snapshot without its factions: glossary, quick reference, Regiments of Renown and shared options.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<import('core/ports/apiSchema').RulesSnapshot>}
 */
export function useSharedRules() {
    const {rules} = useServices();
    const {version} = useRulesManifest();
    return useQuery({queryKey: ['sharedRules', version], queryFn: () => rules.loadSnapshot([])});
}
