import {act, screen} from '@testing-library/react-native';
import {buildItemRecord} from 'dev/testing/collectionItems';
import {advanceTime, enterText, pressControl} from 'dev/testing/renderApp';
import {listItemLabels, openCollection} from './support';

const LAMPWRIGHT = buildItemRecord({warscrollId: 'lampwright', name: 'Lampwright', quantity: 1, stage: 'based'});

describe('adding', () => {
    beforeEach(async () => {
        await openCollection({records: []});
        await pressControl('Add miniatures');
    });

    test('a warscroll starts with its model count', async () => {
        await pressControl('Highbeacon Wardens', 'radio');
        await pressControl(/^Bastion Guard/);
        await pressControl('Add to collection');
        await pressControl('Done');

        expect(listItemLabels()).toEqual(['Bastion Guard, 5 miniatures, Sprue']);
    });

    test('a typed name is trimmed', async () => {
        await enterText('Search or type a name', ' Objective markers ');
        await pressControl(/^Add “Objective markers”/);
        await pressControl('Add to collection');
        await pressControl('Done');

        expect(listItemLabels()).toEqual(['Objective markers, 1 miniature, Sprue']);
    });

    test('an empty name is refused', async () => {
        await pressControl(/^Add by name/);
        await pressControl('Add to collection');

        expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    });

    test('closing asks before it discards a typed name', async () => {
        await pressControl(/^Add by name/);
        await enterText('Name', 'Ruined chapel');
        await pressControl('Close');

        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });
});

test('one tap advances an item', async () => {
    await openCollection();

    await pressControl('Advance Beacon Spears to Painted');

    expect(listItemLabels()).toEqual(['Beacon Spears, 10 miniatures, Painted']);
});

test('Undo restores the stage', async () => {
    await openCollection();
    await pressControl('Advance Beacon Spears to Painted');

    await pressControl('Undo');

    expect(listItemLabels()).toEqual(['Beacon Spears, 10 miniatures, Primed']);
});

test('moving only some models splits the item', async () => {
    await openCollection();

    await pressControl(/^Beacon Spears, /);
    await pressControl('Painted', 'radio');
    await pressControl('Decrease Miniatures to move');
    await pressControl('Save');

    expect(listItemLabels()).toEqual(['Beacon Spears, 1 miniature, Primed', 'Beacon Spears, 9 miniatures, Painted']);
});

test('closing asks before it discards a changed stage', async () => {
    await openCollection();
    await pressControl(/^Beacon Spears, /);
    await pressControl('Painted', 'radio');

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('two items at the same stage can be merged', async () => {
    await openCollection({records: [buildItemRecord({quantity: 4}), buildItemRecord({quantity: 6})]});

    await pressControl(/^Beacon Spears, 4/);
    await pressControl('Merge');

    expect(listItemLabels()).toEqual(['Beacon Spears, 10 miniatures, Primed']);
});

test('saving keeps a field that changed while the sheet was open', async () => {
    const {records} = await openCollection({records: [{id: 'item-1', ...buildItemRecord()}]});
    await pressControl(/^Beacon Spears, /);
    await pressControl('Increase Miniatures');

    await act(() => records.activeStore.getValue().editRecord('item-1', () => ({stage: 'based'})));
    await pressControl('Save');

    expect(listItemLabels()).toEqual(['Beacon Spears, 11 miniatures, Based']);
});

test('deleting the last item shows the empty state', async () => {
    await openCollection();

    await pressControl(/^Beacon Spears, /);
    await pressControl('Delete');
    await pressControl('Delete entry');

    expect(screen.getByText('No miniatures yet')).toBeOnTheScreen();
});

describe('search', () => {
    beforeEach(async () => {
        await openCollection({records: [buildItemRecord(), LAMPWRIGHT]});
        await pressControl('Search and filter');
    });

    test('filters by stage', async () => {
        await pressControl('Based', 'checkbox');

        expect(listItemLabels()).toEqual(['Lampwright, 1 miniature, Based']);
    });

    test('offers the nearest name', async () => {
        await enterText('Search name or faction', 'lampwrite');
        await pressControl('Search for Lampwright');

        expect(listItemLabels()).toEqual(['Lampwright, 1 miniature, Based']);
    });
});

describe('after premium expires', () => {
    beforeEach(async () => {
        const {billing} = await openCollection();
        await act(() => billing.setExpiry('2020-10-12T12:00:00.000Z'));
        await advanceTime();
    });

    test('the items stay readable', () => {
        expect(screen.getByText('Premium ended on 12 Oct 2020')).toBeOnTheScreen();
        expect(listItemLabels()).toEqual(['Beacon Spears, 10 miniatures, Primed']);
    });

    test('no control changes an item', async () => {
        expect(screen.queryByRole('button', {name: /^(Advance|Add)/})).toBeNull();

        await pressControl(/^Beacon Spears, /);

        expect(screen.queryByRole('button', {name: /^(Save|Delete)/})).toBeNull();
    });
});
