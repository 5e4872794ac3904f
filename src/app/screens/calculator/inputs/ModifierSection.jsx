import {useState} from 'react';
import {changeModifiers} from 'core/damage';
import {ChipRow, FilterChip, Section} from 'app/components';
import {listModifierChips} from './modifierChips';
import {ModifierSheet} from './ModifierSheet';

/**
 * Chips for both sides' modifiers, and the sheet that holds the rest.
 *
 * @param {object} props
 * @param {import('core/damage/setup').CalculatorSetup} props.setup
 * @param {import('core/damage/sides').CalculatorAttacker | null} props.attackingSide
 * @param {import('core/damage/analysis').Odds | null} props.odds
 * @param {(setup: import('core/damage/setup').CalculatorSetup) => void} props.onChange
 */
export function ModifierSection({setup, attackingSide, odds, onChange}) {
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    if (!attackingSide) {
        return null;
    }
    const chips = listModifierChips(attackingSide, setup.target.modifiers);
    const activeCount = chips.filter(({isOn}) => isOn).length;
    const applyChanges = (sideName, changes) => onChange(changeModifiers(setup, sideName, changes));

    return (
        <Section title="Modifiers" caption={`${activeCount || 'None'} on`}>
            <ChipRow>
                {chips.map(({label, sideName, isOn, toggledValues}) => (
                    <FilterChip
                        key={label}
                        label={label}
                        isSelected={isOn}
                        onPress={() => applyChanges(sideName, toggledValues)}
                    />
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
