/**
 * @typedef {{outcome: 'picked', uri: string, mimeType: string, byteCount: number}
 *     | {outcome: 'cancelled' | 'permissionDenied' | 'unavailable'}} PhotoPickResult
 */

/**
 * @typedef {object} PhotoPicker
 * @property {(source: 'camera' | 'library') => Promise<PhotoPickResult>} pickPhoto `uri` is a temporary, resized copy.
 */

/**
 * @typedef {{url: string, headers: Record<string, string>}} PhotoRequest
 */

/**
 * Photos in the app's own storage. A transfer resolves with the HTTP status and rejects on a network failure.
 *
 * @typedef {object} PhotoFiles
 * @property {(photoId: string, sourceUri: string) => Promise<void>} savePhoto
 * @property {(photoId: string) => Promise<string | null>} getPhotoUri Null when the device lacks the photo.
 * @property {() => Promise<string[]>} listPhotoIds
 * @property {(photoId: string) => Promise<void>} removePhoto
 * @property {(photoId: string, request: PhotoRequest) => Promise<number>} uploadPhoto Sends the bytes by PUT.
 * @property {(photoId: string, request: PhotoRequest) => Promise<number>} downloadPhoto Stores the body of a 200 only.
 */

export {};
