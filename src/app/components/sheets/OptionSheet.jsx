import {Card} from '../cards/Card';
import {ChoiceItem} from '../cards/ChoiceItem';
import {BottomSheet} from './BottomSheet';

/**
 * A choice of one option from a short list. A choice calls `onClose`, then `onSelect`.
 *
 * @template Value
 * @param {object} props Also accepts the props of `BottomSheet`.
 * @param {{value: Value, label: string, detail?: string, valueText?: string, leading?: React.ReactNode}[]} props.options
 * @param {Value} props.value
 * @param {(value: Value) => void} props.onSelect
 * @param {() => void} props.onClose
 */
export function OptionSheet({options, value, onSelect, onClose, ...sheetProps}) {
    function selectValue(selectedValue) {
        onClose();
        onSelect(selectedValue);
    }

    return (
        <BottomSheet onClose={onClose} {...sheetProps}>
            <Card role="radiogroup">
                {options.map(({value: optionValue, label, ...itemProps}) => (
                    <ChoiceItem
                        key={String(optionValue)}
                        title={label}
                        isSelected={optionValue === value}
                        onPress={() => selectValue(optionValue)}
                        {...itemProps}
                    />
                ))}
            </Card>
        </BottomSheet>
    );
}
