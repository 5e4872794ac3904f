import countBy from 'lodash/countBy.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {armies, findArmy, findUnit, listUnitNames, optionsById, snapshot, warscrollsById} from './snapshotQueries.js';
import {loadSnapshot, readDataJson} from './support.js';

/** Units, heroes and Legends units. */
const EXPECTED_COUNTS = {
    'Beasts of Chaos': [22, 4, 22],
    'Blades of Khorne': [41, 23, 11],
    Bonesplitterz: [12, 5, 12],
    'Cities of Sigmar': [69, 32, 2],
    'Daughters of Khaine': [29, 15, 5],
    'Disciples of Tzeentch': [35, 18, 5],
    'Flesh-eater Courts': [32, 18, 3],
    Fyreslayers: [22, 14, 1],
    'Gloomspite Gitz': [51, 20, 9],
    'Hedonites of Slaanesh': [38, 21, 6],
    'Helsmiths of Hashut': [21, 7, 1],
    'Idoneth Deepkin': [24, 14, 2],
    Ironjawz: [22, 10, 2],
    'Kharadron Overlords': [23, 11, 1],
    Kruleboyz: [23, 15, 2],
    'Lumineth Realm-lords': [31, 19, 2],
    'Maggotkin of Nurgle': [40, 24, 4],
    Nighthaunt: [34, 16, 5],
    'Ogor Mawtribes': [40, 20, 2],
    'Ossiarch Bonereapers': [30, 14, 2],
    Seraphon: [39, 17, 2],
    Skaven: [51, 24, 6],
    'Slaves to Darkness': [60, 25, 18],
    'Sons of Behemat': [14, 9, 0],
    'Soulblight Gravelords': [52, 30, 15],
    'Stormcast Eternals': [94, 46, 30],
    Sylvaneth: [28, 12, 3],
};

const mainArmies = armies.filter((army) => !army.isArmyOfRenown);
const mainUnits = mainArmies.flatMap((army) => army.units);
const options = [...optionsById.values()];

function hasKeyword(unit, keyword) {
    return warscrollsById.get(unit.warscrollId).keywords.includes(keyword);
}

/** The compiler replaces the non-breaking hyphen in a name, so that a typed search finds it. */
function normalizeWeapons(weapons) {
    const normalizedWeapons = weapons.map((weapon) => ({
        ...pick(weapon, ['ranged', 'attacks', 'hit', 'wound', 'rend', 'damage']),
        name: weapon.name.replaceAll('\u2011', '-'),
        abilities: weapon.abilities.toSorted(),
    }));
    return sortBy(normalizedWeapons, (weapon) => JSON.stringify(weapon));
}

function describeUnit(unit) {
    const warscroll = warscrollsById.get(unit.warscrollId);
    return {
        ...pick(unit, ['name', 'points', 'isLegends']),
        ...pick(warscroll, ['move', 'health', 'save', 'control', 'wardSave']),
        unitSize: unit.unitSizeMin,
        canReinforce: unit.unitSizeMax > unit.unitSizeMin,
        isUnique: hasKeyword(unit, 'UNIQUE'),
        isHero: hasKeyword(unit, 'HERO'),
        weapons: normalizeWeapons(warscroll.weapons),
    };
}

function describeCountLimits(armyName) {
    return findArmy(armyName).countLimits.map((limit) => ({
        ...pick(limit, ['min', 'max', 'leadersOnly']),
        units: limit.label ?? listUnitNames(armyName, limit.unitIds).join(),
        per: limit.perLabel ?? listUnitNames(armyName, limit.perUnitIds ?? []).join(),
    }));
}

test('has 27 factions, 98 armies, 977 units and 77 Regiments of Renown', () => {
    const counts = [snapshot.factions, armies, mainUnits, snapshot.regimentsOfRenown].map((items) => items.length);

    assert.deepEqual(counts, [27, 98, 977, 77]);
});

test('has all 1,109 warscrolls but the 4 of Path to Glory', () => {
    assert.deepEqual(countBy([...warscrollsById.values()], 'kind'), {unit: 1006, manifestation: 74, terrain: 25});
});

