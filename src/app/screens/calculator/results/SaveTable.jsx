import {memo} from 'react';
import {View} from 'react-native';
import {formatThreshold, SAVES} from 'core/damage';
import {Card, Section, Text} from 'app/components';
import {createThemedStyles, RADII, SPACING} from 'app/theme';
import {ATTACKER_LETTERS} from '../attackerLabels';
import {BLANK_LINE} from './resultTexts';

/** Keeps a figure to about four characters, which is what a column holds. */
function formatColumnValue(meanDamage) {
    if (meanDamage === undefined) {
        return '–';
    }
    return meanDamage >= 100 ? meanDamage.toFixed(0) : meanDamage.toFixed(meanDamage >= 10 ? 1 : 2);
}

function Column({heading, values, color, ...viewProps}) {
    return (
        <View {...viewProps}>
            <Text variant="micro" color={color ?? 'textSecondary'} numberOfLines={1}>
                {heading}
            </Text>
            {values.map((value, index) => (
                <Text
                    key={index}
                    variant={values.length > 1 ? 'label' : 'strong'}
                    color={color}
                    numberOfLines={1}
                    adjustsFontSizeToFit>
                    {value}
                </Text>
            ))}
        </View>
    );
}

/**
 * Each attacker's mean damage against every save, with the target's own save highlighted.
 *
 * @type {React.FC<{analyses: import('core/damage/analysis').Analysis[], targetSave?: number | null}>}
 */
export const SaveTable = memo(function SaveTableContent({analyses, targetSave}) {
    const styles = useStyles();

    function renderSave(save, saveIndex) {
        const values = analyses.map(({odds}) => formatColumnValue(odds?.meanDamageBySave[saveIndex]));
        return (
            <Column
                key={saveIndex}
                accessible
                role="group"
                aria-label={`${save ? `Save ${formatThreshold(save)}` : 'No save'}: ${values.join(' and ')}`}
                heading={save ? formatThreshold(save) : 'None'}
                values={values}
                color={save === targetSave ? 'accent' : undefined}
                style={[styles.column, styles.saveColumn, save === targetSave && styles.highlighted]}
            />
        );
    }

    if (!analyses.some(({odds}) => odds)) {
        return null;
    }
    return (
        <Section title="Against every save" caption="Mean damage">
            <Card>
                <View style={styles.table}>
                    {analyses.length > 1 && (
                        <Column
                            aria-hidden
                            heading={BLANK_LINE}
                            values={ATTACKER_LETTERS}
                            color="textTertiary"
                            style={[styles.column, styles.letterColumn]}
                        />
                    )}
                    {SAVES.map(renderSave)}
                </View>
            </Card>
        </Section>
    );
});

const useStyles = createThemedStyles((colors) => ({
    table: {flexDirection: 'row', padding: 4},
    column: {alignItems: 'center', gap: 4, paddingVertical: SPACING.gap},
    letterColumn: {paddingHorizontal: 6},
    saveColumn: {flex: 1, borderRadius: RADII.field},
    highlighted: {backgroundColor: colors.accentSubtle},
}));
