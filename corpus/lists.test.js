import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {createFakeEnvironment} from '../dev/environment.fake.js';
import {buildList} from '../dev/seed/buildList.js';
import {generateUnarrangedList, generateValidList} from '../dev/seed/generateList.js';
import {findFewestDropsExhaustively, isLegallyArranged} from '../dev/testing/searchArrangements.js';
import {
    arrangeRegiments,
    assignEnhancement,
    createList,
    getPointsReview,
    listOptionChoices,
    listUnitChoices,
    markListReviewed,
    removeEnhancement,
    resolveList,
    setOption,
    validateList,
} from '../src/core/armyLists/index.js';
import {createFactionRules} from '../src/core/rules/index.js';
import {ILLEGAL_CHANGES} from './illegalListChanges.js';
import {loadSnapshot} from './support.js';

const SEEDS = [1, 2, 3];
const SMALL_LIST_COUNTS = [
    {heroCount: 2, unitCount: 7},
    {heroCount: 4, unitCount: 6},
];

const environment = createFakeEnvironment();
const snapshot = loadSnapshot('2026-10');

function listArmies(rulesSnapshot) {
    return rulesSnapshot.factions.flatMap((faction) => {
        const rules = createFactionRules(rulesSnapshot, faction.id);
        return faction.armies.map((army) => ({rules, army}));
    });
}

function generateLists(rulesSnapshot) {
    return listArmies(rulesSnapshot).flatMap(({rules, army}, armyIndex) =>
        SEEDS.map((seed) =>
            resolveList(generateValidList(rules, {seed: 10 * armyIndex + seed, armyId: army.id}, environment), rules),
        ),
    );
}

function findByName(items, name) {
    return [...items].find((item) => item.name === name);
}

function getRules(factionName) {
    return createFactionRules(snapshot, findByName(snapshot.factions, factionName).id);
}

function getWarscrollId(rules, unitName) {
    return findByName(rules.faction.armies[0].units, unitName).warscrollId;
}

function listCodes(list, rules) {
    return validateList(resolveList(list, rules)).map(({code}) => code);
}

const armies = listArmies(snapshot);
const validLists = generateLists(snapshot);

test('every army has a valid list of several units', () => {
    const failures = validLists.filter(
        (resolvedList) => validateList(resolvedList).length > 0 || resolvedList.units.length < 3,
    );

    assert.deepEqual(
        failures.map(({army}) => army.name),
        [],
    );
});

for (const [expectedCode, changeList] of Object.entries(ILLEGAL_CHANGES)) {
    test(`a single illegal change gives ${expectedCode} and no other violation`, (context) => {
        let checkedCount = 0;
        for (const resolvedList of validLists) {
            const changedList = changeList(resolvedList, environment);
            if (changedList) {
                assert.deepEqual(
                    [...new Set(listCodes(changedList, resolvedList.factionRules))],
                    [expectedCode],
                    resolvedList.army.name,
                );
                checkedCount++;
            }
        }
        context.diagnostic(`${checkedCount} of ${validLists.length} lists`);
        assert.ok(checkedCount > 0);
    });
}

describe('faults of other builders', () => {
    const skaven = getRules('Skaven');

    test('a regiment one unit too large is reported', () => {
        const regiment = ['Grey Seer', ...Array(5).fill('Clanrats')].map((name) => getWarscrollId(skaven, name));

        assert.deepEqual(listCodes(buildList(skaven, {regiments: [regiment]}, environment), skaven), [
            'regimentTooLarge',
        ]);
    });

    test('reinforced Doom-flayers are 4 models, 200 points and valid', () => {
        const regiment = [
            getWarscrollId(skaven, 'Grey Seer'),
            {warscrollId: getWarscrollId(skaven, 'Doom-flayers'), size: 4},
        ];
        const resolvedList = resolveList(buildList(skaven, {regiments: [regiment]}, environment), skaven);
        const {isReinforced, points} = resolvedList.units[1];

        assert.deepEqual([isReinforced, points, validateList(resolvedList)], [true, 200, []]);
    });

    test('Brand of Apoplexy adds 10 points to Chaos Warriors, and removing it subtracts 10', () => {
        const rules = getRules('Slaves to Darkness');
        const brandId = findByName(rules.optionsById.values(), 'Brand of Apoplexy').id;
        const list = buildList(rules, {auxiliaries: [getWarscrollId(rules, 'Chaos Warriors')]}, environment);
        const [{id: unitId, savedPoints}] = list.units;

        const brandedList = assignEnhancement(list, unitId, brandId, rules);

        assert.equal(resolveList(brandedList, rules).totalPoints, savedPoints + 10);
        assert.equal(resolveList(removeEnhancement(brandedList, unitId, brandId), rules).totalPoints, savedPoints);
    });

    test('lores and terrain are free in 2024-25', () => {
        const paidOptions = armies.flatMap(({rules, army}) => {
            const list = createList(rules, {armyId: army.id, seasonId: '2024-25'});
            return ['spellLore', 'prayerLore', 'manifestationLore', 'terrain']
                .flatMap((kind) => listOptionChoices(resolveList(list, rules), kind))
                .filter(({id, kind}) => resolveList(setOption(list, kind, id), rules).totalPoints > 0);
        });

        assert.deepEqual(
            paidOptions.map(({name}) => name),
            [],
        );
    });

    test('a leader that allows any Skaven unit accepts each one', () => {
        const list = buildList(skaven, {regiments: [[getWarscrollId(skaven, 'Grey Seer')]]}, environment);
        const troopChoices = listUnitChoices(resolveList(list, skaven), {
            role: 'member',
            regimentId: list.units[0].regimentId,
        }).filter(({armyUnit, keywords}) => !keywords.includes('HERO') && !armyUnit.isLegends && !armyUnit.seasonIds);

        assert.ok(troopChoices.length > 15);
        assert.deepEqual(
            troopChoices.filter(({objection}) => objection),
            [],
        );
    });

    test('every Army of Renown offers a leader', () => {
        const leaderlessArmies = armies.filter(({rules, army}) => {
            const resolvedList = resolveList(createList(rules, {armyId: army.id}), rules);
            return listUnitChoices(resolvedList, {role: 'leader'}).every(({objection}) => objection);
        });

        assert.deepEqual(
            leaderlessArmies.map(({army}) => army.name),
            [],
        );
    });
});

