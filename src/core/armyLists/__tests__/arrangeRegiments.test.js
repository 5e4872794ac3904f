import fc from 'fast-check';
import times from 'lodash/times.js';
import {arrangeRegiments, MAX_ARRANGED_UNIT_COUNT, resolveList} from 'core/armyLists';
import {generateUnarrangedList} from 'dev/seed/generateList';
import {findFewestDropsExhaustively, isLegallyArranged} from 'dev/testing/searchArrangements';
import {buildResolvedList, CLANS, COURT, environment, findUnit, REAVERS, updateRules, WARDENS} from './support';

const repeatSpears = (count) => times(count, () => 'beacon-spears');

function arrangeDefinition(definition, rules = WARDENS) {
    return arrangeRegiments(buildResolvedList(rules, definition), environment);
}

function expectExhaustiveResult(resolvedList) {
    const {preview} = arrangeRegiments(resolvedList, environment);

    expect(preview?.dropCount).toBe(findFewestDropsExhaustively(resolvedList));
    expect(!preview || isLegallyArranged(preview)).toBe(true);
}

test('matches an exhaustive search on small sample lists', () => {
    fc.assert(
        fc.property(
            fc.constantFrom(WARDENS, REAVERS, COURT, CLANS),
            fc.nat(),
            fc.integer({min: 1, max: 3}),
            (rules, seed, heroCount) => {
                expectExhaustiveResult(
                    resolveList(generateUnarrangedList(rules, {seed, heroCount, unitCount: 6}, environment), rules),
                );
            },
        ),
        {numRuns: 25},
    );
});

test('matches an exhaustive search with overlapping limits and a one-way companion', () => {
    const heroes = ['beacon-marshal', 'lampwright'];
    const troops = ['beacon-spears', 'bastion-guard', 'lantern-knights', 'sunlens-engine', 'lamp-bearers'];
    const unitIds = (minLength) =>
        fc.subarray(
            troops.map((warscrollId) => `unit-${warscrollId}`),
            {minLength},
        );
    const limits = fc.array(fc.record({max: fc.integer({min: 1, max: 2}), unitIds: unitIds(2)}), {maxLength: 3});
    const options = fc.record({allowedUnitIds: unitIds(3), limits});

    fc.assert(
        fc.property(fc.tuple(options, options), (regimentOptions) => {
            const rules = updateRules(WARDENS, ({army}) => {
                heroes.forEach(
                    (warscrollId, index) => (findUnit(army, warscrollId).regimentOptions = regimentOptions[index]),
                );
                findUnit(army, 'lamp-bearers').requiredUnitIds = ['unit-beacon-spears'];
            });

            expectExhaustiveResult(buildResolvedList(rules, {unassignedUnits: [...heroes, ...troops]}));
        }),
        {numRuns: 40},
    );
});

test('keeps the general when another would give the same drops', () => {
    const {preview} = arrangeDefinition({
        regiments: [['vigil-chaplain'], ['beacon-marshal']],
        auxiliaries: repeatSpears(7),
    });

    expect([preview.general.name, preview.dropCount]).toEqual(['Vigil Chaplain', 2]);
});

test('changes the general when the additional slot saves a drop', () => {
    const {preview} = arrangeDefinition({
        regiments: [['lampwright'], ['beacon-marshal']],
        auxiliaries: times(4, () => 'lantern-knights'),
    });

    expect([preview.general.name, preview.dropCount]).toEqual(['Beacon Marshal', 2]);
});

test.each([
    [2000, 3],
    [640, 4],
])('with a limit of %i, the affordable arrangement has %i drops', (pointsLimit, expectedDropCount) => {
    // Only the lampwright accepts the spears, and it can lead only when both ensigns do.
    const rules = updateRules(WARDENS, ({army}) => {
        findUnit(army, 'beacon-marshal').regimentOptions = {
            allowedUnitIds: ['unit-tower-ensign', 'unit-lampwright'],
            limits: [],
        };
        findUnit(army, 'lampwright').regimentOptions = {allowedUnitIds: ['unit-beacon-spears'], limits: []};
        findUnit(army, 'tower-ensign').regimentOptions = {allowedUnitIds: [], limits: []};
        army.countLimits.push({
            unitIds: ['unit-tower-ensign'],
            min: 2,
            perUnitIds: ['unit-lampwright'],
            leadersOnly: true,
        });
    });
    const unassignedUnits = ['beacon-marshal', 'lampwright', 'tower-ensign', 'tower-ensign', ...repeatSpears(2)];

    expect(arrangeDefinition({pointsLimit, unassignedUnits}, rules).preview.dropCount).toBe(expectedDropCount);
});

test('leaves a regiment free for a Regiment of Renown', () => {
    const {preview} = arrangeDefinition({
        unassignedUnits: times(5, () => 'lampwright'),
        regimentOfRenownIds: ['the-toll-takers'],
    });

    expect([preview.regiments.length, preview.auxiliaries.length]).toEqual([4, 1]);
});

test.each([
    ['alreadyOptimal', 'a list at its fewest drops', {regiments: [['beacon-marshal', 'beacon-spears']]}],
    ['improved', 'an illegal list with fewer drops', {regiments: [['beacon-marshal', ...repeatSpears(5)]]}],
    [
        'improved',
        'an illegal list with equal drops',
        {regiments: [['beacon-marshal'], ['lampwright', 'lantern-knights']]},
    ],
    ['impossible', 'a list without a hero', {unassignedUnits: ['beacon-spears']}],
    ['tooLarge', 'too many units', {unassignedUnits: repeatSpears(MAX_ARRANGED_UNIT_COUNT + 1)}],
])('the status is %s for %s', (expectedStatus, _, definition) => {
    expect(arrangeDefinition(definition).status).toBe(expectedStatus);
});
