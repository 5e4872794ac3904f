import {hasKeyword} from '../rules/index.js';

/** What helps an attacker. Each number is a bonus from a friendly ability, which Companion weapons ignore. */
export const DEFAULT_ATTACKER_MODIFIERS = {
    attacks: 0,
    hit: 0,
    wound: 0,
    rend: 0,
    damage: 0,
    /** @type {import('./calculateDamage.js').CritKind | null} */
    grantedCrit: null,
    hasCritOnFive: false,
    hasChampion: true,
    hasCharged: false,
    hasAllOutAttack: false,
    isCoveringFire: false,
};

/** What protects a target. `save` is added to its save rolls; each other number is subtracted from the attacker's. */
export const DEFAULT_TARGET_MODIFIERS = {
    attacks: 0,
    hit: 0,
    wound: 0,
    rend: 0,
    damage: 0,
    save: 0,
    /** @type {number | null} */
    grantedWard: null,
    hasCharged: false,
    hasAllOutDefence: false,
    isInCover: false,
    ignoresSaveModifiers: false,
};

/** @typedef {typeof DEFAULT_ATTACKER_MODIFIERS} AttackerModifiers */
/** @typedef {typeof DEFAULT_TARGET_MODIFIERS} TargetModifiers */

function countHitPenalties(attacker, {profile, modifiers}) {
    const hasCover = modifiers.isInCover && !modifiers.hasCharged && !hasKeyword(profile, 'FLY');
    return modifiers.hit + Number(hasCover) + Number(attacker.isRanged && attacker.modifiers.isCoveringFire);
}

function countAntiBonuses({antiKeywords, hasAntiCharge}, {profile, modifiers}) {
    const keywordCount = antiKeywords.filter((keyword) => hasKeyword(profile, keyword)).length;
    return keywordCount + Number(hasAntiCharge && modifiers.hasCharged);
}

/**
 * Sums everything that modifies one weapon, before caps and floors.
 *
 * @param {import('./weaponAbilities.js').WeaponEffects} effects
 * @param {import('./attack.js').AttackingSide} attacker
 * @param {import('./attack.js').TargetSide} target
 * @returns {Record<'attacks' | 'hit' | 'wound' | 'rend' | 'damage' | 'save' | 'critThreshold', number>
 *     & Pick<AttackerModifiers, 'grantedCrit'>}
 */
export function sumModifiers(effects, attacker, target) {
    const {hasAllOutAttack, hasCharged} = attacker.modifiers;
    const bonuses = effects.isCompanion ? DEFAULT_ATTACKER_MODIFIERS : attacker.modifiers;
    const penalties = target.modifiers;
    return {
        attacks: bonuses.attacks - penalties.attacks,
        hit: bonuses.hit + Number(hasAllOutAttack) - countHitPenalties(attacker, target),
        wound: bonuses.wound - penalties.wound,
        rend: bonuses.rend + countAntiBonuses(effects, target) - penalties.rend,
        damage: bonuses.damage + Number(effects.hasChargeBonus && hasCharged) - penalties.damage,
        save: target.modifiers.save + Number(target.modifiers.hasAllOutDefence),
        critThreshold: bonuses.hasCritOnFive ? 5 : 6,
        grantedCrit: bonuses.grantedCrit,
    };
}
