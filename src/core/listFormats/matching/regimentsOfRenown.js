import {findByName, findNearest, indexNames} from './names.js';

function getRegimentIndex({factionRules}) {
    return indexNames([...factionRules.regimentsOfRenownById.values()]);
}

/**
 * Adds the Regiment of Renown that a line names to the draft.
 *
 * @param {import('./context.js').MatchContext} context
 * @param {import('./context.js').Entry} entry
 * @returns {import('./draft.js').ListDraft['regimentsOfRenown'][number] | null}
 */
export function matchRegimentOfRenown(context, entry) {
    const [regiment] = context.findItems(getRegimentIndex(context), entry.name);
    if (!regiment) {
        return null;
    }
    const draftRegiment = {regiment, memberCounts: new Map(), printedPoints: entry.points};
    if (!context.draft.regimentsOfRenown.some((other) => other.regiment === regiment)) {
        context.draft.regimentsOfRenown.push(draftRegiment);
    }
    return draftRegiment;
}

/**
 * Counts the member that a line names.
 *
 * @param {import('./context.js').MatchContext} context
 * @param {import('./context.js').Entry} entry
 * @param {import('./draft.js').ListDraft['regimentsOfRenown'][number]} draftRegiment
 * @returns {boolean} Whether the line matched.
 */
export function matchRegimentOfRenownMember({factionRules}, entry, {regiment, memberCounts}) {
    const members = regiment.members.filter((member) => !entry.points || member.points > 0);
    const warscrolls = members.map(({warscrollId}) => factionRules.warscrollsById.get(warscrollId));
    const [warscroll] = findByName(indexNames(warscrolls), entry.analyzedName);
    if (warscroll) {
        memberCounts.set(warscroll.id, (memberCounts.get(warscroll.id) ?? 0) + 1);
    }
    return Boolean(warscroll);
}

/**
 * Returns the name of the Regiment of Renown that an unmatched line most probably meant, or null.
 *
 * @param {import('./context.js').MatchContext} context
 * @param {import('./context.js').Entry} entry
 * @returns {string | null}
 */
export function suggestRegimentOfRenownName(context, entry) {
    return findNearest(getRegimentIndex(context), entry.analyzedName)?.name ?? null;
}
