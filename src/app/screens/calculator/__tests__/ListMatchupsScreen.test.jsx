import {screen} from '@testing-library/react-native';
import {createFakeEnvironment} from 'dev/environment.fake';
import {buildList} from 'dev/seed/buildList';
import {pressControl, renderApp} from 'dev/testing/renderApp';
import {getSampleRules} from 'dev/testing/sampleRules';

const KNIGHTS_CELL = /^Lantern Knights against Slagborn Brutes/;

function createListRecord(name, factionId, auxiliaries) {
    return {kind: 'list', body: buildList(getSampleRules(factionId), {name, auxiliaries}, createFakeEnvironment())};
}

async function openMatchups(records) {
    await renderApp({records});
    await pressControl('Calculator', 'tab');
    await pressControl(/^Matchups/);
}

async function openGrid() {
    await openMatchups([
        createListRecord('Riders', 'highbeacon-wardens', ['lantern-knights', 'beacon-spears', 'beacon-spears']),
        createListRecord('Raiders', 'cinderpact-reavers', ['slagborn-brutes', 'pitch-hurler']),
    ]);
    await pressControl(/^Your list:/);
    await pressControl(/^Riders/);
    await pressControl('Choose their list');
    await pressControl(/^Raiders/);
}

function readKnightsCell() {
    const [, meanDamage, destroyChance] = screen
        .getByRole('button', {name: KNIGHTS_CELL})
        .props.accessibilityLabel.match(/: (.+) mean damage, (.+) to destroy/);
    return {meanDamage: Number(meanDamage), destroyChance};
}

test('without lists, the screen says what to do', async () => {
    await openMatchups([]);

    expect(screen.getByRole('button', {name: 'Go to Lists'})).toBeOnTheScreen();
});

test('the grid has one cell for each pair of distinct units', async () => {
    await openGrid();

    expect(screen.getAllByRole('button', {name: / against .+ mean damage/})).toHaveLength(4);
});

test('the direction can be reversed', async () => {
    await openGrid();

    await pressControl('They attack', 'radio');

    expect(screen.getByRole('button', {name: /^Slagborn Brutes against Lantern Knights/})).toBeOnTheScreen();
});

test('charging raises the damage of a Charge weapon', async () => {
    await openGrid();
    const {meanDamage} = readKnightsCell();

    await pressControl('Charged', 'checkbox');

    expect(readKnightsCell().meanDamage).toBeGreaterThan(meanDamage);
});

test('an army without ranged weapons gets a notice', async () => {
    await openGrid();

    await pressControl('Shooting', 'radio');

    expect(screen.getByText('No attacking unit has a ranged weapon')).toBeOnTheScreen();
});

test('a cell opens the calculator on the same odds', async () => {
    await openGrid();
    await pressControl('Charged', 'checkbox');
    const {destroyChance} = readKnightsCell();

    await pressControl(KNIGHTS_CELL);

    expect(screen.getByLabelText(`${destroyChance} to destroy`)).toBeOnTheScreen();
});
