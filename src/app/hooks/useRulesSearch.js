import {useQuery} from '@tanstack/react-query';
import {useDeferredValue, useMemo} from 'react';
import {buildSearchIndex, searchRules, tokenizeQuery} from 'core/rules';
import {useRulesManifest} from './useRules';
import {useServices} from './useServices';

/**
 * Builds the search index of the loaded rules in the background, once per version.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<import('core/rules/search/searchIndex').SearchIndex>}
 */
export function useSearchIndex() {
    const {rules} = useServices();
    const {version, factions} = useRulesManifest();

    return useQuery({
        queryKey: ['searchIndex', version],
        queryFn: async () =>
            buildSearchIndex({
                sharedRules: await rules.loadSnapshot([]),
                factionIds: factions.map(({id}) => id),
                loadFactionRules: rules.loadFactionRules,
            }),
        gcTime: Infinity,
    });
}

/**
 * Searches every faction's warscrolls by name, keyword and weapon.
 *
 * @param {string} query
 * @returns {{isActive: boolean, isPending: boolean, isError: boolean, refetch: () => void, results: import('core/rules/search/searchRules').SearchResult[]}}
 *     `isActive` is false while the query is too short to search for.
 */
export function useWarscrollSearch(query) {
    const {data: index, isPending, isError, refetch} = useSearchIndex();
    const deferredQuery = useDeferredValue(query);
    const results = useMemo(
        () => (index && searchRules(index, deferredQuery, {group: 'warscrolls'})[0]?.results) ?? [],
        [index, deferredQuery],
    );

    return {isActive: tokenizeQuery(deferredQuery).length > 0, isPending, isError, refetch, results};
}
