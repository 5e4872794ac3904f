import {createFakeEnvironment} from '../../dev/environment.fake.js';
import {createSeedGame} from '../../dev/seed/games.js';
import {MISSPELLED_TEXT, PLAIN_TEXT} from '../../dev/seed/importSamples.js';
import {createSeedList} from '../../dev/seed/lists.js';
import {readSampleSnapshot} from '../../scripts/support/sampleSnapshot.js';
import {createTestEmail, signInDevice} from '../support/account.js';
import {captureScreen, expect, findText, relaunchApp, tapControl, test} from '../support/app.js';

const LONG_NAME = 'The Exceedingly Long and Frankly Unnecessary Procession of the Drowned Queen';
const AGED_TEXT = PLAIN_TEXT.replace('Night Watch 1510', `${LONG_NAME} 1760`)
    .replace('Sallying Host', 'Forgotten Phalanx')
    .replace('the Lens', 'the Lense')
    .replace('Bastion Guard (380)', 'Bastion Guard (400)')
    .replace('Lampwright (120)', 'Lampwright (110)\nMoon Archers with Ceremonial Silver Longbows (240)');

const snapshot = readSampleSnapshot();

async function previewText(page, text) {
    await page.getByLabel('List text').fill(text);
    await tapControl(page, 'Preview import');
    await expect(findText(page, 'Import preview')).toBeVisible();
}

async function openShareSheet(page, launchApp, factionId, overrides) {
    const list = createSeedList(snapshot, createFakeEnvironment(), factionId, overrides);
    await launchApp({isPremium: true, records: [{kind: 'list', body: list}]});
    await findText(page, list.name).click();
    await tapControl(page, 'Share list');
}

test('import input', async ({page, launchApp}) => {
    await launchApp({isPremium: true});
    await tapControl(page, 'Import a list');
    await captureScreen(page, 'import-empty');

    page.once('filechooser', (chooser) =>
        chooser.setFiles({name: 'army.ros', mimeType: 'text/xml', buffer: Buffer.alloc(340 * 1024)}),
    );
    await tapControl(page, 'Choose file');
    await expect(findText(page, 'That file is too large')).toBeVisible();
    await captureScreen(page, 'import-file-error');

    await tapControl(page, 'Try an example');
    await captureScreen(page, 'import-example');

    await page.getByLabel('List text').fill('Moon Elves\nStar Prince (200 points)');
    await tapControl(page, 'Preview import');
    await captureScreen(page, 'import-unknown-faction');

    await tapControl(page, 'Close');
    await captureScreen(page, 'import-discard');

    await page.evaluate(() => window.services.links.receiveUrl('warhost://list/1/cut-off'));
    await captureScreen(page, 'import-damaged-link');
});

test('import preview', async ({page, launchApp}) => {
    await launchApp({isPremium: true});
    await page.evaluate(
        (body) =>
            window.services.records.activeStore.getValue().saveRecord({id: crypto.randomUUID(), kind: 'game', body}),
        createSeedGame(snapshot, createFakeEnvironment(), {round: 2}),
    );
    await tapControl(page, 'Import a list');
    await previewText(page, MISSPELLED_TEXT);
    await captureScreen(page, 'import-preview');

    await tapControl(page, 'Skip line');
    await tapControl(page, 'Arrange regiments');
    await captureScreen(page, 'import-preview-arranged');

    await tapControl(page, 'Use as opponent’s list');
    await captureScreen(page, 'import-choose-game');
    await tapControl(page, 'Close');

    await tapControl(page, 'Back');
    await previewText(page, `${AGED_TEXT}\n${PLAIN_TEXT}`);
    await captureScreen(page, 'import-preview-two-lists');

    await findText(page, 'Lore of the Lense').scrollIntoViewIfNeeded();
    await captureScreen(page, 'import-preview-missing-options');

    await findText(page, 'Watchfire Tower').scrollIntoViewIfNeeded();
    await captureScreen(page, 'import-preview-points');

    await tapControl(page, 'Choose unit');
    await captureScreen(page, 'import-choose-unit');
});

test('share sheet', async ({page, launchApp}) => {
    await openShareSheet(page, launchApp, 'highbeacon-wardens');
    await captureScreen(page, 'share-list');

    await tapControl(page, 'Summary', 'radio');
    await captureScreen(page, 'share-summary');

    await tapControl(page, 'Web link', 'radio');
    await captureScreen(page, 'share-web-signed-out');

    await page.context().setOffline(true);
    await captureScreen(page, 'share-web-offline');
});

test('web link', async ({page, launchApp}) => {
    async function launchSignedIn(options) {
        await launchApp(options);
        await signInDevice(page, createTestEmail());
    }
    await openShareSheet(page, launchSignedIn, 'gloamtide-court', {name: LONG_NAME});
    await tapControl(page, 'Web link', 'radio');
    await expect(findText(page, 'until you revoke it')).toBeVisible();
    await captureScreen(page, 'share-web-unpublished');

    await tapControl(page, 'Create web link');
    await expect(page.getByLabel('QR code')).toBeVisible();
    await captureScreen(page, 'share-web-published');

    await tapControl(page, 'Revoke');
    await captureScreen(page, 'share-web-revoke');

    await relaunchApp(page);
    await tapControl(page, 'More', 'tab');
    await tapControl(page, /^Web links/);
    await captureScreen(page, 'share-web-links');
});
