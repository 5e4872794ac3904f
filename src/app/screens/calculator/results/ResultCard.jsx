import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Dices from 'lucide-react-native/icons/dices';
import {Card, LoadingState, OutlinedEmblem, Text} from 'app/components';
import {SPACING} from 'app/theme';
import {DistributionChart} from './DistributionChart';
import {BLANK_LINE, listCasualtyFigures, NOTICES_BY_ERROR_CODE} from './resultTexts';

/** The qualifier's line is always present, so that the controls below do not move between two taps. */
function Figure({value, label, qualifier, isLeading = false}) {
    return (
        <View
            accessible
            role="group"
            aria-label={`${value} ${label}${qualifier ? `, ${qualifier}` : ''}`}
            style={isLeading ? styles.leadingFigure : styles.figure}>
            <Text
                variant={isLeading ? 'figureLarge' : 'figure'}
                color={isLeading ? 'accent' : 'textPrimary'}
                isProportional>
                {value}
            </Text>
            <Text variant="caption" color="textSecondary">
                {label}
            </Text>
            <Text variant="micro" color="textTertiary">
                {qualifier ?? BLANK_LINE}
            </Text>
        </View>
    );
}

function NoResult({title, detail, tone}) {
    return (
        <Card isPadded accessible role={tone === 'danger' ? 'alert' : 'status'} style={styles.noResult}>
            <OutlinedEmblem icon={Dices} tone={tone} width={64} />
            <Text variant="heading" align="center">
                {title}
            </Text>
            <Text color="textSecondary" align="center">
                {detail}
            </Text>
        </Card>
    );
}

/**
 * The mean damage, the casualties and the distribution, or the reason that there are none.
 *
 * @type {React.FC<{analysis: import('core/damage/analysis').Analysis, isLoading: boolean, targetName?: string}>}
 */
export const ResultCard = memo(function ResultCardContent({analysis: {odds, errorCode}, isLoading, targetName}) {
    if (!odds) {
        return isLoading ? <LoadingState /> : <NoResult {...NOTICES_BY_ERROR_CODE[errorCode]} />;
    }
    const {meanDamage, meanDamagePer100Points} = odds;

    return (
        <Card isPadded style={styles.card}>
            <View style={styles.figures}>
                <Figure
                    isLeading
                    value={meanDamage.toFixed(2)}
                    label="mean damage"
                    qualifier={
                        meanDamagePer100Points === null ? undefined : `${meanDamagePer100Points.toFixed(2)} per 100 pts`
                    }
                />
                <View style={styles.casualties}>
                    {listCasualtyFigures(odds).map((figure) => (
                        <Figure key={figure.qualifier ?? figure.label} {...figure} />
                    ))}
                </View>
            </View>
            <DistributionChart odds={odds} targetName={targetName} />
        </Card>
    );
});

const styles = StyleSheet.create({
    card: {gap: 0, paddingTop: 4, paddingBottom: 10},
    // As high as a result, so that the controls below stay under the player's thumb.
    noResult: {minHeight: 292, alignItems: 'center', justifyContent: 'center'},
    figures: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-end',
        justifyContent: 'space-between',
        columnGap: SPACING.gap,
    },
    casualties: {flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', columnGap: SPACING.card},
    leadingFigure: {alignItems: 'flex-start'},
    figure: {alignItems: 'center'},
});
