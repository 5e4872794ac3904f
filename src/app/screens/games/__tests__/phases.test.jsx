import {screen} from '@testing-library/react-native';
import {buildGameWithLists} from 'dev/testing/companionBuilders';
import {applySteps, buildGame, startRound} from 'dev/testing/gameBuilders';
import {pressControl, renderApp} from 'dev/testing/renderApp';

const GAME_ID = 'game-1';
const seasonGame = applySteps(buildGame({seasonId: '2026-27'}), startRound(1, 'me'));

function renderPhases(game, phase, otherRecords = []) {
    const position = {round: 1, firstSide: 'me', turnSide: 'me', phase};
    return renderApp({
        records: [{id: GAME_ID, kind: 'game', body: game}, ...otherRecords],
        preferences: {trackerPositions: [{gameId: GAME_ID, viewName: 'phases', position}]},
    });
}

test('a ticked command collapses, and the banner shows the points left', async () => {
    await renderPhases(seasonGame, 'hero');

    await pressControl('Rally', 'checkbox');

    expect(screen.getByText('Used this phase')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /^Your score: 0 · 3 CP/})).toBeOnTheScreen();
});

test('a command warns when the side lacks its points', async () => {
    await renderPhases(buildGame(), 'hero');

    expect(screen.getByText(/^Not enough command points/)).toBeOnTheScreen();
});

test('a hidden ability can be unhidden', async () => {
    await renderPhases(seasonGame, 'hero');
    await pressControl('Hide Rally');
    expect(screen.queryByText('Rally')).toBeNull();

    await pressControl('Show 1');
    await pressControl('Unhide Rally');

    expect(screen.getByRole('checkbox', {name: 'Rally'})).toBeOnTheScreen();
});

test('the opponent’s abilities replace the player’s', async () => {
    await renderPhases(buildGameWithLists(), 'end');

    await pressControl('Show their abilities');

    expect(screen.getByText('Bank the Fires')).toBeOnTheScreen();
    expect(screen.queryByText('Pass the Flame')).toBeNull();
});

test('in open play the player switches the turn', async () => {
    await renderPhases(buildGame(), 'hero');

    await pressControl('Their turn');

    expect(screen.getByText('Magical Intervention')).toBeOnTheScreen();
});

test('in season play the last phase leads into scoring', async () => {
    await renderPhases(seasonGame, 'combat');

    await pressControl('Next phase');
    await pressControl('End your turn');
    await pressControl(/^End turn/);

    expect(screen.getByText('Start of their turn')).toBeOnTheScreen();
});

test('a list chosen during the game adds its abilities', async () => {
    await renderPhases(buildGame(), 'end', [{kind: 'list', body: buildGameWithLists().myList}]);

    await pressControl('Choose a list');
    await pressControl('Use a saved list');
    await pressControl(/^The Long Vigil/);

    expect(screen.getByText('Pass the Flame')).toBeOnTheScreen();
});
