import uniq from 'lodash/uniq.js';

/**
 * The weapon abilities that affect damage.
 *
 * @typedef {object} WeaponEffects
 * @property {import('./calculateDamage.js').CritKind[]} crits
 * @property {string[]} antiKeywords Upper case, each once.
 * @property {boolean} hasAntiCharge
 * @property {boolean} hasChargeBonus
 * @property {boolean} isCompanion
 */

/** The printed name of each `CritKind`. */
export const CRIT_NAMES = {mortal: 'Crit (Mortal)', twoHits: 'Crit (2 Hits)', autoWound: 'Crit (Auto-wound)'};

const ANTI_PATTERN = /^Anti-(.+) \(\+1 Rend\)$/;
const CHARGE_CONDITION = 'CHARGE';

/**
 * Interprets a weapon's abilities, ignoring those without an effect on damage.
 *
 * @param {string[]} abilities In the snapshot's normalized spelling.
 * @returns {WeaponEffects}
 */
export function parseWeaponAbilities(abilities) {
    const antiConditions = uniq(abilities.flatMap((ability) => ANTI_PATTERN.exec(ability)?.[1].toUpperCase() ?? []));
    return {
        crits: Object.keys(CRIT_NAMES).filter((crit) => abilities.includes(CRIT_NAMES[crit])),
        antiKeywords: antiConditions.filter((condition) => condition !== CHARGE_CONDITION),
        hasAntiCharge: antiConditions.includes(CHARGE_CONDITION),
        hasChargeBonus: abilities.includes('Charge (+1 Damage)'),
        isCompanion: abilities.includes('Companion'),
    };
}

/**
 * Returns the keywords against which any of a warscroll's weapons has Anti-X.
 *
 * @param {import('../ports/apiSchema').Warscroll} warscroll
 * @returns {string[]}
 */
export function listAntiKeywords({weapons}) {
    return parseWeaponAbilities(weapons.flatMap(({abilities}) => abilities)).antiKeywords;
}
