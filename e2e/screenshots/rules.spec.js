import {captureScreen, expect, findText, tapControl, test} from '../support/app.js';

const RETIRED_BOOKMARK = {
    title: 'The Most Honourable Company of Retired Lamplighters (Scourge of Ghyran)',
    detail: 'Highbeacon Wardens',
    factionId: 'highbeacon-wardens',
    link: {type: 'warscroll', factionId: 'highbeacon-wardens', warscrollId: 'retired'},
};

async function scrollBy(page, distance) {
    await page.mouse.move(180, 400);
    await page.mouse.wheel(0, distance);
}

function enterQuery(page, query) {
    return page.getByRole('searchbox').fill(query);
}

test.beforeEach(async ({page, launchApp}) => {
    await launchApp({preferences: {bookmarks: [RETIRED_BOOKMARK]}});
    await tapControl(page, 'Rules', 'tab');
});

test('the Rules tab and its search', async ({page, context}) => {
    await captureScreen(page, 'rules');
    await enterQuery(page, 'wa');
    await expect(findText(page, 'Show all')).toBeVisible();
    await captureScreen(page, 'rules-search');
    await findText(page, 'Show all').click();
    await captureScreen(page, 'rules-search-group');
    await enterQuery(page, 'wandering omens');
    await tapControl(page, /^Wandering Omens/);
    await captureScreen(page, 'rules-search-lore');
    await tapControl(page, 'Close');
    await enterQuery(page, 'harpunerz');
    await captureScreen(page, 'rules-search-empty');
    await tapControl(page, 'Clear search');
    await context.setOffline(true);
    await tapControl(page, 'Death', 'checkbox');
    await captureScreen(page, 'rules-offline');
});

test('a faction', async ({page}) => {
    await tapControl(page, 'Highbeacon Wardens');
    await captureScreen(page, 'faction');
    await scrollBy(page, 700);
    await captureScreen(page, 'faction-scrolled');
    await scrollBy(page, -700);
    await tapControl(page, 'Lores', 'radio');
    await captureScreen(page, 'faction-lores');
    await tapControl(page, 'Army rules', 'radio');
    await captureScreen(page, 'faction-rules');
    await tapControl(page, 'Battle formations', 'checkbox');
    await captureScreen(page, 'faction-formations');
    await tapControl(page, 'Artefacts of Power', 'checkbox');
    await captureScreen(page, 'faction-enhancements');
    await tapControl(page, 'Regiments of Renown', 'checkbox');
    await tapControl(page, /^The Toll/);
    await captureScreen(page, 'faction-regiment-of-renown');
    await tapControl(page, 'Close');
    await tapControl(page, 'Search this army');
    await enterQuery(page, 'dawn');
    await captureScreen(page, 'faction-search');
    await tapControl(page, /^The Dawn Ride/);
    await captureScreen(page, 'faction-army-of-renown');
});

test('warscrolls', async ({page}) => {
    await tapControl(page, 'Gloamtide Court');
    await tapControl(page, /^Queen Maren/);
    await captureScreen(page, 'warscroll');
    await tapControl(page, 'Add to list');
    await captureScreen(page, 'warscroll-add-to-list');
    await tapControl(page, 'Close');
    await tapControl(page, /Crit \(Mortal\)/);
    await captureScreen(page, 'warscroll-weapon-abilities');
    await tapControl(page, 'Close');
    await expect(page.getByRole('dialog', {includeHidden: true})).toHaveCount(0);
    await scrollBy(page, 3000);
    await captureScreen(page, 'warscroll-scrolled');
    await page.getByRole('button', {name: /^Any /}).first().click();
    await captureScreen(page, 'warscroll-regiment-options');
    await tapControl(page, /^Barnacle Guard/);
    await captureScreen(page, 'warscroll-weapon-options');
});

test('bookmarks', async ({page}) => {
    await enterQuery(page, 'sunlens engine');
    await tapControl(page, /^Sunlens Engine, /);
    await tapControl(page, 'Add bookmark');
    await captureScreen(page, 'warscroll-bookmarked');
    await tapControl(page, 'Back');
    await tapControl(page, 'Bookmarks');
    await captureScreen(page, 'rules-bookmarks');
    await tapControl(page, /^The Most Honourable/);
    await captureScreen(page, 'warscroll-missing');
    await tapControl(page, 'Remove bookmark');
    await tapControl(page, 'Remove bookmark for Sunlens Engine');
    await captureScreen(page, 'rules-bookmarks-empty');
});

test('the references', async ({page}) => {
    await tapControl(page, 'Quick reference');
    await captureScreen(page, 'rules-quick-reference');
    await tapControl(page, /^Attack sequence/);
    await captureScreen(page, 'rules-topic');
    await tapControl(page, 'Close');
    await tapControl(page, 'Back');
    await tapControl(page, 'Plans and tactics');
    await captureScreen(page, 'rules-season');
    await tapControl(page, /^Guard the Baggage/);
    await captureScreen(page, 'rules-tactic-card');
    await tapControl(page, 'Close');
    await tapControl(page, /^Avalanche of Ash/);
    await captureScreen(page, 'rules-battleplan');
    await tapControl(page, 'Close');
    await tapControl(page, 'Back');
    await tapControl(page, 'Glossary');
    await captureScreen(page, 'rules-glossary');
});
