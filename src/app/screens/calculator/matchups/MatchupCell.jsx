import {View} from 'react-native';
import {formatProbability} from 'core/damage';
import {Text, Touchable} from 'app/components';
import {createThemedStyles, RADII, SPACING} from 'app/theme';

/** From the most to the least effective. A matchup has the first grade that it satisfies. */
const GRADES = [
    {
        name: 'high',
        label: 'Likely to destroy',
        color: 'onActionFill',
        detailColor: 'onActionFill',
        isSatisfiedBy: (matchup) => matchup.destroyProbability >= 0.5,
    },
    {
        name: 'medium',
        label: 'Half its health or more',
        color: 'accent',
        detailColor: 'textSecondary',
        isSatisfiedBy: (matchup) => 2 * matchup.meanDamage >= matchup.destroyDamage,
    },
];
const DEFAULT_GRADE = {name: 'low', color: 'textPrimary', detailColor: 'textTertiary'};

/**
 * Mean damage above the chance to destroy.
 *
 * @param {object} props
 * @param {import('core/damage/matchups').Matchup | null} props.matchup
 * @param {string} props.pairName Names the attacker and the target for a screen reader.
 * @param {number} props.width
 * @param {() => void} props.onPress
 */
export function MatchupCell({matchup, pairName, width, onPress}) {
    const styles = useStyles();
    const grade = (matchup && GRADES.find(({isSatisfiedBy}) => isSatisfiedBy(matchup))) ?? DEFAULT_GRADE;
    const meanDamageText = matchup?.meanDamage.toFixed(1);
    const probabilityText = matchup && formatProbability(matchup.destroyProbability);

    return (
        <Touchable
            aria-label={`${pairName}: ${matchup ? `${meanDamageText} mean damage, ${probabilityText} to destroy` : 'no result'}`}
            onPress={onPress}
            style={[styles.target, {width}]}>
            <View style={[styles.cell, styles[grade.name]]}>
                <Text variant="strong" color={matchup ? grade.color : 'textTertiary'} numberOfLines={1}>
                    {meanDamageText ?? '–'}
                </Text>
                {matchup && (
                    <Text variant="micro" color={grade.detailColor} numberOfLines={1}>
                        {probabilityText}
                    </Text>
                )}
            </View>
        </Touchable>
    );
}

/** Explains the fills of the cells. */
export function MatchupLegend() {
    const styles = useStyles();

    return (
        <View style={styles.legend}>
            {GRADES.map(({name, label}) => (
                <View key={name} style={styles.legendItem}>
                    <View style={[styles.swatch, styles[name]]} />
                    <Text variant="caption" color="textSecondary">
                        {label}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    target: {padding: 1},
    cell: {flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.badge},
    high: {backgroundColor: colors.actionFill},
    medium: {backgroundColor: colors.accentSubtle},
    low: {backgroundColor: colors.surface},
    legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.screen, rowGap: 4},
    legendItem: {flexDirection: 'row', alignItems: 'center', gap: 6},
    swatch: {width: 14, height: 14, borderWidth: 1, borderColor: colors.borderStrong, borderRadius: RADII.badge},
}));
