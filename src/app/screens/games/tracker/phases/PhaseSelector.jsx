import {memo} from 'react';
import {View} from 'react-native';
import {Icon, Text, Touchable} from 'app/components';
import {useHaptics} from 'app/hooks';
import {useTextFit} from 'app/hooks/useTextFit';
import {createThemedStyles, RADII, useTheme} from 'app/theme';
import {PHASE_STYLES} from 'app/theme/phases';
import {TURN_PHASES} from 'core/rules';
import {PHASE_TILE_LABELS} from './phaseLabels';

/** @typedef {import('core/rules/timing').TurnPhase} TurnPhase */

function PhaseTile({phase, isSelected, onPress}) {
    const styles = useStyles();
    const {isNarrow} = useTextFit();
    const {fill, foreground, icon, outline = fill} = PHASE_STYLES[phase];
    const phaseColors = {backgroundColor: fill, borderColor: useTheme().resolveColor(outline)};
    const color = isSelected ? foreground : 'textSecondary';

    return (
        <Touchable
            role="radio"
            aria-label={PHASE_TILE_LABELS[phase]}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.tile, isSelected && phaseColors]}>
            <Icon source={icon} size={isNarrow ? 22 : 18} color={color} />
            {!isNarrow && (
                <Text variant="micro" color={color} numberOfLines={1} adjustsFontSizeToFit>
                    {PHASE_TILE_LABELS[phase]}
                </Text>
            )}
            {!isSelected && <View style={[styles.stripe, phaseColors]} />}
        </Touchable>
    );
}

/**
 * The seven phases of a turn. A narrow layout has room only for their icons.
 *
 * @param {{phase: TurnPhase, onChange: (phase: TurnPhase) => void, style?: object}} props
 */
export const PhaseSelector = memo(function PhaseSelectorContent({phase, onChange, style}) {
    const styles = useStyles();
    const triggerHaptic = useHaptics();

    function selectPhase(nextPhase) {
        triggerHaptic('light');
        onChange(nextPhase);
    }

    return (
        <View role="radiogroup" aria-label="Phase" style={[styles.row, style]}>
            {TURN_PHASES.map((name) => (
                <PhaseTile key={name} phase={name} isSelected={name === phase} onPress={() => selectPhase(name)} />
            ))}
        </View>
    );
});

const useStyles = createThemedStyles((colors) => ({
    row: {flexDirection: 'row', gap: 4},
    tile: {
        flex: 1,
        minHeight: 56,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        paddingBottom: 3,
        overflow: 'hidden',
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: RADII.field,
        backgroundColor: colors.surface,
    },
    stripe: {position: 'absolute', left: 0, right: 0, bottom: 0, height: 5, borderTopWidth: 1},
}));
