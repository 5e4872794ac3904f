import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {addMonths} from 'date-fns/addMonths';
import {App} from 'app/App';
import {createServices} from 'app/composition/createServices';
import {ANONYMOUS_NAMESPACE} from 'infra/storage/recordRepository';
import {createTestPorts} from './testPorts';

/** Long enough for storage, the query cache and a sheet's animation. */
const SETTLE_DURATION_MS = 50;
const SETTLE_STEP_COUNT = 3;

/**
 * Advances the fake timers, and renders whatever they cause.
 *
 * @param {number} [durationMs]
 * @returns {Promise<void>}
 */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
    for (let step = 0; step < SETTLE_STEP_COUNT; step++) {
        await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
    }
}

async function prepareDevice(ports, {records, preferences, isPremium}) {
    const services = createServices(ports);
    await Promise.all([services.preferences.loadPreferences(), services.rules.loadManifest()]);
    for (const [name, value] of Object.entries({hasSeenWelcome: true, ...preferences})) {
        await services.preferences.setPreference(name, value);
    }
    const store = await services.records.openStore(ANONYMOUS_NAMESPACE);
    for (const record of records) {
        await store.saveRecord({id: ports.environment.createId(), ...record});
    }
    if (isPremium) {
        await ports.billing.setExpiry(addMonths(Date.now(), 1).toISOString());
    }
}

/**
 * Launches the whole app on the sample rules, past Welcome. To relaunch, call `screen.unmount()` and pass the same ports.
 *
 * @param {object} [options]
 * @param {import('app/composition/createServices').Ports} [options.ports]
 * @param {{id?: string, kind: import('core/sync/records').RecordKind, body: object}[]} [options.records]
 * @param {Record<string, unknown>} [options.preferences]
 * @param {boolean} [options.isPremium]
 * @returns {Promise<import('app/composition/createServices').Services>}
 */
export async function renderApp({ports = createTestPorts(), records = [], preferences = {}, isPremium = false} = {}) {
    await prepareDevice(ports, {records, preferences, isPremium});
    const services = createServices(ports);
    render(<App services={services} />);
    await advanceTime();
    return services;
}

/**
 * Presses a control, and waits for the result.
 *
 * @param {string | RegExp} name
 * @param {string} [role]
 * @returns {Promise<void>}
 */
export async function pressControl(name, role = 'button') {
    fireEvent.press(screen.getByRole(role, {name}));
    await advanceTime();
}

/**
 * Replaces the text of an input, and waits for the result.
 *
 * @param {string | RegExp} label
 * @param {string} text
 * @returns {Promise<void>}
 */
export async function enterText(label, text) {
    fireEvent.changeText(
        screen.getAllByLabelText(label).find((element) => element.type === 'TextInput'),
        text,
    );
    await advanceTime();
}
