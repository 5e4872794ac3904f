import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {CONTROL_HEIGHT, SPACING, useTheme} from 'app/theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {CutCornerBackground} from './CutCornerBackground';
import {Touchable} from './Touchable';

const COLORS_BY_VARIANT = {
    primary: {fill: 'actionFill', stroke: 'actionFill', foreground: 'onActionFill'},
    secondary: {fill: 'surface', stroke: 'borderStrong', foreground: 'textPrimary'},
    danger: {fill: 'dangerFill', stroke: 'dangerFill', foreground: 'onDangerFill'},
    text: {foreground: 'accent'},
    dangerText: {foreground: 'danger'},
};

function getButtonColors(variant, isDisabled) {
    const colors = COLORS_BY_VARIANT[variant];
    return isDisabled
        ? {fill: colors.fill && 'surfaceRaised', stroke: 'surfaceRaised', foreground: 'textTertiary'}
        : colors;
}

/**
 * A button with cut corners. It fills the width of a column; in a row, `flex` sets its share.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {keyof typeof COLORS_BY_VARIANT} [props.variant]
 * @param {import('../Icon').IconSource} [props.icon]
 * @param {boolean} [props.isDisabled]
 * @param {boolean} [props.isBusy] Shows a spinner and ignores taps.
 * @param {number} [props.flex]
 * @param {string} [props.accessibilityLabel] Needed only when `label` is ambiguous out of context.
 * @param {object} [props.style]
 */
export function Button({
    label,
    onPress,
    variant = 'primary',
    icon,
    isDisabled = false,
    isBusy = false,
    flex,
    accessibilityLabel = label,
    style,
}) {
    const {colors} = useTheme();
    const {fill, stroke, foreground} = getButtonColors(variant, isDisabled);

    return (
        <Touchable
            aria-label={accessibilityLabel}
            aria-busy={isBusy}
            disabled={isDisabled || isBusy}
            onPress={() => onPress()}
            style={[styles.button, fill && styles.filled, {flex}, style]}>
            {fill && <CutCornerBackground fill={colors[fill]} stroke={colors[stroke]} />}
            <View style={[styles.content, isBusy && styles.hidden]}>
                {icon && <Icon source={icon} size={18} color={foreground} />}
                <Text variant="strong" color={foreground} align="center" style={styles.label}>
                    {label}
                </Text>
            </View>
            {isBusy && <ActivityIndicator color={colors[foreground]} style={StyleSheet.absoluteFill} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {minHeight: CONTROL_HEIGHT, minWidth: CONTROL_HEIGHT, justifyContent: 'center', padding: 4},
    filled: {paddingHorizontal: SPACING.card},
    content: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.gap},
    label: {flexShrink: 1},
    hidden: {opacity: 0},
});
