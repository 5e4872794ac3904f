import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {Icon, Text, Touchable} from 'app/components';
import {createThemedStyles, RADII, SPACING} from 'app/theme';
import {POSSESSIVES} from '../../sideWords';
import {LinkButton} from '../LinkButton';

/**
 * The last cell of a side's column, which edits its units. In an empty column it offers to add the army.
 *
 * @param {{side: import('core/games/sides').Side, isEmpty: boolean, onEdit: () => void, onChooseArmy: () => void}} props
 */
export function RosterEnd({side, isEmpty, onEdit, onChooseArmy}) {
    const styles = useStyles();
    const possessive = POSSESSIVES[side].toLowerCase();

    if (!isEmpty) {
        return (
            <LinkButton
                label="Edit units"
                accessibilityLabel={`Edit ${possessive} units`}
                icon={Pencil}
                onPress={onEdit}
            />
        );
    }
    return (
        <Touchable aria-label={`Add ${possessive} army`} onPress={onChooseArmy} style={styles.placeholder}>
            <Icon source={Plus} color="accent" />
            <Text variant="label" color="accent" align="center">
                Add {possessive} army
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
                Pick units or use a list
            </Text>
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    placeholder: {
        flexGrow: 1,
        minHeight: 100,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        padding: SPACING.gap,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.borderStrong,
        borderRadius: RADII.card,
    },
}));
