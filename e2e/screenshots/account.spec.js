import {createSeedLists} from '../../dev/seed/lists.js';
import {readSampleSnapshot} from '../../scripts/support/sampleSnapshot.js';
import {systemEnvironment} from '../../src/infra/support/systemEnvironment.js';
import {createTestEmail, fillInput, signInDevice, TEST_PASSWORD, waitForMailedToken} from '../support/account.js';
import {captureScreen, expect, findText, tapControl, test} from '../support/app.js';

const FRESH_INSTALL = {preferences: {hasSeenWelcome: false}};

function openAuthLink(page, token) {
    return page.evaluate((url) => window.services.links.receiveUrl(url), `warhost://auth?token=${token}`);
}

async function captureWhenShown(page, text, name) {
    await expect(findText(page, text)).toBeVisible();
    await captureScreen(page, name);
}

test('welcome and magic link', async ({page, launchApp}) => {
    await launchApp(FRESH_INSTALL);
    await captureScreen(page, 'welcome');
    await openAuthLink(page, 'unrequested');
    await captureWhenShown(page, 'Confirm it’s you', 'magic-link-confirmation');
    await tapControl(page, 'Back');
    await fillInput(page, 'Email address', 'general@example');
    await tapControl(page, 'Email me a magic link');
    await captureScreen(page, 'welcome-error');
    await fillInput(page, 'Email address', createTestEmail());
    await tapControl(page, 'Email me a magic link');
    await captureWhenShown(page, 'Check your email', 'magic-link-sent');
    await openAuthLink(page, 'expired');
    await captureWhenShown(page, 'That link didn’t work', 'magic-link-expired');
});

test('passwords', async ({page, launchApp}) => {
    const email = createTestEmail();
    await launchApp();
    await tapControl(page, 'More', 'tab');
    await tapControl(page, /^Sign in to sync/);
    await captureScreen(page, 'sign-in');
    await tapControl(page, 'Use a password instead');
    await tapControl(page, 'I’m new', 'radio');
    await captureScreen(page, 'registration');
    await tapControl(page, 'I have an account', 'radio');
    await fillInput(page, 'Email address', email);
    await fillInput(page, 'Password', TEST_PASSWORD);
    await tapControl(page, 'Sign in');
    await captureWhenShown(page, 'don’t match', 'password-error');
    await tapControl(page, 'Forgot your password?');
    await expect(findText(page, 'Check your email')).toBeVisible();
    await openAuthLink(page, await waitForMailedToken(email));
    await captureWhenShown(page, 'Choose a password', 'password-reset');
});

test('more without an account', async ({page, launchApp}) => {
    await launchApp();
    await tapControl(page, 'More', 'tab');
    await captureScreen(page, 'more-signed-out');
    for (const [rowName, screenName] of [
        [/^Appearance/, 'appearance'],
        [/^Text size/, 'text-size'],
        [/^Rules data/, 'rules-data'],
    ]) {
        await tapControl(page, rowName);
        await captureScreen(page, screenName);
        await tapControl(page, 'Close');
    }
    await findText(page, 'unofficial fan creation').scrollIntoViewIfNeeded();
    await captureScreen(page, 'more-end');
    await tapControl(page, 'Privacy');
    await captureScreen(page, 'privacy');
    await tapControl(page, 'Back');
    await tapControl(page, 'Licences');
    await captureScreen(page, 'licences');
    await tapControl(page, /^Grenze/);
    await captureScreen(page, 'licence-text');
});

test('more with an account', async ({page, context, launchApp}, {project}) => {
    const email = project.name === 'dark' ? 'general@example.com' : createTestEmail();
    await launchApp();
    await signInDevice(page, email);
    await tapControl(page, 'More', 'tab');
    await captureWhenShown(page, 'Synced just now', 'more');
    await tapControl(page, new RegExp(`^${email}`));
    await captureScreen(page, 'account');
    await tapControl(page, 'Change password');
    await captureScreen(page, 'password-change');
    await tapControl(page, 'Back');
    await context.setOffline(true);
    await page.evaluate(() =>
        window.services.records.activeStore.getValue().saveRecord({
            id: crypto.randomUUID(),
            kind: 'collectionItem',
            body: {name: 'Pactlord', stage: 'sprue', quantity: 1},
        }),
    );
    await tapControl(page, 'Sign out');
    await captureScreen(page, 'sign-out');
    await tapControl(page, 'Stay signed in');
    await tapControl(page, 'Delete my data');
    await captureScreen(page, 'deletion');
    await tapControl(page, 'Delete my data');
    await captureWhenShown(page, 'Your request wasn’t sent', 'deletion-offline');
});

test('premium and session problems', async ({page, launchApp}) => {
    await launchApp({isPremium: true});
    await tapControl(page, 'More', 'tab');
    await signInDevice(page, createTestEmail());
    await captureWhenShown(page, 'Synced just now', 'more-premium');
    await signInDevice(page, `lord-castellant.of.the.seventh.chamber.${createTestEmail()}`);
    await captureWhenShown(page, 'belongs to another account', 'more-purchase-conflict');
    await page.route('**/me/entitlement', (route) => route.fulfill({status: 401, json: {code: 'unauthorized'}}));
    await page.evaluate(() => window.services.premium.restorePurchases());
    await tapControl(page, 'Delete my data');
    await captureWhenShown(page, 'Clear this phone?', 'deletion-expired-session');
    await tapControl(page, 'Keep my data');
    await page.evaluate(() => window.services.billing.setExpiry(new Date().toISOString()));
    await findText(page, 'Sign in again to keep syncing').scrollIntoViewIfNeeded();
    await captureWhenShown(page, 'Premium ended', 'more-expired');
});

test('conflict copy and rejected record', async ({page, launchApp}) => {
    const [list, otherList] = createSeedLists(readSampleSnapshot(), systemEnvironment);
    const bodiesById = {rejected: otherList, original: list, copy: list};
    await launchApp({records: Object.entries(bodiesById).map(([id, body]) => ({id, kind: 'list', body}))});
    await page.evaluate(() => {
        const fieldsById = {copy: {conflictOf: 'original'}, rejected: {rejection: 'invalid'}};
        const store = window.services.records.activeStore.getValue();
        return store.updateRecords(Object.keys(fieldsById), (record) => ({...record, ...fieldsById[record.id]}));
    });
    await captureWhenShown(page, 'Other version', 'sync-badges');
    await findText(page, 'Not synced').click();
    await captureWhenShown(page, 'isn’t synced', 'sync-rejection');
    await tapControl(page, 'Back');
    await findText(page, 'Other version').click();
    await captureWhenShown(page, 'two devices', 'sync-conflict');
    await tapControl(page, 'Discard');
    await captureScreen(page, 'sync-conflict-discard');
});

test('paywall', async ({page, launchApp}) => {
    await launchApp();
    await tapControl(page, 'More', 'tab');
    await tapControl(page, 'Subscribe');
    await captureWhenShown(page, '£1.99', 'paywall');
    await tapControl(page, 'Restore purchases');
    await captureWhenShown(page, 'No subscription to restore', 'paywall-nothing-to-restore');
    await page.evaluate(() => window.services.billing.setOutcome('fail'));
    await tapControl(page, 'Subscribe');
    await captureWhenShown(page, 'The store didn’t answer', 'paywall-error');
    await page.evaluate(() => window.services.billing.setOutcome('pending'));
    await tapControl(page, 'Try again');
    await captureWhenShown(page, 'waiting for approval', 'paywall-pending');
});
