import {screen} from '@testing-library/react-native';
import {createFakeEnvironment} from 'dev/environment.fake';
import {createSeedLists} from 'dev/seed/lists';
import {buildChange} from 'dev/server/contract/syncUser';
import {createMemoryServer} from 'dev/server/memoryServer';
import {advanceTime, pressControl, renderApp} from 'dev/testing/renderApp';
import {SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';
import {createSignedInPorts, TEST_CREDENTIALS} from 'dev/testing/signedInPorts';

const [LIST] = createSeedLists(SAMPLE_SNAPSHOT, createFakeEnvironment());

let serverRecords;

beforeEach(async () => {
    const server = createMemoryServer();
    const ports = await createSignedInPorts(server);
    const winningChange = buildChange({body: {...LIST, name: 'Winner'}});
    serverRecords = server.findAccount(TEST_CREDENTIALS.email).records;
    serverRecords.applyChange(winningChange, null);
    serverRecords.applyChange(buildChange({id: winningChange.id, body: {...LIST, name: 'Loser'}}), null);
    await renderApp({ports});
});

test('Home marks the conflict copy only', () => {
    expect(screen.getAllByText('Other version')).toHaveLength(1);
});

test('Keep makes the copy an ordinary record', async () => {
    await pressControl(/^Loser/);

    await pressControl('Keep');
    await advanceTime(1000);

    expect(serverRecords.listRecords()).toMatchObject([
        {body: {name: 'Winner'}},
        {body: {name: 'Loser'}, conflictOf: null},
    ]);
});

test('Discard deletes only the copy', async () => {
    await pressControl(/^Loser/);

    await pressControl('Discard');
    await pressControl('Discard this version');
    await advanceTime(1000);

    expect(serverRecords.listRecords()).toMatchObject([{body: {name: 'Winner'}}, {deleted: true}]);
});
