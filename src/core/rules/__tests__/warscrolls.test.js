import {countWeapons, formatKeyword, getUnitTypeKeyword, hasKeyword} from '../warscrolls.js';

const WARSCROLL = {
    modelCount: 5,
    keywords: ['INFANTRY', 'HERO', 'WIZARD (2)'],
    weapons: [{defaultCount: 5}, {defaultCount: 0}],
    weaponOptions: [{id: 'maul', addedWeaponIndexes: [1], replacedWeaponIndexes: [0]}],
};

test('hasKeyword ignores the parameter of a keyword', () => {
    expect(hasKeyword(WARSCROLL, 'WIZARD')).toBe(true);
});

test('hasKeyword rejects the prefix of a keyword', () => {
    expect(hasKeyword(WARSCROLL, 'INFANT')).toBe(false);
});

test('formatKeyword leaves minor words in lower case', () => {
    expect(formatKeyword('KEEPERS OF THE FLAME')).toBe('Keepers of the Flame');
});

test('a hero is listed under HERO rather than its unit type', () => {
    expect(getUnitTypeKeyword(WARSCROLL)).toBe('HERO');
});

test('a reinforced unit has twice the default weapons', () => {
    expect(countWeapons(WARSCROLL, 10)).toEqual([10, 0]);
});

test('a weapon option replaces one default weapon each time it is taken', () => {
    expect(countWeapons(WARSCROLL, 10, {maul: 2})).toEqual([8, 2]);
});
