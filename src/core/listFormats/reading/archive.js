import {Unzip, UnzipInflate, unzipSync} from 'fflate';
import {ListImportError, MAX_INFLATED_BYTE_COUNT} from '../importError.js';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const ROSTER_NAME_PATTERN = /^(?!__MACOSX\/).*\.ros$/i;

/** Deflate expands at most 1,032 times, so one chunk inflates to about 1 MB at most. */
const CHUNK_BYTE_COUNT = 1024;

function findRosterHeader(bytes) {
    const headers = [];
    unzipSync(bytes, {
        filter(header) {
            headers.push(header);
            return false;
        },
    });
    return headers.find((header) => ROSTER_NAME_PATTERN.test(header.name));
}

/** Inflates in chunks, and stops as soon as the output passes the size that the archive declares. */
function inflateFile(bytes, {name, originalSize}) {
    const output = new Uint8Array(originalSize);
    let outputByteCount = 0;
    const unzip = new Unzip((file) => {
        if (file.name === name) {
            file.ondata = (error, chunk) => {
                if (error) {
                    throw error;
                }
                output.set(chunk, outputByteCount);
                outputByteCount += chunk.length;
            };
            file.start();
        }
    });
    unzip.register(UnzipInflate);
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
        unzip.push(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT), offset + CHUNK_BYTE_COUNT >= bytes.length);
    }
    if (outputByteCount !== originalSize) {
        throw new RangeError(`originalSize is ${originalSize}, inflated ${outputByteCount} bytes`);
    }
    return output;
}

function rejectDamage(readArchive) {
    try {
        return readArchive();
    } catch {
        throw new ListImportError('truncated');
    }
}

/**
 * Tests for the signature of a zip archive.
 *
 * @param {Uint8Array} bytes
 * @returns {boolean}
 */
export function isArchive(bytes) {
    return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/**
 * Returns the `.ros` file inside a `.rosz` archive.
 *
 * @param {Uint8Array} bytes
 * @returns {Uint8Array}
 * @throws {ListImportError}
 */
export function extractRoster(bytes) {
    const header = rejectDamage(() => findRosterHeader(bytes));
    if (!header) {
        throw new ListImportError('binary');
    }
    if (header.originalSize > MAX_INFLATED_BYTE_COUNT) {
        throw new ListImportError('archiveTooLarge');
    }
    return rejectDamage(() => inflateFile(bytes, header));
}
