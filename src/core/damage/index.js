export * from './analysis.js';
export {getEffectiveProfile, isWeaponComplete, listMissingCharacteristics} from './attack.js';
export {calculateDamage} from './calculateDamage.js';
export {
    canTakeSide,
    countModelsLeft,
    createCombatants,
    createUnitReference,
    formatCombatantName,
    getHealthLeft,
    removeIdenticalCombatants,
    resolveUnit,
} from './combatants.js';
export {formatDice, modifyDice, parseDice} from './dice.js';
export * from './formatting.js';
export {findDiceError, INPUT_RANGES, MAX_ATTACK_COUNT, MAX_MANUAL_WEAPON_COUNT, MAX_MODIFIER} from './limits.js';
export {getMaxOptionCount, resolveWeaponKind} from './loadout.js';
export * from './matchups.js';
export * from './setup.js';
export * from './sides.js';
export {CRIT_NAMES, listAntiKeywords} from './weaponAbilities.js';
