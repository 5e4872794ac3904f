import range from 'lodash/range.js';
import {StyleSheet} from 'react-native';
import {Card, Row, Text} from 'app/components';
import {LineChart} from 'app/components/games/LineChart';
import {describeLead, formatPointsChange, getSideName, getTurnPoints, SIDES} from 'core/games';

const LABEL_WIDTH = 56;
const MAX_TICK_COUNT = 4;
const TICK_STEPS = [5, 10, 20, 50, 100, 250];
const COLORS_BY_SIDE = {me: 'accent', opponent: 'textSecondary'};

function listTicks(maxScore) {
    const step =
        TICK_STEPS.find((candidate) => maxScore / candidate <= MAX_TICK_COUNT) ?? Math.ceil(maxScore / MAX_TICK_COUNT);
    return range(0, Math.max(maxScore + step / 2, step + 1), step);
}

function TableRow({label, cells, variant, color}) {
    return (
        <Row gap={0} accessible role="group" aria-label={`${label}: ${cells.join(', ')}`}>
            <Text variant={variant} color={color} numberOfLines={1} style={styles.label}>
                {label}
            </Text>
            {cells.map((cell, index) => (
                <Text key={index} variant={variant} color={color} align="center" style={styles.cell}>
                    {cell}
                </Text>
            ))}
        </Row>
    );
}

/**
 * Both cumulative scores as lines, above a table of each round's points.
 *
 * @param {{state: import('core/games/state').GameState, rounds: import('core/games/state').RoundState[]}} props
 */
export function ScoreChart({state, rounds}) {
    const series = SIDES.map((side) => ({
        color: COLORS_BY_SIDE[side],
        isDashed: side === 'opponent',
        points: [
            {x: 0, y: 0, isUnmarked: true},
            ...rounds.map(({round, endScores}) => ({x: (round - 0.5) / rounds.length, y: endScores[side]})),
        ],
    }));

    return (
        <Card isPadded>
            <LineChart
                series={series}
                ticks={listTicks(Math.max(state.scores.me, state.scores.opponent))}
                axisWidth={LABEL_WIDTH}
                isGapShaded
                accessibilityLabel={`Score after each round. ${describeLead(state)}.`}
            />
            <TableRow label="Round" variant="overline" color="textTertiary" cells={rounds.map(({round}) => round)} />
            {SIDES.map((side) => (
                <TableRow
                    key={side}
                    label={getSideName(state.game, side, 'Them')}
                    variant="label"
                    color={COLORS_BY_SIDE[side]}
                    cells={rounds.map(({turns}) => formatPointsChange(getTurnPoints(turns[side])))}
                />
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    label: {width: LABEL_WIDTH},
    cell: {flex: 1},
});
