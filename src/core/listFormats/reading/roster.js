import {XMLParser} from 'fast-xml-parser';
import isPlainObject from 'lodash/isPlainObject.js';
import sumBy from 'lodash/sumBy.js';
import {ListImportError} from '../importError.js';
import {createEntry, findOptionKind, findSeasonId, MAX_ENTRY_LENGTH} from './parsedList.js';

/** Selections nest three or four deep. The limit bounds recursion. */
const MAX_SELECTION_DEPTH = 10;
const MAX_COUNT = 999;

const LEGENDS_SUFFIX_PATTERN = / ?\[legends\]/i;

const xmlParser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    htmlEntities: true,
    // These hold the rules text, which is most of the file.
    stopNodes: ['*.profiles', '*.rules'],
});

/** JSON has `selections: [...]` where the parsed XML has `selections: {selection: ...}`. */
function getChildren(node, elementName, containerName = `${elementName}s`) {
    const container = node[containerName];
    return (Array.isArray(container) ? container : [container?.[elementName]].flat()).filter(isPlainObject);
}

function getText(value) {
    const text = ['string', 'number'].includes(typeof value) ? String(value) : '';
    return text.slice(0, MAX_ENTRY_LENGTH).replace(/\s+/g, ' ').replace(LEGENDS_SUFFIX_PATTERN, '').trim();
}

function getNumber(value) {
    const number = Math.round(Number(getText(value)));
    return Number.isSafeInteger(number) && number > 0 ? number : 0;
}

function getPoints(node, elementName) {
    return getNumber(getChildren(node, elementName).find((cost) => getText(cost.name) === 'pts')?.value);
}

function sumSubtreePoints(node, depth = 0) {
    const children = depth < MAX_SELECTION_DEPTH ? getChildren(node, 'selection') : [];
    return getPoints(node, 'cost') + sumBy(children, (child) => sumSubtreePoints(child, depth + 1));
}

function isRegimentLeader(selection) {
    return getChildren(selection, 'category', 'categories').some((category) => category.name === 'Regimental Leader');
}

function readUnit(selection, position) {
    const readWeapon = (weapon) => ({
        name: getText(weapon.name),
        count: Math.min(getNumber(weapon.number), MAX_COUNT) || 1,
    });
    const details = getChildren(selection, 'selection').flatMap((child) =>
        child.type === 'model' ? getChildren(child, 'selection').map(readWeapon) : {name: getText(child.name)},
    );
    return [
        createEntry({...position, name: getText(selection.name), points: sumSubtreePoints(selection)}),
        ...details.map((detail) => createEntry({...position, ...detail, isNested: true})),
    ];
}

function readArmySelection(selection) {
    if (selection.type === 'unit') {
        return readUnit(selection, {section: 'unassigned'});
    }
    const optionKind = findOptionKind(getText(selection.name));
    return (optionKind ? getChildren(selection, 'selection') : []).map((option) =>
        createEntry({name: getText(option.name), points: sumSubtreePoints(option), optionKind}),
    );
}

function readChildForce(force, regimentIndex) {
    const name = getText(force.name);
    const units = getChildren(force, 'selection').filter((selection) => selection.type !== 'upgrade');
    if (/^(general.s )?regiment( \d+)?$/i.test(name)) {
        const orderedUnits = [...units.filter(isRegimentLeader), ...units.filter((unit) => !isRegimentLeader(unit))];
        return orderedUnits.flatMap((unit) => readUnit(unit, {section: 'regiment', regimentIndex}));
    }
    if (/^auxil/i.test(name)) {
        return units.flatMap((unit) => readUnit(unit, {section: 'auxiliary'}));
    }
    // Any other force is named after its Regiment of Renown.
    return [
        createEntry({name, points: sumSubtreePoints(force), section: 'regimentOfRenown'}),
        ...units.map((unit) => createEntry({name: getText(unit.name), section: 'regimentOfRenown'})),
    ];
}

function readRoster(document, findFaction) {
    const roster = document?.roster;
    const [force] = isPlainObject(roster) ? getChildren(roster, 'force') : [];
    if (!force) {
        throw new ListImportError('notAList');
    }
    const [factionName, armyName] = getText(force.catalogueName).split(' - ');
    const selections = getChildren(force, 'selection');

    return {
        title: getText(roster.name),
        factionId: findFaction(factionName)?.id ?? null,
        hasFactionLine: true,
        factionName,
        seasonId: findSeasonId(getText(force.name)),
        printedPoints: getPoints(roster, 'cost') || null,
        pointsLimit: getPoints(roster, 'costLimit') || null,
        isArmyOfRenown: Boolean(armyName),
        allowLegends: selections.some((selection) => selection.name === 'Allow Legends'),
        entries: [
            ...(armyName ? [createEntry({name: armyName})] : []),
            ...selections.flatMap(readArmySelection),
            ...getChildren(force, 'force').flatMap(readChildForce),
        ],
    };
}

function parseDocument(text) {
    try {
        // The second argument validates first, as the parser alone accepts truncated XML.
        return text.startsWith('<') ? xmlParser.parse(text, true) : JSON.parse(text);
    } catch {
        throw new ListImportError('truncated');
    }
}

/**
 * Tests whether trimmed text starts as an XML or JSON document does.
 *
 * @param {string} text
 * @returns {boolean}
 */
export function isRosterText(text) {
    return /^(?:<(?:\?xml|!doctype|!--|html|roster)|\{\s*(?:"|\}$|$))/i.test(text);
}

/**
 * Parses a New Recruit or BattleScribe roster, as XML or JSON.
 *
 * @param {string} text
 * @param {(name: string) => {id: string} | undefined} findFaction
 * @returns {import('./parsedList.js').ParsedList}
 * @throws {ListImportError}
 */
export function parseRoster(text, findFaction) {
    return readRoster(parseDocument(text), findFaction);
}
