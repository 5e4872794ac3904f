import {Base64} from 'js-base64';
import {listKeys} from 'infra/storage/storedValues';

const PHOTO_PREFIX = 'photos/';

/** An image is decoded by its content, so this type also serves a PNG. */
const DATA_URI_PREFIX = 'data:image/jpeg;base64,';

function encodeDataUri(bytes) {
    return DATA_URI_PREFIX + Base64.fromUint8Array(bytes);
}

async function rejectRequest() {
    throw new Error('Network Error');
}

/**
 * Returns the result of picking a photo with this content.
 *
 * @param {Uint8Array} bytes
 * @param {string} [mimeType]
 * @returns {import('core/ports/photos').PhotoPickResult}
 */
export function createPickedPhoto(bytes, mimeType = 'image/jpeg') {
    return {outcome: 'picked', uri: encodeDataUri(bytes), mimeType, byteCount: bytes.length};
}

/**
 * Creates a picker that resolves with its `result` when that is set, such as `{outcome: 'permissionDenied'}`.
 *
 * @param {() => Promise<import('core/ports/photos').PhotoPickResult>} [choosePhoto] Runs while `result` is null.
 * @returns {import('core/ports/photos').PhotoPicker & {result: import('core/ports/photos').PhotoPickResult | null}}
 */
export function createFakePhotoPicker(choosePhoto = async () => ({outcome: 'cancelled'})) {
    const photoPicker = {result: null, pickPhoto: async () => photoPicker.result ?? choosePhoto()};
    return photoPicker;
}

/**
 * Creates photo files that are data URIs in `storage`.
 *
 * @param {import('core/ports/storage').KeyValueStorage} storage
 * @param {typeof fetch} [sendRequest] By default the server is unreachable.
 * @returns {import('core/ports/photos').PhotoFiles}
 */
export function createFakePhotoFiles(storage, sendRequest = rejectRequest) {
    const savePhoto = (photoId, dataUri) => storage.setMany({[PHOTO_PREFIX + photoId]: dataUri});
    const getPhotoUri = (photoId) => storage.getItem(PHOTO_PREFIX + photoId);

    return {
        savePhoto,
        getPhotoUri,
        listPhotoIds: async () => (await listKeys(storage, PHOTO_PREFIX)).map((key) => key.slice(PHOTO_PREFIX.length)),
        removePhoto: (photoId) => storage.removeMany([PHOTO_PREFIX + photoId]),
        async uploadPhoto(photoId, {url, headers}) {
            const body = Base64.toUint8Array((await getPhotoUri(photoId)).slice(DATA_URI_PREFIX.length));
            return (await sendRequest(url, {method: 'PUT', headers, body})).status;
        },
        async downloadPhoto(photoId, {url, headers}) {
            const response = await sendRequest(url, {method: 'GET', headers});
            if (response.status === 200) {
                await savePhoto(photoId, encodeDataUri(new Uint8Array(await response.arrayBuffer())));
            }
            return response.status;
        },
    };
}
