import {StyleSheet, View} from 'react-native';
import {useTextFit} from 'app/hooks/useTextFit';
import {Text} from '../Text';

const MIN_COLUMN_WIDTH = 34;
const CHARACTER_WIDTH = 9.5;

/**
 * Returns how a table of characteristics fits the display at the player's text size.
 *
 * @returns {{scale: number, isStacked: boolean}} With `isStacked`, a row's columns go beneath its name.
 */
export function useTableLayout() {
    const {scale, isNarrow} = useTextFit();
    return {scale, isStacked: isNarrow};
}

/**
 * Returns the width that each column needs for its longest value.
 *
 * @param {import('core/rules/characteristics').Characteristic[][]} rows
 * @returns {number[]}
 */
export function calculateColumnWidths(rows) {
    return rows[0].map((_, index) =>
        Math.max(MIN_COLUMN_WIDTH, ...rows.map((row) => row[index].value.length * CHARACTER_WIDTH)),
    );
}

/**
 * Returns characteristics as a screen reader says them.
 *
 * @param {import('core/rules/characteristics').Characteristic[]} characteristics
 * @returns {string}
 */
export function describeCharacteristics(characteristics) {
    return characteristics.map(({label, value}) => `${label} ${value}`).join(', ');
}

/**
 * One table row's values, or with `isHeading` their labels.
 *
 * @param {object} props
 * @param {import('core/rules/characteristics').Characteristic[]} props.characteristics
 * @param {number[]} props.columnWidths
 * @param {boolean} [props.isHeading]
 * @param {import('app/theme').ColorName} [props.color]
 */
export function CharacteristicColumns({characteristics, columnWidths, isHeading = false, color}) {
    const {scale, isStacked} = useTableLayout();

    return (
        <View aria-hidden={isHeading} style={styles.row}>
            {characteristics.map(({label, shortLabel, value}, index) => (
                <Text
                    key={label}
                    variant={isHeading ? 'micro' : 'number'}
                    color={isHeading ? 'textTertiary' : color}
                    align="center"
                    style={isStacked ? {flex: columnWidths[index]} : {width: columnWidths[index] * scale}}>
                    {isHeading ? shortLabel : value}
                </Text>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row'},
});
