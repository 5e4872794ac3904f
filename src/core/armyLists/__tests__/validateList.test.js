import times from 'lodash/times.js';
import {getFixEdit, validateList} from 'core/armyLists';
import {buildResolvedList, CLANS, COURT, findUnit, getViolationCodes, REAVERS, updateRules, WARDENS} from './support';

const MARSHAL = 'beacon-marshal';
const DAWNWING = 'marshal-on-dawnwing';
const SPEARS = 'beacon-spears';
const DAWN_RIDE = 'the-dawn-ride';
const TOLL_TAKERS = ['the-toll-takers'];

const repeatSpears = (count) => times(count, () => SPEARS);
const enhanceUnit = (warscrollId, ...enhancementIds) => ({warscrollId, enhancementIds});
const armGuard = (size, hammerCount) => ({
    warscrollId: 'bastion-guard',
    size,
    weaponOptionCounts: {'gatebreaker-hammer': hammerCount},
});

function buildCase({rules = WARDENS, ...definition}) {
    return buildResolvedList(rules, {regiments: [[MARSHAL]], ...definition});
}

function listCodes(definition) {
    return validateList(buildCase(definition)).map(({code}) => code);
}

test.each([
    ['a total equal to the limit', {pointsLimit: 340, regiments: [[MARSHAL, SPEARS, SPEARS]]}],
    ['a unit at exactly half the limit', {pointsLimit: 240}],
    ['four units with the general', {regiments: [[MARSHAL, ...repeatSpears(4)]]}],
    ['a slot-free unit in a full regiment', {regiments: [[MARSHAL, ...repeatSpears(4), 'lamp-bearers']]}],
    ['five regiments', {regiments: times(5, () => [MARSHAL])}],
    ['a reinforced unit with twice the weapon options', {regiments: [[MARSHAL, armGuard(10, 2)]]}],
    ['a Legends unit after opting in', {allowLegends: true, auxiliaries: ['old-watch-veterans']}],
    ['an enhancement of each kind on one hero', {regiments: [[enhanceUnit(MARSHAL, 'ashwalker', 'bottled-dawn')]]}],
    ['an Army of Renown within its ratio', {armyId: DAWN_RIDE, regiments: [[DAWNWING, SPEARS, 'lantern-knights']]}],
    ['a leader with its companion', {rules: COURT, regiments: [['queen-maren', 'the-pale-handmaidens']]}],
])('accepts %s', (_, definition) => {
    expect(listCodes(definition)).toEqual([]);
});

