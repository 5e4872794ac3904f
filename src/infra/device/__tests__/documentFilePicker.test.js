import {keepLocalCopy, pick} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import {createDocumentFilePicker} from '../documentFilePicker';

jest.mock('@react-native-documents/picker', () => ({
    errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
    keepLocalCopy: jest.fn(),
    pick: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({fs: {readFile: jest.fn(), stat: jest.fn(), unlink: jest.fn()}}));

const BYTES = Uint8Array.of(0x50, 0x4b, 0x00, 0xff);
const PICKED_DOCUMENT = {uri: 'content://documents/1', name: 'army.rosz', size: BYTES.length};
const {pickFile} = createDocumentFilePicker();

beforeEach(() => {
    jest.resetAllMocks();
    pick.mockResolvedValue([PICKED_DOCUMENT]);
    keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///app%20cache/list'}]);
    BlobUtil.fs.stat.mockResolvedValue({size: BYTES.length});
    BlobUtil.fs.readFile.mockResolvedValue(Buffer.from(BYTES).toString('base64'));
});

test('returns the bytes of a file of exactly maxByteCount', async () => {
    expect(await pickFile(4)).toEqual({outcome: 'picked', name: 'army.rosz', bytes: BYTES});
});

test('refuses a larger file without copying it', async () => {
    expect(await pickFile(3)).toEqual({outcome: 'tooLarge', name: 'army.rosz', byteCount: 4});
    expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('refuses a larger file of unreported size without reading it', async () => {
    pick.mockResolvedValue([{...PICKED_DOCUMENT, size: null}]);

    expect(await pickFile(3)).toEqual({outcome: 'tooLarge', name: 'army.rosz', byteCount: 4});
    expect(BlobUtil.fs.readFile).not.toHaveBeenCalled();
});

test('reports cancellation', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await pickFile(4)).toEqual({outcome: 'cancelled'});
});

test('rejects on any other picker error', async () => {
    pick.mockRejectedValue(new Error('no presenter'));

    await expect(pickFile(4)).rejects.toThrow('no presenter');
});

test('rejects with the cause when the copy fails', async () => {
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'disk full'}]);

    await expect(pickFile(4)).rejects.toThrow('disk full');
});

test('removes the copy even when reading fails', async () => {
    BlobUtil.fs.readFile.mockRejectedValue(new Error('read error'));

    await expect(pickFile(4)).rejects.toThrow('read error');
    expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/app cache/list');
});
