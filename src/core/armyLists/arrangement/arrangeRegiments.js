import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {evaluateCountLimit, findGeneralCandidates, MAX_REGIMENT_COUNT} from '../composition.js';
import {calculateAuxiliarySurcharge} from '../pricing.js';
import {resolveList} from '../resolveList.js';
import {validateList} from '../validation/validateList.js';
import {assignMembers} from './assignMembers.js';
import {createSearchUnits, estimateMinAuxiliaryCount} from './searchUnits.js';

/** @typedef {import('../resolveList.js').ResolvedList} ResolvedList */

/**
 * The position of every unit, keyed by unit id.
 *
 * @typedef {Map<string, Pick<import('../../ports/apiSchema').ListUnit, 'role' | 'regimentId' | 'isGeneral'>>} Arrangement
 */

/** The search tries every set of leaders, so it refuses larger lists. Copies of a hero count as one hero. */
export const MAX_ARRANGED_UNIT_COUNT = 30;
export const MAX_ARRANGED_HERO_COUNT = 15;

/** Returns the subsets of at most `maxCount` heroes. Of identical heroes it takes the earliest. */
function listLeaderSets(heroes, maxCount) {
    let leaderSets = [[]];
    heroes.forEach((hero, index) => {
        const previousCopy = heroes.slice(0, index).findLast(({armyUnit}) => armyUnit === hero.armyUnit);
        const extendedSets = leaderSets
            .filter((leaders) => leaders.length < maxCount && (!previousCopy || leaders.includes(previousCopy)))
            .map((leaders) => [...leaders, hero]);
        leaderSets = leaderSets.concat(extendedSets);
    });
    return leaderSets;
}

/** Returns one problem per legal set of leaders, ordered by the fewest drops that it could reach. */
function listProblems(searchUnits, generals, {army, regimentsOfRenown}) {
    const heroes = searchUnits.filter((unit) => unit.canLead);
    const leaderLimits = army.countLimits.filter((limit) => limit.leadersOnly);
    const problems = listLeaderSets(heroes, MAX_REGIMENT_COUNT - regimentsOfRenown.length)
        .filter((leaders) => leaders.some((leader) => generals.includes(leader)))
        .filter((leaders) => leaderLimits.every((limit) => evaluateCountLimit(limit, leaders).isMet))
        .map((leaders) => {
            const units = searchUnits.filter((unit) => !leaders.includes(unit));
            return {leaders, units, minAuxiliaryCount: estimateMinAuxiliaryCount(leaders, units)};
        });
    return sortBy(problems, ({leaders, minAuxiliaryCount}) => leaders.length + minAuxiliaryCount);
}

/** Returns the most auxiliaries with which `leaderCount` regiments beat `best`: on drops, then on fewer auxiliaries. */
function getMaxImprovingAuxiliaryCount(leaderCount, best) {
    if (!best) {
        return Infinity;
    }
    const countAtEqualDrops = best.regiments.length + best.auxiliaries.length - leaderCount;
    return countAtEqualDrops < best.auxiliaries.length ? countAtEqualDrops : countAtEqualDrops - 1;
}

/** Tries each set of generals in turn. A later set wins only with a strictly better assignment. */
function findBestAssignment(problems, generalSets, auxiliaryLimit) {
    let best = null;

    function findImprovement({leaders, units, minAuxiliaryCount}, generals) {
        const maxAuxiliaryCount = Math.min(auxiliaryLimit, getMaxImprovingAuxiliaryCount(leaders.length, best));
        const canImprove = minAuxiliaryCount <= maxAuxiliaryCount && leaders.some((unit) => generals.includes(unit));
        return canImprove ? assignMembers({leaders, units, generals}, maxAuxiliaryCount) : null;
    }

    for (const generals of generalSets) {
        for (const problem of problems) {
            // When making every candidate a general at once is no improvement, no single candidate is.
            for (const general of findImprovement(problem, generals) ? generals : []) {
                const assignment = findImprovement(problem, [general]);
                best = assignment ? {...assignment, general} : best;
            }
        }
    }
    return best;
}

