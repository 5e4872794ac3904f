import {calculatePercentage, formatMeanDifference} from '../index.js';

test.each([
    [0, 3, 0],
    [15, 24, 63],
    [1, 500, 1],
    [499, 500, 99],
    [3, 3, 100],
])('%i of %i is %i percent', (count, totalCount, expectedPercentage) => {
    expect(calculatePercentage(count, totalCount)).toBe(expectedPercentage);
});

test.each([
    [12.04, 10.76, '+1.2'],
    [3, 3.4, '−0.4'],
    [5.01, 4.99, 'Level'],
])('the difference between %d and %d, as they are shown, is %s', (myMean, opponentMean, expectedText) => {
    expect(formatMeanDifference(myMean, opponentMean)).toBe(expectedText);
});
