import {createFakeEnvironment} from '../../dev/environment.fake.js';
import {createSeedList} from '../../dev/seed/lists.js';
import {readSampleSnapshot} from '../../scripts/support/sampleSnapshot.js';
import {createSetup} from '../../src/core/damage/index.js';
import {captureScreen, tapControl, test} from '../support/app.js';

const KNIGHTS = {factionId: 'highbeacon-wardens', warscrollId: 'lantern-knights', size: 10};
const BRUTES = {factionId: 'cinderpact-reavers', warscrollId: 'slagborn-brutes'};

function createListRecords() {
    const snapshot = readSampleSnapshot();
    const environment = createFakeEnvironment();
    return [
        createSeedList(snapshot, environment, 'gloamtide-court', {name: 'The Twice-Drowned Queen’s Midnight Armada'}),
        createSeedList(snapshot, environment, 'highbeacon-wardens'),
    ].map((body) => ({kind: 'list', body}));
}

async function openCalculator({page, launchApp}, request, records) {
    await launchApp({records, preferences: {calculatorSetup: createSetup(request)}});
    await tapControl(page, 'Calculator', 'tab');
}

function scrollToHeading(page, name) {
    return page
        .getByRole('heading', {name, exact: true})
        .evaluate((heading) => heading.scrollIntoView({block: 'center'}));
}

async function submitDice(page, text) {
    await page.getByRole('textbox').fill(text);
    await tapControl(page, 'Done');
}

test('manual entry', async ({page, launchApp}) => {
    await openCalculator({page, launchApp});
    await captureScreen(page, 'calculator-manual');
    await tapControl(page, 'Damage: 1');
    await submitDice(page, '2D3+6');
    await page.getByRole('group', {name: /mean damage/}).scrollIntoViewIfNeeded();
    await captureScreen(page, 'calculator-carry-over');
    await tapControl(page, 'Crit (Mortal)', 'checkbox');
    await scrollToHeading(page, 'Against every save');
    await captureScreen(page, 'calculator-modifiers');
    await tapControl(page, 'More…');
    await tapControl(page, 'Increase Rend bonus');
    await captureScreen(page, 'calculator-modifier-sheet');
    await tapControl(page, 'Done');
    await tapControl(page, 'Attacks: 10');
    await submitDice(page, '2D8');
    await captureScreen(page, 'calculator-malformed-dice');
    await submitDice(page, '1000');
    await page.getByRole('group', {name: /mean damage/}).scrollIntoViewIfNeeded();
    await captureScreen(page, 'calculator-most-attacks');
    await tapControl(page, 'Add weapon');
    await page.getByRole('alert').scrollIntoViewIfNeeded();
    await captureScreen(page, 'calculator-too-many-attacks');
});

test('warscrolls and a comparison', async ({page, launchApp}) => {
    await openCalculator({page, launchApp}, {attacker: KNIGHTS, target: BRUTES, hasCharged: true});
    await captureScreen(page, 'calculator');
    await page.getByRole('slider').click({position: {x: 190, y: 60}});
    await captureScreen(page, 'calculator-at-least');
    await scrollToHeading(page, 'Target');
    await captureScreen(page, 'calculator-units');
    await tapControl(page, /^Compare two attackers/);
    await tapControl(page, /^Change attacker/);
    await captureScreen(page, 'calculator-picker-units');
    await tapControl(page, /^Bastion Guard/);
    await page.getByRole('group', {name: /mean damage/}).scrollIntoViewIfNeeded();
    await captureScreen(page, 'calculator-comparison');
    await scrollToHeading(page, 'Against every save');
    await captureScreen(page, 'calculator-comparison-saves');
    await tapControl(page, 'Weapons and losses');
    await captureScreen(page, 'calculator-unit-sheet');
});

test('the unit picker and unusual warscrolls', async ({page, launchApp}) => {
    await openCalculator({page, launchApp}, {attacker: {...KNIGHTS, warscrollId: 'removed'}}, createListRecords());
    await captureScreen(page, 'calculator-removed-unit');
    await tapControl(page, 'Change');
    await captureScreen(page, 'calculator-picker-factions');
    await tapControl(page, 'Your lists', 'radio');
    await tapControl(page, /^The Twice-Drowned/);
    await captureScreen(page, 'calculator-picker-list');
    await page.getByRole('searchbox').fill('war machine');
    await captureScreen(page, 'calculator-picker-search');
    await tapControl(page, /^Sunlens Engine/);
    await captureScreen(page, 'calculator-missing-values');
    await tapControl(page, 'Enter');
    await captureScreen(page, 'calculator-missing-values-sheet');
});

test('matchups', async ({page, launchApp}) => {
    await openCalculator({page, launchApp}, {}, createListRecords());
    await tapControl(page, /^Matchups/);
    await captureScreen(page, 'matchups-prompt');
    await tapControl(page, 'Choose their list');
    await tapControl(page, /^The Twice-Drowned/);
    await tapControl(page, 'Charged', 'checkbox');
    await captureScreen(page, 'matchups');
    await page
        .getByRole('button', {name: / against /})
        .last()
        .scrollIntoViewIfNeeded();
    await captureScreen(page, 'matchups-scrolled');
    await tapControl(page, 'Shooting', 'radio');
    await captureScreen(page, 'matchups-shooting');
});

test('matchups without lists', async ({page, launchApp}) => {
    await openCalculator({page, launchApp});
    await tapControl(page, /^Matchups/);
    await captureScreen(page, 'matchups-empty');
});
