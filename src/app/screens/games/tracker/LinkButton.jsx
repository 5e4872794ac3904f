import {StyleSheet} from 'react-native';
import {Icon, Text, Touchable} from 'app/components';
import {TARGET_SIZE} from 'app/theme';

/**
 * An icon and a short label, for a row too dense for a `Button`.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {import('app/components/Icon').IconSource} props.icon
 * @param {() => void} props.onPress
 * @param {string} [props.accessibilityLabel]
 * @param {boolean} [props.isDisabled]
 * @param {object} [props.style]
 */
export function LinkButton({label, icon, onPress, accessibilityLabel = label, isDisabled = false, style}) {
    const color = isDisabled ? 'textTertiary' : 'accent';

    return (
        <Touchable
            aria-label={accessibilityLabel}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={[styles.button, style]}>
            <Icon source={icon} size={16} color={color} />
            <Text variant="label" color={color} style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: TARGET_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 5,
        paddingHorizontal: 4,
    },
    label: {flexShrink: 1},
});
