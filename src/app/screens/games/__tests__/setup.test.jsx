import {act, fireEvent, screen, within} from '@testing-library/react-native';
import times from 'lodash/times.js';
import {createFakeEnvironment} from 'dev/environment.fake';
import {createSeedList} from 'dev/seed/lists';
import {addPoints, applySteps, buildGame} from 'dev/testing/gameBuilders';
import {advanceTime, enterText, pressControl, renderApp} from 'dev/testing/renderApp';
import {SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';

const LIST = createSeedList(SAMPLE_SNAPSHOT, createFakeEnvironment(), 'gloamtide-court');

async function openForm(controlName, options) {
    const {records} = await renderApp(options);
    await pressControl('Games', 'tab');
    await pressControl(controlName);
    return {readSavedGame: () => records.activeStore.getValue().getSummaries('game')[0]};
}

async function chooseFaction(fieldLabel, name) {
    fireEvent.press(within(screen.getByLabelText(fieldLabel)).getByRole('radio', {name}));
    await advanceTime();
}

async function chooseBothFactions() {
    await chooseFaction('Your faction', 'Mosstusk Clans');
    await chooseFaction('Opponent’s faction', 'Gloamtide Court');
}

describe('New game', () => {
    test('two factions start five rounds of open play', async () => {
        const {readSavedGame} = await openForm('Start a game');

        await chooseBothFactions();
        await pressControl('Start game');

        expect(readSavedGame()).toMatchObject({myFaction: 'Mosstusk Clans', rounds: 5, seasonId: null});
    });

    test('a double tap starts one game', async () => {
        await openForm('Start a game');
        await chooseBothFactions();
        const startButton = screen.getByRole('button', {name: 'Start game'});

        act(() => times(2, () => fireEvent.press(startButton)));
        await advanceTime();
        await pressControl('Leave the tracker');

        expect(screen.getAllByRole('button', {name: /vs Gloamtide Court/})).toHaveLength(1);
    });

    test('Play on a list chooses that list', async () => {
        await renderApp({records: [{kind: 'list', body: LIST}]});

        await pressControl(new RegExp(LIST.name));
        await pressControl('Play');

        expect(screen.getByRole('button', {name: `Your list · optional: ${LIST.name}`})).toBeOnTheScreen();
    });

    test('a saved list for the opponent chooses their faction', async () => {
        await openForm('Start a game', {records: [{kind: 'list', body: LIST}]});

        await pressControl(/^Their list/);
        await pressControl('Use a saved list');
        await pressControl(new RegExp(LIST.name));

        expect(
            within(screen.getByLabelText('Opponent’s faction')).getByRole('radio', {name: 'Gloamtide Court'}),
        ).toBeChecked();
    });

    test('a missing faction is named', async () => {
        await openForm('Start a game');

        await chooseFaction('Your faction', 'Mosstusk Clans');
        await pressControl('Start game');

        expect(screen.getByText('Add your opponent’s faction first')).toBeOnTheScreen();
    });

    test('season play is remembered', async () => {
        await openForm('Start a game');

        await pressControl('Season play', 'radio');
        await pressControl('Close');
        await pressControl('Start a game');

        expect(screen.getByRole('radio', {name: 'Season play'})).toBeChecked();
    });

    test('a list fills in the faction and the cards', async () => {
        const records = [{id: 'list-1', kind: 'list', body: LIST}];
        const {readSavedGame} = await openForm('Start a game', {records, preferences: {prefersSeasonPlay: true}});

        await pressControl(/^Your list/);
        await pressControl(new RegExp(LIST.name));
        await chooseFaction('Opponent’s faction', 'Mosstusk Clans');
        await pressControl('Start game');

        expect(readSavedGame()).toMatchObject({listId: 'list-1', myFactionId: 'gloamtide-court'});
        expect(
            readSavedGame()
                .me.cards.map(({id}) => id)
                .sort(),
        ).toEqual([...LIST.battleTacticCardIds].sort());
    });

    test('the unspent points bonus does not change the points shown for the list', async () => {
        await openForm('Start a game', {records: [{kind: 'list', body: LIST}], preferences: {prefersSeasonPlay: true}});
        await pressControl(/^Your list/);
        await pressControl(new RegExp(LIST.name));
        const pointsText = screen.getByText(/^\d+ pts$/).props.children;

        await pressControl(/^Your army/);
        await pressControl(/points unspent/, 'switch');
        await pressControl('Done');

        expect(screen.getByText(pointsText)).toBeOnTheScreen();
    });

    test('the dice pick a battleplan of the season', async () => {
        const {readSavedGame} = await openForm('Start a game', {preferences: {prefersSeasonPlay: true}});

        await chooseBothFactions();
        await pressControl('Pick a battleplan at random');
        await pressControl('Start game');

        expect(SAMPLE_SNAPSHOT.seasons[0].battleplans.map(({id}) => id)).toContain(readSavedGame().battleplanId);
    });

    test('a recent opponent is one tap', async () => {
        await openForm('New game', {records: [{kind: 'game', body: buildGame({status: 'finished', result: 'draw'})}]});

        await pressControl('Robin');

        expect(screen.getByDisplayValue('Robin')).toBeOnTheScreen();
    });

    test('closing with typed text asks first', async () => {
        await openForm('Start a game');

        await enterText('Opponent', 'Sam');
        await pressControl('Close');

        expect(screen.getByText('Discard this game?')).toBeOnTheScreen();
    });
});

test('Edit set-up changes the rounds and keeps the points', async () => {
    await renderApp({records: [{kind: 'game', body: applySteps(buildGame(), addPoints('me', 3))}]});

    await pressControl('Round 1 of 5');
    await pressControl(/^Edit set-up/);
    await pressControl('3', 'radio');
    await pressControl('Back to the game');

    expect(screen.getByRole('button', {name: 'Round 1 of 3'})).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Your score: 3'})).toBeOnTheScreen();
});

describe('importing their list', () => {
    async function importList() {
        await pressControl(/^Their list/);
        await pressControl(/^Paste text/);
        await enterText('List text', 'Mosstusk Clans\nTusk Chief (130 points)');
        await pressControl('Preview import');
        await pressControl('Use as opponent’s list');
    }

    function getOpponentFactionTile() {
        return within(screen.getByLabelText('Opponent’s faction')).getByRole('radio', {name: 'Mosstusk Clans'});
    }

    test('returns to New game with their faction, and keeps what was typed', async () => {
        await openForm('Start a game', {isPremium: true});
        await enterText('Opponent', 'Sam');

        await importList();

        expect(getOpponentFactionTile()).toBeChecked();
        expect(screen.getByDisplayValue('Sam')).toBeOnTheScreen();
    });

    test('returns to Edit set-up with their faction', async () => {
        await renderApp({records: [{kind: 'game', body: buildGame()}], isPremium: true});
        await pressControl('Round 1 of 5');
        await pressControl(/^Edit set-up/);

        await importList();

        expect(getOpponentFactionTile()).toBeChecked();
    });
});

describe('Add a past game', () => {
    async function enterGame(myScoreText) {
        await chooseBothFactions();
        await enterText('Your score', myScoreText);
        await enterText('Their score', '55');
    }

    test('puts the game in the history on its date', async () => {
        await openForm('Add a past game');

        await enterGame('41');
        await pressControl(/^Date played/);
        await pressControl('Previous month');
        await pressControl(/^15 /, 'radio');
        await pressControl('Save game');

        expect(screen.getByRole('button', {name: /vs Gloamtide Court.*41–55 · 15 /})).toBeOnTheScreen();
    });

    test('a list does not replace the chosen season', async () => {
        await openForm('Add a past game', {records: [{kind: 'list', body: LIST}]});
        await pressControl(/^Season/);
        await pressControl(/2024-25/, 'radio');

        await pressControl(/^Your list/);
        await pressControl(new RegExp(LIST.name));

        expect(screen.getByRole('button', {name: 'Season: 2024-25'})).toBeOnTheScreen();
    });

    test('refuses a score that is not a whole number', async () => {
        const {readSavedGame} = await openForm('Add a past game');

        await enterGame('4.5');
        await pressControl('Save game');

        expect(screen.getByText('Enter both scores as whole numbers')).toBeOnTheScreen();
        expect(readSavedGame()).toBeUndefined();
    });
});
