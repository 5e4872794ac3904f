import {ARMY_RULES} from './armyRules.js';
import {AVAILABILITY_RULES, createRemovedArmyViolation} from './availabilityRules.js';
import {ENHANCEMENT_RULES} from './enhancementRules.js';
import {GENERAL_RULES} from './generalRules.js';
import {REGIMENT_RULES} from './regimentRules.js';
import {UNIT_RULES} from './unitRules.js';

/** Each rule takes a `ResolvedList` whose army exists, and returns its violations. */
const RULES = [
    ...ARMY_RULES,
    ...GENERAL_RULES,
    ...AVAILABILITY_RULES,
    ...REGIMENT_RULES,
    ...UNIT_RULES,
    ...ENHANCEMENT_RULES,
];

/**
 * Returns every composition rule that a list breaks. A list with no violation is valid.
 *
 * @param {import('../resolveList.js').ResolvedList} resolvedList
 * @returns {import('./violation.js').Violation[]}
 */
export function validateList(resolvedList) {
    return resolvedList.army
        ? RULES.flatMap((checkRule) => checkRule(resolvedList))
        : [createRemovedArmyViolation(resolvedList)];
}
