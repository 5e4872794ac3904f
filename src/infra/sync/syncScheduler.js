import {calculateRetryDelay} from 'core/sync';
import {ApiError} from 'infra/api/apiError';
import {createObservable} from 'core/observable';

/**
 * Runs one cycle at a time, and repeats a failed one with backoff. It starts disabled.
 *
 * @param {() => Promise<void>} runCycle
 */
export function createSyncScheduler(runCycle) {
    const activity = createObservable('idle');
    let isEnabled = false;
    let isRequested = false;
    let failureCount = 0;
    let retryTimer;

    function scheduleRetry(error) {
        if (!(error instanceof ApiError)) {
            console.warn('sync cycle failed', error);
        }
        failureCount += 1;
        const retryAfterMs = 1000 * (error.retryAfterSeconds ?? 0);
        retryTimer = setTimeout(syncNow, Math.max(calculateRetryDelay(failureCount, Math.random()), retryAfterMs));
    }

    async function runRequestedCycles() {
        activity.setValue('syncing');
        try {
            while (isEnabled && isRequested) {
                isRequested = false;
                await runCycle();
                failureCount = 0;
            }
            activity.setValue('idle');
        } catch (error) {
            activity.setValue('failed');
            if (isEnabled) {
                scheduleRetry(error);
            }
        }
    }

    function syncNow() {
        clearTimeout(retryTimer);
        isRequested = true;
        if (isEnabled && activity.getValue() !== 'syncing') {
            runRequestedCycles();
        }
    }

    return {
        /** `idle`, `syncing`, or `failed` until the retry. */
        activity,
        /** Runs a cycle at once, or straight after the current one. */
        syncNow,
        /** Like `syncNow`, but does not cut a backoff delay short. */
        requestSync() {
            if (activity.getValue() !== 'failed') {
                syncNow();
            }
        },
        enableSync() {
            isEnabled = true;
            failureCount = 0;
            syncNow();
        },
        disableSync() {
            isEnabled = false;
            clearTimeout(retryTimer);
        },
    };
}
