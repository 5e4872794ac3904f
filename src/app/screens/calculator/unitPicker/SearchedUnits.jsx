import {useCallback} from 'react';
import {canTakeSide} from 'core/damage';
import {SearchResultRow} from 'app/components/rules/SearchResultRow';
import {PickerList} from './PickerList';

/**
 * The search results that can take one side.
 *
 * @param {object} props
 * @param {string} props.query
 * @param {ReturnType<typeof import('app/hooks/useRulesSearch').useWarscrollSearch>} props.search
 * @param {'attacker' | 'target'} props.sideName
 * @param {(unit: import('core/damage/combatants').UnitReference) => void} props.onSelect
 */
export function SearchedUnits({query, search, sideName, onSelect}) {
    const selectEntry = useCallback(
        ({link: {factionId, warscrollId}}) => onSelect({factionId, warscrollId}),
        [onSelect],
    );

    return (
        <PickerList
            sections={[{data: search.results.filter(({entry}) => canTakeSide(entry.warscroll, sideName))}]}
            renderRow={(result) => <SearchResultRow result={result} onPress={selectEntry} />}
            status={search}
            emptyNotice={{title: `No ${sideName} matches “${query}”`, detail: 'Try a unit, keyword or weapon name.'}}
        />
    );
}
