import {StyleSheet, View} from 'react-native';
import {CONTROL_HEIGHT, createThemedStyles, RADII, SPACING} from 'app/theme';
import {Text} from '../Text';

/**
 * Puts a label above a control, and its error below.
 *
 * @param {{label?: string, error?: string | null, style?: object, children: React.ReactNode}} props
 */
export function Field({label, error, style, children}) {
    return (
        <View style={[styles.field, label && styles.labelled, style]}>
            {label ? (
                <Text variant="overline" color="textTertiary">
                    {label}
                </Text>
            ) : null}
            {children}
            {error ? (
                <Text variant="caption" color="danger" role="alert" aria-live="polite">
                    {error}
                </Text>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    field: {gap: SPACING.gap},
    labelled: {paddingTop: SPACING.gap},
});

/** Returns the styles of the outlined box that text and select fields share. */
export const useFieldBoxStyles = createThemedStyles((colors) => ({
    box: {
        minHeight: CONTROL_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.gap,
        paddingHorizontal: SPACING.card,
        borderWidth: 1,
        borderColor: colors.borderStrong,
        borderRadius: RADII.field,
        backgroundColor: colors.surface,
    },
    focused: {borderColor: colors.accent},
    invalid: {borderColor: colors.danger},
}));
