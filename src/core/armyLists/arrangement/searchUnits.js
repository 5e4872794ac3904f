import {allowsMember, getSlotCount, selectUnits} from '../composition.js';

/**
 * At most `max` of a regiment's members can be among `units`.
 *
 * @typedef {{units: Set<SearchUnit>, max: number}} Quota
 */

/**
 * A unit with what the arrangement search reads repeatedly.
 *
 * @typedef {object} SearchUnit
 * @property {string} id
 * @property {import('../../ports/apiSchema').ArmyUnit} armyUnit
 * @property {boolean} canLead
 * @property {boolean} canBeAuxiliary
 * @property {Set<SearchUnit>} leaders The units whose regiment options include it.
 * @property {Set<SearchUnit>} [slotUsers] The units that can join it and use a slot. Only a leader has this and the following.
 * @property {Quota[]} [quotas] Those of its limits that are nested or disjoint, with each other and with `slotUsers`.
 * @property {number} [heroCapacity] Upper bound on its members that use a slot and could lead a regiment themselves.
 * @property {number} [troopCapacity] Upper bound on its other members that use a slot.
 */

function isNestedOrDisjoint(units, otherUnits) {
    const sharedCount = units.filter((unit) => otherUnits.has(unit)).length;
    return [0, units.length, otherUnits.size].includes(sharedCount);
}

function listQuotas(leader, candidates) {
    const quotas = [];
    for (const {max, unitIds} of leader.armyUnit.regimentOptions.limits) {
        const units = selectUnits(candidates, unitIds);
        const otherSets = [leader.slotUsers, ...quotas.map((quota) => quota.units)];
        if (units.length > max && otherSets.every((otherUnits) => isNestedOrDisjoint(units, otherUnits))) {
            quotas.push({units: new Set(units), max});
        }
    }
    return quotas;
}

/** Subtracts the excess over each limit. A unit counts towards one limit only, so the result is an upper bound. */
function estimateCapacity(leader, candidates) {
    let unlimitedUnits = candidates.filter((unit) => leader.slotUsers.has(unit));
    let limitedCount = 0;
    for (const {max, unitIds} of leader.armyUnit.regimentOptions.limits) {
        const limitedUnits = selectUnits(unlimitedUnits, unitIds);
        if (limitedUnits.length > max) {
            limitedCount += max;
            unlimitedUnits = unlimitedUnits.filter((unit) => !limitedUnits.includes(unit));
        }
    }
    return limitedCount + unlimitedUnits.length;
}

/**
 * Prepares units for the search.
 *
 * @param {import('../resolveUnits.js').ResolvedUnit[]} resolvedUnits Each must have an `armyUnit`.
 * @returns {SearchUnit[]}
 */
export function createSearchUnits(resolvedUnits) {
    const units = resolvedUnits.map(({id, armyUnit}) => ({
        id,
        armyUnit,
        canLead: Boolean(armyUnit.regimentOptions),
        canBeAuxiliary: !armyUnit.cannotBeAuxiliary && !armyUnit.requiredUnitIds,
    }));
    const heroes = units.filter((unit) => unit.canLead);
    const troops = units.filter((unit) => !unit.canLead);
    for (const unit of units) {
        unit.leaders = new Set(heroes.filter((hero) => hero !== unit && allowsMember(hero.armyUnit, unit.armyUnit)));
    }
    for (const hero of heroes) {
        const candidates = units.filter((unit) => unit.leaders.has(hero));
        hero.slotUsers = new Set(candidates.filter(({armyUnit}) => !armyUnit.isSlotFree));
        hero.quotas = listQuotas(hero, candidates);
        hero.heroCapacity = estimateCapacity(hero, heroes);
        hero.troopCapacity = estimateCapacity(hero, troops);
    }
    return units;
}

/** Caps each capacity at a regiment's slots. One regiment can be the general's. */
function sumCapacities(capacities) {
    const slotCount = getSlotCount(false);
    const generalBonus = capacities.some((capacity) => capacity > slotCount) ? getSlotCount(true) - slotCount : 0;
    return capacities.reduce((sum, capacity) => sum + Math.min(capacity, slotCount), generalBonus);
}

/**
 * Returns a lower bound on the auxiliaries that remain when `leaders` lead the regiments.
 *
 * @param {SearchUnit[]} leaders
 * @param {SearchUnit[]} units All units except `leaders`.
 * @returns {number} Infinity when a unit has no legal position.
 */
export function estimateMinAuxiliaryCount(leaders, units) {
    const joinableCounts = {heroes: 0, troops: 0, slotFree: 0};
    for (const unit of units) {
        if (leaders.some((leader) => unit.leaders.has(leader))) {
            const group = unit.canLead ? 'heroes' : 'troops';
            joinableCounts[unit.armyUnit.isSlotFree ? 'slotFree' : group]++;
        } else if (!unit.canBeAuxiliary) {
            return Infinity;
        }
    }
    const heroCount = Math.min(joinableCounts.heroes, sumCapacities(leaders.map((leader) => leader.heroCapacity)));
    const troopCount = Math.min(joinableCounts.troops, sumCapacities(leaders.map((leader) => leader.troopCapacity)));
    const slotCount = sumCapacities(leaders.map((leader) => leader.heroCapacity + leader.troopCapacity));
    return units.length - joinableCounts.slotFree - Math.min(heroCount + troopCount, slotCount);
}
