import {joinNames} from 'core/text';
import {BottomSheet, Card, CardItem, Text} from 'app/components';

/**
 * Explains which units a regiment's leader accepts.
 *
 * @param {object} props
 * @param {import('core/armyLists/resolveList').ResolvedRegiment} props.regiment Its leader must have regiment options.
 * @param {import('core/rules/factionRules').IndexedArmy} props.army
 * @param {() => void} props.onClose
 */
export function RegimentOptionsSheet({regiment: {leader, slotCount}, army, onClose}) {
    const {allowedUnitIds, limits} = leader.armyUnit.regimentOptions;
    const unlimitedIds = allowedUnitIds.filter((id) => !limits.some(({unitIds}) => unitIds.includes(id)));
    const formatNames = (ids) => joinNames(ids.map((id) => army.unitsById.get(id).name).sort(), 'or');

    return (
        <BottomSheet title="Regiment options" subtitle={leader.name} onClose={onClose}>
            <Text color="textSecondary">
                Each hero’s battle profile says which units can join them. This regiment holds up to {slotCount}.
            </Text>
            <Card>
                {limits.map(({max, unitIds}, index) => (
                    <CardItem key={index} title={`Up to ${max} of`} detail={formatNames(unitIds)} />
                ))}
                {unlimitedIds.length > 0 && <CardItem title="Any of" detail={formatNames(unlimitedIds)} />}
            </Card>
        </BottomSheet>
    );
}
