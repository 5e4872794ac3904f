import {searchListSummaries, suggestName, summarizeList} from 'core/armyLists';
import {createSeedLists} from 'dev/seed/lists';
import {getSampleRules, SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';
import {environment} from './support';

const summaries = createSeedLists(SAMPLE_SNAPSHOT, environment).map((list) =>
    summarizeList(list, getSampleRules(list.factionId)),
);

test('a summary has the validity and the review flag separately', () => {
    expect(summaries.slice(-2)).toMatchObject([
        {violationCodes: ['overLimit'], needsReview: false},
        {violationCodes: [], needsReview: true},
    ]);
});

test('the seed list of each sample faction is valid', () => {
    expect(summaries.slice(0, 4).flatMap(({violationCodes}) => violationCodes)).toEqual([]);
});

test('a search matches words of the name and the faction', () => {
    expect(searchListSummaries(summaries, 'gloam FALSE').map(({name}) => name)).toEqual(['False Lights']);
});

test('the points order is descending', () => {
    expect(searchListSummaries(summaries, '', 'points').map(({totalPoints}) => totalPoints)).toEqual([
        2040, 2000, 1980, 1970, 1970, 1960,
    ]);
});

test.each([
    ['midnigt', 'Midnight Tide'],
    ['zzzzzz', undefined],
])('the suggestion for %j is %j', (query, expectedName) => {
    expect(
        suggestName(
            query,
            summaries.map(({name}) => name),
        ),
    ).toBe(expectedName);
});
