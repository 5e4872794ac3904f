import {Canvas, DashPathEffect, Group, Path} from '@shopify/react-native-skia';
import {StyleSheet, View} from 'react-native';
import {Text} from 'app/components';
import {useElementSize} from 'app/hooks';
import {useTheme} from 'app/theme';

/**
 * @typedef {object} LineSeries
 * @property {{x: number, y: number, isUnmarked?: boolean}[]} points `x` is a fraction of the plot's width.
 * @property {import('app/theme').ColorName} color
 * @property {boolean} [isDashed] Also outlines its diamonds.
 */

const VERTICAL_MARGIN = 10;
const MARKER_RADIUS = 5.5;

function formatPolyline(points) {
    return points.map(({x, y}, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join('');
}

function formatDiamond({x, y}) {
    return `M${x - MARKER_RADIUS} ${y}L${x} ${y - MARKER_RADIUS}L${x + MARKER_RADIUS} ${y}L${x} ${y + MARKER_RADIUS}Z`;
}

/** A Skia canvas has its own React root, so its children take colours as props and cannot use the theme. */
function SeriesLine({points, color, surfaceColor, isDashed}) {
    const markersPath = points
        .filter(({isUnmarked}) => !isUnmarked)
        .map(formatDiamond)
        .join('');

    return (
        <Group color={color}>
            <Path path={formatPolyline(points)} style="stroke" strokeWidth={2} strokeJoin="round">
                {isDashed && <DashPathEffect intervals={[5, 4]} />}
            </Path>
            {markersPath !== '' && (
                <>
                    <Path path={markersPath} color={isDashed ? surfaceColor : color} />
                    <Path path={markersPath} style="stroke" strokeWidth={1.5} />
                </>
            )}
        </Group>
    );
}

/**
 * Lines with diamond markers over labelled grid lines. The first series is drawn on top.
 *
 * @param {object} props
 * @param {LineSeries[]} props.series Each has at least one point.
 * @param {number[]} props.ticks The values of the grid lines. The axis runs from 0 to the highest tick or point.
 * @param {string} props.accessibilityLabel What the chart shows, as a sentence.
 * @param {(value: number) => string} [props.formatTick]
 * @param {boolean} [props.isGapShaded] Shades the area between the first two series.
 * @param {number} [props.axisWidth]
 * @param {number} [props.height]
 */
export function LineChart({
    series,
    ticks,
    accessibilityLabel,
    formatTick = String,
    isGapShaded = false,
    axisWidth = 36,
    height = 132,
}) {
    const {colors} = useTheme();
    const [size, sizeProps] = useElementSize();
    const maxValue = Math.max(1, ...ticks, ...series.flatMap(({points}) => points.map(({y}) => y)));
    const projectValue = (value) => VERTICAL_MARGIN + (1 - value / maxValue) * (height - 2 * VERTICAL_MARGIN);

    function renderCanvas(width) {
        const projectPoint = (point) => ({
            ...point,
            x: axisWidth + point.x * (width - axisWidth),
            y: projectValue(point.y),
        });
        const lines = series.map((line) => ({
            ...line,
            color: colors[line.color],
            points: line.points.map(projectPoint),
        }));
        const gridPath = ticks.map((tick) => `M${axisWidth} ${projectValue(tick)}H${width}`).join('');

        return (
            <Canvas style={{width, height}}>
                <Path path={gridPath} style="stroke" strokeWidth={1} color={colors.border} />
                {isGapShaded && (
                    <Path
                        path={formatPolyline([...lines[0].points, ...lines[1].points.toReversed()])}
                        color={lines[0].color}
                        opacity={0.14}
                    />
                )}
                {lines.toReversed().map((line, index) => (
                    <SeriesLine key={index} {...line} surfaceColor={colors.surface} />
                ))}
            </Canvas>
        );
    }

    return (
        <View accessible role="img" aria-label={accessibilityLabel} {...sizeProps} style={{height}}>
            {size && renderCanvas(size.width)}
            {ticks.map((tick) => (
                <View key={tick} style={[styles.tick, {top: projectValue(tick) - VERTICAL_MARGIN}]}>
                    <Text variant="micro" color="textSecondary" maxFontSizeMultiplier={1.2}>
                        {formatTick(tick)}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    tick: {position: 'absolute', left: 0, height: 2 * VERTICAL_MARGIN, justifyContent: 'center'},
});
