import {createFakeEnvironment} from 'dev/environment.fake';
import {createMemoryServer} from 'dev/server/memoryServer';
import {createSignedInPorts} from 'dev/testing/signedInPorts';
import {interceptRequest, launchDevice} from 'dev/testing/syncDevice';

let server;
/** The clock of `slowDevice` is one day behind that of `fastDevice`. */
let fastDevice;
let slowDevice;
let recordId;

async function launchDeviceAt(startTimestamp) {
    const ports = await createSignedInPorts(server);
    const {getTimestamp} = createFakeEnvironment(startTimestamp);
    return launchDevice({...ports, environment: {...ports.environment, getTimestamp}});
}

async function syncDevices(...devices) {
    for (const device of devices) {
        await device.runCycle();
    }
}

async function readVersions(device) {
    const records = await device.readRecords();
    return {
        original: records.find(({id}) => id === recordId).body?.events ?? null,
        copies: records.filter(({conflictOf}) => conflictOf === recordId).map(({body}) => body.events),
    };
}

beforeEach(async () => {
    server = createMemoryServer();
    fastDevice = await launchDeviceAt('2027-01-10T10:00:00.000Z');
    slowDevice = await launchDeviceAt('2027-01-09T10:00:00.000Z');
    recordId = await fastDevice.createRecord({events: ['first']});
    await syncDevices(fastDevice, slowDevice);
});

test('concurrent edits converge on the greater updatedAt, with the loser as a conflict copy', async () => {
    await fastDevice.editRecord(recordId, {events: ['fast']});
    await slowDevice.editRecord(recordId, {events: ['slow']});

    await syncDevices(slowDevice, fastDevice, slowDevice);

    expect(await readVersions(fastDevice)).toEqual({original: ['fast'], copies: [['slow']]});
    expect(await slowDevice.readRecords()).toEqual(await fastDevice.readRecords());
});

test('a record dated before the last pull is still pulled', async () => {
    const lateRecordId = await slowDevice.createRecord({events: []});

    await syncDevices(slowDevice, fastDevice);

    expect(await fastDevice.readRecord(lateRecordId)).not.toBeNull();
});

test('a slow clock still wins with an edit of the latest version', async () => {
    await slowDevice.editRecord(recordId, {events: ['slow']});

    await syncDevices(slowDevice, fastDevice);

    expect(await readVersions(fastDevice)).toEqual({original: ['slow'], copies: []});
});

test('an undone event is not restored by a concurrent version that has it', async () => {
    await slowDevice.editRecord(recordId, {events: ['first', 'second']});
    await fastDevice.editRecord(recordId, {events: []});

    await syncDevices(slowDevice, fastDevice);

    expect((await readVersions(fastDevice)).original).toEqual([]);
});

test('an edit that loses to a delete survives as a conflict copy', async () => {
    await slowDevice.editRecord(recordId, {events: ['slow']});
    await fastDevice.getStore().deleteRecord(recordId);

    await syncDevices(fastDevice, slowDevice);

    expect(await readVersions(slowDevice)).toEqual({original: null, copies: [['slow']]});
});

test('an edit keeps fields that the editing device does not know', async () => {
    await fastDevice.editRecord(recordId, {futureField: {depth: 1}});
    await syncDevices(fastDevice, slowDevice);

    await slowDevice.editRecord(recordId, {events: []});
    await syncDevices(slowDevice, fastDevice);

    expect((await fastDevice.readRecord(recordId)).body).toEqual({events: [], futureField: {depth: 1}});
});

test('an edit made during a push is not replaced by its result', async () => {
    await fastDevice.editRecord(recordId, {events: ['sent']});
    interceptRequest(fastDevice, 'POST /sync', (forwardRequest) =>
        fastDevice.editRecord(recordId, {events: ['unsent']}).then(forwardRequest),
    );

    await syncDevices(fastDevice, fastDevice, slowDevice);

    expect(await readVersions(slowDevice)).toEqual({original: ['unsent'], copies: []});
});

describe('after an edit made during the pull of a newer version', () => {
    beforeEach(async () => {
        await fastDevice.editRecord(recordId, {events: ['fast']});
        interceptRequest(slowDevice, 'GET /sync', (forwardRequest) =>
            slowDevice.editRecord(recordId, {events: ['unsent']}).then(forwardRequest),
        );
        await syncDevices(fastDevice, slowDevice);
    });

    test('the pulled version does not replace the edit', async () => {
        expect((await readVersions(slowDevice)).original).toEqual(['unsent']);
    });

    test('the push result delivers the version that the cursor has passed', async () => {
        await syncDevices(slowDevice);

        expect(await readVersions(slowDevice)).toEqual({original: ['fast'], copies: [['unsent']]});
    });
});

test('a request that arrives after later edits makes no conflict copy', async () => {
    let deliverRequest;
    await fastDevice.editRecord(recordId, {events: ['delayed']});
    interceptRequest(fastDevice, 'POST /sync', (forwardRequest) => {
        deliverRequest = forwardRequest;
        return Promise.reject(new Error('timeout'));
    });
    await expect(fastDevice.runCycle()).rejects.toThrow('timeout');
    await syncDevices(fastDevice);
    await fastDevice.editRecord(recordId, {events: ['latest']});
    await syncDevices(fastDevice);

    await deliverRequest();
    await syncDevices(fastDevice);

    expect(await readVersions(fastDevice)).toEqual({original: ['latest'], copies: []});
});

test('an edit after a lost response makes no conflict copy', async () => {
    await fastDevice.editRecord(recordId, {events: ['applied']});
    interceptRequest(fastDevice, 'POST /sync', (forwardRequest) =>
        forwardRequest().then(() => Promise.reject(new Error('timeout'))),
    );
    await expect(fastDevice.runCycle()).rejects.toThrow('timeout');

    await fastDevice.editRecord(recordId, {events: ['latest']});
    await syncDevices(fastDevice);

    expect(await readVersions(fastDevice)).toEqual({original: ['latest'], copies: []});
});
