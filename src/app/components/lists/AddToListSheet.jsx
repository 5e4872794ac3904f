import {
    addUnitWithCompanions,
    applyListEdit,
    chooseSoleFreeOptions,
    createList,
    explainRefusal,
    findOfferedUnit,
    resolveList,
} from 'core/armyLists';
import {showToast} from 'app/components';
import {useFactionRules, useRecordActions, useServices} from 'app/hooks';
import {ListPickerSheet} from './ListPickerSheet';
import {useRefusalToast} from './useRefusalToast';

/**
 * Adds a unit, unassigned, to one of its faction's lists or to a new list.
 *
 * @param {object} props
 * @param {string} props.factionId
 * @param {string} props.warscrollId
 * @param {string} [props.armyId] The army of a new list. The default is the first that offers the unit.
 * @param {string} [props.armyUnitId] Chooses between army units that share the warscroll.
 * @param {(listId: string) => void} props.onOpenList
 * @param {() => void} props.onClose
 */
export function AddToListSheet({factionId, warscrollId, armyId, armyUnitId, onOpenList, onClose}) {
    const {environment} = useServices();
    const {createRecord, editRecord} = useRecordActions();
    const showRefusal = useRefusalToast();
    const {data: factionRules} = useFactionRules(factionId);
    const warscroll = factionRules?.warscrollsById.get(warscrollId);
    if (!warscroll) {
        return null;
    }

    /** Returns null, and tells the player why, when the list cannot take the unit. */
    function tryAddingUnit(list) {
        const resolvedList = resolveList(list, factionRules);
        const armyUnit = resolvedList.army && findOfferedUnit(resolvedList.army, warscrollId, armyUnitId);
        const refusal = armyUnit
            ? explainRefusal(armyUnit, resolvedList)
            : `${list.armyName} can’t field ${warscroll.name}`;
        if (refusal) {
            showRefusal(refusal);
            return null;
        }
        return applyListEdit(list, factionRules, (current) =>
            addUnitWithCompanions(current, armyUnit, {role: 'unassigned'}, factionRules, environment),
        );
    }

    function addToSavedList({id}) {
        editRecord(id, (list) => {
            const editedList = tryAddingUnit(list);
            if (editedList) {
                showToast(`Added to ${list.name}`, {actionLabel: 'Open', onAction: () => onOpenList(id)});
            }
            return editedList ?? list;
        });
    }

    function addToNewList() {
        const firstArmy = factionRules.faction.armies.find((army) => findOfferedUnit(army, warscrollId));
        const emptyList = createList(factionRules, {armyId: armyId ?? firstArmy?.id});
        const list = tryAddingUnit(chooseSoleFreeOptions(emptyList, factionRules));
        if (list) {
            onOpenList(createRecord('list', list));
        }
    }

    return (
        <ListPickerSheet
            title="Add to list"
            subtitle={warscroll.name}
            factionId={factionId}
            noneLabel="New list"
            emptyText={`You have no ${factionRules.faction.name} lists yet. Start one with this unit.`}
            onSelect={(summary) => (summary ? addToSavedList(summary) : addToNewList())}
            onClose={onClose}
        />
    );
}
