import {buildItemSummary} from '../../../../dev/testing/collectionItems.js';
import {calculateProgress, groupItemsByFaction, searchItems} from '../index.js';

const SPEARS = buildItemSummary({quantity: 10, stage: 'battleReady'});
const MARSHAL = buildItemSummary({name: 'Beacon Marshal', quantity: 1});
const THRALLS = buildItemSummary({name: 'Thralls', factionId: 'reavers', factionName: 'Reavers', quantity: 29});
const ITEMS = [SPEARS, MARSHAL, THRALLS];

describe('calculateProgress', () => {
    test('counts models, not items', () => {
        expect(calculateProgress(ITEMS)).toMatchObject({
            modelCount: 40,
            modelCountsByStage: {primed: 30, battleReady: 10},
            battleReadyPercentage: 25,
        });
    });

    test('excludes conflict copies', () => {
        expect(calculateProgress([SPEARS, buildItemSummary({conflictOf: SPEARS.id})]).modelCount).toBe(10);
    });

    test('stays below 100% while one model is unfinished', () => {
        expect(calculateProgress([{...SPEARS, quantity: 999}, MARSHAL]).battleReadyPercentage).toBe(99);
    });

    test('is 0% without models', () => {
        expect(calculateProgress([]).battleReadyPercentage).toBe(0);
    });
});

test('groupItemsByFaction starts with the faction that has the most models', () => {
    expect(groupItemsByFaction(ITEMS)).toMatchObject([
        {factionName: 'Reavers', items: [THRALLS], progress: {modelCount: 29}},
        {factionName: 'Highbeacon Wardens', items: [SPEARS, MARSHAL], progress: {modelCount: 11}},
    ]);
});

test.each([
    ['sorts by name', {query: '', stage: null}, [MARSHAL, SPEARS, THRALLS]],
    ['matches the name in any case', {query: 'SPEAR', stage: null}, [SPEARS]],
    ['matches the faction', {query: 'reavers', stage: null}, [THRALLS]],
    ['combines the query and the stage', {query: 'beacon', stage: 'primed'}, [MARSHAL]],
])('searchItems %s', (description, filter, expectedItems) => {
    expect(searchItems(ITEMS, filter)).toEqual(expectedItems);
});
