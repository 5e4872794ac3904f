import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Skull from 'lucide-react-native/icons/skull';
import {BottomSheet, Button, Card, ChipRow, Field, FilterChip, Row, Stepper} from 'app/components';
import {changeUnitDamage, getUnitCondition, sumDamageByUnitId} from 'core/games';
import {joinDetails} from 'core/text';
import {HealthBar} from '../armies/HealthBar';

const QUICK_DAMAGE_AMOUNTS = [2, 3, 4, 5, 6, 10];

function describeCondition({size, health}, {healthLeft, existingDamage, isDestroyed}) {
    if (isDestroyed) {
        return 'Destroyed';
    }
    return joinDetails([
        `${healthLeft} of ${size * health} health left`,
        size > 1 && existingDamage > 0 && `${existingDamage} damage carried over`,
    ]);
}

/**
 * Changes a unit's damage by several points or whole models, destroys it or restores it.
 *
 * @param {import('./TrackerSheet').TrackerSheetProps & {
 *     side: import('core/games/sides').Side,
 *     unit: import('core/games/roster').RosterUnit,
 * }} props
 */
export function UnitDamageSheet({tracker: {state, dispatch}, side, unit, onClose}) {
    const condition = getUnitCondition(unit, sumDamageByUnitId(state.game, side).get(unit.id));
    const {damage, modelsLeft, isDestroyed} = condition;
    const changeDamage = (delta) => dispatch(changeUnitDamage, {side, unit, delta});

    function toggleDestroyed() {
        changeDamage(isDestroyed ? -Infinity : Infinity);
        onClose();
    }

    return (
        <BottomSheet
            title={unit.name}
            subtitle={describeCondition(unit, condition)}
            footer={
                <>
                    <Button
                        label={isDestroyed ? 'Restore' : 'Destroy'}
                        variant="secondary"
                        icon={isDestroyed ? RotateCcw : Skull}
                        flex={1}
                        onPress={toggleDestroyed}
                    />
                    <Button label="Done" flex={1} onPress={onClose} />
                </>
            }
            onClose={onClose}>
            <Row>
                <HealthBar unit={unit} condition={condition} />
            </Row>
            <Card>
                <Stepper
                    label="Damage"
                    value={damage}
                    max={unit.size * unit.health}
                    onChange={(_, delta) => changeDamage(delta)}
                />
                {unit.size > 1 && (
                    <Stepper
                        label="Models left"
                        value={modelsLeft}
                        max={unit.size}
                        onChange={(_, delta) => changeDamage(-delta * unit.health)}
                    />
                )}
            </Card>
            <Field label="Add damage">
                <ChipRow>
                    {QUICK_DAMAGE_AMOUNTS.map((amount) => (
                        <FilterChip key={amount} label={`+${amount}`} onPress={() => changeDamage(amount)} />
                    ))}
                </ChipRow>
            </Field>
        </BottomSheet>
    );
}
