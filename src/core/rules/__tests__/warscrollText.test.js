import {getSampleRules, SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';
import {
    describeDefaultWeapons,
    describeWeaponOption,
    findGlossaryEntry,
    listCharacteristics,
    listUnitNotes,
    listWeaponCharacteristics,
    splitWarscrollName,
} from '../index.js';

const rules = getSampleRules('gloamtide-court');
const guard = rules.warscrollsById.get('barnacle-guard');

function formatCharacteristics(characteristics) {
    return characteristics.map(({label, value}) => `${label} ${value}`).join(', ');
}

test('a manifestation has Banish in the position of Control', () => {
    const characteristics = listCharacteristics({move: null, health: 6, save: 4, banishment: 7, wardSave: 6});

    expect(formatCharacteristics(characteristics)).toBe('Move –, Health 6, Save 4+, Banish 7+, Ward 6+');
});

test('distinguishes no Rend from a characteristic that an ability sets', () => {
    const weapon = {ranged: true, range: 12, attacks: 'D6', hit: 3, wound: null, rend: 0, damage: null};

    expect(formatCharacteristics(listWeaponCharacteristics(weapon))).toBe(
        'Range 12", Attacks D6, Hit 3+, Wound *, Rend –, Damage *',
    );
});

test.each([
    [{}, '1 in 5 models can replace **Encrusted Poleaxe** with **Anchor and Chain**.'],
    [{maxCount: 5, replacedWeaponIndexes: []}, 'Any model can also take **Anchor and Chain**.'],
])('describes a weapon option with %j', (fields, expectedText) => {
    expect(describeWeaponOption(guard, {...guard.weaponOptions[0], ...fields})).toBe(expectedText);
});

test('the default weapons exclude an optional one', () => {
    expect(describeDefaultWeapons(guard)).toBe('Armed with 5 × **Encrusted Poleaxe**.');
});

test('the default weapons need no description when every model has them all', () => {
    expect(describeDefaultWeapons(rules.warscrollsById.get('drowned-crew'))).toBeNull();
});

test('a note names a required companion', () => {
    const army = rules.armiesById.get('gloamtide-court');

    expect(listUnitNotes(army, army.unitsById.get('unit-queen-maren'))).toContain(
        'Must share a regiment with The Pale Handmaidens.',
    );
});

test.each([
    ['Ysolde Varr, the Last Light', 'Ysolde Varr', 'the Last Light'],
    ['Pactlord (Scourge of Aqshy)', 'Pactlord', 'Scourge of Aqshy'],
    ['Pactlord', 'Pactlord', undefined],
])('splits the name "%s"', (fullName, name, epithet) => {
    expect(splitWarscrollName(fullName)).toEqual({name, epithet});
});

test.each([
    ['WARD (5+)', 'Ward'],
    ['Crit (2 Hits)', 'Crit (2 Hits)'],
    ['Anti-Monster (+1 Rend)', 'Anti-X'],
    ['GLOAMTIDE COURT', undefined],
])('the glossary explains %s under %s', (term, expectedTerm) => {
    expect(findGlossaryEntry(SAMPLE_SNAPSHOT.glossary, term)?.term).toBe(expectedTerm);
});
