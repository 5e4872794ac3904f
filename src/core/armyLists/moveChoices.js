import {joinDetails} from '../text/index.js';
import {describeFreeSlots} from './labels.js';
import {explainPlacementObjection} from './objections.js';
import {describeAuxiliaryCost} from './pricing.js';

/** @typedef {import('./resolveList.js').ResolvedList} ResolvedList */
/** @typedef {import('./unitEdits.js').Placement} Placement */

/**
 * Returns the groups that a unit can move to, each with the rule that the move would break.
 *
 * @param {ResolvedList} resolvedList
 * @param {import('./resolveUnits.js').ResolvedUnit} unit
 * @returns {{placement: Placement, name: string, detail: string, objection: string | null}[]}
 */
export function listMoveChoices(resolvedList, unit) {
    const choices = resolvedList.regiments
        .filter(({id}) => id !== unit.regimentId)
        .map((regiment) => ({
            placement: {role: 'member', regimentId: regiment.id},
            name: `Join ${regiment.leader.name}`,
            detail: joinDetails([regiment.name, describeFreeSlots(regiment)]),
        }));
    if (unit.role !== 'leader' && unit.armyUnit?.regimentOptions) {
        choices.push({placement: {role: 'leader'}, name: 'Lead a new regiment', detail: '+1 drop'});
    }
    if (unit.role !== 'auxiliary') {
        choices.push({
            placement: {role: 'auxiliary'},
            name: 'Become an auxiliary',
            detail: describeAuxiliaryCost(resolvedList),
        });
    }
    if (unit.role !== 'unassigned') {
        choices.push({
            placement: {role: 'unassigned'},
            name: 'Decide later',
            detail: 'Stays in the list, without a regiment',
        });
    }
    return choices.map((choice) => ({
        ...choice,
        objection: unit.armyUnit && explainPlacementObjection(unit.armyUnit, choice.placement, resolvedList),
    }));
}

/**
 * Returns the units with which a unit can exchange its order. The general's regiment always comes first.
 *
 * @param {ResolvedList} resolvedList
 * @param {import('./resolveUnits.js').ResolvedUnit} unit
 * @returns {{previous?: import('./resolveUnits.js').ResolvedUnit, next?: import('./resolveUnits.js').ResolvedUnit}}
 */
export function findAdjacentUnits({units}, unit) {
    const isSameGroup = (other) =>
        unit.role === 'leader' ? other.isGeneral === unit.isGeneral : other.regimentId === unit.regimentId;
    const siblings = units.filter((other) => other.role === unit.role && isSameGroup(other));
    const index = siblings.indexOf(unit);
    return {previous: siblings[index - 1], next: siblings[index + 1]};
}
