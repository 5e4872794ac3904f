import fc from 'fast-check';
import {strToU8} from 'fflate';
import attempt from 'lodash/attempt.js';
import {markListReviewed, removeUnits, resolveList, validateList} from 'core/armyLists';
import {createListLink, formatListText, ListImportError} from 'core/listFormats';
import {createFakeEnvironment} from 'dev/environment.fake';
import {generateValidList} from 'dev/seed/generateList';
import * as samples from 'dev/seed/importSamples';
import {getListContent} from 'dev/testing/listContent';
import {importFile, importText} from 'dev/testing/listImport';
import {getSampleRules, SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';

/** Bytes in a version 15 code at error correction level L. */
const QR_VERSION_15_CAPACITY = 520;
const LIST_COUNT = 50;
const MUTATION_COUNT = 10000;

const ARMIES = SAMPLE_SNAPSHOT.factions.flatMap(({id, armies}) =>
    armies.map((army) => ({factionRules: getSampleRules(id), armyId: army.id})),
);
const NAME_WORDS = [
    'Dawn',
    '2',
    '1/2',
    '(300)',
    '•',
    '|',
    'Regiment',
    'Created with',
    'Mosstusk Clans',
    '🐀',
    'Über',
    '__proto__',
    '<b>',
    '#1',
];

/** Removing a leader leaves unassigned units, so the lists are not all legal. */
const resolvedListArbitrary = fc
    .record({
        army: fc.constantFrom(...ARMIES),
        seed: fc.nat(),
        name: fc.array(fc.constantFrom(...NAME_WORDS), {minLength: 1, maxLength: 5}).map((words) => words.join(' ')),
        seasonId: fc.constantFrom(...SAMPLE_SNAPSHOT.seasons.map(({id}) => id)),
        pointsLimit: fc.constantFrom(1000, 1333, 2000),
        allowLegends: fc.boolean(),
        isLeaderRemoved: fc.boolean(),
    })
    .map(({army: {factionRules, armyId}, isLeaderRemoved, ...settings}) => {
        const list = generateValidList(factionRules, {...settings, armyId}, createFakeEnvironment());
        const editedList = removeUnits(list, isLeaderRemoved ? [list.units[0].id] : []);
        return resolveList(markListReviewed(editedList, factionRules), factionRules);
    });

test.each([
    ['text', formatListText],
    ['link', createListLink],
])('importing an exported %s returns the same list', (format, exportList) => {
    fc.assert(
        fc.property(resolvedListArbitrary, (resolvedList) => {
            expect(getListContent(importText(exportList(resolvedList)))).toEqual(getListContent(resolvedList));
        }),
        {numRuns: LIST_COUNT},
    );
});

test('the link of a 2,000-point list fits QR version 15', () => {
    fc.assert(
        fc.property(resolvedListArbitrary, (resolvedList) => {
            expect(createListLink(resolvedList).length).toBeLessThanOrEqual(QR_VERSION_15_CAPACITY);
        }),
        {numRuns: LIST_COUNT},
    );
});

test(`${MUTATION_COUNT} mutations of valid input each give a list or a ListImportError`, () => {
    const validInputs = [...Object.values(samples), createListLink(importText(samples.PLAIN_TEXT))].map((sample) =>
        typeof sample === 'string' ? strToU8(sample) : sample,
    );
    const fragments = [
        '',
        '\n',
        '(',
        ')',
        '[',
        '|',
        '•',
        '"',
        '<',
        '0',
        '999999',
        ' and ',
        '\nRegiment 1\n',
        '\nRegiments of Renown\n',
        '\n• General\n',
        '\nGloamtide Court\n',
    ];
    const spliceArbitrary = fc.record({
        offset: fc.noBias(fc.nat(9999)),
        deleteCount: fc.constantFrom(0, 1, 4, 40),
        insertion: fc.oneof(
            {arbitrary: fc.constantFrom(...fragments).map((fragment) => strToU8(fragment)), weight: 9},
            fc.uint8Array({maxLength: 2}),
        ),
    });

    function applySplice(bytes, {offset, deleteCount, insertion}) {
        const index = offset % (bytes.length + 1);
        return Buffer.concat([bytes.subarray(0, index), insertion, bytes.subarray(index + deleteCount)]);
    }

    fc.assert(
        fc.property(
            fc.constantFrom(...validInputs),
            fc.array(spliceArbitrary, {minLength: 1, maxLength: 3}),
            (bytes, splices) => {
                const outcome = attempt(() => validateList(importFile(splices.reduce(applySplice, bytes))));
                expect(outcome).toBeInstanceOf(Array.isArray(outcome) ? Array : ListImportError);
            },
        ),
        {numRuns: MUTATION_COUNT},
    );
});
