import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {CardSlice, Screen, ScreenHeader, SegmentedControl} from 'app/components';
import {SPACING} from 'app/theme';
import {calculateBreakdown} from 'core/statistics';
import {BREAKDOWN_APPEARANCES, BreakdownItem} from './parts/Breakdown';
import {Footnote} from './parts/Notes';
import {StatisticsList} from './parts/StatisticsList';
import {useCountedGames} from './useCountedGames';

const RANKING_OPTIONS = [
    {value: 'best', label: 'Best'},
    {value: 'worst', label: 'Worst'},
    {value: 'mostPlayed', label: 'Most played'},
];
const NOTES_BY_RANKING = {
    best: 'More games count for more: 8 wins in 10 beats 1 in 1.',
    worst: 'More games count for more: 8 losses in 10 is worse than 1 in 1.',
    mostPlayed: 'Records are wins–draws–losses.',
};

/**
 * Every row of one breakdown.
 *
 * @param {object} props
 * @param {keyof typeof BREAKDOWN_APPEARANCES} props.dimension
 * @param {import('core/statistics/selection').Filters} props.filters
 * @param {import('./useCountedGames').OpenGames} props.onOpenGames
 * @param {() => void} props.onBack
 */
export function BreakdownScreen({dimension, filters, onOpenGames, onBack}) {
    const {games} = useCountedGames(filters);
    const [ranking, setRanking] = useState('best');
    const rows = useMemo(() => calculateBreakdown(games, dimension, ranking), [games, dimension, ranking]);

    return (
        <Screen>
            <ScreenHeader title={BREAKDOWN_APPEARANCES[dimension].title} onBack={onBack} />
            <SegmentedControl
                accessibilityLabel="Order"
                options={RANKING_OPTIONS}
                value={ranking}
                onChange={setRanking}
                style={styles.ranking}
            />
            <StatisticsList
                key={ranking}
                data={rows}
                renderItem={({item, index}) => (
                    <CardSlice isFirst={index === 0} isLast={index === rows.length - 1}>
                        <BreakdownItem dimension={dimension} row={item} onOpenGames={onOpenGames} />
                    </CardSlice>
                )}
                ListHeaderComponent={<Footnote>{NOTES_BY_RANKING[ranking]}</Footnote>}
                ListHeaderComponentStyle={styles.note}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    ranking: {marginHorizontal: SPACING.screen, marginBottom: SPACING.gap},
    note: {paddingBottom: 4},
});
