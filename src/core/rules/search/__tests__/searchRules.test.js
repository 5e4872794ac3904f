import fc from 'fast-check';
import {SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';
import {buildSnapshotIndex} from 'dev/testing/searchIndex';
import {findNearestTitle, highlightTerms, listMatchedTags, searchRules} from '../../index.js';

let index;

beforeAll(async () => {
    index = await buildSnapshotIndex(SAMPLE_SNAPSHOT);
});

function listResults(query, filters) {
    return searchRules(index, query, filters).flatMap((group) => group.results);
}

function listTitles(query, filters) {
    return listResults(query, filters).map(({entry}) => entry.title);
}

test.each([
    ['the start of a word', 'barnac', 'Barnacle Guard'],
    ['words in any order', 'guard barnacle', 'Barnacle Guard'],
    ['a typo', 'barnicle gard', 'Barnacle Guard'],
    ['accents and capitals', 'YSÖLDE', 'Ysolde Varr, the Last Light'],
    ['a name typed as two words', 'pact lord', 'Pactlord'],
    ['a half-typed stop word', 'vorrakh th', 'Vorrakh the Unquenched'],
    ['a glossary term, before the units that have it', 'ward', 'Ward'],
])('finds %s', (_, query, expectedTitle) => {
    expect(listTitles(query)[0]).toBe(expectedTitle);
});

test.each(['ferrymans', "ferryman's", 'ferryman’s'])('ignores the apostrophe in %s', (query) => {
    expect(listTitles(query)[0]).toMatch(/^Ferryman.s Coin$/);
});

test.each([
    ['Bastion Guard', 'warscrolls'],
    ['Clockwork Comet', 'warscrolls'],
    ['The Dawn Ride', 'armies'],
    ['The Toll Takers', 'armies'],
    ['Razor Shells', 'abilities'],
    ['Guiding Gleam', 'spells'],
    ['Mirrored Aegis', 'enhancements'],
    ['Rally', 'reference'],
    ['Avalanche of Ash', 'reference'],
])('lists %s under %s', (title, expectedGroup) => {
    expect(listResults(title)[0].entry).toMatchObject({title, group: expectedGroup});
});

test('names the keyword by which a warscroll matched', () => {
    const result = listResults('gloamtide wizard').find(({entry}) => entry.title === 'Brine Witch');

    expect(listMatchedTags(result)).toEqual(['Wizard (1)']);
});

test.each([
    ['strike-first', 'abilities', 'Strike-first'],
    ['ward 5+', 'abilities', 'Ward (5+)'],
    ['ward 5+', 'spells', 'Ward (5+)'],
    ['ward 5+', 'enhancements', 'Ward (5+)'],
    ['rampage', 'abilities', 'Rampage'],
])('%s finds the %s whose text has %s', (query, group, expectedTag) => {
    expect(listMatchedTags(listResults(query, {group})[0])).toEqual([expectedTag]);
});

test('grandAlliance excludes the other alliances', () => {
    expect(listTitles('riders', {grandAlliance: 'Death', group: 'warscrolls'})).toEqual(['Kelpie Riders']);
});

test('lists a Regiment of Renown member once', () => {
    expect(listTitles('tusk chief').filter((title) => title === 'Tusk Chief')).toHaveLength(1);
});

test.each([
    ['Lantern Knights', 210],
    ['Watchfire Tower', 20],
])('gives %s the points of the main army', (title, expectedPoints) => {
    expect(listResults(title)[0].entry.points).toBe(expectedPoints);
});

test.each(['', 'a', 'the', '?!'])('returns nothing for "%s"', (query) => {
    expect(searchRules(index, query)).toEqual([]);
});

test.each([
    ['harpunerz', 'Gallows Harpooners'],
    ['xqzzy', null],
])('the nearest title to %s is %s', (query, expectedTitle) => {
    expect(findNearestTitle(index, query)).toBe(expectedTitle);
});

test('every entry is found by its own title', () => {
    const missingEntries = index.entries.filter(
        (entry) => !listResults(entry.title).some((result) => result.entry === entry),
    );

    expect(missingEntries).toEqual([]);
});

test('a suggested title always has results', () => {
    fc.assert(
        fc.property(fc.oneof(fc.string({unit: 'grapheme'}), fc.lorem(), fc.constant('constructor')), (query) => {
            const title = findNearestTitle(index, query);
            return title === null || listResults(title).length > 0;
        }),
    );
});

test('highlights across an accent and an apostrophe', () => {
    const matches = highlightTerms('Old Ké’lak Riders', ['kela', 'ri']).filter((run) => run.isMatch);

    expect(matches.map((run) => run.text)).toEqual(['Ké’la', 'Ri']);
});

test('highlighting keeps the whole text', () => {
    fc.assert(
        fc.property(fc.string({unit: 'grapheme'}), fc.array(fc.string({maxLength: 2})), (text, terms) => {
            expect(
                highlightTerms(text, terms)
                    .map((run) => run.text)
                    .join(''),
            ).toBe(text);
        }),
    );
});
