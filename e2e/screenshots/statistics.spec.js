import {createFakeEnvironment} from '../../dev/environment.fake.js';
import {createSeedGame, createSeedHistory} from '../../dev/seed/games.js';
import {createSeedList, createSeedLists} from '../../dev/seed/lists.js';
import {createSeedPastGames} from '../../dev/seed/statistics.js';
import {readSampleSnapshot} from '../../scripts/support/sampleSnapshot.js';
import {captureScreen, findText, tapControl, test} from '../support/app.js';

const LONG_NAME = 'The Exceedingly Long and Frankly Unnecessary Procession';

const snapshot = readSampleSnapshot();
const environment = createFakeEnvironment();

function createRecord(kind, body) {
    return {id: environment.createId(), kind, body};
}

function createHistoryRecords(gameCount) {
    const listRecords = createSeedLists(snapshot, environment).map((list) => createRecord('list', list));
    const games = createSeedHistory(snapshot, environment, {gameCount, listRecords});
    return [...listRecords, ...games.map((game) => createRecord('game', game))];
}

async function openStatistics(page, launchApp, records) {
    await launchApp({isPremium: true, records});
    await tapControl(page, 'Games', 'tab');
    await tapControl(page, 'Statistics');
}

function scrollToTop(locator) {
    return locator.evaluate((element) => element.scrollIntoView({block: 'start'}));
}

async function captureSection(page, title, name) {
    await scrollToTop(page.getByRole('heading', {name: title, exact: true}));
    await captureScreen(page, name);
}

async function capturePanel(page, label, name) {
    await tapControl(page, label, 'radio');
    await scrollToTop(page.getByRole('radiogroup', {name: 'More statistics'}));
    await captureScreen(page, name);
}

async function captureFullSection(page, title, name) {
    await page.getByRole('heading', {name: title, exact: true}).locator('..').getByRole('button').click();
    await captureScreen(page, name);
    await tapControl(page, 'Back');
}

test('statistics of 200 games', async ({page, launchApp}) => {
    test.slow();
    await openStatistics(page, launchApp, createHistoryRecords(200));
    await captureScreen(page, 'statistics');
    await tapControl(page, /^Averages for/);
    await captureScreen(page, 'statistics-averages');
    await tapControl(page, /^2026-27/, 'radio');
    await captureSection(page, /^What/, 'statistics-findings');
    await capturePanel(page, 'Trends', 'statistics-trends');
    await captureSection(page, 'Points by round', 'statistics-rounds');
    await capturePanel(page, 'Records', 'statistics-records');
    await captureFullSection(page, 'Faction matchups', 'statistics-faction-grid');
    await captureFullSection(page, 'Battleplans', 'statistics-breakdown');
    await capturePanel(page, 'Decisions', 'statistics-decisions');
    await captureFullSection(page, 'Tactic cards', 'statistics-tactic-cards');
});

test('statistics of 5 games, and the filters', async ({page, launchApp}) => {
    await openStatistics(page, launchApp, createHistoryRecords(5));
    await captureScreen(page, 'statistics-5-games');
    await tapControl(page, /^5 games:/);
    await captureScreen(page, 'game-selection');
    await tapControl(page, 'Back');
    await captureSection(page, /^What/, 'statistics-5-games-findings');
    await tapControl(page, 'Filter games');
    await tapControl(page, /^Your faction/);
    await captureScreen(page, 'statistics-filter-options');
    await tapControl(page, /^Highbeacon Wardens/, 'radio');
    await captureScreen(page, 'statistics-filters');
    await tapControl(page, 'Done');
    await scrollToTop(page.getByRole('button', {name: /^\d+ games?:/}));
    await captureScreen(page, 'statistics-filtered');
});

test('statistics of 1 game with long names', async ({page, launchApp}) => {
    const listRecord = createRecord(
        'list',
        createSeedList(snapshot, environment, 'gloamtide-court', {name: LONG_NAME}),
    );
    const game = createSeedGame(snapshot, environment, {listRecord, opponentName: LONG_NAME, eventName: LONG_NAME});
    await openStatistics(page, launchApp, [createRecord('game', {...game, result: 'win'})]);
    await captureScreen(page, 'statistics-1-game');
    await capturePanel(page, 'Records', 'statistics-long-names');
    await findText(page, LONG_NAME).click();
    await captureScreen(page, 'game-selection-long-names');
    await tapControl(page, 'Back');
    await capturePanel(page, 'Decisions', 'statistics-1-game-decisions');
});

test('statistics of past games alone', async ({page, launchApp}) => {
    const records = createSeedPastGames(snapshot, environment).map((game) => createRecord('game', game));
    await openStatistics(page, launchApp, records);
    await capturePanel(page, 'Trends', 'statistics-past-games-trends');
    await capturePanel(page, 'Records', 'statistics-past-games-records');
    await capturePanel(page, 'Decisions', 'statistics-past-games-decisions');
    await tapControl(page, 'Filter games');
    for (const fieldName of [/^Your faction/, /^Their faction/]) {
        await tapControl(page, fieldName);
        await tapControl(page, /^Gloamtide Court/, 'radio');
    }
    await tapControl(page, 'Done');
    await captureScreen(page, 'statistics-no-matches');
});

test('statistics of no games', async ({page, launchApp}) => {
    await openStatistics(page, launchApp, []);
    await captureScreen(page, 'statistics-empty');
});

for (const isPremium of [true, false]) {
    test(`record of a list, ${isPremium ? 'premium' : 'free'}`, async ({page, launchApp}) => {
        const listRecord = createRecord('list', createSeedList(snapshot, environment, 'gloamtide-court'));
        const games = createSeedHistory(snapshot, environment, {gameCount: 7, listRecords: [listRecord]});
        await launchApp({isPremium, records: [listRecord, ...games.map((game) => createRecord('game', game))]});
        await findText(page, listRecord.body.name).click();
        await captureSection(page, 'Record', isPremium ? 'statistics-list' : 'statistics-list-locked');
    });
}
