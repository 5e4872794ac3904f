import {screen} from '@testing-library/react-native';
import {createFakeEnvironment} from 'dev/environment.fake';
import {buildList} from 'dev/seed/buildList';
import {buildItemRecord} from 'dev/testing/collectionItems';
import {pressControl, renderApp} from 'dev/testing/renderApp';
import {getSampleRules} from 'dev/testing/sampleRules';

const LIST = buildList(
    getSampleRules('highbeacon-wardens'),
    {name: 'Patrol', regiments: [['beacon-marshal', {warscrollId: 'beacon-spears', size: 20}]]},
    createFakeEnvironment(),
);

async function openList({isPremium = true, itemRecords = [buildItemRecord({stage: 'battleReady'})]} = {}) {
    await renderApp({isPremium, records: [{kind: 'list', body: LIST}, ...itemRecords]});
    await pressControl(/^Patrol/);
}

test('the Owned filter leaves the owned units, with their counts', async () => {
    await openList();
    await pressControl(/^Add auxiliary unit/);

    await pressControl('Owned', 'checkbox');

    expect(screen.getByText('Own 10')).toBeOnTheScreen();
    expect(screen.getAllByHintText('Opens its rules')).toHaveLength(1);
});

test('adding the missing models completes the list', async () => {
    await openList();
    await pressControl(/10 of 21 battle-ready · 11 missing/);

    await pressControl('Add missing to collection');

    expect(screen.getByText('10 of 21 battle-ready')).toBeOnTheScreen();
});

test('Undo removes the added models', async () => {
    await openList();
    await pressControl(/^Collection/);
    await pressControl('Add missing to collection');

    await pressControl('Undo');

    expect(screen.getByText(/11 missing/)).toBeOnTheScreen();
});

test('without premium, adding the missing models opens the paywall', async () => {
    await openList({isPremium: false});
    await pressControl(/^Collection/);

    await pressControl('Add missing to collection');

    expect(screen.getByRole('heading', {name: 'Warhost Premium'})).toBeOnTheScreen();
});

test('without premium or items, the row opens the paywall', async () => {
    await openList({isPremium: false, itemRecords: []});

    await pressControl(/^Collection/);

    expect(screen.getByRole('heading', {name: 'Warhost Premium'})).toBeOnTheScreen();
});
