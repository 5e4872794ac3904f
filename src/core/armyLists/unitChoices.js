import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import {findMissingCompanionIds, findUniqueCopy} from './composition.js';
import {explainArmyObjection, explainPlacementObjection, REGIMENT_FULL_OBJECTION} from './objections.js';
import {getNextAuxiliarySurcharge} from './pricing.js';
import {getUnitKeywords} from './resolveUnits.js';

/** @typedef {import('./resolveList.js').ResolvedList} ResolvedList */
/** @typedef {import('./unitEdits.js').Placement} Placement */

/**
 * @typedef {object} UnitChoice
 * @property {import('../ports/apiSchema').ArmyUnit} armyUnit
 * @property {string[]} keywords
 * @property {string[]} companionNames Units that are added with it.
 * @property {number} points With its companions and any auxiliary surcharge.
 * @property {number} excessPoints How far over its limit the list would be, or 0.
 * @property {number} copyCount Copies that the list has.
 * @property {string | null} objection The rule that adding it would break. The player can add it regardless.
 * @property {string | null} refusal The result of `explainRefusal`.
 */

/**
 * Returns the message that refuses a second copy of a unique unit. No other edit is refused.
 *
 * @param {Pick<import('../ports/apiSchema').ArmyUnit, 'isUnique' | 'warscrollId' | 'name'>} unit
 * @param {ResolvedList} resolvedList
 * @returns {string | null}
 */
export function explainRefusal(unit, {fieldedUnits}) {
    return findUniqueCopy(unit, fieldedUnits) ? `${unit.name} is unique and already in this list` : null;
}

/** Returns the list as a new leader of `placement.regimentId` finds it: without the leader that it replaces. */
function omitReplacedLeader(resolvedList, {role, regimentId}) {
    const leader = role === 'leader' && resolvedList.regiments.find(({id}) => id === regimentId)?.leader;
    if (!leader) {
        return resolvedList;
    }
    return {
        ...resolvedList,
        units: resolvedList.units.filter((unit) => unit !== leader),
        fieldedUnits: resolvedList.fieldedUnits.filter((unit) => unit !== leader),
        remainingPoints: resolvedList.remainingPoints + leader.points,
    };
}

/**
 * Returns the units of a list's army by name, with what adding each at `placement` would cost and break.
 * For a leader it omits the units that can never lead.
 *
 * @param {ResolvedList} resolvedList Its army must exist.
 * @param {Placement} placement
 * @returns {UnitChoice[]}
 */
export function listUnitChoices(resolvedList, placement) {
    const context = omitReplacedLeader(resolvedList, placement);
    const {army, factionRules, units, fieldedUnits, remainingPoints} = context;
    const surcharge = placement.role === 'auxiliary' ? getNextAuxiliarySurcharge(context) : 0;
    const regimentUnits = units.filter(({regimentId}) => regimentId && regimentId === placement.regimentId);
    const armyUnits = army.units.filter(({regimentOptions}) => placement.role !== 'leader' || regimentOptions);

    return sortBy(armyUnits, 'name').map((armyUnit) => {
        const companions = findMissingCompanionIds(armyUnit, regimentUnits)
            .map((id) => army.unitsById.get(id))
            .filter((companion) => !findUniqueCopy(companion, fieldedUnits));
        const points = armyUnit.points + sumBy(companions, 'points') + surcharge;
        return {
            armyUnit,
            keywords: getUnitKeywords(armyUnit, factionRules.warscrollsById.get(armyUnit.warscrollId)),
            companionNames: companions.map(({name}) => name),
            points,
            excessPoints: Math.max(0, points - remainingPoints),
            copyCount: units.filter((unit) => unit.armyUnit === armyUnit).length,
            objection:
                explainArmyObjection(armyUnit, context) ?? explainPlacementObjection(armyUnit, placement, context),
            refusal: explainRefusal(armyUnit, context),
        };
    });
}

/**
 * Returns the section of the unit picker in which a choice belongs.
 *
 * @param {UnitChoice} choice
 * @returns {'available' | 'overPoints' | 'noSlot' | 'illegal'}
 */
export function classifyUnitChoice({objection, excessPoints}) {
    if (objection) {
        return objection === REGIMENT_FULL_OBJECTION ? 'noSlot' : 'illegal';
    }
    return excessPoints > 0 ? 'overPoints' : 'available';
}

/**
 * Finds the unit with which an army offers a warscroll.
 *
 * @param {import('../ports/apiSchema').Army} army
 * @param {string} warscrollId
 * @param {string} [armyUnitId] Chooses between units that share the warscroll. The default is the largest.
 * @returns {import('../ports/apiSchema').ArmyUnit | undefined}
 */
export function findOfferedUnit(army, warscrollId, armyUnitId) {
    const armyUnits = army.units.filter((armyUnit) => armyUnit.warscrollId === warscrollId);
    return armyUnits.find(({id}) => id === armyUnitId) ?? maxBy(armyUnits, 'unitSizeMin');
}
