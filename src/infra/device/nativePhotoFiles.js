import uniqueId from 'lodash/uniqueId.js';
import BlobUtil from 'react-native-blob-util';
import {convertPathToUri, convertUriToPath} from './fileUris';

const {fs} = BlobUtil;

// Image on iOS needs an extension. Both platforms decode by content, so this one also serves a PNG.
const FILE_EXTENSION = '.jpg';
const PHOTO_ID_PATTERN = /^[\w-]+$/;
const TRANSFER_TIMEOUT_MS = 120_000;

function getPhotoDirectory() {
    return `${fs.dirs.DocumentDir}/photos`;
}

function getPhotoPath(photoId) {
    if (!PHOTO_ID_PATTERN.test(photoId)) {
        throw new RangeError(`photoId must match ${PHOTO_ID_PATTERN}, received ${photoId}`);
    }
    return `${getPhotoDirectory()}/${photoId}${FILE_EXTENSION}`;
}

async function createPhotoDirectory() {
    try {
        await fs.mkdir(getPhotoDirectory());
    } catch (error) {
        if (error.code !== 'EEXIST') {
            throw error;
        }
    }
}

async function removeFile(path) {
    if (await fs.exists(path)) {
        await fs.unlink(path);
    }
}

// A photo is written to a temporary file and then renamed, so an interrupted write leaves no partial photo.
async function runWithTemporaryFile(operation) {
    const temporaryPath = `${fs.dirs.CacheDir}/${uniqueId('photo-')}.tmp`;
    await removeFile(temporaryPath);
    try {
        return await operation(temporaryPath);
    } finally {
        await removeFile(temporaryPath);
    }
}

async function commitPhoto(temporaryPath, photoPath) {
    await createPhotoDirectory();
    // mv does not overwrite on iOS.
    await removeFile(photoPath);
    await fs.mv(temporaryPath, photoPath);
}

// The library's timeout option does not cover a stalled download on Android. Cancelling rejects the task.
async function waitForStatus(transferTask) {
    const timer = setTimeout(() => transferTask.cancel(), TRANSFER_TIMEOUT_MS);
    try {
        return (await transferTask).info().status;
    } finally {
        clearTimeout(timer);
    }
}

async function savePhoto(photoId, sourceUri) {
    const photoPath = getPhotoPath(photoId);
    await runWithTemporaryFile(async (temporaryPath) => {
        await fs.cp(convertUriToPath(sourceUri), temporaryPath);
        await commitPhoto(temporaryPath, photoPath);
    });
}

async function getPhotoUri(photoId) {
    const photoPath = getPhotoPath(photoId);
    return (await fs.exists(photoPath)) ? convertPathToUri(photoPath) : null;
}

async function listPhotoIds() {
    await createPhotoDirectory();
    const fileNames = await fs.ls(getPhotoDirectory());
    return fileNames
        .filter((fileName) => fileName.endsWith(FILE_EXTENSION))
        .map((fileName) => fileName.slice(0, -FILE_EXTENSION.length));
}

async function removePhoto(photoId) {
    await removeFile(getPhotoPath(photoId));
}

async function uploadPhoto(photoId, {url, headers}) {
    const photoPath = getPhotoPath(photoId);
    // The library would send an empty body for a missing file.
    if (!(await fs.exists(photoPath))) {
        throw new Error(`no file exists for photoId ${photoId}`);
    }
    return waitForStatus(BlobUtil.config({}).fetch('PUT', url, headers, BlobUtil.wrap(photoPath)));
}

async function downloadPhoto(photoId, {url, headers}) {
    const photoPath = getPhotoPath(photoId);
    return runWithTemporaryFile(async (temporaryPath) => {
        const status = await waitForStatus(BlobUtil.config({path: temporaryPath}).fetch('GET', url, headers));
        if (status === 200) {
            await commitPhoto(temporaryPath, photoPath);
        }
        return status;
    });
}

/**
 * Creates the adapter for photos in the app's document directory.
 *
 * @returns {import('core/ports/photos').PhotoFiles}
 */
export function createNativePhotoFiles() {
    return {savePhoto, getPhotoUri, listPhotoIds, removePhoto, uploadPhoto, downloadPhoto};
}
