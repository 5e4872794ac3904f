import {View} from 'react-native';
import Check from 'lucide-react-native/icons/check';
import {useHaptics} from 'app/hooks';
import {createThemedStyles} from 'app/theme';
import {Icon} from '../Icon';
import {CardItem} from './CardItem';

function ChoiceMark({isSelected, isMultiple}) {
    const styles = useStyles();

    if (isMultiple) {
        return (
            <View style={[styles.mark, styles.checkbox, isSelected && styles.checked]}>
                {isSelected && <Icon source={Check} size={16} color="onActionFill" strokeWidth={3} />}
            </View>
        );
    }
    return (
        <View style={[styles.mark, isSelected && styles.selectedRing]}>
            {isSelected && <View style={styles.dot} />}
        </View>
    );
}

/**
 * A card row that is a radio button, or with `isMultiple` a checkbox.
 *
 * @param {object} props Also accepts the props of `CardItem`.
 * @param {boolean} props.isSelected
 * @param {() => void} props.onPress
 * @param {boolean} [props.isMultiple]
 * @param {boolean} [props.isDisabled]
 */
export function ChoiceItem({isSelected, onPress, isMultiple = false, isDisabled = false, leading, ...itemProps}) {
    const triggerHaptic = useHaptics();

    function handlePress() {
        triggerHaptic('light');
        onPress();
    }

    return (
        <CardItem
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            disabled={isDisabled}
            titleColor={isDisabled ? 'textTertiary' : 'textPrimary'}
            isHighlighted={isSelected}
            onPress={handlePress}
            leading={
                <>
                    <ChoiceMark isSelected={isSelected} isMultiple={isMultiple} />
                    {leading}
                </>
            }
            {...itemProps}
        />
    );
}

const useStyles = createThemedStyles((colors) => ({
    mark: {
        width: 20,
        height: 20,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderColor: colors.borderStrong,
        borderRadius: 10,
    },
    selectedRing: {borderColor: colors.accent},
    dot: {width: 10, height: 10, borderRadius: 5, backgroundColor: colors.accent},
    checkbox: {borderRadius: 5},
    checked: {borderColor: colors.actionFill, backgroundColor: colors.actionFill},
}));
