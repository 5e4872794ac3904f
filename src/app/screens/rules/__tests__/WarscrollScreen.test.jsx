import {act, fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, pressControl, renderApp} from 'dev/testing/renderApp';
import {SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';
import {createTestPorts} from 'dev/testing/testPorts';

const SNAPSHOT_WITHOUT_FACTION = {
    ...SAMPLE_SNAPSHOT,
    version: 'reduced',
    factions: SAMPLE_SNAPSHOT.factions.filter(({id}) => id !== 'gloamtide-court'),
};

async function openWarscroll(ports) {
    const services = await renderApp({ports});
    await pressControl('Rules', 'tab');
    await pressControl('Gloamtide Court');
    await pressControl(/^Queen Maren/);
    return services;
}

async function openBookmarks(options) {
    await renderApp(options);
    await pressControl('Rules', 'tab');
    await pressControl('Bookmarks');
}

function buildBookmark(link) {
    return {title: 'Saved page', detail: 'Gloamtide Court', factionId: link.factionId, link};
}

test.each([
    ['weapon', /^Sceptre of Black Coral/, /no wound roll/],
    ['keyword without a rule', 'Death', /no rule of its own/],
    ['regiment option', 'Any Gloamtide Court', 'Drowned Crew'],
])('a tap on a %s explains it', async (_, controlName, expectedText) => {
    await openWarscroll();

    await pressControl(controlName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Retry explains a keyword after a failed read of the glossary', async () => {
    const services = await openWarscroll();
    jest.spyOn(services.rules, 'loadSnapshot').mockRejectedValueOnce(new Error('read failed'));
    await pressControl('Death');

    await pressControl('Retry');

    expect(screen.getByText(/no rule of its own/)).toBeOnTheScreen();
});

test('Use in calculator makes the unit the attacker', async () => {
    await openWarscroll();

    await pressControl('Use in calculator');

    expect(screen.getAllByText(/Sceptre of Black Coral/)[0]).toBeOnTheScreen();
    expect(screen.getAllByText(/mean damage/i)[0]).toBeOnTheScreen();
});

test('Add to list starts a new list with the unit', async () => {
    await openWarscroll();
    await pressControl('Add to list');

    fireEvent.press(screen.getByText('New list'));
    await advanceTime();

    expect(screen.getByText('Queen Maren, the Twice-Drowned')).toBeOnTheScreen();
    expect(screen.queryByText('Use in calculator')).toBeNull();
});

test('a bookmark survives a relaunch', async () => {
    const ports = createTestPorts();
    await openWarscroll(ports);
    await pressControl('Add bookmark');
    screen.unmount();

    await openBookmarks({ports});
    await pressControl(/^Queen Maren/);

    expect(screen.getByText('Sceptre of Black Coral')).toBeOnTheScreen();
});

test('Undo restores a removed bookmark', async () => {
    await openBookmarks({preferences: {bookmarks: [buildBookmark({type: 'faction', factionId: 'gloamtide-court'})]}});
    await pressControl('Remove bookmark for Saved page');
    expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();

    await pressControl('Undo');

    expect(screen.getByText('Saved page')).toBeOnTheScreen();
});

test.each([
    {type: 'warscroll', factionId: 'gloamtide-court', warscrollId: 'removed'},
    {type: 'faction', factionId: 'gloamtide-court', armyId: 'removed'},
    {type: 'faction', factionId: 'removed'},
])('a bookmark of the missing page %j can be removed from that page', async (link) => {
    await openBookmarks({preferences: {bookmarks: [buildBookmark(link)]}});
    await pressControl(/^Saved page/);

    await pressControl('Remove bookmark');

    expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
});

test('an open warscroll reports that an update removed it', async () => {
    const ports = createTestPorts(async (config) => ({
        status: 200,
        data: SNAPSHOT_WITHOUT_FACTION,
        headers: {},
        config,
    }));
    ports.connectivity.setOnline(false);
    await openWarscroll(ports);

    act(() => ports.connectivity.setOnline(true));
    await advanceTime();

    expect(screen.getByText('No longer in data')).toBeOnTheScreen();
});
