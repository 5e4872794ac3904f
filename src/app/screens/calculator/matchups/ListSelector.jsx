import {View} from 'react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {FactionEmblem, Icon, Text, Touchable} from 'app/components';
import {useFaction} from 'app/hooks';
import {CONTROL_HEIGHT, createThemedStyles, RADII, SPACING} from 'app/theme';

/**
 * Shows one side's list in half a row, and opens the list picker.
 *
 * @param {{label: string, summary?: {name: string, factionId: string}, onPress: () => void}} props
 */
export function ListSelector({label, summary, onPress}) {
    const styles = useStyles();
    const faction = useFaction(summary?.factionId);
    const name = summary?.name ?? 'Choose';

    return (
        <Touchable aria-label={`${label}: ${name}`} onPress={() => onPress()} style={styles.selector}>
            <FactionEmblem faction={faction} width={26} />
            <View style={styles.texts}>
                <Text variant="overline" color="textTertiary" numberOfLines={1}>
                    {label}
                </Text>
                <Text variant="label" color={summary ? 'textPrimary' : 'accent'} numberOfLines={1}>
                    {name}
                </Text>
            </View>
            <Icon source={ChevronDown} size={14} color="textTertiary" />
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    selector: {
        flex: 1,
        minHeight: CONTROL_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        padding: SPACING.gap,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: RADII.field,
        backgroundColor: colors.surface,
    },
    texts: {flex: 1},
}));
