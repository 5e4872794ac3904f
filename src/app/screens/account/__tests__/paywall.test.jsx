import {act, screen} from '@testing-library/react-native';
import {resolveList} from 'core/armyLists';
import {createListLink} from 'core/listFormats';
import {createFactionRules} from 'core/rules';
import {createFakeEnvironment} from 'dev/environment.fake';
import {createSeedLists} from 'dev/seed/lists';
import {createMemoryServer} from 'dev/server/memoryServer';
import {advanceTime, pressControl, renderApp} from 'dev/testing/renderApp';
import {SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';
import {createSignedInPorts} from 'dev/testing/signedInPorts';
import {failRequest} from 'dev/testing/syncDevice';
import {createTestPorts} from 'dev/testing/testPorts';

const [LIST] = createSeedLists(SAMPLE_SNAPSHOT, createFakeEnvironment());
const NEXT_MONTH = '2027-02-09T10:00:00.000Z';

let ports;

async function openPremiumFeature() {
    await renderApp({ports});
    await pressControl('More', 'tab');
    await pressControl(/^Import a list/);
}

function expectHeading(name) {
    expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
}

beforeEach(() => {
    ports = createTestPorts();
});

test('a free player sees the store’s price and the renewal terms', async () => {
    await openPremiumFeature();

    expect(screen.getByText('£1.99')).toBeOnTheScreen();
    expect(screen.getByText(/^Renews monthly until you cancel/)).toBeOnTheScreen();
});

describe('a purchase opens what the player tapped', () => {
    test.each([
        ['More', /^Collection/, 'Collection'],
        ['More', /^Statistics/, 'Statistics'],
        ['More', /^Import a list/, 'Import a list'],
        ['More', 'Subscribe', 'More'],
        ['Lists', 'Import a list', 'Import a list'],
        ['Games', 'Statistics', 'Statistics'],
    ])('from %s, %s', async (tabName, controlName, expectedHeading) => {
        await renderApp({ports});
        await pressControl(tabName, 'tab');
        await pressControl(controlName);

        await pressControl('Subscribe');

        expectHeading(expectedHeading);
    });

    test('from a list link that launched the app', async () => {
        ports.links.receiveUrl(createListLink(resolveList(LIST, createFactionRules(SAMPLE_SNAPSHOT, LIST.factionId))));
        await renderApp({ports, preferences: {hasSeenWelcome: false}});

        await pressControl('Subscribe');

        expect(screen.getByText(LIST.name)).toBeOnTheScreen();
    });

    test('from “Their list” in a new game', async () => {
        await renderApp({ports});
        await pressControl('Start a game');
        await pressControl(/^Their list/);
        await pressControl(/^Paste text/);

        await pressControl('Subscribe');

        expectHeading(/their list|opponent’s list/i);
    });

    test('from a list’s Collection row', async () => {
        await renderApp({ports, records: [{kind: 'list', body: LIST}]});
        await pressControl(new RegExp(`^${LIST.name}`));
        await pressControl(/^Collection/);

        await pressControl('Subscribe');

        expectHeading('Your miniatures');
    });
});

test('a cancelled purchase leaves the offer without an error', async () => {
    ports.billing.setOutcome('cancel');
    await openPremiumFeature();

    await pressControl('Subscribe');

    expect(screen.getByRole('button', {name: 'Subscribe'})).toBeEnabled();
    expect(screen.queryByText('The store didn’t answer')).toBeNull();
});

test.each(['fail', 'timeout'])(
    'a purchase with the outcome %s shows an error, and a retry succeeds',
    async (outcome) => {
        await openPremiumFeature();
        ports.billing.setOutcome(outcome);
        await pressControl('Subscribe');
        await advanceTime(15000);
        expect(screen.getByText('The store didn’t answer')).toBeOnTheScreen();

        ports.billing.setOutcome('succeed');
        await pressControl('Try again');

        expectHeading('Import a list');
    },
);

test('a retry of the price shows it and buys nothing', async () => {
    ports.billing.setOutcome('fail');
    await openPremiumFeature();

    ports.billing.setOutcome('succeed');
    await pressControl('Try again');

    expect(screen.getByText('£1.99')).toBeOnTheScreen();
    expect(await ports.billing.currentEntitlement()).toBeNull();
});

test('a pending purchase opens the feature once the store approves it', async () => {
    ports.billing.setOutcome('pending');
    await openPremiumFeature();
    await pressControl('Subscribe');
    expect(screen.getByText('Your payment is waiting for approval')).toBeOnTheScreen();

    await act(() => ports.billing.setExpiry(NEXT_MONTH));
    await advanceTime();

    expectHeading('Import a list');
});

test('a restore opens the feature', async () => {
    await ports.billing.setExpiry(NEXT_MONTH);
    jest.spyOn(ports.billing, 'currentEntitlement').mockResolvedValue(null);
    await openPremiumFeature();

    await pressControl('Restore purchases');

    expectHeading('Import a list');
});

test('a restore without a subscription says so', async () => {
    await openPremiumFeature();

    await pressControl('Restore purchases');

    expect(screen.getByText('No subscription to restore')).toBeOnTheScreen();
});

test('an open feature locks when premium expires offline', async () => {
    await ports.billing.setExpiry(new Date(Date.now() + 60000).toISOString());
    ports.connectivity.setOnline(false);
    await openPremiumFeature();
    ports.billing.setOutcome('timeout');
    expectHeading('Import a list');

    await advanceTime(60000);

    expectHeading('Warhost Premium');
});

describe('a premium action', () => {
    beforeEach(async () => {
        await renderApp({ports, records: [{kind: 'list', body: LIST}]});
        await pressControl(new RegExp(`^${LIST.name}`));
        await pressControl('Share list');
    });

    test('runs after the purchase', async () => {
        await pressControl('Subscribe');

        expectHeading('Share list');
    });

    test('is dropped when the paywall is closed', async () => {
        await pressControl('Close');
        await act(() => ports.billing.setExpiry(NEXT_MONTH));
        await advanceTime();

        expect(screen.queryByRole('heading', {name: 'Share list'})).toBeNull();
    });
});

describe('a premium 403', () => {
    async function receiveRefusal() {
        const {getAuthorizedClient} = await renderApp({ports});
        failRequest(ports, 'POST /shares', {status: 403, data: {code: 'premiumRequired'}});
        const client = await getAuthorizedClient();
        await act(() => Promise.allSettled([client.sendRequest({method: 'POST', url: '/shares'})]));
        await advanceTime();
    }

    test('opens the paywall, which a purchase closes', async () => {
        ports = await createSignedInPorts(createMemoryServer());
        await receiveRefusal();
        expectHeading('Warhost Premium');

        await pressControl('Subscribe');

        expectHeading('Lists');
    });

    test('explains a subscription that serves another account, and does not sell a second', async () => {
        const server = createMemoryServer();
        const {billing} = await renderApp({ports: await createSignedInPorts(server), isPremium: true});
        screen.unmount();
        ports = {...(await createSignedInPorts(server, {email: 'rival@example.com'})), billing};

        await receiveRefusal();

        expect(screen.getByText('This subscription belongs to another account')).toBeOnTheScreen();
        expect(screen.queryByRole('button', {name: 'Subscribe'})).toBeNull();
    });
});