test('has the expected units, heroes and Legends units in each faction', () => {
    const counts = mainArmies.map(({name, units}) => {
        const heroes = units.filter((unit) => hasKeyword(unit, 'HERO'));
        return [name, [units.length, heroes.length, units.filter((unit) => unit.isLegends).length]];
    });

    assert.deepEqual(Object.fromEntries(counts), EXPECTED_COUNTS);
});

test('agrees with all 927 expected warscrolls', () => {
    const rows = readDataJson('expected-warscrolls.json');

    assert.equal(rows.length, 927);
    for (const row of rows) {
        const actual = {...pick(row, ['faction', 'regimentOptions']), ...describeUnit(findUnit(row.faction, row.name))};
        assert.deepEqual(actual, {...row, weapons: normalizeWeapons(row.weapons)});
    }
});

test('has the expected options across all armies', () => {
    const expected = {
        formation: 151,
        enhancement: 575,
        spellLore: 70,
        prayerLore: 45,
        manifestationLore: 60,
        terrain: 66,
    };

    assert.deepEqual(countBy(options, 'kind'), expected);
});

test('offers the expected options to the main armies in 2026-27', () => {
    const optionIds = new Set(mainArmies.flatMap((army) => army.optionIds));
    const currentOptions = options.filter((option) => optionIds.has(option.id) && '2026-27' in option.pointsBySeasonId);

    const expected = {
        formation: 113,
        enhancement: 323,
        spellLore: 28,
        prayerLore: 18,
        manifestationLore: 25,
        terrain: 25,
    };
    assert.deepEqual(countBy(currentOptions, 'kind'), expected);
});

test('charges for no option in 2024-25', () => {
    assert.deepEqual(
        options.filter((option) => option.pointsBySeasonId['2024-25'] > 0),
        [],
    );
});

test('has rules for every army, formation, lore and enhancement', () => {
    const owners = [...armies, ...options.filter((option) => option.kind !== 'terrain')];

    assert.deepEqual(
        owners.filter((owner) => owner.rules.length === 0),
        [],
    );
});

test('restricts each seasonal variant to its season', () => {
    const variants = mainUnits.filter((unit) => unit.name.includes('(Scourge of'));

    const counts = countBy(variants, (unit) => `${unit.name.match(/(\w+)\)$/)[1]} ${unit.seasonIds}`);
    assert.deepEqual(counts, {'Aqshy 2026-27': 50, 'Ghyran 2025-26': 44});
});

test('has six battle tactic cards in each season since 2025-26', () => {
    const counts = snapshot.seasons.map((season) => [season.id, season.battleTacticCards.length]);

    assert.deepEqual(Object.fromEntries(counts), {'2026-27': 6, '2025-26': 6, '2024-25': 0});
});

test('offers a free unit only together with the unit that pays for it', () => {
    const freeUnits = armies.flatMap((army) =>
        army.units.filter(
            (unit) =>
                unit.points === 0 && !army.countLimits.some((limit) => limit.min && limit.unitIds.includes(unit.id)),
        ),
    );

    assert.deepEqual(
        freeUnits.filter((unit) => !unit.requiredUnitIds),
        [],
    );
});

test('allows one undersize unit for each of its heroes', () => {
    assert.deepEqual(describeCountLimits('Maggotkin of Nurgle'), [
        {max: 1, units: 'Pusgoyle Blightlords (1 Model)', per: 'Lord of Afflictions'},
    ]);
});

test('balances the leaders of a Big Waaagh!', () => {
    assert.deepEqual(describeCountLimits('Big Waaagh!'), [
        {min: 1, max: 1, leadersOnly: true, units: 'Ironjawz Heroes', per: 'Kruleboyz Heroes'},
    ]);
});

test('limits the Aelf and Duardin units of Allies of the Free Cities', () => {
    assert.deepEqual(describeCountLimits('Allies of the Free Cities'), [
        {max: 1, units: 'Aelf units', per: 'Sigmarite units'},
        {max: 1, units: 'Duardin units', per: 'Sigmarite units'},
    ]);
});

test('dates each snapshot by its archive', () => {
    const dates = [loadSnapshot('2026-07'), snapshot].map(({publishedAt}) => publishedAt.slice(0, 10));

    assert.deepEqual(dates, ['2026-07-26', '2026-10-23']);
});
