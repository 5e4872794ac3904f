import {Text as NativeText, StyleSheet} from 'react-native';
import {FONTS, getMaxTextScale, PROPORTIONAL_FIGURES, useTheme} from 'app/theme';

/**
 * Text in one of the type scale's variants.
 *
 * @param {object} props Also accepts the props of React Native's `Text`.
 * @param {import('app/theme').TextVariant} [props.variant]
 * @param {import('app/theme').ColorName | string} [props.color]
 * @param {'center' | 'right'} [props.align]
 * @param {boolean} [props.isProportional] For a decimal or a percentage in a figure variant.
 */
export function Text({variant = 'body', color = 'textPrimary', align, isProportional = false, style, ...textProps}) {
    const {textStyles, textColorStyles, textScale} = useTheme();

    return (
        <NativeText
            maxFontSizeMultiplier={Math.max(1, getMaxTextScale(variant) / textScale)}
            style={[
                styles.base,
                textStyles[variant],
                styles[align],
                isProportional && styles.proportional,
                textColorStyles[color] ?? {color},
                style,
            ]}
            {...textProps}
        />
    );
}

/**
 * A run inside a `Text` that changes only its colour or font.
 *
 * @param {object} props Also accepts the props of React Native's `Text`.
 * @param {import('app/theme').ColorName | string} [props.color]
 * @param {keyof typeof FONTS} [props.font]
 */
export function Span({color, font, style, ...textProps}) {
    const {textColorStyles} = useTheme();

    return (
        <NativeText
            style={[color && (textColorStyles[color] ?? {color}), font && {fontFamily: FONTS[font]}, style]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    base: {includeFontPadding: false},
    center: {textAlign: 'center'},
    right: {textAlign: 'right'},
    proportional: PROPORTIONAL_FIGURES,
});
