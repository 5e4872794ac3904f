import {memo} from 'react';
import {View} from 'react-native';
import {Text} from 'app/components';
import {createThemedStyles, SPACING} from 'app/theme';
import {formatMeanDamage, listCasualtyFigures, NOTICES_BY_ERROR_CODE} from './resultTexts';

function BarFigure({value, label, color}) {
    const styles = useStyles();

    return (
        <View style={styles.figure}>
            <Text variant="figureSmall" color={color} isProportional numberOfLines={1}>
                {value}
            </Text>
            <Text variant="micro" color="textSecondary" numberOfLines={1}>
                {label}
            </Text>
        </View>
    );
}

/**
 * Repeats the result card's figures above the inputs once the card has scrolled away.
 *
 * @type {React.FC<{analysis: import('core/damage/analysis').Analysis}>}
 */
export const ResultBar = memo(function ResultBarContent({analysis: {odds, errorCode}}) {
    const styles = useStyles();

    return (
        <View aria-hidden style={styles.bar}>
            {odds ? (
                <>
                    <BarFigure value={formatMeanDamage(odds.meanDamage)} label="mean damage" color="accent" />
                    {listCasualtyFigures(odds).map(({value, label, qualifier = label}) => (
                        <BarFigure key={qualifier} value={value} label={qualifier} />
                    ))}
                </>
            ) : (
                <Text variant="label">{NOTICES_BY_ERROR_CODE[errorCode].title}</Text>
            )}
        </View>
    );
});

const useStyles = createThemedStyles((colors) => ({
    bar: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-around',
        gap: SPACING.gap,
        paddingHorizontal: SPACING.card,
        paddingBottom: 6,
        borderTopWidth: 1,
        borderBottomWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    figure: {flexShrink: 1, alignItems: 'center'},
}));
