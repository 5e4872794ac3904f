import clamp from 'lodash/clamp.js';
import {createCombatants} from '../damage/index.js';
import {recordAction} from './events.js';

/** @typedef {import('../ports/apiSchema').Game} Game */
/** @typedef {import('../damage/combatants.js').Combatant} Combatant */
/** @typedef {import('./sides.js').Side} Side */

/**
 * A unit, manifestation or terrain feature that can take damage.
 *
 * @typedef {object} RosterUnit
 * @property {string} id Unique within its side.
 * @property {string} name Numbered when the roster has several of that name.
 * @property {number} size
 * @property {number} health Per model. 1 when the rules give none, so that damage counts slain models.
 * @property {string[]} keywords
 * @property {import('../armyLists/resolveOptions.js').ResolvedOption[]} enhancements
 * @property {import('../ports/apiSchema').Warscroll | null} warscroll Null when the rules lack it.
 * @property {Combatant | null} combatant At full strength. Null without a warscroll.
 */

/**
 * @typedef {object} UnitCondition
 * @property {number} damage On the whole unit, slain models included.
 * @property {number} healthLeft
 * @property {number} modelsLeft
 * @property {number} existingDamage On the one damaged model.
 * @property {boolean} isDestroyed
 */

function listOptionUnits({options, factionRules}) {
    return options.flatMap(({id: optionId, option}) =>
        (option?.warscrollIds ?? []).map((warscrollId) => {
            const warscroll = factionRules.warscrollsById.get(warscrollId);
            const {name, modelCount, health, keywords} = warscroll;
            const id = `${optionId}/${warscrollId}`;
            return {id, name, size: modelCount, health, keywords, enhancements: [], warscroll};
        }),
    );
}

/**
 * Returns a unit's name, numbered when `units` has several of that name.
 *
 * @param {{name: string}} unit One of `units`.
 * @param {{name: string}[]} units
 * @returns {string}
 */
export function formatRosterName(unit, units) {
    const unitsWithSameName = units.filter(({name}) => name === unit.name);
    return unitsWithSameName.length > 1 ? `${unit.name} ${unitsWithSameName.indexOf(unit) + 1}` : unit.name;
}

/**
 * Returns a list's units, then its manifestations and terrain.
 *
 * @param {import('../armyLists/resolveList.js').ResolvedList} resolvedList
 * @returns {RosterUnit[]}
 */
export function createRoster(resolvedList) {
    const units = [...resolvedList.fieldedUnits, ...listOptionUnits(resolvedList)];

    return units.map((unit) => {
        const {id, size, health, keywords, enhancements, warscroll} = unit;
        const name = formatRosterName(unit, units);
        const [combatant = null] = createCombatants({list: resolvedList.list, fieldedUnits: [{...unit, name}]});
        return {id, name, size, health: health || 1, keywords, enhancements, warscroll, combatant};
    });
}

/**
 * Returns the damage recorded for each of a side's units.
 *
 * @param {Game} game
 * @param {Side} side
 * @returns {Map<string, number>}
 */
export function sumDamageByUnitId(game, side) {
    const damageByUnitId = new Map();
    for (const event of game.events) {
        if (event.kind === 'unitDamaged' && event.side === side) {
            damageByUnitId.set(event.targetId, (damageByUnitId.get(event.targetId) ?? 0) + event.amount);
        }
    }
    return damageByUnitId;
}

/**
 * Returns what is left of a unit.
 *
 * @param {RosterUnit} unit
 * @param {number} [recordedDamage] Can exceed the health of a unit that was made smaller afterwards.
 * @returns {UnitCondition}
 */
export function getUnitCondition({size, health}, recordedDamage = 0) {
    const damage = clamp(recordedDamage, 0, size * health);
    const modelsLeft = size - Math.floor(damage / health);
    return {
        damage,
        healthLeft: size * health - damage,
        modelsLeft,
        existingDamage: damage % health,
        isDestroyed: modelsLeft === 0,
    };
}

function describeDamageChange({name}, before, after) {
    if (after.isDestroyed) {
        return `${name} destroyed`;
    }
    const isRestored = before.isDestroyed && after.damage === 0;
    return isRestored ? `${name} restored` : `${name}, damage ${before.damage} to ${after.damage}`;
}

/**
 * Damages or heals a unit, within its health. A `delta` of `Infinity` destroys it, and `-Infinity` restores it.
 *
 * @param {Game} game
 * @param {{side: Side, unit: RosterUnit, delta: number}} change
 * @param {import('../sync/records.js').Environment} environment
 * @returns {Game}
 */
export function changeUnitDamage(game, {side, unit, delta}, environment) {
    const recordedDamage = sumDamageByUnitId(game, side).get(unit.id) ?? 0;
    const before = getUnitCondition(unit, recordedDamage);
    const after = getUnitCondition(unit, before.damage + delta);
    if (after.damage === before.damage) {
        return game;
    }
    const label = describeDamageChange(unit, before, after);
    const draft = {kind: 'unitDamaged', side, label, targetId: unit.id, amount: after.damage - recordedDamage};
    return recordAction(game, [draft], environment);
}

/**
 * Returns a unit as a combatant, with the models and health that it has left.
 *
 * @param {RosterUnit} unit
 * @param {number} [recordedDamage]
 * @returns {Combatant | null} Null when the unit is destroyed or has no warscroll.
 */
export function getCurrentCombatant(unit, recordedDamage) {
    const {modelsLeft, existingDamage, isDestroyed} = getUnitCondition(unit, recordedDamage);
    return unit.combatant && !isDestroyed ? {...unit.combatant, modelsLeft, existingDamage} : null;
}

/**
 * Returns a side's surviving units as combatants. Manifestations and terrain are excluded.
 *
 * @param {Game} game
 * @param {Side} side
 * @param {RosterUnit[]} roster
 * @returns {Combatant[]}
 */
export function listCurrentCombatants(game, side, roster) {
    const damageByUnitId = sumDamageByUnitId(game, side);
    return roster
        .filter(({warscroll}) => warscroll?.kind === 'unit')
        .map((unit) => getCurrentCombatant(unit, damageByUnitId.get(unit.id)))
        .filter(Boolean);
}
