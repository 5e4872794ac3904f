import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider, Row, Span, Text, Touchable} from 'app/components';
import {useTextFit} from 'app/hooks/useTextFit';
import {SPACING} from 'app/theme';
import {calculatePercentage, describeTally} from 'core/statistics';
import {formatCount} from 'core/text';

const TABLE_WIDTH = 160;
const PERCENTAGE_WIDTH = 34;
const RESULT_LINES = [
    {label: 'Wins', countField: 'winCount'},
    {label: 'Draws', countField: 'drawCount'},
    {label: 'Losses', countField: 'lossCount'},
];

function ResultLine({label, count, gameCount}) {
    const {scale} = useTextFit();

    return (
        <Row style={styles.line}>
            <Text variant="caption" color="textSecondary" style={styles.lineLabel}>
                {label}
            </Text>
            <Text variant="number">{count}</Text>
            <Text variant="caption" color="textTertiary" align="right" style={{minWidth: PERCENTAGE_WIDTH * scale}}>
                {`${calculatePercentage(count, gameCount)}%`}
            </Text>
        </Row>
    );
}

/**
 * The overall win rate, beside the counts and rates of wins, draws and losses.
 *
 * @param {{total: import('core/statistics/tally').Tally, onPress: () => void}} props
 */
export function Headline({total, onPress}) {
    const {isNarrow} = useTextFit();
    const gameCountText = formatCount(total.gameCount, 'game');

    return (
        <Touchable aria-label={`${gameCountText}: ${describeTally(total)}`} onPress={onPress} style={styles.headline}>
            <View>
                <View style={styles.rate}>
                    <Text variant={isNarrow ? 'figureLarge' : 'score'} color="accent" isProportional>
                        {calculatePercentage(total.winCount, total.gameCount)}
                    </Text>
                    <Text variant={isNarrow ? 'heading' : 'display'} color="accent">
                        %
                    </Text>
                </View>
                <Text variant="caption" style={styles.caption}>
                    {isNarrow ? 'win rate over\n' : 'win rate over '}
                    <Span font="semiBold">{gameCountText}</Span>
                </Text>
            </View>
            <View style={styles.table}>
                {RESULT_LINES.map(({label, countField}, index) => (
                    <Fragment key={label}>
                        {index > 0 && <Divider />}
                        <ResultLine label={label} count={total[countField]} gameCount={total.gameCount} />
                    </Fragment>
                ))}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    headline: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-end',
        justifyContent: 'space-between',
        columnGap: SPACING.gap,
    },
    rate: {flexDirection: 'row', alignItems: 'baseline', gap: 2, marginTop: -SPACING.card},
    caption: {marginTop: -SPACING.gap, paddingBottom: SPACING.gap},
    table: {minWidth: TABLE_WIDTH},
    line: {paddingVertical: 6},
    lineLabel: {flexGrow: 1},
});
