import {strToU8} from 'fflate';
import {validateList} from 'core/armyLists';
import {createExampleListText, readListText} from 'core/listFormats';
import {createFakeEnvironment} from 'dev/environment.fake';
import * as samples from 'dev/seed/importSamples';
import {getListContent} from 'dev/testing/listContent';
import {importFile, importText} from 'dev/testing/listImport';
import {getSampleRules, SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';

const {LISTBOT_TEXT, PLAIN_TEXT} = samples;

describe('the official plain layout', () => {
    test('gives the settings and army options', () => {
        expect(importText(PLAIN_TEXT).list).toMatchObject({
            name: 'Night Watch',
            armyId: 'highbeacon-wardens',
            seasonId: '2026-27',
            pointsLimit: 2000,
            optionIdsByKind: {
                formation: 'sallying-host',
                spellLore: 'lore-of-the-lens',
                manifestationLore: 'wandering-omens',
                terrain: 'watchfire-tower-terrain',
            },
            battleTacticCardIds: ['break-the-line', 'the-long-march'],
            regimentsOfRenown: [{id: 'the-toll-takers'}],
        });
    });

    test('gives each unit its role and choices', () => {
        expect(importText(PLAIN_TEXT).list.units).toMatchObject([
            {name: 'Beacon Marshal', role: 'leader', isGeneral: true, enhancementIds: ['mirrored-aegis']},
            {name: 'Bastion Guard', role: 'member', size: 10, weaponOptionCounts: {'gatebreaker-hammer': 1}},
            {name: 'Lampwright', role: 'leader', isGeneral: false},
            {name: 'Marchland Arbalests', role: 'member', size: 20},
            {name: 'Lantern Knights', role: 'auxiliary', size: 5},
        ]);
    });

    test('costs what it prints', () => {
        expect(importText(PLAIN_TEXT)).toMatchObject({totalPoints: 1510, printedPoints: 1510, unlistedPoints: 0});
    });
});

describe.each([
    ['the dashed layout', strToU8(samples.DASHED_TEXT)],
    ['the layout of app version 1.0', strToU8(samples.FIRST_APP_VERSION_TEXT)],
    ['Sigdex text', strToU8(samples.SIGDEX_TEXT)],
    ['New Recruit text', strToU8(samples.NEW_RECRUIT_TEXT)],
    ['a .json roster', strToU8(samples.ROSTER_JSON)],
    ['a .ros roster', strToU8(samples.ROSTER_XML)],
    ['a .rosz archive', samples.ROSTER_ARCHIVE],
])('%s', (dialect, bytes) => {
    test('gives the same list as the plain layout', () => {
        expect(getListContent(importFile(bytes))).toEqual(getListContent(importText(PLAIN_TEXT)));
    });

    test('leaves nothing out', () => {
        expect(importFile(bytes)).toMatchObject({unmatchedLines: [], skippedOptions: []});
    });

    test('gives a printed cost that includes the enhancement once', () => {
        const {printedPointsById, general} = importFile(bytes);

        expect(printedPointsById.get(general.id)).toBe(140);
    });
});

describe('Listbot text', () => {
    test('starts a regiment at each unit without a dash', () => {
        expect(importText(LISTBOT_TEXT).regiments.map(({units}) => units.map(({name}) => name))).toEqual([
            ['Beacon Marshal', 'Bastion Guard'],
            ['Lampwright', 'Marchland Arbalests'],
        ]);
    });

    test('infers reinforcement from the model count', () => {
        expect(importText(LISTBOT_TEXT).units.map((unit) => unit.isReinforced)).toEqual([false, true, false, false]);
    });

    test('resolves unlabelled brackets, including a lore below the last unit', () => {
        expect(importText(LISTBOT_TEXT).list).toMatchObject({
            optionIdsByKind: {spellLore: 'lore-of-the-lens', manifestationLore: 'wandering-omens'},
            battleTacticCardIds: ['break-the-line'],
        });
    });

    test('reads the total below the units', () => {
        expect(importText(LISTBOT_TEXT)).toMatchObject({printedPoints: 810, list: {pointsLimit: 1000}});
    });
});

describe('a flat list', () => {
    test.each([
        'Beacon Spears (110 points)',
        'beacon spears (110 pts)',
        'Beacon Spears [110pts]',
        'Beacon Spears - 110 points',
        'Beacon Spears\t110',
        '- Beacon Spears (110)',
        '1. Beacon Spears (110)',
        '10x Beacon Spears (110)',
        '1 x Beacon Spears (110)',
        'Beacon Spears',
    ])('reads %j as one unassigned unit', (line) => {
        expect(importText(`Highbeacon Wardens\n${line}`).units).toMatchObject([
            {name: 'Beacon Spears', role: 'unassigned', size: 10},
        ]);
    });

    test.each([
        'Beacon Spears (220 points)',
        '20 Beacon Spears (200)',
        'Beacon Spears x20',
        'Beacon Spears (20 models) (200)',
        'Beacon Spears (Reinforced) (300)',
        'Beacon Spears (300) - reinforced',
    ])('reads %j as a reinforced unit', (line) => {
        expect(importText(`Highbeacon Wardens\n${line}`).units).toMatchObject([{name: 'Beacon Spears', size: 20}]);
    });

    test('reads a count below the unit size as copies', () => {
        expect(importText('Highbeacon Wardens\n2x Beacon Spears (220)').units).toMatchObject([{size: 10}, {size: 10}]);
    });

    test('keeps every unit of a bulleted list without costs', () => {
        expect(importText('Highbeacon Wardens\n- Lampwright\n- Beacon Spears').units).toHaveLength(2);
    });
});

describe('the header', () => {
    test.each([
        'Highbeacon Wardens | The Dawn Ride\nArmy of Renown',
        'Highbeacon Wardens | The Dawn Ride',
        'Highbeacon Wardens - The Dawn Ride',
        'The Dawn Ride',
    ])('%j selects the Army of Renown', (header) => {
        expect(importText(`${header}\nRegiment 1\nLampwright (120)`).list.armyId).toBe('the-dawn-ride');
    });

    test('takes the faction from the middle of three parts', () => {
        const [sourceList] = readListText(
            'Wild Hosts | Mosstusk Clans | Walking Forest\nTusk Chief (130)',
            SAMPLE_SNAPSHOT.factions,
        );

        expect(sourceList.factionId).toBe('mosstusk-clans');
    });

    test('is not needed, as the units give the faction', () => {
        expect(importText('Brine Witch (140 points)\nDrowned Crew (100 points)').list.factionId).toBe(
            'gloamtide-court',
        );
    });

    test('takes the title from the line above a total that stands alone', () => {
        expect(importText(PLAIN_TEXT.replace(' 1510/', '\n\n1510/')).list.name).toBe('Night Watch');
    });

    test('infers the season from a card when there is no handbook line', () => {
        expect(
            importText('Mosstusk Clans\nBattle Tactic Cards: Tighten the Noose\nTusk Chief (130)').list.seasonId,
        ).toBe('2025-26');
    });

    test('infers the season from a seasonal unit', () => {
        expect(importText('Mosstusk Clans\nBracken Stompers [SoG] (180)').list.seasonId).toBe('2025-26');
    });

    test('reads a handbook that is joined to the formation line', () => {
        expect(
            importText("Mosstusk Clans\nWalking Forest General's Handbook 2025-26\nTusk Chief (130)").list,
        ).toMatchObject({
            seasonId: '2025-26',
            optionIdsByKind: {formation: 'walking-forest'},
        });
    });
});

test('a roster’s catalogue name selects the Army of Renown', () => {
    const text = samples.ROSTER_JSON.replace('"Highbeacon Wardens"', '"Highbeacon Wardens - The Dawn Ride"');

    expect(importText(text).list.armyId).toBe('the-dawn-ride');
});

test('a companion without a cost joins its regiment', () => {
    const {regiments} = importText('Gloamtide Court\nRegiment 1\nQueen Maren (380)\nThe Pale Handmaidens');

    expect(regiments[0].members).toMatchObject([{name: 'The Pale Handmaidens'}]);
});

test('terrain inside a regiment becomes the list’s terrain', () => {
    const {list} = importText('Gloamtide Court\nRegiment 1\nBrine Witch (140)\nsunken belfry');

    expect(list.optionIdsByKind.terrain).toBe('sunken-belfry-terrain');
});

test('a Legends bullet allows Legends', () => {
    expect(importText('Highbeacon Wardens\nOld Watch Veterans (140)\n• Legends').list.allowLegends).toBe(true);
});

test('an illegal list imports with its violations', () => {
    const result = importText('Highbeacon Wardens\nRegiment 1\nYsolde Varr (290)\nRegiment 2\nYsolde Varr (290)');

    expect(validateList(result).map(({code}) => code)).toEqual(
        expect.arrayContaining(['missingGeneral', 'duplicateUnique']),
    );
});

test.each(SAMPLE_SNAPSHOT.factions.map(({id}) => id))('the example for %s imports as a legal list', (factionId) => {
    const result = importText(createExampleListText(getSampleRules(factionId), createFakeEnvironment()));

    expect([...result.unmatchedLines, ...validateList(result)]).toEqual([]);
});
