import {differenceInMonths} from 'date-fns/differenceInMonths';
import {format} from 'date-fns/format';
import {StyleSheet, View} from 'react-native';
import {Card, Text, Touchable} from 'app/components';
import {LineChart} from 'app/components/games/LineChart';
import {TARGET_SIZE} from 'app/theme';
import {calculatePercentage, describeTally, formatTally, formatWinRate} from 'core/statistics';

const AXIS_WIDTH = 36;
const TICKS = [0, 50, 100];

/** From this span, a column is labelled with its month and year instead of its day. */
const MIN_MONTH_LABEL_SPAN_MONTHS = 9;

function formatDateRange({firstStartedAt, lastStartedAt}) {
    return `${format(firstStartedAt, 'd MMM ’yy')} – ${format(lastStartedAt, 'd MMM ’yy')}`;
}

function TrendColumn({point, datePattern, onOpenGames}) {
    const dateRange = formatDateRange(point);

    return (
        <Touchable
            aria-label={`${dateRange}: ${describeTally(point)}`}
            onPress={() => onOpenGames(dateRange, point.gameIds)}
            style={styles.column}>
            <Text variant="micro" color="textTertiary" align="center">
                {format(point.lastStartedAt, datePattern)}
            </Text>
            <Text variant="label" color="accent" align="center">
                {formatWinRate(point)}
            </Text>
            <Text variant="micro" color="textSecondary" align="center">
                {formatTally(point)}
            </Text>
        </Touchable>
    );
}

/**
 * The win rate of consecutive sets of games as a line, above each set's last date and record.
 *
 * @param {object} props
 * @param {import('core/statistics/trend').TrendPoint[]} props.trend
 * @param {import('../useCountedGames').OpenGames} props.onOpenGames
 */
export function WinRateChart({trend, onOpenGames}) {
    const spanMonths = differenceInMonths(trend.at(-1).lastStartedAt, trend[0].lastStartedAt);
    const datePattern = spanMonths < MIN_MONTH_LABEL_SPAN_MONTHS ? 'd MMM' : 'MMM ’yy';
    const points = trend.map(({winCount, gameCount}, index) => ({
        x: (index + 0.5) / trend.length,
        y: calculatePercentage(winCount, gameCount),
    }));

    return (
        <Card isPadded>
            <LineChart
                series={[{color: 'accent', points}]}
                ticks={TICKS}
                formatTick={(tick) => `${tick}%`}
                axisWidth={AXIS_WIDTH}
                accessibilityLabel={`Win rate over time: ${trend.map(formatWinRate).join(', ')}`}
            />
            <View style={styles.columns}>
                <Text variant="micro" color="textTertiary" style={styles.axisLabel}>
                    Up to
                </Text>
                {trend.map((point, index) => (
                    <TrendColumn key={index} point={point} datePattern={datePattern} onOpenGames={onOpenGames} />
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    columns: {flexDirection: 'row'},
    axisLabel: {width: AXIS_WIDTH},
    column: {flex: 1, minHeight: TARGET_SIZE, gap: 2},
});
