import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import {joinDetails} from '../../text/index.js';
import {createArmyPage, createRegimentOfRenownLink, createWarscrollLink} from '../links.js';
import {listMarkedTerms} from '../markup.js';
import {describeOptionKind, describePastSeasons, findTerrainPoints, getLatestOptionPoints} from '../options.js';
import {describeSharedWarscroll, formatKeyword} from '../warscrolls.js';

/**
 * @typedef {object} SearchEntry
 * @property {number} [id] Assigned by the index.
 * @property {keyof typeof SEARCH_GROUP_TITLES} group
 * @property {string} title
 * @property {string} detail
 * @property {import('../links').RulesLink} link
 * @property {string} [factionId] Absent for what belongs to no faction, like `grandAlliance`.
 * @property {string} [grandAlliance]
 * @property {string[]} [tags] A warscroll's keywords and weapons, or the terms in an ability's text.
 * @property {number} [points]
 * @property {boolean} [isLegends]
 * @property {import('../../ports/apiSchema').Warscroll} [warscroll] In the group `warscrolls` only.
 */

/** In display order. */
export const SEARCH_GROUP_TITLES = {
    warscrolls: 'Warscrolls',
    armies: 'Armies',
    abilities: 'Abilities',
    spells: 'Spells and prayers',
    enhancements: 'Enhancements',
    reference: 'Reference',
};

function listAbilityTags({declare = '', body, keywords = []}) {
    return [...new Set([...listMarkedTerms(body), ...listMarkedTerms(declare), ...keywords.map(formatKeyword)])];
}

function createAbilityEntry(ability, {sourceName, subtitle, relatedPages}) {
    return {
        group: ability.kind === 'spell' || ability.kind === 'prayer' ? 'spells' : 'abilities',
        title: ability.title,
        detail: sourceName,
        tags: listAbilityTags(ability),
        link: {type: 'abilities', title: sourceName, subtitle, abilities: [ability], relatedPages},
    };
}

function listWarscrollEntries(warscroll, {link, ownerName, points, isLegends}) {
    const detail = joinDetails([ownerName, isLegends && 'Legends']);
    const weaponTags = new Set(warscroll.weapons.flatMap((weapon) => [weapon.name, ...weapon.abilities]));
    const source = {
        sourceName: warscroll.name,
        subtitle: detail,
        relatedPages: [{title: warscroll.name, detail: 'Warscroll', link}],
    };
    return [
        {
            group: 'warscrolls',
            title: warscroll.name,
            detail,
            link,
            tags: [...warscroll.keywords.map(formatKeyword), ...weaponTags],
            points,
            isLegends,
            warscroll,
        },
        ...warscroll.abilities.map((ability) => ({...createAbilityEntry(ability, source), isLegends})),
    ];
}

function listArmyEntries(faction, army) {
    const page = createArmyPage(faction, army);
    const source = {sourceName: 'Battle traits', subtitle: army.name, relatedPages: [page]};
    return [
        {...page, group: 'armies', isLegends: army.isLegends},
        ...army.rules.map((ability) => ({
            ...createAbilityEntry(ability, source),
            detail: joinDetails(['Battle trait', army.name]),
        })),
    ];
}

function listOptionEntries(option, {seasons, ownerName, relatedPages}) {
    const points = getLatestOptionPoints(option, seasons) || undefined;
    const detail = joinDetails([describeOptionKind(option), ownerName, option.isLegends && 'Legends']);
    const subtitle = joinDetails([
        detail,
        points && `${points} pts`,
        describePastSeasons(Object.keys(option.pointsBySeasonId), seasons),
    ]);
    const group = {enhancement: 'enhancements', formation: 'abilities'}[option.kind] ?? 'spells';
    const link = {
        type: 'abilities',
        title: option.name,
        subtitle,
        abilities: option.rules,
        relatedPages,
        note: option.restrictionText,
    };
    const [sameNameAbilities, otherAbilities] = partition(option.rules, ({title}) => title === option.name);
    const tags = sameNameAbilities.flatMap(listAbilityTags);
    return [
        {group, title: option.name, detail, link, tags, points, isLegends: option.isLegends},
        ...otherAbilities.map((ability) =>
            createAbilityEntry(ability, {sourceName: option.name, subtitle, relatedPages}),
        ),
    ];
}

