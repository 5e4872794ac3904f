import fc from 'fast-check';
import {buildItem, buildItemSummary} from '../../../../dev/testing/collectionItems.js';
import {advanceItem, findMergeableItem, mergeItems, reviseItem, STAGES, summarizeItem} from '../index.js';

describe('advanceItem', () => {
    test('moves to the next stage', () => {
        expect(advanceItem(buildItem({stage: 'primed'})).stage).toBe('painted');
    });

    test('returns the same object at the last stage', () => {
        const item = buildItem({stage: 'battleReady'});

        expect(advanceItem(item)).toBe(item);
    });
});

describe('reviseItem', () => {
    test('splits off the models that keep their stage', () => {
        expect(reviseItem(buildItem(), {stage: 'painted'}, 4)).toEqual({
            item: buildItem({stage: 'painted', quantity: 4}),
            remainder: buildItem({stage: 'primed', quantity: 6}),
        });
    });

    test('does not split when the stage is unchanged', () => {
        expect(reviseItem(buildItem(), {quantity: 12}, 4)).toEqual({item: buildItem({quantity: 12}), remainder: null});
    });

    test('returns the same object when no field changes', () => {
        const item = buildItem();

        expect(reviseItem(item, {name: item.name}).item).toBe(item);
    });

    test('keeps unknown fields in both parts', () => {
        const {item, remainder} = reviseItem(buildItem({scheme: 'blue'}), {stage: 'based'}, 1);

        expect([item.scheme, remainder.scheme]).toEqual(['blue', 'blue']);
    });

    test('conserves models and leaves no empty part', () => {
        const count = fc.integer({min: 1, max: 40});
        fc.assert(
            fc.property(count, count, fc.constantFrom(...STAGES), (quantity, movedCount, stage) => {
                const {item, remainder} = reviseItem(buildItem({quantity}), {stage}, movedCount);

                expect(item.quantity + (remainder?.quantity ?? 0)).toBe(quantity);
                expect([item.quantity, remainder?.quantity]).not.toContain(0);
            }),
        );
    });
});

describe('mergeItems', () => {
    test('adds the quantities and keeps the only photo', () => {
        expect(mergeItems(buildItem(), buildItem({quantity: 5, photoUri: '/photos/a'}))).toEqual(
            buildItem({quantity: 15, photoUri: '/photos/a'}),
        );
    });

    test.each([
        ['another stage', {stage: 'based'}],
        ['another photo', {photoUri: '/photos/b'}],
        ['a total above the maximum quantity', {quantity: 990}],
    ])('refuses %s', (description, overrides) => {
        expect(mergeItems(buildItem({photoUri: '/photos/a'}), buildItem(overrides))).toBeNull();
    });
});

test('findMergeableItem skips the item itself and its conflict copy', () => {
    const item = buildItemSummary();
    const duplicate = buildItemSummary();

    expect(findMergeableItem(item, [item, buildItemSummary({conflictOf: item.id}), duplicate])).toBe(duplicate);
});

test.each([{stage: 'varnished'}, {quantity: '3'}, {name: null}])('summarizeItem rejects %j', (overrides) => {
    expect(() => summarizeItem(buildItem(overrides))).toThrow(TypeError);
});
