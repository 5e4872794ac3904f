import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {getCurrentSeason} from '../rules/snapshot.js';
import {countUsedSlots, getSlotCount} from './composition.js';
import {ARMY_OPTION_KINDS} from './labels.js';
import {calculateAuxiliarySurcharge} from './pricing.js';
import {resolveCard, resolveOption} from './resolveOptions.js';
import {resolveRegimentOfRenown, resolveUnit} from './resolveUnits.js';

/** @typedef {import('./resolveUnits.js').ResolvedUnit} ResolvedUnit */

/**
 * @typedef {object} ResolvedRegiment
 * @property {string} id
 * @property {string} name "General’s regiment" or "Regiment 2".
 * @property {ResolvedUnit} leader
 * @property {ResolvedUnit[]} members
 * @property {ResolvedUnit[]} units The leader, then the members.
 * @property {number} slotCount
 * @property {number} freeSlotCount Negative when the regiment is too large.
 * @property {number} points
 */

/**
 * A list joined with the loaded rules. Whatever the rules lack keeps its saved name and points.
 *
 * @typedef {object} ResolvedList
 * @property {import('../ports/apiSchema').ArmyList} list
 * @property {import('../rules/factionRules.js').FactionRules | null} factionRules
 * @property {import('../rules/factionRules.js').IndexedArmy | null} army
 * @property {import('../ports/apiSchema').Season | null} season The current season when the rules lack the list's.
 * @property {string} factionName
 * @property {string | null} armyOfRenownName
 * @property {ResolvedUnit[]} units In display order, without members of Regiments of Renown.
 * @property {ResolvedUnit[]} fieldedUnits `units`, then the members of Regiments of Renown.
 * @property {ResolvedUnit | null} general
 * @property {ResolvedRegiment[]} regiments The general's is first.
 * @property {ResolvedUnit[]} auxiliaries
 * @property {ResolvedUnit[]} unassignedUnits
 * @property {import('./resolveUnits.js').ResolvedRegimentOfRenown[]} regimentsOfRenown
 * @property {import('./resolveOptions.js').ResolvedOption[]} options Formation, lores and terrain.
 * @property {import('./resolveOptions.js').ResolvedCard[]} battleTacticCards
 * @property {number} auxiliarySurcharge
 * @property {number} totalPoints
 * @property {number} remainingPoints Negative when the list is over its limit.
 * @property {number} regimentCount With Regiments of Renown.
 * @property {number} dropCount
 * @property {number} modelCount
 * @property {number} totalHealth
 */

function resolveRegiments(units) {
    const leaders = uniqBy(
        units.filter((unit) => unit.role === 'leader'),
        'regimentId',
    ).sort((first, second) => second.isGeneral - first.isGeneral);

    return leaders.map((leader, index) => {
        const members = units.filter((unit) => unit !== leader && unit.regimentId === leader.regimentId);
        const slotCount = getSlotCount(leader.isGeneral);
        return {
            id: leader.regimentId,
            name: leader.isGeneral ? 'General’s regiment' : `Regiment ${index + 1}`,
            leader,
            members,
            units: [leader, ...members],
            slotCount,
            freeSlotCount: slotCount - countUsedSlots(members),
            points: leader.points + sumBy(members, 'points'),
        };
    });
}

function groupUnits(storedUnits) {
    const regiments = resolveRegiments(storedUnits);
    const regimentIds = new Set(regiments.map(({id}) => id));
    const otherUnits = storedUnits.filter((unit) => !regimentIds.has(unit.regimentId));
    const auxiliaries = otherUnits.filter((unit) => unit.role === 'auxiliary');
    const unassignedUnits = otherUnits.filter((unit) => unit.role !== 'auxiliary');
    const units = [...regiments.flatMap((regiment) => regiment.units), ...auxiliaries, ...unassignedUnits];
    return {regiments, auxiliaries, unassignedUnits, units};
}

/**
 * Joins a list with the loaded rules, groups its units and prices it.
 *
 * @param {import('../ports/apiSchema').ArmyList} list
 * @param {import('../rules/factionRules.js').FactionRules | null} factionRules Null when the rules lack the faction.
 * @returns {ResolvedList}
 */
export function resolveList(list, factionRules) {
    const army = factionRules?.armiesById.get(list.armyId) ?? null;
    const season =
        factionRules && (factionRules.seasonsById.get(list.seasonId) ?? getCurrentSeason(factionRules.seasons));
    const context = {list, factionRules, army, season};

    const groups = groupUnits(list.units.map((listUnit) => resolveUnit(listUnit, context)));
    const regimentsOfRenown = list.regimentsOfRenown.map((entry) => resolveRegimentOfRenown(entry, context));
    const options = ARMY_OPTION_KINDS.filter((kind) => list.optionIdsByKind[kind]).map((kind) =>
        resolveOption(list.optionIdsByKind[kind], kind, context),
    );
    const fieldedUnits = [...groups.units, ...regimentsOfRenown.flatMap((regiment) => regiment.units)];
    const auxiliarySurcharge = season
        ? calculateAuxiliarySurcharge(groups.auxiliaries.length, season)
        : list.savedAuxiliarySurcharge;
    const totalPoints = sumBy([...groups.units, ...regimentsOfRenown, ...options], 'points') + auxiliarySurcharge;
    const regimentCount = groups.regiments.length + regimentsOfRenown.length;

    return {
        ...context,
        ...groups,
        factionName: factionRules?.faction.name ?? list.factionName,
        armyOfRenownName: list.armyId === list.factionId ? null : (army?.name ?? list.armyName),
        fieldedUnits,
        general: groups.units.find((unit) => unit.isGeneral) ?? null,
        regimentsOfRenown,
        options,
        battleTacticCards: list.battleTacticCardIds.map((id) => resolveCard(id, context)),
        auxiliarySurcharge,
        totalPoints,
        remainingPoints: list.pointsLimit - totalPoints,
        regimentCount,
        dropCount: regimentCount + groups.auxiliaries.length,
        modelCount: sumBy(fieldedUnits, 'size'),
        totalHealth: sumBy(fieldedUnits, (unit) => unit.size * (unit.health ?? 0)),
    };
}
