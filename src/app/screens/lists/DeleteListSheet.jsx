import {ConfirmationSheet} from 'app/components';
import {useRecordActions} from 'app/hooks';

/**
 * Asks before deleting a list.
 *
 * @param {{listId: string, name: string, onDeleted?: () => void, onClose: () => void}} props
 */
export function DeleteListSheet({listId, name, onDeleted, onClose}) {
    const {deleteRecord} = useRecordActions();

    function deleteList() {
        onClose();
        onDeleted?.();
        deleteRecord(listId);
    }

    return (
        <ConfirmationSheet
            title="Delete this list?"
            message={`“${name}” will be gone for good. Games played with it stay in your history.`}
            confirmLabel="Delete list"
            cancelLabel="Keep list"
            onConfirm={deleteList}
            onClose={onClose}
        />
    );
}
