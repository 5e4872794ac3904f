import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {searchListSummaries} from 'core/armyLists';
import {BottomSheet, Button, CardSlice, SCROLL_PROPS, SearchField, Text} from 'app/components';
import {useSummaries} from 'app/hooks';
import {SPACING} from 'app/theme';
import {ListRow} from './ListRow';

const MIN_SEARCHABLE_COUNT = 7;

/**
 * A choice of one saved list. A choice calls `onClose`, then `onSelect`.
 *
 * @param {object} props Also accepts the props of `BottomSheet`.
 * @param {(summary: import('./ListRow').Summary | null) => void} props.onSelect
 * @param {() => void} props.onClose
 * @param {string} [props.title]
 * @param {string | null} [props.selectedId]
 * @param {string} [props.factionId] Offers only this faction's lists.
 * @param {string} [props.noneLabel] Adds a button that selects null.
 * @param {string} [props.emptyText]
 */
export function ListPickerSheet({
    onSelect,
    onClose,
    title = 'Choose a list',
    selectedId,
    factionId,
    noneLabel,
    emptyText = 'You have no lists yet. Build one in the Lists tab.',
    ...sheetProps
}) {
    const [query, setQuery] = useState('');
    const summaries = useSummaries('list').filter(
        (summary) => !summary.conflictOf && (!factionId || summary.factionId === factionId),
    );
    const matches = searchListSummaries(summaries, query);
    const isSearchable = summaries.length >= MIN_SEARCHABLE_COUNT;

    function selectList(summary) {
        onClose();
        onSelect(summary);
    }

    return (
        <BottomSheet
            title={title}
            isScrollable={false}
            isTall={isSearchable}
            onClose={onClose}
            toolbar={isSearchable && <SearchField placeholder="Search lists" value={query} onChangeText={setQuery} />}
            footer={
                noneLabel && <Button label={noneLabel} variant="secondary" flex={1} onPress={() => selectList(null)} />
            }
            {...sheetProps}>
            <FlatList
                {...SCROLL_PROPS}
                data={matches}
                contentContainerStyle={styles.content}
                renderItem={({item, index}) => (
                    <CardSlice isFirst={index === 0} isLast={index === matches.length - 1}>
                        <ListRow summary={item} isSelected={item.id === selectedId} onPress={selectList} />
                    </CardSlice>
                )}
                ListEmptyComponent={
                    <Text color="textSecondary" align="center" style={styles.empty}>
                        {query ? `No list matches “${query.trim()}”.` : emptyText}
                    </Text>
                }
            />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    content: {paddingHorizontal: SPACING.screen, paddingVertical: 4},
    empty: {padding: SPACING.screen},
});
