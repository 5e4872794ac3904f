import isEqual from 'lodash/isEqual.js';
import times from 'lodash/times.js';
import {sumOverAttacks} from './attackSequence.js';
import {
    calculateTailProbability,
    convolveDistributions,
    createConstant,
    createDistribution,
    createZeros,
    getMaxValue,
    mixIterations,
} from './distribution.js';

/** Joins consecutive weapons of equal Damage, such as a unit's and its champion's, as their order has no effect. */
function groupInstances(weaponRolls) {
    const groups = [];
    for (const rolls of weaponRolls) {
        const instanceCount = sumOverAttacks(rolls, rolls.instancesPerAttack);
        const lastGroup = groups.at(-1);
        if (isEqual(lastGroup?.instanceDamage, rolls.damagePerInstance)) {
            lastGroup.instanceCount = convolveDistributions(lastGroup.instanceCount, instanceCount);
        } else {
            groups.push({instanceCount, instanceDamage: rolls.damagePerInstance});
        }
    }
    return groups;
}

/** Returns a function that allocates one damage instance to one model. Damage beyond that model's health is lost. */
function createInstanceAllocator(instanceDamage, {health, modelCount}) {
    const unitHealth = health * modelCount;
    const {minValue: minDamage, probabilities: damageProbabilities} = instanceDamage;
    const maxDamage = getMaxValue(instanceDamage);
    const slayProbabilities = times(maxDamage + 1, (healthLeft) =>
        calculateTailProbability(instanceDamage, healthLeft),
    );

    return (allocatedDamage) => {
        const {minValue, probabilities} = allocatedDamage;
        if (minValue === unitHealth) {
            return allocatedDamage;
        }
        const sums = createZeros(Math.min(unitHealth, getMaxValue(allocatedDamage) + maxDamage) - minValue + 1);
        for (let index = 0; index < probabilities.length; index++) {
            const probability = probabilities[index];
            const total = minValue + index;
            const healthLeft = total === unitHealth ? 0 : health - (total % health);
            const canSlay = healthLeft <= maxDamage;
            const survivableCount = canSlay ? healthLeft - minDamage : damageProbabilities.length;
            const offset = index + minDamage;
            for (let damageIndex = 0; damageIndex < survivableCount; damageIndex++) {
                sums[offset + damageIndex] += probability * damageProbabilities[damageIndex];
            }
            if (canSlay) {
                sums[index + healthLeft] += probability * slayProbabilities[healthLeft];
            }
        }
        return createDistribution(minValue, sums);
    };
}

function allocateInstances(initialDamage, {instanceCount, instanceDamage}, target) {
    const allocateInstance = createInstanceAllocator(instanceDamage, target);
    let allocatedDamage = initialDamage;
    for (let index = 0; index < instanceCount.minValue; index++) {
        allocatedDamage = allocateInstance(allocatedDamage);
    }
    return mixIterations(allocatedDamage, instanceCount.probabilities, allocateInstance);
}

/**
 * Returns the distribution of the damage on a unit when none carries over from a slain model to the next.
 *
 * @param {import('./attackSequence.js').WeaponRolls[]} weaponRolls In the order that the weapons are resolved.
 * @param {import('./calculateDamage.js').DamageTarget} target
 * @returns {import('./distribution.js').Distribution} Includes `target.existingDamage`.
 */
export function allocateWithoutCarryOver(weaponRolls, target) {
    return groupInstances(weaponRolls).reduce(
        (allocatedDamage, group) => allocateInstances(allocatedDamage, group, target),
        createConstant(target.existingDamage ?? 0),
    );
}
