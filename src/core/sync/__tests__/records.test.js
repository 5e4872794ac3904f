import {createFakeEnvironment} from 'dev/environment.fake';
import {createRecord, editRecord} from '../records.js';

const environment = createFakeEnvironment();

function buildRecord(overrides) {
    return {...createRecord({id: 'list-1', kind: 'list', body: {name: 'Vanguard'}}, environment), ...overrides};
}

test('an edit increases updatedAt when the clock is behind the record', () => {
    const record = buildRecord({updatedAt: '2030-01-01T00:00:00.000Z'});

    expect(editRecord(record, {}, environment).updatedAt).toBe('2030-01-01T00:00:00.001Z');
});

test('an edit keeps body fields that it does not mention', () => {
    const record = buildRecord({body: {name: 'Vanguard', futureField: 1}});

    expect(editRecord(record, {name: 'Rearguard'}, environment).body).toEqual({name: 'Rearguard', futureField: 1});
});

test('an edit of a pending record keeps its changeId', () => {
    expect(editRecord(buildRecord({changeId: 'change-1'}), {}, environment).changeId).toBe('change-1');
});

test('an edit of a synced record assigns a changeId', () => {
    expect(editRecord(buildRecord({changeId: null}), {}, environment).changeId).toEqual(expect.any(String));
});

test('an edit clears conflictOf and rejection', () => {
    const record = buildRecord({conflictOf: 'list-0', rejection: 'invalid'});

    expect(editRecord(record, {}, environment)).toMatchObject({conflictOf: null, rejection: null});
});

test('a null body makes a tombstone', () => {
    expect(editRecord(buildRecord(), null, environment)).toMatchObject({deleted: true, body: null});
});
