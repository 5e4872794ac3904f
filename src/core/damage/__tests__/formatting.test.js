import {formatProbability} from '../index.js';

test.each([
    [0, '0%'],
    [0.0001, '<1%'],
    [0.554, '55%'],
    [0.9999, '>99%'],
    [1 - 1e-15, '100%'],
])('formatProbability(%d) is %s', (probability, expected) => {
    expect(formatProbability(probability)).toBe(expected);
});
