import {focusManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';
import {COLORS_BY_SCHEME} from 'app/theme';
import {advanceTime, pressControl, renderApp} from 'dev/testing/renderApp';
import {SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';
import {interceptRequest} from 'dev/testing/syncDevice';
import {createTestPorts} from 'dev/testing/testPorts';
import packageManifest from '../../../../../package.json';

async function openMore(options) {
    const services = await renderApp(options);
    await pressControl('More', 'tab');
    return services;
}

test('says that the app is unofficial, and credits the rules’ source', async () => {
    await openMore();

    expect(screen.getByText(/is an unofficial fan creation/)).toHaveTextContent(SAMPLE_SNAPSHOT.sourceCredit, {
        exact: false,
    });
});

describe('settings', () => {
    test('appearance changes the colours', async () => {
        await openMore();

        await pressControl(/^Appearance/);
        await pressControl(/^Dark/, 'radio');

        expect(screen.getByText('Haptics')).toHaveStyle({color: COLORS_BY_SCHEME.dark.textPrimary});
    });

    test('text size enlarges the text', async () => {
        await openMore();

        await pressControl(/^Text size/);
        await pressControl(/^Largest/, 'radio');

        expect(screen.getByText('Haptics')).toHaveStyle({fontSize: 16 * 1.3});
    });

    test('reduced motion is remembered after a relaunch', async () => {
        const ports = createTestPorts();
        await openMore({ports});
        await pressControl('Reduce motion', 'switch');
        screen.unmount();

        await openMore({ports});

        expect(screen.getByRole('switch', {name: 'Reduce motion'})).toBeChecked();
    });

    test('turning haptics off silences later taps', async () => {
        const {haptics} = await openMore();

        await pressControl('Haptics', 'switch');
        await pressControl('Reduce motion', 'switch');

        expect(haptics.triggeredKinds).toHaveLength(1);
    });
});

describe('the premium row', () => {
    test('opens the store’s page for a subscriber', async () => {
        const {billing, links} = await openMore({isPremium: true});

        await pressControl('Manage');

        expect(links.openedUrls).toEqual([billing.managementUrl]);
    });

    test('names the end of a grace period', async () => {
        const ports = createTestPorts();
        const entitlement = {store: 'appStore', status: 'grace', expiresAt: '2027-01-20T11:00:00.000Z'};
        jest.spyOn(ports.billing, 'currentEntitlement').mockResolvedValue(entitlement);

        await openMore({ports});

        expect(screen.getByText('Payment problem')).toBeOnTheScreen();
        expect(screen.getByText(/^Premium lasts until 2\d Jan 2027/)).toBeOnTheScreen();
    });

    test('shows an expiry that happened in the background', async () => {
        await openMore({isPremium: true});
        act(() => focusManager.setFocused(false));
        jest.setSystemTime(Date.parse('2027-03-01T10:00:00.000Z'));

        act(() => focusManager.setFocused(true));
        await advanceTime();

        expect(screen.getByText('Premium ended')).toBeOnTheScreen();
    });
});

test.each([
    ['succeed', 'No subscription to restore'],
    ['fail', 'The store didn’t answer'],
])('a restore with the outcome %s says “%s”', async (outcome, expectedText) => {
    const {billing} = await openMore();
    billing.setOutcome(outcome);

    await pressControl('Restore purchases');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('“Check now” downloads newer rules', async () => {
    const services = await openMore();
    const data = {...SAMPLE_SNAPSHOT, version: 'newer', isSample: false, publishedAt: '2026-10-23T00:00:00Z'};
    await pressControl(/^Rules data/);
    interceptRequest(services, 'GET /rules/latest', async () => ({status: 200, data}));

    await pressControl('Check now');

    expect(screen.getByText('2026.10')).toBeOnTheScreen();
});

test('the privacy summary links to the server’s policy', async () => {
    const {links} = await openMore();

    await pressControl('Privacy');
    await pressControl('Full privacy policy', 'link');

    expect(links.openedUrls).toEqual(['https://api.warhost.test/privacy']);
});

test('the licences name every dependency and font', async () => {
    await openMore();

    await pressControl('Licences');

    for (const name of [...Object.keys(packageManifest.dependencies), 'Barlow', 'Grenze']) {
        expect(screen.getByText(name)).toBeOnTheScreen();
    }
});
