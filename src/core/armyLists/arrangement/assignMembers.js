import sortBy from 'lodash/sortBy.js';
import {countUsedSlots, findExceededLimits, findMissingCompanionIds, getSlotCount} from '../composition.js';

/** @typedef {import('./searchUnits.js').SearchUnit} SearchUnit */
/** @typedef {{regiments: {leader: SearchUnit, members: SearchUnit[]}[], auxiliaries: SearchUnit[]}} Assignment */

const SLOT_COUNT = getSlotCount(false);

/**
 * Tests whether a regiment is so large that its leader must be the general.
 *
 * @param {Assignment['regiments'][number]} regiment
 * @returns {boolean}
 */
export function needsGeneral({members}) {
    return members.length > SLOT_COUNT && countUsedSlots(members) > SLOT_COUNT;
}

function hasAllCompanions({leader, members}) {
    const units = [leader, ...members];
    return units.every(({armyUnit}) => findMissingCompanionIds(armyUnit, units).length === 0);
}

/** Companions come first so that they are checked early, then the most constrained. Identical units are adjacent. */
function createSteps(units, regiments) {
    const steps = units.map((unit) => ({unit, regiments: regiments.filter(({leader}) => unit.leaders.has(leader))}));
    return sortBy(steps, [
        ({unit}) => !unit.isCompanion,
        (step) => step.regiments.length,
        ({unit}) => unit.armyUnit.id,
    ]);
}

/**
 * Distributes units among fixed leaders with the fewest auxiliaries, by branch and bound.
 *
 * @param {object} problem
 * @param {SearchUnit[]} problem.leaders
 * @param {SearchUnit[]} problem.units All units except `leaders`.
 * @param {SearchUnit[]} problem.generals One of these can use the general's additional slot.
 * @param {number} problem.minAuxiliaryCount A lower bound, at which the search stops.
 * @param {number} problem.maxAuxiliaryCount
 * @returns {Assignment | null} Null when every legal assignment has more than `maxAuxiliaryCount` auxiliaries.
 */
export function assignMembers({leaders, units, generals, minAuxiliaryCount, maxAuxiliaryCount}) {
    const regiments = leaders.map((leader) => ({leader, members: []}));
    const auxiliaries = [];
    const steps = createSteps(units, regiments);
    const companionCount = units.filter((unit) => unit.isCompanion).length;
    let upperBound = maxAuxiliaryCount;
    let best = null;

    function isLegal(regiment) {
        if (needsGeneral(regiment)) {
            const canBeGeneral = generals.includes(regiment.leader) && regiments.filter(needsGeneral).length === 1;
            if (countUsedSlots(regiment.members) > getSlotCount(canBeGeneral)) {
                return false;
            }
        }
        return findExceededLimits(regiment.leader.armyUnit, regiment.members).length === 0;
    }

    /** An identical unit never takes an earlier choice than its predecessor, which skips their permutations. */
    function assignFrom(stepIndex, previousChoiceIndex) {
        if (Math.max(auxiliaries.length, minAuxiliaryCount) > upperBound) {
            return;
        }
        if (stepIndex === companionCount && !regiments.every(hasAllCompanions)) {
            return;
        }
        if (stepIndex === steps.length) {
            best = {
                regiments: regiments.map(({leader, members}) => ({leader, members: [...members]})),
                auxiliaries: [...auxiliaries],
            };
            upperBound = auxiliaries.length - 1;
            return;
        }
        const {unit, regiments: choices} = steps[stepIndex];
        const isRepeat = unit.armyUnit === steps[stepIndex - 1]?.unit.armyUnit;
        for (let choiceIndex = isRepeat ? previousChoiceIndex : 0; choiceIndex < choices.length; choiceIndex++) {
            const regiment = choices[choiceIndex];
            regiment.members.push(unit);
            if (isLegal(regiment)) {
                assignFrom(stepIndex + 1, choiceIndex);
            }
            regiment.members.pop();
        }
        if (unit.canBeAuxiliary) {
            auxiliaries.push(unit);
            assignFrom(stepIndex + 1, choices.length);
            auxiliaries.pop();
        }
    }

    assignFrom(0, 0);
    return best;
}
