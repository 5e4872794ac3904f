import sumBy from 'lodash/sumBy.js';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'app/theme';

/**
 * A bar divided in proportion to its segments. It is decorative: text beside it must give the figures.
 *
 * @param {object} props
 * @param {{value: number, color: import('app/theme').ColorName | string}[]} props.segments
 * @param {number} [props.total] When it exceeds the sum of the segments, the remainder is an empty track.
 * @param {number} [props.height]
 * @param {object} [props.style]
 */
export function StackedBar({segments, total = 0, height = 6, style}) {
    const {resolveColor} = useTheme();
    const remainder = {value: total - sumBy(segments, 'value'), color: 'border'};

    return (
        <View style={[styles.bar, {height, borderRadius: height / 2}, style]}>
            {[...segments, remainder].map(
                ({value, color}, index) =>
                    value > 0 && <View key={index} style={{flexGrow: value, backgroundColor: resolveColor(color)}} />,
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', gap: 2, overflow: 'hidden'},
});
