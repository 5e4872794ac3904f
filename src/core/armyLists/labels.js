import {formatKeyword} from '../rules/warscrolls.js';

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
