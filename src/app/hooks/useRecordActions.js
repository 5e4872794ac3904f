import {useMemo} from 'react';
import {showToast} from 'app/components/feedback/Toast';
import {useRecordStore} from './useRecords';
import {useServices} from './useServices';

/**
 * @typedef {object} RecordActions No action throws or needs to be awaited: a failure is shown to the player.
 * @property {(kind: import('core/sync/records').RecordKind, body: object) => string} createRecord Returns the new id.
 * @property {(id: string, updateBody: (body: any) => object) => void} editRecord `updateBody` receives the latest body.
 * @property {(kind: import('core/sync/records').RecordKind, ids: string[], updateBodies: (bodies: any[]) => any[]) => void} editRecords
 *     Changes several records in one transaction. A null body is an absent or deleted record.
 * @property {(id: string) => void} deleteRecord
 */

/**
 * Returns the functions that change lists, games and collection items.
 *
 * @returns {RecordActions}
 */
export function useRecordActions() {
    const {environment} = useServices();
    const store = useRecordStore();

    return useMemo(() => {
        function reportFailure(error) {
            console.warn('record change failed', error);
            showToast('That change couldn’t be saved', {actionLabel: 'Retry', onAction: store.retryUnsavedRecords});
        }

        return {
            createRecord(kind, body) {
                const id = environment.createId();
                store.saveRecord({id, kind, body}).catch(reportFailure);
                return id;
            },
            editRecord(id, updateBody) {
                store.editRecord(id, updateBody).catch(reportFailure);
            },
            editRecords(kind, ids, updateBodies) {
                store.editRecords(kind, ids, updateBodies).catch(reportFailure);
            },
            deleteRecord(id) {
                store.deleteRecord(id).catch(reportFailure);
            },
        };
    }, [store, environment]);
}
