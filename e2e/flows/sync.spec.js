import {createSeedLists} from '../../dev/seed/lists.js';
import {readSampleSnapshot} from '../../scripts/support/sampleSnapshot.js';
import {systemEnvironment} from '../../src/infra/support/systemEnvironment.js';
import {createTestEmail, fillInput, signInDevice} from '../support/account.js';
import {expect, findText, tapControl} from '../support/app.js';
import {test} from '../support/twoDevices.js';

const [LIST] = createSeedLists(readSampleSnapshot(), systemEnvironment);

function waitUntilPushed(page) {
    return page.waitForFunction(() => {
        const summariesById = window.services.records.activeStore.getValue().summariesById.getValue();
        return [...summariesById.values()].every((summary) => !summary.isPending);
    });
}

async function renameList(page, name) {
    await findText(page, LIST.name).click();
    await tapControl(page, 'List actions');
    await tapControl(page, /^List settings/);
    await fillInput(page, 'Name', name);
    await tapControl(page, 'Done');
    await tapControl(page, 'Back');
    await expect(findText(page, name)).toBeVisible();
}

test.beforeEach(async ({page, otherPage, launchApp}) => {
    const email = createTestEmail();
    await launchApp({records: [{kind: 'list', body: LIST}]});
    await launchApp({page: otherPage});
    await signInDevice(page, email);
    await signInDevice(otherPage, email);
    await expect(findText(otherPage, LIST.name)).toBeVisible();
});

test('acceptance check 12: a list edited on one device appears when the app is opened on another', async ({
    page,
    otherPage,
}) => {
    await otherPage.goto('about:blank');
    await renameList(page, 'The Last Watch');
    await waitUntilPushed(page);

    await otherPage.goto('/');

    await expect(findText(otherPage, 'The Last Watch')).toBeVisible();
});

test('a list that is open on a second device follows an edit live', async ({page, otherPage}) => {
    await findText(otherPage, LIST.name).click();

    await renameList(page, 'The Last Watch');

    await expect(findText(otherPage, 'The Last Watch')).toBeVisible();
});

test('an offline edit that loses a conflict reaches both devices as “Other version”', async ({page, otherPage}) => {
    await otherPage.context().setOffline(true);
    await renameList(otherPage, 'Named on the train');
    await renameList(page, 'Named at home');
    await waitUntilPushed(page);

    await otherPage.context().setOffline(false);

    for (const devicePage of [page, otherPage]) {
        await expect(findText(devicePage, 'Named at home')).toBeVisible();
        await findText(devicePage, 'Named on the train').click();
        await expect(findText(devicePage, 'This list was changed on two devices')).toBeVisible();
    }
});

test('an edit that was unsent at sign-out reaches the other device after the next sign-in', async ({
    page,
    otherPage,
}) => {
    const {email} = await page.evaluate(() => window.services.session.getValue().user);
    await page.context().setOffline(true);
    await renameList(page, 'Named on the train');
    await tapControl(page, 'More', 'tab');
    await tapControl(page, 'Sign out');
    await expect(findText(page, '1 change not synced yet')).toBeVisible();
    await tapControl(page, 'Sign out');
    await expect(findText(page, 'Sign in to sync')).toBeVisible();

    await page.context().setOffline(false);
    await signInDevice(page, email);

    await expect(findText(otherPage, 'Named on the train')).toBeVisible();
});
