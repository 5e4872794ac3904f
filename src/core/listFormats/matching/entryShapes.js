/**
 * The last line that named a unit or a Regiment of Renown, to which the lines below it belong.
 * An unmatched line has neither `unit` nor `regimentOfRenown`, so its details reach no other unit.
 *
 * @typedef {object} Parent
 * @property {import('./context.js').Entry} [entry] Absent above the first unit.
 * @property {import('./draft.js').DraftUnit} [unit]
 * @property {import('./draft.js').ListDraft['regimentsOfRenown'][number]} [regimentOfRenown]
 */

/**
 * Tests whether a line may name a unit. A bullet may only with a cost, or in a list of bullets without costs.
 *
 * @param {import('./context.js').Entry} entry
 * @param {Parent} parent
 * @returns {boolean}
 */
export function canBeUnit(entry, parent) {
    const continuesBullets = !parent.entry || (parent.entry.isNested && parent.entry.points === null);
    return !entry.isNested || entry.points !== null || continuesBullets;
}

/**
 * Tests whether a line is written as the list's units are. Where units have costs, a line without one is a companion,
 * a note or a detail that lost its bullet.
 *
 * @param {import('./context.js').MatchContext} context
 * @param {import('./context.js').Entry} entry
 * @param {Parent} parent
 * @returns {boolean}
 */
export function isShapedLikeUnit({hasCosts}, entry, parent) {
    return canBeUnit(entry, parent) && (entry.points !== null || !hasCosts);
}

/**
 * Tests whether a line stands where a formation, lore or terrain feature is expected.
 *
 * @param {import('./context.js').MatchContext} context
 * @param {import('./context.js').Entry} entry
 * @returns {boolean}
 */
export function isInOptionPosition({hasCosts, hasRegiments}, {section, points}) {
    return section === 'options' || (section === 'header' && (hasRegiments || (hasCosts && points === null)));
}
