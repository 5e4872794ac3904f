import {strFromU8, strToU8} from 'fflate';
import {normalizeName} from '../../text/index.js';
import {ListImportError, MAX_INPUT_BYTE_COUNT} from '../importError.js';
import {decodeListLink, findListLink} from '../link/linkCodec.js';
import {extractRoster, isArchive} from './archive.js';
import {isRosterText, parseRoster} from './roster.js';
import {parseTextLists} from './textList.js';

/** @typedef {import('./parsedList.js').ParsedList | import('../link/linkCodec.js').LinkedList} SourceList */
/** @typedef {import('../../rules/snapshot.js').FactionSummary} FactionSummary */

const WEB_ADDRESS_PATTERN = /^https?:\/\/\S+$/i;
const SUMMARY_PATTERN = / pts · \d+ drops?\s+• /;
const CODE_FENCE_PATTERN = /^```(?:json|xml)?|```$/gi;

function checkNotEmpty(text) {
    if (text.trim() === '') {
        throw new ListImportError('empty');
    }
}

function parseLists(untrimmedText, factions) {
    checkNotEmpty(untrimmedText);
    const text = untrimmedText.trim().replace(CODE_FENCE_PATTERN, '').trim();
    if (text.includes('\0') || /^(?:%PDF|\{\\rtf)/.test(text)) {
        throw new ListImportError('binary');
    }
    if (WEB_ADDRESS_PATTERN.test(text)) {
        throw new ListImportError('webAddress');
    }
    if (SUMMARY_PATTERN.test(text) && !/\(\d+\)/.test(text)) {
        throw new ListImportError('summary');
    }
    const link = findListLink(text);
    if (link) {
        return [decodeListLink(link, factions)];
    }
    const factionsByName = new Map(factions.map((faction) => [normalizeName(faction.name), faction]));
    const findFaction = (name) => factionsByName.get(normalizeName(name));
    return isRosterText(text) ? [parseRoster(text, findFaction)] : parseTextLists(untrimmedText, findFaction);
}

/** `decodeURIComponent` is the one UTF-8 decoder on Hermes that rejects other encodings instead of garbling them. */
function decodeUtf8(bytes) {
    try {
        return decodeURIComponent(escape(strFromU8(bytes, true)));
    } catch {
        throw new ListImportError('binary');
    }
}

/**
 * Refuses empty or oversized text without parsing it.
 *
 * @param {string} text
 * @throws {ListImportError}
 */
export function checkListText(text) {
    const byteCount = strToU8(text).length;
    if (byteCount > MAX_INPUT_BYTE_COUNT) {
        throw new ListImportError('tooLarge', {byteCount});
    }
    checkNotEmpty(text);
}

/**
 * Reads the lists in pasted text: any text dialect, a roster document or a list link.
 *
 * @param {string} text
 * @param {FactionSummary[]} factions
 * @returns {SourceList[]} At least one.
 * @throws {ListImportError}
 */
export function readListText(text, factions) {
    checkListText(text);
    return parseLists(text, factions);
}

/**
 * Reads the lists in a file. The content decides the format, whatever the extension.
 *
 * @param {{name: string, bytes: Uint8Array}} file
 * @param {FactionSummary[]} factions
 * @returns {SourceList[]} At least one.
 * @throws {ListImportError}
 */
export function readListFile({name, bytes}, factions) {
    if (bytes.length > MAX_INPUT_BYTE_COUNT) {
        throw new ListImportError('tooLarge', {byteCount: bytes.length, fileName: name});
    }
    return parseLists(decodeUtf8(isArchive(bytes) ? extractRoster(bytes) : bytes), factions);
}
