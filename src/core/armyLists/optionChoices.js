import groupBy from 'lodash/groupBy.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import {scaleCountToSize} from '../rules/warscrolls.js';
import {findUniqueCopy} from './composition.js';
import {ARMY_OPTION_KINDS} from './labels.js';
import {setOption} from './listEdits.js';
import {resolveList} from './resolveList.js';
import {resolveRegimentOfRenown} from './resolveUnits.js';
import {explainUnavailableOption, explainUnavailableRegiment} from './validation/availabilityRules.js';
import {getEnhancementLimit} from './validation/enhancementRules.js';
import {hasLegalWeapons} from './validation/unitRules.js';

/** @typedef {import('./resolveList.js').ResolvedList} ResolvedList */
/** @typedef {import('./resolveUnits.js').ResolvedUnit} ResolvedUnit */

/**
 * @typedef {object} EnhancementTable
 * @property {string} kind Such as "Heroic Traits".
 * @property {number} limit Per army.
 * @property {import('../ports/apiSchema').ArmyOption[]} options Those that the unit can take.
 * @property {ResolvedUnit[]} bearers The list's units that have an enhancement of this kind.
 */

/**
 * Returns the options of one kind that a list's army, season and Legends setting permit.
 *
 * @param {ResolvedList} resolvedList
 * @param {import('../ports/apiSchema').ArmyOptionKind} kind
 * @returns {import('../ports/apiSchema').ArmyOption[]}
 */
export function listOptionChoices(resolvedList, kind) {
    const {list, army, factionRules} = resolvedList;
    return (army?.optionIds ?? [])
        .map((id) => factionRules.optionsById.get(id))
        .filter((option) => option.kind === kind && (list.allowLegends || !option.isLegends))
        .filter((option) => !explainUnavailableOption(option, resolvedList));
}

/**
 * Returns the `ARMY_OPTION_KINDS` of which a list can choose an option, and `battleTacticCard` if its season has cards.
 *
 * @param {ResolvedList} resolvedList Its army must exist.
 * @returns {string[]}
 */
export function listOfferedKinds(resolvedList) {
    const kinds = ARMY_OPTION_KINDS.filter((kind) => listOptionChoices(resolvedList, kind).length > 0);
    return resolvedList.season.battleTacticCardCount > 0 ? [...kinds, 'battleTacticCard'] : kinds;
}

/**
 * Returns the enhancements that a unit can take, by kind.
 *
 * @param {ResolvedList} resolvedList
 * @param {ResolvedUnit} unit
 * @returns {EnhancementTable[]}
 */
export function listEnhancementTables(resolvedList, {armyUnit}) {
    if (!armyUnit?.enhancementIds.length) {
        return [];
    }
    const choices = listOptionChoices(resolvedList, 'enhancement').filter(({id}) =>
        armyUnit.enhancementIds.includes(id),
    );
    return Object.entries(groupBy(choices, 'enhancementKind')).map(([kind, options]) => ({
        kind,
        limit: getEnhancementLimit(resolvedList.army, kind),
        options,
        bearers: resolvedList.units.filter((unit) =>
            unit.enhancements.some(({option}) => option?.enhancementKind === kind),
        ),
    }));
}

/**
 * Returns a unit's weapon options, each with the highest count that is legal beside the other options taken.
 *
 * @param {ResolvedUnit} unit
 * @returns {{id: string, name: string, replacedNames: string[], count: number, maxCount: number}[]}
 */
export function listWeaponChoices({warscroll, size, weaponOptionCounts}) {
    return (warscroll?.weaponOptions ?? []).map(({id, name, maxCount, replacedWeaponIndexes}) => {
        const isLegalCount = (count) =>
            hasLegalWeapons({warscroll, size, weaponOptionCounts: {...weaponOptionCounts, [id]: count}});
        return {
            id,
            name,
            replacedNames: replacedWeaponIndexes.map((index) => warscroll.weapons[index].name),
            count: weaponOptionCounts[id] ?? 0,
            maxCount: range(scaleCountToSize(maxCount, warscroll, size) + 1).findLast(isLegalCount) ?? 0,
        };
    });
}

function listEligibleRegiments(resolvedList) {
    const {list, army, factionRules} = resolvedList;
    const regiments = army ? [...factionRules.regimentsOfRenownById.values()] : [];
    return regiments.filter(
        (regiment) => (list.allowLegends || !regiment.isLegends) && !explainUnavailableRegiment(regiment, resolvedList),
    );
}

/**
 * Tests whether a list has no Regiment of Renown and is eligible for one.
 *
 * @param {ResolvedList} resolvedList
 * @returns {boolean}
 */
export function canHireRegimentOfRenown(resolvedList) {
    return resolvedList.regimentsOfRenown.length === 0 && listEligibleRegiments(resolvedList).length > 0;
}

/**
 * Returns the Regiments of Renown that a list can hire, by name. `duplicate` is a unique member that the list has.
 *
 * @param {ResolvedList} resolvedList
 * @returns {(import('./resolveUnits.js').ResolvedRegimentOfRenown & {duplicate?: ResolvedUnit})[]}
 */
export function listRegimentOfRenownChoices(resolvedList) {
    return sortBy(listEligibleRegiments(resolvedList), 'name').map(({id}) => {
        const choice = resolveRegimentOfRenown({id, memberCounts: {}}, resolvedList);
        return {...choice, duplicate: choice.units.find((unit) => findUniqueCopy(unit, resolvedList.fieldedUnits))};
    });
}

/**
 * Chooses each option that is free and has no alternative, which spares the player a tap.
 *
 * @param {import('../ports/apiSchema').ArmyList} list
 * @param {import('../rules/factionRules.js').FactionRules} factionRules
 * @returns {import('../ports/apiSchema').ArmyList}
 */
export function chooseSoleFreeOptions(list, factionRules) {
    const resolvedList = resolveList(list, factionRules);
    return ARMY_OPTION_KINDS.map((kind) => listOptionChoices(resolvedList, kind))
        .filter((options) => options.length === 1 && options[0].pointsBySeasonId[resolvedList.season.id] === 0)
        .reduce((result, [option]) => setOption(result, option.kind, option.id), list);
}
