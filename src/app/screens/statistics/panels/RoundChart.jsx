import sumBy from 'lodash/sumBy.js';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Divider, Row, SegmentedControl, Text, Touchable} from 'app/components';
import {SPACING, useTheme} from 'app/theme';
import {mapSides, SIDES} from 'core/games';
import {formatMean, formatMeanDifference} from 'core/statistics';

const PLOT_HEIGHT = 104;
const LABEL_WIDTH = 46;
const CATEGORY_OPTIONS = [
    {value: 'all', label: 'All', categories: ['tacticPoints', 'objectivePoints']},
    {value: 'objectives', label: 'Objectives', categories: ['objectivePoints']},
    {value: 'tactics', label: 'Tactics', categories: ['tacticPoints']},
];
const COLORS_BY_SIDE = {
    me: {text: 'accent', outline: 'accent', objectivePoints: 'accent', tacticPoints: 'accentSubtle'},
    opponent: {
        text: 'textSecondary',
        outline: 'borderStrong',
        objectivePoints: 'borderStrong',
        tacticPoints: 'surfaceRaised',
    },
};

function sumCategories(roundFigures, categories) {
    return mapSides((side) => sumBy(categories, (category) => roundFigures[side][category]));
}

function Segment({side, category, style}) {
    const {colors} = useTheme();
    const sideColors = COLORS_BY_SIDE[side];
    const paintStyle = {borderColor: colors[sideColors.outline], backgroundColor: colors[sideColors[category]]};
    return <View style={[styles.segment, paintStyle, style]} />;
}

function TableColumn({texts: {heading, me, opponent, difference}, align}) {
    const textProps = {align, numberOfLines: 1, adjustsFontSizeToFit: true};

    return (
        <View style={styles.tableColumn}>
            <Text variant="micro" color="textTertiary" {...textProps}>
                {heading}
            </Text>
            <Text variant="label" color={COLORS_BY_SIDE.me.text} {...textProps}>
                {me}
            </Text>
            <Text variant="label" color={COLORS_BY_SIDE.opponent.text} {...textProps}>
                {opponent}
            </Text>
            <Text variant="label" {...textProps}>
                {difference}
            </Text>
        </View>
    );
}

function RoundColumn({roundFigures, categories, maxPoints, onOpenGames}) {
    const {round, gameIds} = roundFigures;
    const points = sumCategories(roundFigures, categories);
    const texts = {
        heading: round,
        difference: formatMeanDifference(points.me, points.opponent),
        ...mapSides((side) => formatMean(points[side])),
    };

    function renderSegment(side, category) {
        const height = (PLOT_HEIGHT * roundFigures[side][category]) / maxPoints;
        return height > 0 && <Segment key={category} side={side} category={category} style={{height}} />;
    }

    return (
        <Touchable
            aria-label={`Round ${round}: you average ${texts.me} points, your opponents ${texts.opponent}`}
            onPress={() => onOpenGames(`Round ${round}`, gameIds)}
            style={styles.roundColumn}>
            <View style={styles.plot}>
                {SIDES.map((side) => (
                    <View key={side} style={styles.bar}>
                        {categories.map((category) => renderSegment(side, category))}
                    </View>
                ))}
            </View>
            <Divider />
            <TableColumn texts={texts} align="center" />
        </Touchable>
    );
}

function LegendItem({category, label}) {
    return (
        <Row gap={3}>
            {SIDES.map((side) => (
                <Segment key={side} side={side} category={category} style={styles.swatch} />
            ))}
            <Text variant="caption" color="textSecondary" style={styles.legendLabel}>
                {label}
            </Text>
        </Row>
    );
}

/**
 * Both sides' average points in each round, as bars split into objectives and tactics, above the same as a table.
 *
 * @param {object} props
 * @param {import('core/statistics/scoring').RoundFigures[]} props.rounds
 * @param {import('../useCountedGames').OpenGames} props.onOpenGames
 */
export function RoundChart({rounds, onOpenGames}) {
    const [optionValue, setOptionValue] = useState('all');
    const {categories} = CATEGORY_OPTIONS.find(({value}) => value === optionValue);
    const maxPoints = Math.max(1, ...rounds.flatMap((figures) => Object.values(sumCategories(figures, categories))));

    return (
        <Card isPadded>
            <Row aria-hidden gap={SPACING.screen} style={styles.legend}>
                <LegendItem category="objectivePoints" label="Objectives" />
                <LegendItem category="tacticPoints" label="Tactics" />
            </Row>
            <View style={styles.columns}>
                <View aria-hidden style={styles.labels}>
                    <TableColumn texts={{heading: 'Round', me: 'You', opponent: 'Them', difference: 'Gap'}} />
                </View>
                {rounds.map((roundFigures) => (
                    <RoundColumn
                        key={roundFigures.round}
                        roundFigures={roundFigures}
                        categories={categories}
                        maxPoints={maxPoints}
                        onOpenGames={onOpenGames}
                    />
                ))}
            </View>
            <SegmentedControl
                accessibilityLabel="Points from"
                options={CATEGORY_OPTIONS}
                value={optionValue}
                onChange={setOptionValue}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    legend: {justifyContent: 'flex-end'},
    legendLabel: {paddingLeft: 3},
    swatch: {width: 10, height: 12},
    columns: {flexDirection: 'row', alignItems: 'flex-end', paddingVertical: 4},
    labels: {width: LABEL_WIDTH},
    roundColumn: {flex: 1},
    plot: {height: PLOT_HEIGHT + 2, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 3},
    bar: {width: 16, gap: 2},
    segment: {borderWidth: 1, borderRadius: 2},
    tableColumn: {gap: 4, paddingTop: 6},
});
