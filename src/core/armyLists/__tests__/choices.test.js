import fc from 'fast-check';
import {
    addUnitWithCompanions,
    chooseSoleFreeOptions,
    classifyUnitChoice,
    createList,
    findAdjacentUnits,
    listEnhancementTables,
    listHints,
    listMoveChoices,
    listRegimentOfRenownChoices,
    listUnitChoices,
    listWeaponChoices,
    resolveList,
} from 'core/armyLists';
import {generateValidList} from 'dev/seed/generateList';
import {buildResolvedList, CLANS, COURT, environment, getViolationCodes, REAVERS, WARDENS} from './support';

function findChoice(definition, role, warscrollId) {
    const resolvedList = buildResolvedList(WARDENS, definition);
    const placement = {role, regimentId: role === 'member' ? resolvedList.regiments[0].id : null};
    return listUnitChoices(resolvedList, placement).find(({armyUnit}) => armyUnit.warscrollId === warscrollId);
}

describe('listUnitChoices', () => {
    test('objects to a unit exactly when the validator would', () => {
        const ignoredCodes = ['overLimit', 'ineligibleGeneral'];
        const roles = fc.constantFrom('leader', 'member', 'auxiliary');

        fc.assert(
            fc.property(fc.constantFrom(WARDENS, REAVERS, COURT, CLANS), fc.nat(), roles, (rules, seed, role) => {
                const resolvedList = resolveList(generateValidList(rules, {seed}, environment), rules);
                const placement = {role, regimentId: role === 'member' ? resolvedList.regiments.at(-1).id : null};

                for (const {armyUnit, objection} of listUnitChoices(resolvedList, placement).filter(
                    ({refusal}) => !refusal,
                )) {
                    const list = addUnitWithCompanions(resolvedList.list, armyUnit, placement, rules, environment);
                    const isIllegal = getViolationCodes(list, rules).some((code) => !ignoredCodes.includes(code));
                    expect([armyUnit.name, objection !== null]).toEqual([armyUnit.name, isIllegal]);
                }
            }),
            {numRuns: 30},
        );
    });

    test('a unit beyond the remaining points is offered with its excess', () => {
        const choice = findChoice(
            {pointsLimit: 400, regiments: [['beacon-marshal', 'bastion-guard']]},
            'member',
            'beacon-spears',
        );

        expect([classifyUnitChoice(choice), choice.excessPoints]).toEqual(['overPoints', 20]);
    });

    test('an auxiliary’s points include its surcharge', () => {
        expect(findChoice({auxiliaries: ['bastion-guard']}, 'auxiliary', 'beacon-spears').points).toBe(130);
    });

    test('a reached limit names the member that reached it', () => {
        const {objection} = findChoice({regiments: [['beacon-marshal', 'tower-ensign']]}, 'member', 'tower-ensign');

        expect(objection).toBe('Limit of 1 reached by Tower Ensign');
    });
});

test('listMoveChoices objects only to the regiment that cannot take the unit', () => {
    const resolvedList = buildResolvedList(WARDENS, {
        regiments: [['beacon-marshal'], ['lampwright']],
        unassignedUnits: ['tower-ensign'],
    });

    const objectedChoices = listMoveChoices(resolvedList, resolvedList.unassignedUnits[0]).filter(
        ({objection}) => objection,
    );

    expect(objectedChoices.map(({name}) => name)).toEqual(['Join Lampwright']);
});

test('a regiment cannot be ordered above the general’s', () => {
    const resolvedList = buildResolvedList(WARDENS, {
        regiments: [['beacon-marshal'], ['lampwright'], ['tower-ensign']],
    });
    const [, lampwright, ensign] = resolvedList.units;

    expect(findAdjacentUnits(resolvedList, lampwright)).toEqual({previous: undefined, next: ensign});
});

test.each([
    ['beacon-marshal', ['Heroic Traits', 'Artefacts of Power']],
    ['bastion-guard', ['Battle Honours']],
    ['ysolde-varr', []],
])('%s is offered the enhancement tables %j', (warscrollId, expectedKinds) => {
    const resolvedList = buildResolvedList(WARDENS, {auxiliaries: [warscrollId]});

    expect(listEnhancementTables(resolvedList, resolvedList.units[0]).map(({kind}) => kind)).toEqual(expectedKinds);
});

test('a reinforced unit can take a weapon option twice as often', () => {
    const {units} = buildResolvedList(WARDENS, {
        auxiliaries: ['bastion-guard', {warscrollId: 'bastion-guard', size: 10}],
    });

    expect(units.map((unit) => listWeaponChoices(unit)[0].maxCount)).toEqual([1, 2]);
});

test('a Regiment of Renown is offered only to its eligible armies', () => {
    const countChoices = (rules) => listRegimentOfRenownChoices(buildResolvedList(rules, {})).length;

    expect([WARDENS, CLANS].map(countChoices)).toEqual([1, 0]);
});

test('chooseSoleFreeOptions leaves paid options and real choices to the player', () => {
    expect(chooseSoleFreeOptions(createList(WARDENS), WARDENS).optionIdsByKind).toEqual({
        spellLore: 'lore-of-the-lens',
        prayerLore: 'litanies-of-the-vigil',
    });
});

describe('listHints', () => {
    const optionIds = [
        'sallying-host',
        'lore-of-the-lens',
        'litanies-of-the-vigil',
        'wandering-omens',
        'watchfire-tower-terrain',
    ];
    const listTitles = (definition) =>
        listHints(buildResolvedList(WARDENS, {optionIds, ...definition})).map(({title}) => title);

    test('mentions an unused card', () => {
        expect(listTitles({cardIds: ['break-the-line']})).toEqual(['Pick 1 more battle tactic card']);
    });

    test('mentions each unused enhancement kind once', () => {
        const regiments = [[{warscrollId: 'beacon-marshal', enhancementIds: ['bottled-dawn']}], ['lampwright']];

        expect(listTitles({seasonId: '2024-25', regiments})).toEqual([
            'Beacon Marshal can take one of the Heroic Traits',
        ]);
    });
});
