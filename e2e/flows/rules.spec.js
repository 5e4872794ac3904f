import {readSampleSnapshot} from '../../scripts/support/sampleSnapshot.js';
import {expect, findText, relaunchApp, serveSnapshot, tapControl, test} from '../support/app.js';

const PUBLISHED_SNAPSHOT = {
    ...readSampleSnapshot(),
    version: 'published',
    isSample: false,
    publishedAt: '2026-10-23T00:00:00Z',
};

test('acceptance check 10: offline, the banner dates the cached rules and they still open', async ({
    page,
    context,
    launchApp,
}) => {
    await serveSnapshot(page, PUBLISHED_SNAPSHOT);
    await launchApp();
    await expect(findText(page, 'Rules data 2026.10')).toBeVisible();

    // The preview itself loads over the network, so the rules request is cut first and the rest after the relaunch.
    await page.route('**/rules/latest', (route) => route.abort('internetdisconnected'));
    await relaunchApp(page);
    await tapControl(page, 'Rules', 'tab');
    await context.setOffline(true);

    await expect(findText(page, 'You’re offline')).toBeVisible();
    await expect(findText(page, 'Using data from 23 Oct 2026')).toBeVisible();
    await tapControl(page, 'Gloamtide Court');
    await tapControl(page, /^Queen Maren/);
    await expect(findText(page, 'Sceptre of Black Coral')).toBeVisible();
});

test('a misspelt search leads to a warscroll and an explanation of its weapon', async ({page, launchApp}) => {
    await launchApp();
    await tapControl(page, 'Rules', 'tab');

    await page.getByRole('searchbox').pressSequentially('qeen marren');
    await tapControl(page, /^Queen Maren/);
    await tapControl(page, /^Sceptre of Black Coral/);

    await expect(page.getByRole('heading', {name: 'Crit (Mortal)'})).toBeVisible();
});
