import fs from 'node:fs';
import path from 'node:path';
import {seedAccounts} from '../../dev/seed/seedAccounts.js';
import {buildItemRecord} from '../../dev/testing/collectionItems.js';
import {PROJECT_DIRECTORY} from '../../scripts/support/cargo.js';
import {createTestEmail, signInDevice, TEST_PASSWORD} from '../support/account.js';
import {expect, findText, tapControl} from '../support/app.js';
import {choosePhoto, openCollection} from '../support/collection.js';
import {API_PORT, API_URL} from '../support/ports.js';
import {test} from '../support/twoDevices.js';

function listStoredPhotos(userId) {
    const fileNames = fs.readdirSync(path.join(PROJECT_DIRECTORY, `build/photos/e2e-${API_PORT}`));
    return fileNames.filter((fileName) => fileName.startsWith(userId));
}

test('acceptance check 8: a free user who taps Collection sees the paywall', async ({page, launchApp}) => {
    await launchApp();

    await openCollection(page);

    await expect(page.getByRole('heading', {name: 'Warhost Premium'})).toBeVisible();
});

test('a photo appears on another device, and leaves the store with the account', async ({
    page,
    otherPage,
    launchApp,
}) => {
    const email = createTestEmail();
    await launchApp({isPremium: true, records: [buildItemRecord()]});
    await launchApp({page: otherPage});
    await signInDevice(page, email);
    await signInDevice(otherPage, email);
    const userId = await page.evaluate(() => window.services.session.getValue().user.id);

    await openCollection(page);
    await tapControl(page, /^Beacon Spears, /);
    await choosePhoto(page);
    await tapControl(page, 'Save');

    await openCollection(otherPage);
    await tapControl(otherPage, /^Beacon Spears, /);
    await expect(otherPage.getByAltText('Photo of Beacon Spears')).toHaveJSProperty('naturalWidth', 1280);
    expect(listStoredPhotos(userId)).toHaveLength(1);

    await page.evaluate(() => window.services.account.deleteAccount());

    await expect.poll(() => listStoredPhotos(userId)).toEqual([]);
    expect(await page.evaluate(() => window.services.photoFiles.listPhotoIds())).toEqual([]);
});

test('seeding twice gives the premium login one set of records', async ({page, launchApp}) => {
    const createLogin = () => ({email: createTestEmail(), password: TEST_PASSWORD});
    const logins = {free: createLogin(), premium: createLogin()};
    await seedAccounts(API_URL, logins);
    await seedAccounts(API_URL, logins);

    await launchApp();
    await signInDevice(page, logins.premium.email);
    await expect(findText(page, 'Ninth Tower Garrison')).toBeVisible();
    await openCollection(page);

    await expect(page.getByRole('button', {name: /^Marchland Arbalests, /})).toHaveCount(1);
});
