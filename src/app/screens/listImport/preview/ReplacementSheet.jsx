import sortBy from 'lodash/sortBy.js';
import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {createTextFilter} from 'core/text';
import {BottomSheet, CardItem, CardSlice, Notice, SCROLL_PROPS, SearchField, Text} from 'app/components';
import {SPACING} from 'app/theme';

/**
 * Lets the player say which of the army's units an unmatched line means. It closes itself after a choice.
 *
 * @param {object} props
 * @param {string} props.printedName
 * @param {import('core/ports/apiSchema').Army} props.army
 * @param {(name: string) => void} props.onSelect
 * @param {() => void} props.onClose
 */
export function ReplacementSheet({printedName, army, onSelect, onClose}) {
    const [query, setQuery] = useState('');
    const matchesQuery = createTextFilter(query);
    const units = sortBy(
        army.units.filter(({name}) => matchesQuery(name)),
        'name',
    );

    function selectUnit({name}) {
        onClose();
        onSelect(name);
    }

    return (
        <BottomSheet
            title="Choose unit"
            subtitle={`To import for “${printedName}”`}
            toolbar={<SearchField value={query} onChangeText={setQuery} placeholder="Search units" />}
            isTall
            isScrollable={false}
            onClose={onClose}>
            <FlatList
                {...SCROLL_PROPS}
                data={units}
                contentContainerStyle={styles.list}
                ListEmptyComponent={<Notice title={`No unit matches “${query.trim()}”`} />}
                renderItem={({item: unit, index}) => (
                    <CardSlice isFirst={index === 0} isLast={index === units.length - 1}>
                        <CardItem
                            title={unit.name}
                            trailing={<Text variant="number">{unit.points}</Text>}
                            onPress={() => selectUnit(unit)}
                        />
                    </CardSlice>
                )}
            />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    list: {paddingHorizontal: SPACING.screen, paddingVertical: 4},
});
