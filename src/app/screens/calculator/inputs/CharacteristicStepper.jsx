import {useState} from 'react';
import {findDiceError, formatDice, formatThreshold, INPUT_RANGES, modifyDice, parseDice, SAVES} from 'core/damage';
import {OptionSheet, Stepper, StepperKeys, TextEntrySheet} from 'app/components';

const MAX_EXPRESSION_LENGTH = 12;

const SAVE_OPTIONS = SAVES.map((save) => ({value: save, label: save ? formatThreshold(save) : 'None'}));

/** The label of each characteristic that a player can enter. */
export const CHARACTERISTIC_LABELS = {
    modelCount: 'Models',
    attacks: 'Attacks',
    hit: 'Hit',
    wound: 'Wound',
    rend: 'Rend',
    damage: 'Damage',
    save: 'Save',
    wardSave: 'Ward',
    health: 'Health',
};

function DiceStepper({characteristic, value, onChange, ...keysProps}) {
    const [isTyping, setIsTyping] = useState(false);
    const {dieCount, constant} = parseDice(value);
    const increasedValue = modifyDice(value, 1);

    return (
        <>
            <StepperKeys
                valueText={value}
                onDecrease={constant > (dieCount > 0 ? 0 : 1) ? () => onChange(modifyDice(value, -1)) : undefined}
                onIncrease={findDiceError(characteristic, increasedValue) ? undefined : () => onChange(increasedValue)}
                onPressValue={() => setIsTyping(true)}
                {...keysProps}
            />
            {isTyping && (
                <TextEntrySheet
                    title={keysProps.accessibilityLabel}
                    label="Number or dice"
                    placeholder="2, D3 or 2D6+1"
                    initialText={value}
                    autoCapitalize="characters"
                    autoComplete="off"
                    autoCorrect={false}
                    maxLength={MAX_EXPRESSION_LENGTH}
                    findError={(text) => findDiceError(characteristic, text)}
                    onSubmit={(text) => onChange(formatDice(parseDice(text)))}
                    onClose={() => setIsTyping(false)}
                />
            )}
        </>
    );
}

function SaveStepper({value, onChange, ...keysProps}) {
    const [isChoosing, setIsChoosing] = useState(false);
    const index = SAVES.indexOf(value);

    return (
        <>
            <StepperKeys
                valueText={formatThreshold(value)}
                onDecrease={index > 0 ? () => onChange(SAVES[index - 1]) : undefined}
                onIncrease={index < SAVES.length - 1 ? () => onChange(SAVES[index + 1]) : undefined}
                onPressValue={() => setIsChoosing(true)}
                {...keysProps}
            />
            {isChoosing && (
                <OptionSheet
                    title={keysProps.accessibilityLabel}
                    options={SAVE_OPTIONS}
                    value={value}
                    onSelect={onChange}
                    onClose={() => setIsChoosing(false)}
                />
            )}
        </>
    );
}

/**
 * The stepper for one characteristic, with its range and notation.
 *
 * @param {object} props
 * @param {keyof typeof CHARACTERISTIC_LABELS} props.characteristic
 * @param {string | number | null} props.value
 * @param {(value: string | number | null) => void} props.onChange
 * @param {string} [props.ownerName] Precedes the label for a screen reader, as in "Target save".
 */
export function CharacteristicStepper({characteristic, ownerName, ...stepperProps}) {
    const label = CHARACTERISTIC_LABELS[characteristic];
    const props = {
        label,
        accessibilityLabel: ownerName ? `${ownerName} ${label.toLowerCase()}` : label,
        ...stepperProps,
    };

    switch (characteristic) {
        case 'attacks':
        case 'damage':
            return <DiceStepper characteristic={characteristic} {...props} />;
        case 'save':
        case 'wardSave':
            return <SaveStepper {...props} />;
        case 'hit':
        case 'wound':
            return <Stepper {...INPUT_RANGES[characteristic]} formatValue={formatThreshold} {...props} />;
        default:
            return <Stepper {...INPUT_RANGES[characteristic]} {...props} />;
    }
}
