import {removeCosts} from '../reading/textEntries.js';
import {addSkippedOption} from './draft.js';
import {findNearest, indexNames} from './names.js';

const SEPARATOR_PATTERN = /( ?[,;/+|] ?| and | & )/i;

/** The most separators that one name is expected to contain. */
const MAX_INNER_SEPARATOR_COUNT = 2;

/** A line with more fragments is prose, and is not searched for names. */
const MAX_FRAGMENT_COUNT = 12;

function getIndex({optionIndex, draft}, kind) {
    const options = optionIndex.filter(({item}) => (kind ? item.kind === kind : item.kind !== 'enhancement'));
    return !kind || kind === 'battleTacticCard' ? [...options, ...indexNames(draft.season.battleTacticCards)] : options;
}

/**
 * Returns the option that is available in the draft's season, among several of one name.
 *
 * @template {{pointsBySeasonId?: Record<string, number>}} Option
 * @param {Option[]} options
 * @param {import('./draft.js').ListDraft} draft
 * @returns {Option | undefined}
 */
export function chooseSeasonalOption(options, draft) {
    return options.find((option) => option.pointsBySeasonId?.[draft.season.id] !== undefined) ?? options[0];
}

/**
 * Splits `A, B and C and D` into names. A name can contain a separator, so the longest known name wins.
 * `tokens` alternates between fragments and separators.
 */
function splitNames(tokens, findOption) {
    const names = [];
    for (let start = 0; start < tokens.length;) {
        let end = Math.min(start + 2 * MAX_INNER_SEPARATOR_COUNT + 1, tokens.length);
        const readName = () => tokens.slice(start, end).join('');
        while (end > start + 1 && !findOption(readName())) {
            end -= 2;
        }
        names.push(readName());
        start = end + 1;
    }
    return names.filter(Boolean);
}

function resolveNames(context, entry, index) {
    const findOption = (name) => chooseSeasonalOption(context.findItems(index, name), context.draft);
    const wholeName = removeCosts(entry.name);
    const tokens = wholeName.split(SEPARATOR_PATTERN);
    const names = tokens.length < 2 * MAX_FRAGMENT_COUNT ? splitNames(tokens, findOption) : [];
    const resolvedNames = names.map((name) => ({name, option: findOption(name)}));
    return resolvedNames.some(({option}) => option) ? resolvedNames : [{name: wholeName, option: undefined}];
}

function addOption(draft, option) {
    const isCard = option.kind === undefined;
    const chosen = isCard ? draft.cards : draft.options;
    const limit = isCard ? draft.season.battleTacticCardCount : 1;
    if (chosen.includes(option)) {
        return;
    }
    if (chosen.filter(({kind}) => kind === option.kind).length < limit) {
        chosen.push(option);
    } else {
        addSkippedOption(draft, {kind: option.kind ?? 'battleTacticCard', name: option.name, reason: 'surplus'});
    }
}

/**
 * Adds the options of a line such as `Spell Lore - Name` to the draft, and reports those that the rules lack.
 *
 * @param {import('./context.js').MatchContext} context
 * @param {import('./context.js').Entry} entry
 * @param {string} kind
 */
export function addLabelledOptions(context, entry, kind) {
    const index = getIndex(context, kind);
    for (const {name, option} of resolveNames(context, entry, index)) {
        if (option) {
            addOption(context.draft, option);
        } else {
            const suggestion = findNearest(index, context.analyzePrintedName(name))?.name;
            addSkippedOption(context.draft, {kind, name, suggestion});
        }
    }
}

/**
 * Adds the formation, lores, terrain or cards of an unlabelled line, if it names nothing else.
 *
 * @param {import('./context.js').MatchContext} context
 * @param {import('./context.js').Entry} entry
 * @returns {boolean} Whether the line matched.
 */
export function matchOptions(context, entry) {
    const options = resolveNames(context, entry, getIndex(context, null)).map(({option}) => option);
    if (!options.every(Boolean)) {
        return false;
    }
    options.forEach((option) => addOption(context.draft, option));
    return true;
}
