import times from 'lodash/times.js';
import {createFakeEnvironment} from 'dev/environment.fake';
import {createFakeStorage} from 'dev/storage.fake';
import {createRecordStore} from '../recordStore';
import {createRecordSummarizer} from '../recordSummarizer';

const ITEM = {id: 'item-1', kind: 'collectionItem', body: {name: 'Pactlord', stage: 'sprue', quantity: 0}};
const RECORD_KEY = 'accounts/user-1/records/item-1';
const SUMMARY_KEY = 'accounts/user-1/summaries/item-1';

let storage;

async function openStore(namespace = 'user-1') {
    const store = createRecordStore({
        storage,
        namespace,
        summarizer: createRecordSummarizer(null),
        environment: createFakeEnvironment(),
    });
    await store.loadSummaries();
    return store;
}

async function openStoreWithItem() {
    const store = await openStore();
    await store.saveRecord(ITEM);
    return store;
}

function addModel(item) {
    return {...item, quantity: item.quantity + 1};
}

async function failNextEdit(store) {
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));
    await expect(store.editRecord(ITEM.id, addModel)).rejects.toThrow('disk full');
}

async function readStoredBody() {
    return (await (await openStore()).openRecord(ITEM.id)).body;
}

beforeEach(() => {
    storage = createFakeStorage();
});

test('50 edits that are not awaited are all stored', async () => {
    const store = await openStoreWithItem();

    await Promise.all(times(50, () => store.editRecord(ITEM.id, addModel)));

    expect(await readStoredBody()).toEqual({...ITEM.body, quantity: 50});
});

test('a record and its summary are written in one transaction', async () => {
    const setMany = jest.spyOn(storage, 'setMany');

    await openStoreWithItem();

    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([[RECORD_KEY, SUMMARY_KEY]]);
});

test('loading current summaries reads no record', async () => {
    await openStoreWithItem();
    const getMany = jest.spyOn(storage, 'getMany');

    await openStore();

    expect(getMany.mock.calls.flat(2)).toEqual([SUMMARY_KEY]);
});

test('a missing summary is rebuilt from its record', async () => {
    await openStoreWithItem();
    await storage.removeMany([SUMMARY_KEY]);

    const store = await openStore();

    expect(store.summariesById.getValue().get(ITEM.id)).toMatchObject({quantity: 0, isPending: true});
});

test('an edit that returns the same body writes nothing', async () => {
    const store = await openStoreWithItem();
    const setMany = jest.spyOn(storage, 'setMany');

    await store.editRecord(ITEM.id, (item) => item);

    expect(setMany).not.toHaveBeenCalled();
});

test('an edit does not restore a deleted record', async () => {
    const store = await openStoreWithItem();
    await store.deleteRecord(ITEM.id);

    await store.editRecord(ITEM.id, addModel);

    expect(await readStoredBody()).toBeNull();
});

test('a namespace does not see the records of another', async () => {
    await openStoreWithItem();

    expect(await (await openStore('user-2')).openRecord(ITEM.id)).toBeNull();
});

describe('after a failed write', () => {
    test('the record is reported as unsaved', async () => {
        const store = await openStoreWithItem();

        await failNextEdit(store);

        expect(store.unsavedIds.getValue()).toEqual([ITEM.id]);
    });

    test('the next edit stores both edits', async () => {
        const store = await openStoreWithItem();
        await failNextEdit(store);

        await store.editRecord(ITEM.id, addModel);

        expect(await readStoredBody()).toEqual({...ITEM.body, quantity: 2});
    });

    test('a retry stores the edit', async () => {
        const store = await openStoreWithItem();
        await failNextEdit(store);

        await store.retryUnsavedRecords();

        expect(await readStoredBody()).toEqual({...ITEM.body, quantity: 1});
    });
});

describe.each([
    ['malformed text', '{"formatVersion":1,"val'],
    ['a later format', '{"formatVersion":2,"value":{}}'],
])('a record stored as %s', (description, text) => {
    const UNREADABLE_KEY = 'accounts/user-1/records/item-2';

    beforeEach(async () => {
        await openStoreWithItem();
        await storage.setMany({[UNREADABLE_KEY]: text});
    });

    test('is reported beside the readable records', async () => {
        const summaries = [...(await openStore()).summariesById.getValue().values()];

        expect(summaries).toMatchObject([
            {id: 'item-1', quantity: 0},
            {id: 'item-2', isUnreadable: true},
        ]);
    });

    test('is kept when it is edited', async () => {
        await (await openStore()).editRecord('item-2', addModel);

        expect(await storage.getItem(UNREADABLE_KEY)).toBe(text);
    });

    test('is backed up when a readable version replaces it', async () => {
        const store = await openStore();

        await store.updateRecords(['item-2'], () => ({...ITEM, id: 'item-2'}));

        expect((await store.openRecord('item-2')).body).toEqual(ITEM.body);
        expect(await storage.getItem('accounts/user-1/unreadableRecords/item-2')).toBe(text);
    });
});

test('editRecords writes an edited and a new record in one transaction', async () => {
    const store = await openStoreWithItem();
    const setMany = jest.spyOn(storage, 'setMany');

    await store.editRecords(ITEM.kind, [ITEM.id, 'item-2'], ([item]) => [addModel(item), item]);

    expect(setMany).toHaveBeenCalledTimes(1);
    const records = await (await openStore()).readRecords([ITEM.id, 'item-2']);
    expect(records.map(({body}) => body.quantity)).toEqual([1, 0]);
});

test('editRecords creates no record for a null body', async () => {
    const store = await openStoreWithItem();

    await store.editRecords(ITEM.kind, [ITEM.id, 'item-2'], ([item]) => [addModel(item), null]);

    expect([...store.summariesById.getValue().keys()]).toEqual([ITEM.id]);
});
