import sortBy from 'lodash/sortBy.js';
import {getAbilityColor} from '../rules/index.js';
import {joinDetails, joinNames} from '../text/index.js';
import {findUseEvent, listUseEvents} from './abilityUses.js';
import {getUnitCondition, sumDamageByUnitId} from './roster.js';

/** @typedef {import('./reminders.js').Reminder} Reminder */
/** @typedef {'deployment' | 'phase' | 'reaction' | 'anyTime' | 'passive' | 'hidden'} ChecklistSectionName */

/**
 * @typedef {object} ChecklistItem
 * @property {Reminder} reminder
 * @property {ChecklistSectionName} sectionName
 * @property {string} sourceLabel Names only the surviving units.
 * @property {{unit: import('./roster.js').RosterUnit | null, isUsed: boolean}[]} uses One per unit, or one for the
 *     army. Empty for a passive ability.
 * @property {boolean} isUsed True when it has uses, and none is left.
 */

/**
 * @typedef {object} Checklist
 * @property {{name: ChecklistSectionName, items: ChecklistItem[]}[]} sections In display order, without empty ones.
 * @property {number} usableCount The items that can be ticked, without the hidden ones.
 * @property {number} usedCount
 */

const SECTION_NAMES = ['deployment', 'phase', 'reaction', 'anyTime', 'passive', 'hidden'];

const CASTING_EFFECT_PATTERN = /\b(spell|prayer)\b/i;

function appliesAtPosition(timing, side, {round, firstSide, turnSide, phase}) {
    if (timing.phase === 'deployment') {
        return round === 1 && turnSide === firstSide && phase === 'start';
    }
    if (timing.phase === 'passive' || timing.phase === 'anyTime') {
        return true;
    }
    return timing.turnPhases.includes(phase) && ['any', turnSide === side ? 'own' : 'enemy'].includes(timing.turn);
}

/** A command of the other side's hero phase whose effect names a spell or prayer lets its side attempt one then. */
function isCastingCommand({ability: {kind, body}, timing: {phase, turn}}) {
    return kind === 'command' && phase === 'hero' && turn === 'enemy' && CASTING_EFFECT_PATTERN.test(body);
}

function isCastingCommandUsed(reminders, useEvents, position) {
    return reminders
        .filter(isCastingCommand)
        .some((reminder) => findUseEvent(useEvents, {reminder, unit: null, position}));
}

function isSpellOrPrayer({kind}) {
    return kind === 'spell' || kind === 'prayer';
}

function getSectionName({ability, timing}, hiddenTitles) {
    if (hiddenTitles.includes(ability.title)) {
        return 'hidden';
    }
    return SECTION_NAMES.includes(timing.phase) ? timing.phase : 'phase';
}

/** Returns the units that each have their own use of an ability. Null stands for the army. */
function listUsers({timing: {limit}, units, casters}, isSurviving) {
    if (!limit) {
        return [];
    }
    const users = [...units, ...casters].filter(isSurviving);
    return limit.isArmyWide || users.length === 0 ? [null] : users;
}

function sortPassivesByRelevance(items, phase) {
    return sortBy(items, ({reminder}) => getAbilityColor(reminder.ability) !== phase);
}

/**
 * Returns the abilities that a side should remember in one phase. Those of destroyed units are omitted.
 *
 * @param {import('../ports/apiSchema').Game} game
 * @param {object} query
 * @param {import('./sides.js').Side} query.side The owner of `reminders`.
 * @param {Reminder[]} query.reminders
 * @param {import('./phases.js').PhasePosition} query.position
 * @param {string[]} [query.hiddenTitles]
 * @returns {Checklist}
 */
export function createChecklist(game, {side, reminders, position, hiddenTitles = []}) {
    const damageByUnitId = sumDamageByUnitId(game, side);
    const useEvents = listUseEvents(game, side);
    const isSurviving = (unit) => !getUnitCondition(unit, damageByUnitId.get(unit.id)).isDestroyed;
    const canCastInEnemyTurn = isCastingCommandUsed(reminders, useEvents, position);

    function createItem(reminder) {
        const unitNames = reminder.units.filter(isSurviving).map(({name}) => name);
        const uses = listUsers(reminder, isSurviving).map((unit) => ({
            unit,
            isUsed: findUseEvent(useEvents, {reminder, unit, position}) !== null,
        }));
        return {
            reminder,
            sectionName: getSectionName(reminder, hiddenTitles),
            sourceLabel: joinDetails([joinNames(unitNames), reminder.sourceName]),
            uses,
            isUsed: uses.length > 0 && uses.every(({isUsed}) => isUsed),
        };
    }

    const items = reminders
        .filter(
            ({ability, timing}) =>
                appliesAtPosition(timing, side, position) || (canCastInEnemyTurn && isSpellOrPrayer(ability)),
        )
        .filter(({units}) => units.length === 0 || units.some(isSurviving))
        .map(createItem);
    const sections = SECTION_NAMES.map((name) => {
        const sectionItems = items.filter(({sectionName}) => sectionName === name);
        return {name, items: name === 'passive' ? sortPassivesByRelevance(sectionItems, position.phase) : sectionItems};
    });
    const usableItems = items.filter(({uses, sectionName}) => uses.length > 0 && sectionName !== 'hidden');

    return {
        sections: sections.filter((section) => section.items.length > 0),
        usableCount: usableItems.length,
        usedCount: usableItems.filter(({isUsed}) => isUsed).length,
    };
}
