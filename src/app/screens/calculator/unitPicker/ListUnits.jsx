import {canTakeSide, createUnitReference, formatCombatantName} from 'core/damage';
import {useSummaries} from 'app/hooks';
import {useListCombatants} from '../useListCombatants';
import {GroupItem, PickerList} from './PickerList';
import {UnitItem} from './UnitItem';

/**
 * The saved lists, or the units of the open one with their sizes and weapon options.
 *
 * @param {object} props
 * @param {string | null} props.listId
 * @param {(listId: string | null) => void} props.onChangeList
 * @param {'attacker' | 'target'} props.sideName
 * @param {(unit: import('core/damage/combatants').UnitReference) => void} props.onSelect
 */
export function ListUnits({listId, onChangeList, sideName, onSelect}) {
    const summaries = useSummaries('list');
    const summary = summaries.find(({id}) => id === listId);
    const {combatants, ...status} = useListCombatants(summary);

    if (!summary) {
        return (
            <PickerList
                sections={[{data: summaries}]}
                renderRow={({id, name, factionId, factionName}) => (
                    <GroupItem
                        factionId={factionId}
                        title={name}
                        detail={factionName}
                        onPress={() => onChangeList(id)}
                    />
                )}
                emptyNotice={{
                    title: 'You have no lists yet',
                    detail: 'Create one in the Lists tab, and its units appear here.',
                }}
            />
        );
    }
    return (
        <PickerList
            key={listId}
            header={
                <GroupItem
                    isOpen
                    factionId={summary.factionId}
                    title={summary.name}
                    onPress={() => onChangeList(null)}
                />
            }
            sections={[{title: 'Units', data: combatants.filter(({warscroll}) => canTakeSide(warscroll, sideName))}]}
            renderRow={(combatant) => (
                <UnitItem
                    sideName={sideName}
                    title={formatCombatantName(combatant)}
                    warscroll={combatant.warscroll}
                    onPress={() => onSelect(createUnitReference(combatant))}
                />
            )}
            status={status}
            emptyNotice={{title: 'This list has no units to choose'}}
        />
    );
}
