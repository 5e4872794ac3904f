import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {createNativeShareSheet} from '../nativeShareSheet';

jest.mock('react-native-blob-util', () => ({fs: {dirs: {CacheDir: '/cache'}, writeFile: jest.fn()}}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const CONTENT = {title: 'Vanguard', text: 'Spearhead (120)'};
const FILE = {fileName: 'games.csv', mimeType: 'text/csv', text: 'result\nwin'};
const shareSheet = createNativeShareSheet();

beforeEach(() => jest.resetAllMocks());

test('shares text with its title as the subject', async () => {
    await shareSheet.shareText(CONTENT);

    expect(Share.open.mock.lastCall[0]).toMatchObject({subject: 'Vanguard', message: 'Spearhead (120)'});
});

test('shares a file from the cache directory', async () => {
    await shareSheet.shareFile(FILE);

    expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith('/cache/exports/games.csv', 'result\nwin', 'utf8');
    expect(Share.open.mock.lastCall[0]).toMatchObject({url: 'file:///cache/exports/games.csv', type: 'text/csv'});
});

test('keeps a fileName with reserved characters in one path segment', async () => {
    await shareSheet.shareFile({...FILE, fileName: '50/50 #1.txt'});

    expect(Share.open.mock.lastCall[0].url).toBe('file:///cache/exports/50-50%20%231.txt');
});

test.each([
    ['shareText', CONTENT],
    ['shareFile', FILE],
])('%s resolves when the sheet is dismissed', async (methodName, argument) => {
    Share.open.mockImplementation(async ({failOnCancel = true}) => {
        if (failOnCancel) {
            throw new Error('User did not share');
        }
        return {success: false, dismissedAction: true};
    });

    await expect(shareSheet[methodName](argument)).resolves.toBeUndefined();
});
