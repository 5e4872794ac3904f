import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {FONTS, SPACING, useTheme} from 'app/theme';
import {Icon} from '../Icon';
import {Field, useFieldBoxStyles} from './Field';
import {useDraftText} from './useDraftText';

const FONT_SIZE = 16;

/**
 * A labelled text input. Report bad text through `error`; do not filter it in `onChangeText`.
 *
 * @param {object} props Also accepts the props of `TextInput`, `ref` included.
 * @param {string} props.value
 * @param {(text: string) => void} props.onChangeText
 * @param {string} [props.label]
 * @param {string} [props.accessibilityLabel] Required without a `label`.
 * @param {string | null} [props.error]
 * @param {import('../Icon').IconSource} [props.icon]
 * @param {React.ReactNode} [props.trailing] An `IconButton` at the end of the box.
 * @param {object} [props.style] Applies to the whole field. A multiline input grows to fill it.
 */
export function TextInputField({
    value,
    onChangeText,
    label,
    accessibilityLabel = label,
    error,
    icon,
    trailing,
    style,
    onFocus,
    onBlur,
    ...inputProps
}) {
    const {colors, scheme, textScale} = useTheme();
    const boxStyles = useFieldBoxStyles();
    const [isFocused, setIsFocused] = useState(false);
    const [text, changeText] = useDraftText(value, onChangeText);
    const {multiline} = inputProps;
    const textStyle = {
        color: colors.textPrimary,
        fontFamily: text && !multiline ? FONTS.semiBold : FONTS.regular,
        fontSize: FONT_SIZE * textScale,
    };

    function handleFocus(event) {
        setIsFocused(true);
        onFocus?.(event);
    }

    function handleBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
    }

    return (
        <Field label={label} error={error} style={style}>
            <View
                style={[
                    boxStyles.box,
                    multiline && styles.multilineBox,
                    isFocused && boxStyles.focused,
                    error && boxStyles.invalid,
                ]}>
                {icon && <Icon source={icon} size={18} color="textTertiary" />}
                <TextInput
                    aria-label={accessibilityLabel}
                    value={text}
                    onChangeText={changeText}
                    onFocus={handleFocus}
                    onBlur={handleBlur}
                    keyboardAppearance={scheme}
                    placeholderTextColor={colors.textTertiary}
                    cursorColor={colors.accent}
                    style={[styles.input, multiline && styles.multilineInput, textStyle]}
                    {...inputProps}
                />
                {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
            </View>
        </Field>
    );
}

const styles = StyleSheet.create({
    input: {flex: 1, minWidth: 0, alignSelf: 'stretch', padding: 0, outlineWidth: 0, outlineStyle: 'solid'},
    multilineBox: {flexGrow: 1},
    multilineInput: {paddingVertical: SPACING.card, textAlignVertical: 'top'},
    trailing: {marginRight: -SPACING.card},
});
