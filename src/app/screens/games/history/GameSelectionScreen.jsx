import Swords from 'lucide-react-native/icons/swords';
import {useMemo} from 'react';
import {Button, EmptyState, Screen, ScreenHeader, Text, useBottomPadding} from 'app/components';
import {useSummaries} from 'app/hooks';
import {describeResults} from 'core/games';
import {formatCount, joinDetails} from 'core/text';
import {GameList} from './GameList';

/**
 * The games behind a figure.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string[]} props.gameIds
 * @param {(summary: import('core/games/history').Summary) => void} props.onOpenGame
 * @param {() => void} props.onBack
 */
export function GameSelectionScreen({title, gameIds, onOpenGame, onBack}) {
    const summaries = useSummaries('game');
    const selectedGames = useMemo(() => {
        const selectedIds = new Set(gameIds);
        return summaries.filter(({id}) => selectedIds.has(id));
    }, [summaries, gameIds]);

    return (
        <Screen>
            <ScreenHeader title="Games" onBack={onBack} />
            <GameList
                summaries={selectedGames}
                onOpenGame={onOpenGame}
                bottomPadding={useBottomPadding()}
                header={
                    <>
                        <Text variant="heading" role="heading" align="center">
                            {title}
                        </Text>
                        <Text variant="caption" color="textSecondary" align="center">
                            {joinDetails([formatCount(selectedGames.length, 'game'), describeResults(selectedGames)])}
                        </Text>
                    </>
                }
                emptyState={
                    <EmptyState icon={Swords} title="No games left here" message="These games have been deleted.">
                        <Button label="Go back" variant="secondary" onPress={onBack} />
                    </EmptyState>
                }
            />
        </Screen>
    );
}
