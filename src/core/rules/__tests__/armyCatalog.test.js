import {getSampleRules} from 'dev/testing/sampleRules';
import {
    describePastSeasons,
    findUnitOffer,
    getLatestOptionPoints,
    groupArmyOptions,
    groupArmyWarscrolls,
    listArmyRegimentsOfRenown,
} from '../index.js';

const rules = getSampleRules('highbeacon-wardens');
const army = rules.armiesById.get('highbeacon-wardens');

function listNames(group) {
    return group.items.map((item) => item.name);
}

test('groups warscrolls by type, heroes first', () => {
    expect(groupArmyWarscrolls(rules, army, '').map((group) => group.title)).toEqual([
        'Heroes',
        'Infantry',
        'Cavalry',
        'War machines',
        'Terrain',
        'Manifestations',
    ]);
});

test('lists a manifestation that is in no lore', () => {
    const groups = groupArmyWarscrolls({...rules, optionsById: new Map()}, {...army, optionIds: []}, '');

    expect(listNames(groups.at(-1))).toEqual(['Sentinel Flame']);
});

test('sorts a Legends unit last, whatever its name', () => {
    const units = army.units.map((unit) => ({...unit, isLegends: unit.name === 'Beacon Marshal'}));

    expect(listNames(groupArmyWarscrolls(rules, {...army, units}, '')[0]).at(-1)).toBe('Beacon Marshal');
});

test('filters warscrolls by keyword', () => {
    expect(groupArmyWarscrolls(rules, army, 'wizard').flatMap(listNames)).toEqual(['Lampwright']);
});

test('gives each enhancement table its own group', () => {
    expect(groupArmyOptions(rules, army, ['formation', 'enhancement']).map((group) => group.title)).toEqual([
        'Battle formations',
        'Heroic Traits',
        'Artefacts of Power',
        'Battle Honours',
    ]);
});

test.each([
    ['highbeacon-wardens', ['the-toll-takers']],
    ['the-dawn-ride', []],
])('%s can include the Regiments of Renown %j', (armyId, expectedIds) => {
    expect(listArmyRegimentsOfRenown(rules, rules.armiesById.get(armyId)).map(({id}) => id)).toEqual(expectedIds);
});

test.each([
    [undefined, 210],
    ['the-dawn-ride', 220],
    ['removed-army', 210],
])('with armyId %s, a warscroll costs %i', (armyId, expectedPoints) => {
    expect(findUnitOffer(rules, {warscrollId: 'lantern-knights', armyId}).armyUnit.points).toBe(expectedPoints);
});

test('a manifestation has no offer', () => {
    expect(findUnitOffer(rules, {warscrollId: 'clockwork-comet'})).toBeNull();
});

test('an option of past seasons costs what it did in the newest', () => {
    expect(getLatestOptionPoints({pointsBySeasonId: {'2024-25': 0, '2025-26': 20}}, rules.seasons)).toBe(20);
});

test.each([
    [['2025-26'], '2025-26 only'],
    [['2025-26', '2026-27'], null],
    [undefined, null],
])('describes seasonIds %j as %s', (seasonIds, expectedLabel) => {
    expect(describePastSeasons(seasonIds, rules.seasons)).toBe(expectedLabel);
});
