import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useElementSize, useIsScreenFocused} from 'app/hooks';
import {useTheme} from 'app/theme';
import {Diamond} from '../Diamond';
import {BannerCloth} from './BannerCloth';

const ROD_END_SIZE = 8;
const ROD_THICKNESS = 2;

/**
 * The hanging banner in a faction's colour. `style` or the children set its size; text on it uses `onFaction`.
 *
 * @param {object} props
 * @param {{color: string, grandAlliance: string}} props.faction
 * @param {number} [props.edgeDepth] Height of the shaped bottom edge, from 10 to 20.
 * @param {boolean} [props.isHeader]
 * @param {object} [props.style]
 * @param {React.ReactNode} [props.children]
 */
export function FactionPanel({faction, edgeDepth = 16, isHeader = false, style, children}) {
    const [size, sizeProps] = useElementSize();

    return (
        <View {...sizeProps} style={[{paddingBottom: edgeDepth}, style]}>
            {size && (
                <BannerCloth
                    {...size}
                    color={faction.color}
                    grandAlliance={faction.grandAlliance}
                    edgeDepth={edgeDepth}
                    isHeader={isHeader}
                />
            )}
            <View style={[styles.content, !isHeader && styles.centered]}>{children}</View>
        </View>
    );
}

/**
 * A full-width banner that takes the place of a screen's header, under a light status bar.
 *
 * @param {{faction: {color: string, grandAlliance: string}, edgeDepth?: number, style?: object, children: React.ReactNode}} props
 */
export function FactionHeader({faction, edgeDepth = 12, style, children}) {
    const insets = useSafeAreaInsets();
    const isScreenFocused = useIsScreenFocused();

    return (
        <FactionPanel faction={faction} edgeDepth={edgeDepth} isHeader style={[{paddingTop: insets.top}, style]}>
            {isScreenFocused && <StatusBar barStyle="light-content" />}
            {children}
        </FactionPanel>
    );
}

/**
 * The line with diamond ends from which panels hang. Put it directly above them.
 *
 * @param {{style?: object}} props
 */
export function BannerRod({style}) {
    const {colors} = useTheme();

    return (
        <View style={[styles.rod, style]}>
            <Diamond size={ROD_END_SIZE} />
            <View style={[styles.rodLine, {backgroundColor: colors.accent}]} />
            <Diamond size={ROD_END_SIZE} />
        </View>
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1},
    centered: {alignItems: 'center', justifyContent: 'center'},
    rod: {zIndex: 1, height: ROD_THICKNESS, flexDirection: 'row', alignItems: 'center'},
    rodLine: {flex: 1, height: ROD_THICKNESS, marginHorizontal: -ROD_END_SIZE / 2},
});
