import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

const CUT_SIZE = 8;

/** Each end overlaps the middle by 1 pt, so that no seam shows at a fractional width. */
const END_WIDTH = CUT_SIZE + 1;
const END_PATHS = {left: 'M9 .5H8L.5 8V40L8 47.5H9', right: 'M0 .5H1L8.5 8V40L1 47.5H0'};

/**
 * Fills its parent with a rectangle whose corners are cut. It is drawn in three parts, so it needs no measurement.
 *
 * @type {React.FC<{fill: string, stroke: string}>}
 */
export const CutCornerBackground = memo(function CutCornerShape({fill, stroke}) {
    return (
        <>
            <View style={[styles.middle, {backgroundColor: fill, borderColor: stroke}]} />
            {Object.entries(END_PATHS).map(([side, path]) => (
                <View key={side} style={[styles.end, styles[side]]}>
                    <Svg width="100%" height="100%" viewBox={`0 0 ${END_WIDTH} 48`} preserveAspectRatio="none">
                        <Path d={path} fill={fill} stroke={stroke} />
                    </Svg>
                </View>
            ))}
        </>
    );
});

const styles = StyleSheet.create({
    middle: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: CUT_SIZE,
        right: CUT_SIZE,
        borderTopWidth: 1,
        borderBottomWidth: 1,
    },
    end: {position: 'absolute', top: 0, bottom: 0, width: END_WIDTH},
    left: {left: 0},
    right: {right: 0},
});
