import mapValues from 'lodash/mapValues.js';
import memoize from 'lodash/memoize.js';
import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {COLORS_BY_SCHEME} from './colors';
import {getMaxTextScale, TEXT_VARIANTS} from './typography';

/** @typedef {ReturnType<typeof createTheme>} Theme */

function scaleTextStyle(style, scale) {
    return {...style, fontSize: style.fontSize * scale, lineHeight: Math.round(style.lineHeight * scale)};
}

/**
 * Resolves the tokens for the player's appearance settings.
 *
 * @param {{scheme: 'dark' | 'light', textScale: number, isMotionReduced: boolean}} appearance
 */
export function createTheme({scheme, textScale, isMotionReduced}) {
    const colors = COLORS_BY_SCHEME[scheme];
    return {
        scheme,
        textScale,
        isMotionReduced,
        colors,
        textStyles: StyleSheet.create(
            mapValues(TEXT_VARIANTS, (style, variant) =>
                scaleTextStyle(style, Math.min(textScale, getMaxTextScale(variant))),
            ),
        ),
        textColorStyles: StyleSheet.create(mapValues(colors, (color) => ({color}))),
        /** Accepts a `ColorName` or a literal colour. */
        resolveColor: (color) => colors[color] ?? color,
    };
}

export const ThemeContext = createContext(createTheme({scheme: 'dark', textScale: 1, isMotionReduced: false}));

/**
 * Returns the current theme.
 *
 * @returns {Theme}
 */
export function useTheme() {
    return useContext(ThemeContext);
}

/**
 * Returns a hook that gives a style sheet for the current colour scheme. Each sheet is created once.
 *
 * @template Styles
 * @param {(colors: Theme['colors']) => Styles} defineStyles
 * @returns {() => Styles}
 */
export function createThemedStyles(defineStyles) {
    const getStyles = memoize((scheme) => StyleSheet.create(defineStyles(COLORS_BY_SCHEME[scheme])));

    return function useStyles() {
        return getStyles(useTheme().scheme);
    };
}
