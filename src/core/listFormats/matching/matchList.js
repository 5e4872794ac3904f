import {createMatchContext} from './context.js';
import {addSkippedOption} from './draft.js';
import {addLabelledOptions, matchOptions} from './options.js';
import {matchRegimentOfRenown, matchRegimentOfRenownMember, suggestRegimentOfRenownName} from './regimentsOfRenown.js';
import {interpretCounts} from './unitCounts.js';
import {matchUnitDetail, suggestEnhancementName} from './unitDetails.js';

/**
 * The last line that named a unit or a Regiment of Renown, to which the lines below it belong.
 * An unmatched line has neither `unit` nor `regimentOfRenown`, so its details reach no other unit.
 *
 * @typedef {object} Parent
 * @property {import('./context.js').Entry} entry
 * @property {import('./draft.js').DraftUnit} [unit]
 * @property {import('./draft.js').ListDraft['regimentsOfRenown'][number]} [regimentOfRenown]
 */

function getRole(entry, parent) {
    if (entry.section === 'regiment') {
        return parent?.entry.regimentIndex === entry.regimentIndex ? 'member' : 'leader';
    }
    return entry.section === 'auxiliary' ? 'auxiliary' : 'unassigned';
}

/** A bullet is a unit only with a cost, or in a list whose units are all bullets without one. */
function canBeUnit(entry, parent) {
    const continuesBullets = parent === null || (parent.entry.isNested && parent.entry.points === null);
    return !entry.isNested || entry.points !== null || continuesBullets;
}

/** Where units have costs, a line without one is a companion, a note or a detail that lost its bullet. */
function isShapedLikeUnit({isPriced}, entry, parent) {
    return canBeUnit(entry, parent) && (entry.points !== null || !isPriced);
}

function addUnits({draft}, entry, parent, armyUnits) {
    // Two units that later became one warscroll are printed on two lines, the second without a cost.
    const isMerged = (unit) => unit.armyUnit === armyUnits[0] && unit.regimentIndex === entry.regimentIndex;
    if (entry.points === null && entry.section === 'regiment' && armyUnits[0].isUnique && draft.units.some(isMerged)) {
        return parent;
    }
    const units = [];
    for (const [index, armyUnit] of armyUnits.entries()) {
        const {copyCount, size, printedPoints} = interpretCounts(entry, armyUnit);
        for (let copyIndex = 0; copyIndex < copyCount; copyIndex++) {
            units.push({
                armyUnit,
                role: getRole(entry, units.length === 0 ? parent : {entry}),
                regimentIndex: entry.regimentIndex,
                size,
                isGeneral: false,
                enhancementIds: [],
                weaponOptionCounts: {},
                printedPoints: index === 0 ? printedPoints : null,
            });
        }
    }
    draft.units.push(...units);
    return {entry, unit: units[0]};
}

/** Returns the parent of the next line, or undefined when `entry` matches nothing. */
function matchEntry(context, entry, parent) {
    const {unitFinder} = context;
    const matchDetail = () => parent?.unit && matchUnitDetail(context, entry, parent.unit);
    const matchMember = () =>
        parent?.regimentOfRenown && matchRegimentOfRenownMember(context, entry, parent.regimentOfRenown);
    const matchRegiment = () => {
        const regimentOfRenown = matchRegimentOfRenown(context, entry);
        return regimentOfRenown ? {entry, regimentOfRenown} : undefined;
    };
    const matchUnits = (findUnits) => {
        const armyUnits = findUnits(entry.analyzedName, entry, getRole(entry, parent) === 'leader');
        return armyUnits.length > 0 ? addUnits(context, entry, parent, armyUnits) : undefined;
    };

    if (
        (entry.isNested && matchDetail()) ||
        matchMember() ||
        (context.isOptionLine(entry) && matchOptions(context, entry))
    ) {
        return parent;
    }
    if (canBeUnit(entry, parent)) {
        const nextParent =
            entry.section === 'regimentOfRenown'
                ? matchRegiment()
                : (matchUnits(unitFinder.findUnits) ?? matchRegiment());
        if (nextParent) {
            return nextParent;
        }
    }
    if ((!entry.isNested && matchDetail()) || matchOptions(context, entry)) {
        return parent;
    }
    const canBeShortName = isShapedLikeUnit(context, entry, parent) && !context.isOptionLine(entry);
    return canBeShortName && entry.section !== 'regimentOfRenown'
        ? matchUnits(unitFinder.findShortenedUnits)
        : undefined;
}

