import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from 'app/theme';
import {Text} from '../Text';
import {Divider} from './Card';

/**
 * Figures side by side, each above its label.
 *
 * @param {object} props
 * @param {{value: string | number, label: string, color?: import('app/theme').ColorName}[]} props.figures
 * @param {object} [props.style]
 */
export function FigureRow({figures, style}) {
    return (
        <View style={[styles.row, style]}>
            {figures.map(({value, label, color}, index) => (
                <Fragment key={label}>
                    {index > 0 && <Divider isVertical />}
                    <View accessible role="group" aria-label={`${value} ${label}`} style={styles.figure}>
                        <Text variant="figure" color={color} isProportional numberOfLines={1} adjustsFontSizeToFit>
                            {value}
                        </Text>
                        <Text variant="caption" color="textSecondary" align="center">
                            {label}
                        </Text>
                    </View>
                </Fragment>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', paddingVertical: SPACING.gap},
    figure: {flex: 1, alignItems: 'center', paddingHorizontal: 4, paddingBottom: 2},
});
