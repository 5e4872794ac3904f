import countBy from 'lodash/countBy.js';
import {formatRulesVersion} from '../rules/index.js';
import {formatCount, joinDetails} from '../text/index.js';

/** @typedef {import('../armyLists/resolveList.js').ResolvedList} ResolvedList */

/** Labels and headings keep the official app's capitals and straight apostrophes, which other importers look for. */
const LORE_LABELS = {spellLore: 'Spell Lore', prayerLore: 'Prayer Lore', manifestationLore: 'Manifestation Lore'};

function joinLines(lines) {
    return lines.filter(Boolean).join('\n');
}

function formatSection(heading, lines) {
    return lines.length > 0 ? joinLines([heading, ...lines]) : '';
}

function formatOptions({options}, kind) {
    return options
        .filter((option) => option.kind === kind)
        .map(({name, points}) => (points > 0 ? `${name} (${points} Points)` : name));
}

function formatUnit(unit, {allowLegends}) {
    const weaponOptions = (unit.warscroll?.weaponOptions ?? []).filter(({id}) => unit.weaponOptionCounts[id] > 0);
    const details = [
        unit.isGeneral && 'General',
        unit.isReinforced && 'Reinforced',
        ...unit.enhancements.map(({name, points}) => (points > 0 ? `${name} - (${points}) Points` : name)),
        ...weaponOptions.map(({id, name}) => `${unit.weaponOptionCounts[id]}x ${name}`),
        allowLegends && unit.armyUnit?.isLegends && 'Legends',
    ];
    // Without its profile, only the model count tells whether a unit is reinforced.
    const name = !unit.armyUnit && unit.size > 1 ? `${unit.size} x ${unit.name}` : unit.name;
    return joinLines([`${name} (${unit.points})`, ...details.filter(Boolean).map((detail) => `• ${detail}`)]);
}

function formatHeader(resolvedList) {
    const {list, factionName, armyOfRenownName, auxiliaries, auxiliarySurcharge, battleTacticCards} = resolvedList;
    return joinLines([
        ...(armyOfRenownName ? [`${factionName} | ${armyOfRenownName}`, 'Army of Renown'] : [factionName]),
        ...formatOptions(resolvedList, 'formation'),
        `General's Handbook ${list.seasonId}`,
        auxiliaries.length > 0 && `Auxiliary Units: ${auxiliaries.length} (+${auxiliarySurcharge} Points)`,
        `Drops: ${resolvedList.dropCount}`,
        list.allowLegends && 'Legends: Allowed',
        ...Object.entries(LORE_LABELS).flatMap(([kind, label]) =>
            formatOptions(resolvedList, kind).map((lore) => `${label} - ${lore}`),
        ),
        battleTacticCards.length > 0 && `Battle Tactic Cards: ${battleTacticCards.map(({name}) => name).join(', ')}`,
    ]);
}

/**
 * Writes a list in the official app's plain layout, without its notes.
 *
 * @param {ResolvedList} resolvedList
 * @returns {string}
 */
export function formatListText(resolvedList) {
    const {list, factionRules, regiments} = resolvedList;
    const formatUnits = (units) => units.map((unit) => formatUnit(unit, list));
    const firstNumber = regiments[0]?.leader.isGeneral ? 0 : 1;
    const sections = [
        `${list.name} ${resolvedList.totalPoints}/${list.pointsLimit} pts`,
        formatHeader(resolvedList),
        ...regiments.map(({units}, index) =>
            formatSection(
                index + firstNumber === 0 ? "General's Regiment" : `Regiment ${index + firstNumber}`,
                formatUnits(units),
            ),
        ),
        formatSection('Auxiliary Units', formatUnits(resolvedList.auxiliaries)),
        formatSection('Unassigned Units', formatUnits(resolvedList.unassignedUnits)),
        formatSection(
            'Regiments of Renown',
            resolvedList.regimentsOfRenown.flatMap(({name, points, units}) => [
                `${name} (${points})`,
                ...units.map((unit) => unit.name),
            ]),
        ),
        formatSection('Faction Terrain', formatOptions(resolvedList, 'terrain')),
        joinLines(['Created with Warhost', factionRules && `Data: ${formatRulesVersion(factionRules.publishedAt)}`]),
    ];
    return sections.filter(Boolean).join('\n\n');
}

function summarizeUnit({name, isGeneral, isReinforced}) {
    const markers = [isGeneral && 'general', isReinforced && 'reinforced'].filter(Boolean);
    return markers.length > 0 ? `${name} (${markers.join(', ')})` : name;
}

function summarizeUnits(units) {
    return Object.entries(countBy(units, summarizeUnit))
        .map(([text, count]) => (count > 1 ? `${count}× ${text}` : text))
        .join(' + ');
}

/**
 * Writes a few lines for a chat message: the totals, then one line per regiment.
 *
 * @param {ResolvedList} resolvedList
 * @returns {string}
 */
export function formatListSummary(resolvedList) {
    const {list, auxiliaries, unassignedUnits, battleTacticCards} = resolvedList;
    return joinLines([
        list.name,
        joinDetails([
            resolvedList.factionName,
            resolvedList.armyOfRenownName,
            resolvedList.options.find(({kind}) => kind === 'formation')?.name,
            `${resolvedList.totalPoints}/${list.pointsLimit} pts`,
            formatCount(resolvedList.dropCount, 'drop'),
        ]),
        ...resolvedList.regiments.map(({units}) => `• ${summarizeUnits(units)}`),
        ...resolvedList.regimentsOfRenown.map(({name}) => `• ${name} (Regiment of Renown)`),
        auxiliaries.length > 0 && `• Auxiliaries: ${summarizeUnits(auxiliaries)}`,
        unassignedUnits.length > 0 && `• Not in a regiment: ${summarizeUnits(unassignedUnits)}`,
        battleTacticCards.length > 0 && `Cards: ${battleTacticCards.map(({name}) => name).join(', ')}`,
    ]);
}
