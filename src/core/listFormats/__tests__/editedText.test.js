import cloneDeep from 'lodash/cloneDeep.js';
import {PLAIN_TEXT} from 'dev/seed/importSamples';
import {getListContent} from 'dev/testing/listContent';
import {importText} from 'dev/testing/listImport';
import {SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';

function importWardens(...lines) {
    return importText(['Highbeacon Wardens', ...lines].join('\n'));
}

function getRoles({units}) {
    return units.map(({role}) => role);
}

describe('several units on one line', () => {
    test.each([
        'Lampwright (120), Beacon Spears (110), Ysolde Varr, the Last Light (290)',
        'Lampwright (120) Beacon Spears (110) Ysolde Varr, the Last Light (290)',
        'Lampwright 120pts, Beacon Spears 110pts, Ysolde Varr 290pts',
    ])('%j gives all three', (line) => {
        expect(importWardens(line).units).toHaveLength(3);
    });

    test('a marker belongs to the unit before it only', () => {
        const {units} = importWardens('Beacon Spears (110), Lampwright (120) (General), Beacon Marshal (120)');

        expect(units).toMatchObject([{isGeneral: false}, {isGeneral: true}, {isGeneral: false}]);
    });

    test('a line longer than MAX_ENTRY_LENGTH loses no unit', () => {
        expect(importWardens(Array(30).fill('Beacon Spears (110 points)').join(', ')).units).toHaveLength(30);
    });
});

describe('counts', () => {
    test.each([
        'Beacon Spears (20) (170 points)',
        'Beacon Spears (20) - 170pts',
        'Beacon Spears (x20) (170)',
        'Beacon Spears (170) x20',
        'Beacon Spears, reinforced - 170pts',
        'Beacon Spears\t20\t170',
        'Beacon Spears;20;170',
        '| Beacon Spears | 20 | 170 |',
    ])('%j is one reinforced unit', (line) => {
        expect(importWardens(line)).toMatchObject({units: [{size: 20}], unmatchedLines: [], skippedOptions: []});
    });

    test.each(['Beacon Spears (110) x2', '2x Beacon Spears (110 each)'])('%j is two units', (line) => {
        expect(importWardens(line).units).toMatchObject([{size: 10}, {size: 10}]);
    });

    test('a count near the unit size means copies when the cost says so', () => {
        expect(importWardens('3x Bastion Guard (570)').units).toHaveLength(3);
    });

    test('an exactly doubled cost means reinforced inside a regiment', () => {
        expect(importWardens('Regiment 1', 'Lampwright (120)', 'Beacon Spears (220)').units[1].size).toBe(20);
    });
});

describe('headings', () => {
    test.each([
        'Reg 2',
        'Regiment Two',
        'Second Regiment',
        '2nd regiment:',
        'Regiment 2 (Anvil)',
        'Regiment 2 - 120 pts',
    ])('%j starts a regiment', (heading) => {
        const result = importWardens('Regiment 1', 'Beacon Marshal (120)', heading, 'Lampwright (120)');

        expect(getRoles(result)).toEqual(['leader', 'leader']);
    });

    test('"Aux:" starts the auxiliaries', () => {
        expect(getRoles(importWardens('Aux:', 'Beacon Spears (110)'))).toEqual(['auxiliary']);
    });

    test('a heading can share a line with its leader', () => {
        const result = importWardens("General's Regiment Lampwright (120)", 'Beacon Spears (110)');

        expect(getRoles(result)).toEqual(['leader', 'member']);
    });

    test('a heading can share a line with its Regiment of Renown', () => {
        const {regimentsOfRenown} = importWardens('Lampwright (120)', 'Regiment of Renown: The Toll Takers (340)');

        expect(regimentsOfRenown).toMatchObject([{id: 'the-toll-takers'}]);
    });

    test('the units above the first heading are a regiment', () => {
        const result = importWardens('Lampwright (120)', 'Beacon Spears (110)', 'Regiment 1', 'Beacon Marshal (120)');

        expect(getRoles(result)).toEqual(['leader', 'member', 'leader']);
    });
});

test.each([
    'Beacon Marshal - 140 (General) [Mirrored Aegis]',
    'Beacon Marshal (140) - General, Mirrored Aegis',
    'General: Beacon Marshal 140pts (Mirrored Aegis)',
    'Beacon Marshal (140)\n• General\n• Artefact of Power: Mirrored Aegis',
])('%j gives a general with an enhancement', (text) => {
    expect(importWardens(text).list.units).toMatchObject([{isGeneral: true, enhancementIds: ['mirrored-aegis']}]);
});

test.each(['Marshal on\nDawnwing (250)', 'Marshal on Dawnwing\n(250)'])('the wrapped line %j is one unit', (text) => {
    expect(importWardens(text)).toMatchObject({units: [{name: 'Marshal on Dawnwing'}], unmatchedLines: []});
});

test('a bulleted unit without a cost is kept among bulleted units with costs', () => {
    expect(importWardens('- Lampwright (120)', '- Beacon Spears').units).toHaveLength(2);
});

test.each([
    'Highbeacon Wardens (The Dawn Ride)',
    'The Dawn Ride (Highbeacon Wardens)',
    'Highbeacon Wardens\nArmy of Renown: The Dawn Ride',
])('%j selects the Army of Renown', (header) => {
    expect(importText(`${header}\nRegiment 1\nLampwright (120)`).list.armyId).toBe('the-dawn-ride');
});

test('an Army of Renown that two factions offer is not an ambiguous faction', () => {
    const wardens = SAMPLE_SNAPSHOT.factions.find(({id}) => id === 'highbeacon-wardens');
    const allies = {...cloneDeep(wardens), id: 'allies', name: 'Allies'};
    const snapshot = {...SAMPLE_SNAPSHOT, factions: [...SAMPLE_SNAPSHOT.factions, allies]};

    expect(importText('The Dawn Ride\nRegiment 1\nLampwright (120)', {snapshot}).list.armyId).toBe('the-dawn-ride');
});

test('cards typed below the footer join the list', () => {
    const {list} = importWardens('Lampwright (120)', 'Created with Sigdex', 'Tactics: Break the Line / The Long March');

    expect(list.battleTacticCardIds).toEqual(['break-the-line', 'the-long-march']);
});

test('a labelled total between the units does not end the list', () => {
    expect(importWardens('Lampwright (120)', 'Total Points: 120/2000', 'Beacon Spears (110)').units).toHaveLength(2);
});

test.each([
    ['HTML line breaks', `<p class="list">${PLAIN_TEXT.replaceAll('\n', '<br />')}</p>`],
    ['HTML entities', PLAIN_TEXT.replaceAll(' ', '&nbsp;').replaceAll('•', '&#8226;').replaceAll("'", '&#39;')],
    ['a chat app’s sender prefix', `[09/01/2027, 10:15] Sam: ${PLAIN_TEXT}`],
])('text with %s gives the same list', (description, text) => {
    expect(getListContent(importText(text))).toEqual(getListContent(importText(PLAIN_TEXT)));
});

test('lines with no cost, or with one copy’s cost, do not look like a partial list', () => {
    expect(importWardens('Beacon Spears (110) x2', 'Lampwright', 'Total: 340').unlistedPoints).toBe(0);
});
