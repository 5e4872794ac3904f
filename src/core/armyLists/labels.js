import {formatKeyword} from '../rules/warscrolls.js';
import {formatCount} from '../text/index.js';

/** The kinds of which a list has at most one option each, in display order. */
export const ARMY_OPTION_KINDS = ['formation', 'spellLore', 'prayerLore', 'manifestationLore', 'terrain'];

export const OPTION_KIND_LABELS = {
    formation: 'Battle formation',
    spellLore: 'Spell lore',
    prayerLore: 'Prayer lore',
    manifestationLore: 'Manifestation lore',
    terrain: 'Faction terrain',
    enhancement: 'Enhancement',
    battleTacticCard: 'Battle tactic card',
    regimentOfRenown: 'Regiment of Renown',
};

const SOLE_VIOLATION_LABELS = {missingGeneral: 'No general', removedArmy: 'No longer in data'};

const NOTABLE_KEYWORD_PATTERN = /^(WARMASTER|HERO|INFANTRY|CAVALRY|MONSTER|WAR MACHINE|BEAST|WIZARD|PRIEST)( \(|$)/;

/**
 * Returns the keywords that matter while building a list, in title case.
 *
 * @param {string[]} keywords
 * @returns {string[]}
 */
export function formatNotableKeywords(keywords) {
    return keywords.filter((keyword) => NOTABLE_KEYWORD_PATTERN.test(keyword)).map(formatKeyword);
}

/**
 * Returns a unit's position in its list, such as "Leads regiment 2".
 *
 * @param {import('./resolveUnits.js').ResolvedUnit} unit
 * @param {import('./resolveList.js').ResolvedList} resolvedList
 * @returns {string}
 */
export function describeUnitRole(unit, {regiments}) {
    const regiment = regiments.find(({id}) => id === unit.regimentId);
    if (!regiment) {
        return unit.role === 'auxiliary' ? 'Auxiliary' : 'Not in a regiment';
    }
    if (regiment.leader.id !== unit.id) {
        return regiment.name;
    }
    return unit.isGeneral ? 'General' : `Leads ${regiment.name.toLowerCase()}`;
}

/**
 * Returns a list's validity in a word or two.
 *
 * @param {string[]} violationCodes One per violation.
 * @returns {string}
 */
export function describeValidity(violationCodes) {
    if (violationCodes.length === 0) {
        return 'Valid';
    }
    if (violationCodes.includes('overLimit')) {
        return 'Over limit';
    }
    const soleLabel = violationCodes.length === 1 && SOLE_VIOLATION_LABELS[violationCodes[0]];
    return soleLabel || formatCount(violationCodes.length, 'problem');
}

/**
 * Returns a regiment's remaining room, such as "1 of 3 slots free".
 *
 * @param {import('./resolveList.js').ResolvedRegiment} regiment
 * @returns {string}
 */
export function describeFreeSlots({freeSlotCount, slotCount}) {
    if (freeSlotCount < 0) {
        return `${formatCount(-freeSlotCount, 'unit')} too many`;
    }
    return freeSlotCount === 0 ? 'No slots free' : `${freeSlotCount} of ${slotCount} slots free`;
}
