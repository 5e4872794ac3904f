/** @typedef {'tooLarge' | 'unsupportedType'} PhotoRefusal */

export const MAX_PHOTO_MEGABYTES = 5;

const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png'];
const PHOTO_URI_PATTERN = /^\/photos\/([0-9a-f-]{36})$/;

/**
 * Returns the `photoUri` of a photo, which is also its path in the API.
 *
 * @param {string} photoId A UUID.
 * @returns {string}
 */
export function formatPhotoUri(photoId) {
    return `/photos/${photoId}`;
}

/**
 * Returns the photo id in a `photoUri`.
 *
 * @param {unknown} photoUri
 * @returns {string | null} Null for any other value, so a synced record cannot name another address or file.
 */
export function parsePhotoId(photoUri) {
    return typeof photoUri === 'string' ? (photoUri.match(PHOTO_URI_PATTERN)?.[1] ?? null) : null;
}

/**
 * Returns the reason for which the server would refuse a photo.
 *
 * @param {{mimeType: string, byteCount: number}} photo
 * @returns {PhotoRefusal | null}
 */
export function findPhotoRefusal({mimeType, byteCount}) {
    if (!PHOTO_MIME_TYPES.includes(mimeType)) {
        return 'unsupportedType';
    }
    return byteCount > MAX_PHOTO_MEGABYTES * 1024 * 1024 ? 'tooLarge' : null;
}
