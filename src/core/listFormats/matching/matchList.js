import {createMatchContext} from './context.js';
import {checkDraftSize} from './draft.js';
import {canBeUnit, isInOptionPosition, isShapedLikeUnit} from './entryShapes.js';
import {addLabelledOptions, matchOptions} from './options.js';
import {matchRegimentOfRenown, matchRegimentOfRenownMember} from './regimentsOfRenown.js';
import {matchUnitDetail} from './unitDetails.js';
import {matchUnits} from './units.js';
import {reportEntry} from './unmatchedEntries.js';

function tryLabelledOptions(context, entry, parent) {
    if (!entry.optionKind) {
        return null;
    }
    addLabelledOptions(context, entry, entry.optionKind);
    return parent;
}

function tryDetail(context, entry, parent) {
    return parent.unit && matchUnitDetail(context, entry, parent.unit) ? parent : null;
}

function tryNestedDetail(context, entry, parent) {
    return entry.isNested ? tryDetail(context, entry, parent) : null;
}

function tryRegimentOfRenownMember(context, entry, parent) {
    return parent.regimentOfRenown && matchRegimentOfRenownMember(context, entry, parent.regimentOfRenown)
        ? parent
        : null;
}

function tryOptions(context, entry, parent) {
    return matchOptions(context, entry) ? parent : null;
}

function tryExpectedOptions(context, entry, parent) {
    return isInOptionPosition(context, entry) ? tryOptions(context, entry, parent) : null;
}

function tryUnits(context, entry, parent) {
    const areUnitsBulleted = parent.entry?.isNested;
    const isCandidate = (areUnitsBulleted || canBeUnit(entry, parent)) && entry.section !== 'regimentOfRenown';
    return isCandidate ? matchUnits(context, entry, parent, context.unitFinder.findUnits) : null;
}

function tryRegimentOfRenown(context, entry, parent) {
    const regimentOfRenown = canBeUnit(entry, parent) && matchRegimentOfRenown(context, entry);
    return regimentOfRenown ? {entry, regimentOfRenown} : null;
}

function tryShortenedUnits(context, entry, parent) {
    const isCandidate =
        isShapedLikeUnit(context, entry, parent) &&
        !isInOptionPosition(context, entry) &&
        entry.section !== 'regimentOfRenown';
    return isCandidate ? matchUnits(context, entry, parent, context.unitFinder.findShortenedUnits) : null;
}

/** The readings of a line, most likely first. Each returns the parent of the next line, or null when it does not apply. */
const INTERPRETATIONS = [
    tryLabelledOptions,
    tryNestedDetail,
    tryRegimentOfRenownMember,
    tryExpectedOptions,
    tryUnits,
    tryRegimentOfRenown,
    tryDetail,
    tryOptions,
    tryShortenedUnits,
];

function matchEntry(context, entry, parent) {
    for (const tryInterpretation of INTERPRETATIONS) {
        const nextParent = tryInterpretation(context, entry, parent);
        if (nextParent) {
            return nextParent;
        }
    }
    return reportEntry(context, entry, parent);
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
    const context = createMatchContext(parsedList, factionRules, renames);
    let parent = {};
    for (const entry of context.entries) {
        parent = matchEntry(context, entry, parent);
        checkDraftSize(context.draft);
    }
    return context.draft;
}
