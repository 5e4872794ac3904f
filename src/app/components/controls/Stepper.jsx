import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useHaptics} from 'app/hooks';
import {TARGET_SIZE} from 'app/theme';
import {TextEntrySheet} from '../sheets/TextEntrySheet';
import {Text} from '../Text';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';

/** A longer value, such as `2D6+1`, needs a smaller size to fit in half a card. */
const MAX_FULL_SIZE_LENGTH = 3;

/**
 * The keys and the value of a stepper, for a value that is not a plain integer. An absent callback disables its key.
 *
 * @param {object} props
 * @param {string} props.label Shown under the value.
 * @param {string} props.valueText
 * @param {(() => void) | undefined} props.onDecrease
 * @param {(() => void) | undefined} props.onIncrease
 * @param {() => void} props.onPressValue
 * @param {string} [props.accessibilityLabel]
 * @param {import('app/theme').ColorName} [props.valueColor]
 * @param {object} [props.style]
 */
export function StepperKeys({
    label,
    valueText,
    onDecrease,
    onIncrease,
    onPressValue,
    accessibilityLabel = label,
    valueColor,
    style,
}) {
    const triggerHaptic = useHaptics();

    function renderKey(verb, icon, tone, onStep) {
        function handlePress() {
            triggerHaptic('light');
            onStep();
        }
        return (
            <IconButton
                icon={icon}
                tone={tone}
                accessibilityLabel={`${verb} ${accessibilityLabel}`}
                isDisabled={!onStep}
                onPress={handlePress}
            />
        );
    }

    return (
        <View style={[styles.row, style]}>
            {renderKey('Decrease', Minus, 'neutral', onDecrease)}
            <Touchable
                aria-label={`${accessibilityLabel}: ${valueText}`}
                accessibilityHint="Type a value"
                onPress={onPressValue}
                style={styles.value}>
                <Text
                    variant={valueText.length > MAX_FULL_SIZE_LENGTH ? 'figureSmall' : 'figure'}
                    color={valueColor}
                    isProportional
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    style={styles.figure}>
                    {valueText}
                </Text>
                <Text variant="micro" color="textSecondary" align="center">
                    {label}
                </Text>
            </Touchable>
            {renderKey('Increase', Plus, 'accent', onIncrease)}
        </View>
    );
}

/**
 * An integer between two keys. A tap on the value opens a sheet for typing it.
 *
 * @param {object} props Also accepts `valueColor` and `style`.
 * @param {string} props.label
 * @param {number} props.value
 * @param {(value: number, delta: number) => void} props.onChange To edit a record, add `delta`: `value` can lag behind fast taps.
 * @param {number} [props.min]
 * @param {number} [props.max]
 * @param {(value: number) => string} [props.formatValue]
 * @param {string} [props.accessibilityLabel] Also the title of the sheet.
 */
export function Stepper({
    label,
    value,
    onChange,
    min = 0,
    max = 999,
    formatValue = String,
    accessibilityLabel = label,
    ...keysProps
}) {
    const [isTyping, setIsTyping] = useState(false);

    function findError(text) {
        const isInRange = /^[+-]?\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
        return isInRange ? null : `Enter a whole number from ${min} to ${max}`;
    }

    return (
        <>
            <StepperKeys
                label={label}
                accessibilityLabel={accessibilityLabel}
                valueText={formatValue(value)}
                onDecrease={value > min ? () => onChange(value - 1, -1) : undefined}
                onIncrease={value < max ? () => onChange(value + 1, 1) : undefined}
                onPressValue={() => setIsTyping(true)}
                {...keysProps}
            />
            {isTyping && (
                <TextEntrySheet
                    title={accessibilityLabel}
                    label={label}
                    initialText={String(value)}
                    inputMode={min < 0 ? 'text' : 'numeric'}
                    findError={findError}
                    onSubmit={(text) => onChange(Number(text), Number(text) - value)}
                    onClose={() => setIsTyping(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: 4},
    value: {flex: 1, minHeight: TARGET_SIZE, alignItems: 'center', justifyContent: 'center'},
    figure: {marginTop: -4, marginBottom: -2},
});
