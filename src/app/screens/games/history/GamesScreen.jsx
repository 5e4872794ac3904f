import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Swords from 'lucide-react-native/icons/swords';
import X from 'lucide-react-native/icons/x';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
    Button,
    EmptyState,
    FLOATING_ACTION_CLEARANCE,
    FloatingAction,
    IconButton,
    Screen,
    StorageNotices,
    TabHeader,
} from 'app/components';
import {LatestGameCard} from 'app/components/games/LatestGameCard';
import {SyncNotice} from 'app/components/sync/SyncNotice';
import {useSummaries} from 'app/hooks';
import {SPACING} from 'app/theme';
import {filterGames, findGameInProgress, suggestGameQuery} from 'core/games';
import {GameFilterBar} from './GameFilterBar';
import {GameList} from './GameList';

const EMPTY_SEARCH = {query: '', filters: {}};

function NoMatches({summaries, query, onChangeSearch}) {
    const suggestion = suggestGameQuery(summaries, query);

    return (
        <EmptyState
            icon={Search}
            title="No games found"
            message={query.trim() ? `No game matches “${query.trim()}”.` : 'No game matches those filters.'}>
            <Button
                label={suggestion ? `Search for ${suggestion}` : 'Show all games'}
                variant="secondary"
                onPress={() => onChangeSearch({...EMPTY_SEARCH, query: suggestion ?? ''})}
            />
        </EmptyState>
    );
}

function NoGames({hasGameInProgress, onNewGame, onAddPastGame}) {
    return (
        <EmptyState
            icon={Swords}
            title={hasGameInProgress ? 'No finished games yet' : 'No battles fought yet'}
            message="Track the score, tactics and objectives for both sides. Finished games are kept here.">
            <Button
                label={hasGameInProgress ? 'New game' : 'Start a game'}
                variant={hasGameInProgress ? 'secondary' : 'primary'}
                icon={Swords}
                onPress={onNewGame}
            />
            <Button label="Enter an earlier result" variant="text" onPress={onAddPastGame} />
        </EmptyState>
    );
}

/**
 * The Games tab: the game in progress and the history, with search and filters.
 *
 * @param {object} props
 * @param {(summary: import('core/games/history').Summary) => void} props.onOpenGame
 * @param {() => void} props.onNewGame
 * @param {() => void} props.onAddPastGame
 * @param {() => void} props.onOpenStatistics
 * @param {() => void} props.onSignIn
 */
export function GamesScreen({onOpenGame, onNewGame, onAddPastGame, onOpenStatistics, onSignIn}) {
    const summaries = useSummaries('game');
    const [search, setSearch] = useState(null);
    const featuredGame = search ? null : findGameInProgress(summaries);
    const listedGames = useMemo(
        () =>
            search
                ? filterGames(summaries, search.query, search.filters)
                : summaries.filter((summary) => summary !== featuredGame),
        [summaries, search, featuredGame],
    );
    const hasListedGames = listedGames.length > 0;

    return (
        <Screen>
            <TabHeader
                title="Games"
                actions={
                    <>
                        {search && (
                            <IconButton
                                icon={X}
                                color="accent"
                                accessibilityLabel="Close search"
                                onPress={() => setSearch(null)}
                            />
                        )}
                        {!search && hasListedGames && (
                            <IconButton
                                icon={ListFilter}
                                accessibilityLabel="Search and filter"
                                onPress={() => setSearch(EMPTY_SEARCH)}
                            />
                        )}
                        <IconButton icon={CalendarPlus} accessibilityLabel="Add a past game" onPress={onAddPastGame} />
                        <IconButton
                            icon={ChartNoAxesColumn}
                            accessibilityLabel="Statistics"
                            onPress={onOpenStatistics}
                        />
                    </>
                }
            />
            {search && <GameFilterBar summaries={summaries} search={search} onChange={setSearch} />}
            <GameList
                summaries={listedGames}
                onOpenGame={onOpenGame}
                bottomPadding={hasListedGames ? FLOATING_ACTION_CLEARANCE : SPACING.screen}
                header={
                    <View style={styles.header}>
                        <SyncNotice onSignIn={onSignIn} />
                        <StorageNotices />
                        {featuredGame && (
                            <LatestGameCard summary={featuredGame} onPress={() => onOpenGame(featuredGame)} />
                        )}
                    </View>
                }
                emptyState={
                    search ? (
                        <NoMatches summaries={summaries} query={search.query} onChangeSearch={setSearch} />
                    ) : (
                        <NoGames
                            hasGameInProgress={featuredGame !== null}
                            onNewGame={onNewGame}
                            onAddPastGame={onAddPastGame}
                        />
                    )
                }
            />
            {hasListedGames && (
                <FloatingAction>
                    <Button label="New game" icon={Plus} onPress={onNewGame} />
                </FloatingAction>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: {gap: SPACING.gap},
});
