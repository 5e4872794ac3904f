import Svg, {Path} from 'react-native-svg';
import {HERALDRY_COLORS} from 'app/theme';

/** The colours and the letter are those of the app icon, whose banner spans x = 262 to 762. */
export const BRASS_COLORS = {light: '#F0CE86', dark: '#D6A64F'};
const LETTER_PATH =
    'M324 384H434L415 408L458 552L512 364L566 552L609 408L590 384H700L677 410L577 694H565L512 536L459 694H447L347 410Z';
const CLOTH_WIDTH = 500;
const NOTCH_DEPTH = 150;

/**
 * The brass banner with the W.
 *
 * @param {{width: number, height: number}} props
 */
export function BrandBanner({width, height}) {
    const clothHeight = (CLOTH_WIDTH * height) / width;
    const bottom = 800 + clothHeight * 0.19;
    const top = bottom - clothHeight;
    const notch = bottom - NOTCH_DEPTH;

    return (
        <Svg width={width} height={height} viewBox={`262 ${top} ${CLOTH_WIDTH} ${clothHeight}`}>
            <Path d={`M262 ${top}H762V${bottom}L512 ${notch}L262 ${bottom}Z`} fill={BRASS_COLORS.light} />
            <Path d={`M512 ${top}H762V${bottom}L512 ${notch}Z`} fill={BRASS_COLORS.dark} />
            <Path
                d={`M290 ${top}V${bottom - 50}L512 ${notch - 33}L734 ${bottom - 50}V${top}`}
                fill="none"
                stroke={HERALDRY_COLORS.onEmblemBorder}
                strokeOpacity={0.55}
                strokeWidth={6}
            />
            <Path d={LETTER_PATH} fill={HERALDRY_COLORS.onEmblemBorder} />
        </Svg>
    );
}
