import {XMLParser} from 'fast-xml-parser';
import memoize from 'lodash/memoize.js';
import {ListImportError} from '../importError.js';
import {MAX_ENTRY_LENGTH} from './parsedList.js';
import {POINTS_SOURCE} from './textEntries.js';

/** The largest input has about 8,000 lines of ordinary lists. */
const MAX_LINE_COUNT = 10000;

const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const INVISIBLE_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const CONTENT_PATTERN = /[\p{L}\p{N}\p{Extended_Pictographic}]/u;

const HTML_BREAK_PATTERN = /<(?:br ?\/?|\/(?:p|div|li|h\d))>(?:\r?\n)?/gi;
const HTML_TAG_PATTERN = /<\/?(?:p|div|span|ul|ol|li|h\d|b|i|u|strong|em|pre|code)(?: [^<>]{0,200})?>/gi;

/** Latin letters and punctuation only, which bounds the number of distinct entities to decode. */
const HTML_ENTITY_PATTERN =
    /&(?:nbsp|amp|[lg]t|quot|apos|bull|[lr][sd]quo|[nm]dash|#(?:[12]|82)?\d\d|#x(?:20)?[\da-f]{2});/gi;

const CHAT_MARKUP_PATTERN = /^(?:> ?)*(?:(?:```|~~~)(?:[a-z]+$)?|#{1,6} )?|```$/gi;
const CHAT_SENDER_PATTERN = /^\[\d[\d/.,: apm-]{8,25}\] [^:]{1,40}: /i;
const EMPHASIS_PATTERN = /^([*_`]{1,3})(\S.*)\1$/;

const TABLE_ROW_PATTERN = /^\|(.*)\|$/;

/** The end of a name, then the cells of an optional model count and of a cost. */
const TABLE_CELLS_PATTERN = /([\p{L})]) *[\t|,;] *(?:(\d{1,2}) *[\t|,;] *)?(\d{1,3}0)$/u;
const COMMA_AFTER_COST_PATTERN = new RegExp(String.raw`(\d0(?: ?${POINTS_SOURCE})?[)\]]?)[,;] `, 'gi');

const entityParser = new XMLParser({htmlEntities: true, trimValues: false, parseTagValue: false});

/** Without a tag that ends a line, anything in angle brackets is a player's own text. */
function removeHtml(text) {
    const decodeEntity = memoize((entity) => entityParser.parse(`<text>${entity}</text>`).text);
    const lines = text.split(HTML_BREAK_PATTERN);
    const untaggedText = lines.length > 1 ? lines.join('\n').replace(HTML_TAG_PATTERN, '') : text;
    return untaggedText.replace(HTML_ENTITY_PATTERN, decodeEntity);
}

/** A whole list typed on one line would lose the units past `MAX_ENTRY_LENGTH`. */
function splitLongLine(line) {
    return line.length > MAX_ENTRY_LENGTH ? line.replace(COMMA_AFTER_COST_PATTERN, '$1\n').split('\n') : [line];
}

function joinTableCells(match, nameEnd, modelCount, points) {
    return modelCount ? `${nameEnd} x${modelCount} ${points}` : `${nameEnd} ${points}`;
}

function cleanLine(rawLine) {
    return rawLine
        .trim()
        .replace(TABLE_ROW_PATTERN, (match, cells) => cells.trim())
        .replace(TABLE_CELLS_PATTERN, joinTableCells)
        .replace(/\s+/g, ' ')
        .replace(CHAT_SENDER_PATTERN, '')
        .replace(CHAT_MARKUP_PATTERN, '')
        .trim()
        .replace(EMPHASIS_PATTERN, '$2');
}

/**
 * Returns the lines that have content, without what editors, web pages, tables and chat apps add to them.
 *
 * @param {string} text
 * @returns {{text: string, lineNumber: number}[]}
 * @throws {ListImportError}
 */
export function splitCleanLines(text) {
    const rawLines = removeHtml(text)
        .normalize('NFC')
        .replace(INVISIBLE_PATTERN, '')
        .replace(/[\uFF01-\uFF5E]/g, (fullWidthCharacter) => fullWidthCharacter.normalize('NFKC'))
        .split(LINE_BREAK_PATTERN)
        .flatMap((line, index) => splitLongLine(line).map((rawLine) => ({rawLine, lineNumber: index + 1})))
        .filter(({rawLine}) => CONTENT_PATTERN.test(rawLine));
    if (rawLines.length > MAX_LINE_COUNT) {
        throw new ListImportError('tooManyLines');
    }
    return rawLines
        .map(({rawLine, lineNumber}) => ({text: cleanLine(rawLine), lineNumber}))
        .filter((line) => line.text);
}
