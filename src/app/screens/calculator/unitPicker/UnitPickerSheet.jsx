import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import {BottomSheet, SearchField, SegmentedControl} from 'app/components';
import {useWarscrollSearch} from 'app/hooks/useRulesSearch';
import {FactionUnits} from './FactionUnits';
import {ListUnits} from './ListUnits';
import {SearchedUnits} from './SearchedUnits';

const SOURCE_OPTIONS = [
    {value: 'factions', label: 'Factions'},
    {value: 'lists', label: 'Your lists'},
];

/**
 * Offers the warscrolls that can take one side: by faction, by search, or from a saved list. A choice closes it.
 *
 * @param {object} props
 * @param {'attacker' | 'target'} props.sideName
 * @param {string} [props.initialFactionId]
 * @param {(unit: import('core/damage/combatants').UnitReference) => void} props.onSelect
 * @param {() => void} props.onClose
 */
export function UnitPickerSheet({sideName, initialFactionId, onSelect, onClose}) {
    const [query, setQuery] = useState('');
    const [source, setSource] = useState('factions');
    const [factionId, setFactionId] = useState(initialFactionId);
    const [listId, setListId] = useState(null);
    const search = useWarscrollSearch(query);

    const selectUnit = useCallback(
        (unit) => {
            onClose();
            onSelect(unit);
        },
        [onClose, onSelect],
    );

    function renderUnits() {
        const pickerProps = {sideName, onSelect: selectUnit};
        if (search.isActive) {
            return <SearchedUnits query={query} search={search} {...pickerProps} />;
        }
        return source === 'factions' ? (
            <FactionUnits factionId={factionId} onChangeFaction={setFactionId} {...pickerProps} />
        ) : (
            <ListUnits listId={listId} onChangeList={setListId} {...pickerProps} />
        );
    }

    return (
        <BottomSheet
            title={`Choose the ${sideName}`}
            isTall
            isScrollable={false}
            onClose={onClose}
            toolbar={
                <>
                    <SearchField placeholder="Search all warscrolls" value={query} onChangeText={setQuery} />
                    {!search.isActive && (
                        <SegmentedControl
                            accessibilityLabel="Browse"
                            options={SOURCE_OPTIONS}
                            value={source}
                            onChange={setSource}
                            style={styles.source}
                        />
                    )}
                </>
            }>
            {renderUnits()}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    source: {marginTop: 4},
});
