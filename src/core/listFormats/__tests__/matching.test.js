import cloneDeep from 'lodash/cloneDeep.js';
import {MISSPELLED_TEXT, PLAIN_TEXT} from 'dev/seed/importSamples';
import {importText} from 'dev/testing/listImport';
import {SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';

function getUnitNames(text, options) {
    return importText(text, options).units.map(({name}) => name);
}

/** Returns the sample rules with another entry for one of the Wardens' warscrolls. */
function addUnitVariant(armyUnitId, fields) {
    const snapshot = cloneDeep(SAMPLE_SNAPSHOT);
    const {units} = snapshot.factions.find(({id}) => id === 'highbeacon-wardens').armies[0];
    units.push({...units.find(({id}) => id === armyUnitId), id: 'unit-variant', ...fields});
    return snapshot;
}

describe('a name that matches by itself', () => {
    test.each([
        ['Highbeacon Wardens', 'LAMP BEARERS', 'unit-lamp-bearers'],
        ['Highbeacon Wardens', 'Lampbearers', 'unit-lamp-bearers'],
        ['Highbeacon Wardens', 'Ysolde Varr the Last Light', 'unit-ysolde-varr'],
        ['Highbeacon Wardens', 'Lantern Knight', 'unit-lantern-knights'],
        ['Highbeacon Wardens', 'Bastion Guards', 'unit-bastion-guard'],
        ['Highbeacon Wardens', 'Ysolde', 'unit-ysolde-varr'],
        ['Highbeacon Wardens', 'Arbalests', 'unit-marchland-arbalests'],
        ['Gloamtide Court', 'Brine Witches', 'unit-brine-witch'],
        ['Cinderpact Reavers', 'Pactlord', 'unit-pactlord'],
        ['Cinderpact Reavers', 'Scourge of Aqshy Pactlord', 'unit-pactlord-scourge-of-aqshy'],
        ['Cinderpact Reavers', 'Pactlord [SoA]', 'unit-pactlord-scourge-of-aqshy'],
        ['Mosstusk Clans', 'SOG Bracken Stompers', 'unit-bracken-stompers-scourge-of-ghyran'],
    ])('%s: %s', (factionName, name, armyUnitId) => {
        expect(importText(`${factionName}\n${name} (100)`).list.units).toMatchObject([{armyUnitId}]);
    });

    test('an alias can stand for several units', () => {
        const snapshot = {
            ...SAMPLE_SNAPSHOT,
            aliases: [{alias: 'Tower Company', names: ['Tower Ensign', 'Beacon Spears']}],
        };

        expect(getUnitNames('Highbeacon Wardens\nTower Company (200)', {snapshot})).toEqual([
            'Tower Ensign',
            'Beacon Spears',
        ]);
    });

    test('two former units that are now one unique warscroll import once', () => {
        const snapshot = {
            ...SAMPLE_SNAPSHOT,
            aliases: [{alias: 'Ysolde’s Squire', names: ['Ysolde Varr, the Last Light']}],
        };

        expect(
            getUnitNames('Highbeacon Wardens\nRegiment 1\nYsolde Varr (290)\nYsolde’s Squire', {snapshot}),
        ).toHaveLength(1);
    });

    test.each([
        ['Lantern Knights (2 models) (90)', 'Lantern Knights (2 Models)'],
        ['Lantern Knights (90)', 'Lantern Knights'],
    ])('the size qualifier of %j chooses between a unit and its undersize entry', (line, expectedName) => {
        const snapshot = addUnitVariant('unit-lantern-knights', {
            name: 'Lantern Knights (2 Models)',
            points: 90,
            unitSizeMin: 2,
            unitSizeMax: 2,
        });

        expect(getUnitNames(`Highbeacon Wardens\n${line}`, {snapshot})).toEqual([expectedName]);
    });

    test('the position in a regiment chooses between a unit and its hero entry', () => {
        const snapshot = addUnitVariant('unit-sunlens-engine', {
            name: 'Sunlens Engine (Hero)',
            regimentOptions: {allowedUnitIds: [], limits: []},
        });

        expect(
            getUnitNames('Highbeacon Wardens\nRegiment 1\nSunlens Engine (170)\nSunlens Engine (170)', {snapshot}),
        ).toEqual(['Sunlens Engine (Hero)', 'Sunlens Engine']);
    });

    test('a card whose name contains "and" is not split', () => {
        const snapshot = cloneDeep(SAMPLE_SNAPSHOT);
        snapshot.seasons[0].battleTacticCards[0].name = 'Break and Scatter';
        const {battleTacticCards} = importText(
            'Gloamtide Court\nBattle Tactics Cards: Break and Scatter and The Long March\nBrine Witch (140)',
            {snapshot},
        );

        expect(battleTacticCards.map(({name}) => name)).toEqual(['Break and Scatter', 'The Long March']);
    });
});

describe('a line that matches nothing', () => {
    test('a misspelling is reported with its line number and a suggestion', () => {
        expect(importText(MISSPELLED_TEXT).unmatchedLines).toMatchObject([
            {text: 'Lantren Knights (210 points)', lineNumber: 6, suggestion: 'Lantern Knights'},
        ]);
    });

    test('a correction imports the line', () => {
        const corrections = new Map([['Lantren Knights', 'Lantern Knights']]);

        expect(getUnitNames(MISSPELLED_TEXT, {corrections})).toContain('Lantern Knights');
    });

    test.each([
        ['a short name that fits two units', 'Highbeacon Wardens\nMarshal (120)'],
        ['a mount alone', 'Highbeacon Wardens\nDawnwing (340)'],
        ['a hero without the mount that the army requires', 'Highbeacon Wardens | The Dawn Ride\nMarshal (120)'],
        ['a seasonal warscroll that the rules lack', 'Highbeacon Wardens\nScourge of Aqshy: Lampwright (120)'],
        ['another season’s warscroll', 'Cinderpact Reavers\nScourge of Ghyran Pactlord (160)'],
        ['a longer name', 'Highbeacon Wardens\nLampwright on Warhorse (120)'],
        ['another faction’s unit', 'Highbeacon Wardens\nBrine Witch (140)'],
        ['a property of Object.prototype', 'Highbeacon Wardens\nconstructor (140)'],
    ])('%s is never replaced by a unit', (description, text) => {
        expect(importText(text)).toMatchObject({units: [], unmatchedLines: [{lineNumber: 2}]});
    });

    test('its bullets do not reach the unit above it', () => {
        const {units} = importText(
            'Highbeacon Wardens\nBeacon Spears (110)\nMoon Archers (300)\n• Reinforced\n• General',
        );

        expect(units).toMatchObject([{size: 10, isGeneral: false}]);
    });

    test('an unknown bullet with a unit’s cost is an unmatched line, not an enhancement', () => {
        expect(importText('Highbeacon Wardens\nLampwright (120)\n- Moon Archers (300)').unmatchedLines).toHaveLength(1);
    });

    test('the members of an unmatched leader become unassigned', () => {
        expect(importText('Highbeacon Wardens\nRegiment 1\nMoon King (300)\nTower Ensign (90)').units).toMatchObject([
            {role: 'unassigned'},
        ]);
    });

    test('the members of an unknown Regiment of Renown do not become units', () => {
        const result = importText('Mosstusk Clans\nRegiments of Renown\nThe Bridge Gang (300)\nTusk Chief');

        expect(result).toMatchObject({units: [], unmatchedLines: [{kind: 'regimentOfRenown', lineNumber: 3}]});
    });

    test.each([
        ['formation', 'Sallying Host', 'Forgotten Phalanx'],
        ['enhancement', 'Mirrored Aegis', 'Rusty Spoon'],
        ['spellLore', 'Lore of the Lens', 'Parlour Tricks'],
        ['battleTacticCard', 'Break the Line', 'Run Away'],
        ['weapon', 'Gatebreaker Hammer', 'Pointed Stick'],
        ['season', "General's Handbook 2026-27", 'General’s Handbook 2031-32'],
    ])('an unknown %s is reported apart from the unit lines', (kind, knownName, name) => {
        expect(importText(PLAIN_TEXT.replace(knownName, name))).toMatchObject({
            unmatchedLines: [],
            skippedOptions: [{kind, name, reason: 'missing'}],
        });
    });

    test('a misspelled lore gets a suggestion', () => {
        expect(importText(PLAIN_TEXT.replace('the Lens', 'the Lense')).skippedOptions).toMatchObject([
            {suggestion: 'Lore of the Lens'},
        ]);
    });

    test('a second lore of one kind is reported as surplus', () => {
        const {skippedOptions} = importText(
            PLAIN_TEXT.replace('Omens (20 Points)', 'Omens (20 Points) and Lights of the High Tower'),
        );

        expect(skippedOptions).toMatchObject([{name: 'Lights of the High Tower', reason: 'surplus'}]);
    });
});

describe('faults reported in other importers', () => {
    test('asterisk bullets keep the general’s whole regiment', () => {
        const {regiments} = importText(PLAIN_TEXT.replaceAll('•', '*'));

        expect(regiments[0].units).toMatchObject([
            {name: 'Beacon Marshal', isGeneral: true},
            {name: 'Bastion Guard', isReinforced: true},
        ]);
    });

    test('"Scourge of Aqshy: Name" selects the seasonal warscroll', () => {
        expect(importText('Cinderpact Reavers\nScourge of Aqshy: Pactlord (140)').units).toMatchObject([
            {warscrollId: 'pactlord-scourge-of-aqshy'},
        ]);
    });

    test('"• Name - (20) Points" is recognised and charged once', () => {
        const result = importText(
            'Highbeacon Wardens\nRegiment 1\nBeacon Marshal (140)\n• Mirrored Aegis - (20) Points',
        );

        expect(result).toMatchObject({totalPoints: 140, units: [{enhancements: [{id: 'mirrored-aegis'}]}]});
    });

    test('a weapon option without a count is not an unknown enhancement', () => {
        const result = importText('Cinderpact Reavers\nOathburnt Warriors (200)\n• Pyre Glaive');

        expect(result).toMatchObject({skippedOptions: [], units: [{weaponOptionCounts: {'pyre-glaive': 1}}]});
    });

    test('an enhancement lands on its hero, not on the army or the leader', () => {
        const {list} = importText(
            'Highbeacon Wardens\nRegiment 1\nBeacon Marshal (120)\nTower Ensign (90)\n• Bottled Dawn',
        );

        expect([list.optionIdsByKind, ...list.units.map((unit) => unit.enhancementIds)]).toEqual([
            {},
            [],
            ['bottled-dawn'],
        ]);
    });

    test('a manifestation lore imports with its abilities', () => {
        const {option} = importText(PLAIN_TEXT).options.find(({kind}) => kind === 'manifestationLore');

        expect(option.rules).toHaveLength(3);
    });

    test('a Regiment of Renown imports with its abilities and warscrolls', () => {
        expect(importText(PLAIN_TEXT).regimentsOfRenown).toMatchObject([
            {
                regiment: {rules: SAMPLE_SNAPSHOT.regimentsOfRenown[0].rules},
                units: [{warscroll: {id: 'tusk-chief'}}, {warscroll: {id: 'barkhide-maulers'}}],
            },
        ]);
    });
});
