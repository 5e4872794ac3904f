import {View} from 'react-native';
import {useHaptics} from 'app/hooks';
import {createThemedStyles, RADII, TARGET_SIZE} from 'app/theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from './Touchable';

/**
 * A choice between two to five options that are all visible.
 *
 * @template Value
 * @param {object} props
 * @param {string} props.accessibilityLabel
 * @param {{value: Value, label: string, icon?: import('../Icon').IconSource}[]} props.options
 * @param {Value} props.value
 * @param {(value: Value) => void} props.onChange
 * @param {object} [props.style]
 */
export function SegmentedControl({accessibilityLabel, options, value, onChange, style}) {
    const styles = useStyles();
    const triggerHaptic = useHaptics();

    function selectOption(option) {
        triggerHaptic('light');
        onChange(option.value);
    }

    return (
        <View role="radiogroup" aria-label={accessibilityLabel} style={[styles.track, style]}>
            {options.map((option) => {
                const isSelected = option.value === value;
                const color = isSelected ? 'accent' : 'textSecondary';
                return (
                    <Touchable
                        key={String(option.value)}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => selectOption(option)}
                        style={styles.target}>
                        <View style={[styles.segment, isSelected && styles.selected]}>
                            {option.icon && <Icon source={option.icon} size={16} color={color} />}
                            <Text variant="label" color={color} align="center" numberOfLines={2} style={styles.label}>
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    track: {
        flexDirection: 'row',
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: RADII.field,
        backgroundColor: colors.surface,
    },
    target: {flex: 1, minHeight: TARGET_SIZE, marginVertical: -1, paddingVertical: 4, paddingHorizontal: 3},
    segment: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        borderWidth: 1,
        borderColor: 'transparent',
        borderRadius: 6,
    },
    selected: {borderColor: colors.accent, backgroundColor: colors.accentSubtle},
    label: {flexShrink: 1},
}));
