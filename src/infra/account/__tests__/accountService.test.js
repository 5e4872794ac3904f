import {createMemoryServer} from 'dev/server/memoryServer';
import {createConnectedPorts, createSignedInPorts, TEST_CREDENTIALS} from 'dev/testing/signedInPorts';
import {failRequest, interceptRequest, launchDevice} from 'dev/testing/syncDevice';

const {email: EMAIL} = TEST_CREDENTIALS;
const OTHER_CREDENTIALS = {...TEST_CREDENTIALS, email: 'rival@example.com'};

let server;
let device;

beforeEach(() => {
    server = createMemoryServer();
});

afterEach(() => jest.restoreAllMocks());

describe('without a session', () => {
    beforeEach(async () => {
        device = await launchDevice(createConnectedPorts(server));
    });

    test('sign-in moves the anonymous records into the account', async () => {
        const recordId = await device.createRecord({});

        await device.account.registerAccount(TEST_CREDENTIALS);

        expect(await device.readRecord(recordId)).not.toBeNull();
        expect(await device.storage.getAllKeys()).not.toContainEqual(expect.stringContaining('anonymous'));
    });

    test('a move that fails at sign-in completes at the next launch', async () => {
        jest.spyOn(console, 'warn').mockImplementation(() => {});
        const recordId = await device.createRecord({});
        const {setMany} = device.storage;
        const spy = jest
            .spyOn(device.storage, 'setMany')
            .mockImplementation((entries) =>
                entries.session ? setMany(entries) : Promise.reject(new Error('disk full')),
            );
        await device.account.registerAccount(TEST_CREDENTIALS);
        spy.mockRestore();

        device = await launchDevice(device.ports);

        expect(await device.readRecord(recordId)).not.toBeNull();
    });

    test('a token that survived a reinstall signs nobody in, and is removed', async () => {
        const {tokenStorage} = await createSignedInPorts(server);

        device = await launchDevice({...createConnectedPorts(server), tokenStorage});

        expect(device.session.getValue()).toBeNull();
        expect(await tokenStorage.getToken()).toBeNull();
    });

    test('the address of a requested link is remembered across a relaunch', async () => {
        await device.account.requestMagicLink({email: ' General@Example.com ', purpose: 'signIn'});

        device = await launchDevice(device.ports);

        expect(await device.account.getLinkRequest()).toEqual({email: EMAIL, purpose: 'signIn'});
    });

    test('a failed sign-in rejects with an error that holds no password', async () => {
        const error = await device.signIn().catch((caughtError) => caughtError);

        expect({...error}).toEqual({name: 'ApiError', status: 401, code: 'invalidCredentials', retryAfterSeconds: 0});
    });
});

describe('with a session', () => {
    let recordId;

    beforeEach(async () => {
        device = await launchDevice(await createSignedInPorts(server));
        recordId = await device.createRecord({});
    });

    test('the token is not in ordinary storage', async () => {
        const storedText = JSON.stringify(await device.storage.getMany(await device.storage.getAllKeys()));

        expect(storedText).not.toContain(await device.tokenStorage.getToken());
    });

    test('a 401 clears the token and keeps the records', async () => {
        server.revokeTokens(EMAIL);

        await expect(device.runCycle()).rejects.toMatchObject({code: 'unauthorized'});
        device = await launchDevice(device.ports);

        expect(device.session.getValue()).toMatchObject({user: {email: EMAIL}, token: null});
        expect(await device.readRecord(recordId)).not.toBeNull();
    });

    test('a late 401 for an earlier token does not expire the new one', async () => {
        const earlierClient = await device.getAuthorizedClient();
        await device.signIn();

        await earlierClient.reportStatus(401);

        expect(device.session.getValue().token).not.toBeNull();
    });

    test('an unreadable Keychain leaves the records available', async () => {
        jest.spyOn(device.tokenStorage, 'getToken').mockRejectedValue(new Error('Keystore failure'));

        device = await launchDevice(device.ports);

        expect(await device.readRecord(recordId)).not.toBeNull();
    });

    test('an interrupted sign-in never pairs the new user with the previous token', async () => {
        jest.spyOn(device.tokenStorage, 'setToken').mockRejectedValue(new Error('interrupted'));
        await expect(device.account.registerAccount(OTHER_CREDENTIALS)).rejects.toThrow('interrupted');

        device = await launchDevice(device.ports);

        expect(device.session.getValue().token).toBeNull();
    });

    test('redeeming the registration link keeps the password', async () => {
        await device.account.redeemMagicLink({email: EMAIL, token: server.listMailedTokens(EMAIL)[0]});

        expect(device.session.getValue().user).toMatchObject({isEmailVerified: true, hasPassword: true});
    });

    test('a slow response from /me does not undo a redemption', async () => {
        const redeemLink = () =>
            device.account.redeemMagicLink({email: EMAIL, token: server.listMailedTokens(EMAIL)[0]});
        interceptRequest(device, 'GET /me', (forwardRequest) => forwardRequest().finally(redeemLink));

        await device.runCycle();

        expect(device.session.getValue().user.isEmailVerified).toBe(true);
    });

    test('sign-out revokes the token', async () => {
        const client = await device.getAuthorizedClient();

        await device.account.signOut();

        await expect(client.sendRequest({url: '/me'})).rejects.toMatchObject({status: 401});
    });

    test('an offline sign-out hides unsent changes until the same user signs in', async () => {
        failRequest(device, 'POST /auth/logout');

        await device.account.signOut();
        expect(await device.readRecords()).toEqual([]);
        await device.signIn();

        expect((await device.readRecord(recordId)).changeId).not.toBeNull();
    });

    test('deletion marks the user and empties the device', async () => {
        await device.runCycle();

        await device.account.deleteAccount();

        expect(server.findAccount(EMAIL).user.deletionRequestedAt).not.toBeNull();
        expect(await device.storage.getAllKeys()).toEqual(['preferences']);
        expect(await device.tokenStorage.getToken()).toBeNull();
    });

    test('a deletion request that fails wipes nothing', async () => {
        failRequest(device, 'POST /me/deletion');

        await expect(device.account.deleteAccount()).rejects.toMatchObject({code: 'unreachable'});

        expect(await device.readRecord(recordId)).not.toBeNull();
    });

    test('a response that arrives after a wipe writes nothing', async () => {
        interceptRequest(device, 'GET /sync', (forwardRequest) =>
            forwardRequest().finally(device.account.deleteAccount),
        );

        await Promise.allSettled([device.runCycle()]);

        expect(await device.storage.getAllKeys()).toEqual(['preferences']);
    });

    test('a wipe notifies its subscribers', async () => {
        const listener = jest.fn();
        device.subscribeToWipe(listener);

        await device.account.wipeDevice();

        expect(listener).toHaveBeenCalledTimes(1);
    });

    test('describeRequest gives the address and headers for a transfer without axios', async () => {
        const client = await device.getAuthorizedClient();

        expect(client.describeRequest('/photos/1')).toEqual({
            url: 'https://api.warhost.test/photos/1',
            headers: {Authorization: `Bearer ${await device.tokenStorage.getToken()}`},
        });
    });
});
