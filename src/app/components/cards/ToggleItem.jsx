import {View} from 'react-native';
import {useHaptics} from 'app/hooks';
import {createThemedStyles} from 'app/theme';
import {CardItem} from './CardItem';

/**
 * A card row that is a switch. The whole row is the target.
 *
 * @param {object} props Also accepts the props of `CardItem`.
 * @param {boolean} props.isOn
 * @param {(isOn: boolean) => void} props.onChange
 * @param {boolean} [props.isDisabled]
 */
export function ToggleItem({isOn, onChange, isDisabled = false, ...itemProps}) {
    const styles = useStyles();
    const triggerHaptic = useHaptics();

    function handlePress() {
        triggerHaptic('light');
        onChange(!isOn);
    }

    return (
        <CardItem
            role="switch"
            aria-checked={isOn}
            disabled={isDisabled}
            titleColor={isDisabled ? 'textTertiary' : 'textPrimary'}
            onPress={handlePress}
            trailing={
                <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
                    <View style={[styles.thumb, isOn && styles.thumbOn]} />
                </View>
            }
            {...itemProps}
        />
    );
}

const useStyles = createThemedStyles((colors) => ({
    track: {
        width: 48,
        padding: 2,
        borderWidth: 1,
        borderColor: colors.borderStrong,
        borderRadius: 14,
        backgroundColor: colors.surfaceRaised,
    },
    trackOn: {alignItems: 'flex-end', borderColor: colors.actionFill, backgroundColor: colors.actionFill},
    thumb: {width: 22, height: 22, borderRadius: 11, backgroundColor: colors.textSecondary},
    thumbOn: {backgroundColor: colors.onActionFill},
    disabled: {opacity: 0.4},
}));
