import {createUnitReference, getMaxOptionCount} from 'core/damage';
import {BottomSheet, Button, Card, Stepper} from 'app/components';

/**
 * @typedef {object} UnitCounter
 * @property {string} label
 * @property {number} value
 * @property {number} min
 * @property {number} max
 * @property {(value: number) => Partial<import('core/damage/combatants').UnitState>} createChanges
 */

function createOptionCounter(unit, option) {
    return {
        label: option.name,
        value: unit.weaponOptionCounts?.[option.id] ?? 0,
        min: 0,
        max: getMaxOptionCount(unit, option),
        createChanges: (count) => ({weaponOptionCounts: {...unit.weaponOptionCounts, [option.id]: count}}),
    };
}

/**
 * Returns the parts of a unit's state that affect its side of the calculation.
 *
 * @param {import('core/damage/combatants').ResolvedUnit} unit
 * @param {'attacker' | 'target'} sideName
 * @returns {UnitCounter[]}
 */
export function listUnitCounters(unit, sideName) {
    const {size, warscroll} = unit;
    const modelCounter = {
        label: 'Models left',
        value: unit.modelsLeft,
        min: 1,
        max: size,
        createChanges: (modelsLeft) => ({modelsLeft}),
    };
    const damageCounter = {
        label: size > 1 ? 'Damage on one model' : 'Damage taken',
        value: unit.existingDamage,
        min: 0,
        max: warscroll.health - 1,
        createChanges: (existingDamage) => ({existingDamage}),
    };
    const options = sideName === 'attacker' ? (warscroll.weaponOptions ?? []) : [];
    return [
        ...options.map((option) => createOptionCounter(unit, option)),
        size > 1 && modelCounter,
        sideName === 'target' && warscroll.health > 1 && damageCounter,
    ].filter(Boolean);
}

/**
 * Edits a unit's weapon options, remaining models and damage.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {import('core/damage/combatants').ResolvedUnit} props.unit
 * @param {UnitCounter[]} props.counters
 * @param {(unit: import('core/damage/combatants').UnitReference) => void} props.onChange
 * @param {() => void} props.onClose
 */
export function UnitStateSheet({title, unit, counters, onChange, onClose}) {
    return (
        <BottomSheet
            title={title}
            subtitle={unit.name}
            onClose={onClose}
            footer={<Button label="Done" flex={1} onPress={onClose} />}>
            <Card>
                {counters.map(({createChanges, ...stepperProps}, index) => (
                    <Stepper
                        key={index}
                        {...stepperProps}
                        onChange={(value) => onChange({...createUnitReference(unit), ...createChanges(value)})}
                    />
                ))}
            </Card>
        </BottomSheet>
    );
}
