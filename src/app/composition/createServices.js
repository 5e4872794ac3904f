import noop from 'lodash/noop.js';
import {findGameInProgress} from 'core/games';
import {bundledRules} from 'infra/storage/bundledRules';
import {createPreferenceStore} from 'infra/storage/preferenceStore';
import {createRecordRepository} from 'infra/storage/recordRepository';
import {createRulesRepository} from 'infra/storage/rulesRepository';
import {createAccountServices} from './createAccountServices';
import {createPhotoServices} from './createPhotoServices';
import {createShareServices} from './createShareServices';

/**
 * What an entry point supplies.
 *
 * @typedef {object} Ports
 * @property {import('axios').AxiosInstance} apiClient
 * @property {import('core/ports/billing').Billing} billing
 * @property {import('core/ports/device').Clipboard} clipboard
 * @property {import('core/ports/device').Connectivity} connectivity
 * @property {import('core/sync/records').Environment} environment
 * @property {import('core/ports/device').FilePicker} filePicker
 * @property {import('core/ports/device').Haptics} haptics
 * @property {import('core/ports/device').Links} links
 * @property {(url: string, protocols: string[]) => WebSocket} openWebSocket
 * @property {import('core/ports/photos').PhotoFiles} photoFiles
 * @property {import('core/ports/photos').PhotoPicker} photoPicker
 * @property {import('core/ports/device').ShareSheet} shareSheet
 * @property {import('core/ports/storage').KeyValueStorage} storage
 * @property {import('core/ports/storage').TokenStorage} tokenStorage
 * @property {import('core/ports/device').WakeLock} wakeLock
 */

/** @typedef {ReturnType<typeof createServices>} Services */

/** Lets the tracker render at once, with no loading state. The tracker itself reports an unreadable record. */
async function preloadGameInProgress(store) {
    const game = findGameInProgress(store.getSummaries('game'));
    if (game) {
        await store.preloadRecord(game.id).catch(noop);
    }
}

/**
 * Builds the repositories and background services on top of the ports.
 *
 * @param {Ports} ports
 */
export function createServices(ports) {
    const preferences = createPreferenceStore(ports.storage);
    const rules = createRulesRepository({bundledRules, ...ports});
    const records = createRecordRepository({...ports, rules});
    const localServices = {...ports, preferences, rules, records};
    const accountServices = {...localServices, ...createAccountServices(localServices)};
    const photoServices = createPhotoServices(accountServices);

    return {
        ...accountServices,
        ...photoServices,
        ...createShareServices(accountServices),

        /** Loads what the first screen needs from the device. Resolves with a function that stops background work. */
        async startServices() {
            await Promise.all([preferences.loadPreferences(), rules.loadManifest()]);
            const stopAccount = await accountServices.startAccount();
            await preloadGameInProgress(records.activeStore.getValue());
            const stopPhotoTransfers = photoServices.startPhotoTransfers();

            return function stopServices() {
                stopPhotoTransfers();
                stopAccount();
            };
        },
    };
}
