import {format} from 'date-fns/format';
import union from 'lodash/union.js';
import xor from 'lodash/xor.js';
import Crown from 'lucide-react-native/icons/crown';
import Lock from 'lucide-react-native/icons/lock';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {calculateProgress, findMergeableItem} from 'core/collection';
import {
    Button,
    EmptyState,
    IconButton,
    Notice,
    Screen,
    ScreenContent,
    ScreenFooter,
    ScreenHeader,
    StorageNotices,
} from 'app/components';
import {usePremium} from 'app/hooks/usePremium';
import {SPACING} from 'app/theme';
import {AddMiniaturesSheet} from './entry/AddMiniaturesSheet';
import {EditItemSheet} from './entry/EditItemSheet';
import {ItemDetailsSheet} from './entry/ItemDetailsSheet';
import {EMPTY_FILTER, ItemFilters, NoMatchingItems} from './ItemFilters';
import {ItemList} from './ItemList';
import {ProgressOverview} from './ProgressOverview';

function CollectionOverview({items}) {
    const {isPremium, expiresAt} = usePremium();
    return (
        <View style={styles.overview}>
            <StorageNotices />
            {!isPremium && (
                <Notice
                    tone="accent"
                    icon={Lock}
                    title={expiresAt ? `Premium ended on ${format(expiresAt, 'd MMM yyyy')}` : 'Premium isn’t active'}
                    detail="Your collection is kept, but read-only."
                />
            )}
            <ProgressOverview progress={calculateProgress(items)} />
        </View>
    );
}

function EmptyCollection({onAdd}) {
    return (
        <ScreenContent hasBottomInset>
            <StorageNotices />
            <EmptyState
                icon={Paintbrush}
                title="No miniatures yet"
                message="Follow every unit from sprue to battle-ready, and see what your lists still need.">
                <Button label="Add miniatures" icon={Plus} onPress={onAdd} />
            </EmptyState>
        </ScreenContent>
    );
}

/**
 * The player's miniatures and their progress. It is read-only without premium.
 *
 * @param {object} props
 * @param {import('core/collection/items').ItemSummary[]} props.items Most recently edited first.
 * @param {() => void} props.onBack
 * @param {() => void} props.onRenew
 */
export function CollectionScreen({items, onBack, onRenew}) {
    const {isPremium} = usePremium();
    const [filter, setFilter] = useState(null);
    const [expandedFactionIds, setExpandedFactionIds] = useState(items.slice(0, 1).map((item) => item.factionId));
    const [openItemId, setOpenItemId] = useState(null);
    const [isAdding, setIsAdding] = useState(false);
    const toggleFaction = useCallback((factionId) => setExpandedFactionIds((ids) => xor(ids, [factionId])), []);

    const hasItems = items.length > 0;
    const openItem = items.find(({id}) => id === openItemId);
    const isOpenItemEditable = isPremium && !openItem?.conflictOf;
    const closeItem = () => setOpenItemId(null);

    function startAdding() {
        // A filter could hide the new items.
        setFilter(null);
        setIsAdding(true);
    }

    return (
        <Screen>
            <ScreenHeader
                title="Collection"
                onBack={onBack}
                actions={
                    hasItems && (
                        <IconButton
                            icon={filter ? X : Search}
                            accessibilityLabel={filter ? 'Close search' : 'Search and filter'}
                            onPress={() => setFilter(filter ? null : EMPTY_FILTER)}
                        />
                    )
                }
            />
            {hasItems ? (
                <>
                    {filter && <ItemFilters filter={filter} onChange={setFilter} />}
                    <ItemList
                        items={items}
                        filter={filter}
                        expandedFactionIds={expandedFactionIds}
                        isReadOnly={!isPremium}
                        onToggleFaction={toggleFaction}
                        onOpenItem={setOpenItemId}
                        ListHeaderComponent={filter ? null : <CollectionOverview items={items} />}
                        ListEmptyComponent={
                            filter && <NoMatchingItems items={items} filter={filter} onChange={setFilter} />
                        }
                    />
                    <ScreenFooter>
                        {isPremium ? (
                            <Button label="Add miniatures" icon={Plus} flex={1} onPress={startAdding} />
                        ) : (
                            <Button label="Renew Premium to edit" icon={Crown} flex={1} onPress={onRenew} />
                        )}
                    </ScreenFooter>
                </>
            ) : (
                <EmptyCollection onAdd={startAdding} />
            )}
            {isAdding && isPremium && (
                <AddMiniaturesSheet
                    onAdded={(item) => setExpandedFactionIds((ids) => union(ids, [item.factionId]))}
                    onClose={() => setIsAdding(false)}
                />
            )}
            {openItem &&
                (isOpenItemEditable ? (
                    <EditItemSheet
                        item={openItem}
                        mergeableItem={findMergeableItem(openItem, items)}
                        onClose={closeItem}
                    />
                ) : (
                    <ItemDetailsSheet item={openItem} isReadOnly={!isPremium} onClose={closeItem} />
                ))}
        </Screen>
    );
}

const styles = StyleSheet.create({
    overview: {gap: SPACING.gap},
});
