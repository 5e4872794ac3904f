import {useMemo} from 'react';
import {View} from 'react-native';
import BowArrow from 'lucide-react-native/icons/bow-arrow';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Swords from 'lucide-react-native/icons/swords';
import {calculateMatchup, createOddsRequest, formatProbability, resolveWeaponKind} from 'core/damage';
import {useTextFit} from 'app/hooks/useTextFit';
import {createThemedStyles, RADII, SPACING} from 'app/theme';
import {FigureRow} from '../cards/FigureRow';
import {Touchable} from '../controls/Touchable';
import {Icon} from '../Icon';
import {Text} from '../Text';

const NO_RESULT_TEXT = 'These warscrolls give no odds on their own.';

function listFigures({meanDamage, meanSlain, destroyProbability}) {
    return [
        {value: meanDamage.toFixed(1), label: 'mean damage'},
        {value: meanSlain.toFixed(1), label: 'models slain'},
        {value: formatProbability(destroyProbability), label: 'to destroy', color: 'accent'},
    ];
}

/**
 * One unit's odds against another. A tap opens the calculator on the same figures.
 *
 * @param {object} props
 * @param {import('core/damage/combatants').Combatant} props.attacker
 * @param {import('core/damage/combatants').Combatant} props.target
 * @param {(request: import('core/damage/setup').OddsRequest) => void} props.onOpenOdds
 * @param {boolean} [props.prefersRanged] For an attacker with both kinds of weapon; the default is its stronger kind.
 * @param {object} [props.style]
 */
export function MatchupCard({attacker, target, onOpenOdds, prefersRanged, style}) {
    const styles = useStyles();
    const nameVariant = useTextFit().isNarrow ? 'badge' : 'heading';
    const {isRanged} = resolveWeaponKind(attacker, prefersRanged);
    const matchup = useMemo(() => calculateMatchup(attacker, target, {isRanged}), [attacker, target, isRanged]);
    const figures = matchup && listFigures(matchup);
    const resultText = figures?.map(({value, label}) => `${value} ${label}`).join(', ') ?? NO_RESULT_TEXT;

    return (
        <Touchable
            aria-label={`${attacker.name} ${isRanged ? 'shooting' : 'fighting'} ${target.name}: ${resultText}`}
            accessibilityHint="Opens the calculator"
            onPress={() => onOpenOdds(createOddsRequest(attacker, target, {isRanged}))}
            style={[styles.card, style]}>
            <View style={styles.heading}>
                <Text variant={nameVariant} numberOfLines={1} style={styles.name}>
                    {attacker.name}
                </Text>
                <Icon source={isRanged ? BowArrow : Swords} size={16} color="accent" />
                <Text variant={nameVariant} numberOfLines={1} style={styles.name}>
                    {target.name}
                </Text>
                <View style={styles.link}>
                    <Text variant="label" color="accent">
                        Odds
                    </Text>
                    <Icon source={ChevronRight} size={16} color="accent" />
                </View>
            </View>
            {figures ? (
                <FigureRow figures={figures} style={styles.figures} />
            ) : (
                <Text variant="caption" color="textSecondary" style={styles.message}>
                    {NO_RESULT_TEXT}
                </Text>
            )}
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: {borderWidth: 1, borderColor: colors.accent, borderRadius: RADII.card, backgroundColor: colors.surface},
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.gap,
        paddingTop: 10,
        paddingLeft: SPACING.card,
        paddingRight: SPACING.gap,
    },
    name: {flexShrink: 1},
    link: {flexDirection: 'row', alignItems: 'center', marginLeft: 'auto'},
    figures: {paddingTop: 4},
    message: {padding: SPACING.card},
}));
