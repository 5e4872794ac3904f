import {useState} from 'react';
import {OptionSheet, SelectField} from 'app/components';

/**
 * A field that opens an `OptionSheet`.
 *
 * @template Value
 * @param {object} props
 * @param {string} props.label
 * @param {{value: Value, label: string, detail?: string}[]} props.options
 * @param {Value} props.value
 * @param {(value: Value) => void} props.onSelect
 * @param {string} [props.placeholder]
 */
export function OptionField({label, options, value, onSelect, placeholder}) {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <SelectField
                label={label}
                valueText={options.find((option) => option.value === value)?.label}
                placeholder={placeholder}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <OptionSheet
                    title={label}
                    options={options}
                    value={value}
                    onSelect={onSelect}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
