import {expect, findButton, relaunchApp, tapControl, test} from '../support/app.js';
import {API_URL} from '../support/ports.js';

/** Exactly 2,000 points. The first unit of each regiment leads it, and the first leader is the general. */
const REGIMENTS = [
    ['Marshal on Dawnwing', 'Lantern Knights', 'Lantern Knights', 'Lantern Knights', 'Bastion Guard'],
    ['Beacon Marshal', 'Bastion Guard', 'Beacon Spears', 'Marchland Arbalests'],
    ['Lampwright', 'Sunlens Engine'],
];

/** `context.setOffline` would also block the preview's own files, which a phone has installed. */
async function disconnectDevice(page) {
    await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
    await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', {value: false}));
}

async function buildList(page) {
    await tapControl(page, 'Create your first list');
    await tapControl(page, 'Highbeacon Wardens', 'radio');
    await tapControl(page, 'Create list');
    for (const [index, [leaderName, ...memberNames]] of REGIMENTS.entries()) {
        await tapControl(page, index === 0 ? 'Add regiment' : 'Next regiment');
        await tapControl(page, `Add ${leaderName}`);
        if (index === 0) {
            await tapControl(page, 'Make general');
        }
        for (const memberName of memberNames) {
            await tapControl(page, `Add ${memberName}`);
        }
    }
    await tapControl(page, 'Done');
}

async function startGame(page) {
    await tapControl(page, /^Play/);
    await expect(findButton(page, /^Your list.*Highbeacon Wardens/)).toBeVisible();
    await page.getByRole('radiogroup', {name: 'Opponent’s faction'}).getByLabel('Mosstusk Clans').click();
    await tapControl(page, 'Start game');
}

/** Scores 2 to 1, casts a spell, and puts 1 damage on the general. */
async function playRound(page) {
    await tapControl(page, 'Phases', 'radio');
    await tapControl(page, 'Next phase');
    await tapControl(page, 'Revealing Glare', 'checkbox');
    await expect(page.getByRole('checkbox', {name: 'Revealing Glare'})).toBeChecked();
    await tapControl(page, 'Armies', 'radio');
    await tapControl(page, 'Increase Your Marshal on Dawnwing damage');
    await tapControl(page, 'Score', 'radio');
    await findButton(page, 'Increase Your Objective VP').click({clickCount: 2});
    await tapControl(page, 'Increase Their Objective VP');
    await tapControl(page, /^(Next round|See result)$/);
}

for (const connectivity of ['online', 'offline']) {
    test(`a new player builds a list, plays it across a reload and finds the game, ${connectivity}`, async ({
        page,
        launchApp,
    }) => {
        test.slow();
        if (connectivity === 'offline') {
            await disconnectDevice(page);
        }
        await launchApp({preferences: {hasSeenWelcome: false}});
        await tapControl(page, 'Continue offline');
        await buildList(page);
        await expect(findButton(page, /^2000 of 2000 points, 3 drops/)).toBeVisible();

        await startGame(page);
        await playRound(page);
        await playRound(page);
        await relaunchApp(page);
        await expect(findButton(page, 'Round 3 of 5')).toBeVisible();
        await tapControl(page, 'Armies', 'radio');
        await expect(findButton(page, 'Your Marshal on Dawnwing damage: 2')).toBeVisible();
        await playRound(page);
        await playRound(page);
        await playRound(page);
        await tapControl(page, 'Save game');

        await expect(findButton(page, /^vs Mosstusk Clans.*10–5.*Win$/)).toBeVisible();
    });
}
