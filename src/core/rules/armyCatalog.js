import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import {createTextFilter, normalizeName} from '../text/index.js';
import {describePastSeasons, findProvidingOption, findTerrainPoints, getOptionTableName} from './options.js';
import {getUnitTypeKeyword} from './warscrolls.js';

/** @typedef {import('./factionRules').FactionRules} FactionRules */
/** @typedef {import('./factionRules').IndexedArmy} IndexedArmy */

/**
 * @typedef {object} CatalogWarscroll
 * @property {string} id
 * @property {string} name
 * @property {number} [points] Absent for a manifestation.
 * @property {import('../ports/apiSchema').Warscroll} warscroll
 * @property {import('../ports/apiSchema').ArmyUnit} [armyUnit] Absent for a manifestation or terrain feature.
 */

/** Keyed by a unit's type keyword, or else by the warscroll's kind. In display order. */
const TITLES_BY_CATEGORY = new Map([
    ['HERO', 'Heroes'],
    ['INFANTRY', 'Infantry'],
    ['CAVALRY', 'Cavalry'],
    ['BEAST', 'Beasts'],
    ['MONSTER', 'Monsters'],
    ['WAR MACHINE', 'War machines'],
    ['unit', 'Other units'],
    ['terrain', 'Terrain'],
    ['manifestation', 'Manifestations'],
]);

function getCategory({warscroll}) {
    return (warscroll.kind === 'unit' && getUnitTypeKeyword(warscroll)) || warscroll.kind;
}

function listOptions(rules, army) {
    return army.optionIds.map((id) => rules.optionsById.get(id));
}

/** A manifestation that is in no lore is summoned by a unit's own ability. */
function listUnitManifestationIds(rules) {
    return rules.faction.warscrolls
        .filter((warscroll) => warscroll.kind === 'manifestation' && !findProvidingOption(rules, warscroll))
        .map(({id}) => id);
}

function listWarscrolls(rules, army) {
    const otherWarscrollIds = new Set([
        ...listOptions(rules, army).flatMap((option) => option.warscrollIds),
        ...(army.isArmyOfRenown ? [] : listUnitManifestationIds(rules)),
    ]);
    return [
        ...army.units.map((armyUnit) => ({
            id: armyUnit.id,
            name: armyUnit.name,
            points: armyUnit.points,
            warscroll: rules.warscrollsById.get(armyUnit.warscrollId),
            armyUnit,
        })),
        ...[...otherWarscrollIds]
            .map((id) => rules.warscrollsById.get(id))
            .filter((warscroll) => warscroll.factionId !== null)
            .map((warscroll) => ({
                id: warscroll.id,
                name: warscroll.name,
                points: findTerrainPoints(rules, warscroll),
                warscroll,
            })),
    ];
}

/**
 * Returns a warscroll's keywords, followed by those that the army adds.
 *
 * @param {import('../ports/apiSchema').Warscroll} warscroll
 * @param {import('../ports/apiSchema').ArmyUnit} [armyUnit]
 * @returns {string[]}
 */
export function listKeywords(warscroll, armyUnit) {
    return [...new Set([...warscroll.keywords, ...(armyUnit?.extraKeywords ?? [])])];
}

/**
 * Groups an army's warscrolls by type, sorted by name with Legends last. Universal manifestations are excluded.
 *
 * @param {FactionRules} rules
 * @param {IndexedArmy} army
 * @param {string} query Keeps the warscrolls whose name and keywords contain every word.
 * @returns {{title: string, items: CatalogWarscroll[]}[]} Without empty groups.
 */
export function groupArmyWarscrolls(rules, army, query) {
    const matchesQuery = createTextFilter(query);
    const items = listWarscrolls(rules, army).filter(({name, warscroll, armyUnit}) =>
        matchesQuery([name, ...listKeywords(warscroll, armyUnit)].join(' ')),
    );
    const sortedItems = sortBy(items, [
        (item) => Boolean(item.armyUnit?.isLegends),
        (item) => normalizeName(item.name),
    ]);
    const itemsByCategory = groupBy(sortedItems, getCategory);

    return [...TITLES_BY_CATEGORY]
        .filter(([category]) => category in itemsByCategory)
        .map(([category, title]) => ({title, items: itemsByCategory[category]}));
}

/**
 * Groups an army's options by table. Within a table, Legends and the options of past seasons come last.
 *
 * @param {FactionRules} rules
 * @param {IndexedArmy} army
 * @param {import('../ports/apiSchema').ArmyOptionKind[]} kinds In display order.
 * @returns {{title: string, options: import('../ports/apiSchema').ArmyOption[]}[]}
 */
export function groupArmyOptions(rules, army, kinds) {
    const options = sortBy(
        listOptions(rules, army).filter((option) => kinds.includes(option.kind)),
        [
            (option) => kinds.indexOf(option.kind),
            (option) =>
                option.isLegends || describePastSeasons(Object.keys(option.pointsBySeasonId), rules.seasons) !== null,
        ],
    );
    return Object.entries(groupBy(options, getOptionTableName)).map(([title, tableOptions]) => ({
        title,
        options: tableOptions,
    }));
}

/**
 * Returns the Regiments of Renown that an army can include, sorted by name with Legends last.
 *
 * @param {FactionRules} rules
 * @param {IndexedArmy} army
 * @returns {import('../ports/apiSchema').RegimentOfRenown[]}
 */
export function listArmyRegimentsOfRenown(rules, army) {
    const regiments = [...rules.regimentsOfRenownById.values()].filter(({armyIds}) => armyIds.includes(army.id));
    return sortBy(regiments, ['isLegends', 'name']);
}

/**
 * Finds how a faction offers a warscroll: in `armyId` if that army has it, or else in the first army that does.
 *
 * @param {FactionRules} rules
 * @param {{warscrollId: string, armyId?: string, armyUnitId?: string}} ids
 * @returns {{army: IndexedArmy, armyUnit: import('../ports/apiSchema').ArmyUnit} | null}
 */
export function findUnitOffer(rules, {warscrollId, armyId, armyUnitId}) {
    for (const army of sortBy([...rules.armiesById.values()], ({id}) => id !== armyId)) {
        const units = army.units.filter((unit) => unit.warscrollId === warscrollId);
        // An undersize unit shares its warscroll with the full-size one.
        const [armyUnit] = sortBy(units, [({id}) => id !== armyUnitId, (unit) => -unit.unitSizeMin]);
        if (armyUnit) {
            return {army, armyUnit};
        }
    }
    return null;
}
