import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {toUint8Array} from 'js-base64';
import BlobUtil from 'react-native-blob-util';
import {convertUriToPath} from './fileUris';

const DEFAULT_FILE_NAME = 'list';

// No type filter: neither platform has a type for .ros or .rosz, so a filter would disable those files.
async function pickDocument() {
    try {
        const [pickedDocument] = await pick({mode: 'import'});
        return pickedDocument;
    } catch (error) {
        if (error.code === errorCodes.OPERATION_CANCELED) {
            return null;
        }
        throw error;
    }
}

async function copyToCache(uri) {
    const [copy] = await keepLocalCopy({files: [{uri, fileName: DEFAULT_FILE_NAME}], destination: 'cachesDirectory'});
    if (copy.status !== 'success') {
        throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
    }
    return convertUriToPath(copy.localUri);
}

async function pickFile(maxByteCount) {
    const pickedDocument = await pickDocument();
    if (!pickedDocument) {
        return {outcome: 'cancelled'};
    }

    const name = pickedDocument.name ?? DEFAULT_FILE_NAME;
    if (pickedDocument.size > maxByteCount) {
        return {outcome: 'tooLarge', name, byteCount: pickedDocument.size};
    }

    const path = await copyToCache(pickedDocument.uri);
    try {
        // A cloud document provider can report a null size, so the copy is measured too.
        const {size} = await BlobUtil.fs.stat(path);
        if (size > maxByteCount) {
            return {outcome: 'tooLarge', name, byteCount: size};
        }
        return {outcome: 'picked', name, bytes: toUint8Array(await BlobUtil.fs.readFile(path, 'base64'))};
    } finally {
        await BlobUtil.fs.unlink(path);
    }
}

/**
 * Creates the adapter for the system document picker.
 *
 * @returns {import('core/ports/device').FilePicker}
 */
export function createDocumentFilePicker() {
    return {pickFile};
}
