import clamp from 'lodash/clamp.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import {normalizeName} from '../text/index.js';
import {REINFORCEMENT_MULTIPLIER} from './pricing.js';
import {getSavedOption, resolveOption} from './resolveOptions.js';

/**
 * @typedef {object} ResolvedUnit
 * @property {string} id `ListUnit.id`, or a stable derived id for a member of a Regiment of Renown.
 * @property {string} name
 * @property {string} warscrollId
 * @property {import('../ports/apiSchema').ListUnitRole | 'regimentOfRenown'} role
 * @property {string | null} regimentId
 * @property {number} size
 * @property {boolean} isGeneral
 * @property {boolean} isReinforced
 * @property {boolean} isUnique
 * @property {boolean} isRemoved True when the unit is no longer in the rules data.
 * @property {import('../ports/apiSchema').ArmyUnit | null} armyUnit Null when the list's army does not offer the unit.
 * @property {import('../ports/apiSchema').Warscroll | null} warscroll
 * @property {number | null} health Per model.
 * @property {string[]} keywords The warscroll's and those that the army adds.
 * @property {import('./resolveOptions.js').ResolvedOption[]} enhancements
 * @property {Record<string, number>} weaponOptionCounts
 * @property {string} notes
 * @property {number} basePoints At `size`, without enhancements. The saved points when `armyUnit` is null.
 * @property {number} points With enhancements.
 */

/**
 * @typedef {object} ResolvedRegimentOfRenown
 * @property {string} id
 * @property {'regimentOfRenown'} kind
 * @property {string} name
 * @property {number} points With its members.
 * @property {import('../ports/apiSchema').RegimentOfRenown | null} regiment Null when the rules lack it.
 * @property {ResolvedUnit[]} units
 */

/**
 * Finds a saved unit in an army by its army unit id, then its warscroll id, then its name.
 *
 * @param {Pick<import('../ports/apiSchema').ListUnit, 'armyUnitId' | 'warscrollId' | 'name' | 'size'>} listUnit
 * @param {import('../rules/factionRules.js').IndexedArmy} army
 * @returns {import('../ports/apiSchema').ArmyUnit | null}
 */
export function findArmyUnit({armyUnitId, warscrollId, name, size}, army) {
    if (army.unitsById.has(armyUnitId)) {
        return army.unitsById.get(armyUnitId);
    }
    const normalizedName = normalizeName(name);
    const hasSameName = (armyUnit) => normalizeName(armyUnit.name) === normalizedName;
    // An undersize unit shares its warscroll with the full unit.
    const candidates = army.units.filter((armyUnit) => armyUnit.warscrollId === warscrollId);
    return (
        candidates.find(hasSameName) ??
        candidates.find(({unitSizeMin, unitSizeMax}) => size >= unitSizeMin && size <= unitSizeMax) ??
        candidates[0] ??
        army.units.find(hasSameName) ??
        null
    );
}

/**
 * Returns a warscroll's keywords and those that an army adds.
 *
 * @param {import('../ports/apiSchema').ArmyUnit | null} armyUnit
 * @param {import('../ports/apiSchema').Warscroll | null} warscroll
 * @returns {string[]}
 */
export function getUnitKeywords(armyUnit, warscroll) {
    return (warscroll?.keywords ?? []).concat(armyUnit?.extraKeywords ?? []);
}

/** An update can resize a profile, so a size that is neither the minimum nor its double counts as the nearer one. */
function isReinforcedSize(size, {unitSizeMin}) {
    return Math.round(size / unitSizeMin) >= REINFORCEMENT_MULTIPLIER;
}

/**
 * Looks up and prices one unit of a list.
 *
 * @param {import('../ports/apiSchema').ListUnit} listUnit
 * @param {import('./resolveOptions.js').ListContext} context
 * @returns {ResolvedUnit}
 */
export function resolveUnit(listUnit, context) {
    const armyUnit = context.army && findArmyUnit(listUnit, context.army);
    const warscrollId = armyUnit?.warscrollId ?? listUnit.warscrollId;
    const warscroll = context.factionRules?.warscrollsById.get(warscrollId) ?? null;
    const isReinforced = armyUnit !== null && isReinforcedSize(listUnit.size, armyUnit);
    const multiplier = isReinforced ? REINFORCEMENT_MULTIPLIER : 1;
    const basePoints = armyUnit ? armyUnit.points * multiplier : listUnit.savedPoints;
    const enhancements = listUnit.enhancementIds.map((id) => resolveOption(id, 'enhancement', context));

    return {
        id: listUnit.id,
        name: armyUnit?.name ?? listUnit.name,
        warscrollId,
        role: listUnit.role,
        regimentId: listUnit.regimentId,
        size: listUnit.size,
        isGeneral: listUnit.isGeneral,
        isReinforced,
        isUnique: armyUnit?.isUnique ?? false,
        isRemoved: armyUnit === null && listUnit.armyUnitId !== null,
        armyUnit,
        warscroll,
        health: warscroll?.health ?? null,
        keywords: getUnitKeywords(armyUnit, warscroll),
        enhancements,
        weaponOptionCounts: listUnit.weaponOptionCounts,
        notes: listUnit.notes,
        basePoints,
        points: basePoints + sumBy(enhancements, 'points'),
    };
}

function resolveMember(regiment, member, copyIndex, factionRules) {
    const warscroll = factionRules.warscrollsById.get(member.warscrollId);
    return {
        id: `${regiment.id}/${warscroll.id}/${copyIndex}`,
        name: warscroll.name,
        warscrollId: warscroll.id,
        role: 'regimentOfRenown',
        regimentId: regiment.id,
        size: member.size,
        isGeneral: false,
        isReinforced: false,
        isUnique: warscroll.keywords.includes('UNIQUE'),
        isRemoved: false,
        armyUnit: null,
        warscroll,
        health: warscroll.health,
        keywords: warscroll.keywords,
        enhancements: [],
        weaponOptionCounts: {},
        notes: '',
        basePoints: member.points,
        points: member.points,
    };
}

/**
 * Looks up a chosen Regiment of Renown by its id, then by its saved name, and lists its units.
 *
 * @param {import('../ports/apiSchema').ListRegimentOfRenown} entry
 * @param {Pick<import('./resolveOptions.js').ListContext, 'list' | 'factionRules'>} context
 * @returns {ResolvedRegimentOfRenown}
 */
export function resolveRegimentOfRenown({id, memberCounts}, {list, factionRules}) {
    const kind = 'regimentOfRenown';
    const saved = getSavedOption(list, id);
    const regimentsById = factionRules?.regimentsOfRenownById ?? new Map();
    const regiment = regimentsById.get(id) ?? [...regimentsById.values()].find(({name}) => name === saved.name);
    if (!regiment) {
        return {id, kind, name: saved.name, points: saved.points, regiment: null, units: []};
    }
    const units = regiment.members.flatMap((member) => {
        const unitCount = clamp(memberCounts[member.warscrollId] ?? member.min, member.min, member.max);
        return times(unitCount, (copyIndex) => resolveMember(regiment, member, copyIndex, factionRules));
    });
    const points = regiment.points + sumBy(units, 'points');
    return {id: regiment.id, kind, name: regiment.name, points, regiment, units};
}
