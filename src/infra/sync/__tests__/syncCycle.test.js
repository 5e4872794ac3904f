import times from 'lodash/times.js';
import {MAX_BODY_BYTES} from 'core/sync';
import {createMemoryServer} from 'dev/server/memoryServer';
import {createSignedInPorts, TEST_CREDENTIALS} from 'dev/testing/signedInPorts';
import {failRequest, interceptRequest, launchDevice} from 'dev/testing/syncDevice';

const OTHER_EMAIL = 'rival@example.com';

let server;
let device;

function listServerIds(email = TEST_CREDENTIALS.email) {
    return server
        .findAccount(email)
        .records.listRecords()
        .map(({id}) => id);
}

function spyOnNextPush() {
    const handleRequest = jest.fn((forwardRequest) => forwardRequest());
    interceptRequest(device, 'POST /sync', handleRequest);
    return handleRequest;
}

beforeEach(async () => {
    jest.useFakeTimers();
    server = createMemoryServer();
    device = await launchDevice(await createSignedInPorts(server));
});

afterEach(() => jest.clearAllTimers());

test('pushes pending records oldest first', async () => {
    const [editedId, uneditedId] = [await device.createRecord({}), await device.createRecord({})];
    await device.editRecord(editedId, {rounds: 3});

    await device.runCycle();

    expect(listServerIds()).toEqual([uneditedId, editedId]);
});

test('one cycle transfers more records than a request or a page holds', async () => {
    await Promise.all(times(450, () => device.createRecord({})));
    const otherDevice = await launchDevice(await createSignedInPorts(server));

    await device.runCycle();
    await otherDevice.runCycle();

    expect(await otherDevice.readRecords()).toHaveLength(450);
});

test.each([
    ['invalid', 'game', {notes: '\0'}],
    ['premiumRequired', 'collectionItem', {}],
])('a record rejected as %s does not block the others', async (rejection, kind, body) => {
    const rejectedId = await device.createRecord(body, kind);
    const validId = await device.createRecord({});

    await device.runCycle();

    expect(listServerIds()).toEqual([validId]);
    expect(await device.readRecord(rejectedId)).toMatchObject({body, rejection});
});

test('marks an oversized record invalid without sending it', async () => {
    const recordId = await device.createRecord({notes: 'x'.repeat(MAX_BODY_BYTES)});
    const handlePush = spyOnNextPush();

    await device.runCycle();

    expect(handlePush).not.toHaveBeenCalled();
    expect((await device.readRecord(recordId)).rejection).toBe('invalid');
});

describe('a rejected record', () => {
    let recordId;

    beforeEach(async () => {
        recordId = await device.createRecord({}, 'collectionItem');
        await device.runCycle();
    });

    test('is left out of later pushes, also after a relaunch', async () => {
        device = await launchDevice(device.ports);
        const handlePush = spyOnNextPush();

        await device.runCycle();

        expect(handlePush).not.toHaveBeenCalled();
    });

    test('is sent again when the entitlement changes', async () => {
        await device.premium.purchaseSubscription();

        await device.runCycle();

        expect(listServerIds()).toEqual([recordId]);
    });

    test('is sent again after an app update', async () => {
        const handlePush = spyOnNextPush();

        await device.runCycle({appVersion: '99.0.0'});

        expect(handlePush).toHaveBeenCalled();
    });
});

test('stores a record of an unknown kind', async () => {
    const record = {
        id: 'campaign-1',
        kind: 'campaign',
        updatedAt: '2027-01-09T10:00:00.000Z',
        deleted: false,
        body: {name: 'Ash'},
        conflictOf: null,
        revision: 1,
    };
    interceptRequest(device, 'GET /sync', async () => ({
        status: 200,
        data: {records: [record], cursor: 1, hasMore: false},
    }));

    await device.runCycle();

    expect(await device.readRecord(record.id)).toMatchObject(record);
});

test.each([undefined, {status: 429}, {status: 503}])(
    'a push that fails with response %j changes nothing',
    async (response) => {
        await device.createRecord({});
        const expectedRecords = await device.readRecords();
        failRequest(device, 'POST /sync', response);

        await expect(device.runCycle()).rejects.toThrow('POST /sync failed');

        expect(await device.readRecords()).toEqual(expectedRecords);
    },
);

test('a pulled record that could not be written is pulled again after a relaunch', async () => {
    const recordId = await device.createRecord({});
    await device.runCycle();
    const fullDevice = await launchDevice(await createSignedInPorts(server));
    interceptRequest(fullDevice, 'GET /sync', (forwardRequest) => {
        jest.spyOn(fullDevice.storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));
        return forwardRequest();
    });
    await expect(fullDevice.runCycle()).rejects.toThrow('disk full');
    await fullDevice.runCycle();

    const relaunchedDevice = await launchDevice(fullDevice.ports);
    await relaunchedDevice.runCycle();

    expect(await relaunchedDevice.readRecord(recordId)).not.toBeNull();
});

test('does not push the unsent records of the previous user', async () => {
    await device.createRecord({});
    await device.account.signOut();
    await device.account.registerAccount({...TEST_CREDENTIALS, email: OTHER_EMAIL});

    await device.runCycle();

    expect(listServerIds(OTHER_EMAIL)).toEqual([]);
});

test('a pull that outlasts a change of user does not reach the new user', async () => {
    await device.createRecord({});
    await device.runCycle();
    const sharedDevice = await launchDevice(await createSignedInPorts(server));
    interceptRequest(sharedDevice, 'GET /sync', (forwardRequest) =>
        sharedDevice.account.registerAccount({...TEST_CREDENTIALS, email: OTHER_EMAIL}).then(forwardRequest),
    );

    await sharedDevice.runCycle();

    expect(await sharedDevice.readRecords()).toEqual([]);
});
