import {createFakeEnvironment} from '../../dev/environment.fake.js';
import {createSeedGame} from '../../dev/seed/games.js';
import {createListAwaitingReview, createOverLimitList, createSeedList, createSeedLists} from '../../dev/seed/lists.js';
import {readSampleSnapshot} from '../../scripts/support/sampleSnapshot.js';
import {captureScreen, findText, tapControl, test} from '../support/app.js';

const snapshot = readSampleSnapshot();
const environment = createFakeEnvironment();
const LONG_NAME = 'The Most Serene and Ever-Vigilant Order of the Ninth Tower of the Marchlands';

function createWardensList(overrides) {
    return createSeedList(snapshot, environment, 'highbeacon-wardens', overrides);
}

function createListWithRemovedUnit() {
    const list = createOverLimitList(snapshot, environment);
    const removedFields = {armyUnitId: 'retired', warscrollId: 'retired', name: 'Bilge Wraiths'};
    return {
        ...list,
        dataVersion: 'earlier-sample',
        units: list.units.map((unit, index) => (index === 2 ? {...unit, ...removedFields} : unit)),
    };
}

async function openList({page, launchApp}, body) {
    await launchApp({records: [{kind: 'list', body}]});
    await tapControl(page, new RegExp(`^${body.name},`));
}

test('Home without lists', async ({page, launchApp}) => {
    await launchApp();
    await captureScreen(page, 'lists-empty');
    await tapControl(page, 'Create your first list');
    await tapControl(page, 'Create list');
    await captureScreen(page, 'lists-new-error');
    await page.getByRole('textbox', {name: 'Name'}).fill('The Long Vigil');
    await tapControl(page, 'Highbeacon Wardens', 'radio');
    await captureScreen(page, 'lists-new');
    await tapControl(page, 'Create list');
    await captureScreen(page, 'list-editor-empty');
    await tapControl(page, 'Add regiment');
    await captureScreen(page, 'list-picker-heroes');
    await tapControl(page, 'Add Lampwright');
    await captureScreen(page, 'list-picker-first-regiment');
    await tapControl(page, 'Why these?');
    await captureScreen(page, 'list-regiment-options');
});

test('Home with lists', async ({page, launchApp}) => {
    const lists = [createWardensList({name: LONG_NAME}), ...createSeedLists(snapshot, environment)];
    const game = createSeedGame(snapshot, environment);
    await launchApp({records: [...lists.map((body) => ({kind: 'list', body})), {kind: 'game', body: game}]});
    await captureScreen(page, 'lists');
    await tapControl(page, 'Search lists');
    await page.getByRole('searchbox').fill('wardens');
    await captureScreen(page, 'lists-search');
    await page.getByRole('button', {name: /^The Long Vigil,/}).click({delay: 900});
    await captureScreen(page, 'lists-actions');
    await tapControl(page, 'Delete');
    await captureScreen(page, 'lists-delete');
    await tapControl(page, 'Keep list');
    await page.getByRole('searchbox').fill('midnigt');
    await captureScreen(page, 'lists-no-match');
});

test('a valid list', async ({page, launchApp}) => {
    await openList({page, launchApp}, createWardensList({cardIds: ['break-the-line']}));
    await captureScreen(page, 'list-editor');
    await tapControl(page, /^Marshal on Dawnwing,/);
    await captureScreen(page, 'list-unit-hero');
    await tapControl(page, 'Rules of Mirrored Aegis');
    await captureScreen(page, 'list-option-rules');
    await tapControl(page, 'Close');
    await tapControl(page, 'Done');
    await tapControl(page, /^Bastion Guard,/);
    await captureScreen(page, 'list-unit-troops');
    await tapControl(page, 'Move or reorder');
    await captureScreen(page, 'list-move-unit');
    await tapControl(page, 'Close');
    await findText(page, 'Add a game plan').scrollIntoViewIfNeeded();
    await captureScreen(page, 'list-editor-end');
    await tapControl(page, /^1970 of 2000 points/);
    await captureScreen(page, 'list-points');
});

test('army options and settings', async ({page, launchApp}) => {
    await openList({page, launchApp}, createWardensList({name: LONG_NAME}));
    await tapControl(page, /^Lores:/);
    await captureScreen(page, 'list-lores');
    await tapControl(page, 'Done');
    await tapControl(page, /^Tactic cards:/);
    await captureScreen(page, 'list-cards');
    await tapControl(page, 'Rules of Guard the Baggage');
    await captureScreen(page, 'list-card-rules');
    await tapControl(page, 'Close');
    await tapControl(page, 'Done');
    await tapControl(page, /^Notes/);
    await captureScreen(page, 'list-notes');
    await tapControl(page, 'Done');
    await tapControl(page, 'List actions');
    await captureScreen(page, 'list-menu');
    await tapControl(page, /^List settings/);
    await captureScreen(page, 'list-settings');
    await tapControl(page, /^Faction and army:/);
    await tapControl(page, 'Mosstusk Clans', 'radio');
    await captureScreen(page, 'list-change-army');
    await tapControl(page, 'Change army');
    await captureScreen(page, 'list-editor-other-faction');
});

test('adding and arranging units', async ({page, launchApp}) => {
    const regiments = [
        ['beacon-marshal', 'bastion-guard'],
        ['tower-ensign', 'beacon-spears'],
    ];
    await openList(
        {page, launchApp},
        createWardensList({pointsLimit: 1000, regiments, auxiliaries: ['sunlens-engine', 'signal-outriders']}),
    );
    await tapControl(page, /^Add unit to General’s regiment/);
    await captureScreen(page, 'list-picker');
    await page.getByRole('searchbox').fill('arbalists');
    await captureScreen(page, 'list-picker-no-match');
    await tapControl(page, 'Done');
    await tapControl(page, 'List actions');
    await tapControl(page, /^Arrange regiments/);
    await captureScreen(page, 'list-arrangement');
    await tapControl(page, 'Cancel');
    await tapControl(page, /^Hire a regiment/);
    await captureScreen(page, 'list-renown-picker');
    await tapControl(page, /^The Toll/);
    await captureScreen(page, 'list-renown');
    await tapControl(page, 'Hire this regiment');
    await captureScreen(page, 'list-editor-renown');
});

test('an invalid list', async ({page, launchApp}) => {
    await openList({page, launchApp}, createListWithRemovedUnit());
    await captureScreen(page, 'list-editor-invalid');
    await tapControl(page, 'Review');
    await captureScreen(page, 'list-review-removed');
    await tapControl(page, 'Edit list');
    await tapControl(page, 'Add regiment');
    await tapControl(page, /^Add Queen Maren/);
    await captureScreen(page, 'list-picker-unique');
});

test('a points review', async ({page, launchApp}) => {
    const lists = [createListWithRemovedUnit(), createListAwaitingReview(snapshot, environment)];
    await launchApp({records: lists.map((body) => ({kind: 'list', body}))});
    await tapControl(page, /^Ninth Tower Garrison,/);
    await tapControl(page, 'Review');
    await captureScreen(page, 'list-review');
});

test('a list whose faction is gone', async ({page, launchApp}) => {
    await openList({page, launchApp}, {...createWardensList(), factionId: 'retired', armyId: 'retired'});
    await captureScreen(page, 'list-editor-removed-faction');
    await findText(page, 'Overview').scrollIntoViewIfNeeded();
    await captureScreen(page, 'list-editor-removed-options');
    await tapControl(page, 'Review');
    await captureScreen(page, 'list-review-removed-faction');
});
