import {readFile} from 'node:fs/promises';
import {createFakeEnvironment} from '../../dev/environment.fake.js';
import {createSeedPastGames} from '../../dev/seed/statistics.js';
import {readSampleSnapshot} from '../../scripts/support/sampleSnapshot.js';
import {expect, tapControl, test} from '../support/app.js';

const pastGames = createSeedPastGames(readSampleSnapshot(), createFakeEnvironment());

async function openStatistics(page, launchApp, games) {
    await launchApp({isPremium: true, records: games.map((body) => ({kind: 'game', body}))});
    await page.context().setOffline(true);
    await tapControl(page, 'Games', 'tab');
    await tapControl(page, 'Statistics');
}

function findSection(page, title) {
    return page.getByRole('heading', {name: title, exact: true}).locator('../..');
}

test('acceptance check 11: two wins of three show 67% and one loss shows 0%', async ({page, launchApp}) => {
    await openStatistics(page, launchApp, pastGames);

    await expect(findSection(page, 'Playing as').getByRole('button')).toHaveText([
        ['Highbeacon Wardens', '2–0–1', '67%'].join(''),
        ['Gloamtide Court', '0–0–1', '0%'].join(''),
    ]);
});

test('the exported file is UTF-8 with a byte order mark, and a formula stays text', async ({page, launchApp}) => {
    await openStatistics(page, launchApp, [{...pastGames[0], opponentName: '=Zoë'}]);

    const [download] = await Promise.all([page.waitForEvent('download'), tapControl(page, 'Export games as CSV')]);

    expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFFDate,.*,"'=Zoë",/s);
});
