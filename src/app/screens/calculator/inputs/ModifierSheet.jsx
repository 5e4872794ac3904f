import {MAX_MODIFIER} from 'core/damage';
import {BottomSheet, Button, Card, Section, Stepper, ToggleItem} from 'app/components';
import {formatMeanDamage} from '../results/resultTexts';
import {CHARACTERISTIC_LABELS, CharacteristicStepper} from './CharacteristicStepper';
import {formatModifier} from './modifierChips';
import {StepperGrid} from './StepperGrid';

const WEAPON_MODIFIER_NAMES = ['hit', 'wound', 'rend', 'damage', 'attacks'];

function ModifierStepper({name, noun, value, ...stepperProps}) {
    const label = CHARACTERISTIC_LABELS[name];
    return (
        <Stepper
            label={label}
            accessibilityLabel={`${label} ${noun}`}
            value={value}
            valueColor={value === 0 ? 'textTertiary' : 'accent'}
            formatValue={formatModifier}
            {...stepperProps}
        />
    );
}

function AttackerModifiers({modifiers, onChange}) {
    return (
        <Section title="Bonuses" caption="Not for Companions">
            <Card>
                <StepperGrid>
                    {WEAPON_MODIFIER_NAMES.map((name) => (
                        <ModifierStepper
                            key={name}
                            name={name}
                            noun="bonus"
                            value={modifiers[name]}
                            max={MAX_MODIFIER}
                            onChange={(value) => onChange({[name]: value})}
                        />
                    ))}
                </StepperGrid>
                <ToggleItem
                    title="Critical hits on 5+"
                    isOn={modifiers.hasCritOnFive}
                    onChange={(hasCritOnFive) => onChange({hasCritOnFive})}
                />
            </Card>
        </Section>
    );
}

function TargetModifiers({modifiers, onChange}) {
    return (
        <>
            <Section title="Penalties" caption="For every weapon">
                <Card>
                    <StepperGrid>
                        {WEAPON_MODIFIER_NAMES.map((name) => (
                            <ModifierStepper
                                key={name}
                                name={name}
                                noun="penalty"
                                value={-modifiers[name]}
                                min={-MAX_MODIFIER}
                                max={0}
                                onChange={(value) => onChange({[name]: Math.abs(value)})}
                            />
                        ))}
                    </StepperGrid>
                </Card>
            </Section>
            <Section title="Target’s defences">
                <Card>
                    <StepperGrid>
                        <ModifierStepper
                            name="save"
                            noun="modifier"
                            value={modifiers.save}
                            min={-MAX_MODIFIER}
                            max={MAX_MODIFIER}
                            onChange={(save) => onChange({save})}
                        />
                        <CharacteristicStepper
                            characteristic="wardSave"
                            ownerName="Granted"
                            value={modifiers.grantedWard}
                            onChange={(grantedWard) => onChange({grantedWard})}
                        />
                    </StepperGrid>
                    <ToggleItem
                        title="Unmodified save"
                        detail="Ignores Rend and every other save modifier"
                        isOn={modifiers.ignoresSaveModifiers}
                        onChange={(ignoresSaveModifiers) => onChange({ignoresSaveModifiers})}
                    />
                    <ToggleItem
                        title="Target charged"
                        detail="Triggers Anti-charge and cancels cover"
                        isOn={modifiers.hasCharged}
                        onChange={(hasCharged) => onChange({hasCharged})}
                    />
                </Card>
            </Section>
        </>
    );
}

/**
 * Every numeric modifier and the uncommon conditions, with the mean damage that they give.
 *
 * @param {object} props
 * @param {import('core/damage/modifiers').AttackerModifiers} props.attackerModifiers
 * @param {import('core/damage/modifiers').TargetModifiers} props.targetModifiers
 * @param {import('core/damage/analysis').Odds | null} props.odds
 * @param {(sideName: 'attacker' | 'target', changes: object) => void} props.onChange
 * @param {() => void} props.onClose
 */
export function ModifierSheet({attackerModifiers, targetModifiers, odds, onChange, onClose}) {
    return (
        <BottomSheet
            title="Modifiers"
            subtitle={odds ? `${formatMeanDamage(odds.meanDamage)} mean damage` : 'No result'}
            onClose={onClose}
            footer={<Button label="Done" flex={1} onPress={onClose} />}>
            <AttackerModifiers modifiers={attackerModifiers} onChange={(changes) => onChange('attacker', changes)} />
            <TargetModifiers modifiers={targetModifiers} onChange={(changes) => onChange('target', changes)} />
        </BottomSheet>
    );
}
