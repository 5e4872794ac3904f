import fc from 'fast-check';
import {createRollDistribution, splitRolls} from '../dice.js';
import {convolveDistributions, repeatDistribution} from '../distribution.js';
import {findDiceError, formatDice, modifyDice, parseDice} from '../index.js';

test('parseDice reverses formatDice', () => {
    const arbitraryDice = fc.record({
        dieCount: fc.integer({min: 1, max: 20}),
        sideCount: fc.constantFrom(3, 6),
        constant: fc.integer({min: -3, max: 20}),
    });

    fc.assert(fc.property(arbitraryDice, (dice) => expect(parseDice(formatDice(dice))).toEqual(dice)));
});

test.each([
    ['d3', 'D3'],
    ['2d6 + 1', '2D6+1'],
    ['1D6+0', 'D6'],
    ['007', '7'],
])('typed text %s is read as %s', (text, expected) => {
    expect(formatDice(parseDice(text))).toBe(expected);
});

test.each([
    ['2', 1, '3'],
    ['1', -1, '1'],
    ['D3', 1, 'D3+1'],
    ['D3', -1, 'D3-1'],
])('modifyDice(%s, %i) is %s', (expression, modifier, expected) => {
    expect(modifyDice(expression, modifier)).toBe(expected);
});

test.each(['', 'D', '2D8', '0D6', '1.5', '-2', 'D6+', 'ten'])(
    'findDiceError explains the notation for "%s"',
    (text) => {
        expect(findDiceError('attacks', text)).toBe('Enter a whole number, or dice such as D3, 2D6 or D6+1');
    },
);

test.each([
    ['attacks', '1000', null],
    ['attacks', '1001', 'The calculator handles up to 1,000 attacks'],
    ['attacks', '21D6', 'Use up to 20 dice here, and add models for more'],
    ['attacks', '0', 'Enter at least 1'],
    ['damage', '2D6', null],
    ['damage', '2D6+1', 'The calculator handles up to 12 damage'],
])('findDiceError(%s, %s) is %s', (characteristic, text, expected) => {
    expect(findDiceError(characteristic, text)).toBe(expected);
});

test.each(['4', '3D6', '2D6+1', 'D3-2', '2D3-3', '5D3-3'])(
    'the terms of splitRolls(%s, 2) sum to two rolls',
    (text) => {
        const dice = parseDice(text);
        const {minValue, probabilities} = repeatDistribution(createRollDistribution(dice), 2);

        const terms = splitRolls(dice, 2).map(({roll, count}) => repeatDistribution(roll, count));

        expect(terms.reduce(convolveDistributions)).toEqual({
            minValue,
            probabilities: probabilities.map((probability) => expect.closeTo(probability, 14)),
        });
    },
);
