import Search from 'lucide-react-native/icons/search';
import {StyleSheet, View} from 'react-native';
import {suggestName} from 'core/armyLists';
import {STAGES} from 'core/collection';
import {Button, ChipRow, Diamond, EmptyState, FilterChip, SearchField} from 'app/components';
import {SPACING} from 'app/theme';
import {STAGE_APPEARANCES} from './stageAppearances';

/** @typedef {import('core/collection/progress').ItemFilter} ItemFilter */

/** @type {ItemFilter} */
export const EMPTY_FILTER = {query: '', stage: null};

/**
 * The search field, and a chip for each stage.
 *
 * @param {{filter: ItemFilter, onChange: (filter: ItemFilter) => void}} props
 */
export function ItemFilters({filter, onChange}) {
    return (
        <View style={styles.filters}>
            <SearchField
                placeholder="Search name or faction"
                value={filter.query}
                autoFocus
                onChangeText={(query) => onChange({...filter, query})}
            />
            <ChipRow isScrollable>
                <FilterChip label="All" isSelected={!filter.stage} onPress={() => onChange({...filter, stage: null})} />
                {STAGES.map((stage) => (
                    <FilterChip
                        key={stage}
                        label={STAGE_APPEARANCES[stage].label}
                        leading={<Diamond color={STAGE_APPEARANCES[stage].color} />}
                        isSelected={stage === filter.stage}
                        onPress={() => onChange({...filter, stage})}
                    />
                ))}
            </ChipRow>
        </View>
    );
}

/**
 * Says that no item passes the filter, and offers the nearest name.
 *
 * @param {{items: import('core/collection/items').ItemSummary[], filter: ItemFilter, onChange: (filter: ItemFilter) => void}} props
 */
export function NoMatchingItems({items, filter, onChange}) {
    const query = filter.query.trim();
    const stageText = filter.stage ? ` at the ${STAGE_APPEARANCES[filter.stage].label} stage` : '';
    const suggestedName = query && suggestName(query, [...new Set(items.map(({name}) => name))]);
    return (
        <EmptyState
            icon={Search}
            title="No miniatures found"
            message={query ? `Nothing${stageText} matches “${query}”.` : `You have nothing${stageText}.`}>
            <Button
                label={suggestedName ? `Search for ${suggestedName}` : 'Show everything'}
                variant="secondary"
                onPress={() => onChange({...EMPTY_FILTER, query: suggestedName ?? ''})}
            />
        </EmptyState>
    );
}

const styles = StyleSheet.create({
    filters: {gap: 4, paddingHorizontal: SPACING.screen},
});
