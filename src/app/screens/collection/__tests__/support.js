import {screen} from '@testing-library/react-native';
import {buildItemRecord} from 'dev/testing/collectionItems';
import {pressControl, renderApp} from 'dev/testing/renderApp';

/**
 * Launches the app and opens the collection. By default the player is premium and owns ten primed Beacon Spears.
 *
 * @param {Parameters<typeof renderApp>[0]} [options]
 * @returns {ReturnType<typeof renderApp>}
 */
export async function openCollection(options) {
    const services = await renderApp({isPremium: true, records: [buildItemRecord()], ...options});
    await pressControl('More', 'tab');
    await pressControl(/^Collection/);
    return services;
}

/**
 * Returns the sorted labels of the items that are shown, such as "Beacon Spears, 10 miniatures, Primed".
 *
 * @returns {string[]}
 */
export function listItemLabels() {
    return screen
        .queryAllByLabelText(/, \d+ miniatures?, /)
        .map((row) => row.props.accessibilityLabel)
        .sort();
}
