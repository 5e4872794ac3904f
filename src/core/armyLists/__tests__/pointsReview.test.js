import pull from 'lodash/pull.js';
import {
    addUnit,
    applyListEdit,
    getPointsReview,
    markListReviewed,
    removeUnits,
    resolveList,
    setGeneral,
    setUnitSize,
    updateListSettings,
} from 'core/armyLists';
import {
    buildResolvedList,
    environment,
    findUnit,
    getArmyUnit,
    getViolationCodes,
    updateRules,
    WARDENS,
} from './support';

const {list} = buildResolvedList(WARDENS, {
    pointsLimit: 450,
    regiments: [['beacon-marshal', 'beacon-spears', 'bastion-guard']],
    optionIds: ['sallying-host'],
});
const spearsId = findUnit(list, 'beacon-spears').id;

const REPRICED = updateRules(WARDENS, ({army}) => (findUnit(army, 'beacon-spears').points = 130));
const WITHOUT_SPEARS = updateRules(WARDENS, ({army}) => pull(army.units, findUnit(army, 'beacon-spears')));

function reviewList(body, factionRules) {
    return getPointsReview(resolveList(body, factionRules));
}

function listChanges(body, factionRules) {
    return reviewList(body, factionRules).changedItems.map(({name, previousPoints, points}) => [
        name,
        previousPoints,
        points,
    ]);
}

function listNewCodes(body, factionRules) {
    return reviewList(body, factionRules).newViolations.map(({code}) => code);
}

describe('after a rules update', () => {
    test('an unaffected list needs no review', () => {
        const rules = updateRules(WARDENS, ({army}) => (findUnit(army, 'lampwright').points = 500));

        expect(reviewList(list, rules)).toBeNull();
    });

    test('a renamed unit alone needs no review', () => {
        const rules = updateRules(WARDENS, ({army}) => (findUnit(army, 'beacon-spears').name = 'Pikes'));

        expect(reviewList(list, rules)).toBeNull();
    });

    test('a repriced unit shows its old and new points', () => {
        expect(listChanges(list, REPRICED)).toEqual([['Beacon Spears', 110, 130]]);
    });

    test('a repriced option shows its old and new points', () => {
        const rules = updateRules(WARDENS, ({faction}) => {
            faction.options.find(({id}) => id === 'sallying-host').pointsBySeasonId['2026-27'] = 0;
        });

        expect(listChanges(list, rules)).toEqual([['Sallying Host', 20, 0]]);
    });

    test('a changed auxiliary surcharge is an item', () => {
        const rules = updateRules(WARDENS, ({snapshot}) => (snapshot.seasons[0].auxiliarySurchargeStep = 30));
        const auxiliaryList = buildResolvedList(WARDENS, {auxiliaries: ['beacon-spears', 'beacon-spears']}).list;

        expect(listChanges(auxiliaryList, rules)).toEqual([['Auxiliary surcharge', 20, 30]]);
    });

    test('the review has the previous total', () => {
        expect(reviewList(list, REPRICED).previousTotalPoints).toBe(440);
    });

    test('a violation that the list already had is not new', () => {
        const invalidList = applyListEdit(list, WARDENS, (current) => setGeneral(current, null));

        expect(listNewCodes(invalidList, REPRICED)).toEqual(['overLimit']);
    });

    test('changed regiment options need a review although no points changed', () => {
        const rules = updateRules(WARDENS, ({army}) =>
            pull(findUnit(army, 'beacon-marshal').regimentOptions.allowedUnitIds, 'unit-beacon-spears'),
        );

        expect(listNewCodes(list, rules)).toEqual(['unitNotAllowedInRegiment']);
    });

    test('a unit whose profile became smaller is not priced as reinforced', () => {
        const rules = updateRules(WARDENS, ({army}) =>
            Object.assign(findUnit(army, 'beacon-spears'), {unitSizeMin: 8, unitSizeMax: 16}),
        );

        expect(reviewList(list, rules)).toMatchObject({
            changedItems: [],
            newViolations: [{code: 'invalidSize', fix: {size: 8}}],
        });
    });

    test('a removed unit keeps its name and points', () => {
        expect(reviewList(list, WITHOUT_SPEARS).removedItems).toMatchObject([{name: 'Beacon Spears', points: 110}]);
    });

    test('a removed faction reports every unit and option', () => {
        expect(reviewList(list, null).removedItems).toHaveLength(4);
    });
});

describe('accepting a review', () => {
    test.each([
        ['new points', REPRICED],
        ['a removed unit', WITHOUT_SPEARS],
        ['a removed faction', null],
    ])('clears the flag for %s', (_, rules) => {
        expect(reviewList(markListReviewed(list, rules), rules)).toBeNull();
    });

    test('keeps a removed unit as a violation', () => {
        expect(getViolationCodes(markListReviewed(list, WITHOUT_SPEARS), WITHOUT_SPEARS)).toEqual(['removedUnit']);
    });

    test('loses nothing when a removed faction returns', () => {
        expect(markListReviewed(markListReviewed(list, null), WARDENS)).toEqual(list);
    });
});

describe('an edit to a flagged list', () => {
    test.each([
        ['new points', REPRICED],
        ['a removed unit', WITHOUT_SPEARS],
        ['a removed faction', null],
    ])('leaves the review of %s unchanged', (_, rules) => {
        const editedList = applyListEdit(list, rules, (current) => updateListSettings(current, {notes: 'Go first'}));

        expect(reviewList(editedList, rules)).toEqual(reviewList(list, rules));
    });

    test('doubles the old price of a unit that it reinforces', () => {
        const editedList = applyListEdit(list, REPRICED, (current) => setUnitSize(current, spearsId, 20));

        expect(listChanges(editedList, REPRICED)).toEqual([['Beacon Spears', 220, 260]]);
    });

    test('adds no item for a unit that it adds', () => {
        const armyUnit = getArmyUnit(REPRICED, 'beacon-spears');

        const editedList = applyListEdit(list, REPRICED, (current) =>
            addUnit(current, armyUnit, {size: 20}, environment),
        );

        expect(listChanges(editedList, REPRICED)).toEqual([['Beacon Spears', 110, 130]]);
    });

    test('adds no item for a price that a change of season causes', () => {
        const editedList = applyListEdit(list, REPRICED, (current) =>
            updateListSettings(current, {seasonId: '2024-25'}),
        );

        expect(listChanges(editedList, REPRICED)).toEqual([['Beacon Spears', 110, 130]]);
    });

    test('does not attribute its own violation to the update', () => {
        const editedList = applyListEdit(list, REPRICED, (current) => setGeneral(current, null));

        expect(listNewCodes(editedList, REPRICED)).toEqual(['overLimit']);
    });

    test('keeps the flag when it removes the only changed unit', () => {
        const editedList = applyListEdit(list, REPRICED, (current) => removeUnits(current, [spearsId]));

        expect(reviewList(editedList, REPRICED)).toMatchObject({changedItems: []});
    });
});
