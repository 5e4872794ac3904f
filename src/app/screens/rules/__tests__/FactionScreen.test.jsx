import {screen} from '@testing-library/react-native';
import {enterText, pressControl, renderApp} from 'dev/testing/renderApp';

beforeEach(async () => {
    await renderApp();
    await pressControl('Rules', 'tab');
    await pressControl('Highbeacon Wardens');
});

test('marks a Legends unit beside its points and characteristics', async () => {
    await pressControl('Infantry', 'checkbox');

    expect(screen.getByLabelText(/^Old Watch Veterans, 140 pts · 10 models, Legends, Move 4"/)).toBeOnTheScreen();
});

test.each([
    ['Army rules', 'Shieldwall Garrison'],
    ['Lores', 'Guiding Gleam'],
])('the view %s shows %s', async (view, expectedHeading) => {
    await pressControl(view, 'radio');

    expect(screen.getByRole('heading', {name: expectedHeading})).toBeOnTheScreen();
});

test('a search covers every view', async () => {
    await pressControl('Search this army');

    await enterText('Search by name or keyword', 'dawn');

    expect(screen.getByText('Marshal on Dawnwing')).toBeOnTheScreen();
    expect(screen.getByText('Bottled Dawn')).toBeOnTheScreen();
    expect(screen.queryByText('Lampwright')).toBeNull();
});

test('a warscroll opened from an Army of Renown has that army’s points', async () => {
    await pressControl('Army rules', 'radio');
    await pressControl('Armies of Renown', 'checkbox');
    await pressControl(/^The Dawn Ride/);
    await pressControl('Cavalry', 'checkbox');

    await pressControl(/^Lantern Knights/);

    expect(screen.getByText('10 models · 440 pts')).toBeOnTheScreen();
});
