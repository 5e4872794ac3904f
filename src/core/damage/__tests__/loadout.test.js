import fc from 'fast-check';
import sum from 'lodash/sum.js';
import {getMaxOptionCount, listCarriedWeapons, resolveWeaponKind} from '../loadout.js';

const HAMMER_OPTION = {id: 'hammer', maxCount: 1, addedWeaponIndexes: [1], replacedWeaponIndexes: [0]};

function createWarscroll(weapons, overrides) {
    return {
        modelCount: 5,
        hasChampion: true,
        keywords: [],
        weapons: weapons.map((weapon) => ({ranged: false, abilities: [], defaultCount: 5, ...weapon})),
        ...overrides,
    };
}

function listMeleeValues(combatant, name) {
    return listCarriedWeapons(combatant, false).map((weapon) => weapon[name]);
}

describe('modelCount', () => {
    const warscroll = createWarscroll([{}, {defaultCount: 0}], {weaponOptions: [HAMMER_OPTION]});

    test('follows reinforcement and weapon options', () => {
        expect(listMeleeValues({warscroll, size: 10, weaponOptionCounts: {hammer: 2}}, 'modelCount')).toEqual([8, 2]);
    });

    test('loses ordinary models before special weapons', () => {
        expect(
            listMeleeValues({warscroll, size: 10, modelsLeft: 3, weaponOptionCounts: {hammer: 2}}, 'modelCount'),
        ).toEqual([1, 2]);
    });

    test('falls for both a rider and its mount', () => {
        expect(listMeleeValues({warscroll: createWarscroll([{}, {}]), modelsLeft: 2}, 'modelCount')).toEqual([2, 2]);
    });

    test('sums to modelsLeft when each model carries one of several weapons', () => {
        fc.assert(
            fc.property(
                fc.array(fc.integer({min: 1, max: 9}), {minLength: 1, maxLength: 4}),
                fc.nat(),
                (counts, seed) => {
                    const modelCount = sum(counts);
                    const modelsLeft = seed % (modelCount + 1);
                    const mixedWarscroll = createWarscroll(
                        counts.map((defaultCount) => ({defaultCount})),
                        {modelCount},
                    );

                    expect(sum(listMeleeValues({warscroll: mixedWarscroll, modelsLeft}, 'modelCount'))).toBe(
                        modelsLeft,
                    );
                },
            ),
        );
    });
});

describe('championCount', () => {
    test.each([
        ['is 1 for each weapon that every model carries', [{}, {}], {}, [1, 1]],
        ['is 0 without a champion', [{}], {hasChampion: false}, [0]],
        ['is 0 for a Companion weapon', [{}, {abilities: ['Companion']}], {}, [1, 0]],
        ['is 1 for the Companion weapon of a Beast', [{abilities: ['Companion']}], {keywords: ['BEAST']}, [1]],
        ['is 1 for only one of two alternatives', [{defaultCount: 3}, {defaultCount: 2}], {}, [1, 0]],
        [
            'skips a weapon with excludesChampion',
            [{defaultCount: 4, excludesChampion: true}, {defaultCount: 1}],
            {},
            [0, 1],
        ],
        ['follows modelsPerChampion', [{}], {modelsPerChampion: 5}, [2]],
    ])('%s', (_, weapons, overrides, expected) => {
        expect(listMeleeValues({warscroll: createWarscroll(weapons, overrides), size: 10}, 'championCount')).toEqual(
            expected,
        );
    });
});

test('melee and ranged weapons are separate', () => {
    const warscroll = createWarscroll([{ranged: true}, {}]);

    expect(listCarriedWeapons({warscroll}, true)).toMatchObject([{index: 0}]);
});

test('resolveWeaponKind falls back to the only kind that a unit has', () => {
    expect(resolveWeaponKind({warscroll: createWarscroll([{}])}, true)).toEqual({isRanged: false, hasBothKinds: false});
});

test('getMaxOptionCount leaves room for the weapons that other options replace', () => {
    const axeOption = {id: 'axe', maxCount: 5, addedWeaponIndexes: [2], replacedWeaponIndexes: [0]};
    const warscroll = createWarscroll([{}, {defaultCount: 0}, {defaultCount: 0}], {
        weaponOptions: [HAMMER_OPTION, axeOption],
    });

    expect(getMaxOptionCount({warscroll, size: 10, weaponOptionCounts: {hammer: 2}}, axeOption)).toBe(8);
});
