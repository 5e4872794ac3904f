import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider, Span, Text} from 'app/components';
import {useTextFit} from 'app/hooks/useTextFit';
import {SPACING} from 'app/theme';

/** @typedef {import('core/rules/characteristics').Characteristic} Characteristic */

const MAX_DISPLAY_VALUE_LENGTH = 3;

/**
 * Large values above their labels.
 *
 * @param {{characteristics: Characteristic[]}} props
 */
export function CharacteristicRow({characteristics}) {
    const {isNarrow} = useTextFit();
    const [largeVariant, smallVariant] = isNarrow ? ['title', 'heading'] : ['display', 'title'];
    const hasLongValue = characteristics.some(({value}) => value.length > MAX_DISPLAY_VALUE_LENGTH);
    const hasEqualCells = !isNarrow && !hasLongValue;

    return (
        <View style={styles.row}>
            {characteristics.map(({label, value}, index) => (
                <Fragment key={label}>
                    {index > 0 && <Divider isVertical style={styles.divider} />}
                    <View
                        accessible
                        role="group"
                        aria-label={`${label} ${value}`}
                        style={[styles.cell, hasEqualCells && styles.equalCell]}>
                        <Text
                            variant={hasLongValue ? smallVariant : largeVariant}
                            color={label === 'Ward' ? 'accent' : 'textPrimary'}>
                            {value}
                        </Text>
                        <Text variant="overline" color="textTertiary">
                            {label}
                        </Text>
                    </View>
                </Fragment>
            ))}
        </View>
    );
}

/**
 * The characteristics on one line of the compact header.
 *
 * @param {{characteristics: Characteristic[]}} props
 */
export function CharacteristicLine({characteristics}) {
    const {isNarrow} = useTextFit();

    return (
        <View style={[styles.line, isNarrow && styles.narrowLine]}>
            {characteristics.map(({label, shortLabel, value}) => (
                <Text key={label} variant={isNarrow ? 'badge' : 'label'} color="onFaction">
                    {value}
                    <Span font="regular">{` ${isNarrow ? shortLabel : label}`}</Span>
                </Text>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.gap, paddingBottom: SPACING.gap},
    cell: {flexGrow: 1, alignItems: 'center', paddingHorizontal: 2},
    equalCell: {flexBasis: 0},
    divider: {marginTop: SPACING.gap},
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        columnGap: 14,
        marginTop: -6,
        paddingHorizontal: SPACING.screen,
        paddingBottom: 10,
    },
    narrowLine: {columnGap: SPACING.gap, paddingHorizontal: 0},
});
