import fc from 'fast-check';
import sum from 'lodash/sum.js';
import times from 'lodash/times.js';
import {convolveByTransform} from '../fourier.js';

const probabilities = fc.array(
    fc.nat(100).map((percentage) => percentage / 100),
    {minLength: 1, maxLength: 70, size: 'max'},
);

test('convolveByTransform agrees with the sum over every pair', () => {
    fc.assert(
        fc.property(probabilities, probabilities, (left, right) => {
            const expected = times(left.length + right.length - 1, (total) =>
                expect.closeTo(sum(left.map((value, index) => value * (right[total - index] ?? 0))), 12),
            );

            expect(convolveByTransform(left, right)).toEqual(expected);
        }),
    );
});
