import sumBy from 'lodash/sumBy.js';
import Layers from 'lucide-react-native/icons/layers';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {describeValidity} from 'core/armyLists';
import {formatCount} from 'core/text';
import {BadgeRow, StackedBar, StatusBadge, Text, Touchable} from 'app/components';
import {ValidityBadge} from 'app/components/lists/ValidityBadge';
import {useHaptics} from 'app/hooks';
import {SPACING} from 'app/theme';

function listSegments({list, regiments, regimentsOfRenown, totalPoints, remainingPoints}) {
    if (remainingPoints < 0) {
        return [
            {value: list.pointsLimit, color: 'borderStrong'},
            {value: -remainingPoints, color: 'danger'},
        ];
    }
    const segments = [...regiments, ...regimentsOfRenown].map(({points}) => ({value: points, color: 'accent'}));
    return [...segments, {value: totalPoints - sumBy(segments, 'value'), color: 'accent'}];
}

function useOverLimitHaptic(isOverLimit) {
    const triggerHaptic = useHaptics();
    const wasOverLimit = useRef(isOverLimit);

    useEffect(() => {
        if (isOverLimit && !wasOverLimit.current) {
            triggerHaptic('warning');
        }
        wasOverLimit.current = isOverLimit;
    }, [isOverLimit, triggerHaptic]);
}

/**
 * The running total, drops and validity over one bar segment per regiment. A tap opens the itemised total.
 *
 * @param {import('./useListEditor').EditorProps} props
 */
export function PointsBar({resolvedList, violations, editor}) {
    const {list, totalPoints, remainingPoints, dropCount} = resolvedList;
    const violationCodes = violations.map(({code}) => code);
    const dropsText = formatCount(dropCount, 'drop');
    useOverLimitHaptic(remainingPoints < 0);

    return (
        <Touchable
            aria-label={`${totalPoints} of ${list.pointsLimit} points, ${dropsText}, ${describeValidity(violationCodes)}`}
            accessibilityHint="Shows the itemised total"
            onPress={() => editor.runAction({kind: 'showPoints'})}
            style={styles.bar}>
            <View style={styles.line}>
                <View style={styles.total}>
                    <Text variant="figure" color={remainingPoints < 0 ? 'danger' : 'textPrimary'}>
                        {totalPoints}
                    </Text>
                    <Text variant="caption" color="textSecondary">
                        / {list.pointsLimit}
                    </Text>
                </View>
                <BadgeRow style={styles.badges}>
                    <StatusBadge label={dropsText} icon={Layers} />
                    {remainingPoints > 0 && totalPoints > 0 && (
                        <StatusBadge label={`${remainingPoints} left`} tone="accent" />
                    )}
                    <ValidityBadge violationCodes={violationCodes} />
                </BadgeRow>
            </View>
            <StackedBar segments={listSegments(resolvedList)} total={list.pointsLimit} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    bar: {gap: 5, paddingHorizontal: SPACING.screen, paddingTop: 2, paddingBottom: SPACING.card},
    line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4},
    total: {flexGrow: 1, flexDirection: 'row', alignItems: 'baseline', gap: 4},
    badges: {maxWidth: '100%'},
});
