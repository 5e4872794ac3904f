import {StyleSheet, View} from 'react-native';
import {SPACING} from 'app/theme';

/**
 * Lays out children side by side, centred vertically.
 *
 * @param {{gap?: number} & import('react-native').ViewProps} props
 */
export function Row({gap = SPACING.gap, style, ...viewProps}) {
    return <View style={[styles.row, {gap}, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center'},
});
