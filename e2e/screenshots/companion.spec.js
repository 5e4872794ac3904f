import {randomUUID} from 'node:crypto';
import {createGameWithDamage} from '../../dev/seed/companion.js';
import {createSeedGame} from '../../dev/seed/games.js';
import {createSeedList} from '../../dev/seed/lists.js';
import {readSampleSnapshot} from '../../scripts/support/sampleSnapshot.js';
import {captureScreen, findText, scrollToText, tapControl, test} from '../support/app.js';

const snapshot = readSampleSnapshot();
const environment = {createId: randomUUID, getTimestamp: () => new Date().toISOString()};

test('the phases and armies of a season game', async ({page, launchApp}) => {
    await launchApp({records: [{kind: 'game', body: createGameWithDamage(snapshot, environment)}]});
    await captureScreen(page, 'companion-score');
    await tapControl(page, 'Phases', 'radio');
    await tapControl(page, 'Hero', 'radio');
    await page.getByRole('checkbox').first().click();
    await captureScreen(page, 'phases-hero');
    await tapControl(page, 'Combat', 'radio');
    await tapControl(page, 'Show their abilities');
    await captureScreen(page, 'phases-opponent');
    await tapControl(page, 'Hide All-out Attack');
    await tapControl(page, 'Show 1');
    await scrollToText(page, 'All-out Attack');
    await captureScreen(page, 'phases-hidden');

    await tapControl(page, 'Armies', 'radio');
    await captureScreen(page, 'armies');
    await tapControl(page, /^Your Bastion Guard,/, 'checkbox');
    await tapControl(page, /^Their Char Riders,/, 'checkbox');
    await captureScreen(page, 'armies-odds');
    await tapControl(page, /^Your Bastion Guard damage/);
    await captureScreen(page, 'armies-damage');
    await tapControl(page, 'Done');
    await tapControl(page, 'Matchups');
    await captureScreen(page, 'armies-matchups');
});

test('an open play game without lists, and picking units', async ({page, launchApp}) => {
    const options = {seasonId: null, round: 1, myFactionId: 'mosstusk-clans', opponentFactionId: 'gloamtide-court'};
    await launchApp({records: [{kind: 'game', body: createSeedGame(snapshot, environment, options)}]});
    await tapControl(page, 'Phases', 'radio');
    await tapControl(page, 'Move', 'radio');
    await captureScreen(page, 'phases-no-list');
    await tapControl(page, 'Armies', 'radio');
    await captureScreen(page, 'armies-empty');
    await tapControl(page, 'Add their army');
    await captureScreen(page, 'armies-choice');
    await tapControl(page, /^Pick units/);
    for (const name of ['Queen Maren', 'Drowned Crew', 'Drowned Crew', 'Barnacle Guard']) {
        await tapControl(page, new RegExp(`^Add ${name}`));
    }
    await captureScreen(page, 'armies-picker');
    await tapControl(page, /^Picked/, 'radio');
    await findText(page, 'Reinforced').click();
    await captureScreen(page, 'armies-picked');
    await tapControl(page, 'Done');
    await captureScreen(page, 'armies-one-side');
});

test('deployment, duplicate units and too few command points', async ({page, launchApp}) => {
    const body = createSeedList(snapshot, environment, 'highbeacon-wardens', {auxiliaries: ['beacon-spears']});
    const game = createSeedGame(snapshot, environment, {
        seasonId: null,
        round: 1,
        listRecord: {id: randomUUID(), body},
    });
    await launchApp({records: [{kind: 'game', body: {...game, events: []}}]});
    await tapControl(page, 'Phases', 'radio');
    await captureScreen(page, 'phases-deployment');
    await tapControl(page, 'Their turn');
    await tapControl(page, 'Charge', 'radio');
    await tapControl(page, 'Beacon Spears 2', 'checkbox');
    await scrollToText(page, 'Brace the Line');
    await captureScreen(page, 'phases-duplicate-units');
    await tapControl(page, 'Brace the Line', 'checkbox');
    await tapControl(page, /^Brace the Line/);
    await captureScreen(page, 'phases-used-ability');
    await tapControl(page, 'Close');
    await scrollToText(page, 'Counter-charge');
    await captureScreen(page, 'phases-too-few-points');
});

test('rules that cannot be read', async ({page, launchApp}) => {
    await launchApp({records: [{kind: 'game', body: createGameWithDamage(snapshot, environment)}]});
    await page.evaluate(() => {
        window.services.rules.loadFactionRules = () => Promise.reject(new Error('storage read failed'));
    });
    await tapControl(page, 'Phases', 'radio');
    await findText(page, /couldn’t be read/).waitFor();
    await captureScreen(page, 'phases-error');
    await tapControl(page, 'Armies', 'radio');
    await findText(page, /couldn’t be read/).waitFor();
    await captureScreen(page, 'armies-error');
});