describe('arrangement', () => {
    test('matches an exhaustive search on small lists of every army', () => {
        armies.forEach(({rules, army}, seed) => {
            for (const counts of SMALL_LIST_COUNTS) {
                const list = generateUnarrangedList(rules, {seed, armyId: army.id, ...counts}, environment);
                const resolvedList = resolveList(list, rules);
                const {preview} = arrangeRegiments(resolvedList, environment);

                assert.equal(preview?.dropCount, findFewestDropsExhaustively(resolvedList), army.name);
                assert.ok(!preview || isLegallyArranged(preview), army.name);
            }
        });
    });

    test('keeps a valid list valid, with no more drops', () => {
        for (const resolvedList of validLists) {
            const {preview} = arrangeRegiments(resolvedList, environment);

            assert.deepEqual(validateList(preview), []);
            assert.ok(preview.dropCount <= resolvedList.dropCount, resolvedList.army.name);
        }
    });
});

describe('lists built on the July rules and opened on the October rules', () => {
    const pairs = generateLists(loadSnapshot('2026-07')).map((july) => {
        const october = resolveList(july.list, createFactionRules(snapshot, july.list.factionId));
        return {july, october, review: getPointsReview(october)};
    });

    test('report exactly the units whose points differ between the snapshots', (context) => {
        let changedCount = 0;
        for (const {july, october, review} of pairs) {
            for (const unit of july.units.filter(({armyUnit}) => october.army?.unitsById.has(armyUnit.id))) {
                const points = october.army.unitsById.get(unit.armyUnit.id).points * (unit.isReinforced ? 2 : 1);
                const item = review?.changedItems.find(({id}) => id === unit.id);

                assert.deepEqual(
                    item && [item.previousPoints, item.points],
                    points === unit.basePoints ? undefined : [unit.basePoints, points],
                );
                changedCount += item ? 1 : 0;
            }
        }
        context.diagnostic(
            `${changedCount} repriced units; ${pairs.filter(({review}) => review).length} of ${pairs.length} lists flagged`,
        );
        assert.ok(changedCount > 0);
    });

    test('show the July total as the previous one, or are unflagged at an equal total', () => {
        for (const {july, october, review} of pairs) {
            assert.equal(review?.previousTotalPoints ?? october.totalPoints, july.totalPoints, july.army.name);
        }
    });

    test('report every violation as new', () => {
        for (const {october, review} of pairs) {
            assert.deepEqual(review?.newViolations ?? [], validateList(october));
        }
    });

    test('report a unit as removed exactly when its ids and its name are all gone', () => {
        for (const {july, october, review} of pairs) {
            for (const {id, armyUnit} of july.units) {
                const isOffered = (october.army?.units ?? []).some((other) =>
                    ['id', 'warscrollId', 'name'].some((key) => other[key] === armyUnit[key]),
                );

                assert.equal(review?.removedItems.some((item) => item.id === id) ?? false, !isOffered, armyUnit.name);
            }
        }
    });

    test('lose the flag and no unit when accepted', () => {
        for (const {july, october} of pairs) {
            const accepted = resolveList(markListReviewed(july.list, october.factionRules), october.factionRules);

            assert.deepEqual([getPointsReview(accepted), accepted.units.length], [null, july.units.length]);
        }
    });
});
