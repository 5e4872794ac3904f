import {createTextFilter, formatCount, joinDetails, joinNames, normalizeName} from '../index.js';

test.each([
    [0, '0 units'],
    [1, '1 unit'],
    [2, '2 units'],
])('formatCount(%i) is "%s"', (count, expected) => {
    expect(formatCount(count, 'unit')).toBe(expected);
});

test.each([
    [['A'], 'A'],
    [['A', 'B'], 'A and B'],
    [['A', 'B', 'C'], 'A, B and C'],
])('joinNames(%j) is "%s"', (names, expected) => {
    expect(joinNames(names)).toBe(expected);
});

test('joinDetails omits absent parts', () => {
    expect(joinDetails(['5 models', false, null, 'Infantry'])).toBe('5 models · Infantry');
});

test('normalizeName ignores case, accents, apostrophes and punctuation', () => {
    expect(normalizeName('  Máel’s  Oath-Guard, the Bold ')).toBe('maels oath guard the bold');
});

test('normalizeName keeps letters of other scripts', () => {
    expect(normalizeName('Иван')).toBe('иван');
});

test('createTextFilter accepts the words in any order', () => {
    expect(['Oath Guard', 'Oath Riders'].filter(createTextFilter('guard oath'))).toEqual(['Oath Guard']);
});
