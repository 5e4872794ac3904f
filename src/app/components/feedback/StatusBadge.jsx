import {StyleSheet, View} from 'react-native';
import {RADII, TONES, useTheme} from 'app/theme';
import {Icon} from '../Icon';
import {Text} from '../Text';

/**
 * A short status on a subtle fill.
 *
 * @param {{label: string, tone?: import('app/theme').Tone, icon?: import('../Icon').IconSource}} props
 */
export function StatusBadge({label, tone = 'neutral', icon}) {
    const {colors} = useTheme();
    const {fill, foreground} = TONES[tone];

    return (
        <View style={[styles.badge, {backgroundColor: colors[fill]}]}>
            {icon && <Icon source={icon} size={12} color={foreground} strokeWidth={2.4} />}
            <Text variant="badge" color={foreground} numberOfLines={1} style={styles.label}>
                {label}
            </Text>
        </View>
    );
}

/**
 * Lays out badges in a row that wraps.
 *
 * @param {{children: React.ReactNode, style?: object}} props
 */
export function BadgeRow({children, style}) {
    return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
    badge: {
        minHeight: 22,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 7,
        borderRadius: RADII.badge,
    },
    label: {flexShrink: 1},
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: 4},
});
