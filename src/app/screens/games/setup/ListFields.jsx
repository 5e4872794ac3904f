import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {Button, FactionEmblem, SelectField} from 'app/components';
import {ListPickerSheet} from 'app/components/lists/ListPickerSheet';
import {useFaction} from 'app/hooks';
import {useGameArmy} from 'app/hooks/useGameArmy';
import {hasOnlyPickedUnits, removeSideList} from 'core/games';
import {formatCount} from 'core/text';
import {ArmyChoiceSheet} from '../ArmyChoiceSheet';
import {UnitPickerSheet} from '../unitPicker/UnitPickerSheet';
import {useListChoice} from './useListChoice';

function formatUnitCount(list) {
    return formatCount(list.units.length, 'unit');
}

/**
 * The player's optional list: a saved one, or picked units.
 *
 * @param {import('./GameSetupForm').SetupProps} props
 */
export function MyListField({setup, onChange}) {
    const [sheetName, setSheetName] = useState(null);
    const chooseList = useListChoice(onChange);
    const faction = useFaction(setup.myFactionId);
    const {resolvedList} = useGameArmy(setup, 'me');
    const {myList, listId} = setup;
    const closeSheet = () => setSheetName(null);

    function removeList() {
        closeSheet();
        onChange((latest) => removeSideList(latest, 'me'));
    }

    return (
        <>
            <SelectField
                label="Your list · optional"
                placeholder="Choose a list"
                valueText={myList?.name}
                detail={resolvedList && (listId ? `${resolvedList.totalPoints} pts` : formatUnitCount(myList))}
                leading={myList && <FactionEmblem faction={faction} width={24} />}
                onPress={() => setSheetName('savedLists')}
            />
            {sheetName === 'savedLists' && (
                <ListPickerSheet
                    title="Your list"
                    selectedId={listId}
                    footer={
                        <>
                            <Button label="No list" variant="secondary" flex={1} onPress={removeList} />
                            <Button
                                label={myList ? 'Edit units' : 'Pick units'}
                                variant="secondary"
                                icon={ListPlus}
                                flex={1}
                                onPress={() => setSheetName('units')}
                            />
                        </>
                    }
                    onSelect={({id}) => chooseList('me', {listId: id})}
                    onClose={closeSheet}
                />
            )}
            {sheetName === 'units' && (
                <UnitPickerSheet setup={setup} side="me" onChange={onChange} onClose={closeSheet} />
            )}
        </>
    );
}

/**
 * The opponent's optional list: picked units, a saved list or an imported one.
 *
 * @param {import('./GameSetupForm').SetupProps & {onImportList: () => void}} props
 */
export function OpponentListField({setup, onChange, onImportList}) {
    const [isOpen, setIsOpen] = useState(false);
    const list = setup.opponentList;

    return (
        <>
            <SelectField
                label="Their list · optional"
                placeholder="Add a list"
                valueText={list && hasOnlyPickedUnits(list) ? formatUnitCount(list) : list?.name}
                trailingIcon={list ? undefined : Plus}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <ArmyChoiceSheet
                    setup={setup}
                    side="opponent"
                    onChange={onChange}
                    onImportList={onImportList}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
