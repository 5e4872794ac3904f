import uniq from 'lodash/uniq.js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Import from 'lucide-react-native/icons/import';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useCallback, useMemo, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {searchListSummaries} from 'core/armyLists';
import {
    Button,
    CardSlice,
    EmptyState,
    FLOATING_ACTION_CLEARANCE,
    FloatingAction,
    IconButton,
    OptionSheet,
    Screen,
    SCROLL_PROPS,
    SearchField,
    SectionHeader,
    TabHeader,
} from 'app/components';
import {ListRow} from 'app/components/lists/ListRow';
import {usePreference, useSummaries} from 'app/hooks';
import {SPACING} from 'app/theme';
import {DeleteListSheet} from '../DeleteListSheet';
import {NameSuggestion} from '../NameSuggestion';
import {HomeOverview} from './HomeOverview';
import {ListActionsSheet} from './ListActionsSheet';
import {NewListSheet} from './NewListSheet';
import {NoLists} from './NoLists';

const SORT_OPTIONS = [
    {value: 'recent', label: 'Recent'},
    {value: 'name', label: 'Name'},
    {value: 'faction', label: 'Faction'},
    {value: 'points', label: 'Points'},
];

/**
 * Home: the latest game and the player's lists.
 *
 * @param {object} props
 * @param {(listId: string) => void} props.onOpenList Must be stable.
 * @param {(listId: string) => void} props.onReviewList
 * @param {(listId?: string) => void} props.onStartGame
 * @param {(gameSummary: object) => void} props.onOpenGame
 * @param {() => void} props.onImport
 * @param {() => void} props.onSignIn
 */
export function ListsScreen({onOpenList, onReviewList, onStartGame, onOpenGame, onImport, onSignIn}) {
    const summaries = useSummaries('list');
    const [sortOrder, setSortOrder] = usePreference('listSortOrder', 'recent');
    const [query, setQuery] = useState(null);
    const [sheet, setSheet] = useState(null);
    const [draftName, setDraftName] = useState('');

    const hasLists = summaries.length > 0;
    const isSearching = hasLists && query !== null;
    const matches = useMemo(
        () => searchListSummaries(summaries, query ?? '', sortOrder),
        [summaries, query, sortOrder],
    );

    const openList = useCallback((summary) => onOpenList(summary.id), [onOpenList]);
    const openActions = useCallback((summary) => setSheet({kind: 'actions', summary}), []);
    const openNewList = () => setSheet({kind: 'newList'});
    const closeSheet = () => setSheet(null);

    function closeNewList(typedName) {
        setDraftName(typedName);
        closeSheet();
    }

    function openCreatedList(listId) {
        closeNewList('');
        setQuery(null);
        onOpenList(listId);
    }

    return (
        <Screen>
            <TabHeader
                title="Lists"
                actions={
                    <>
                        {hasLists && (
                            <IconButton
                                icon={isSearching ? X : Search}
                                accessibilityLabel={isSearching ? 'Close search' : 'Search lists'}
                                onPress={() => setQuery(isSearching ? null : '')}
                            />
                        )}
                        <IconButton icon={Import} accessibilityLabel="Import a list" onPress={onImport} />
                    </>
                }
            />
            {isSearching && (
                <SearchField
                    placeholder="Search name or faction"
                    value={query}
                    onChangeText={setQuery}
                    autoFocus
                    style={styles.search}
                />
            )}
            <FlatList
                {...SCROLL_PROPS}
                data={matches}
                windowSize={5}
                contentContainerStyle={[styles.content, hasLists && styles.aboveAction]}
                renderItem={({item, index}) => (
                    <CardSlice isFirst={index === 0} isLast={index === matches.length - 1}>
                        <ListRow summary={item} onPress={openList} onLongPress={openActions} />
                    </CardSlice>
                )}
                ListHeaderComponent={
                    <>
                        {!isSearching && (
                            <HomeOverview
                                listSummaries={summaries}
                                onReviewList={onReviewList}
                                onOpenGame={onOpenGame}
                                onSignIn={onSignIn}
                            />
                        )}
                        {matches.length > 0 && (
                            <SectionHeader
                                title="Your lists"
                                actionLabel={SORT_OPTIONS.find(({value}) => value === sortOrder).label}
                                actionIcon={ChevronDown}
                                onAction={() => setSheet({kind: 'sort'})}
                            />
                        )}
                    </>
                }
                ListEmptyComponent={
                    isSearching ? (
                        <EmptyState
                            icon={Search}
                            title="No list found"
                            message={`No name or faction matches “${query.trim()}”.`}>
                            <NameSuggestion
                                query={query}
                                names={summaries.flatMap(({name, factionName}) => [name, factionName])}
                                onSelect={setQuery}
                            />
                            <Button label="Show all lists" variant="text" onPress={() => setQuery(null)} />
                        </EmptyState>
                    ) : (
                        <NoLists onCreateList={openNewList} onStartGame={onStartGame} />
                    )
                }
            />
            {hasLists && !isSearching && (
                <FloatingAction>
                    <Button label="New list" icon={Plus} onPress={openNewList} />
                </FloatingAction>
            )}
            {sheet?.kind === 'newList' && (
                <NewListSheet
                    initialName={draftName}
                    recentFactionIds={uniq(summaries.map(({factionId}) => factionId))}
                    onCreated={openCreatedList}
                    onClose={closeNewList}
                />
            )}
            {sheet?.kind === 'sort' && (
                <OptionSheet
                    title="Sort lists"
                    options={SORT_OPTIONS}
                    value={sortOrder}
                    onSelect={setSortOrder}
                    onClose={closeSheet}
                />
            )}
            {sheet?.kind === 'actions' && (
                <ListActionsSheet
                    summary={sheet.summary}
                    onPlay={() => onStartGame(sheet.summary.id)}
                    onDelete={() => setSheet({...sheet, kind: 'delete'})}
                    onClose={closeSheet}
                />
            )}
            {sheet?.kind === 'delete' && (
                <DeleteListSheet listId={sheet.summary.id} name={sheet.summary.name} onClose={closeSheet} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    search: {marginHorizontal: SPACING.screen},
    content: {flexGrow: 1, paddingHorizontal: SPACING.screen},
    aboveAction: {paddingBottom: FLOATING_ACTION_CLEARANCE},
});
