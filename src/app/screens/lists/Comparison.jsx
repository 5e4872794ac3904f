import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {StyleSheet, View} from 'react-native';
import {Icon, Row, Text} from 'app/components';
import {SPACING} from 'app/theme';

function Figure({label, value, labelColor, valueColor}) {
    return (
        <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
            <Text variant="overline" color={labelColor} align="center">
                {label}
            </Text>
            <Text variant="figureLarge" color={valueColor} numberOfLines={1} adjustsFontSizeToFit>
                {value}
            </Text>
        </View>
    );
}

/**
 * A figure before and after a change, above a sentence that explains it.
 *
 * @param {object} props
 * @param {{label: string, value: number | string}} props.before
 * @param {{label: string, value: number, valueColor?: import('app/theme').ColorName}} props.after
 * @param {React.ReactNode} props.children
 */
export function Comparison({before, after, children}) {
    return (
        <View style={styles.comparison}>
            <Row>
                <Figure {...before} labelColor="textTertiary" valueColor="textTertiary" />
                <View style={styles.arrow}>
                    <Icon source={ArrowRight} color="accent" />
                </View>
                <Figure {...after} labelColor="accent" />
            </Row>
            <Text color="textSecondary" align="center">
                {children}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    comparison: {gap: 4, paddingHorizontal: SPACING.card, paddingVertical: SPACING.screen},
    figure: {flex: 1, alignItems: 'center'},
    arrow: {paddingTop: 20},
});
