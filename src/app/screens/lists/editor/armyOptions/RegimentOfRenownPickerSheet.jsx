import uniq from 'lodash/uniq.js';
import {useState} from 'react';
import {addRegimentOfRenown, explainRefusal, listRegimentOfRenownChoices} from 'core/armyLists';
import {joinNames} from 'core/text';
import {BottomSheet, Button, Card} from 'app/components';
import {useRefusalToast} from 'app/components/lists/useRefusalToast';
import {ChoiceRow, RemainingPoints} from '../unitPicker/ChoiceRow';
import {RegimentOfRenownSheet} from './RegimentOfRenownSheet';

/**
 * Offers the Regiments of Renown that a list can hire.
 *
 * @param {import('../useListEditor').EditorProps} props
 */
export function RegimentOfRenownPickerSheet({resolvedList, editor}) {
    const showRefusal = useRefusalToast();
    const [openedChoice, setOpenedChoice] = useState(null);

    function hireRegiment({id, units, duplicate}) {
        if (duplicate) {
            showRefusal(explainRefusal(duplicate, resolvedList));
            return;
        }
        editor.editList((list) => addRegimentOfRenown(list, id));
        if (units.length > 0) {
            editor.closeSheet();
        } else {
            editor.runAction({kind: 'editRegimentOfRenown', regimentId: id});
        }
    }

    return (
        <BottomSheet
            title="Hire a regiment"
            subtitle="One Regiment of Renown per army"
            headerTrailing={<RemainingPoints points={resolvedList.remainingPoints} />}
            onClose={editor.closeSheet}>
            <Card>
                {listRegimentOfRenownChoices(resolvedList).map((choice) => (
                    <ChoiceRow
                        key={choice.id}
                        name={choice.name}
                        detail={joinNames(uniq(choice.units.map(({name}) => name))) || 'You choose its members'}
                        points={choice.points}
                        excessPoints={choice.points - resolvedList.remainingPoints}
                        objection={choice.duplicate && explainRefusal(choice.duplicate, resolvedList)}
                        onOpen={() => setOpenedChoice(choice)}
                        onAdd={() => hireRegiment(choice)}
                    />
                ))}
            </Card>
            {openedChoice && (
                <RegimentOfRenownSheet
                    resolvedList={resolvedList}
                    editor={editor}
                    choice={openedChoice}
                    onClose={() => setOpenedChoice(null)}
                    footer={<Button label="Hire this regiment" flex={1} onPress={() => hireRegiment(openedChoice)} />}
                />
            )}
        </BottomSheet>
    );
}
