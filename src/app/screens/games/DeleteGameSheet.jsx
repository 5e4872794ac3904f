import {ConfirmationSheet, showToast} from 'app/components';
import {useRecordActions} from 'app/hooks';

/**
 * Asks, then deletes a game.
 *
 * @param {{gameId: string, opponentFaction: string, onClose: () => void, onDeleted?: () => void}} props
 */
export function DeleteGameSheet({gameId, opponentFaction, onClose, onDeleted}) {
    const {deleteRecord} = useRecordActions();

    function deleteGame() {
        onClose();
        onDeleted?.();
        deleteRecord(gameId);
        showToast('Game deleted');
    }

    return (
        <ConfirmationSheet
            title="Delete this game?"
            message={`Your game against ${opponentFaction} leaves your history and statistics. This can’t be undone.`}
            confirmLabel="Delete this game"
            cancelLabel="Keep it"
            onConfirm={deleteGame}
            onClose={onClose}
        />
    );
}
