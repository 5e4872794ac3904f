import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {convertPathToUri} from './fileUris';

async function shareText({title, text}) {
    await Share.open({title, subject: title, message: text, failOnCancel: false});
}

// The system evicts the file from the cache. Deleting it here would race with the receiving app on Android.
async function shareFile({fileName, mimeType, text}) {
    const path = `${BlobUtil.fs.dirs.CacheDir}/exports/${fileName.replaceAll('/', '-')}`;
    await BlobUtil.fs.writeFile(path, text, 'utf8');
    await Share.open({url: convertPathToUri(path), type: mimeType, failOnCancel: false});
}

/**
 * Creates the adapter for the system share sheet.
 *
 * @returns {import('core/ports/device').ShareSheet}
 */
export function createNativeShareSheet() {
    return {shareText, shareFile};
}
