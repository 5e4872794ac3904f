import {createFakeEnvironment} from '../../dev/environment.fake.js';
import {createSeedList} from '../../dev/seed/lists.js';
import {readSampleSnapshot} from '../../scripts/support/sampleSnapshot.js';
import {expect, findText, tapControl, test} from '../support/app.js';

async function typeValues(page, valuesByStepperName) {
    for (const [stepperName, value] of Object.entries(valuesByStepperName)) {
        await tapControl(page, new RegExp(`^${stepperName}:`));
        await page.getByRole('textbox').fill(value);
        await tapControl(page, 'Done');
    }
}

function findFigure(page, name) {
    return page.getByRole('group', {name, exact: true});
}

test('acceptance check 7: 10 attacks, 3+, 4+, rend 1, damage 1 against a 4+ save show 2.22', async ({
    page,
    launchApp,
}) => {
    await launchApp();
    await tapControl(page, 'Calculator', 'tab');
    await typeValues(page, {Attacks: '2d6', Hit: '4', Wound: '2', Rend: '0', Damage: 'D3'});
    await tapControl(page, 'Decrease Target save');
    await expect(findFigure(page, '1.94 mean damage')).toBeVisible();

    await typeValues(page, {Attacks: '10', Hit: '3', Wound: '4', Rend: '1', Damage: '1'});
    await tapControl(page, 'Increase Target save');

    await expect(findFigure(page, '2.22 mean damage')).toBeVisible();
});

test('a touch on the chart gives the chance of at least that damage', async ({page, launchApp}) => {
    await launchApp();
    await tapControl(page, 'Calculator', 'tab');
    const chart = page.getByRole('slider', {name: 'Damage distribution'});
    const {width} = await chart.boundingBox();

    // The third of eight bars.
    await chart.click({position: {x: (2.5 * width) / 8, y: 60}});

    await expect(findText(page, '69% chance of at least 2 damage')).toBeVisible();
});

test('a matchup cell opens the calculator on the same odds', async ({page, launchApp}) => {
    const list = createSeedList(readSampleSnapshot(), createFakeEnvironment(), 'highbeacon-wardens');
    await launchApp({records: [{kind: 'list', body: list}]});
    await tapControl(page, 'Calculator', 'tab');
    await tapControl(page, /^Matchups/);
    await tapControl(page, 'Choose their list');
    await tapControl(page, new RegExp(`^${list.name}`));
    const cell = page.getByRole('button', {name: /^Bastion Guard against Lantern Knights/});
    const destroyText = (await cell.getAttribute('aria-label')).split(', ').at(-1);

    await cell.click();

    await expect(findFigure(page, destroyText)).toBeVisible();
});
