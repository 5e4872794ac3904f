import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import {describeUnitRole, findAdjacentUnits, listMoveChoices, moveUnit, swapUnits} from 'core/armyLists';
import {joinDetails} from 'core/text';
import {BottomSheet, Card, CardItem, Text} from 'app/components';
import {useServices} from 'app/hooks';

const ICONS_BY_ROLE = {member: Flag, leader: Star, auxiliary: Users, unassigned: Inbox};

/**
 * Moves a unit to another group, or within its own. A move that breaks a rule is explained, not refused.
 *
 * @param {import('../useListEditor').EditorProps & {unit: import('core/armyLists/resolveUnits').ResolvedUnit}} props
 */
export function MoveUnitSheet({resolvedList, editor, unit}) {
    const {environment} = useServices();
    const {previous, next} = findAdjacentUnits(resolvedList, unit);
    const subject = unit.role === 'leader' ? 'Move regiment' : 'Move';

    function moveTo(placement) {
        editor.closeSheet();
        editor.editList((list) => moveUnit(list, unit.id, placement, environment), {undoMessage: `Moved ${unit.name}`});
    }

    function swapWith(otherUnit) {
        editor.closeSheet();
        editor.editList((list) => swapUnits(list, unit.id, otherUnit.id));
    }

    return (
        <BottomSheet
            title="Move unit"
            subtitle={joinDetails([unit.name, describeUnitRole(unit, resolvedList)])}
            onClose={editor.closeSheet}>
            <Card>
                {listMoveChoices(resolvedList, unit).map(({placement, name, detail, objection}) => (
                    <CardItem
                        key={placement.regimentId ?? placement.role}
                        icon={ICONS_BY_ROLE[placement.role]}
                        iconColor={objection ? 'textTertiary' : 'accent'}
                        title={name}
                        detail={detail}
                        onPress={() => moveTo(placement)}>
                        {objection ? (
                            <Text variant="caption" color="warning">
                                {objection}
                            </Text>
                        ) : null}
                    </CardItem>
                ))}
            </Card>
            {(previous || next) && (
                <Card>
                    {previous && (
                        <CardItem
                            icon={ArrowUp}
                            title={`${subject} up`}
                            detail={`Above ${previous.name}`}
                            onPress={() => swapWith(previous)}
                        />
                    )}
                    {next && (
                        <CardItem
                            icon={ArrowDown}
                            title={`${subject} down`}
                            detail={`Below ${next.name}`}
                            onPress={() => swapWith(next)}
                        />
                    )}
                </Card>
            )}
        </BottomSheet>
    );
}
