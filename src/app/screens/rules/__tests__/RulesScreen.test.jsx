import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, enterText, pressControl, renderApp} from 'dev/testing/renderApp';
import {createTestPorts} from 'dev/testing/testPorts';

const SEARCH_LABEL = 'Search warscrolls and rules';

async function searchFor(query) {
    await renderApp();
    await pressControl('Rules', 'tab');
    await enterText(SEARCH_LABEL, query);
}

test('an alliance chip hides the other factions', async () => {
    await searchFor('');

    await pressControl('Death', 'checkbox');

    expect(screen.getByRole('button', {name: 'Gloamtide Court'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Mosstusk Clans'})).toBeNull();
});

test.each([
    ['Barnacle Guard', 'Encrusted Poleaxe'],
    ['The Dawn Ride', /^Army of Renown · 6 units/],
    ['The Toll Takers', 'Barkhide Maulers'],
    ['Razor Shells', /unmodified save roll/],
    ['Lore of the Lens', 'Guiding Gleam'],
    ['Mirrored Aegis', /This unit has/],
    ['Banishment', /beat on 2D6/],
    ['Attack sequence', 'Wound roll'],
    ['Rally', '1 CP'],
    ['Avalanche of Ash', 'Hold 2 or more'],
    ['Guard the Baggage', 'Circle the Wagons'],
])('the result for %s opens its content', async (title, expectedText) => {
    await searchFor(title);

    await pressControl(new RegExp(`^${title}, `));

    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
});

test('Show all leaves one group', async () => {
    await searchFor('wa');
    expect(screen.getByRole('heading', {name: 'Armies'})).toBeOnTheScreen();

    fireEvent.press(screen.getAllByText('Show all')[0]);
    await advanceTime();

    expect(screen.queryByRole('heading', {name: 'Armies'})).toBeNull();
});

test('a query without results offers the nearest match', async () => {
    await searchFor('harpunerz');

    await pressControl('Search for Gallows Harpooners');

    expect(screen.getByRole('button', {name: /^Gallows Harpooners, /})).toBeOnTheScreen();
});

test('an alliance without results offers every alliance', async () => {
    await searchFor('barnacle');
    await pressControl('Order', 'checkbox');

    await pressControl('Search every alliance');

    expect(screen.getByRole('button', {name: /^Barnacle Guard, /})).toBeOnTheScreen();
});

test('Retry builds the index after a failed read', async () => {
    const ports = createTestPorts();
    await renderApp({ports});
    jest.spyOn(ports.storage, 'getItem').mockRejectedValueOnce(new Error('read failed'));
    await pressControl('Rules', 'tab');
    await enterText(SEARCH_LABEL, 'barnacle');

    await pressControl('Retry');

    expect(screen.getByRole('button', {name: /^Barnacle Guard, /})).toBeOnTheScreen();
});

test('the glossary lists a matching term before explanations that mention it', async () => {
    await searchFor('');
    await pressControl('Glossary');

    await enterText('Search the glossary', 'wizard');

    expect(screen.getAllByRole('heading')[1]).toHaveTextContent('Wizard');
});

test('a season chip shows that season’s battleplans', async () => {
    await searchFor('');
    await pressControl('Plans and tactics');

    await pressControl('2024-25', 'checkbox');

    expect(screen.getByText('Border War')).toBeOnTheScreen();
});

test('a battleplan counts only the objectives that exist at the same time', async () => {
    await searchFor('the vice');

    await pressControl(/^The Vice, /);

    expect(screen.getByText('Battleplan · 2024-25 · 1–4 objectives')).toBeOnTheScreen();
});

test('a double tap on a faction opens one screen', async () => {
    await searchFor('');
    const button = screen.getByRole('button', {name: 'Gloamtide Court'});

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();
    await pressControl('Back');

    expect(screen.getByLabelText(SEARCH_LABEL)).toBeOnTheScreen();
});