const ILLEGAL_CASES = [
    ['overLimit', 'one point too many', {pointsLimit: 339, regiments: [[MARSHAL, SPEARS, SPEARS]]}],
    ['unitOverHalfLimit', 'a unit above half the limit', {pointsLimit: 239}],
    ['missingGeneral', 'no general', {regiments: [[{warscrollId: MARSHAL, isGeneral: false}]]}],
    ['multipleGenerals', 'two generals', {regiments: [[MARSHAL], [{warscrollId: MARSHAL, isGeneral: true}]]}],
    [
        'ineligibleGeneral',
        'a general who is no hero',
        {regiments: [], auxiliaries: [{warscrollId: SPEARS, isGeneral: true}]},
    ],
    [
        'ineligibleGeneral',
        'an auxiliary general',
        {regiments: [], auxiliaries: [{warscrollId: MARSHAL, isGeneral: true}]},
    ],
    ['ineligibleGeneral', 'a Warmaster who leads another regiment', {regiments: [[MARSHAL], ['ysolde-varr']]}],
    ['ineligibleGeneral', 'an auxiliary Warmaster', {auxiliaries: ['ysolde-varr']}],
    ['ineligibleGeneral', 'a hero who can never command', {rules: CLANS, regiments: [['log-drummer']]}],
    [
        'ineligibleGeneral',
        'a general that the army forbids',
        {armyId: DAWN_RIDE, regiments: [['lampwright'], [DAWNWING]]},
    ],
    ['duplicateUnique', 'two copies of a unique hero', {regiments: [['ysolde-varr'], ['ysolde-varr']]}],
    [
        'mutuallyExclusiveUnits',
        'two versions of a unit',
        {rules: REAVERS, regiments: [['pactlord'], ['pactlord-scourge-of-aqshy']]},
    ],
    ['invalidSize', 'too few models', {auxiliaries: [{warscrollId: SPEARS, size: 9}]}],
    ['invalidSize', 'too many models', {auxiliaries: [{warscrollId: SPEARS, size: 21}]}],
    ['invalidWeaponOptions', 'a weapon option taken too often', {auxiliaries: [armGuard(5, 2)]}],
    ['regimentTooLarge', 'five units with the general', {regiments: [[MARSHAL, ...repeatSpears(5)]]}],
    ['regimentTooLarge', 'four units with another leader', {regiments: [[MARSHAL], [MARSHAL, ...repeatSpears(4)]]}],
    ['unitNotAllowedInRegiment', 'a member outside the options', {regiments: [[MARSHAL, 'lampwright']]}],
    ['regimentOptionLimit', 'two of a 0-1 option', {regiments: [[MARSHAL, 'tower-ensign', 'tower-ensign']]}],
    ['ineligibleLeader', 'a leader who is no hero', {regiments: [[MARSHAL], [SPEARS]]}],
    ['tooManyRegiments', 'six regiments', {regiments: times(6, () => [MARSHAL])}],
    [
        'tooManyRegiments',
        'five and a Regiment of Renown',
        {regiments: times(5, () => [MARSHAL]), regimentOfRenownIds: TOLL_TAKERS},
    ],
    ['missingCompanion', 'a leader without its companion', {rules: COURT, regiments: [['queen-maren']]}],
    ['ineligibleAuxiliary', 'an auxiliary that needs a regiment', {auxiliaries: ['lamp-bearers']}],
    ['unassignedUnit', 'a unit without a position', {unassignedUnits: [SPEARS]}],
    ['invalidEnhancement', 'an enhanced unique hero', {regiments: [[enhanceUnit('ysolde-varr', 'ashwalker')]]}],
    [
        'invalidEnhancement',
        'two of a kind on one hero',
        {regiments: [[enhanceUnit(MARSHAL, 'ashwalker', 'voice-of-the-watch')]]},
    ],
    [
        'invalidEnhancement',
        'two of a kind in the army',
        {regiments: [[enhanceUnit(MARSHAL, 'ashwalker')], [enhanceUnit(MARSHAL, 'voice-of-the-watch')]]},
    ],
    [
        'invalidEnhancement',
        'another season’s enhancement',
        {seasonId: '2025-26', regiments: [[enhanceUnit(MARSHAL, 'ashwalker')]]},
    ],
    ['legendsNotAllowed', 'a Legends unit without opting in', {auxiliaries: ['old-watch-veterans']}],
    [
        'unitOutOfSeason',
        'another season’s unit',
        {rules: CLANS, regiments: [['tusk-chief', 'bracken-stompers-scourge-of-ghyran']]},
    ],
    ['armyUnitLimit', 'an exceeded ratio', {armyId: DAWN_RIDE, regiments: [[DAWNWING, SPEARS]]}],
    [
        'unavailableOption',
        'a formation in an Army of Renown',
        {armyId: DAWN_RIDE, regiments: [[DAWNWING]], optionIds: ['sallying-host']},
    ],
    [
        'unavailableOption',
        'an ineligible Regiment of Renown',
        {rules: CLANS, regiments: [['tusk-chief']], regimentOfRenownIds: TOLL_TAKERS},
    ],
    ['removedOption', 'another season’s card', {cardIds: ['tighten-the-noose']}],
    ['removedSeason', 'an unknown season', {seasonId: '2019-20'}],
    ['tooManyTacticCards', 'three cards', {cardIds: ['break-the-line', 'the-long-march', 'trial-by-fire']}],
];

test.each(ILLEGAL_CASES)('reports only %s for %s', (expectedCode, _, definition) => {
    expect(listCodes(definition)).toEqual([expectedCode]);
});

test.each(ILLEGAL_CASES.filter(([, , definition]) => getFixEdit(validateList(buildCase(definition))[0].fix)))(
    'the one-tap fix of %s for %s makes the list valid',
    (code, _, definition) => {
        const resolvedList = buildCase(definition);
        const editList = getFixEdit(validateList(resolvedList)[0].fix);

        expect(getViolationCodes(editList(resolvedList.list), resolvedList.factionRules)).toEqual([]);
    },
);

test('reports missingRequiredUnit for an Army of Renown without its required hero', () => {
    expect(listCodes({armyId: DAWN_RIDE, regiments: []})).toContain('missingRequiredUnit');
});

