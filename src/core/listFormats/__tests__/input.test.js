import {strToU8, zipSync} from 'fflate';
import {describeImportError, ListImportError, MAX_INPUT_BYTE_COUNT, readListText} from 'core/listFormats';
import * as samples from 'dev/seed/importSamples';
import {getListContent} from 'dev/testing/listContent';
import {importFile, importText} from 'dev/testing/listImport';
import {SAMPLE_SNAPSHOT} from 'dev/testing/sampleRules';
import {TRANSFORMS_BY_NAME} from 'dev/testing/textTransforms';

const {PLAIN_TEXT, ROSTER_ARCHIVE, ROSTER_JSON, ROSTER_XML} = samples;
const FLAT_TEXT = samples.MISSPELLED_TEXT.replace('Lantren', 'Lantern');

describe.each([
    ['the plain layout', PLAIN_TEXT],
    ['the dashed layout', samples.DASHED_TEXT],
    ['Sigdex text', samples.SIGDEX_TEXT],
    ['New Recruit text', samples.NEW_RECRUIT_TEXT],
    ['Listbot text', samples.LISTBOT_TEXT],
    ['a flat list', FLAT_TEXT],
])('%s', (dialect, text) => {
    test.each(Object.entries(TRANSFORMS_BY_NAME))('gives the same result with %s', (name, transformText) => {
        const result = importText(transformText(text));

        expect([getListContent(result), result.unmatchedLines, result.skippedOptions]).toEqual([
            getListContent(importText(text)),
            [],
            [],
        ]);
    });
});

test.each([ROSTER_XML, ROSTER_JSON])('roster %# is read after a byte order mark', (text) => {
    expect(importFile(strToU8(`\uFEFF${text}`)).totalPoints).toBe(1510);
});

test('a pasted roster is read inside a code fence', () => {
    expect(importText(`\`\`\`json\n${ROSTER_JSON}\n\`\`\``).totalPoints).toBe(1510);
});

test('an archive is read past the metadata that macOS adds', () => {
    const archive = zipSync({'__MACOSX/._list.ros': new Uint8Array(8), 'lists/list.ros': strToU8(ROSTER_XML)});

    expect(importFile(archive).totalPoints).toBe(1510);
});

test.each([
    ['with footers', `${PLAIN_TEXT}\n${PLAIN_TEXT}`],
    ['without footers', `${TRANSFORMS_BY_NAME['no footer'](PLAIN_TEXT)}\n${samples.DASHED_TEXT}`],
    ['without titles', `${FLAT_TEXT}\n${FLAT_TEXT}`],
])('two lists %s stay apart', (description, text) => {
    expect([readListText(text, SAMPLE_SNAPSHOT.factions).length, importText(text).units.length]).toEqual([2, 5]);
});

test('a remark below the footer is not a second list', () => {
    expect(readListText(`${PLAIN_TEXT}\nGood luck!`, SAMPLE_SNAPSHOT.factions)).toHaveLength(1);
});

test('text that ends between two units reports the points that no line accounts for', () => {
    expect(importText(PLAIN_TEXT.slice(0, PLAIN_TEXT.indexOf('Regiment 1'))).unlistedPoints).toBeGreaterThan(900);
});

describe('refused input', () => {
    const OVERSIZED_ARCHIVE = zipSync({'list.ros': new Uint8Array(6 * 1024 * 1024)});

    function understateInflatedSize(archive) {
        const bytes = Buffer.from(archive);
        bytes.writeUInt32LE(1000, bytes.lastIndexOf('PK\x01\x02') + 24);
        return bytes;
    }

    test.each([
        ['an empty file', 'empty', new Uint8Array()],
        ['white space', 'empty', strToU8(' \r\n\u00A0')],
        ['an image', 'binary', Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0, 0)],
        ['a PDF', 'binary', strToU8('%PDF-1.7\n1 0 obj')],
        ['UTF-16 text', 'binary', Buffer.from(PLAIN_TEXT, 'utf16le')],
        ['Latin-1 text', 'binary', Buffer.from(`Légion\n${FLAT_TEXT}`, 'latin1')],
        ['an archive without a roster', 'binary', zipSync({'word/document.xml': strToU8('<w/>')})],
        ['truncated XML', 'truncated', strToU8(ROSTER_XML.slice(0, -30))],
        ['truncated JSON', 'truncated', strToU8(ROSTER_JSON.slice(0, -30))],
        ['a truncated archive', 'truncated', ROSTER_ARCHIVE.slice(0, -30)],
        ['text that ends before its first unit', 'truncated', strToU8(PLAIN_TEXT.slice(0, 100))],
        ['one byte over the limit', 'tooLarge', new Uint8Array(MAX_INPUT_BYTE_COUNT + 1)],
        ['an archive that inflates past the limit', 'archiveTooLarge', OVERSIZED_ARCHIVE],
        ['an archive that understates its size', 'truncated', understateInflatedSize(OVERSIZED_ARCHIVE)],
        ['201 units', 'tooManyLines', strToU8(`Mosstusk Clans\n${'Burrlings (70)\n'.repeat(201)}`)],
        ['10,001 lines', 'tooManyLines', strToU8('a\n'.repeat(10001))],
        ['prose', 'notAList', strToU8('See you on Saturday.\nBring dice.')],
        ['a faction alone', 'notAList', strToU8('Mosstusk Clans')],
        ['other JSON', 'notAList', strToU8('{"name": "warhost"}')],
        ['a web address', 'webAddress', strToU8('https://lists.example/123')],
    ])('%s is refused with %s', (description, code, bytes) => {
        expect(() => importFile(bytes)).toThrow(expect.objectContaining({code}));
    });

    test('text of exactly the limit is accepted', () => {
        expect(importText(FLAT_TEXT.padEnd(MAX_INPUT_BYTE_COUNT)).units).toHaveLength(5);
    });

    test('the limit on pasted text counts bytes, not characters', () => {
        expect(() => importText('•'.repeat(MAX_INPUT_BYTE_COUNT / 2))).toThrow(
            expect.objectContaining({code: 'tooLarge'}),
        );
    });

    test('an oversized roster is told of the smaller exports', () => {
        const error = new ListImportError('tooLarge', {byteCount: 340 * 1024, fileName: 'army.ros'});

        expect(describeImportError(error).detail).toBe(
            'It’s 340 KB. Lists can be up to 200 KB. Export it as .rosz or as text instead.',
        );
    });

    test.each([
        'Moon Elves\nStar Prince (200 points)',
        'Eclipse 200/2000 pts\nGrand Alliance Order | Moon Elves | Night Host\nRegiment 1\nStar Prince (200)',
    ])('%j names the faction that the rules lack', (text) => {
        expect(() => importText(text)).toThrow(
            expect.objectContaining({code: 'unknownFaction', details: {factionName: 'Moon Elves'}}),
        );
    });

    test('units that fit two factions equally ask for the faction', () => {
        expect(() => importText('Lampwright (120)\nBrine Witch (140)')).toThrow(
            expect.objectContaining({code: 'ambiguousFaction'}),
        );
    });
});
