import clamp from 'lodash/clamp.js';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {CardSlice, IconButton, Row, Screen, ScreenHeader, Text} from 'app/components';
import {SPACING} from 'app/theme';
import {calculateFactionGrid} from 'core/statistics';
import {GridHeadings, GridRow, useGridColumnCount} from './parts/FactionGrid';
import {StatisticsList} from './parts/StatisticsList';
import {useCountedGames} from './useCountedGames';

function ColumnPager({startIndex, pageSize, columnCount, onChange}) {
    return (
        <Row style={styles.pager}>
            <IconButton
                icon={ChevronLeft}
                tone="neutral"
                accessibilityLabel="Previous factions"
                isDisabled={startIndex === 0}
                onPress={() => onChange(startIndex - pageSize)}
            />
            <Text variant="label" color="textSecondary" align="center" style={styles.pagerText}>
                {`Your factions ${startIndex + 1}–${startIndex + pageSize} of ${columnCount}`}
            </Text>
            <IconButton
                icon={ChevronRight}
                tone="neutral"
                accessibilityLabel="Next factions"
                isDisabled={startIndex + pageSize === columnCount}
                onPress={() => onChange(startIndex + pageSize)}
            />
        </Row>
    );
}

/**
 * Each of the player's factions against every opposing faction, a page of columns at a time.
 *
 * @param {object} props
 * @param {import('core/statistics/selection').Filters} props.filters
 * @param {import('./useCountedGames').OpenGames} props.onOpenGames
 * @param {() => void} props.onBack
 */
export function FactionGridScreen({filters, onOpenGames, onBack}) {
    const {games} = useCountedGames(filters);
    const {columns, rows} = useMemo(() => calculateFactionGrid(games), [games]);
    const pageSize = Math.min(useGridColumnCount(), columns.length);
    const [requestedIndex, setRequestedIndex] = useState(0);
    const startIndex = clamp(requestedIndex, 0, columns.length - pageSize);
    const visibleColumns = columns.slice(startIndex, startIndex + pageSize);

    return (
        <Screen>
            <ScreenHeader title="Matchups" onBack={onBack} />
            {columns.length > pageSize && (
                <ColumnPager
                    startIndex={startIndex}
                    pageSize={pageSize}
                    columnCount={columns.length}
                    onChange={setRequestedIndex}
                />
            )}
            {rows.length > 0 && (
                <View style={styles.headings}>
                    <CardSlice isFirst isLast={false}>
                        <GridHeadings columns={visibleColumns} />
                    </CardSlice>
                </View>
            )}
            <StatisticsList
                data={rows}
                renderItem={({item, index}) => (
                    <CardSlice isFirst={false} isLast={index === rows.length - 1}>
                        <GridRow row={item} columns={visibleColumns} onOpenGames={onOpenGames} />
                    </CardSlice>
                )}
                footnote="Win rate above wins–draws–losses. Red matchups have more losses than wins."
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    pager: {paddingHorizontal: SPACING.card, paddingBottom: 4},
    pagerText: {flex: 1},
    headings: {paddingHorizontal: SPACING.screen},
});