function listManifestationPages(option, warscrollsById, fallbackFactionId) {
    return option.warscrollIds
        .map((id) => warscrollsById.get(id))
        .map((warscroll) => ({
            title: warscroll.name,
            detail: 'Manifestation',
            link: createWarscrollLink(warscroll, fallbackFactionId),
        }));
}

/**
 * Returns everything that can be searched for in one faction.
 *
 * @param {import('../factionRules').FactionRules} rules
 * @returns {SearchEntry[]}
 */
export function listFactionEntries(rules) {
    const {faction, seasons, warscrollsById} = rules;
    // A later pair replaces an earlier one, which leaves the main army's full-size unit.
    const units = faction.armies.toReversed().flatMap((army) => sortBy(army.units, 'unitSizeMin'));
    const unitsByWarscrollId = new Map(units.map((unit) => [unit.warscrollId, unit]));

    const warscrollEntries = faction.warscrolls.flatMap((warscroll) =>
        listWarscrollEntries(warscroll, {
            link: createWarscrollLink(warscroll, faction.id),
            ownerName: faction.name,
            points: unitsByWarscrollId.get(warscroll.id)?.points ?? findTerrainPoints(rules, warscroll),
            isLegends: unitsByWarscrollId.get(warscroll.id)?.isLegends,
        }),
    );
    const optionEntries = faction.options
        .filter((option) => option.kind !== 'terrain')
        .flatMap((option) => {
            const army = faction.armies.find(({optionIds}) => optionIds.includes(option.id)) ?? faction.armies[0];
            const relatedPages = [
                ...listManifestationPages(option, warscrollsById, faction.id),
                createArmyPage(faction, army),
            ];
            return listOptionEntries(option, {seasons, ownerName: army.name, relatedPages});
        });

    return [
        ...warscrollEntries,
        ...faction.armies.flatMap((army) => listArmyEntries(faction, army)),
        ...optionEntries,
    ].map((entry) => ({...entry, factionId: faction.id, grandAlliance: faction.grandAlliance}));
}

/**
 * Returns the warscrolls, options and Regiments of Renown that belong to no faction.
 *
 * @param {import('../../ports/apiSchema').RulesSnapshot} snapshot Needs no factions.
 * @param {string} fallbackFactionId Any faction, as each resolves the shared warscrolls.
 * @returns {SearchEntry[]}
 */
export function listSharedEntries({sharedWarscrolls, sharedOptions, regimentsOfRenown, seasons}, fallbackFactionId) {
    const warscrollsById = new Map(sharedWarscrolls.map((warscroll) => [warscroll.id, warscroll]));
    return [
        ...sharedWarscrolls
            .filter((warscroll) => warscroll.factionId === null)
            .flatMap((warscroll) =>
                listWarscrollEntries(warscroll, {
                    link: createWarscrollLink(warscroll, fallbackFactionId),
                    ownerName: describeSharedWarscroll(warscroll),
                }),
            ),
        ...sharedOptions.flatMap((option) =>
            listOptionEntries(option, {
                seasons,
                relatedPages: listManifestationPages(option, warscrollsById, fallbackFactionId),
            }),
        ),
        ...regimentsOfRenown.flatMap((regiment) => {
            const {name, points, isLegends, rules} = regiment;
            const link = createRegimentOfRenownLink(regiment, warscrollsById, fallbackFactionId);
            return [
                {group: 'armies', title: name, detail: 'Regiment of Renown', link, points, isLegends},
                ...rules.map((ability) => createAbilityEntry(ability, {...link, sourceName: name})),
            ];
        }),
    ];
}
