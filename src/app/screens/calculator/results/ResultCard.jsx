import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, LoadingState, Notice, Text} from 'app/components';
import {SPACING} from 'app/theme';
import {DistributionChart} from './DistributionChart';
import {listCasualtyFigures, NOTICES_BY_ERROR_CODE} from './resultTexts';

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
                {qualifier ?? ' '}
            </Text>
        </View>
    );
}

/**
 * The mean damage, the casualties and the distribution, or the reason that there are none.
 *
 * @type {React.FC<{analysis: import('core/damage/analysis').Analysis, isLoading: boolean}>}
 */
export const ResultCard = memo(function ResultCardContent({analysis: {odds, errorCode}, isLoading}) {
    if (!odds) {
        return isLoading ? <LoadingState /> : <Notice {...NOTICES_BY_ERROR_CODE[errorCode]} />;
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
            <DistributionChart odds={odds} />
        </Card>
    );
});

const styles = StyleSheet.create({
    card: {gap: 2, paddingTop: 4},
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
