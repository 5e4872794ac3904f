import {screen, waitFor} from '@testing-library/react-native';
import {createSeedGame} from 'dev/seed/games';
import {createSeedList} from 'dev/seed/lists';
import {pressControl, renderApp} from 'dev/testing/renderApp';
import {SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';
import {createTestPorts} from 'dev/testing/testPorts';

const {environment} = createTestPorts();
const listRecord = {
    id: environment.createId(),
    kind: 'list',
    body: createSeedList(SAMPLE_SNAPSHOT, environment, 'gloamtide-court'),
};

/** Launches the app twice, and returns a function that lists the rules keys read since the second launch began. */
async function relaunchWithRecords(records) {
    const ports = createTestPorts();
    await renderApp({ports, records});
    screen.unmount();
    const getItem = jest.spyOn(ports.storage, 'getItem');
    await renderApp({ports});
    return () => [...new Set(getItem.mock.calls.flat())].filter((key) => key.startsWith('rules'));
}

test('a launch reads no rules but the manifest', async () => {
    const listReadKeys = await relaunchWithRecords([listRecord]);

    expect(listReadKeys()).toEqual(['rulesManifest']);
});

test('a launch that resumes a game reads no rules but the manifest', async () => {
    const game = createSeedGame(SAMPLE_SNAPSHOT, environment, {round: 2, listRecord});

    const listReadKeys = await relaunchWithRecords([listRecord, {kind: 'game', body: game}]);

    expect(screen.getByRole('button', {name: 'End game'})).toBeOnTheScreen();
    expect(listReadKeys()).toEqual(['rulesManifest']);
});

test('the Rules tab reads every faction for the search index before a query is typed', async () => {
    const listReadKeys = await relaunchWithRecords([]);

    await pressControl('Rules', 'tab');

    const factionKeys = SAMPLE_SNAPSHOT.factions.map(({id}) => expect.stringContaining(id));
    await waitFor(() => expect(listReadKeys()).toEqual(expect.arrayContaining(factionKeys)));
});
