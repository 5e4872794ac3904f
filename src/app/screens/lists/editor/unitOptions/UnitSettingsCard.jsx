import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Crown from 'lucide-react-native/icons/crown';
import Replace from 'lucide-react-native/icons/replace';
import {explainIneligibleGeneral} from 'core/armyLists';
import {Card, CardItem, ToggleItem} from 'app/components';

function describeGeneralChoice(unit, resolvedList) {
    const {general} = resolvedList;
    const consequence = general && !unit.isGeneral ? `Replaces ${general.name}` : 'Leads the army, and one more unit';
    return explainIneligibleGeneral(unit, resolvedList) ?? consequence;
}

function describeReinforcement({unitSizeMin, unitSizeMax, points}) {
    if (unitSizeMax > unitSizeMin) {
        return `${unitSizeMax} models instead of ${unitSizeMin}, +${points}\u00A0pts`;
    }
    return unitSizeMin === 1 ? 'Single-model units can’t be reinforced' : 'This unit can’t be reinforced';
}

/**
 * A unit's rank, size and position.
 *
 * @param {import('../useListEditor').EditorProps & {unit: import('core/armyLists/resolveUnits').ResolvedUnit}} props
 */
export function UnitSettingsCard({resolvedList, editor, unit}) {
    const {id: unitId, armyUnit, regimentId} = unit;
    const canChangeSize = armyUnit && (armyUnit.unitSizeMax > armyUnit.unitSizeMin || unit.isReinforced);

    return (
        <Card>
            <ToggleItem
                icon={Crown}
                iconColor="accent"
                title="General"
                detail={describeGeneralChoice(unit, resolvedList)}
                isOn={unit.isGeneral}
                onChange={(isOn) => editor.runAction({kind: 'setGeneral', unitId: isOn ? unitId : null})}
            />
            {armyUnit && (
                <ToggleItem
                    icon={ChevronsUp}
                    iconColor={canChangeSize ? 'accent' : 'textTertiary'}
                    title="Reinforced"
                    detail={describeReinforcement(armyUnit)}
                    isOn={unit.isReinforced}
                    isDisabled={!canChangeSize}
                    onChange={(isOn) =>
                        editor.runAction({
                            kind: 'setUnitSize',
                            unitId,
                            size: isOn ? armyUnit.unitSizeMax : armyUnit.unitSizeMin,
                        })
                    }
                />
            )}
            <CardItem
                icon={ArrowUpDown}
                iconColor="accent"
                title="Move or reorder"
                hasChevron
                onPress={() => editor.runAction({kind: 'moveUnit', unitId})}
            />
            {resolvedList.army && unit.role === 'leader' && (
                <CardItem
                    icon={Replace}
                    iconColor="accent"
                    title="Replace with another hero"
                    hasChevron
                    onPress={() => editor.runAction({kind: 'pickUnit', placement: {role: 'leader', regimentId}})}
                />
            )}
        </Card>
    );
}
