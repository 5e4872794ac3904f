import {createFakeEnvironment} from '../../dev/environment.fake.js';
import {createSeedList} from '../../dev/seed/lists.js';
import {readSampleSnapshot} from '../../scripts/support/sampleSnapshot.js';
import {expect, findText, relaunchApp, serveSnapshot, tapControl, test} from '../support/app.js';

const MAX_TAP_COUNT = 30;
const CREATE_LIST_TAPS = [['Create your first list'], ['Highbeacon Wardens', 'radio'], ['Create list']];

async function tapControls(page, taps) {
    for (const [name, role] of taps) {
        await tapControl(page, name, role);
    }
}

async function startRegiment(page, leaderName) {
    await tapControls(page, [...CREATE_LIST_TAPS, ['Add regiment'], [`Add ${leaderName}`]]);
    await expect(page.getByRole('dialog', {name: 'Add a unit'})).toBeVisible();
}

test('acceptance check 1: a fresh offline install shows the empty state and a create button', async ({
    page,
    launchApp,
}) => {
    await page.route('**/rules/latest', (route) => route.abort('internetdisconnected'));
    await launchApp({preferences: {hasSeenWelcome: false}});
    await expect(page.getByRole('button', {name: 'Continue offline'})).toBeVisible();
    await page.context().setOffline(true);

    await tapControl(page, 'Continue offline');

    await expect(page.getByRole('button', {name: 'Create your first list'})).toBeVisible();
    await expect(page.getByRole('heading', {name: 'Your lists'})).toHaveCount(0);
});

test('acceptance check 2: 2040 points in a 2000-point list are over limit', async ({page, launchApp}) => {
    await launchApp();
    await startRegiment(page, 'Marshal on Dawnwing');
    await tapControls(page, [['Make general'], ...Array(4).fill(['Add Lantern Knights'])]);
    await tapControls(page, [
        ['Next regiment'],
        ['Add Marshal on Dawnwing'],
        ['Add Lantern Knights'],
        ['Add Bastion Guard'],
    ]);
    await tapControls(page, [['Next regiment'], ['Add Lampwright'], ['Done']]);

    await expect(page.getByRole('button', {name: '2040 of 2000 points, 3 drops, Over limit'})).toBeVisible();
    await expect(page.getByRole('alert')).toHaveText(/^40 points over limit/);

    await relaunchApp(page);
    await expect(page.getByRole('button', {name: /2040 of 2000 points, Over limit$/})).toBeVisible();
});

test('acceptance check 3: marking a general clears "needs a general"', async ({page, launchApp}) => {
    await launchApp();
    await startRegiment(page, 'Beacon Marshal');
    await tapControl(page, 'Done');
    await expect(findText(page, 'needs a general')).toBeVisible();

    await tapControls(page, [[/^Beacon Marshal,/], [/^General/, 'switch'], ['Done']]);

    await expect(page.getByText('needs a general')).toHaveCount(0);
});

test('acceptance check 4: a second copy of a unique hero is blocked with a message', async ({page, launchApp}) => {
    await launchApp();
    await startRegiment(page, 'Ysolde Varr, the Last Light');

    await tapControls(page, [['Next regiment'], ['Add Ysolde Varr, the Last Light']]);

    await expect(findText(page, 'Ysolde Varr, the Last Light is unique and already in this list')).toBeVisible();
    await tapControl(page, 'Done');
    await expect(page.getByRole('button', {name: /^Ysolde Varr, the Last Light,/})).toHaveCount(1);
});

test(`a valid list of 10 units with its options takes at most ${MAX_TAP_COUNT} taps`, async ({page, launchApp}) => {
    const addUnits = (...names) => names.map((name) => [`Add ${name}`]);
    const chooseOptions = (role, ...names) => names.map((name) => [new RegExp(`^${name}`), role]);
    const taps = [
        ...CREATE_LIST_TAPS,
        ['Add regiment'],
        ...addUnits('Marshal on Dawnwing'),
        ['Make general'],
        ...addUnits('Bastion Guard', 'Beacon Spears', 'Lantern Knights', 'Lantern Knights'),
        ['Next regiment'],
        ...addUnits('Beacon Marshal', 'Bastion Guard', 'Beacon Spears', 'Marchland Arbalests'),
        ['Next regiment'],
        ...addUnits('Lampwright'),
        ['Done'],
        ['Choose'],
        ...chooseOptions('radio', 'Shieldwall Garrison', 'Wandering Omens', 'Watchfire Tower'),
        ...chooseOptions('checkbox', 'Break the Line', 'The Long March'),
        ['Enhancements'],
        ...chooseOptions('radio', 'Ashwalker', 'Bottled Dawn'),
        ['Done'],
    ];
    await launchApp();

    await tapControls(page, taps);

    expect(taps.length).toBeLessThanOrEqual(MAX_TAP_COUNT);
    await expect(page.getByRole('group', {name: '10 units'})).toBeAttached();
    await expect(page.getByRole('button', {name: '1770 of 2000 points, 3 drops, Valid'})).toBeVisible();
});

test('new rules flag a list and show its removed unit as "no longer in data"', async ({page, launchApp}) => {
    const snapshot = readSampleSnapshot();
    await launchApp({
        records: [{kind: 'list', body: createSeedList(snapshot, createFakeEnvironment(), 'highbeacon-wardens')}],
    });
    const nextSnapshot = {...structuredClone(snapshot), version: 'next'};
    const [army] = nextSnapshot.factions.find(({id}) => id === 'highbeacon-wardens').armies;
    army.units = army.units.filter(({warscrollId}) => warscrollId !== 'sunlens-engine');
    army.units.find(({warscrollId}) => warscrollId === 'beacon-spears').points = 150;

    await serveSnapshot(page, nextSnapshot);
    await relaunchApp(page);
    await tapControl(page, 'Review');

    await expect(page.getByRole('group', {name: 'Beacon Spears, from 110 to 150 points'})).toBeVisible();
    await expect(page.getByRole('group', {name: 'Sunlens Engine, no longer in data'})).toBeVisible();
    await expect(findText(page, '10 points over limit')).toBeVisible();
});
