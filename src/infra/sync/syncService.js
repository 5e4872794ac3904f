import debounce from 'lodash/debounce.js';
import {openLiveConnection} from './liveConnection';
import {runSyncCycle} from './syncCycle';
import {createSyncScheduler} from './syncScheduler';

/** Short enough that a second device follows a game within a second. */
const EDIT_DEBOUNCE_MS = 250;
const EDIT_MAX_WAIT_MS = 500;

/**
 * Creates the service that syncs at launch, sign-in, reconnect and foreground, after an edit and on a live message.
 *
 * @param {Parameters<typeof runSyncCycle>[0]
 *     & Pick<import('app/composition/createServices').Ports, 'apiClient' | 'connectivity' | 'openWebSocket'>} dependencies
 */
export function createSyncService(dependencies) {
    const {apiClient, connectivity, openWebSocket, records, session} = dependencies;
    const scheduler = createSyncScheduler(() => runSyncCycle(dependencies));
    const requestSyncAfterEdit = debounce(scheduler.requestSync, EDIT_DEBOUNCE_MS, {maxWait: EDIT_MAX_WAIT_MS});
    let isOnline = false;
    let isForeground = true;
    let connection = null;
    let unsubscribeFromEdits;

    function updateConnection() {
        const token = (isOnline && isForeground && session.getValue()?.token) || null;
        if (token !== connection?.token) {
            connection?.close();
            connection = token && {
                token,
                close: openLiveConnection({openWebSocket, apiClient, token, onSignal: scheduler.requestSync}),
            };
        }
    }

    function restartSync() {
        if (isOnline && session.getValue()?.token) {
            scheduler.enableSync();
        } else {
            scheduler.disableSync();
        }
        updateConnection();
    }

    function setOnline(nextIsOnline) {
        // NetInfo also reports changes of signal strength.
        if (nextIsOnline !== isOnline) {
            isOnline = nextIsOnline;
            restartSync();
        }
    }

    function followStore(store) {
        unsubscribeFromEdits?.();
        unsubscribeFromEdits = store.changedRecords.subscribe((changedRecords) => {
            if (changedRecords.some((record) => record.changeId && !record.rejection)) {
                requestSyncAfterEdit();
            }
        });
        scheduler.syncNow();
    }

    return {
        activity: scheduler.activity,
        syncNow: scheduler.syncNow,
        /** Leaving the foreground sends the last edit at once, because timers are about to pause. */
        setForeground(nextIsForeground) {
            isForeground = nextIsForeground;
            if (isForeground) {
                restartSync();
            } else {
                requestSyncAfterEdit.flush();
                updateConnection();
            }
        },
        /** Returns a function that stops sync. */
        startSync() {
            // Android can unmount the app in the background, and later mount it again with the same services.
            isForeground = true;
            followStore(records.activeStore.getValue());
            const unsubscribers = [
                records.activeStore.subscribe(followStore),
                session.subscribe(restartSync),
                connectivity.subscribe(setOnline),
            ];
            return () => {
                [...unsubscribers, unsubscribeFromEdits].forEach((unsubscribe) => unsubscribe());
                requestSyncAfterEdit.cancel();
                setOnline(false);
            };
        },
    };
}
