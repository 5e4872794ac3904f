import times from 'lodash/times.js';
import {View} from 'react-native';
import {createThemedStyles} from 'app/theme';

/** A larger unit has room only for hairline gaps between its segments. */
const MAX_SIZE_FOR_WIDE_GAPS = 12;

/**
 * One segment per model, filled by the health that it has left. It turns to the warning colour from half damage.
 *
 * @param {{unit: import('core/games/roster').RosterUnit, condition: import('core/games/roster').UnitCondition}} props
 */
export function HealthBar({unit: {size, health}, condition: {damage, healthLeft, modelsLeft, existingDamage}}) {
    const styles = useStyles();
    const fill = damage >= healthLeft ? styles.warningFill : styles.healthyFill;
    const lastModelWidth = `${(100 * (health - existingDamage)) / health}%`;

    return (
        <View aria-hidden style={[styles.bar, size > MAX_SIZE_FOR_WIDE_GAPS && styles.denseBar]}>
            {times(size, (index) => (
                <View key={index} style={[styles.segment, index < modelsLeft - 1 && fill]}>
                    {index === modelsLeft - 1 && <View style={[styles.remainder, fill, {width: lastModelWidth}]} />}
                </View>
            ))}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    bar: {flexGrow: 1, flexDirection: 'row', gap: 2},
    denseBar: {gap: 1},
    segment: {flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.border},
    remainder: {height: 4, borderRadius: 2},
    healthyFill: {backgroundColor: colors.success},
    warningFill: {backgroundColor: colors.warning},
}));
