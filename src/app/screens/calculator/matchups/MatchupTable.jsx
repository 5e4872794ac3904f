import {memo, useMemo, useState} from 'react';
import {Animated, useWindowDimensions, View} from 'react-native';
import {countModelsLeft, getHealthLeft} from 'core/damage';
import {DeferredContent, Span, Text} from 'app/components';
import {useTextFit} from 'app/hooks/useTextFit';
import {createThemedStyles, SPACING} from 'app/theme';
import {MatchupCell, MatchupLegend} from './MatchupCell';

/** @typedef {import('core/damage/combatants').Combatant} Combatant */
/** @typedef {ReturnType<typeof useMatchupLayout>} MatchupLayout */

const LABEL_WIDTH = 112;
const COLUMN_WIDTH = 72;
const ROW_HEIGHT = 46;

/**
 * Returns what keeps the headings aligned with the cells, which scroll separately: fixed sizes in proportion to the
 * text size, and the horizontal scroll offset.
 *
 * @returns {{labelWidth: number, columnWidth: number, rowHeight: number, onScroll: Function, headingStyle: object}}
 */
export function useMatchupLayout() {
    const {width} = useWindowDimensions();
    const scale = Math.max(1, useTextFit().scale);
    const [offset] = useState(() => new Animated.Value(0));

    return useMemo(
        () => ({
            labelWidth: Math.min(LABEL_WIDTH * scale, width / 3),
            columnWidth: COLUMN_WIDTH * scale,
            rowHeight: ROW_HEIGHT * scale,
            onScroll: Animated.event([{nativeEvent: {contentOffset: {x: offset}}}], {useNativeDriver: true}),
            headingStyle: {transform: [{translateX: Animated.multiply(offset, -1)}]},
        }),
        [scale, width, offset],
    );
}

/**
 * The targets' names and remaining health.
 *
 * @type {React.FC<{targets: Combatant[], layout: MatchupLayout}>}
 */
export const MatchupHeadings = memo(function MatchupHeadingsContent({targets, layout}) {
    const styles = useStyles();

    return (
        <View aria-hidden style={styles.header}>
            <View style={{width: layout.labelWidth}}>
                <Text variant="badge" color="textSecondary">
                    Mean damage
                </Text>
                <Text variant="micro" color="textTertiary">
                    % to destroy
                </Text>
            </View>
            <View style={styles.headings}>
                <Animated.View style={[styles.row, layout.headingStyle]}>
                    {targets.map((target) => (
                        <View key={target.id} style={[styles.heading, {width: layout.columnWidth}]}>
                            <Text variant="micro" align="center" numberOfLines={3} style={styles.headingName}>
                                {target.name}
                            </Text>
                            <Text variant="micro" color="textTertiary" numberOfLines={1}>
                                {getHealthLeft(target)} health
                            </Text>
                        </View>
                    ))}
                </Animated.View>
            </View>
        </View>
    );
});

function RowLabel({row: {attacker, isPartial}, height}) {
    const styles = useStyles();
    const modelCount = countModelsLeft(attacker);

    return (
        <View style={[styles.rowLabel, {height}]}>
            <Text variant="badge" numberOfLines={2}>
                {isPartial && '* '}
                {modelCount > 1 && <Span color="textTertiary">{modelCount} </Span>}
                {attacker.name}
            </Text>
        </View>
    );
}

/**
 * The attackers' names, beside cells that scroll sideways.
 *
 * @type {React.FC<{
 *     grid: import('core/damage/matchups').MatchupGrid,
 *     layout: MatchupLayout,
 *     onSelect: (attacker: Combatant, target: Combatant) => void,
 * }>}
 */
export const MatchupRows = memo(function MatchupRowsContent({grid: {rows, targets}, layout, onSelect}) {
    const styles = useStyles();
    const visibleColumnCount = Math.ceil((useWindowDimensions().width - layout.labelWidth) / layout.columnWidth);

    function renderCells({attacker, matchups}) {
        const cells = targets.map((target, index) => (
            <MatchupCell
                key={target.id}
                matchup={matchups[index]}
                pairName={`${attacker.name} against ${target.name}`}
                width={layout.columnWidth}
                onPress={() => onSelect(attacker, target)}
            />
        ));
        return (
            <View key={attacker.id} style={[styles.row, {height: layout.rowHeight}]}>
                {cells.slice(0, visibleColumnCount)}
                <DeferredContent>{cells.slice(visibleColumnCount)}</DeferredContent>
            </View>
        );
    }

    return (
        <View style={styles.body}>
            <View style={styles.row}>
                <View style={{width: layout.labelWidth}}>
                    {rows.map((row) => (
                        <RowLabel key={row.attacker.id} row={row} height={layout.rowHeight} />
                    ))}
                </View>
                <Animated.ScrollView horizontal scrollEventThrottle={16} onScroll={layout.onScroll}>
                    <View style={{width: targets.length * layout.columnWidth + SPACING.screen}}>
                        {rows.map(renderCells)}
                    </View>
                </Animated.ScrollView>
            </View>
            {rows.length > 0 && (
                <View style={styles.notes}>
                    <MatchupLegend />
                    <Text variant="caption" color="textTertiary">
                        Champions, weapon abilities and wards are counted; other abilities are not. Tap a cell to add
                        modifiers.
                        {rows.some(({isPartial}) => isPartial) && '\n* A weapon without numbers is left out.'}
                    </Text>
                </View>
            )}
        </View>
    );
});

const useStyles = createThemedStyles((colors) => ({
    header: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        paddingLeft: SPACING.screen,
        paddingBottom: 6,
        borderBottomWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.background,
    },
    headings: {flex: 1, flexDirection: 'row', overflow: 'hidden'},
    heading: {alignItems: 'center', justifyContent: 'flex-end', gap: 2, paddingHorizontal: 2},
    headingName: {maxWidth: '100%'},
    body: {paddingTop: 1, paddingLeft: SPACING.screen},
    row: {flexDirection: 'row'},
    rowLabel: {justifyContent: 'center', marginRight: 4, borderBottomWidth: 1, borderColor: colors.border},
    notes: {gap: SPACING.gap, paddingTop: SPACING.card, paddingRight: SPACING.screen},
}));
