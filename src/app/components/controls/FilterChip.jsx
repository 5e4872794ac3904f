import {ScrollView, View} from 'react-native';
import Check from 'lucide-react-native/icons/check';
import {useHaptics} from 'app/hooks';
import {createThemedStyles, SPACING, TARGET_SIZE} from 'app/theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from './Touchable';

/**
 * A chip that toggles a filter. Without `isSelected` it is a plain button.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {boolean} [props.isSelected]
 * @param {React.ReactNode} [props.leading] Replaced by a check while the chip is selected.
 */
export function FilterChip({label, onPress, isSelected, leading}) {
    const styles = useStyles();
    const triggerHaptic = useHaptics();

    function handlePress() {
        triggerHaptic('light');
        onPress();
    }

    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'checkbox'}
            aria-checked={isSelected}
            onPress={handlePress}
            style={styles.target}>
            <View style={[styles.chip, isSelected && styles.selected]}>
                {isSelected ? <Icon source={Check} size={14} color="accent" strokeWidth={2.5} /> : leading}
                <Text
                    variant="label"
                    color={isSelected ? 'accent' : 'textSecondary'}
                    numberOfLines={1}
                    style={styles.label}>
                    {label}
                </Text>
            </View>
        </Touchable>
    );
}

/**
 * Lays out chips. They wrap, or with `isScrollable` they scroll from one screen edge to the other.
 *
 * @param {{children: React.ReactNode, isScrollable?: boolean}} props
 */
export function ChipRow({children, isScrollable = false}) {
    const styles = useStyles();

    if (!isScrollable) {
        return <View style={styles.wrappingRow}>{children}</View>;
    }
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.scrollContent}>
            {children}
        </ScrollView>
    );
}

const useStyles = createThemedStyles((colors) => ({
    target: {minHeight: TARGET_SIZE, minWidth: TARGET_SIZE, maxWidth: '100%', justifyContent: 'center'},
    chip: {
        minHeight: 36,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 5,
        paddingHorizontal: 10,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: 18,
        backgroundColor: colors.surface,
    },
    selected: {borderColor: colors.accent, backgroundColor: colors.accentSubtle},
    label: {flexShrink: 1},
    wrappingRow: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap},
    scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screen},
    scrollContent: {gap: SPACING.gap, paddingHorizontal: SPACING.screen},
}));
