import {sumOverAttacks} from './attackSequence.js';
import {createConstant, createDistribution, createZeros, getMaxValue, mixIterations} from './distribution.js';

/** Allocates one damage instance to one model. Damage beyond that model's remaining health is lost. */
function allocateInstance(allocatedDamage, instanceDamage, {health, modelCount}) {
    const unitHealth = health * modelCount;
    const {minValue} = allocatedDamage;
    if (minValue === unitHealth) {
        return allocatedDamage;
    }
    const maxValue = Math.min(unitHealth, getMaxValue(allocatedDamage) + getMaxValue(instanceDamage));
    const sums = createZeros(maxValue - minValue + 1);
    const {minValue: minDamage, probabilities: damageProbabilities} = instanceDamage;

    allocatedDamage.probabilities.forEach((probability, index) => {
        const total = minValue + index;
        const modelHealthLeft = total === unitHealth ? 0 : health - (total % health);
        for (let damageIndex = 0; damageIndex < damageProbabilities.length; damageIndex++) {
            const damage = minDamage + damageIndex;
            const effectiveDamage = damage < modelHealthLeft ? damage : modelHealthLeft;
            sums[index + effectiveDamage] += probability * damageProbabilities[damageIndex];
        }
    });
    return createDistribution(minValue, sums);
}

function allocateWeapon(initialDamage, rolls, target) {
    const instanceCount = sumOverAttacks(rolls, rolls.instancesPerAttack);
    const allocateNextInstance = (damage) => allocateInstance(damage, rolls.damagePerInstance, target);
    let allocatedDamage = initialDamage;
    for (let index = 0; index < instanceCount.minValue; index++) {
        allocatedDamage = allocateNextInstance(allocatedDamage);
    }
    return mixIterations(allocatedDamage, instanceCount.probabilities, allocateNextInstance);
}

/**
 * Returns the distribution of the damage on a unit when none carries over from a slain model to the next.
 *
 * @param {import('./attackSequence.js').WeaponRolls[]} weaponRolls In the order that the weapons are resolved.
 * @param {import('./calculateDamage.js').DamageTarget} target
 * @returns {import('./distribution.js').Distribution} Includes `target.existingDamage`.
 */
export function allocateWithoutCarryOver(weaponRolls, target) {
    return weaponRolls.reduce(
        (allocatedDamage, rolls) => allocateWeapon(allocatedDamage, rolls, target),
        createConstant(target.existingDamage ?? 0),
    );
}
