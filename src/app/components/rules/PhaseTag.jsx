import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {SPACING, useTheme} from 'app/theme';
import {PHASE_STYLES} from 'app/theme/phases';
import {Icon} from '../Icon';
import {Text} from '../Text';

const NOTCH_WIDTH = 10;

/**
 * A notched tag in a phase's colour, which starts at the left edge of a card.
 *
 * @param {{color: import('core/ports/apiSchema').PhaseColor, label: string}} props
 */
export function PhaseTag({color, label}) {
    const {fill, foreground, icon, outline = fill} = PHASE_STYLES[color] ?? PHASE_STYLES.start;
    const borderColor = useTheme().resolveColor(outline);

    return (
        <View style={styles.tag}>
            <View style={[styles.body, {backgroundColor: fill, borderColor}]}>
                <Icon source={icon} size={14} color={foreground} />
                <Text variant="overline" color={foreground} style={styles.label}>
                    {label}
                </Text>
            </View>
            <View style={styles.notch}>
                <Svg width="100%" height="100%" viewBox="0 0 10 24" preserveAspectRatio="none">
                    <Path d="M0 0.5H9L1.5 12L9 23.5H0" fill={fill} stroke={borderColor} />
                </Svg>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    // The notch overlaps the body by 1 pt, so that no seam shows at a fractional width.
    tag: {flexShrink: 1, maxWidth: '100%', paddingRight: NOTCH_WIDTH - 1},
    body: {
        minHeight: 24,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingLeft: SPACING.card,
        paddingRight: 8,
        paddingVertical: 2,
        borderTopWidth: 1,
        borderBottomWidth: 1,
    },
    label: {flexShrink: 1},
    notch: {position: 'absolute', top: 0, right: 0, bottom: 0, width: NOTCH_WIDTH},
});
