import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from 'app/components';
import {useTextFit} from 'app/hooks/useTextFit';
import {SPACING} from 'app/theme';
import {BLANK_LINE, formatDamagePer100Points, formatMeanDamage, listCasualtyFigures} from './resultTexts';

/** Below this window width, divided by the text scale, the widest figures do not fit in one row. */
const MIN_SINGLE_ROW_WIDTH = 375;

function Figure({value, label, qualifier, variant, color, align, style}) {
    return (
        <View
            accessible
            role="group"
            aria-label={`${value} ${label}${qualifier ? `, ${qualifier}` : ''}`}
            style={style}>
            <Text variant={variant} color={color} align={align} isProportional>
                {value}
            </Text>
            <View>
                <Text variant="caption" color="textSecondary" align={align}>
                    {label}
                </Text>
                <Text variant="micro" color="textTertiary" align={align}>
                    {qualifier ?? BLANK_LINE}
                </Text>
            </View>
        </View>
    );
}

/**
 * The mean damage and the casualties. Its height does not depend on the odds, so no control moves between two taps.
 *
 * @param {{odds: import('core/damage/analysis').Odds}} props
 */
export function ResultFigures({odds}) {
    const isStacked = useWindowDimensions().width / useTextFit().scale < MIN_SINGLE_ROW_WIDTH;
    const casualtyFigures = listCasualtyFigures(odds);
    const isDense = isStacked || casualtyFigures.length > 2;

    return (
        <View style={!isStacked && styles.singleRow}>
            <Figure
                value={formatMeanDamage(odds.meanDamage)}
                label="mean damage"
                qualifier={formatDamagePer100Points(odds)}
                variant="figureLarge"
                color="accent"
                style={isStacked && styles.inlineFigure}
            />
            <View style={[styles.casualties, isDense && styles.denseCasualties]}>
                {casualtyFigures.map((figure) => (
                    <Figure
                        key={figure.qualifier ?? figure.label}
                        {...figure}
                        variant={isDense ? 'figureSmall' : 'figure'}
                        align="center"
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    singleRow: {flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between'},
    inlineFigure: {flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: SPACING.gap},
    casualties: {flexDirection: 'row', justifyContent: 'space-evenly', gap: SPACING.screen},
    denseCasualties: {gap: SPACING.gap},
});
