import {loadSnapshot} from './support.js';

export const snapshot = loadSnapshot('2026-10');

function indexById(sharedItems, getFactionItems) {
    return new Map([...sharedItems, ...snapshot.factions.flatMap(getFactionItems)].map((item) => [item.id, item]));
}

export const armies = snapshot.factions.flatMap((faction) => faction.armies);
export const warscrollsById = indexById(snapshot.sharedWarscrolls, (faction) => faction.warscrolls);
export const optionsById = indexById(snapshot.sharedOptions, (faction) => faction.options);

/**
 * Returns the first army with this name.
 *
 * @param {string} armyName
 * @returns {import('../src/core/ports/apiSchema').Army}
 */
export function findArmy(armyName) {
    return armies.find((army) => army.name === armyName);
}

/**
 * Returns an army's unit.
 *
 * @param {string} armyName
 * @param {string} unitName
 * @returns {import('../src/core/ports/apiSchema').ArmyUnit}
 */
export function findUnit(armyName, unitName) {
    return findArmy(armyName).units.find((unit) => unit.name === unitName);
}

/**
 * Returns the names of an army's units that have one of `unitIds`.
 *
 * @param {string} armyName
 * @param {string[]} unitIds
 * @returns {string[]}
 */
export function listUnitNames(armyName, unitIds) {
    const units = findArmy(armyName).units.filter((unit) => unitIds.includes(unit.id));
    return units.map((unit) => unit.name);
}
