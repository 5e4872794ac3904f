import sortBy from 'lodash/sortBy.js';
import {createAccountServices} from 'app/composition/createAccountServices';
import {createPreferenceStore} from 'infra/storage/preferenceStore';
import {createRecordRepository} from 'infra/storage/recordRepository';
import {createObservable} from 'core/observable';
import {runSyncCycle} from 'infra/sync/syncCycle';
import {TEST_CREDENTIALS} from './signedInPorts';

/**
 * Launches the app's own account, premium and sync services without screens or rules.
 * To relaunch, call `stopAccount` and pass the same ports.
 *
 * @param {import('app/composition/createServices').Ports} ports
 * @param {{isSyncAutomatic?: boolean}} [options] By default a cycle runs only when the test calls `runCycle`.
 */
export async function launchDevice(ports, {isSyncAutomatic = false} = {}) {
    const rules = {manifest: createObservable({version: 'none'}), loadFactionRules: async () => null};
    const records = createRecordRepository({...ports, rules});
    const localServices = {...ports, records, preferences: createPreferenceStore(ports.storage)};
    const services = {...localServices, ...createAccountServices(localServices)};
    const getStore = records.activeStore.getValue;

    ports.connectivity.setOnline(isSyncAutomatic);
    const stopAccount = await services.startAccount();

    return {
        ...services,
        ports,
        getStore,
        stopAccount,
        runCycle: (overrides) => runSyncCycle({...services, ...overrides}),
        signIn: (email = TEST_CREDENTIALS.email) => services.account.signInWithPassword({...TEST_CREDENTIALS, email}),
        async createRecord(body, kind = 'game') {
            const id = ports.environment.createId();
            await getStore().saveRecord({id, kind, body});
            return id;
        },
        editRecord: (id, fields) => getStore().editRecord(id, () => fields),
        readRecord: async (id) => (await getStore().readRecords([id]))[0],
        readRecords: () => getStore().readRecords(sortBy([...getStore().summariesById.getValue().keys()])),
    };
}

/**
 * Replaces the handling of the next request to one route.
 *
 * @param {{apiClient: import('axios').AxiosInstance}} device
 * @param {string} route Such as `POST /sync`.
 * @param {(forwardRequest: () => Promise<any>, config: object) => Promise<any>} handleRequest
 */
export function interceptRequest({apiClient}, route, handleRequest) {
    const {adapter} = apiClient.defaults;
    let isUsed = false;
    apiClient.defaults.adapter = (config) => {
        if (isUsed || `${config.method.toUpperCase()} ${config.url}` !== route) {
            return adapter(config);
        }
        isUsed = true;
        return handleRequest(() => adapter(config), config);
    };
}

/**
 * Fails the next request to one route without sending it.
 *
 * @param {{apiClient: import('axios').AxiosInstance}} device
 * @param {string} route
 * @param {{status: number, data?: object, headers?: object}} [response] Without it, the network fails.
 */
export function failRequest(device, route, response) {
    interceptRequest(device, route, () => Promise.reject(Object.assign(new Error(`${route} failed`), {response})));
}
