import {StyleSheet} from 'react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {Touchable} from '../controls/Touchable';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Field, useFieldBoxStyles} from './Field';

/**
 * A field that shows the current choice, and opens a sheet to change it.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string | null | undefined} props.valueText
 * @param {() => void} props.onPress
 * @param {string} [props.placeholder]
 * @param {string} [props.detail]
 * @param {React.ReactNode} [props.leading]
 * @param {import('../Icon').IconSource} [props.trailingIcon]
 * @param {string | null} [props.error]
 * @param {object} [props.style]
 */
export function SelectField({
    label,
    valueText,
    onPress,
    placeholder = 'Choose',
    detail,
    leading,
    trailingIcon = ChevronDown,
    error,
    style,
}) {
    const boxStyles = useFieldBoxStyles();

    return (
        <Field label={label} error={error} style={style}>
            <Touchable
                aria-label={`${label}: ${valueText || placeholder}`}
                onPress={() => onPress()}
                style={[boxStyles.box, error && boxStyles.invalid]}>
                {leading}
                <Text
                    variant={valueText ? 'strong' : 'body'}
                    color={valueText ? 'textPrimary' : 'textTertiary'}
                    numberOfLines={1}
                    style={styles.value}>
                    {valueText || placeholder}
                </Text>
                {detail ? (
                    <Text variant="caption" color="textSecondary">
                        {detail}
                    </Text>
                ) : null}
                <Icon source={trailingIcon} size={18} color="textTertiary" />
            </Touchable>
        </Field>
    );
}

const styles = StyleSheet.create({
    value: {flex: 1},
});
