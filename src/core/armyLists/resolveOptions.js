/**
 * A chosen formation, lore, terrain feature or enhancement.
 *
 * @typedef {object} ResolvedOption
 * @property {string} id
 * @property {import('../ports/apiSchema').ArmyOptionKind} kind
 * @property {string} name
 * @property {number} points In the list's season; the saved points when the rules have no such price.
 * @property {import('../ports/apiSchema').ArmyOption | null} option Null when the rules lack it.
 */

/**
 * @typedef {object} ResolvedCard
 * @property {string} id
 * @property {'battleTacticCard'} kind
 * @property {string} name
 * @property {0} points
 * @property {import('../ports/apiSchema').BattleTacticCard | null} card Null when the list's season lacks it.
 */

/** @typedef {Pick<import('./resolveList.js').ResolvedList, 'list' | 'factionRules' | 'army' | 'season'>} ListContext */

/**
 * Returns the name and points that a list saved for an option, card or Regiment of Renown.
 *
 * @param {import('../ports/apiSchema').ArmyList} list
 * @param {string} id
 * @returns {{name: string, points: number}}
 */
export function getSavedOption(list, id) {
    return list.savedOptions.find((saved) => saved.id === id) ?? {name: 'Unknown choice', points: 0};
}

/** Prefers what the army offers: the same id, then the same name, because an id can differ between armies and versions. */
function findOption(id, kind, savedName, {factionRules, army, season}) {
    const option = factionRules?.optionsById.get(id) ?? null;
    if (!army || army.optionIds.includes(id)) {
        return option;
    }
    const optionWithSameName = army.optionIds
        .map((optionId) => factionRules.optionsById.get(optionId))
        .find((other) => other.kind === kind && other.name === savedName && season.id in other.pointsBySeasonId);
    return optionWithSameName ?? option;
}

/**
 * Looks up and prices one chosen option.
 *
 * @param {string} id
 * @param {import('../ports/apiSchema').ArmyOptionKind} kind
 * @param {ListContext} context
 * @returns {ResolvedOption}
 */
export function resolveOption(id, kind, context) {
    const saved = getSavedOption(context.list, id);
    const option = findOption(id, kind, saved.name, context);
    return {
        id: option?.id ?? id,
        kind,
        name: option?.name ?? saved.name,
        points: option?.pointsBySeasonId[context.season.id] ?? saved.points,
        option,
    };
}

/**
 * Looks up one chosen battle tactic card by its id, then by its saved name.
 *
 * @param {string} id
 * @param {ListContext} context
 * @returns {ResolvedCard}
 */
export function resolveCard(id, {list, season}) {
    const saved = getSavedOption(list, id);
    const cards = season?.battleTacticCards ?? [];
    const card = cards.find((other) => other.id === id) ?? cards.find(({name}) => name === saved.name) ?? null;
    return {id: card?.id ?? id, kind: 'battleTacticCard', name: card?.name ?? saved.name, points: 0, card};
}
