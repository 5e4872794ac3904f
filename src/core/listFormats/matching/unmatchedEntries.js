import {addSkippedOption} from './draft.js';
import {canBeUnit, isInOptionPosition, isShapedLikeUnit} from './entryShapes.js';
import {addLabelledOptions} from './options.js';
import {suggestRegimentOfRenownName} from './regimentsOfRenown.js';
import {suggestEnhancementName} from './unitDetails.js';

/** An unknown line that costs more than this is a unit. */
const MAX_ENHANCEMENT_POINTS = 40;

function reportLine({draft}, entry, kind, suggestion) {
    draft.unmatchedLines.push({text: entry.text, lineNumber: entry.lineNumber, name: entry.name, kind, suggestion});
    return {entry};
}

function reportOption(context, entry) {
    const {parsedList, draft, entries} = context;
    if (entry.section === 'options') {
        addLabelledOptions(context, entry, 'terrain');
    } else if (entry !== entries[0] || entry.isNested) {
        addSkippedOption(draft, {kind: 'other', name: entry.name});
    } else if (parsedList.isArmyOfRenown && !draft.army.isArmyOfRenown) {
        addSkippedOption(draft, {kind: 'army', name: entry.name});
    } else {
        addLabelledOptions(context, entry, 'formation');
    }
}

function reportDetail(context, entry) {
    if (entry.count !== null) {
        addSkippedOption(context.draft, {kind: 'weapon', name: entry.name});
        return;
    }
    const suggestion = suggestEnhancementName(context, entry);
    addSkippedOption(context.draft, {
        kind: entry.isNested || suggestion ? 'enhancement' : 'other',
        name: entry.name,
        suggestion,
    });
}

/**
 * Records an entry that matches nothing, as an unmatched line or a skipped option.
 *
 * @param {import('./context.js').MatchContext} context
 * @param {import('./context.js').Entry} entry
 * @param {import('./entryShapes.js').Parent} parent
 * @returns {import('./entryShapes.js').Parent} The parent of the next line.
 */
export function reportEntry(context, entry, parent) {
    if (entry.section === 'regimentOfRenown') {
        // A regiment brings its own members, so nothing is lost with their lines.
        const isMember = parent.entry?.section === 'regimentOfRenown' && !entry.points;
        return isMember
            ? parent
            : reportLine(context, entry, 'regimentOfRenown', suggestRegimentOfRenownName(context, entry));
    }
    if (isInOptionPosition(context, entry)) {
        // Without a faction line, the header cannot be told from the notes above it.
        if (context.parsedList.hasFactionLine || entry.section !== 'header') {
            reportOption(context, entry);
        }
        return parent;
    }

    const suggestion = canBeUnit(entry, parent) ? context.unitFinder.suggestName(entry.analyzedName) : null;
    const canBeDetail = entry.isNested || (entry.section === 'regiment' && !suggestion);
    const isPricedDetail = canBeDetail && entry.points > 0 && entry.points <= MAX_ENHANCEMENT_POINTS;
    if (!isPricedDetail && (suggestion || isShapedLikeUnit(context, entry, parent))) {
        return reportLine(context, entry, 'unit', suggestion);
    }
    if (parent.unit || !entry.isNested) {
        reportDetail(context, entry);
    }
    return parent;
}
