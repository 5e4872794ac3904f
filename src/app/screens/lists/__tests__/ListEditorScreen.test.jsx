import {act, fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, enterText, pressControl} from 'dev/testing/renderApp';
import {buildVanguard, LIST_ID, openEditor} from './support';

function getPointsBarLabel() {
    return screen.getByLabelText(/^\d+ of \d+ points, /).props.accessibilityLabel;
}

async function editOnAnotherDevice(services, updateBody) {
    await act(() => services.records.activeStore.getValue().editRecord(LIST_ID, updateBody));
    await advanceTime();
}

test('an empty list shows the control that adds a regiment', async () => {
    await openEditor(buildVanguard({regiments: []}));

    await pressControl('Add regiment');

    expect(screen.getByLabelText('Add Beacon Marshal')).toBeOnTheScreen();
});

test('two taps before a render add a unique unit once', async () => {
    await openEditor(buildVanguard({regiments: []}));
    await pressControl(/^Add auxiliary unit/);
    await enterText('Search name or keyword', 'warmaster');

    const addButton = screen.getByLabelText(/^Add Ysolde/);
    fireEvent.press(addButton);
    fireEvent.press(addButton);
    await pressControl('Done');

    expect(getPointsBarLabel()).toMatch(/^290 of/);
});

test('reinforcing a unit doubles its points', async () => {
    await openEditor();

    await pressControl(/^Beacon Spears,/);
    await pressControl(/^Reinforced/, 'switch');
    await pressControl('Done');

    expect(screen.getByLabelText('Beacon Spears, 20 models, 220 points, Reinforced')).toBeOnTheScreen();
});

test('an enhancement can be chosen from the sheet that shows its rules', async () => {
    await openEditor();
    await pressControl(/^Beacon Marshal,/);

    await pressControl('Rules of Mirrored Aegis');
    await pressControl('Choose this');
    await pressControl('Done');

    expect(screen.getByLabelText('Beacon Marshal, 1 model, 140 points, General, Mirrored Aegis')).toBeOnTheScreen();
});

test('a weapon option appears on its unit’s row', async () => {
    await openEditor();

    await pressControl(/^Bastion Guard,/);
    await pressControl('Increase Gatebreaker Hammer');
    await pressControl('Done');

    expect(screen.getByText('1 × Gatebreaker Hammer')).toBeOnTheScreen();
});

test('a unit’s options open its warscroll', async () => {
    await openEditor();

    await pressControl(/^Beacon Spears,/);
    await pressControl('Warscroll');

    expect(screen.getByLabelText('Use in calculator')).toBeOnTheScreen();
});

describe('after removing a leader', () => {
    async function removeLeader() {
        const services = await openEditor();
        await pressControl(/^Beacon Marshal,/);
        await pressControl('Remove Beacon Marshal');
        return services;
    }

    test('Undo restores the regiment', async () => {
        await removeLeader();

        await pressControl('Undo');

        expect(getPointsBarLabel()).toBe('420 of 2000 points, 1 drop, Valid');
    });

    test('Undo does not discard an edit that arrived since', async () => {
        await editOnAnotherDevice(await removeLeader(), (list) => ({...list, pointsLimit: 1000}));

        await pressControl('Undo');

        expect(getPointsBarLabel()).toMatch(/^300 of 1000 points/);
    });
});

test('a unit’s sheet closes when another device removes the unit', async () => {
    const services = await openEditor();
    await pressControl(/^Beacon Spears,/);

    await editOnAnotherDevice(services, (list) => ({...list, units: []}));

    expect(screen.getByText('Start with a regiment')).toBeOnTheScreen();
});

test('a violation leads to the move that fixes it', async () => {
    await openEditor(buildVanguard({regiments: [['beacon-marshal', 'lampwright']]}));

    await pressControl('Move');
    await pressControl(/^Lead a new regiment/);

    expect(getPointsBarLabel()).toBe('240 of 2000 points, 2 drops, Valid');
});

test.each([
    ['Apply', '1 drop'],
    ['Cancel', '2 drops'],
])('answering an arrangement’s preview with %s leaves %s', async (answer, expectedDrops) => {
    await openEditor(buildVanguard({auxiliaries: ['lantern-knights']}));
    await pressControl('List actions');
    await pressControl(/^Arrange regiments/);

    await pressControl(answer);

    expect(getPointsBarLabel()).toBe(`630 of 2000 points, ${expectedDrops}, Valid`);
});

test('a hired Regiment of Renown adds its points and a drop', async () => {
    await openEditor();

    await pressControl(/^Hire a regiment/);
    await pressControl('Add The Toll Takers');

    expect(getPointsBarLabel()).toBe('760 of 2000 points, 2 drops, Valid');
});

describe('changing faction', () => {
    beforeEach(async () => {
        await openEditor();
        await pressControl('List actions');
        await pressControl(/^List settings/);
        await pressControl(/^Faction and army/);
        await pressControl('Mosstusk Clans', 'radio');
    });

    test('keeps the units, marked', async () => {
        await pressControl('Change army');

        expect(screen.getAllByText('Not in this army')).toHaveLength(3);
    });

    test('removes the units on request', async () => {
        await pressControl(/^Remove what doesn’t fit/, 'switch');
        await pressControl('Change army');

        expect(getPointsBarLabel()).toMatch(/^0 of/);
    });
});

test('a list whose faction is gone still shows its units and total', async () => {
    await openEditor({...buildVanguard(), factionId: 'retired', armyId: 'retired'});

    expect(getPointsBarLabel()).toBe('420 of 2000 points, 1 drop, No longer in data');
    expect(screen.getByLabelText(/^Bastion Guard, 5 models, 190 points, No longer in data/)).toBeOnTheScreen();
});

test('a list whose faction is gone still shows its army options', async () => {
    await openEditor({...buildVanguard({optionIds: ['sallying-host']}), factionId: 'retired', armyId: 'retired'});

    expect(screen.getByText('Sallying Host')).toBeOnTheScreen();
});

test('keeping a list whose faction is gone clears its review notice', async () => {
    await openEditor({...buildVanguard(), factionId: 'retired', armyId: 'retired'});

    await pressControl('Review');
    await pressControl('Keep as it is');

    expect(screen.queryByText('New rules data changed this list')).toBeNull();
});

test('the army options lead on to a hero’s enhancements', async () => {
    await openEditor();

    await pressControl(/^Formation:/);
    await pressControl('Enhancements');

    expect(screen.getByLabelText('Rules of Mirrored Aegis')).toBeOnTheScreen();
});
