import jsQR from 'jsqr';
import {PNG} from 'pngjs';
import {createFakeEnvironment} from '../../dev/environment.fake.js';
import {MISSPELLED_TEXT, ROSTER_ARCHIVE} from '../../dev/seed/importSamples.js';
import {createSeedList} from '../../dev/seed/lists.js';
import {readSampleSnapshot} from '../../scripts/support/sampleSnapshot.js';
import {resolveList} from '../../src/core/armyLists/index.js';
import {createListLink} from '../../src/core/listFormats/index.js';
import {createFactionRules} from '../../src/core/rules/index.js';
import {createTestEmail, signInDevice} from '../support/account.js';
import {expect, findText, tapControl, test} from '../support/app.js';

const snapshot = readSampleSnapshot();
const list = createSeedList(snapshot, createFakeEnvironment(), 'highbeacon-wardens', {name: 'The <b>Long</b> Vigil'});
const listLink = createListLink(resolveList(list, createFactionRules(snapshot, list.factionId)));

function readSavedLists(page) {
    return page.evaluate(async () => {
        const store = window.services.records.activeStore.getValue();
        const records = await store.readRecords([...store.summariesById.getValue().keys()]);
        return records.map((record) => record.body);
    });
}

/** Decodes the QR code in a screenshot of the whole screen, as a camera would. */
async function scanScreen(page) {
    const {data, width, height} = PNG.sync.read(await page.screenshot());
    return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

async function openShareSheet(page) {
    await findText(page, list.name).click();
    await tapControl(page, 'Share list');
}

test.use({deviceScaleFactor: 2});

test('acceptance check 9: five pasted lines with one misspelled save as a list of four units', async ({
    page,
    launchApp,
}) => {
    await launchApp({isPremium: true});
    await page.evaluate((text) => navigator.clipboard.writeText(text), MISSPELLED_TEXT);
    await tapControl(page, 'Import a list');
    await tapControl(page, 'Paste');
    await tapControl(page, 'Preview import');

    await expect(page.getByLabel('4 matched')).toBeVisible();
    await expect(page.getByLabel('1 unmatched')).toBeVisible();

    await tapControl(page, 'Save list with 4 units');

    await expect.poll(async () => (await readSavedLists(page)).map(({units}) => units.length)).toEqual([4]);
});

test('a picked .rosz file opens its preview', async ({page, launchApp}) => {
    await launchApp({isPremium: true});
    await tapControl(page, 'Import a list');
    page.once('filechooser', (chooser) =>
        chooser.setFiles({name: 'army.rosz', mimeType: 'application/zip', buffer: Buffer.from(ROSTER_ARCHIVE)}),
    );
    await tapControl(page, 'Choose file');

    await expect(page.getByLabel('1510 points')).toBeVisible();
});

test('the QR code in a screenshot decodes to the list’s link, with no connection', async ({page, launchApp}) => {
    await launchApp({isPremium: true, records: [{kind: 'list', body: list}]});
    await page.context().setOffline(true);
    await openShareSheet(page);

    await expect.poll(() => scanScreen(page)).toBe(listLink);
});

test('a list link opens its preview from a cold start', async ({page, launchApp}) => {
    await launchApp({isPremium: true});
    await page.goto(`/?link=${encodeURIComponent(listLink)}`);
    await tapControl(page, `Save list with ${list.units.length} units`);

    await expect
        .poll(() => readSavedLists(page))
        .toMatchObject([{name: list.name, optionIdsByKind: list.optionIdsByKind}]);
});

test('the web link’s QR code opens the list without an account until it is revoked', async ({
    page,
    launchApp,
    browser,
}) => {
    await launchApp({isPremium: true, records: [{kind: 'list', body: list}]});
    await signInDevice(page, createTestEmail());
    await openShareSheet(page);
    await tapControl(page, 'Web link', 'radio');
    await tapControl(page, 'Create web link');
    await expect.poll(() => scanScreen(page)).toEqual(expect.stringContaining('/shares/'));
    const opponentPage = await browser.newPage();
    await opponentPage.goto(await scanScreen(page));

    await expect(findText(opponentPage, list.name)).toBeVisible();

    await tapControl(page, 'Revoke');
    await tapControl(page, 'Revoke link');
    await expect(page.getByRole('button', {name: 'Create web link'})).toBeVisible();

    expect((await opponentPage.reload()).status()).toBe(404);
    await opponentPage.close();
});
