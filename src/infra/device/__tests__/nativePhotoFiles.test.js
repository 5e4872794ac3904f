import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import BlobUtil from 'react-native-blob-util';
import {createNativePhotoFiles} from '../nativePhotoFiles';

// Backed by a real directory. As on iOS, cp and mv fail when the destination exists.
jest.mock('react-native-blob-util', () => {
    const {constants, existsSync, promises} = jest.requireActual('node:fs');
    return {
        config: jest.fn(),
        wrap: (filePath) => `wrapped:${filePath}`,
        fs: {
            dirs: {},
            cp: (source, destination) => promises.copyFile(source, destination, constants.COPYFILE_EXCL),
            exists: async (filePath) => existsSync(filePath),
            ls: promises.readdir,
            mkdir: promises.mkdir,
            mv: (source, destination) => promises.link(source, destination).then(() => promises.unlink(source)),
            unlink: promises.unlink,
        },
    };
});

const REQUEST = {url: 'https://example.com/photos/photo-1', headers: {Authorization: 'Bearer token'}};
const photoFiles = createNativePhotoFiles();
const {dirs} = BlobUtil.fs;

async function savePickedPhoto(photoId, content) {
    const sourcePath = path.join(dirs.CacheDir, `picked ${photoId}.jpg`);
    fs.writeFileSync(sourcePath, content);
    await photoFiles.savePhoto(photoId, pathToFileURL(sourcePath).href);
}

async function readPhoto(photoId) {
    return fs.readFileSync(fileURLToPath(await photoFiles.getPhotoUri(photoId)), 'utf8');
}

function mockTransfer({status, body = '', error}) {
    const sendRequest = jest.fn(() => (error ? Promise.reject(error) : Promise.resolve({info: () => ({status})})));
    BlobUtil.config.mockImplementation((options) => {
        if (options.path) {
            fs.writeFileSync(options.path, body);
        }
        return {fetch: sendRequest};
    });
    return sendRequest;
}

beforeEach(() => {
    dirs.CacheDir = fs.mkdtempSync(path.join(os.tmpdir(), 'warhost-cache-'));
    dirs.DocumentDir = fs.mkdtempSync(path.join(os.tmpdir(), 'warhost-documents-'));
});

afterEach(() => {
    jest.useRealTimers();
    Object.values(dirs).forEach((directory) => fs.rmSync(directory, {recursive: true}));
});

test('keeps a saved photo after the picked file is evicted', async () => {
    await savePickedPhoto('photo-1', 'pixels');

    fs.rmSync(path.join(dirs.CacheDir, 'picked photo-1.jpg'));

    expect(await readPhoto('photo-1')).toBe('pixels');
});

test('replaces a photo saved under the same photoId', async () => {
    await savePickedPhoto('photo-1', 'first');
    await savePickedPhoto('photo-1', 'second');

    expect(await readPhoto('photo-1')).toBe('second');
});

test('lists no photos on a fresh install', async () => {
    expect(await photoFiles.listPhotoIds()).toEqual([]);
});

test('lists photos that were saved concurrently', async () => {
    await Promise.all([savePickedPhoto('photo-1', 'first'), savePickedPhoto('photo-2', 'second')]);

    expect(await photoFiles.listPhotoIds()).toEqual(['photo-1', 'photo-2']);
});

test('has no URI for a removed photo', async () => {
    await savePickedPhoto('photo-1', 'pixels');

    await photoFiles.removePhoto('photo-1');

    expect(await photoFiles.getPhotoUri('photo-1')).toBeNull();
});

test('ignores the removal of a missing photo', async () => {
    await expect(photoFiles.removePhoto('photo-1')).resolves.toBeUndefined();
});

test('rejects a photoId that contains a path separator', async () => {
    await expect(photoFiles.removePhoto('../photo-1')).rejects.toThrow(RangeError);
});

test('uploads the file by PUT', async () => {
    await savePickedPhoto('photo-1', 'pixels');
    const sendRequest = mockTransfer({status: 204});

    await photoFiles.uploadPhoto('photo-1', REQUEST);

    const expectedBody = `wrapped:${dirs.DocumentDir}/photos/photo-1.jpg`;
    expect(sendRequest).toHaveBeenCalledWith('PUT', REQUEST.url, REQUEST.headers, expectedBody);
});

test.each(['uploadPhoto', 'downloadPhoto'])('%s resolves with the status of a refusal', async (methodName) => {
    await savePickedPhoto('photo-1', 'pixels');
    mockTransfer({status: 403});

    expect(await photoFiles[methodName]('photo-1', REQUEST)).toBe(403);
});

test('rejects the upload of a missing photo', async () => {
    await expect(photoFiles.uploadPhoto('photo-1', REQUEST)).rejects.toThrow('no file exists');
});

test('stores the body of a 200 response', async () => {
    mockTransfer({status: 200, body: 'pixels'});

    await photoFiles.downloadPhoto('photo-1', REQUEST);

    expect(await readPhoto('photo-1')).toBe('pixels');
});

test('discards the body of a 404 response', async () => {
    mockTransfer({status: 404, body: 'not found'});

    await photoFiles.downloadPhoto('photo-1', REQUEST);

    expect(await photoFiles.getPhotoUri('photo-1')).toBeNull();
});

test('leaves no file after an interrupted download', async () => {
    mockTransfer({body: 'pix', error: new Error('connection lost')});

    await expect(photoFiles.downloadPhoto('photo-1', REQUEST)).rejects.toThrow('connection lost');

    expect([...fs.readdirSync(dirs.CacheDir), ...fs.readdirSync(dirs.DocumentDir)]).toEqual([]);
});

test('cancels a stalled transfer', async () => {
    jest.useFakeTimers();
    let rejectTask;
    const task = new Promise((_resolve, reject) => (rejectTask = reject));
    task.cancel = () => rejectTask(new Error('canceled'));
    BlobUtil.config.mockReturnValue({fetch: () => task});

    const download = photoFiles.downloadPhoto('photo-1', REQUEST);

    await expect(Promise.all([download, jest.runAllTimersAsync()])).rejects.toThrow('canceled');
});
