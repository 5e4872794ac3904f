import {createMemoryServer} from 'dev/server/memoryServer';
import {createSignedInPorts, TEST_CREDENTIALS} from 'dev/testing/signedInPorts';
import {failRequest, interceptRequest, launchDevice} from 'dev/testing/syncDevice';

let server;

async function launchSyncingDevice(portOverrides) {
    const device = await launchDevice(
        {...(await createSignedInPorts(server)), ...portOverrides},
        {isSyncAutomatic: true},
    );
    await jest.advanceTimersByTimeAsync(0);
    return device;
}

function countServerRecords() {
    return server.findAccount(TEST_CREDENTIALS.email).records.listRecords().length;
}

async function createRemoteRecord() {
    const remoteDevice = await launchDevice(await createSignedInPorts(server));
    const recordId = await remoteDevice.createRecord({});
    await remoteDevice.runCycle();
    await jest.advanceTimersByTimeAsync(0);
    return recordId;
}

beforeEach(() => {
    jest.useFakeTimers();
    server = createMemoryServer();
});

afterEach(() => jest.clearAllTimers());

test('pulls at launch', async () => {
    const recordId = await createRemoteRecord();

    const device = await launchSyncingDevice();

    expect(await device.readRecord(recordId)).not.toBeNull();
});

test('a second device follows continuous edits within a second', async () => {
    const [device, follower] = [await launchSyncingDevice(), await launchSyncingDevice()];
    const recordId = await device.createRecord({points: 0});

    for (let points = 1; points <= 10; points++) {
        await device.editRecord(recordId, {points});
        await jest.advanceTimersByTimeAsync(100);
    }

    expect((await follower.readRecord(recordId)).body.points).toBeGreaterThanOrEqual(5);
});

test('pushes offline edits on reconnect', async () => {
    const device = await launchSyncingDevice();
    device.connectivity.setOnline(false);
    await device.createRecord({});
    await jest.advanceTimersByTimeAsync(60000);
    expect(countServerRecords()).toBe(0);

    device.connectivity.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(countServerRecords()).toBe(1);
});

test('pushes the last edit at once when the app leaves the foreground', async () => {
    const device = await launchSyncingDevice();
    await device.createRecord({});

    device.sync.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(countServerRecords()).toBe(1);
});

test('pulls when the app returns to the foreground', async () => {
    const device = await launchSyncingDevice();
    device.sync.setForeground(false);
    const recordId = await createRemoteRecord();
    expect(await device.readRecord(recordId)).toBeNull();

    device.sync.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(await device.readRecord(recordId)).not.toBeNull();
});

test('follows changes after it is stopped in the background and started again', async () => {
    const device = await launchSyncingDevice();
    device.sync.setForeground(false);
    device.stopAccount();

    await device.startAccount();
    await jest.advanceTimersByTimeAsync(0);

    expect(await device.readRecord(await createRemoteRecord())).not.toBeNull();
});

test('starts no cycle while one is running, and one straight after it', async () => {
    const device = await launchSyncingDevice();
    interceptRequest(device, 'GET /sync', (forwardRequest) =>
        new Promise((resolve) => setTimeout(resolve, 5000)).then(forwardRequest),
    );
    device.sync.syncNow();
    await jest.advanceTimersByTimeAsync(0);

    await device.createRecord({});
    await jest.advanceTimersByTimeAsync(4999);
    expect(countServerRecords()).toBe(0);
    await jest.advanceTimersByTimeAsync(1);

    expect(countServerRecords()).toBe(1);
});

test('retries a failed cycle', async () => {
    const device = await launchSyncingDevice();
    failRequest(device, 'POST /sync');
    await device.createRecord({});
    await jest.advanceTimersByTimeAsync(500);
    expect(device.sync.activity.getValue()).toBe('failed');

    await jest.advanceTimersByTimeAsync(2000);

    expect(countServerRecords()).toBe(1);
});

test('waits for Retry-After even when edits continue', async () => {
    const device = await launchSyncingDevice();
    failRequest(device, 'POST /sync', {status: 429, headers: {'retry-after': '120'}});
    await device.createRecord({});
    await jest.advanceTimersByTimeAsync(1000);

    await device.createRecord({});
    await jest.advanceTimersByTimeAsync(118000);
    expect(countServerRecords()).toBe(0);
    await jest.advanceTimersByTimeAsync(2000);

    expect(countServerRecords()).toBe(2);
});

test('follows changes again after the socket drops', async () => {
    const openWebSocket = jest.fn(server.openWebSocket);
    const device = await launchSyncingDevice({openWebSocket});
    const socket = openWebSocket.mock.results[0].value;

    socket.close();
    socket.onclose({code: 1001});
    await jest.advanceTimersByTimeAsync(2000);

    expect(await device.readRecord(await createRemoteRecord())).not.toBeNull();
});

test('a revoked token expires the session and leaves no retry running', async () => {
    const device = await launchSyncingDevice();

    server.revokeTokens(TEST_CREDENTIALS.email);
    await jest.advanceTimersByTimeAsync(0);

    expect(device.session.getValue().token).toBeNull();
    expect(jest.getTimerCount()).toBe(0);
});

test('pushes nothing after it is stopped', async () => {
    const device = await launchSyncingDevice();
    await device.createRecord({});

    device.stopAccount();
    await jest.advanceTimersByTimeAsync(60000);

    expect(countServerRecords()).toBe(0);
});
