import sortBy from 'lodash/sortBy.js';
import {findExceededLimits, findMissingCompanionIds, getSlotCount, selectUnits} from '../composition.js';
import {insertMember} from './insertMember.js';

/** @typedef {import('./searchUnits.js').SearchUnit} SearchUnit */

/**
 * @typedef {object} Assignment
 * @property {import('./insertMember.js').SearchRegiment[]} regiments
 * @property {SearchUnit[]} auxiliaries
 */

/**
 * A branch's decision that `unit` must, or must not, join `leader`.
 *
 * @typedef {{unit: SearchUnit, leader: SearchUnit, isRequired: boolean}} Decision
 */

/** Places as many units as the quotas and `decisions` allow. It ignores companions and overlapping limits. */
function solveRelaxation({leaders, units, generals}, decisions) {
    const regiments = leaders.map((leader) => ({
        leader,
        members: [],
        quotas: [{units: leader.slotUsers, max: getSlotCount(generals.includes(leader))}, ...leader.quotas],
    }));
    const canJoin = (unit, leader) =>
        unit.leaders.has(leader) &&
        decisions.every((decision) => decision.unit !== unit || decision.isRequired === (decision.leader === leader));
    const canBeAuxiliary = (unit) =>
        unit.canBeAuxiliary && !decisions.some((decision) => decision.unit === unit && decision.isRequired);

    const auxiliaries = [];
    for (const unit of sortBy(units, canBeAuxiliary)) {
        if (!insertMember(unit, regiments, canJoin)) {
            auxiliaries.push(unit);
        }
    }
    return auxiliaries.every(canBeAuxiliary) ? {regiments, auxiliaries} : null;
}

/** Returns decisions of which every legal assignment satisfies at least one, or null when the regiment is legal. */
function listBranches({leader, members}, units) {
    const [exceededLimit] = findExceededLimits(leader.armyUnit, members);
    if (exceededLimit) {
        return selectUnits(members, exceededLimit.unitIds).map((unit) => ({unit, leader, isRequired: false}));
    }
    const regimentUnits = [leader, ...members];
    for (const unit of regimentUnits) {
        const [companionId] = findMissingCompanionIds(unit.armyUnit, regimentUnits);
        if (companionId) {
            const branches = selectUnits(units, [companionId]).map((companion) => ({
                unit: companion,
                leader,
                isRequired: true,
            }));
            return unit === leader ? branches : [...branches, {unit, leader, isRequired: false}];
        }
    }
    return null;
}

/**
 * Distributes units among fixed leaders with the fewest auxiliaries, by branch and bound over a relaxation.
 *
 * @param {{leaders: SearchUnit[], units: SearchUnit[], generals: SearchUnit[]}} problem `units` excludes `leaders`.
 *     Each of `generals` has the general's additional slot.
 * @param {number} maxAuxiliaryCount
 * @param {Decision[]} [decisions]
 * @returns {Assignment | null} Null when every legal assignment has more than `maxAuxiliaryCount` auxiliaries.
 */
export function assignMembers(problem, maxAuxiliaryCount, decisions = []) {
    const assignment = solveRelaxation(problem, decisions);
    if (!assignment || assignment.auxiliaries.length > maxAuxiliaryCount) {
        return null;
    }
    const branches = assignment.regiments.map((regiment) => listBranches(regiment, problem.units)).find(Boolean);
    if (!branches) {
        return assignment;
    }
    let best = null;
    for (const decision of branches) {
        best =
            assignMembers(problem, best ? best.auxiliaries.length - 1 : maxAuxiliaryCount, [...decisions, decision]) ??
            best;
    }
    return best;
}
