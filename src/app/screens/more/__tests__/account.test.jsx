import {act, screen} from '@testing-library/react-native';
import {formatPhotoUri} from 'core/collection';
import {createFakeEnvironment} from 'dev/environment.fake';
import {createPickedPhoto} from 'dev/photos.fake';
import {createSeedLists} from 'dev/seed/lists';
import {createMemoryServer} from 'dev/server/memoryServer';
import {buildItemRecord} from 'dev/testing/collectionItems';
import {advanceTime, enterText, pressControl, renderApp} from 'dev/testing/renderApp';
import {SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';
import {createSignedInPorts, TEST_CREDENTIALS} from 'dev/testing/signedInPorts';
import {failRequest} from 'dev/testing/syncDevice';

const {email: EMAIL, password: PASSWORD} = TEST_CREDENTIALS;
const [LIST] = createSeedLists(SAMPLE_SNAPSHOT, createFakeEnvironment());

let server;
let ports;

async function openMore(options) {
    await renderApp({ports, records: [{kind: 'list', body: LIST}], ...options});
    await pressControl('More', 'tab');
}

async function openAccount() {
    await openMore();
    await pressControl(new RegExp(`^${EMAIL}`));
}

async function confirmAction(name) {
    await pressControl(name);
    await pressControl(name);
}

async function expectWipedDevice() {
    await pressControl('Continue offline');
    expect(screen.getByText('Create your first list')).toBeOnTheScreen();
}

beforeEach(async () => {
    server = createMemoryServer();
    ports = await createSignedInPorts(server);
});

describe('the sync status', () => {
    test('gives the age of the last sync', async () => {
        await openMore();

        await advanceTime(2 * 60 * 1000);

        expect(screen.getByText('Synced 2 minutes ago')).toBeOnTheScreen();
    });

    test.each([
        ['Offline · 1 change waiting', () => ports.connectivity.setOnline(false)],
        ['Sign in again to keep syncing', () => server.revokeTokens(EMAIL)],
        [
            'Couldn’t sync · 1 change waiting',
            () => jest.spyOn(ports.apiClient, 'request').mockRejectedValue(new Error()),
        ],
    ])('can be “%s”', async (expectedText, prepareCause) => {
        prepareCause();

        await openMore();

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test('is not “Synced” while a photo fails to upload', async () => {
        const photoId = ports.environment.createId();
        await ports.photoFiles.savePhoto(photoId, createPickedPhoto(Uint8Array.of(0xff, 0xd8, 0xff)).uri);

        await openMore({isPremium: true, records: [buildItemRecord({photoUri: formatPhotoUri(photoId)})]});

        expect(screen.getByText('Couldn’t sync · will retry')).toBeOnTheScreen();
    });

    test('counts the records that the server refused', async () => {
        await openMore({records: [{kind: 'list', body: {...LIST, notes: '\0'}}]});

        expect(screen.getByText('1 item not synced')).toBeOnTheScreen();
    });
});

test.each([
    [PASSWORD, 'Password saved'],
    ['wrong horse', 'That isn’t your current password.'],
])('changing the password from %j shows “%s”', async (currentPassword, expectedText) => {
    await openAccount();
    await pressControl('Change password');

    await enterText('Current password', currentPassword);
    await enterText('New password', 'battery staple');
    await pressControl('Save password');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the registration link confirms the address', async () => {
    await openAccount();
    expect(screen.getByText('Confirm your email address')).toBeOnTheScreen();

    act(() => ports.links.receiveUrl(`warhost://auth?token=${server.listMailedTokens(EMAIL)[0]}`));
    await advanceTime();

    expect(screen.getByRole('heading', {name: 'Account'})).toBeOnTheScreen();
    expect(screen.queryByText('Confirm your email address')).toBeNull();
});

test('signing in as another user closes the previous user’s screens', async () => {
    await createSignedInPorts(server, {email: 'rival@example.com'});
    server.revokeTokens(EMAIL);
    await openAccount();
    await pressControl('Sign in');
    await pressControl('Use a password instead');

    await enterText('Email address', 'rival@example.com');
    await enterText('Password', PASSWORD);
    await pressControl('Sign in');

    expect(screen.getByRole('heading', {name: 'More'})).toBeOnTheScreen();
});

describe('sign-out', () => {
    test('mentions unsent changes', async () => {
        ports.connectivity.setOnline(false);
        await openMore();

        await pressControl('Sign out');

        expect(screen.getByText('1 change not synced yet')).toBeOnTheScreen();
    });

    test('hides the account’s lists', async () => {
        await openAccount();

        await confirmAction('Sign out');
        await pressControl('Lists', 'tab');

        expect(screen.getByText('Create your first list')).toBeOnTheScreen();
    });
});

describe('deletion', () => {
    test('marks the account and wipes the device', async () => {
        await openAccount();

        await confirmAction('Delete my data');

        expect(server.findAccount(EMAIL).user.deletionRequestedAt).not.toBeNull();
        await expectWipedDevice();
    });

    test('without an account wipes the device', async () => {
        await openMore({ports: undefined});

        await confirmAction('Delete my data');

        await expectWipedDevice();
    });

    test('offline says that the request was not sent', async () => {
        ports.connectivity.setOnline(false);
        failRequest(ports, 'POST /me/deletion');
        await openMore();

        await confirmAction('Delete my data');

        expect(screen.getByText('Your request wasn’t sent')).toBeOnTheScreen();
    });

    test('with a refused token says that the account is not erased', async () => {
        failRequest(ports, 'POST /me/deletion', {status: 401, data: {code: 'unauthorized'}});
        await openMore();

        await confirmAction('Delete my data');

        expect(screen.getByText('Your account won’t be erased')).toBeOnTheScreen();
    });

    test('tells a subscriber that billing continues', async () => {
        await openMore({isPremium: true});

        await pressControl('Delete my data');

        expect(screen.getByText(/^Billing continues until you cancel/)).toBeOnTheScreen();
    });
});
