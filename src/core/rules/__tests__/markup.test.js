import fc from 'fast-check';
import {parseMarkup} from '../index.js';

const PLAIN = {isBold: false, isItalic: false, isKeyword: false};

function joinRuns(paragraph) {
    return paragraph.runs.map((run) => run.text).join('');
}

test.each([
    ['**Ash**', {isBold: true}],
    ['*Ash*', {isItalic: true}],
    ['***Ash***', {isBold: true, isItalic: true}],
    ['^^Ash^^', {isKeyword: true}],
    ['^^**Ash^^**', {isBold: true, isKeyword: true}],
])('%s sets %o for its own run only', (markup, expectedFlags) => {
    expect(parseMarkup(`${markup} falls`)[0].runs).toEqual([
        {...PLAIN, ...expectedFlags, text: 'Ash'},
        {...PLAIN, text: ' falls'},
    ]);
});

test('a marker stays on across a line break', () => {
    expect(parseMarkup('**one\ntwo** three')[1].runs.map((run) => run.isBold)).toEqual([true, false]);
});

test('a bullet starts a paragraph, with or without a line break', () => {
    const paragraphs = parseMarkup('Pick one:\n• Run • Hide');

    expect(paragraphs.map((paragraph) => [paragraph.isBullet, joinRuns(paragraph)])).toEqual([
        [false, 'Pick one:'],
        [true, 'Run'],
        [true, 'Hide'],
    ]);
});

test('omits blank lines', () => {
    expect(parseMarkup('one\n\n ** ** \ntwo').map(joinRuns)).toEqual(['one', 'two']);
});

test('keeps every word and no marker, however the markers are arranged', () => {
    const tokens = fc.array(fc.constantFrom('**', '*', '^^', '•', '\n', ' ', 'ash', 'D6'));

    fc.assert(
        fc.property(tokens, (parts) => {
            const text = parseMarkup(parts.join('')).map(joinRuns).join('');

            expect(text.replaceAll(' ', '')).toBe(parts.filter((part) => /\w/.test(part)).join(''));
        }),
    );
});
