import {applySteps, buildGame, startRound} from 'dev/testing/gameBuilders';
import {
    changeRound,
    deriveGameState,
    endTurn,
    getNextPhasePosition,
    resolvePhasePosition,
    setPriority,
    switchTurnSide,
} from '../index.js';

const FIRST_TURN_END = {round: 1, firstSide: 'me', turnSide: 'me', phase: 'end'};

describe('open play', () => {
    const state = deriveGameState(buildGame());

    test('a new round starts with the side that has priority', () => {
        const game = applySteps(buildGame(), [changeRound, {round: 2}], [setPriority, {side: 'opponent'}]);

        expect(resolvePhasePosition(deriveGameState(game), FIRST_TURN_END)).toEqual({
            round: 2,
            firstSide: 'opponent',
            turnSide: 'opponent',
            phase: 'start',
        });
    });

    test('the second turn follows the first', () => {
        expect(getNextPhasePosition(state, FIRST_TURN_END)).toEqual({
            ...FIRST_TURN_END,
            turnSide: 'opponent',
            phase: 'start',
        });
    });

    test('no phase follows the second turn', () => {
        expect(getNextPhasePosition(state, {...FIRST_TURN_END, turnSide: 'opponent'})).toBeNull();
    });

    test.each([
        ['start', 'opponent'],
        ['combat', 'me'],
    ])('switching the turn in phase %s leaves firstSide as %s', (phase, firstSide) => {
        expect(switchTurnSide({...FIRST_TURN_END, phase})).toEqual({round: 1, firstSide, turnSide: 'opponent', phase});
    });
});

describe('season play', () => {
    const newGame = buildGame({seasonId: '2026-27'});
    const game = applySteps(newGame, startRound(1, 'me'));

    test('the saved phase holds during its turn', () => {
        expect(resolvePhasePosition(deriveGameState(game), FIRST_TURN_END)).toEqual(FIRST_TURN_END);
    });

    test('ending a turn moves to the start of the next', () => {
        const state = deriveGameState(applySteps(game, [endTurn, {side: 'me'}]));

        expect(resolvePhasePosition(state, FIRST_TURN_END)).toMatchObject({turnSide: 'opponent', phase: 'start'});
    });

    test('no phase follows the last, so that the turn is scored', () => {
        expect(getNextPhasePosition(deriveGameState(game), FIRST_TURN_END)).toBeNull();
    });

    test('no phase follows until the turn order is set', () => {
        const state = deriveGameState(newGame);

        expect(getNextPhasePosition(state, resolvePhasePosition(state))).toBeNull();
    });
});