/** Prefers an assignment whose auxiliary surcharge keeps the list within its limit, and one that keeps the general. */
function searchAssignments(resolvedList, knownUnits) {
    const {general, season, remainingPoints, auxiliarySurcharge} = resolvedList;
    const searchUnits = createSearchUnits(knownUnits);
    const candidateIds = findGeneralCandidates(resolvedList).map(({id}) => id);
    const generals = searchUnits.filter(({id}) => candidateIds.includes(id));
    const generalSets = [generals.filter(({id}) => id === general?.id), generals.filter(({id}) => id !== general?.id)];
    const problems = listProblems(searchUnits, generals, resolvedList);

    const isAffordable = (count) => calculateAuxiliarySurcharge(count, season) <= remainingPoints + auxiliarySurcharge;
    const affordableCount = range(searchUnits.length).findLast(isAffordable) ?? -1;
    const isSurchargeLimiting = affordableCount < searchUnits.length - 1;
    const affordableAssignment = isSurchargeLimiting && findBestAssignment(problems, generalSets, affordableCount);
    return affordableAssignment || findBestAssignment(problems, generalSets, searchUnits.length);
}

function createArrangement({regiments, auxiliaries, general}, resolvedList, environment) {
    const arrangement = new Map();
    function assignUnits(units, role, regimentId) {
        units.forEach(({id}) => arrangement.set(id, {role, regimentId, isGeneral: id === general.id}));
    }

    assignUnits(resolvedList.units, 'unassigned', null);
    assignUnits(auxiliaries, 'auxiliary', null);
    for (const {leader, members} of regiments) {
        const regimentId =
            resolvedList.regiments.find((regiment) => regiment.leader.id === leader.id)?.id ?? environment.createId();
        assignUnits([leader], 'leader', regimentId);
        assignUnits(members, 'member', regimentId);
    }
    return arrangement;
}

/** `preview` is optimal, so the list can match its counts and its violations only by being optimal too. */
function isImprovement(preview, resolvedList) {
    const remainingKeys = validateList(preview).map(({key}) => key);
    const countKnownDrops = ({units}) => units.filter(({armyUnit, role}) => armyUnit && role !== 'member').length;
    const countKnownAuxiliaries = ({auxiliaries}) => auxiliaries.filter(({armyUnit}) => armyUnit).length;
    return (
        resolvedList.regiments.some(({leader}) => !leader.armyUnit) ||
        countKnownDrops(preview) !== countKnownDrops(resolvedList) ||
        countKnownAuxiliaries(preview) !== countKnownAuxiliaries(resolvedList) ||
        validateList(resolvedList).some(({key}) => !remainingKeys.includes(key))
    );
}

/**
 * Moves a list's units to the positions of an arrangement.
 *
 * @param {import('../../ports/apiSchema').ArmyList} list
 * @param {Arrangement} arrangement
 * @returns {import('../../ports/apiSchema').ArmyList}
 */
export function applyArrangement(list, arrangement) {
    return {...list, units: list.units.map((unit) => ({...unit, ...arrangement.get(unit.id)}))};
}

/**
 * Finds the legal arrangement of a list's units with the fewest drops, then the fewest auxiliaries. The general changes
 * only when that is necessary or better. Units that the army does not offer become unassigned.
 *
 * @param {ResolvedList} resolvedList
 * @param {Pick<import('../../sync/records.js').Environment, 'createId'>} environment
 * @returns {{status: 'tooLarge' | 'impossible'}
 *     | {status: 'improved' | 'alreadyOptimal', arrangement: Arrangement, preview: ResolvedList}}
 */
export function arrangeRegiments(resolvedList, environment) {
    const knownUnits = resolvedList.units.filter(({armyUnit}) => armyUnit);
    const heroCount = uniqBy(knownUnits, 'armyUnit').filter(({armyUnit}) => armyUnit.regimentOptions).length;
    if (knownUnits.length > MAX_ARRANGED_UNIT_COUNT || heroCount > MAX_ARRANGED_HERO_COUNT) {
        return {status: 'tooLarge'};
    }
    const assignment = heroCount > 0 && searchAssignments(resolvedList, knownUnits);
    if (!assignment) {
        return {status: 'impossible'};
    }
    const arrangement = createArrangement(assignment, resolvedList, environment);
    const preview = resolveList(applyArrangement(resolvedList.list, arrangement), resolvedList.factionRules);
    return {status: isImprovement(preview, resolvedList) ? 'improved' : 'alreadyOptimal', arrangement, preview};
}
