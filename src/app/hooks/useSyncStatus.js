import {useMemo} from 'react';
import {getSyncStatus} from 'core/sync';
import {useIsOnline} from './useIsOnline';
import {useObservable} from './useObservable';
import {useRecordStore} from './useRecords';
import {useServices} from './useServices';
import {useSession} from './useSession';

function countUnsyncedRecords(summariesById) {
    const unsyncedSummaries = [...summariesById.values()].filter((summary) => summary.isPending);
    const rejectedCount = unsyncedSummaries.filter((summary) => summary.rejection).length;
    return {pendingCount: unsyncedSummaries.length - rejectedCount, rejectedCount};
}

/**
 * Returns how far the active account's records and photos are synced.
 *
 * @returns {{status: import('core/sync/syncStatus').SyncStatus, pendingCount: number, rejectedCount: number, syncedAt: string | null}}
 */
export function useSyncStatus() {
    const store = useRecordStore();
    const summariesById = useObservable(store.summariesById);
    const {syncedAt} = useObservable(store.syncState);
    const {photos, sync} = useServices();
    const recordActivity = useObservable(sync.activity);
    const photoActivity = useObservable(photos.activity);
    const activity = recordActivity === 'idle' ? photoActivity : recordActivity;
    const sessionStatus = useSession().status;
    const isOnline = useIsOnline();
    const counts = useMemo(() => countUnsyncedRecords(summariesById), [summariesById]);

    return {status: getSyncStatus({sessionStatus, isOnline, activity, ...counts}), syncedAt, ...counts};
}
