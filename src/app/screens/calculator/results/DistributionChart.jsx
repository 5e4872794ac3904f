import clamp from 'lodash/clamp.js';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatProbability} from 'core/damage';
import {Span, Text} from 'app/components';
import {useElementSize} from 'app/hooks';
import {PLOT_HEIGHT} from './chartLayout';
import {AXIS_MARGINS, DistributionPlot} from './DistributionPlot';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

function describeTypicalDamage({min, max}) {
    return `Usually ${min === max ? min : `${min}–${max}`} damage`;
}

function describeBin({minDamage, atLeastProbability}) {
    return `${formatProbability(atLeastProbability)} chance of at least ${minDamage} damage`;
}

/**
 * The distribution of total damage. A touch or a drag gives the chance of at least that much.
 *
 * @param {{odds: import('core/damage/analysis').Odds, targetName?: string}} props
 */
export function DistributionChart({odds, targetName = 'the unit'}) {
    const {histogram, destroyDamage, typicalDamage} = odds;
    const [size, sizeProps] = useElementSize();
    const [touchedBin, setTouchedBin] = useState(null);
    // A bin of earlier odds is not in this histogram, so a change of input clears the selection.
    const selectedIndex = histogram.includes(touchedBin) ? histogram.indexOf(touchedBin) : null;
    const readout = selectedIndex === null ? describeTypicalDamage(typicalDamage) : describeBin(touchedBin);
    const hasDestroyingBar = histogram.at(-1).minDamage >= destroyDamage;

    function selectBin(index) {
        setTouchedBin(histogram[clamp(index, 0, histogram.length - 1)]);
    }

    function handleTouch({nativeEvent}) {
        selectBin(Math.floor((histogram.length * nativeEvent.locationX) / size.width));
    }

    function handleAccessibilityAction({nativeEvent}) {
        selectBin((selectedIndex ?? 0) + (nativeEvent.actionName === 'increment' ? 1 : -1));
    }

    return (
        <View style={styles.chart}>
            <Text variant="badge" color={hasDestroyingBar ? 'accent' : 'textTertiary'} align="right" numberOfLines={1}>
                {destroyDamage}+ damage destroys {targetName}
            </Text>
            <View
                {...sizeProps}
                accessible
                role="slider"
                aria-label="Damage distribution"
                aria-valuetext={readout}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={handleAccessibilityAction}
                onStartShouldSetResponder={() => true}
                onResponderGrant={handleTouch}
                onResponderMove={handleTouch}
                style={styles.plot}>
                {size && <DistributionPlot odds={odds} width={size.width} selectedIndex={selectedIndex} />}
            </View>
            <Text variant="caption" color="textTertiary" align="center" numberOfLines={1}>
                <Span color="textPrimary">{readout}</Span>
                {selectedIndex === null && ' · Touch a bar'}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    chart: {gap: 4},
    plot: {height: PLOT_HEIGHT + AXIS_MARGINS.bottom, marginLeft: AXIS_MARGINS.left},
});
