import {
    addUnitWithCompanions,
    assignEnhancement,
    duplicateUnit,
    moveUnit,
    removeUnits,
    resolveList,
    setUnitSize,
    swapUnits,
} from 'core/armyLists';
import {buildResolvedList, COURT, environment, findUnit, getArmyUnit, WARDENS} from './support';

function addByWarscroll({list, factionRules}, warscrollId, placement) {
    return addUnitWithCompanions(list, getArmyUnit(factionRules, warscrollId), placement, factionRules, environment);
}

function listRegiments(list, factionRules = WARDENS) {
    return resolveList(list, factionRules).regiments.map(({units}) => units.map(({warscrollId}) => warscrollId));
}

const resolvedList = buildResolvedList(WARDENS, {
    regiments: [
        [{warscrollId: 'beacon-marshal', enhancementIds: ['ashwalker']}, 'beacon-spears', 'bastion-guard'],
        ['lampwright'],
    ],
});
const {list} = resolvedList;
const [marshal, spears, guard, lampwright] = list.units;

describe('addUnitWithCompanions', () => {
    test('does not appoint the first leader as general', () => {
        const editedList = addByWarscroll(buildResolvedList(WARDENS, {}), 'beacon-marshal', {role: 'leader'});

        expect(resolveList(editedList, WARDENS).general).toBeNull();
    });

    test('adds a leader’s companion to its regiment', () => {
        const editedList = addByWarscroll(buildResolvedList(COURT, {}), 'queen-maren', {role: 'leader'});

        expect(listRegiments(editedList, COURT)).toEqual([['queen-maren', 'the-pale-handmaidens']]);
    });

    test('reuses an unassigned unique companion', () => {
        const initial = buildResolvedList(COURT, {unassignedUnits: ['the-pale-handmaidens']});

        expect(addByWarscroll(initial, 'queen-maren', {role: 'leader'}).units.map(({role}) => role)).toEqual([
            'leader',
            'member',
        ]);
    });

    test('refuses a second copy of a unique unit', () => {
        const initial = buildResolvedList(WARDENS, {regiments: [['ysolde-varr']]});

        expect(addByWarscroll(initial, 'ysolde-varr', {role: 'auxiliary'})).toBe(initial.list);
    });

    test('replaces a leader and keeps its members', () => {
        const editedList = addByWarscroll(resolvedList, 'ysolde-varr', {
            role: 'leader',
            regimentId: marshal.regimentId,
        });

        expect(listRegiments(editedList)).toEqual([['ysolde-varr', 'beacon-spears', 'bastion-guard'], ['lampwright']]);
    });

    test('passes the general’s rank to a replacement leader', () => {
        const editedList = addByWarscroll(resolvedList, 'ysolde-varr', {
            role: 'leader',
            regimentId: marshal.regimentId,
        });

        expect(findUnit(editedList, 'ysolde-varr').isGeneral).toBe(true);
    });
});

test('removing a leader keeps its members, unassigned', () => {
    const {unassignedUnits} = resolveList(removeUnits(list, [marshal.id]), WARDENS);

    expect(unassignedUnits.map(({id}) => id)).toEqual([spears.id, guard.id]);
});

test('moveUnit puts a unit at the end of another regiment', () => {
    const editedList = moveUnit(list, spears.id, {role: 'member', regimentId: lampwright.regimentId}, environment);

    expect(listRegiments(editedList)).toEqual([
        ['beacon-marshal', 'bastion-guard'],
        ['lampwright', 'beacon-spears'],
    ]);
});

test('swapUnits reorders two members', () => {
    expect(listRegiments(swapUnits(list, guard.id, spears.id))[0]).toEqual([
        'beacon-marshal',
        'bastion-guard',
        'beacon-spears',
    ]);
});

test('swapUnits changes nothing when one of the units is gone', () => {
    expect(swapUnits(list, guard.id, 'removed')).toEqual(list);
});

test('the duplicate of a leader starts its own regiment', () => {
    expect(listRegiments(duplicateUnit(list, marshal.id, environment)).at(-1)).toEqual(['beacon-marshal']);
});

test('a duplicate has neither the rank nor the enhancements of its original', () => {
    expect(duplicateUnit(list, marshal.id, environment).units.at(-1)).toMatchObject({
        isGeneral: false,
        enhancementIds: [],
    });
});

test('setUnitSize scales the weapon options', () => {
    const reinforced = buildResolvedList(WARDENS, {
        auxiliaries: [{warscrollId: 'bastion-guard', size: 10, weaponOptionCounts: {'gatebreaker-hammer': 2}}],
    }).list;

    expect(setUnitSize(reinforced, reinforced.units[0].id, 5).units[0].weaponOptionCounts).toEqual({
        'gatebreaker-hammer': 1,
    });
});

describe('assignEnhancement', () => {
    test('replaces the unit’s enhancement of the same kind', () => {
        expect(assignEnhancement(list, marshal.id, 'voice-of-the-watch', WARDENS).units[0].enhancementIds).toEqual([
            'voice-of-the-watch',
        ]);
    });

    test('keeps the unit’s enhancement of another kind', () => {
        expect(assignEnhancement(list, marshal.id, 'bottled-dawn', WARDENS).units[0].enhancementIds).toEqual([
            'ashwalker',
            'bottled-dawn',
        ]);
    });

    test('takes the enhancement from its previous bearer', () => {
        const {units} = assignEnhancement(list, lampwright.id, 'ashwalker', WARDENS);

        expect(units.map(({enhancementIds}) => enhancementIds)).toEqual([[], [], [], ['ashwalker']]);
    });
});
