/** @typedef {'signedOut' | 'expired' | 'offline' | 'syncing' | 'failed' | 'waiting' | 'rejected' | 'synced'} SyncStatus */

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60 * 1000;

/**
 * Returns the one status that matters most to the player.
 *
 * @param {object} state
 * @param {'signedOut' | 'signedIn' | 'expired'} state.sessionStatus
 * @param {boolean} state.isOnline
 * @param {'idle' | 'syncing' | 'failed'} state.activity
 * @param {number} state.pendingCount Records that the next push sends.
 * @param {number} state.rejectedCount
 * @returns {SyncStatus}
 */
export function getSyncStatus({sessionStatus, isOnline, activity, pendingCount, rejectedCount}) {
    if (sessionStatus !== 'signedIn') {
        return sessionStatus;
    }
    if (!isOnline) {
        return 'offline';
    }
    if (activity !== 'idle') {
        return activity;
    }
    if (pendingCount > 0) {
        return 'waiting';
    }
    return rejectedCount > 0 ? 'rejected' : 'synced';
}

/**
 * Returns the exponential backoff delay. Jitter keeps devices from returning to a restarted server all at once.
 *
 * @param {number} failureCount Consecutive failures, from 1.
 * @param {number} jitter A random number from 0 to 1.
 * @returns {number} Milliseconds.
 */
export function calculateRetryDelay(failureCount, jitter) {
    return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS) * (1 - jitter / 2);
}
