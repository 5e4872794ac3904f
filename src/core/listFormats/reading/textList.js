import {createEntry} from './parsedList.js';
import {readTextLines} from './textLines.js';

const EMPTY_FIELDS = {
    title: '',
    factionId: null,
    factionName: null,
    seasonId: null,
    printedPoints: null,
    pointsLimit: null,
    isArmyOfRenown: false,
    allowLegends: false,
};

const GRAND_ALLIANCE_PATTERN = /^grand alliance /i;
const TOTAL_LABEL_PATTERN = /^(?:total)? ?(?:points|cost)?\W{0,2}$/i;

function hasCost(line) {
    return line.type === 'entry' && line.entries[0].points !== null;
}

function isBodyLine(line) {
    return line.type === 'heading' || hasCost(line);
}

/** A list ends at its footer, or where another title or faction follows its units. */
function splitLists(lines) {
    const lists = [[]];
    let hasHeader = false;
    let hasBody = false;
    for (const line of lines) {
        const isHeaderLine =
            line.type === 'faction' || (line.type === 'total' && !TOTAL_LABEL_PATTERN.test(line.fields.title));
        if (line.type === 'footer' || (isHeaderLine && hasBody)) {
            lists.push([]);
            hasHeader = false;
            hasBody = false;
        }
        lists.at(-1).push(line);
        hasBody ||= hasHeader && isBodyLine(line);
        hasHeader ||= isHeaderLine;
    }
    return lists;
}

/** Returns the index of the line that should name the faction. The lines above it are the title and notes. */
function findHeaderIndex(lines) {
    const factionIndex = lines.findLastIndex((line) => line.type === 'faction');
    const isBelowUnits = lines.some(hasCost) && !lines.slice(factionIndex).some(hasCost);
    if (factionIndex !== -1 && !isBelowUnits) {
        return factionIndex;
    }
    const bodyIndex = lines.findIndex(isBodyLine);
    return lines.findLastIndex((line, index) => line.type === 'total' && index < bodyIndex) + 1;
}

function readPreamble(lines, hasHeadings) {
    const totalIndex = lines.findLastIndex((line) => line.type === 'total');
    const settings = Object.assign({}, ...lines.slice(Math.max(totalIndex, 0)).map((line) => line.fields));
    if (totalIndex !== -1) {
        const previousLine = lines[totalIndex - 1];
        return {...settings, title: settings.title || (previousLine?.entries ? previousLine.text : '')};
    }
    const titleEntry = hasHeadings ? lines.findLast(hasCost)?.entries[0] : undefined;
    return titleEntry ? {...settings, title: titleEntry.name, printedPoints: titleEntry.points} : settings;
}

/** Listbot has no headings: a unit without a dash leads the dashed units below it. */
function hasImplicitRegiments(lines) {
    const entries = lines.filter((line) => line.type === 'entry').map((line) => line.entries[0]);
    const isMember = (entry) => entry.isNested && entry.count !== null && entry.points !== null;
    return (
        !lines.some((line) => line.section === 'regiment') &&
        entries.some((entry) => isMember(entry) || /^\[general\]$/i.test(entry.text))
    );
}

/** Splits `Grand Alliance | Faction | Formation` when the loaded rules lack the faction. */
function splitHeaderEntry(entry) {
    if (!entry.name.includes('|')) {
        return [entry];
    }
    return entry.name
        .split(/ ?\| ?/)
        .filter((name) => name && !GRAND_ALLIANCE_PATTERN.test(name))
        .map((name) => createEntry({name, lineNumber: entry.lineNumber}));
}

function readEntries(lines) {
    const isImplicit = hasImplicitRegiments(lines);
    const hasRegimentHeadings = lines.some((line) => line.section === 'regiment');
    // Exporters print settings and headings below the formation, so a cost above those is the formation's.
    const formationIndex = ['setting', 'option', 'heading'].includes(lines[2]?.type) ? 1 : -1;
    let section = 'header';
    let regimentCount = 0;

    return lines.flatMap((line, index) => {
        const isUnitLine = hasCost(line) && index !== formationIndex && !(isImplicit && line.entries[0].isNested);
        const isImplicitLeader = isImplicit && isUnitLine && ['header', 'regiment'].includes(section);
        const isMissingHeading = hasRegimentHeadings && isUnitLine && section === 'header';
        if (line.type === 'heading' || isImplicitLeader || isMissingHeading) {
            section = line.section ?? 'regiment';
            regimentCount += Number(section === 'regiment');
        } else if (section === 'header' && isUnitLine) {
            section = 'unassigned';
        }
        const regimentIndex = section === 'regiment' ? regimentCount - 1 : null;
        const entries = line.entries ?? [];
        return section === 'header'
            ? entries.flatMap(splitHeaderEntry)
            : entries.map((entry) => ({...entry, section, regimentIndex}));
    });
}

function readList(lines) {
    const headerIndex = findHeaderIndex(lines);
    const listLines = lines.slice(headerIndex);
    const hasHeadings = listLines.some((line) => line.type === 'heading');
    const preamble = readPreamble(lines.slice(0, headerIndex), hasHeadings);
    const fields = Object.assign({...EMPTY_FIELDS}, preamble, ...listLines.map((line) => line.fields));
    const entries = readEntries(listLines);
    const headerNames = entries.filter((entry) => entry.section === 'header' && !entry.optionKind && !entry.isNested);
    // An exporter prints the faction first. In a typed list it is the last line above the units.
    const factionEntry = hasHeadings || hasImplicitRegiments(listLines) ? headerNames[0] : headerNames.at(-1);

    return {
        ...fields,
        title: preamble.title ?? '',
        hasFactionLine: fields.factionId !== null,
        factionName: fields.factionName ?? factionEntry?.name ?? null,
        entries,
    };
}

/** Drops the groups of lines that are not lists. Options that a player added below a footer join the list above. */
function selectLists(lineGroups) {
    const lists = [];
    for (const lines of lineGroups) {
        if (lines.filter((line) => line.type === 'faction' || isBodyLine(line)).length > 1) {
            lists.push(lines.filter((line) => line.type !== 'footer'));
        } else {
            lists.at(-1)?.push(...lines.filter((line) => line.type === 'option'));
        }
    }
    return lists;
}

/**
 * Parses the lists in a text. Every text dialect has the same grammar here; none is detected by its footer.
 *
 * @param {string} text
 * @param {(name: string) => {id: string, name: string} | undefined} findFaction
 * @returns {import('./parsedList.js').ParsedList[]} At least one, which may have no entries.
 */
export function parseTextLists(text, findFaction) {
    const lines = readTextLines(text, findFaction);
    const lists = selectLists(splitLists(lines));
    return (lists.length > 0 ? lists : [lines]).map(readList);
}