test('a violation names its units and its rule', () => {
    const resolvedList = buildCase({regiments: [[MARSHAL, 'lampwright']]});

    expect(validateList(resolvedList)[0]).toMatchObject({
        title: 'Lampwright can’t join Beacon Marshal',
        detail: 'It isn’t among that hero’s regiment options.',
        unitIds: [findUnit(resolvedList, 'lampwright').id],
    });
});

test('a Warmaster who can never be the general does not force the choice', () => {
    const rules = updateRules(WARDENS, ({army}) => (findUnit(army, 'ysolde-varr').cannotBeGeneral = true));

    expect(listCodes({rules, regiments: [[MARSHAL], ['ysolde-varr']]})).toEqual([]);
});

test('a hero with general priority ranks as a Warmaster', () => {
    const rules = updateRules(WARDENS, ({army}) => (findUnit(army, 'tower-ensign').hasGeneralPriority = true));

    expect(listCodes({rules, regiments: [[MARSHAL, 'tower-ensign']]})).toEqual(['ineligibleGeneral']);
});

test('a leadersOnly ratio ignores auxiliaries', () => {
    const limit = {unitIds: ['unit-lampwright'], min: 1, perUnitIds: ['unit-beacon-marshal'], leadersOnly: true};
    const rules = updateRules(WARDENS, ({army}) => army.countLimits.push(limit));

    expect(listCodes({rules, auxiliaries: ['lampwright']})).toEqual(['missingRequiredUnit']);
});

test('an enhancement cannot be taken twice even when its kind allows several', () => {
    const rules = updateRules(WARDENS, ({army}) => (army.enhancementLimits['Heroic Traits'] = 3));

    expect(listCodes({rules, regiments: times(2, () => [enhanceUnit(MARSHAL, 'ashwalker')])})).toEqual([
        'invalidEnhancement',
    ]);
});

describe('a Regiment of Renown', () => {
    function replaceFirstMember(factionRules, warscrollId) {
        return updateRules(
            factionRules,
            ({snapshot}) => (snapshot.regimentsOfRenown[0].members[0].warscrollId = warscrollId),
        );
    }

    test('counts towards a unique unit’s one copy', () => {
        const rules = replaceFirstMember(WARDENS, 'ysolde-varr');

        expect(listCodes({rules, regiments: [['ysolde-varr']], regimentOfRenownIds: TOLL_TAKERS})).toEqual([
            'duplicateUnique',
        ]);
    });

    test('does not force the general with its Warmaster', () => {
        const rules = replaceFirstMember(WARDENS, 'ysolde-varr');

        expect(listCodes({rules, regimentOfRenownIds: TOLL_TAKERS})).toEqual([]);
    });

    test('excludes the seasonal version of its member', () => {
        const rules = replaceFirstMember(REAVERS, 'pactlord');

        expect(
            listCodes({rules, regiments: [['pactlord-scourge-of-aqshy']], regimentOfRenownIds: TOLL_TAKERS}),
        ).toEqual(['mutuallyExclusiveUnits']);
    });

    test('cannot join another', () => {
        const rules = updateRules(WARDENS, ({snapshot}) =>
            snapshot.regimentsOfRenown.push({...snapshot.regimentsOfRenown[0], id: 'second'}),
        );

        expect(listCodes({rules, regimentOfRenownIds: [...TOLL_TAKERS, 'second']})).toEqual([
            'tooManyRegimentsOfRenown',
        ]);
    });

    test('needs at least one of its optional members', () => {
        const rules = updateRules(WARDENS, ({snapshot}) =>
            snapshot.regimentsOfRenown[0].members.forEach((member) => (member.min = 0)),
        );

        expect(listCodes({rules, regimentOfRenownIds: TOLL_TAKERS})).toEqual(['emptyRegimentOfRenown']);
    });
});

test.each([
    [1, ['unitOverHalfLimit']],
    [2, []],
])('a Regiment of Renown of %i units above half the limit gives %j', (unitCount, expectedCodes) => {
    const rules = updateRules(WARDENS, ({snapshot}) => snapshot.regimentsOfRenown[0].members.splice(unitCount));

    expect(listCodes({rules, pointsLimit: 500, regimentOfRenownIds: TOLL_TAKERS})).toEqual(expectedCodes);
});
