import chunk from 'lodash/chunk.js';
import times from 'lodash/times.js';
import {Children} from 'react';
import {View} from 'react-native';
import {createThemedStyles, RADII, SPACING} from 'app/theme';
import {Touchable} from '../controls/Touchable';
import {Text} from '../Text';

/**
 * Lays out children in equal columns.
 *
 * @param {{columnCount: number, children: React.ReactNode}} props
 */
export function TileGrid({columnCount, children}) {
    const styles = useStyles();

    return (
        <View style={styles.grid}>
            {chunk(Children.toArray(children), columnCount).map((tiles, rowIndex) => (
                <View key={rowIndex} style={styles.row}>
                    {times(columnCount, (columnIndex) => (
                        <View key={columnIndex} style={styles.cell}>
                            {tiles[columnIndex]}
                        </View>
                    ))}
                </View>
            ))}
        </View>
    );
}

/**
 * An emblem or icon above a label. With `isSelected` it is a radio button.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {React.ReactNode} props.children
 * @param {boolean} [props.isSelected]
 * @param {boolean} [props.isProminent] Gives the label a stronger type, for tiles that are a screen's main content.
 * @param {string} [props.detail] A status under the label.
 * @param {string} [props.accessibilityLabel]
 */
export function Tile({label, onPress, children, isSelected, isProminent = false, detail, accessibilityLabel = label}) {
    const styles = useStyles();
    const labelColor = isProminent ? 'textPrimary' : 'textSecondary';

    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            aria-label={accessibilityLabel}
            accessibilityHint={detail}
            onPress={() => onPress()}
            style={[styles.tile, isSelected && styles.selected]}>
            {children}
            <View style={[styles.texts, isProminent && styles.prominentTexts]}>
                <Text
                    variant={isProminent ? 'label' : 'caption'}
                    color={isSelected ? 'accent' : labelColor}
                    align="center"
                    numberOfLines={2}>
                    {label}
                </Text>
                {detail ? (
                    <Text variant="micro" color="textTertiary" align="center">
                        {detail}
                    </Text>
                ) : null}
            </View>
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    grid: {gap: SPACING.gap},
    row: {flexDirection: 'row', gap: SPACING.gap},
    cell: {flex: 1},
    tile: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingVertical: 10,
        paddingHorizontal: 2,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: RADII.card,
        backgroundColor: colors.surface,
    },
    selected: {borderColor: colors.accent, backgroundColor: colors.accentSubtle},
    texts: {flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center'},
    prominentTexts: {paddingHorizontal: 6},
}));
