/** @typedef {import('../ports/apiSchema').Army & {unitsById: Map<string, import('../ports/apiSchema').ArmyUnit>}} IndexedArmy */

/**
 * Everything that one faction's lists can reference, indexed by id.
 *
 * @typedef {object} FactionRules
 * @property {string} version
 * @property {string} publishedAt
 * @property {import('../ports/apiSchema').Faction} faction
 * @property {import('../ports/apiSchema').Season[]} seasons
 * @property {Map<string, import('../ports/apiSchema').Season>} seasonsById
 * @property {Map<string, IndexedArmy>} armiesById The main army has the faction's id.
 * @property {Map<string, import('../ports/apiSchema').Warscroll>} warscrollsById
 * @property {Map<string, import('../ports/apiSchema').ArmyOption>} optionsById
 * @property {Map<string, import('../ports/apiSchema').RegimentOfRenown>} regimentsOfRenownById
 */

function indexById(items) {
    return new Map(items.map((item) => [item.id, item]));
}

/**
 * Indexes one faction's rules.
 *
 * @param {import('../ports/apiSchema').RulesSnapshot} snapshot Needs only that faction and its dependencies.
 * @param {string} factionId
 * @returns {FactionRules | null} Null when the snapshot lacks the faction.
 */
export function createFactionRules(snapshot, factionId) {
    const faction = snapshot.factions.find(({id}) => id === factionId);
    if (!faction) {
        return null;
    }
    const sources = [...snapshot.factions.filter(({id}) => faction.dependencyFactionIds.includes(id)), faction];

    return {
        version: snapshot.version,
        publishedAt: snapshot.publishedAt,
        faction,
        seasons: snapshot.seasons,
        seasonsById: indexById(snapshot.seasons),
        armiesById: indexById(faction.armies.map((army) => ({...army, unitsById: indexById(army.units)}))),
        warscrollsById: indexById([...snapshot.sharedWarscrolls, ...sources.flatMap((source) => source.warscrolls)]),
        optionsById: indexById([...snapshot.sharedOptions, ...sources.flatMap((source) => source.options)]),
        regimentsOfRenownById: indexById(snapshot.regimentsOfRenown),
    };
}
