import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChipRow, FilterChip, OptionSheet, SearchField} from 'app/components';
import {SPACING} from 'app/theme';

const RESULT_CHIP_LABELS = {win: 'Wins', draw: 'Draws', loss: 'Losses'};
const CHOICE_FILTERS = [
    {field: 'myFactionId', title: 'Your faction', getLabel: (summary) => `As ${summary.myFaction}`},
    {field: 'opponentFactionId', title: 'Their faction', getLabel: (summary) => `Against ${summary.opponentFaction}`},
    {field: 'seasonId', title: 'Season', getLabel: (summary) => summary.seasonId ?? 'Open play'},
];

function listOptions(summaries, {field, getLabel}) {
    const options = uniqBy(summaries, field).map((summary) => ({value: summary[field], label: getLabel(summary)}));
    return [{value: undefined, label: 'Any'}, ...sortBy(options, 'label')];
}

/**
 * The history's search field and filter chips.
 *
 * @param {object} props
 * @param {import('core/games/history').Summary[]} props.summaries The games whose values the filters offer.
 * @param {{query: string, filters: import('core/games/history').GameFilters}} props.search
 * @param {(search: {query: string, filters: import('core/games/history').GameFilters}) => void} props.onChange
 */
export function GameFilterBar({summaries, search: {query, filters}, onChange}) {
    const [openFilter, setOpenFilter] = useState(null);
    const setFilter = (field, value) => onChange({query, filters: {...filters, [field]: value}});

    function renderChoiceChip(filter) {
        const {field, title, getLabel} = filter;
        const example = filters[field] !== undefined && summaries.find((summary) => summary[field] === filters[field]);
        return (
            <FilterChip
                key={field}
                label={example ? getLabel(example) : title}
                isSelected={filters[field] !== undefined}
                onPress={() => setOpenFilter(filter)}
            />
        );
    }

    return (
        <View style={styles.bar}>
            <SearchField
                placeholder="Search opponents, factions, events"
                value={query}
                onChangeText={(text) => onChange({query: text, filters})}
            />
            <ChipRow isScrollable>
                {Object.entries(RESULT_CHIP_LABELS).map(([result, label]) => (
                    <FilterChip
                        key={result}
                        label={label}
                        isSelected={filters.result === result}
                        onPress={() => setFilter('result', filters.result === result ? undefined : result)}
                    />
                ))}
                {CHOICE_FILTERS.map(renderChoiceChip)}
            </ChipRow>
            {openFilter && (
                <OptionSheet
                    title={openFilter.title}
                    options={listOptions(summaries, openFilter)}
                    value={filters[openFilter.field]}
                    onSelect={(value) => setFilter(openFilter.field, value)}
                    onClose={() => setOpenFilter(null)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {gap: 4, paddingHorizontal: SPACING.screen},
});