function reportLine({draft}, entry, kind, suggestion) {
    draft.unmatchedLines.push({text: entry.text, lineNumber: entry.lineNumber, name: entry.name, kind, suggestion});
    return {entry};
}

function reportRegimentOfRenownEntry(context, entry, parent) {
    // The members of a regiment are fixed, so nothing is lost with their lines.
    const isMember = parent?.entry.section === 'regimentOfRenown' && !entry.points;
    return isMember
        ? parent
        : reportLine(context, entry, 'regimentOfRenown', suggestRegimentOfRenownName(context, entry));
}

function reportOptionLine(context, entry) {
    const {parsedList, draft, entries} = context;
    if (entry.section === 'options') {
        addLabelledOptions(context, entry, 'terrain');
    } else if (parsedList.factionId === null) {
        // Without a faction line, the header cannot be told from the notes above it.
        return;
    } else if (entry !== entries[0] || entry.isNested) {
        addSkippedOption(draft, {kind: 'other', name: entry.name});
    } else if (parsedList.isArmyOfRenown && !draft.army.isArmyOfRenown) {
        addSkippedOption(draft, {kind: 'army', name: entry.name});
    } else {
        addLabelledOptions(context, entry, 'formation');
    }
}

function reportDetail(context, entry) {
    const suggestion = entry.count === null ? suggestEnhancementName(context, entry) : null;
    const kind = entry.isNested || suggestion ? 'enhancement' : 'other';
    addSkippedOption(context.draft, {kind: entry.count === null ? kind : 'weapon', name: entry.name, suggestion});
}

/** Records an entry that matches nothing, and returns the parent of the next line. */
function reportEntry(context, entry, parent) {
    if (entry.section === 'regimentOfRenown') {
        return reportRegimentOfRenownEntry(context, entry, parent);
    }
    if (context.isOptionLine(entry)) {
        reportOptionLine(context, entry);
        return parent;
    }
    const suggestion = canBeUnit(entry, parent) ? context.unitFinder.suggestName(entry.analyzedName) : null;
    const isPricedDetail = entry.isNested && entry.count === null && parent !== null && !parent.entry.isNested;
    if (suggestion || (isShapedLikeUnit(context, entry, parent) && !isPricedDetail)) {
        return reportLine(context, entry, 'unit', suggestion);
    }
    if (parent?.unit || !entry.isNested) {
        reportDetail(context, entry);
    }
    return parent;
}

/**
 * Resolves the names of a parsed list against one faction's rules.
 *
 * @param {import('../reading/parsedList.js').ParsedList} parsedList
 * @param {import('../../rules/factionRules.js').FactionRules} factionRules
 * @param {{aliases: import('../../ports/apiSchema').NameAlias[], corrections: Map<string, string>}} renames
 * @returns {import('./draft.js').ListDraft}
 */
export function matchParsedList(parsedList, factionRules, renames) {
    const isPriced = parsedList.entries.some((entry) => entry.points !== null);
    const hasRegiments = parsedList.entries.some((entry) => entry.section === 'regiment');
    const isOptionLine = ({section, points}) =>
        section === 'options' || (section === 'header' && (hasRegiments || (isPriced && points === null)));
    const context = {...createMatchContext(parsedList, factionRules, renames), parsedList, isPriced, isOptionLine};

    /** @type {Parent | null} */
    let parent = null;
    for (const entry of context.entries) {
        if (entry.optionKind) {
            addLabelledOptions(context, entry, entry.optionKind);
        } else {
            const nextParent = matchEntry(context, entry, parent);
            parent = nextParent === undefined ? reportEntry(context, entry, parent) : nextParent;
        }
    }
    return context.draft;
}
