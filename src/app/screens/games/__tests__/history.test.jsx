import {screen} from '@testing-library/react-native';
import {finishGame} from 'core/games';
import {addPoints, applySteps, buildGame} from 'dev/testing/gameBuilders';
import {enterText, pressControl, renderApp} from 'dev/testing/renderApp';

const LEADING_GAME = applySteps(buildGame(), addPoints('me', 20), addPoints('opponent', 18));

describe('Game end', () => {
    async function openGameEnd() {
        const services = await renderApp({records: [{kind: 'game', body: LEADING_GAME}]});
        await pressControl('End game');
        return services;
    }

    test('saves an overridden result', async () => {
        await openGameEnd();

        await pressControl('Draw', 'radio');
        await pressControl('Save game');

        expect(screen.getByLabelText('Draw')).toBeOnTheScreen();
    });

    test('a concession decides the result', async () => {
        await openGameEnd();

        await pressControl(/^How it ended/);
        await pressControl('You conceded', 'radio');

        expect(screen.getByRole('heading', {name: 'Defeat'})).toBeOnTheScreen();
    });

    test('a game that stops early says in which round', async () => {
        await openGameEnd();

        expect(screen.getByText('Ended in round 1')).toBeOnTheScreen();
    });

    test('a note survives going back to the tracker', async () => {
        await openGameEnd();

        await enterText('Notes', 'Screen the flank');
        await pressControl('Back');
        await pressControl('End game');

        expect(screen.getByDisplayValue('Screen the flank')).toBeOnTheScreen();
    });

    test('a free player shares the report', async () => {
        const {shareSheet} = await openGameEnd();

        await pressControl('Share this game');

        expect(shareSheet.sharedItems[0].text).toMatch(/^Victory, 20–18\n/);
    });
});

describe('history', () => {
    async function openHistory() {
        const games = [
            applySteps(LEADING_GAME, [finishGame, {}]),
            applySteps({...LEADING_GAME, opponentName: 'Priya'}, [finishGame, {result: 'loss'}]),
        ];
        await renderApp({records: games.map((body) => ({kind: 'game', body}))});
        await pressControl('Games', 'tab');
    }

    function listShownOpponents() {
        return ['Robin', 'Priya'].filter((name) => screen.queryByRole('button', {name: new RegExp(`^vs .*${name}`)}));
    }

    test('a saved game opens read-only', async () => {
        await openHistory();

        await pressControl(/Robin/);

        expect(screen.getByRole('heading', {name: 'Victory'})).toBeOnTheScreen();
        expect(screen.queryByRole('button', {name: 'Save game'})).toBeNull();
    });

    test('a game is deleted after confirmation', async () => {
        await openHistory();

        await pressControl(/Robin/);
        await pressControl('Delete game');
        await pressControl('Delete this game');

        expect(listShownOpponents()).toEqual(['Priya']);
    });

    test('a misspelt search offers the nearest name', async () => {
        await openHistory();

        await pressControl('Search and filter');
        await enterText(/^Search opponents/, 'pryia');
        await pressControl('Search for Priya');

        expect(listShownOpponents()).toEqual(['Priya']);
    });

    test('a chip filters by result', async () => {
        await openHistory();

        await pressControl('Search and filter');
        await pressControl('Wins', 'checkbox');

        expect(listShownOpponents()).toEqual(['Robin']);
    });
});
