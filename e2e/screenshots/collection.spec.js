import {createFakeEnvironment} from '../../dev/environment.fake.js';
import {createSeedCollection} from '../../dev/seed/collection.js';
import {createSeedLists} from '../../dev/seed/lists.js';
import {buildItemRecord} from '../../dev/testing/collectionItems.js';
import {readSampleSnapshot} from '../../scripts/support/sampleSnapshot.js';
import {fillInput} from '../support/account.js';
import {captureScreen, findText, tapControl, test} from '../support/app.js';
import {choosePhoto, openCollection} from '../support/collection.js';

const snapshot = readSampleSnapshot();
const lists = createSeedLists(snapshot, createFakeEnvironment());
const RECORDS = [
    {kind: 'list', body: lists[0]},
    ...createSeedCollection(snapshot, lists).map(buildItemRecord).reverse(),
];

async function takePhoto(page, result) {
    await page.evaluate((pickResult) => (window.services.photoPicker.result = pickResult), result);
    await tapControl(page, 'Take a photo with the camera');
}

test('collection', async ({page, launchApp}) => {
    await launchApp({isPremium: true, records: RECORDS});
    await openCollection(page);
    await tapControl(page, /^Beacon Spears, /);
    await choosePhoto(page);
    await captureScreen(page, 'collection-entry-photo');
    await tapControl(page, 'Save');
    await page.getByRole('status', {name: /battle-ready/}).scrollIntoViewIfNeeded();
    await captureScreen(page, 'collection');

    await tapControl(page, /^Marchland Arbalests, /);
    await captureScreen(page, 'collection-entry');
    await tapControl(page, 'Based', 'radio');
    await tapControl(page, 'Decrease Miniatures to move');
    await captureScreen(page, 'collection-split');
    await tapControl(page, 'Delete');
    await captureScreen(page, 'collection-delete');
    await tapControl(page, 'Keep it');
    await tapControl(page, 'Save');
    await tapControl(page, /^Highbeacon Wardens, /);
    await captureScreen(page, 'collection-factions');

    await tapControl(page, 'Search and filter');
    await fillInput(page, 'Search name or faction', 'guard');
    await captureScreen(page, 'collection-search');
    await fillInput(page, 'Search name or faction', 'lampwrite');
    await captureScreen(page, 'collection-no-results');
    await tapControl(page, 'Close search');

    await tapControl(page, /^Highbeacon Wardens, /);
    await page.evaluate(() => window.services.billing.setExpiry('2026-10-12T12:00:00.000Z'));
    await captureScreen(page, 'collection-read-only');
    await tapControl(page, /^Beacon Spears, /);
    await captureScreen(page, 'collection-entry-read-only');
});

test('adding', async ({page, launchApp}) => {
    await launchApp({isPremium: true});
    await openCollection(page);
    await captureScreen(page, 'collection-empty');
    await tapControl(page, 'Add miniatures');
    await captureScreen(page, 'collection-add');
    await tapControl(page, /^Add by name/);
    await takePhoto(page, {outcome: 'permissionDenied'});
    await captureScreen(page, 'collection-photo-permission');
    await takePhoto(page, {outcome: 'picked', uri: '', mimeType: 'image/png', byteCount: 6e6});
    await tapControl(page, 'Add to collection');
    await captureScreen(page, 'collection-entry-errors');
});

test('long names, a missing photo and a conflict copy', async ({page, launchApp}) => {
    const record = buildItemRecord({
        warscrollId: null,
        name: 'Converted standard bearers of the Ninth Tower Garrison in winter campaign dress',
        quantity: 120,
        stage: 'battleReady',
        photoUri: '/photos/00000000-0000-4000-8000-000000000001',
    });
    await launchApp({
        isPremium: true,
        records: [record, {...record, id: 'copy'}, buildItemRecord({...record.body, quantity: 8})],
    });
    await page.evaluate(() =>
        window.services.records.activeStore
            .getValue()
            .updateRecords(['copy'], (copy) => ({...copy, conflictOf: 'original'})),
    );
    await openCollection(page);
    await captureScreen(page, 'collection-long-names');
    await tapControl(page, /other version$/);
    await captureScreen(page, 'collection-conflict');
    await tapControl(page, 'Close');
    await tapControl(page, /, 8 miniatures/);
    await captureScreen(page, 'collection-merge');
});

test('lists', async ({page, launchApp}) => {
    await launchApp({isPremium: true, records: RECORDS});
    await findText(page, lists[0].name).click();
    await page.getByRole('button', {name: /^Collection/}).scrollIntoViewIfNeeded();
    await captureScreen(page, 'collection-list-overview');
    await tapControl(page, /^Collection/);
    await captureScreen(page, 'collection-list-coverage');
    await tapControl(page, 'Close');
    await tapControl(page, /^Add auxiliary unit/);
    await captureScreen(page, 'collection-unit-picker');
});
