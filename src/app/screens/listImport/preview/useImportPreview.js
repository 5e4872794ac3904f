import {useQuery} from '@tanstack/react-query';
import attempt from 'lodash/attempt.js';
import {useMemo, useState} from 'react';
import {arrangeRegiments, markListReviewed, resolveList, updateListSettings} from 'core/armyLists';
import {importList, listRequiredFactionIds} from 'core/listFormats';
import {useRulesManifest, useServices} from 'app/hooks';

/**
 * What the player has changed in the preview.
 *
 * @typedef {object} PreviewChoices
 * @property {string | null} name
 * @property {string | null} factionId
 * @property {Map<string, string>} corrections
 * @property {boolean} isArranged
 */

/**
 * @typedef {import('core/listFormats/importList').ImportResult & {
 *     resolvedList: import('core/armyLists/resolveList').ResolvedList,
 *     arrangementStatus: string | undefined,
 * }} ImportPreview
 */

const INITIAL_CHOICES = {name: null, factionId: null, corrections: new Map(), isArranged: false};

function createPreview(sourceList, snapshot, {name, factionId, corrections, isArranged}, environment) {
    const result = importList(
        {...sourceList, factionId: factionId ?? sourceList.factionId},
        snapshot,
        environment,
        corrections,
    );
    const {factionRules} = result;
    const arrangement = isArranged ? arrangeRegiments(resolveList(result.list, factionRules), environment) : null;
    const arrangedList = arrangement?.preview ? markListReviewed(arrangement.preview.list, factionRules) : result.list;
    const list = name ? updateListSettings(arrangedList, {name}) : arrangedList;
    return {...result, list, resolvedList: resolveList(list, factionRules), arrangementStatus: arrangement?.status};
}

/**
 * Imports one source list again after each of the player's choices.
 *
 * @param {import('core/listFormats/reading/input').SourceList} sourceList
 * @returns {{
 *     rulesQuery: import('@tanstack/react-query').UseQueryResult,
 *     preview: ImportPreview | Error | undefined,
 *     choices: PreviewChoices,
 *     updateChoices: (changes: Partial<PreviewChoices>) => void,
 * }} `preview` is undefined until the rules are loaded.
 */
export function useImportPreview(sourceList) {
    const {rules, environment} = useServices();
    const {factions, version} = useRulesManifest();
    const [choices, setChoices] = useState(INITIAL_CHOICES);
    const factionIds = choices.factionId ? [choices.factionId] : listRequiredFactionIds(sourceList, factions);
    const rulesQuery = useQuery({
        queryKey: ['snapshot', version, factionIds],
        queryFn: () => rules.loadSnapshot(factionIds),
    });
    const snapshot = rulesQuery.data;
    const preview = useMemo(
        () => snapshot && attempt(createPreview, sourceList, snapshot, choices, environment),
        [sourceList, snapshot, choices, environment],
    );

    return {
        rulesQuery,
        preview,
        choices,
        updateChoices: (changes) => setChoices((previous) => ({...previous, ...changes})),
    };
}
