import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import {useCallback, useMemo, useState} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';
import {ActionSheet, CardSlice, SCROLL_PROPS, SectionHeader} from 'app/components';
import {GameRow} from 'app/components/games/GameRow';
import {useServices} from 'app/hooks';
import {SPACING} from 'app/theme';
import {describeResults, groupGamesByMonth} from 'core/games';
import {DeleteGameSheet} from '../DeleteGameSheet';

function MonthHeader({games}) {
    const {getTimestamp} = useServices().environment;
    const {startedAt} = games[0];

    return (
        <View style={styles.monthHeader}>
            <SectionHeader
                title={format(startedAt, isSameYear(startedAt, getTimestamp()) ? 'MMMM' : 'MMMM yyyy')}
                caption={describeResults(games)}
            />
        </View>
    );
}

function renderSectionHeader({section}) {
    return <MonthHeader games={section.data} />;
}

/**
 * Games by month. A long press on one offers its actions.
 *
 * @param {object} props
 * @param {import('core/games/history').Summary[]} props.summaries
 * @param {(summary: import('core/games/history').Summary) => void} props.onOpenGame
 * @param {number} props.bottomPadding
 * @param {React.ReactElement} [props.header]
 * @param {React.ReactElement} [props.emptyState]
 */
export function GameList({summaries, onOpenGame, bottomPadding, header, emptyState}) {
    const [pressedGame, setPressedGame] = useState(null);
    const [gameToDelete, setGameToDelete] = useState(null);
    const sections = useMemo(
        () => groupGamesByMonth(summaries).map(({key, games}) => ({key, data: games})),
        [summaries],
    );
    const renderItem = useCallback(
        ({item, index, section}) => (
            <CardSlice isFirst={index === 0} isLast={index === section.data.length - 1}>
                <GameRow summary={item} onPress={onOpenGame} onLongPress={setPressedGame} />
            </CardSlice>
        ),
        [onOpenGame],
    );

    return (
        <>
            <SectionList
                {...SCROLL_PROPS}
                sections={sections}
                renderItem={renderItem}
                renderSectionHeader={renderSectionHeader}
                stickySectionHeadersEnabled={false}
                initialNumToRender={14}
                windowSize={7}
                ListHeaderComponent={header}
                ListEmptyComponent={emptyState}
                contentContainerStyle={[styles.content, {paddingBottom: bottomPadding}]}
            />
            {pressedGame && (
                <ActionSheet
                    title={`vs ${pressedGame.opponentFaction}`}
                    subtitle={`${pressedGame.me.score}–${pressedGame.opponent.score} · ${format(pressedGame.startedAt, 'd MMM yyyy')}`}
                    actions={[
                        {label: 'Open game', icon: ScrollText, onPress: () => onOpenGame(pressedGame)},
                        {
                            label: 'Delete game',
                            icon: Trash,
                            isDestructive: true,
                            onPress: () => setGameToDelete(pressedGame),
                        },
                    ]}
                    onClose={() => setPressedGame(null)}
                />
            )}
            {gameToDelete && (
                <DeleteGameSheet
                    gameId={gameToDelete.id}
                    opponentFaction={gameToDelete.opponentFaction}
                    onClose={() => setGameToDelete(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, paddingHorizontal: SPACING.screen},
    monthHeader: {paddingTop: 2},
});
