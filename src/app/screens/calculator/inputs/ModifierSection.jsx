import {memo, useCallback, useState} from 'react';
import {changeModifiers} from 'core/damage';
import {ChipRow, FilterChip, Section} from 'app/components';
import {listModifierChips} from './modifierChips';
import {ModifierSheet} from './ModifierSheet';

const ModifierChip = memo(function ModifierChipContent({label, sideName, name, isOn, toggledValue, onChange}) {
    return <FilterChip label={label} isSelected={isOn} onPress={() => onChange(sideName, {[name]: toggledValue})} />;
});

/**
 * Chips for both sides' modifiers, and the sheet that holds the rest.
 *
 * @param {object} props
 * @param {import('core/damage/setup').CalculatorSetup} props.setup
 * @param {import('core/damage/sides').CalculatorAttacker | null} props.attackingSide
 * @param {import('core/damage/analysis').Odds | null} props.odds
 * @param {React.Dispatch<React.SetStateAction<import('core/damage/setup').CalculatorSetup>>} props.onChange
 */
export function ModifierSection({setup, attackingSide, odds, onChange}) {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const applyChanges = useCallback(
        (sideName, changes) => onChange((latest) => changeModifiers(latest, sideName, changes)),
        [onChange],
    );

    if (!attackingSide) {
        return null;
    }
    const chips = listModifierChips(attackingSide, setup.target.modifiers);
    const activeCount = chips.filter(({isOn}) => isOn).length;

    return (
        <Section title="Modifiers" caption={`${activeCount || 'None'} on`}>
            <ChipRow>
                {chips.map((chip) => (
                    <ModifierChip key={chip.label} {...chip} onChange={applyChanges} />
                ))}
                <FilterChip label="More…" onPress={() => setIsSheetOpen(true)} />
            </ChipRow>
            {isSheetOpen && (
                <ModifierSheet
                    attackerModifiers={attackingSide.modifiers}
                    targetModifiers={setup.target.modifiers}
                    odds={odds}
                    onChange={applyChanges}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </Section>
    );
}
