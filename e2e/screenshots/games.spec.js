import {randomUUID} from 'node:crypto';
import {createSeedGame, createSeedHistory} from '../../dev/seed/games.js';
import {createSeedList} from '../../dev/seed/lists.js';
import {readSampleSnapshot} from '../../scripts/support/sampleSnapshot.js';
import {captureScreen, findText, scrollToText, tapControl, test} from '../support/app.js';

const snapshot = readSampleSnapshot();
const environment = {createId: randomUUID, getTimestamp: () => new Date().toISOString()};
const listRecord = {id: randomUUID(), kind: 'list', body: createSeedList(snapshot, environment, 'highbeacon-wardens')};
const historyRecords = createSeedHistory(snapshot, environment, {gameCount: 12}).map((body) => ({kind: 'game', body}));
const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley of the North';

function createGameRecord(options, fields) {
    const defaults = {
        listRecord,
        opponentName: 'Robin',
        opponentFactionId: 'cinderpact-reavers',
        battleplanId: 'warped-ruins',
    };
    return {kind: 'game', body: {...createSeedGame(snapshot, environment, {...defaults, ...options}), ...fields}};
}

async function captureSheet(page, controlName, pictureName) {
    await tapControl(page, controlName);
    await captureScreen(page, pictureName);
    await tapControl(page, 'Close');
}

test('empty history, first set-up and a past game', async ({page, launchApp}) => {
    await launchApp();
    await tapControl(page, 'Games', 'tab');
    await captureScreen(page, 'games-empty');
    await tapControl(page, 'Add a past game');
    await captureScreen(page, 'past-game');
    await captureSheet(page, /^Date played/, 'past-game-date');
    await tapControl(page, 'Close');
    await tapControl(page, 'Start a game');
    await tapControl(page, 'Start game');
    await captureScreen(page, 'new-game-errors');
});

test('season set-up and the first round', async ({page, launchApp}) => {
    await launchApp({records: [listRecord, ...historyRecords], preferences: {prefersSeasonPlay: true}});
    await tapControl(page, 'Games', 'tab');
    await tapControl(page, 'New game');
    await tapControl(page, /^Your list/);
    await findText(page, listRecord.body.name).click();
    await page.getByRole('radiogroup', {name: 'Opponent’s faction'}).getByLabel('Cinderpact Reavers').click();
    await captureScreen(page, 'new-game-suggestions');
    await page.getByRole('textbox', {name: 'Opponent'}).fill('Robin');
    await tapControl(page, 'Pick a battleplan at random');
    await captureScreen(page, 'new-game');
    await captureSheet(page, /^Their list/, 'new-game-their-list');
    await captureSheet(page, /^Battleplan:/, 'new-game-battleplans');
    await captureSheet(page, /^Your tactic cards/, 'new-game-cards');
    await captureSheet(page, /^Their army/, 'new-game-army');
    await scrollToText(page, 'Attacker');
    await captureScreen(page, 'new-game-season-fields');
    await tapControl(page, 'Start game');
    await captureScreen(page, 'tracker-start');
    await captureSheet(page, 'Start round 1', 'tracker-first-turn-order');
});

test('season play', async ({page, launchApp}) => {
    await launchApp({records: [createGameRecord({round: 3, seed: 359})]});
    await captureScreen(page, 'tracker');
    await scrollToText(page, 'Tactic VP');
    await captureScreen(page, 'tracker-tactic-points');
    await page
        .getByRole('button', {name: /^Their card/})
        .last()
        .click();
    await captureScreen(page, 'tracker-card');
    await tapControl(page, 'Close');
    await captureSheet(page, /^Your fury/, 'tracker-fury');
    await tapControl(page, 'Round 3 of 5');
    await captureScreen(page, 'tracker-round');
    await tapControl(page, /^Edit set-up/);
    await captureScreen(page, 'game-edit-setup');
    await tapControl(page, 'Back to the game');
    await tapControl(page, /^End \w+ turn/);
    await captureScreen(page, 'tracker-end-turn');
    await tapControl(page, /^End turn/);
    await tapControl(page, /^End \w+ turn/);
    await tapControl(page, /^End turn/);
    await captureScreen(page, 'tracker-turn-order');
    await tapControl(page, 'Robin', 'radio');
    await captureScreen(page, 'tracker-turn-order-opponent');
    await tapControl(page, 'They go first');
    await tapControl(page, /Log$/);
    await captureScreen(page, 'tracker-log');
    await tapControl(page, /^Round 4, Robin/);
    await page.getByRole('checkbox').first().click();
    await tapControl(page, 'Done');
    await tapControl(page, /^Round 2, You/);
    await captureScreen(page, 'tracker-correction');
    await page.getByRole('button', {name: 'Decrease Objective VP in round 2'}).click({clickCount: 3});
    await captureScreen(page, 'tracker-correction-seized');
    await tapControl(page, 'Done');
    await tapControl(page, 'Close');
    await scrollToText(page, /seized the initiative/);
    await captureScreen(page, 'tracker-seized-tactics');
});

test('open play', async ({page, launchApp}) => {
    await launchApp({records: [createGameRecord({round: 3, seasonId: null})]});
    await captureScreen(page, 'tracker-open-play');
    await captureSheet(page, /^Your tactic/, 'tracker-open-play-tactic');
    await tapControl(page, 'Leave the tracker');
    await tapControl(page, 'Rules', 'tab');
    await captureScreen(page, 'tracker-resume-bar');
});

test('long names in a mirror match', async ({page, launchApp}) => {
    const options = {
        round: 5,
        seasonId: '2025-26',
        battleplanId: 'passing-seasons',
        opponentFactionId: 'highbeacon-wardens',
    };
    await launchApp({records: [createGameRecord(options, {opponentName: LONG_NAME, battleplan: LONG_NAME})]});
    await captureScreen(page, 'tracker-long-names');
    await captureSheet(page, /^End \w+ turn/, 'tracker-long-names-end-turn');
    await captureSheet(page, /^Their score/, 'tracker-long-names-turn-order');
    await tapControl(page, 'End game');
    await captureScreen(page, 'game-end-long-names');
    await tapControl(page, 'Back');
    await tapControl(page, 'Leave the tracker');
    await tapControl(page, 'Games', 'tab');
    await captureScreen(page, 'games-long-names');
});

test('game end', async ({page, launchApp}) => {
    await launchApp({records: [createGameRecord({seed: 2}, {status: 'inProgress', result: null})]});
    await tapControl(page, 'See result');
    await captureScreen(page, 'game-end');
    await scrollToText(page, /^Result$/);
    await captureScreen(page, 'game-end-result');
});

test('history and a saved report', async ({page, launchApp}) => {
    await launchApp({
        records: [...historyRecords, createGameRecord({round: 2, seasonId: null}), createGameRecord({round: 3})],
    });
    await tapControl(page, 'Leave the tracker');
    await tapControl(page, 'Games', 'tab');
    await captureScreen(page, 'games');
    await tapControl(page, 'Search and filter');
    await page.getByPlaceholder(/^Search opponents/).fill('mostusk');
    await captureScreen(page, 'games-no-matches');
    await tapControl(page, 'Search for Mosstusk');
    await captureScreen(page, 'games-search');
    await page.getByRole('button', {name: /^vs /}).first().click();
    await captureScreen(page, 'game-report');
    await tapControl(page, 'Delete game');
    await captureScreen(page, 'game-delete');
});
