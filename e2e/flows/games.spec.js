import {expect, findButton, relaunchApp, tapControl, test} from '../support/app.js';

async function startGame(page, modeName) {
    await tapControl(page, 'Games', 'tab');
    await tapControl(page, 'Start a game');
    await tapControl(page, modeName, 'radio');
    await page.getByRole('radiogroup', {name: 'Your faction'}).getByLabel('Highbeacon Wardens').click();
    await page.getByRole('radiogroup', {name: 'Opponent’s faction'}).getByLabel('Mosstusk Clans').click();
    await page.getByRole('textbox', {name: 'Opponent'}).fill('Robin');
    if (modeName === 'Season play') {
        await tapControl(page, /^Battleplan:/);
        await tapControl(page, /^Into the Fire/, 'radio');
    }
    await tapControl(page, 'Start game');
}

async function typeStepperValue(page, stepperName, value) {
    await tapControl(page, new RegExp(`^${stepperName}:`));
    await page.getByRole('textbox').fill(String(value));
    await page.keyboard.press('Enter');
}

async function endTurn(page, possessive) {
    await tapControl(page, `End ${possessive} turn`);
    await tapControl(page, /^End turn/);
}

test('acceptance check 5: undo removes the tactic and leaves the objective points', async ({page, launchApp}) => {
    await launchApp();
    await startGame(page, 'Open play');

    await findButton(page, 'Increase Your Objective VP').click({clickCount: 3});
    await tapControl(page, /^Your tactic/);
    await tapControl(page, 'Achieved');
    await expect(findButton(page, 'Your score: 7')).toBeVisible();
    await tapControl(page, 'Undo');

    await expect(findButton(page, 'Your score: 3')).toBeVisible();
});

test('acceptance check 6: a game that ends at 20–18 is a win in the history', async ({page, launchApp}) => {
    await launchApp();
    await startGame(page, 'Open play');
    await typeStepperValue(page, 'Your Objective VP', 20);
    await typeStepperValue(page, 'Their Objective VP', 18);

    await tapControl(page, 'End game');
    await expect(page.getByRole('radio', {name: 'Win'})).toBeChecked();
    await tapControl(page, 'Save game');

    await expect(findButton(page, /^vs Mosstusk Clans.*20–18.*Win$/)).toBeVisible();
});

test('a reload in the middle of a season game resumes the same turn', async ({page, launchApp}) => {
    await launchApp();
    await startGame(page, 'Season play');
    await tapControl(page, 'Start round 1');
    await tapControl(page, 'You go first');
    await tapControl(page, 'Your side, Objective 1: not held');
    await endTurn(page, 'your');
    await endTurn(page, 'their');
    await tapControl(page, 'They go first');

    await relaunchApp(page);

    await expect(findButton(page, 'Round 2 of 5')).toBeVisible();
    await expect(findButton(page, 'Your score: 7 · max 77 · Priority')).toBeVisible();
    await expect(findButton(page, 'Their score: 0 · max 70 · Their turn · Underdog')).toBeVisible();
    await expect(findButton(page, 'Your side, Objective 1: held')).toBeVisible();
});
