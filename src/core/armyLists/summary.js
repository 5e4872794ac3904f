/** Increment when the shape or meaning of a list summary changes. */
export const LIST_SUMMARY_FORMAT = 1;

/**
 * Returns what the Lists screen shows of a list.
 *
 * @param {import('../ports/apiSchema').ArmyList} list
 * @param {import('../rules/factionRules.js').FactionRules | null} factionRules
 * @returns {object}
 */
export function summarizeList(list, factionRules) {
    return {name: list.name, factionId: list.factionId, factionName: factionRules?.faction.name ?? list.factionName};
}
