import {memo, useId} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Pattern, Polygon, Polyline, Stop} from 'react-native-svg';
import {HERALDRY_COLORS} from 'app/theme';
import {getAllianceShapes} from './alliances';

const LINE_INSET = 5;
const {shade: SHADE, emblemBorder: LINE_COLOR} = HERALDRY_COLORS;

function formatPoints(points) {
    return points.map((point) => point.join(',')).join(' ');
}

function calculateEdgePoints(panelEdge, {width, height, edgeDepth}, {insetX, insetY}) {
    return panelEdge.map(([x, y]) => [insetX + x * (width - 2 * insetX), height - insetY - y * edgeDepth]);
}

/**
 * Draws the cloth of a banner. A hanging one has a darker right half; a header has a diamond pattern instead.
 *
 * @type {React.FC<{color: string, grandAlliance: string, width: number, height: number, edgeDepth: number, isHeader: boolean}>}
 */
export const BannerCloth = memo(function BannerClothShape({color, grandAlliance, isHeader, ...size}) {
    const id = useId();
    const {width, height} = size;
    const {panelEdge} = getAllianceShapes(grandAlliance);
    const edge = calculateEdgePoints(panelEdge, size, {insetX: 0, insetY: 0});
    const innerEdge = calculateEdgePoints(panelEdge, size, {insetX: isHeader ? 0 : LINE_INSET, insetY: LINE_INSET});
    const outline = formatPoints([[0, 0], ...edge, [width, 0]]);
    const rightHalf = formatPoints([[width / 2, 0], ...edge.filter(([x]) => x >= width / 2), [width, 0]]);
    const innerLine = formatPoints(isHeader ? innerEdge : [[LINE_INSET, 0], ...innerEdge, [width - LINE_INSET, 0]]);

    return (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            <Defs>
                <LinearGradient id={`${id}gradient`} x1="0" y1="0" x2="0" y2="1">
                    <Stop offset={0} stopColor={SHADE} stopOpacity={isHeader ? 0.5 : 0.3} />
                    <Stop offset={isHeader ? 1 : 0.5} stopColor={SHADE} stopOpacity={0} />
                </LinearGradient>
                {isHeader && (
                    <Pattern id={`${id}pattern`} width={26} height={36} patternUnits="userSpaceOnUse">
                        <Path d="M13 0L26 18L13 36L0 18Z" fill={SHADE} fillOpacity={0.09} />
                    </Pattern>
                )}
            </Defs>
            <Polygon points={outline} fill={color} />
            {isHeader ? (
                <Polygon points={outline} fill={`url(#${id}pattern)`} />
            ) : (
                <Polygon points={rightHalf} fill={SHADE} fillOpacity={0.14} />
            )}
            <Polygon points={outline} fill={`url(#${id}gradient)`} />
            <Polyline points={innerLine} fill="none" stroke={LINE_COLOR} strokeOpacity={0.7} />
        </Svg>
    );
});
