import {StyleSheet, View} from 'react-native';
import {RADII, TARGET_SIZE, TONES, useTheme} from 'app/theme';
import {Icon} from '../Icon';
import {Touchable} from './Touchable';

const KEY_SIZE = 36;

/**
 * An icon in a 44 pt target. With a `tone`, the icon sits on a filled key.
 *
 * @param {object} props
 * @param {import('../Icon').IconSource} props.icon
 * @param {string} props.accessibilityLabel
 * @param {() => void} props.onPress
 * @param {import('app/theme').Tone} [props.tone]
 * @param {import('app/theme').ColorName} [props.color]
 * @param {boolean} [props.isFilled] Fills the icon's outline, as for an active bookmark.
 * @param {boolean} [props.isDisabled]
 */
export function IconButton({icon, accessibilityLabel, onPress, tone, color, isFilled, isDisabled = false}) {
    const {colors} = useTheme();

    return (
        <Touchable
            aria-label={accessibilityLabel}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={[styles.target, isDisabled && styles.disabled]}>
            {tone ? (
                <View style={[styles.key, {backgroundColor: colors[TONES[tone].fill]}]}>
                    <Icon source={icon} color={color ?? TONES[tone].foreground} />
                </View>
            ) : (
                <Icon source={icon} size={22} color={color} isFilled={isFilled} />
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: {width: TARGET_SIZE, height: TARGET_SIZE, alignItems: 'center', justifyContent: 'center'},
    key: {width: KEY_SIZE, height: KEY_SIZE, borderRadius: RADII.field, alignItems: 'center', justifyContent: 'center'},
    disabled: {opacity: 0.4},
});
