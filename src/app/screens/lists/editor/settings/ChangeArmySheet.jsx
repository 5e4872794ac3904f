import {useState} from 'react';
import {changeArmy, removeUnavailableItems, resolveList} from 'core/armyLists';
import {formatCount} from 'core/text';
import {BottomSheet, Button, Card, Notice, ToggleItem} from 'app/components';
import {useFactionRules} from 'app/hooks';
import {ArmyFields} from '../../ArmyFields';

/**
 * Moves a list to another faction or army, and says beforehand how many units cannot follow.
 *
 * @param {import('../useListEditor').EditorProps} props
 */
export function ChangeArmySheet({resolvedList: {list}, editor}) {
    const [selection, setSelection] = useState({factionId: list.factionId, armyId: list.armyId});
    const [isRemovingUnavailable, setIsRemovingUnavailable] = useState(false);
    const {data: nextFactionRules, isError} = useFactionRules(selection.factionId);

    const isChanged = selection.factionId !== list.factionId || selection.armyId !== list.armyId;
    const moveList = (latestList) => changeArmy(latestList, selection.armyId, nextFactionRules);
    const preview = isChanged && nextFactionRules ? resolveList(moveList(list), nextFactionRules) : null;
    const foreignUnitCount = preview?.units.filter(({armyUnit}) => !armyUnit).length ?? 0;

    function saveArmy() {
        editor.closeSheet();
        editor.editList(
            (latestList) =>
                isRemovingUnavailable
                    ? removeUnavailableItems(moveList(latestList), nextFactionRules)
                    : moveList(latestList),
            {undoMessage: `Changed to ${preview.army.name}`, nextFactionRules},
        );
    }

    return (
        <BottomSheet
            title="Change army"
            onClose={editor.closeSheet}
            footer={<Button label="Change army" flex={1} isDisabled={!preview} onPress={saveArmy} />}>
            <ArmyFields
                selection={selection}
                onChange={setSelection}
                recentFactionIds={[list.factionId]}
                error={isError ? 'This faction’s rules couldn’t be read' : null}
            />
            {foreignUnitCount > 0 && (
                <Notice
                    tone="warning"
                    title={`${formatCount(foreignUnitCount, 'unit')} can’t join ${preview.army.name}`}
                />
            )}
            {preview && (
                <Card>
                    <ToggleItem
                        title="Remove what doesn’t fit"
                        detail="Otherwise those units and options stay, marked, and work again if you change back"
                        isOn={isRemovingUnavailable}
                        onChange={setIsRemovingUnavailable}
                    />
                </Card>
            )}
        </BottomSheet>
    );
}
