import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {HERALDRY_COLORS, TONES, useTheme} from 'app/theme';
import {Icon} from '../Icon';
import {getAllianceColor, getAllianceShapes} from './alliances';
import {getFactionIcon} from './factionGlyphs';

/** @typedef {{grandAlliance: string, color: string, glyph: string}} Heraldry */

const VIEW_BOX_WIDTH = 48;
const VIEW_BOX_HEIGHT = 56;
const GLYPH_SIZE = 22;
const INNER_LINE_TRANSFORM = 'translate(24 28) scale(0.87) translate(-24 -28)';

function EmblemFrame({width, icon, iconColor, children}) {
    const scale = width / VIEW_BOX_WIDTH;
    const height = VIEW_BOX_HEIGHT * scale;

    return (
        <View style={{width, height}}>
            <Svg width={width} height={height} viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
                {children}
            </Svg>
            {icon && (
                <View style={[StyleSheet.absoluteFill, styles.glyph, {paddingBottom: 2 * scale}]}>
                    <Icon
                        source={icon}
                        size={GLYPH_SIZE * scale}
                        color={iconColor}
                        strokeWidth={width > 64 ? 1.6 : 2}
                    />
                </View>
            )}
        </View>
    );
}

/**
 * A faction's shield: its alliance's outline in its colour, with its glyph.
 *
 * @type {React.FC<{faction: Heraldry, width?: number}>}
 */
export const FactionEmblem = memo(function FactionEmblemContent({faction, width = 40}) {
    const {emblemPath, rightHalfPath} = getAllianceShapes(faction.grandAlliance);

    return (
        <EmblemFrame width={width} icon={getFactionIcon(faction)} iconColor="onFaction">
            <Path d={emblemPath} fill={faction.color} />
            <Path d={rightHalfPath} fill={HERALDRY_COLORS.shade} fillOpacity={0.18} />
            <Path
                d={emblemPath}
                transform={INNER_LINE_TRANSFORM}
                fill="none"
                stroke={HERALDRY_COLORS.emblemBorder}
                strokeOpacity={0.8}
            />
        </EmblemFrame>
    );
});

/**
 * An outlined shield around an icon, for empty states and confirmations.
 *
 * @param {{icon: import('../Icon').IconSource, tone?: import('app/theme').Tone, width: number}} props
 */
export function OutlinedEmblem({icon, tone = 'accent', width}) {
    const {colors} = useTheme();
    const {fill, foreground} = TONES[tone];
    const {emblemPath} = getAllianceShapes('Order');

    return (
        <EmblemFrame width={width} icon={icon} iconColor={foreground}>
            <Path d={emblemPath} fill={colors[fill]} stroke={colors[foreground]} strokeWidth={0.8} />
            <Path
                d={emblemPath}
                transform={INNER_LINE_TRANSFORM}
                fill="none"
                stroke={colors[foreground]}
                strokeOpacity={0.5}
                strokeWidth={0.5}
            />
        </EmblemFrame>
    );
}

/**
 * A grand alliance's outline, filled with its colour.
 *
 * @param {{grandAlliance: string, width?: number}} props
 */
export function AllianceMark({grandAlliance, width = 14}) {
    const {colors} = useTheme();

    return (
        <EmblemFrame width={width}>
            <Path d={getAllianceShapes(grandAlliance).emblemPath} fill={colors[getAllianceColor(grandAlliance)]} />
        </EmblemFrame>
    );
}

const styles = StyleSheet.create({
    glyph: {alignItems: 'center', justifyContent: 'center'},
});
