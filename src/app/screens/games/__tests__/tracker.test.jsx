import {act, fireEvent, screen} from '@testing-library/react-native';
import times from 'lodash/times.js';
import {
    achieveTactic,
    addPoints,
    applySteps,
    buildGame,
    endBothTurns,
    startRound,
    toggleObjectives,
} from 'dev/testing/gameBuilders';
import {advanceTime, enterText, pressControl, renderApp} from 'dev/testing/renderApp';
import {createTestPorts} from 'dev/testing/testPorts';

const GAME_ID = 'game-1';

function renderTracker(game = buildGame(), ports = createTestPorts()) {
    return renderApp({ports, records: [{id: GAME_ID, kind: 'game', body: game}]});
}

function getButton(name) {
    return screen.getByRole('button', {name});
}

describe('open play', () => {
    test('a tap on a panel gives that side priority', async () => {
        await renderTracker();

        await pressControl('Their score: 0');

        expect(getButton('Their score: 0 · Priority')).toBeOnTheScreen();
    });

    test('the picker records a typed tactic with edited points', async () => {
        await renderTracker();

        await pressControl(/^Your tactic: Pick/);
        await enterText(/^Tactic name/, 'Outflank');
        await pressControl('Increase Victory points');
        await pressControl('Achieved');

        expect(getButton('Your tactic: Outflank, Achieved · 5 VP')).toBeOnTheScreen();
    });

    test('undo names what it removed', async () => {
        await renderTracker(applySteps(buildGame(), addPoints('opponent', 3)));

        await pressControl('Undo');

        expect(screen.getByText('Undone: Robin +3 · Objective VP')).toBeOnTheScreen();
    });

    test('50 rapid taps store 50 events', async () => {
        const ports = createTestPorts();
        await renderTracker(buildGame(), ports);
        const key = getButton('Increase Your Objective VP');

        times(50, () => fireEvent.press(key));
        await advanceTime();
        screen.unmount();
        const {records} = await renderApp({ports});

        const [record] = await records.activeStore.getValue().readRecords([GAME_ID]);
        expect(record.body.events).toHaveLength(50);
    });
});

describe('season play', () => {
    function playSeasonGame(...steps) {
        return applySteps(buildGame({seasonId: '2026-27', battleplanId: 'into-the-fire'}), ...steps);
    }

    test('a turn with a new objective and a tactic takes 4 taps', async () => {
        await renderTracker(playSeasonGame(startRound(1, 'me'), ...toggleObjectives('me', 0)));

        await pressControl('End your turn');
        await pressControl('Your side, Objective 2: not held');
        await pressControl(/Find the Gap/, 'checkbox');
        await pressControl('End turn · +15 VP');

        expect(getButton(/^Your score: 15 /)).toBeOnTheScreen();
        expect(getButton(/^Their score.*Their turn/)).toBeOnTheScreen();
    });

    test('ending a round shows what seizing the initiative would cost', async () => {
        await renderTracker(playSeasonGame(startRound(1, 'opponent'), endBothTurns('opponent')[0]));

        await pressControl('End your turn');
        await pressControl(/^End turn/);

        expect(screen.getByLabelText('Tactics lost: 2, worth 10 VP')).toBeOnTheScreen();
    });

    test('the first turn order asks for a missing attacker, who starts with less fury', async () => {
        await renderTracker(playSeasonGame());

        await pressControl('Start round 1');
        fireEvent.press(screen.getAllByRole('radio', {name: 'Robin'})[0]);
        await pressControl('They go first');

        expect(getButton('Your fury level: 2, rage dice: 2')).toBeOnTheScreen();
    });

    test('the log corrects an earlier turn', async () => {
        await renderTracker(playSeasonGame(startRound(1, 'me'), ...endBothTurns('me')));

        await pressControl(/Log$/);
        await pressControl('Round 1, You: Nothing scored');
        await pressControl('Increase Objective VP in round 1');
        await pressControl('Done');

        expect(getButton('Round 1, You: Objectives +1')).toBeOnTheScreen();
    });

    test('a correction that makes a double turn a seized one offers to remove its tactics', async () => {
        const firstRound = [startRound(1, 'opponent'), addPoints('opponent', 11), ...endBothTurns('opponent')];
        await renderTracker(playSeasonGame(...firstRound, startRound(2, 'me'), achieveTactic('me')));
        await pressControl(/Log$/);
        await pressControl(/^Round 1, Robin/);

        await pressControl('Decrease Objective VP in round 1');
        await pressControl('Remove');

        expect(screen.getByText('The score is now 0–10')).toBeOnTheScreen();
    });

    test('the Tactic VP stepper is available beside the cards', async () => {
        await renderTracker(playSeasonGame());

        await pressControl('Increase Your Tactic VP');

        expect(getButton(/^Your score: 1 /)).toBeOnTheScreen();
    });

    test('a sheet closes when another device removes its round', async () => {
        const {records} = await renderTracker(playSeasonGame(startRound(1, 'me'), ...endBothTurns('me')));
        await pressControl('Start round 2');

        await act(() =>
            records.activeStore.getValue().editRecord(GAME_ID, (game) => ({...game, rounds: 1, currentRound: 1})),
        );
        await advanceTime();

        expect(getButton('See result')).toBeOnTheScreen();
    });

    test('an empty slot offers the cards of the season', async () => {
        const game = playSeasonGame();
        await renderTracker({...game, armies: {...game.armies, opponent: {...game.armies.opponent, cards: []}}});

        await pressControl('Their card 1: Choose card');
        await pressControl('Trial by Fire', 'checkbox');
        await pressControl('Done');

        expect(getButton(/^Their card Trial by Fire: Affray available/)).toBeOnTheScreen();
    });
});

describe('phone behaviour', () => {
    test('the display stays on only while the tracker is shown', async () => {
        const {wakeLock} = await renderTracker();
        expect(wakeLock.holderCount).toBe(1);

        await pressControl('Leave the tracker');

        expect(wakeLock.holderCount).toBe(0);
    });

    test('a new round gives medium haptic feedback', async () => {
        const {haptics} = await renderTracker();

        await pressControl('Next round');

        expect(haptics.triggeredKinds).toEqual(['medium']);
    });

    test('the elapsed time advances', async () => {
        await renderTracker(buildGame({startedAt: new Date(Date.now() - 61 * 60000).toISOString()}));

        await advanceTime(60000);

        expect(screen.getByText('1 h 2 min')).toBeOnTheScreen();
    });

    test('another tab is one tap from the game', async () => {
        await renderTracker();
        await pressControl('Leave the tracker');
        await pressControl('More', 'tab');

        await pressControl(/Back to game/);

        expect(getButton('Round 1 of 5')).toBeOnTheScreen();
    });
});
