import {Canvas, DashPathEffect, Line, Rect, RoundedRect} from '@shopify/react-native-skia';
import {StyleSheet, View} from 'react-native';
import {Text} from 'app/components';
import {useTheme} from 'app/theme';
import {layOutChart, PLOT_HEIGHT} from './chartLayout';

/** The room that the axis labels need to the left of the plot and below it. */
export const AXIS_MARGINS = {left: 32, bottom: 22};

const DAMAGE_LABEL_WIDTH = 44;
const LABEL_HEIGHT = 20;

function AxisLabel({children, color = 'textTertiary', style}) {
    return (
        <View style={[styles.label, style]}>
            <Text variant="micro" color={color} maxFontSizeMultiplier={1}>
                {children}
            </Text>
        </View>
    );
}

/**
 * Draws the bars, with the axis labels outside its bounds. Bars from `selectedIndex` on are highlighted; without a
 * selection, those that destroy the target are.
 *
 * @param {{odds: import('core/damage/analysis').Odds, width: number, selectedIndex: number | null}} props
 */
export function DistributionPlot({odds, width, selectedIndex}) {
    const {colors} = useTheme();
    const {slotWidth, destroyIndex, bars, gridLines} = layOutChart(odds, width);
    const highlightIndex = selectedIndex ?? destroyIndex;
    const destroyX = destroyIndex * slotWidth;

    return (
        <View style={styles.plot}>
            <Canvas style={{width, height: PLOT_HEIGHT + 1}}>
                {gridLines.map(({percentage, y}) => (
                    <Rect key={percentage} x={0} y={Math.round(y)} width={width} height={1} color={colors.border} />
                ))}
                {bars.map((bar, index) => (
                    <RoundedRect
                        key={index}
                        x={bar.x}
                        y={bar.y}
                        width={bar.width}
                        height={bar.height}
                        r={2}
                        color={index < highlightIndex ? colors.borderStrong : colors.accent}
                    />
                ))}
                {destroyIndex > 0 && (
                    <Line
                        p1={{x: destroyX, y: 0}}
                        p2={{x: destroyX, y: PLOT_HEIGHT}}
                        color={colors.accent}
                        strokeWidth={1}>
                        <DashPathEffect intervals={[2, 3]} />
                    </Line>
                )}
            </Canvas>
            {gridLines.map(({percentage, y}) => (
                <AxisLabel key={percentage} style={[styles.percentageLabel, {top: y - LABEL_HEIGHT / 2}]}>
                    {percentage}%
                </AxisLabel>
            ))}
            {bars.map(
                (bar, index) =>
                    bar.hasLabel && (
                        <AxisLabel
                            key={index}
                            color={index > 0 && index === highlightIndex ? 'accent' : undefined}
                            style={[styles.damageLabel, {left: bar.x + (bar.width - DAMAGE_LABEL_WIDTH) / 2}]}>
                            {odds.histogram[index].minDamage}
                        </AxisLabel>
                    ),
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    plot: {pointerEvents: 'none'},
    label: {position: 'absolute', height: LABEL_HEIGHT, justifyContent: 'center'},
    percentageLabel: {left: -AXIS_MARGINS.left},
    damageLabel: {top: PLOT_HEIGHT + 2, width: DAMAGE_LABEL_WIDTH, alignItems: 'center'},
});
