import {allowsMember, getSlotCount, selectUnits} from '../composition.js';

/**
 * A unit with what the arrangement search reads repeatedly.
 *
 * @typedef {object} SearchUnit
 * @property {string} id
 * @property {import('../../ports/apiSchema').ArmyUnit} armyUnit
 * @property {boolean} canLead
 * @property {boolean} canBeAuxiliary
 * @property {boolean} isCompanion True when it requires another unit, or another unit requires it.
 * @property {Set<SearchUnit>} leaders The units whose regiment options include it.
 * @property {number} heroCapacity Upper bound on its members that use a slot and could lead a regiment themselves.
 * @property {number} troopCapacity Upper bound on its other members that use a slot.
 */

/** Subtracts the excess over each limit. A unit counts towards one limit only, so the result is an upper bound. */
function estimateCapacity(leader, candidates) {
    let unlimitedUnits = candidates.filter((unit) => unit.leaders.has(leader) && !unit.armyUnit.isSlotFree);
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
    const requiredIds = resolvedUnits.flatMap(({armyUnit}) => armyUnit.requiredUnitIds ?? []);
    const units = resolvedUnits.map(({id, armyUnit}) => ({
        id,
        armyUnit,
        canLead: Boolean(armyUnit.regimentOptions),
        canBeAuxiliary: !armyUnit.cannotBeAuxiliary && !armyUnit.requiredUnitIds,
        isCompanion: Boolean(armyUnit.requiredUnitIds) || requiredIds.includes(armyUnit.id),
        leaders: new Set(),
        heroCapacity: 0,
        troopCapacity: 0,
    }));
    const heroes = units.filter((unit) => unit.canLead);
    const troops = units.filter((unit) => !unit.canLead);
    for (const unit of units) {
        unit.leaders = new Set(heroes.filter((hero) => hero !== unit && allowsMember(hero.armyUnit, unit.armyUnit)));
    }
    for (const hero of heroes) {
        hero.heroCapacity = estimateCapacity(hero, heroes);
        hero.troopCapacity = estimateCapacity(hero, troops);
    }
    return units;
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

/** Caps each capacity at a regiment's slots. One regiment can be the general's. */
function sumCapacities(capacities) {
    const slotCount = getSlotCount(false);
    const generalBonus = capacities.some((capacity) => capacity > slotCount) ? getSlotCount(true) - slotCount : 0;
    return capacities.reduce((sum, capacity) => sum + Math.min(capacity, slotCount), generalBonus);
}
