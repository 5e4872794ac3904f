import {screen} from '@testing-library/react-native';
import times from 'lodash/times.js';
import {finishGame} from 'core/games';
import {createFakeEnvironment} from 'dev/environment.fake';
import {createSeedPastGames} from 'dev/seed/statistics';
import {achieveTactic, addPoints, applySteps, buildGame, startRound} from 'dev/testing/gameBuilders';
import {pressControl, renderApp} from 'dev/testing/renderApp';
import {SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';

const PAST_GAMES = createSeedPastGames(SAMPLE_SNAPSHOT, createFakeEnvironment());

function playGame(fields, ...steps) {
    return applySteps(buildGame(fields), ...steps, [finishGame, {}]);
}

async function openStatistics(games, {isPremium = true} = {}) {
    const services = await renderApp({isPremium, records: games.map((body) => ({kind: 'game', body}))});
    await pressControl('More', 'tab');
    await pressControl(/^Statistics/);
    return services;
}

async function chooseFilter(fieldName, optionName) {
    await pressControl('Filter games');
    await pressControl(fieldName);
    await pressControl(optionName, 'radio');
    await pressControl('Done');
}

test('a free player sees the paywall instead of the figures', async () => {
    await openStatistics(PAST_GAMES, {isPremium: false});

    expect(screen.getByText(/^Restore purchases/)).toBeOnTheScreen();
    expect(screen.queryByText('Playing as')).toBeNull();
});

test('the empty state opens the form for a past game', async () => {
    await openStatistics([]);

    await pressControl('Add a past game');

    expect(screen.getByRole('heading', {name: /past game/i})).toBeOnTheScreen();
});

test('a row opens its games', async () => {
    await openStatistics(PAST_GAMES);

    await pressControl(/^Highbeacon Wardens: 67%/);

    expect(screen.getByText('3 games · 2 wins · 1 loss')).toBeOnTheScreen();
});

test('a row whose games were deleted says so', async () => {
    await openStatistics(PAST_GAMES);
    await pressControl(/^Mosstusk Clans: 0%/);

    await pressControl(/^vs Mosstusk Clans/);
    await pressControl('Delete game');
    await pressControl('Delete this game');

    expect(screen.getByText('No games left here')).toBeOnTheScreen();
});

test('a faction that left the data keeps its name', async () => {
    await openStatistics([playGame({myFactionId: 'removed', myFaction: 'Removed Host'}, addPoints('me', 5))]);

    expect(screen.getByLabelText(/^Removed Host: 100%/)).toBeOnTheScreen();
});

test('a filter narrows the figures', async () => {
    await openStatistics(PAST_GAMES);

    await chooseFilter(/^Your faction/, /^Highbeacon Wardens/);

    expect(screen.getByLabelText(/^3 games: 67%/)).toBeOnTheScreen();
});

test('a tap on a chip removes its filter', async () => {
    await openStatistics(PAST_GAMES);
    await chooseFilter(/^Your faction/, /^Highbeacon Wardens/);

    await pressControl('As Highbeacon Wardens', 'checkbox');

    expect(screen.getByLabelText(/^4 games: 50%/)).toBeOnTheScreen();
});

test('the averages of another maximum score can be chosen', async () => {
    await openStatistics([...PAST_GAMES, playGame({seasonId: '2024-25'}, addPoints('me', 6))]);

    await pressControl('Averages for Open play, 4 of 5 games');
    await pressControl(/^2024-25/, 'radio');

    expect(screen.getByLabelText('6.0 your average VP')).toBeOnTheScreen();
});

test('a finding opens its games', async () => {
    await openStatistics([...PAST_GAMES, ...times(5, () => playGame({}, addPoints('opponent', 4)))]);

    await pressControl(/^You score 4 fewer points than your opponents in round 1/);

    expect(screen.getByText('5 games · 5 losses')).toBeOnTheScreen();
});

test('the round chart can show tactics alone', async () => {
    await openStatistics([playGame({}, addPoints('me', 3), achieveTactic('me', {name: 'Outflank'}))]);

    await pressControl('Tactics', 'radio');

    expect(screen.getByLabelText('Round 1: you average 4.0 points, your opponents 0.0')).toBeOnTheScreen();
});

test('a tactic card shows the round in which a stage was completed', async () => {
    await openStatistics([playGame({seasonId: '2026-27'}, startRound(1, 'me'), achieveTactic('me'))]);

    await pressControl('Decisions', 'radio');

    expect(screen.getByLabelText('Affray: completed in 1 of 1 game, 1 in round 1')).toBeOnTheScreen();
});

test('a card is listed when its game started before the season had cards', async () => {
    const game = playGame({seasonId: '2026-27'});
    await openStatistics([{...game, season: {...game.season, stageNames: []}}]);

    await pressControl('Decisions', 'radio');

    expect(screen.getByText('Break the Line · 2026-27')).toBeOnTheScreen();
});

test('a full breakdown can put the worst row first', async () => {
    const wins = ['Alex', 'Jo', 'Kit', 'Sam'].map((opponentName) => playGame({opponentName}, addPoints('me', 1)));
    await openStatistics([...wins, playGame({opponentName: 'Robin'}, addPoints('opponent', 1))]);
    await pressControl('Records', 'radio');
    await pressControl('Show all 5');

    await pressControl('Worst', 'radio');

    expect(screen.getAllByLabelText(/win rate/)[0]).toHaveTextContent(/^Robin/);
});

test('the full faction grid pages through the factions of the player', async () => {
    await openStatistics(['A', 'B', 'C', 'D'].map((name) => playGame({myFactionId: name, myFaction: name})));
    await pressControl('Records', 'radio');
    await pressControl('Show all');

    await pressControl('Next factions');

    expect(screen.getByLabelText(/^D vs Cinderpact Reavers: 0%/)).toBeOnTheScreen();
});

test('the export has a row for each filtered game', async () => {
    const {shareSheet} = await openStatistics(PAST_GAMES);
    await chooseFilter(/^Your faction/, /^Gloamtide Court/);

    await pressControl('Export games as CSV');

    expect(shareSheet.sharedItems[0].text.split('\r\n').slice(1)).toEqual([
        expect.stringContaining('Loss,16,24,Gloamtide Court'),
    ]);
});

test('a failed export is reported', async () => {
    const {shareSheet} = await openStatistics(PAST_GAMES);
    jest.spyOn(shareSheet, 'shareFile').mockRejectedValue(new Error('no space left on device'));

    await pressControl('Export games as CSV');

    expect(screen.getByText('Sharing isn’t available right now')).toBeOnTheScreen();
});
