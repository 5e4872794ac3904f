import {useState} from 'react';
import {BottomSheet, Button, Card, Field, SelectField, Stepper, ToggleItem} from 'app/components';
import {calculateCommandPointGain, countCardSlots, hasUnderspendBonus, SIDES, updateArmy} from 'core/games';
import {formatCount, joinDetails} from 'core/text';
import {CardChoiceSheet} from '../CardChoiceSheet';
import {SideControl} from '../SideControl';
import {POSSESSIVES} from '../sideWords';
import {FieldRow} from './CommonFields';

const MAX_UNIT_COUNT = 99;

function calculateStartingCommandPoints(setup, side) {
    return calculateCommandPointGain(setup, {round: 1, underdog: null}, side);
}

function ArmySheet({setup, side, onChange, onClose}) {
    const {underspend, fewerAuxiliariesBonus} = setup.season.commandPointRules;
    const changeArmy = (changes) => onChange((latest) => updateArmy(latest, side, changes));

    function renderStepper(field, label) {
        return (
            <Card>
                <Stepper
                    label={label}
                    value={setup.armies[side][field]}
                    max={MAX_UNIT_COUNT}
                    onChange={(count) => changeArmy({[field]: count})}
                />
            </Card>
        );
    }

    return (
        <BottomSheet
            title={`${POSSESSIVES[side]} army`}
            subtitle={`The side with fewer auxiliaries gains ${fewerAuxiliariesBonus} CP each round`}
            footer={<Button label="Done" flex={1} onPress={onClose} />}
            onClose={onClose}>
            <Field label={`Starts with ${calculateStartingCommandPoints(setup, side)} command points`}>
                <FieldRow>
                    {renderStepper('dropCount', 'Drops')}
                    {renderStepper('auxiliaryCount', 'Auxiliaries')}
                </FieldRow>
            </Field>
            {underspend && (
                <Card>
                    <ToggleItem
                        title={`${underspend.minUnspentPoints} or more points unspent`}
                        detail={`${underspend.bonus} extra CP in round 1`}
                        isOn={hasUnderspendBonus(setup, side)}
                        onChange={(isOn) => changeArmy({unspentPoints: isOn ? underspend.minUnspentPoints : 0})}
                    />
                </Card>
            )}
        </BottomSheet>
    );
}

/**
 * What only season play asks: tactic cards, drops, command point bonuses and the attacker.
 *
 * @param {import('./GameSetupForm').SetupProps} props
 */
export function SeasonArmyFields({setup, onChange}) {
    const [sheet, setSheet] = useState(null);

    return (
        <>
            {countCardSlots(setup) > 0 &&
                SIDES.map((side) => (
                    <SelectField
                        key={side}
                        label={`${POSSESSIVES[side]} tactic cards`}
                        placeholder="Choose now or during the game"
                        valueText={joinDetails(setup.armies[side].cards.map((card) => card?.name))}
                        onPress={() => setSheet({Component: CardChoiceSheet, side})}
                    />
                ))}
            <FieldRow>
                {SIDES.map((side) => (
                    <SelectField
                        key={side}
                        label={`${POSSESSIVES[side]} army`}
                        valueText={joinDetails([
                            `${calculateStartingCommandPoints(setup, side)} CP`,
                            setup.armies[side].dropCount > 0 && formatCount(setup.armies[side].dropCount, 'drop'),
                        ])}
                        onPress={() => setSheet({Component: ArmySheet, side})}
                    />
                ))}
            </FieldRow>
            <SideControl
                label="Attacker"
                setup={setup}
                side={setup.attacker}
                onChange={(attacker) => onChange((latest) => ({...latest, attacker}))}
            />
            {sheet && (
                <sheet.Component setup={setup} side={sheet.side} onChange={onChange} onClose={() => setSheet(null)} />
            )}
        </>
    );
}
