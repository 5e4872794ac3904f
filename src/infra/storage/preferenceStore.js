import {createObservable} from 'core/observable';
import {createTaskQueue} from 'infra/support/taskQueue';
import {decodeValue, encodeValue} from './storedValues';

const PREFERENCES_KEY = 'preferences';

/**
 * Creates the store for settings and remembered choices. They belong to the device and are never synced.
 *
 * @param {import('core/ports/storage').KeyValueStorage} storage
 */
export function createPreferenceStore(storage) {
    const values = createObservable({});
    const enqueueTask = createTaskQueue();

    function replaceValues(nextValues) {
        values.setValue(nextValues);
        return enqueueTask(() => storage.setMany({[PREFERENCES_KEY]: encodeValue(nextValues)}));
    }

    return {
        values,
        loadPreferences: async () => values.setValue(decodeValue(await storage.getItem(PREFERENCES_KEY)) ?? {}),
        setPreference: (name, value) => replaceValues({...values.getValue(), [name]: value}),
        clearPreferences: () => replaceValues({}),
    };
}
