import {createEntry, findOptionKind, findSeasonId, MAX_ENTRY_LENGTH} from './parsedList.js';
import {splitCleanLines} from './textCleanup.js';
import {NUMBER_SOURCE, parseEntryLine, parseNumber, POINTS_SOURCE, removeTrailingNote} from './textEntries.js';

/**
 * @typedef {object} TextLine
 * @property {'total' | 'setting' | 'heading' | 'footer' | 'option' | 'faction' | 'entry'} type
 * @property {string} text
 * @property {Partial<import('./parsedList.js').ParsedList>} [fields] What the line says about the whole list.
 * @property {import('./parsedList.js').ParsedEntry[]} [entries]
 * @property {import('./parsedList.js').ParsedEntry['section']} [section] Of a heading.
 */

const TOTAL_PATTERNS = [
    String.raw`\b(\d \d{3}|\d{1,3}) ?/ ?(\d \d{3}) ?${POINTS_SOURCE}`,
    String.raw`(${NUMBER_SOURCE}) ?/ ?(${NUMBER_SOURCE}) ?${POINTS_SOURCE}`,
    String.raw`(${NUMBER_SOURCE}) ?/ ?(\d?[,.]?\d[05]0)`,
].map((source) => new RegExp(String.raw`[([]?${source}[)\]]?$`, 'i'));
const HANDBOOK_SOURCE = String.raw`(?:general.?s handbook|ghb)\b`;
const TITLE_WITH_HANDBOOK_PATTERN = new RegExp(
    String.raw`\((${NUMBER_SOURCE}) ${POINTS_SOURCE}\)\W{1,6}${HANDBOOK_SOURCE}`,
    'i',
);
const HANDBOOK_PATTERN = new RegExp(String.raw`^\W{0,3}(?:battlepack: )?${HANDBOOK_SOURCE}`, 'i');
const JOINED_HANDBOOK_PATTERN = new RegExp(String.raw`[ |,\p{Pd}]{1,3}${HANDBOOK_SOURCE} 20.{5}$`, 'iu');
const LIMIT_PATTERN = new RegExp(String.raw`^(${NUMBER_SOURCE}) ?${POINTS_SOURCE} limit$`, 'i');
const SUM_PATTERN = new RegExp(
    String.raw`^(?:total(?: points)?|points):? (${NUMBER_SOURCE}) ?(?:${POINTS_SOURCE})?$`,
    'i',
);
const FOOTER_PATTERN = /^(?:created|generated|exported) (?:with|by) /i;
const DERIVED_FIGURE_PATTERN =
    /^(?:(?:drops|wounds|auxiliaries|auxiliary units|(?:app|server|data)(?: version)?) ?: ?v?\d|\d+ drops?$|grand alliance:? \w+$)/i;
const LABEL_PATTERN = /^([a-z ]{5,25}?) ?[:\p{Pd}−] ?(.*)$/iu;
const FACTION_LABEL_PATTERN = /^(?:faction|army|allegiance) ?: ?/i;
const FACTION_SUFFIX_PATTERN = / [\p{Pd}−] | ?[()[\]] ?/u;

/** A heading and the first line below it. Only a regiment's heading is unambiguous without a cost. */
const JOINED_HEADING_PATTERN =
    /^(general.?s regiment|regiment \d|(?:regiments? of renown|auxiliar\w+(?: units?)?)(?=.*\d0))[ :\p{Pd}]+(\p{L}.*)$/iu;

