import {buildGameWithLists, findChecklistItem, tickAbility} from 'dev/testing/companionBuilders';
import {applySteps} from 'dev/testing/gameBuilders';
import {changeResource, deriveGameState, describeLastAction, getResources, undoLastAction} from '../index.js';

const game = buildGameWithLists({seasonId: '2026-27'});
const ENEMY_CHARGE = {turnSide: 'opponent', phase: 'charge'};

function getCommandPoints(playedGame) {
    return getResources(deriveGameState(playedGame), 'me').commandPoints;
}

describe('limits', () => {
    test.each([
        ['All-out Attack', {phase: 'shooting'}, {phase: 'shooting'}, true],
        ['All-out Attack', {phase: 'shooting'}, {phase: 'combat'}, false],
        ['All-out Attack', {phase: 'shooting'}, {phase: 'shooting', side: 'opponent'}, false],
        ['Out of the Sun', {phase: 'charge'}, {phase: 'charge'}, true],
        ['Out of the Sun', {phase: 'charge'}, ENEMY_CHARGE, false],
        ['Out of the Sun', {phase: 'charge'}, {phase: 'charge', round: 2}, false],
        ['No Night Lasts', {phase: 'combat'}, {phase: 'combat', turnSide: 'opponent', round: 5}, true],
    ])('%s used at %j has, at %j, isUsed %s', (title, usePosition, query, isUsed) => {
        expect(findChecklistItem(tickAbility(game, title, usePosition), title, query).isUsed).toBe(isUsed);
    });

    test.each([
        [{turnSide: 'opponent'}, true],
        [{round: 2}, false],
    ])('an ability with one use per round has, at %j, isUsed %s', (query, isUsed) => {
        const title = 'The Pact Comes Due';
        const nextGame = tickAbility({...game, myList: game.opponentList}, title, {phase: 'start'});

        expect(findChecklistItem(nextGame, title, {phase: 'start', ...query}).isUsed).toBe(isUsed);
    });
});

describe('command points', () => {
    const gameAfterCommand = tickAbility(game, 'Counter-charge', ENEMY_CHARGE);
    const gameWithOnePoint = applySteps(game, [changeResource, {side: 'me', resource: 'commandPoints', delta: -3}]);

    test('a command spends its cost', () => {
        expect(getCommandPoints(gameAfterCommand)).toBe(2);
    });

    test('a casting value is not spent', () => {
        expect(getCommandPoints(tickAbility(game, 'Burning Glass'))).toBe(4);
    });

    test('one undo removes the use and its payment', () => {
        expect(undoLastAction(gameAfterCommand)).toEqual(game);
    });

    test('a repeated tick changes nothing', () => {
        expect(tickAbility(gameAfterCommand, 'Counter-charge', ENEMY_CHARGE)).toBe(gameAfterCommand);
    });

    test('a command without enough points is recorded with its deficit', () => {
        const nextGame = tickAbility(gameWithOnePoint, 'Counter-charge', ENEMY_CHARGE);

        expect(describeLastAction(nextGame).detail).toBe('Counter-charge used, 1 CP short');
    });

    test('unticking refunds only what was spent', () => {
        const nextGame = tickAbility(gameWithOnePoint, 'Counter-charge', ENEMY_CHARGE);

        expect(getCommandPoints(tickAbility(nextGame, 'Counter-charge', {...ENEMY_CHARGE, isUsed: false}))).toBe(1);
    });
});
