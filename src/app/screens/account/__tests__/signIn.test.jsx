import {act, screen} from '@testing-library/react-native';
import {createFakeEnvironment} from 'dev/environment.fake';
import {createSeedLists} from 'dev/seed/lists';
import {createMemoryServer} from 'dev/server/memoryServer';
import {advanceTime, enterText, pressControl, renderApp} from 'dev/testing/renderApp';
import {SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';
import {createConnectedPorts, createSignedInPorts, TEST_CREDENTIALS} from 'dev/testing/signedInPorts';
import {failRequest, interceptRequest} from 'dev/testing/syncDevice';

const {email: EMAIL, password: PASSWORD} = TEST_CREDENTIALS;
const [LIST] = createSeedLists(SAMPLE_SNAPSHOT, createFakeEnvironment());

let server;
let ports;

function renderWelcome(options) {
    return renderApp({ports, preferences: {hasSeenWelcome: false}, ...options});
}

async function requestMagicLink(email = EMAIL) {
    await enterText('Email address', email);
    await pressControl('Email me a magic link');
}

async function openLatestLink(email = EMAIL) {
    act(() => ports.links.receiveUrl(`warhost://auth?token=${server.listMailedTokens(email).at(-1)}`));
    await advanceTime();
}

async function openPasswordForm() {
    await renderWelcome();
    await enterText('Email address', EMAIL);
    await pressControl('Use a password instead');
}

function expectSignedIn() {
    expect(screen.getByText(`Signed in as ${EMAIL}`)).toBeOnTheScreen();
}

beforeEach(() => {
    server = createMemoryServer();
    ports = createConnectedPorts(server);
});

test('“Continue offline” opens Home and is remembered', async () => {
    const {preferences} = await renderWelcome();

    await pressControl('Continue offline');

    expect(screen.getByRole('heading', {name: 'Lists'})).toBeOnTheScreen();
    expect(preferences.values.getValue().hasSeenWelcome).toBe(true);
});

test('a first sign-in from the share sheet returns to that sheet', async () => {
    await renderApp({ports, isPremium: true, records: [{kind: 'list', body: LIST}]});
    await pressControl(new RegExp(`^${LIST.name}`));
    await pressControl('Share list');
    await pressControl('Web link', 'radio');
    await pressControl('Sign in');
    await requestMagicLink();
    interceptRequest(ports, 'GET /shares', async () => ({status: 200, data: {shares: []}}));

    await openLatestLink();

    expect(screen.getByRole('button', {name: 'Create web link'})).toBeEnabled();
});

describe('a magic link', () => {
    test('that is opened again says that the player is signed in', async () => {
        await renderWelcome();
        await requestMagicLink();
        await openLatestLink();

        await openLatestLink();

        expect(screen.getByText('You’re already signed in')).toBeOnTheScreen();
    });

    test('signs in and syncs the offline work', async () => {
        await renderWelcome({records: [{kind: 'list', body: LIST}]});
        await requestMagicLink();

        await openLatestLink();
        await advanceTime(1000);

        expect(server.findAccount(EMAIL).records.listRecords()).toMatchObject([{body: LIST}]);
    });

    test('signs in when it launches the app', async () => {
        await renderWelcome();
        await requestMagicLink();
        screen.unmount();

        await openLatestLink();
        await renderWelcome();

        expectSignedIn();
    });

    test('returns to the screen that asked for the sign-in', async () => {
        await renderApp({ports});
        await pressControl('More', 'tab');
        await pressControl(/^Sign in to sync/);
        await requestMagicLink();

        await openLatestLink();

        expect(screen.getByRole('heading', {name: 'More'})).toBeOnTheScreen();
    });

    test('that this phone did not request needs its address typed', async () => {
        const {session} = await renderWelcome();
        await ports.apiClient.post('/auth/magic', {email: EMAIL});
        await openLatestLink();
        expect(session.getValue()).toBeNull();

        await enterText('Email address', EMAIL);
        await pressControl('Sign in');

        expectSignedIn();
    });

    test('of a stranger does not replace the signed-in user', async () => {
        ports = await createSignedInPorts(server);
        const {session} = await renderApp({ports});
        await ports.apiClient.post('/auth/magic', {email: 'stranger@example.com'});

        await openLatestLink('stranger@example.com');

        expect(screen.getByText('That link didn’t work')).toBeOnTheScreen();
        expect(session.getValue().user.email).toBe(EMAIL);
    });

    test('that has expired can be replaced', async () => {
        await renderWelcome();
        await requestMagicLink();
        jest.setSystemTime(Date.now() + 16 * 60 * 1000);
        await openLatestLink();

        await pressControl('Email me a new link');
        await openLatestLink();

        expectSignedIn();
    });

    test('that was opened without a connection can be retried', async () => {
        await renderWelcome();
        await requestMagicLink();
        failRequest(ports, 'POST /auth/magic/redeem');
        await openLatestLink();

        await pressControl('Try again');

        expectSignedIn();
    });

    test('can be sent again after the countdown', async () => {
        await renderWelcome();
        await requestMagicLink();
        expect(screen.getByRole('button', {name: 'Send again in 0:45'})).toBeDisabled();

        await advanceTime(45000);
        await pressControl('Send again');

        expect(server.listMailedTokens(EMAIL)).toHaveLength(2);
    });

    test('is not requested for a malformed address', async () => {
        await renderWelcome();

        await requestMagicLink('general@example');

        expect(screen.getByText('That doesn’t look like an email address.')).toBeOnTheScreen();
    });

    test.each([
        ['Couldn’t reach Warhost', undefined],
        ['Try again in 10 minutes.', {status: 429, data: {code: 'rateLimited'}, headers: {'retry-after': '590'}}],
    ])('request that fails says “%s” and keeps the address', async (expectedText, response) => {
        await renderWelcome();
        failRequest(ports, 'POST /auth/magic', response);

        await requestMagicLink();

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
        expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
    });
});

test('a list that is open during the first sign-in stays open', async () => {
    await renderApp({ports, records: [{kind: 'list', body: LIST}]});
    await pressControl(new RegExp(`^${LIST.name}`));
    await ports.apiClient.post('/auth/magic', {email: EMAIL});
    await openLatestLink();

    await enterText('Email address', EMAIL);
    await pressControl('Sign in');

    expect(screen.getByRole('button', {name: 'Add regiment'})).toBeOnTheScreen();
});

test('a phone without a mail app is told so', async () => {
    jest.spyOn(ports.links, 'openMailApp').mockRejectedValue(new Error('no handler'));
    await renderWelcome();
    await requestMagicLink();

    await pressControl('Open mail app');

    expect(screen.getByText(/^No mail app was found/)).toBeOnTheScreen();
});

test.each([
    [PASSWORD, `Signed in as ${EMAIL}`],
    ['short', 'Use at least 8 characters.'],
])('registering with the password %j shows “%s”', async (password, expectedText) => {
    await openPasswordForm();
    await pressControl('I’m new', 'radio');

    await enterText('Password', password);
    await pressControl('Create account');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('with an existing account', () => {
    beforeEach(async () => {
        await createSignedInPorts(server);
        await openPasswordForm();
    });

    test.each([
        [PASSWORD, `Signed in as ${EMAIL}`],
        ['wrong horse', 'That email and password don’t match.'],
    ])('signing in with the password %j shows “%s”', async (password, expectedText) => {
        await enterText('Password', password);
        await pressControl('Sign in');

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test('registering again says that the address is taken', async () => {
        await pressControl('I’m new', 'radio');
        await enterText('Password', PASSWORD);
        await pressControl('Create account');

        expect(screen.getByText(/^This address already has an account/)).toBeOnTheScreen();
    });

    test('a forgotten password is reset through a link', async () => {
        await pressControl('Forgot your password?');
        await openLatestLink();
        await enterText('New password', 'battery staple');
        await pressControl('Save password');

        expect(server.findAccount(EMAIL).password).toBe('battery staple');
    });
});
