import {screen} from '@testing-library/react-native';
import {createFakeEnvironment} from 'dev/environment.fake';
import {buildList} from 'dev/seed/buildList';
import {pressControl, renderApp} from 'dev/testing/renderApp';
import {getSampleRules} from 'dev/testing/sampleRules';

async function addYsoldeToList(definition) {
    const body = buildList(
        getSampleRules('highbeacon-wardens'),
        {name: 'Vanguard', ...definition},
        createFakeEnvironment(),
    );
    await renderApp({records: [{kind: 'list', body}]});
    await pressControl('Rules', 'tab');
    await pressControl('Highbeacon Wardens');
    await pressControl(/^Ysolde Varr/);
    await pressControl('Add to list');
    await pressControl(/^Vanguard,/);
}

test('a saved list receives the unit unassigned', async () => {
    await addYsoldeToList({});

    await pressControl('Open');

    expect(screen.getByText('No regiment for Ysolde Varr, the Last Light')).toBeOnTheScreen();
});

test('a list that has the unique unit refuses it', async () => {
    await addYsoldeToList({regiments: [['ysolde-varr']]});

    expect(screen.getByText(/is unique and already in this list$/)).toBeOnTheScreen();
});

test('an Army of Renown that lacks the unit refuses it', async () => {
    await addYsoldeToList({armyId: 'the-dawn-ride'});

    expect(screen.getByText(/^The Dawn Ride can’t field Ysolde Varr/)).toBeOnTheScreen();
});