const HEADING_PATTERNS = [
    ['regiment', /^(?:general(?:.?s)?|roster|first|second|third|fourth|fifth|\d(?:st|nd|rd|th)) reg(?:iment)?$/i],
    ['regiment', /^(?:general.?s )?reg(?:iment|\.)?(?: ?#?\d{1,3}| one| two| three| four| five)?$/i],
    ['auxiliary', /^aux(?:ill?i?ar(?:y|ies))?(?: units?)?$/i],
    ['unassigned', /^(?:unassigned units?|units|heroes|leaders)$/i],
    ['regimentOfRenown', /^regiments? of renown$/i],
    ['options', /^(?:(?:faction )?terrain|endless spells?|manifestations?|(?:battle )?tactics?(?: cards)?)$/i],
];

function readTotal(text) {
    const match = text.includes('/') && TOTAL_PATTERNS.find((pattern) => pattern.test(text))?.exec(text);
    if (match) {
        const title = text.slice(0, match.index).trim();
        return {title, printedPoints: parseNumber(match[1]), pointsLimit: parseNumber(match[2])};
    }
    const titleMatch = TITLE_WITH_HANDBOOK_PATTERN.exec(text);
    return (
        titleMatch && {
            title: text.slice(0, titleMatch.index).trim(),
            printedPoints: parseNumber(titleMatch[1]),
            seasonId: findSeasonId(text.slice(titleMatch.index)),
        }
    );
}

function readSetting(text) {
    if (HANDBOOK_PATTERN.test(text)) {
        return {seasonId: findSeasonId(text)};
    }
    if (LIMIT_PATTERN.test(text)) {
        return {pointsLimit: parseNumber(text)};
    }
    if (SUM_PATTERN.test(text)) {
        return {printedPoints: parseNumber(text)};
    }
    if (/^army of renown$/i.test(text)) {
        return {isArmyOfRenown: true};
    }
    if (/^legends: allowed$/i.test(text)) {
        return {allowLegends: true};
    }
    return DERIVED_FIGURE_PATTERN.test(text) ? {} : null;
}

function readOptionLine(text, lineNumber) {
    const [, label, name] = LABEL_PATTERN.exec(text) ?? [];
    const optionKind = name && findOptionKind(label);
    return optionKind ? {type: 'option', text, entries: [createEntry({name, text, lineNumber, optionKind})]} : null;
}

/** Reads `Faction`, `Faction - Formation` and `Grand Alliance | Faction | Formation`. */
function readFactionLine({name, text, lineNumber}, findFaction) {
    const parts = name.replace(FACTION_LABEL_PATTERN, '').split(/ ?\| ?/);
    const factions = parts.map((part) => findFaction(part.split(FACTION_SUFFIX_PATTERN)[0]));
    const factionIndex = factions.findIndex(Boolean);
    if (factionIndex === -1) {
        return null;
    }
    const names = [...parts[factionIndex].split(FACTION_SUFFIX_PATTERN).slice(1), ...parts.slice(factionIndex + 1)];
    return {
        type: 'faction',
        text,
        fields: {factionId: factions[factionIndex].id, factionName: factions[factionIndex].name},
        entries: names.filter(Boolean).map((partName) => createEntry({name: partName, lineNumber})),
    };
}

function readNamedLine(text, lineNumber, findFaction) {
    const entries = parseEntryLine(text, lineNumber);
    const headingName = removeTrailingNote(entries[0].name);
    const heading = HEADING_PATTERNS.find(([, pattern]) => pattern.test(headingName));
    if (heading) {
        return {type: 'heading', text, section: heading[0]};
    }
    const joinedParts = JOINED_HEADING_PATTERN.exec(text)?.slice(1);
    if (joinedParts) {
        return joinedParts.flatMap((part) => readNamedLine(part, lineNumber, findFaction));
    }
    if (findOptionKind(entries[0].name)) {
        return {type: 'option', text, entries: []};
    }
    return readFactionLine(entries[0], findFaction) ?? {type: 'entry', text, entries};
}

function classifyLine(fullText, lineNumber, findFaction) {
    const text = fullText.slice(0, MAX_ENTRY_LENGTH);
    const total = readTotal(fullText);
    if (total) {
        return {type: 'total', text, fields: total};
    }
    if (FOOTER_PATTERN.test(text)) {
        return {type: 'footer', text};
    }
    const setting = readSetting(text);
    if (setting) {
        return {type: 'setting', text, fields: setting};
    }
    const handbook = JOINED_HANDBOOK_PATTERN.exec(text);
    if (handbook) {
        const seasonLine = {type: 'setting', text, fields: {seasonId: findSeasonId(handbook[0])}};
        return [readNamedLine(text.slice(0, handbook.index), lineNumber, findFaction), seasonLine].flat();
    }
    return readOptionLine(text, lineNumber) ?? readNamedLine(text, lineNumber, findFaction);
}

/**
 * Classifies each line that has content.
 *
 * @param {string} text
 * @param {(name: string) => {id: string, name: string} | undefined} findFaction
 * @returns {TextLine[]}
 * @throws {import('../importError.js').ListImportError}
 */
export function readTextLines(text, findFaction) {
    return splitCleanLines(text).flatMap((line) => classifyLine(line.text, line.lineNumber, findFaction));
}
