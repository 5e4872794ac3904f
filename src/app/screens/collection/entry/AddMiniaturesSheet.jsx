import uniq from 'lodash/uniq.js';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import {memo, useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {createItem, listMiniatures, MAX_ITEM_NAME_LENGTH} from 'core/collection';
import {formatKeyword, getUnitTypeKeyword} from 'core/rules';
import {createTextFilter, formatCount, joinDetails} from 'core/text';
import {
    BottomSheet,
    Button,
    Card,
    CardItem,
    CardSlice,
    FactionField,
    LoadingState,
    Notice,
    SCROLL_PROPS,
    SearchField,
    showToast,
} from 'app/components';
import {CaptionWithOwnedCount} from 'app/components/collection/CaptionWithOwnedCount';
import {useFactionRules, useRulesManifest, useSummaries} from 'app/hooks';
import {useCollectionActions, useCollectionItems, useOwnershipLookup} from 'app/hooks/useCollection';
import {SPACING} from 'app/theme';
import {ItemFormSheet} from './ItemFormSheet';

const MiniatureRow = memo(function MiniatureRowContent({miniature, ownedCount, onSelect}) {
    const {warscrollId, name, warscroll} = miniature;
    const typeName = formatKeyword(getUnitTypeKeyword(warscroll) ?? warscroll.kind);
    return (
        <CardItem title={name} hasChevron onPress={() => onSelect({warscrollId, name, quantity: warscroll.modelCount})}>
            <CaptionWithOwnedCount ownedCount={ownedCount}>
                {joinDetails([formatCount(warscroll.modelCount, 'model'), typeName])}
            </CaptionWithOwnedCount>
        </CardItem>
    );
});

function TypedNameCard({name, onSelect}) {
    return (
        <Card>
            <CardItem
                icon={PencilLine}
                iconColor="accent"
                title={name ? `Add “${name}”` : 'Add by name'}
                titleColor="accent"
                detail="For anything without a warscroll"
                onPress={() => onSelect({warscrollId: null, name, quantity: 1})}
            />
        </Card>
    );
}

/** Starts at the faction of the latest item or list. */
function useFactionChoice() {
    const {factions} = useRulesManifest();
    const summaries = [...useCollectionItems(), ...useSummaries('list')];
    const findFaction = (factionId) => factions.find(({id}) => id === factionId);
    const [recentFactionIds] = useState(() => uniq(summaries.map(({factionId}) => factionId)).filter(findFaction));
    const [factionId, setFactionId] = useState(recentFactionIds[0]);
    return {faction: findFaction(factionId) ?? factions[0], recentFactionIds, setFactionId};
}

/**
 * Adds items from a faction's warscrolls or by a typed name. It stays open for several adds.
 *
 * @param {{onAdded: (item: import('core/ports/apiSchema').CollectionItem) => void, onClose: () => void}} props
 */
export function AddMiniaturesSheet({onAdded, onClose}) {
    const {addItems, attachPhoto} = useCollectionActions();
    const {faction, recentFactionIds, setFactionId} = useFactionChoice();
    const {data: factionRules = null, isPending, isError, refetch} = useFactionRules(faction.id);
    const getOwnership = useOwnershipLookup(factionRules);
    const miniatures = useMemo(() => (factionRules ? listMiniatures(factionRules) : []), [factionRules]);
    const [query, setQuery] = useState('');
    const [selection, setSelection] = useState(null);

    const matchesQuery = createTextFilter(query);
    const matches = miniatures.filter(({name}) => matchesQuery(name));
    const typedName = query.trim();

    function addItem({item, pickedPhotoUri}) {
        setSelection(null);
        setQuery('');
        const [id] = addItems([item]);
        if (pickedPhotoUri) {
            attachPhoto(id, pickedPhotoUri);
        }
        onAdded(item);
        showToast(`Added ${item.name} ×${item.quantity}`);
    }

    return (
        <>
            <BottomSheet
                title="Add miniatures"
                subtitle={faction.name}
                isTall
                isScrollable={false}
                toolbar={
                    <SearchField
                        placeholder="Search or type a name"
                        value={query}
                        maxLength={MAX_ITEM_NAME_LENGTH}
                        onChangeText={setQuery}
                    />
                }
                footer={<Button label="Done" flex={1} onPress={onClose} />}
                onClose={onClose}>
                <FlatList
                    {...SCROLL_PROPS}
                    data={matches}
                    keyExtractor={({warscrollId}) => warscrollId}
                    windowSize={5}
                    contentContainerStyle={styles.content}
                    renderItem={({item, index}) => (
                        <CardSlice isFirst={index === 0} isLast={index === matches.length - 1}>
                            <MiniatureRow
                                miniature={item}
                                ownedCount={getOwnership(item).ownedCount}
                                onSelect={setSelection}
                            />
                        </CardSlice>
                    )}
                    ListHeaderComponent={
                        <View style={styles.header}>
                            {!typedName && (
                                <FactionField
                                    label="Faction"
                                    factionId={faction.id}
                                    recentFactionIds={recentFactionIds}
                                    onSelect={({id}) => setFactionId(id)}
                                />
                            )}
                            {!typedName && <TypedNameCard name="" onSelect={setSelection} />}
                            {isError && (
                                <Notice
                                    tone="danger"
                                    title="The warscrolls couldn’t be loaded"
                                    actionLabel="Retry"
                                    onAction={refetch}
                                />
                            )}
                        </View>
                    }
                    ListFooterComponent={typedName ? <TypedNameCard name={typedName} onSelect={setSelection} /> : null}
                    ListFooterComponentStyle={styles.footer}
                    ListEmptyComponent={isPending ? <LoadingState /> : null}
                />
            </BottomSheet>
            {selection && (
                <ItemFormSheet
                    item={createItem({...selection, factionId: faction.id, factionName: faction.name})}
                    isNew
                    onSave={addItem}
                    onClose={() => setSelection(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    content: {paddingHorizontal: SPACING.screen, paddingBottom: 4},
    header: {gap: SPACING.gap, paddingTop: 4, paddingBottom: SPACING.gap},
    footer: {paddingTop: SPACING.gap},
});
