import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, enterText, pressControl, renderApp} from 'dev/testing/renderApp';
import {buildVanguard} from './support';

function renderLists(...names) {
    return renderApp({records: names.map((name) => ({kind: 'list', body: buildVanguard({name})}))});
}

function getListNames() {
    return screen
        .queryAllByLabelText(/ of 2000 points, Valid$/)
        .map(({props}) => props.accessibilityLabel.split(',')[0]);
}

async function openActions(name) {
    fireEvent(screen.getByLabelText(new RegExp(`^${name},`)), 'longPress');
    await advanceTime();
}

describe('the New list sheet', () => {
    beforeEach(async () => {
        await renderApp();
        await pressControl('Create your first list');
    });

    test('asks for a faction', async () => {
        await pressControl('Create list');

        expect(screen.getByText('Choose a faction')).toBeOnTheScreen();
    });

    test('keeps a typed name when it is closed and reopened', async () => {
        await enterText('Name', 'Vanguard');

        await pressControl('Close');
        await pressControl('Create your first list');

        expect(screen.getByDisplayValue('Vanguard')).toBeOnTheScreen();
    });

    test('creates a list with a custom limit', async () => {
        await pressControl('Highbeacon Wardens', 'radio');
        await pressControl('Custom', 'radio');
        await enterText('Points', '1,250');
        await pressControl('Done');

        await pressControl('Create list');

        expect(screen.getByLabelText(/^0 of 1250 points/)).toBeOnTheScreen();
    });
});

test('a search shows the matching lists', async () => {
    await renderLists('Vanguard', 'Reserve');

    await pressControl('Search lists');
    await enterText('Search name or faction', 'res');

    expect(getListNames()).toEqual(['Reserve']);
});

test('a search without results offers the nearest name', async () => {
    await renderLists('Vanguard', 'Reserve');
    await pressControl('Search lists');
    await enterText('Search name or faction', 'vangard');

    await pressControl('Did you mean Vanguard?');

    expect(getListNames()).toEqual(['Vanguard']);
});

test('lists can be sorted by name', async () => {
    await renderLists('Reserve', 'Vanguard', 'Ambush');

    await pressControl('Recent');
    await pressControl('Name', 'radio');

    expect(getListNames()).toEqual(['Ambush', 'Reserve', 'Vanguard']);
});

test('a long press offers to duplicate a list', async () => {
    await renderLists('Vanguard');

    await openActions('Vanguard');
    await pressControl('Duplicate');

    expect(getListNames()).toEqual(['Vanguard (copy)', 'Vanguard']);
});

test.each([
    ['Delete list', []],
    ['Keep list', ['Vanguard']],
])('answering a deletion with %s leaves %j', async (answer, expectedNames) => {
    await renderLists('Vanguard');
    await openActions('Vanguard');
    await pressControl('Delete');

    await pressControl(answer);

    expect(getListNames()).toEqual(expectedNames);
});

test('a search for a deleted last list does not hide the next new list', async () => {
    await renderLists('Vanguard');
    await pressControl('Search lists');
    await enterText('Search name or faction', 'vanguard');
    await openActions('Vanguard');
    await pressControl('Delete');
    await pressControl('Delete list');

    await pressControl('Create your first list');
    await pressControl('Mosstusk Clans', 'radio');
    await pressControl('Create list');
    await pressControl('Back');

    expect(screen.getByLabelText(/^Mosstusk Clans,/)).toBeOnTheScreen();
});

test('a list whose faction is gone is not said to have new points', async () => {
    await renderApp({records: [{kind: 'list', body: {...buildVanguard(), factionId: 'retired', armyId: 'retired'}}]});

    expect(screen.getByLabelText(/^Vanguard,.* points, No longer in data$/)).toBeOnTheScreen();
});
