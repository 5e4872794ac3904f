import ListFilter from 'lucide-react-native/icons/list-filter';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {BottomSheet, Button, Card, CardItem, ChipRow, FilterChip, IconButton, OptionSheet} from 'app/components';
import {SPACING} from 'app/theme';
import {calculateBreakdown, PERIODS} from 'core/statistics';
import {formatCount} from 'core/text';

/**
 * @typedef {object} FilterProps
 * @property {import('core/statistics/selection').CountedGame[]} allGames The games whose values the filters offer.
 * @property {import('core/statistics/selection').Filters} filters
 * @property {(filters: import('core/statistics/selection').Filters) => void} onChange
 */

const FILTER_FIELDS = [
    {name: 'period', title: 'Period', anyLabel: 'All time'},
    {name: 'season', title: 'Season', anyLabel: 'All seasons'},
    {name: 'myFaction', title: 'Your faction', anyLabel: 'All factions', chipPrefix: 'As '},
    {name: 'opponentFaction', title: 'Their faction', anyLabel: 'All factions', chipPrefix: 'Against '},
    {name: 'list', title: 'List', anyLabel: 'All lists'},
];

function listOptions({name}, allGames) {
    if (name === 'period') {
        return Object.entries(PERIODS).map(([value, period]) => ({value, label: period.name}));
    }
    return calculateBreakdown(allGames, name, 'mostPlayed').map((row) => ({
        value: row.key,
        label: row.name,
        valueText: formatCount(row.gameCount, 'game'),
    }));
}

/** A value whose games have all been deleted has no name, and falls back to the field's title. */
function getValueLabel(field, filters, allGames) {
    const value = filters[field.name];
    if (value === undefined) {
        return field.anyLabel;
    }
    return listOptions(field, allGames).find((option) => option.value === value)?.label ?? field.title;
}

function listActiveFields(filters) {
    return FILTER_FIELDS.filter(({name}) => filters[name] !== undefined);
}

function FilterSheet({allGames, filters, matchCount, onChange, onClose}) {
    const [openField, setOpenField] = useState(null);

    if (openField) {
        return (
            <OptionSheet
                title={openField.title}
                options={[{value: undefined, label: openField.anyLabel}, ...listOptions(openField, allGames)]}
                value={filters[openField.name]}
                onSelect={(value) => onChange({...filters, [openField.name]: value})}
                onClose={() => setOpenField(null)}
            />
        );
    }
    return (
        <BottomSheet
            title="Filter games"
            subtitle={`Counting ${matchCount} of ${formatCount(allGames.length, 'game')}`}
            onClose={onClose}
            footer={
                <>
                    <Button
                        label="Clear"
                        variant="secondary"
                        flex={1}
                        isDisabled={listActiveFields(filters).length === 0}
                        onPress={() => onChange({})}
                    />
                    <Button label="Done" flex={2} onPress={onClose} />
                </>
            }>
            <Card>
                {FILTER_FIELDS.map((field) => (
                    <CardItem
                        key={field.name}
                        title={field.title}
                        valueText={getValueLabel(field, filters, allGames)}
                        isHighlighted={filters[field.name] !== undefined}
                        hasChevron
                        onPress={() => setOpenField(field)}
                    />
                ))}
            </Card>
        </BottomSheet>
    );
}

/**
 * The header button that opens the filters.
 *
 * @param {FilterProps & {matchCount: number}} props
 */
export function FilterButton(props) {
    const [isOpen, setIsOpen] = useState(false);

    return (
        <>
            <IconButton
                icon={ListFilter}
                color={listActiveFields(props.filters).length > 0 ? 'accent' : undefined}
                accessibilityLabel="Filter games"
                onPress={() => setIsOpen(true)}
            />
            {isOpen && <FilterSheet {...props} onClose={() => setIsOpen(false)} />}
        </>
    );
}

/**
 * One chip per active filter. A tap on a chip removes its filter.
 *
 * @param {FilterProps} props
 */
export function ActiveFilters({allGames, filters, onChange}) {
    const activeFields = listActiveFields(filters);

    if (activeFields.length === 0) {
        return null;
    }
    return (
        <View style={styles.chips}>
            <ChipRow isScrollable>
                {activeFields.map((field) => (
                    <FilterChip
                        key={field.name}
                        label={(field.chipPrefix ?? '') + getValueLabel(field, filters, allGames)}
                        isSelected
                        onPress={() => onChange({...filters, [field.name]: undefined})}
                    />
                ))}
            </ChipRow>
        </View>
    );
}

const styles = StyleSheet.create({
    chips: {paddingHorizontal: SPACING.screen},
});
