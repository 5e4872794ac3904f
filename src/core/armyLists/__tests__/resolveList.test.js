import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import {itemizePoints, resolveList, setGeneral, setRegimentOfRenownMemberCount} from 'core/armyLists';
import {generateValidList} from 'dev/seed/generateList';
import {buildResolvedList, environment, findUnit, updateRules, WARDENS} from './support';

describe('pricing', () => {
    test('a reinforced unit costs twice its points', () => {
        const {totalPoints} = buildResolvedList(WARDENS, {unassignedUnits: [{warscrollId: 'beacon-spears', size: 20}]});

        expect(totalPoints).toBe(220);
    });

    test('a paid enhancement adds to its bearer’s points', () => {
        const {general} = buildResolvedList(WARDENS, {
            regiments: [[{warscrollId: 'beacon-marshal', enhancementIds: ['mirrored-aegis']}]],
        });

        expect(general).toMatchObject({basePoints: 120, points: 140});
    });

    test.each([
        ['2026-27', 60],
        ['2024-25', 0],
    ])('a paid formation, lore and terrain in %s cost %i', (seasonId, expectedPoints) => {
        const optionIds = ['sallying-host', 'wandering-omens', 'watchfire-tower-terrain'];

        expect(buildResolvedList(WARDENS, {seasonId, optionIds}).totalPoints).toBe(expectedPoints);
    });

    test.each([
        [0, '2026-27', 0],
        [1, '2026-27', 0],
        [2, '2026-27', 20],
        [4, '2026-27', 120],
        [4, '2024-25', 0],
    ])('%i auxiliaries in %s add a surcharge of %i', (auxiliaryCount, seasonId, expectedSurcharge) => {
        const auxiliaries = times(auxiliaryCount, () => 'beacon-spears');

        expect(buildResolvedList(WARDENS, {seasonId, auxiliaries}).totalPoints).toBe(
            110 * auxiliaryCount + expectedSurcharge,
        );
    });

    test('unassigned units add no surcharge', () => {
        expect(buildResolvedList(WARDENS, {unassignedUnits: ['beacon-spears', 'beacon-spears']}).totalPoints).toBe(220);
    });

    test('an optional member of a Regiment of Renown adds its points', () => {
        const rules = updateRules(WARDENS, ({snapshot}) =>
            Object.assign(snapshot.regimentsOfRenown[0].members[1], {min: 0, max: 2, points: 100}),
        );
        const {list} = buildResolvedList(rules, {regimentOfRenownIds: ['the-toll-takers']});

        const editedList = setRegimentOfRenownMemberCount(list, 'the-toll-takers', 'barkhide-maulers', 2);

        expect(resolveList(editedList, rules).totalPoints).toBe(540);
    });

    test('the itemised points add up to the total', () => {
        fc.assert(
            fc.property(fc.nat(), (seed) => {
                const resolvedList = resolveList(generateValidList(WARDENS, {seed}, environment), WARDENS);

                expect(sumBy(itemizePoints(resolvedList), 'points')).toBe(resolvedList.totalPoints);
            }),
            {numRuns: 20},
        );
    });
});

describe('grouping', () => {
    const resolvedList = buildResolvedList(WARDENS, {
        regiments: [['beacon-marshal', 'beacon-spears'], ['lampwright']],
        auxiliaries: ['sunlens-engine'],
        regimentOfRenownIds: ['the-toll-takers'],
        optionIds: ['watchfire-tower-terrain'],
    });

    test('drops are regiments, Regiments of Renown and auxiliaries, without terrain', () => {
        expect(resolvedList.dropCount).toBe(4);
    });

    test('modelCount includes the members of a Regiment of Renown', () => {
        expect(resolvedList.modelCount).toBe(1 + 10 + 1 + 1 + 1 + 3);
    });

    test('totalHealth multiplies each unit’s health by its size', () => {
        const {totalHealth} = buildResolvedList(WARDENS, {auxiliaries: [{warscrollId: 'bastion-guard', size: 10}]});

        expect(totalHealth).toBe(10 * WARDENS.warscrollsById.get('bastion-guard').health);
    });

    test('the general’s regiment comes first', () => {
        const list = setGeneral(resolvedList.list, findUnit(resolvedList, 'lampwright').id);

        expect(resolveList(list, WARDENS).regiments.map(({leader}) => leader.name)).toEqual([
            'Lampwright',
            'Beacon Marshal',
        ]);
    });
});

describe('identity after a rules update', () => {
    const {list} = buildResolvedList(WARDENS, {unassignedUnits: ['beacon-spears'], optionIds: ['sallying-host']});

    test.each([
        ['army unit id', {name: 'Pikes', warscrollId: 'bastion-guard'}],
        ['warscroll id', {name: 'Pikes', id: 'new-id'}],
        ['name', {id: 'new-id', warscrollId: 'bastion-guard'}],
    ])('a unit is found by its %s alone', (_, changedFields) => {
        const rules = updateRules(WARDENS, ({army}) =>
            Object.assign(findUnit(army, 'beacon-spears'), changedFields, {points: 999}),
        );

        expect(resolveList(list, rules).units[0].points).toBe(999);
    });

    test('the warscroll id wins over a name that another unit has taken', () => {
        const rules = updateRules(WARDENS, ({army}) => {
            Object.assign(findUnit(army, 'beacon-spears'), {id: 'new-id', name: 'Pikes'});
            findUnit(army, 'bastion-guard').name = 'Beacon Spears';
        });

        expect(resolveList(list, rules).units[0].name).toBe('Pikes');
    });

    test('an undersize unit with the same warscroll is not mistaken for the full unit', () => {
        const rules = updateRules(WARDENS, ({army}) => {
            const spears = Object.assign(findUnit(army, 'beacon-spears'), {id: 'new-id', name: 'Pikes'});
            army.units.unshift({...spears, id: 'undersize', name: 'Pikes (2 Models)', unitSizeMin: 2, unitSizeMax: 2});
        });

        expect(resolveList(list, rules).units[0].name).toBe('Pikes');
    });

    test('an option with a new id is found by its name', () => {
        const rules = updateRules(WARDENS, ({faction, army}) => {
            faction.options.find(({id}) => id === 'sallying-host').id = 'new-id';
            army.optionIds[army.optionIds.indexOf('sallying-host')] = 'new-id';
        });

        expect(resolveList(list, rules).options[0].id).toBe('new-id');
    });
});

test('without its faction’s rules, a list keeps its total', () => {
    const {list, totalPoints} = buildResolvedList(WARDENS, {
        regiments: [[{warscrollId: 'beacon-marshal', enhancementIds: ['mirrored-aegis']}]],
        auxiliaries: ['sunlens-engine', {warscrollId: 'beacon-spears', size: 20}],
        regimentOfRenownIds: ['the-toll-takers'],
        optionIds: ['sallying-host'],
    });

    expect(resolveList(list, null).totalPoints).toBe(totalPoints);
});
