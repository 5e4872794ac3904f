import {createMemoryServer} from 'dev/server/memoryServer';
import {createConnectedPorts, createSignedInPorts, TEST_CREDENTIALS} from 'dev/testing/signedInPorts';
import {failRequest, interceptRequest, launchDevice} from 'dev/testing/syncDevice';

const NOW = '2027-01-09T10:00:00.000Z';
const DAY_MS = 24 * 60 * 60 * 1000;

let server;
let device;

function getStatus() {
    return device.premium.status.getValue();
}

async function relaunchDevice() {
    device.stopAccount();
    device = await launchDevice(device.ports);
    await jest.advanceTimersByTimeAsync(0);
}

function waitForDelay(delayMs) {
    return new Promise((resolve) => setTimeout(resolve, delayMs));
}

beforeEach(async () => {
    jest.useFakeTimers({now: Date.parse(NOW)});
    server = createMemoryServer();
    device = await launchDevice(createConnectedPorts(server));
});

afterEach(() => jest.clearAllTimers());

describe('purchase', () => {
    function delayPurchase(delayMs) {
        const {purchase} = device.billing;
        device.billing.purchase = () => waitForDelay(delayMs).then(purchase);
    }

    test('waits while the player has the store’s sheet open', async () => {
        delayPurchase(120000);

        const [outcome] = await Promise.all([
            device.premium.purchaseSubscription(),
            jest.advanceTimersByTimeAsync(120000),
        ]);

        expect(outcome).toBe('purchased');
    });

    test('grants premium even when it completes after its timeout', async () => {
        delayPurchase(600000);

        const [result] = await Promise.allSettled([
            device.premium.purchaseSubscription(),
            jest.advanceTimersByTimeAsync(600000),
        ]);

        expect(result.status).toBe('rejected');
        expect(getStatus().isPremium).toBe(true);
    });

    test('is not undone by a slow read that started before it', async () => {
        device.billing.currentEntitlement = () => waitForDelay(1000).then(() => null);
        device.premium.refreshStatus();

        await device.premium.purchaseSubscription();
        await jest.advanceTimersByTimeAsync(1000);

        expect(getStatus().isPremium).toBe(true);
    });
});

describe('after a purchase', () => {
    beforeEach(() => device.premium.purchaseSubscription());

    test.each(['fail', 'timeout'])(
        'the last known entitlement stands when the store’s outcome is %s',
        async (outcome) => {
            device.billing.setOutcome(outcome);

            await relaunchDevice();

            expect(getStatus().status).toBe('active');
        },
    );

    test('premium is expired at a launch after expiresAt without the store', async () => {
        device.billing.setOutcome('timeout');
        jest.setSystemTime(Date.parse(getStatus().expiresAt));

        await relaunchDevice();

        expect(getStatus().status).toBe('expired');
    });

    test('premium expires at expiresAt while the app is open', async () => {
        device.billing.setOutcome('timeout');

        await jest.advanceTimersByTimeAsync(Date.parse(getStatus().expiresAt) - Date.now() - 1);
        expect(getStatus().status).toBe('active');
        await jest.advanceTimersByTimeAsync(1);

        expect(getStatus().status).toBe('expired');
    });

    test('a renewal that the store reports extends premium', async () => {
        const expiresAt = new Date(Date.now() + 60 * DAY_MS).toISOString();

        await device.billing.setExpiry(expiresAt);
        await jest.advanceTimersByTimeAsync(0);

        expect(getStatus().expiresAt).toBe(expiresAt);
    });

    test('the purchase reaches the server before the first push', async () => {
        const recordId = await device.createRecord({}, 'collectionItem');
        await device.account.registerAccount(TEST_CREDENTIALS);

        await device.runCycle();

        expect(await device.readRecord(recordId)).toMatchObject({changeId: null, rejection: null});
    });

    test('the server receives only the store and the purchase token', async () => {
        const handleRequest = jest.fn((forwardRequest) => forwardRequest());
        interceptRequest(device, 'POST /me/entitlement', handleRequest);
        await device.account.registerAccount(TEST_CREDENTIALS);

        await device.runCycle();

        expect(Object.keys(JSON.parse(handleRequest.mock.calls[0][1].data))).toEqual(['store', 'purchaseToken']);
    });

    test('a purchase that serves another account leaves the phone premium and sync working', async () => {
        await device.account.registerAccount(TEST_CREDENTIALS);
        await device.runCycle();
        await device.account.registerAccount({...TEST_CREDENTIALS, email: 'rival@example.com'});
        const recordId = await device.createRecord({});

        await device.runCycle();

        expect(getStatus()).toMatchObject({isPremium: true, isAccountPremium: false});
        expect((await device.readRecord(recordId)).changeId).toBeNull();
    });

    test('a purchase that the server could not verify is sent again a minute later', async () => {
        await device.account.registerAccount(TEST_CREDENTIALS);
        failRequest(device, 'POST /me/entitlement', {status: 503});
        await device.runCycle();
        await device.runCycle();
        expect(device.premium.purchaseStatus.getValue()).toBe('unverified');

        await jest.advanceTimersByTimeAsync(60000);
        await device.runCycle();

        expect(getStatus().isAccountPremium).toBe(true);
    });

    describe('on another device of the account', () => {
        beforeEach(async () => {
            const otherPorts = await createSignedInPorts(server);
            await device.signIn();
            await device.runCycle();
            device = await launchDevice(otherPorts);
            await device.runCycle();
        });

        test('premiumUntil from /me grants premium', () => {
            expect(getStatus().isPremium).toBe(true);
        });

        test('sign-out ends premium', async () => {
            await device.account.signOut();

            expect(getStatus().status).toBe('free');
        });
    });
});

test.each([
    [false, 1],
    [true, 0],
])('a 403 with isBackground %s counts %d refusals', async (isBackground, expectedCount) => {
    await device.account.registerAccount(TEST_CREDENTIALS);
    const client = await device.getAuthorizedClient({isBackground});

    await client.reportStatus(403);
    await jest.advanceTimersByTimeAsync(0);

    expect(device.premium.refusalCount.getValue()).toBe(expectedCount);
});
