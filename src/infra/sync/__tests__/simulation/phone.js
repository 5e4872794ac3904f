import mapValues from 'lodash/mapValues.js';
import {launchDevice} from 'dev/testing/syncDevice';
import {createTestPorts} from 'dev/testing/testPorts';

/**
 * A phone whose storage outlives its process. A crashed process is one whose storage and network calls never return.
 *
 * @param {{adapter: import('axios').AxiosAdapter, environment: import('core/sync/records').Environment}} dependencies
 */
export async function createPhone({adapter, environment}) {
    const {storage, tokenStorage} = createTestPorts();
    let currentProcess;

    async function launchProcess() {
        const nextProcess = {remainingCallCount: Infinity, isSyncing: false};

        function guardCall(call) {
            return (...parameters) =>
                nextProcess.remainingCallCount-- > 0 ? call(...parameters) : new Promise(() => {});
        }

        nextProcess.device = await launchDevice({
            ...createTestPorts(guardCall(adapter)),
            environment,
            storage: mapValues(storage, guardCall),
            tokenStorage: mapValues(tokenStorage, guardCall),
        });
        currentProcess = nextProcess;
    }

    function killProcess() {
        currentProcess.remainingCallCount = 0;
        currentProcess.device.stopAccount();
    }

    await launchProcess();
    return {
        killProcess,
        getDevice: () => currentProcess.device,
        hasCrashed: () => currentProcess.remainingCallCount < 0,
        scheduleCrash(callCount) {
            currentProcess.remainingCallCount = callCount;
        },
        async relaunchProcess() {
            killProcess();
            await launchProcess();
        },
        /** Runs one cycle at a time, as the scheduler does. */
        async runCycle() {
            const syncingProcess = currentProcess;
            if (!syncingProcess.isSyncing) {
                syncingProcess.isSyncing = true;
                await syncingProcess.device.runCycle().finally(() => {
                    syncingProcess.isSyncing = false;
                });
            }
        },
    };
}
