const FILE_SCHEME = 'file://';

/**
 * Converts a percent-encoded file URI, as the pickers return it, to a path, as react-native-blob-util takes it.
 *
 * @param {string} fileUri
 * @returns {string}
 */
export function convertUriToPath(fileUri) {
    return decodeURIComponent(fileUri.replace(FILE_SCHEME, ''));
}

/**
 * Converts an absolute path to a percent-encoded file URI.
 *
 * @param {string} path
 * @returns {string}
 */
export function convertPathToUri(path) {
    return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}
