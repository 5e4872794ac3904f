import {useCallback, useMemo} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {advanceItem, getNextStage, groupItemsByFaction, searchItems} from 'core/collection';
import {CardSlice, SCROLL_PROPS, showToast} from 'app/components';
import {useHaptics, useRecordActions} from 'app/hooks';
import {SPACING} from 'app/theme';
import {FactionRow} from './FactionRow';
import {EMPTY_FILTER} from './ItemFilters';
import {ItemRow} from './ItemRow';
import {STAGE_APPEARANCES} from './stageAppearances';

/** A filter expands the factions that have a match, and hides the others. */
function createRows(groups, filter, expandedFactionIds) {
    return groups.flatMap(({items, ...group}) => {
        const isExpanded = filter !== null || expandedFactionIds.includes(group.factionId);
        const visibleItems = isExpanded ? searchItems(items, filter ?? EMPTY_FILTER) : [];
        const itemRows = visibleItems.map((item) => ({key: item.id, item, isLast: item === visibleItems.at(-1)}));
        const factionRow = {key: `faction/${group.factionId}`, group, isExpanded, isLast: !isExpanded};
        return isExpanded && itemRows.length === 0 ? [] : [factionRow, ...itemRows];
    });
}

function useAdvanceWithUndo() {
    const {editRecord} = useRecordActions();
    const triggerHaptic = useHaptics();
    return useCallback(
        ({id, name, stage}) => {
            const nextStage = getNextStage(stage);
            triggerHaptic(nextStage === 'battleReady' ? 'success' : 'light');
            editRecord(id, advanceItem);
            showToast(`${name}: ${STAGE_APPEARANCES[nextStage].label}`, {
                actionLabel: 'Undo',
                onAction: () => editRecord(id, (item) => ({...item, stage})),
            });
        },
        [editRecord, triggerHaptic],
    );
}

/**
 * The collection by faction.
 *
 * @param {object} props Also accepts the props of `FlatList`.
 * @param {import('core/collection/items').ItemSummary[]} props.items
 * @param {import('core/collection/progress').ItemFilter | null} props.filter
 * @param {string[]} props.expandedFactionIds
 * @param {boolean} props.isReadOnly
 * @param {(factionId: string) => void} props.onToggleFaction Must be stable.
 * @param {(itemId: string) => void} props.onOpenItem Must be stable.
 */
export function ItemList({items, filter, expandedFactionIds, isReadOnly, onToggleFaction, onOpenItem, ...listProps}) {
    const advanceWithUndo = useAdvanceWithUndo();
    const groups = useMemo(() => groupItemsByFaction(items), [items]);
    const rows = useMemo(() => createRows(groups, filter, expandedFactionIds), [groups, filter, expandedFactionIds]);

    function renderRow({item: {group, item, isExpanded, isLast}}) {
        return group ? (
            <View style={styles.faction}>
                <CardSlice isFirst isLast={isLast}>
                    <FactionRow {...group} isExpanded={isExpanded} onToggle={filter ? undefined : onToggleFaction} />
                </CardSlice>
            </View>
        ) : (
            <CardSlice isFirst={false} isLast={isLast}>
                <ItemRow item={item} isReadOnly={isReadOnly} onOpen={onOpenItem} onAdvance={advanceWithUndo} />
            </CardSlice>
        );
    }

    return (
        <FlatList
            {...SCROLL_PROPS}
            data={rows}
            renderItem={renderRow}
            initialNumToRender={9}
            windowSize={5}
            contentContainerStyle={styles.content}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen},
    faction: {paddingTop: SPACING.gap},
});
