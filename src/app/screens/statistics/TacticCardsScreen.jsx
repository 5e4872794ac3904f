import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {Screen, ScreenHeader} from 'app/components';
import {SPACING} from 'app/theme';
import {calculateCardFigures} from 'core/statistics';
import {StatisticsList} from './parts/StatisticsList';
import {TACTIC_CARD_FOOTNOTE, TacticCardFigures} from './parts/TacticCardFigures';
import {useCountedGames} from './useCountedGames';

/**
 * The figures of every tactic card that the player has taken.
 *
 * @param {object} props
 * @param {import('core/statistics/selection').Filters} props.filters
 * @param {import('./useCountedGames').OpenGames} props.onOpenGames
 * @param {() => void} props.onBack
 */
export function TacticCardsScreen({filters, onOpenGames, onBack}) {
    const {games} = useCountedGames(filters);
    const cards = useMemo(() => calculateCardFigures(games), [games]);

    return (
        <Screen>
            <ScreenHeader title="Tactic cards" onBack={onBack} />
            <StatisticsList
                data={cards}
                renderItem={({item}) => <TacticCardFigures card={item} onOpenGames={onOpenGames} />}
                initialNumToRender={4}
                contentContainerStyle={styles.cards}
                footnote={TACTIC_CARD_FOOTNOTE}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    cards: {gap: SPACING.gap},
});
