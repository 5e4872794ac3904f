import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import times from 'lodash/times.js';
import {createFakeStorage} from 'dev/storage.fake';
import {createAsyncKeyValueStorage} from '../asyncKeyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({createAsyncStorage: jest.fn()}));

let nativeStorage;

beforeEach(() => {
    nativeStorage = createFakeStorage();
    createAsyncStorage.mockReturnValue(nativeStorage);
});

test('getMany reads at most 500 keys in one native call', async () => {
    const getMany = jest.spyOn(nativeStorage, 'getMany');

    await createAsyncKeyValueStorage().getMany(times(1200, String));

    expect(getMany.mock.calls.map(([keys]) => keys.length)).toEqual([500, 500, 200]);
});

test('setMany measures the 1 MB limit in bytes', async () => {
    await expect(createAsyncKeyValueStorage().setMany({key: '€'.repeat(400000)})).rejects.toThrow(RangeError);
});
