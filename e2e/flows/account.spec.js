import {createSeedLists} from '../../dev/seed/lists.js';
import {readSampleSnapshot} from '../../scripts/support/sampleSnapshot.js';
import {systemEnvironment} from '../../src/infra/support/systemEnvironment.js';
import {createTestEmail, fillInput, signInDevice, TEST_PASSWORD, waitForMailedLink} from '../support/account.js';
import {expect, findText, relaunchApp, tapControl} from '../support/app.js';
import {API_URL} from '../support/ports.js';
import {test} from '../support/twoDevices.js';

const [LIST] = createSeedLists(readSampleSnapshot(), systemEnvironment);
const RECORDS = [{kind: 'list', body: LIST}];
const FRESH_PREFERENCES = {hasSeenWelcome: false};

/** The mailed link opens the server's page, whose button launches the app from cold. */
async function openMailedLink(page, email, mailIndex) {
    await expect(findText(page, 'Check your email')).toBeVisible();
    await page.goto(await waitForMailedLink(email, mailIndex));
    await tapControl(page, 'Open Warhost', 'link');
}

async function signInWithMagicLink(page, email, mailIndex) {
    await fillInput(page, 'Email address', email);
    await tapControl(page, 'Email me a magic link');
    await openMailedLink(page, email, mailIndex);
}

test('magic links sign two devices in, and offline work joins the account', async ({page, otherPage, launchApp}) => {
    const email = createTestEmail();
    await launchApp({records: RECORDS, preferences: FRESH_PREFERENCES});
    await launchApp({page: otherPage, preferences: FRESH_PREFERENCES});

    await signInWithMagicLink(page, email, 0);
    await expect(findText(page, LIST.name)).toBeVisible();
    await signInWithMagicLink(otherPage, email, 1);

    await expect(findText(otherPage, LIST.name)).toBeVisible();
});

test('a password reset asks the other device to sign in again, and keeps its data', async ({
    page,
    otherPage,
    launchApp,
}) => {
    const email = createTestEmail();
    await launchApp({page: otherPage, records: RECORDS});
    await signInDevice(otherPage, email);
    await waitForMailedLink(email);
    await launchApp({preferences: FRESH_PREFERENCES});

    await fillInput(page, 'Email address', email);
    await tapControl(page, 'Use a password instead');
    await tapControl(page, 'Forgot your password?');
    await openMailedLink(page, email, 1);
    await fillInput(page, 'New password', 'battery staple');
    await tapControl(page, 'Save password');
    await expect(findText(page, LIST.name)).toBeVisible();
    await relaunchApp(otherPage);

    await expect(findText(otherPage, 'Sign in again to keep syncing')).toBeVisible();
    await expect(findText(otherPage, LIST.name)).toBeVisible();
});

test('a subscription bought before sign-in reaches the account’s other device', async ({
    page,
    otherPage,
    launchApp,
}) => {
    const email = createTestEmail();
    await launchApp();
    await tapControl(page, 'More', 'tab');
    await tapControl(page, 'Subscribe');
    await expect(findText(page, '£1.99')).toBeVisible();
    await tapControl(page, 'Subscribe');
    await expect(findText(page, /^Active until/)).toBeVisible();
    await signInDevice(page, email);
    await expect(findText(page, 'Synced just now')).toBeVisible();

    await launchApp({page: otherPage});
    await signInDevice(otherPage, email);
    await tapControl(otherPage, 'More', 'tab');

    await expect(findText(otherPage, /^Active until/)).toBeVisible();
});

test('deletion wipes the device, signs the other device out and erases the account', async ({
    page,
    otherPage,
    launchApp,
    request,
}) => {
    const email = createTestEmail();
    await launchApp({records: RECORDS});
    await launchApp({page: otherPage});
    await signInDevice(page, email);
    await signInDevice(otherPage, email);
    await expect(findText(otherPage, LIST.name)).toBeVisible();

    await tapControl(page, 'More', 'tab');
    await tapControl(page, 'Delete my data');
    await expect(findText(page, 'Delete all your data?')).toBeVisible();
    await tapControl(page, 'Delete my data');

    await tapControl(page, 'Continue offline');
    await expect(findText(page, 'Create your first list')).toBeVisible();
    await relaunchApp(otherPage);
    await expect(findText(otherPage, 'Sign in again to keep syncing')).toBeVisible();
    const registerAgain = () => request.post(`${API_URL}/auth/register`, {data: {email, password: TEST_PASSWORD}});
    await expect.poll(async () => (await registerAgain()).status()).toBe(201);
});
