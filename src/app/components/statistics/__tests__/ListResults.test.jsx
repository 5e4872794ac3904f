import {screen} from '@testing-library/react-native';
import {createFakeEnvironment} from 'dev/environment.fake';
import {createSeedGame} from 'dev/seed/games';
import {createSeedList} from 'dev/seed/lists';
import {pressControl, renderApp} from 'dev/testing/renderApp';
import {SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';

const environment = createFakeEnvironment();
const listRecord = {
    id: environment.createId(),
    kind: 'list',
    body: createSeedList(SAMPLE_SNAPSHOT, environment, 'gloamtide-court', {name: 'Vigil'}),
};

function createGameRecord(result, options) {
    return {kind: 'game', body: {...createSeedGame(SAMPLE_SNAPSHOT, environment, options), result}};
}

const GAME_RECORDS = [
    createGameRecord('win', {listRecord}),
    createGameRecord('loss', {listRecord}),
    createGameRecord('loss'),
];

async function openList(gameRecords, isPremium) {
    await renderApp({isPremium, records: [listRecord, ...gameRecords]});
    await pressControl(/^Vigil/);
}

test('a list shows the record of its own games', async () => {
    await openList(GAME_RECORDS, true);

    expect(screen.getByLabelText('2 games played: 50% win rate, 1 win, 0 draws, 1 loss')).toBeOnTheScreen();
});

test('the record opens the statistics filtered by the list', async () => {
    await openList(GAME_RECORDS, true);

    await pressControl(/^2 games played/);

    expect(screen.getByLabelText(/^2 games: 50%/)).toBeOnTheScreen();
});

test('a free player sees a locked row without the win rate', async () => {
    await openList(GAME_RECORDS, false);

    expect(screen.getByText('See this list’s win rate')).toBeOnTheScreen();
    expect(screen.queryByText('50%')).toBeNull();
});

test('a list without games has no record', async () => {
    await openList([], true);

    expect(screen.queryByText('Record')).toBeNull();
});
