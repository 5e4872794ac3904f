import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Text} from 'app/components';
import {useTheme} from 'app/theme';

const PENNANT_PATH = 'M0.5 0.5H23.5V31L12 24.5L0.5 31Z';
const APPEARANCES_BY_RESULT = {
    win: {fill: 'actionFill', stroke: 'actionFill', foreground: 'onActionFill'},
    draw: {fill: 'textSecondary', stroke: 'textSecondary', foreground: 'background'},
    loss: {fill: 'none', stroke: 'borderStrong', foreground: 'textSecondary'},
};

/** What the player reads for each `GameResult`. */
export const RESULT_LABELS = {win: 'Win', draw: 'Draw', loss: 'Loss'};

/**
 * A pennant with W, D or L.
 *
 * @param {{result: import('core/ports/apiSchema').GameResult}} props
 */
export function ResultMarker({result}) {
    const {resolveColor} = useTheme();
    const {fill, stroke, foreground} = APPEARANCES_BY_RESULT[result];

    return (
        <View accessible role="img" aria-label={RESULT_LABELS[result]}>
            <Svg width={24} height={32}>
                <Path d={PENNANT_PATH} fill={resolveColor(fill)} stroke={resolveColor(stroke)} />
            </Svg>
            <View style={styles.letter}>
                <Text variant="label" color={foreground} maxFontSizeMultiplier={1}>
                    {RESULT_LABELS[result][0]}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    letter: {position: 'absolute', width: 24, height: 25, alignItems: 'center', justifyContent: 'center'},
});
