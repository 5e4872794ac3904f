import {randomUUID} from 'node:crypto';
import {createGameWithDamage} from '../../dev/seed/companion.js';
import {readSampleSnapshot} from '../../scripts/support/sampleSnapshot.js';
import {expect, findText, relaunchApp, tapControl, test} from '../support/app.js';

const environment = {createId: randomUUID, getTimestamp: () => new Date().toISOString()};
const records = [{kind: 'game', body: createGameWithDamage(readSampleSnapshot(), environment)}];

async function pickUnits(page, factionName, unitNames) {
    await tapControl(page, /^Pick units/);
    await page.getByRole('dialog').getByLabel(factionName).click();
    for (const unitName of unitNames) {
        await tapControl(page, new RegExp(`^Add ${unitName}`));
    }
    await tapControl(page, 'Done');
}

test('the view, the phase and its ticks survive a relaunch', async ({page, launchApp}) => {
    await launchApp({records});
    await tapControl(page, 'Phases', 'radio');
    await tapControl(page, 'Combat', 'radio');
    await tapControl(page, 'No Night Lasts', 'checkbox');

    await relaunchApp(page);

    await expect(page.getByRole('radio', {name: 'Combat'})).toBeChecked();
    await expect(page.getByRole('checkbox', {name: 'No Night Lasts'})).toBeChecked();
});

test('a warscroll is one tap from the roster', async ({page, launchApp}) => {
    await launchApp({records});
    await tapControl(page, 'Armies', 'radio');

    await tapControl(page, 'Your Bastion Guard warscroll');

    await expect(findText(page, 'Sworn Shields')).toBeVisible();
});

test('the matchups of a game have the models left, and no destroyed unit', async ({page, launchApp}) => {
    await launchApp({records});
    await tapControl(page, 'Armies', 'radio');

    await tapControl(page, 'Matchups');

    await expect(findText(page, /^7\sBastion Guard/)).toBeVisible();
    await expect(findText(page, 'Brand Keeper')).toHaveCount(0);
});

test('units picked for both sides at New game fill the rosters', async ({page, launchApp}) => {
    await launchApp();
    await tapControl(page, 'Games', 'tab');
    await tapControl(page, 'Start a game');
    await tapControl(page, /^Your list/);
    await pickUnits(page, 'Highbeacon Wardens', ['Bastion Guard']);
    await tapControl(page, /^Their list/);
    await pickUnits(page, 'Gloamtide Court', ['Drowned Crew', 'Drowned Crew']);

    await tapControl(page, 'Start game');
    await tapControl(page, 'Armies', 'radio');

    await expect(page.getByRole('checkbox')).toHaveText(['Bastion Guard', 'Drowned Crew 1', 'Drowned Crew 2']);
});
