import {classifyTiming, getCurrentSeason} from '../rules/index.js';

/** @typedef {import('../ports/apiSchema').RuleText} RuleText */
/** @typedef {import('./roster.js').RosterUnit} RosterUnit */

/**
 * One ability that a side brings to a game.
 *
 * @typedef {object} Reminder
 * @property {string} key Unique within its side.
 * @property {RuleText} ability
 * @property {import('../rules/timing.js').AbilityTiming} timing
 * @property {string | null} sourceName Null when the ability is on its units' warscrolls.
 * @property {RosterUnit[]} units The units that have it. Empty when it belongs to the army.
 * @property {RosterUnit[]} casters The units that can attempt a lore's spell or prayer.
 */

const CASTER_KEYWORDS_BY_KIND = new Map([
    ['spell', 'WIZARD'],
    ['prayer', 'PRIEST'],
]);

function listArmySources({army, options, regimentsOfRenown}) {
    return [
        {sourceName: 'Battle trait', abilities: army?.rules},
        ...options.map(({name, option}) => ({sourceName: name, abilities: option?.rules})),
        ...regimentsOfRenown.map(({name, regiment}) => ({sourceName: name, abilities: regiment?.rules})),
    ];
}

function listUnitSources(unit) {
    return [
        {unit, sourceName: null, abilities: unit.warscroll?.abilities},
        ...unit.enhancements.map(({option}) => ({unit, sourceName: 'Enhancement', abilities: option?.rules})),
    ];
}

function listCasters({kind}, roster) {
    const casterKeyword = CASTER_KEYWORDS_BY_KIND.get(kind);
    const isCaster = ({keywords}) => keywords.some((keyword) => keyword.startsWith(casterKeyword));
    return casterKeyword ? roster.filter(isCaster) : [];
}

/**
 * Returns the universal commands of a game's season. Open play uses those of the current season.
 *
 * @param {import('./setup.js').GameSetup} setup
 * @param {import('../ports/apiSchema').Season[]} seasons
 * @returns {RuleText[]}
 */
export function getUniversalCommands(setup, seasons) {
    return (seasons.find(({id}) => id === setup.season?.id) ?? getCurrentSeason(seasons)).universalCommands;
}

/**
 * Returns every ability of a side: the army's, its units', then the universal commands. Identical ones are merged.
 *
 * @param {import('../armyLists/resolveList.js').ResolvedList | null} resolvedList
 * @param {RosterUnit[]} roster
 * @param {RuleText[]} universalCommands
 * @returns {Reminder[]}
 */
export function collectReminders(resolvedList, roster, universalCommands) {
    const sources = [
        ...(resolvedList ? listArmySources(resolvedList) : []),
        ...roster.flatMap(listUnitSources),
        {sourceName: 'Universal command', abilities: universalCommands},
    ];
    const remindersByContent = new Map();

    for (const {sourceName, unit, abilities = []} of sources) {
        for (const ability of abilities) {
            const {title, timing, cost, declare, body} = ability;
            const content = JSON.stringify([Boolean(unit), title, timing, cost, declare, body]);
            const reminder = remindersByContent.get(content) ?? {
                key: `${title}/${remindersByContent.size}`,
                ability,
                timing: classifyTiming(ability),
                sourceName,
                units: [],
                casters: unit ? [] : listCasters(ability, roster),
            };
            if (unit && !reminder.units.includes(unit)) {
                reminder.units.push(unit);
            }
            remindersByContent.set(content, reminder);
        }
    }
    return [...remindersByContent.values()];
}
