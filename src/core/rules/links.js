import {formatCount, joinDetails} from '../text/index.js';

/** @typedef {import('../ports/apiSchema').Warscroll} Warscroll */
/** @typedef {import('../ports/apiSchema').Season} Season */
/** @typedef {{type: 'faction', factionId: string, armyId?: string}} FactionLink */
/** @typedef {{type: 'warscroll', factionId: string, warscrollId: string, armyId?: string, armyUnitId?: string}} WarscrollLink */
/** @typedef {{title: string, detail: string, link: FactionLink | WarscrollLink}} RelatedPage */

/**
 * Something that the library can open. A link to a screen holds ids; a link to a sheet holds the content.
 *
 * @typedef {FactionLink
 *     | WarscrollLink
 *     | {type: 'abilities', title: string, subtitle: string, abilities: import('../ports/apiSchema').RuleText[], relatedPages: RelatedPage[], note?: string}
 *     | {type: 'term', glossaryEntry: import('../ports/apiSchema').GlossaryEntry}
 *     | {type: 'topic', topic: import('../ports/apiSchema').ReferenceTopic}
 *     | {type: 'battleplan', battleplan: import('../ports/apiSchema').Battleplan, season: Season}
 *     | {type: 'tacticCard', card: import('../ports/apiSchema').BattleTacticCard, season: Season}} RulesLink
 */

/**
 * Links to a warscroll in its own faction.
 *
 * @param {Warscroll} warscroll
 * @param {string} fallbackFactionId Resolves a shared warscroll, which has no faction.
 * @returns {WarscrollLink}
 */
export function createWarscrollLink(warscroll, fallbackFactionId) {
    return {type: 'warscroll', factionId: warscroll.factionId ?? fallbackFactionId, warscrollId: warscroll.id};
}

function describeMember({min, max, size, points}) {
    return joinDetails([
        min === max ? formatCount(max, 'unit') : `${min}–${max} units`,
        size > 1 && `${size} models`,
        points > 0 && `+${points} pts`,
    ]);
}

/**
 * Links to a Regiment of Renown's abilities and members.
 *
 * @param {import('../ports/apiSchema').RegimentOfRenown} regiment
 * @param {Map<string, Warscroll>} warscrollsById
 * @param {string} fallbackFactionId
 * @returns {RulesLink}
 */
export function createRegimentOfRenownLink(regiment, warscrollsById, fallbackFactionId) {
    return {
        type: 'abilities',
        title: regiment.name,
        subtitle: joinDetails(['Regiment of Renown', `${regiment.points} pts`, regiment.isLegends && 'Legends']),
        abilities: regiment.rules,
        relatedPages: regiment.members.map((member) => {
            const warscroll = warscrollsById.get(member.warscrollId);
            return {
                title: warscroll.name,
                detail: describeMember(member),
                link: createWarscrollLink(warscroll, fallbackFactionId),
            };
        }),
    };
}

/**
 * Names and links to a faction's main army or one of its Armies of Renown.
 *
 * @param {import('../ports/apiSchema').Faction} faction
 * @param {import('../ports/apiSchema').Army} army
 * @returns {RelatedPage}
 */
export function createArmyPage(faction, army) {
    return {
        title: army.name,
        detail: army.isArmyOfRenown
            ? joinDetails(['Army of Renown', faction.name])
            : `Grand Alliance ${faction.grandAlliance}`,
        link: {type: 'faction', factionId: faction.id, armyId: army.id},
    };
}
