import {updateListSettings} from 'core/armyLists';
import {BottomSheet, Button} from 'app/components';
import {NotesField} from '../NotesField';

/**
 * Edits a list's notes.
 *
 * @param {import('../useListEditor').EditorProps} props
 */
export function ListNotesSheet({resolvedList, editor}) {
    return (
        <BottomSheet
            title={resolvedList.list.name}
            onClose={editor.closeSheet}
            footer={<Button label="Done" flex={1} onPress={editor.closeSheet} />}>
            <NotesField
                value={resolvedList.list.notes}
                placeholder="Your game plan, deployment or things to try"
                autoFocus
                onChangeText={(notes) => editor.editList((list) => updateListSettings(list, {notes}))}
            />
        </BottomSheet>
    );
}
