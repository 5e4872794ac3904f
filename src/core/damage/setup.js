import mapValues from 'lodash/mapValues.js';
import {DEFAULT_ATTACKER_MODIFIERS, DEFAULT_TARGET_MODIFIERS} from './modifiers.js';

/** @typedef {import('./combatants.js').UnitReference} UnitReference */
/** @typedef {Omit<import('./calculateDamage.js').DamageWeapon, 'critThreshold' | 'modifiers'>} ManualWeapon */

/**
 * @typedef {object} AttackerSetup
 * @property {'warscroll' | 'manual'} source The inputs of the other source are kept.
 * @property {ManualWeapon[]} manualWeapons
 * @property {UnitReference | null} unit
 * @property {boolean | null} isRanged For a unit with both kinds of weapon; null selects the stronger kind.
 * @property {number[]} excludedWeaponIndexes
 * @property {Record<number, Partial<ManualWeapon>>} enteredValuesByWeaponIndex For characteristics that the warscroll lacks.
 * @property {import('./modifiers.js').AttackerModifiers} modifiers
 */

/**
 * @typedef {object} TargetSetup
 * @property {'warscroll' | 'manual'} source
 * @property {import('./attack.js').TargetProfile} manualProfile
 * @property {UnitReference | null} unit
 * @property {import('./modifiers.js').TargetModifiers} modifiers
 */

/**
 * Everything that the player has entered in the calculator, as JSON.
 *
 * @typedef {object} CalculatorSetup
 * @property {AttackerSetup[]} attackers One, or two in a comparison.
 * @property {number} attackerIndex The attacker that is shown and edited.
 * @property {TargetSetup} target
 */

/** @typedef {{attacker?: UnitReference, target?: UnitReference, isRanged?: boolean, hasCharged?: boolean}} OddsRequest */

/** @type {ManualWeapon} */
export const DEFAULT_MANUAL_WEAPON = {modelCount: 1, attacks: '10', hit: 3, wound: 4, rend: 1, damage: '1', crit: null};

/** @type {CalculatorSetup} */
export const DEFAULT_SETUP = {
    attackers: [
        {
            source: 'manual',
            manualWeapons: [DEFAULT_MANUAL_WEAPON],
            unit: null,
            isRanged: null,
            excludedWeaponIndexes: [],
            enteredValuesByWeaponIndex: {},
            modifiers: {...DEFAULT_ATTACKER_MODIFIERS, hasChampion: false},
        },
    ],
    attackerIndex: 0,
    target: {
        source: 'manual',
        manualProfile: {save: 4, wardSave: null, health: 1, modelCount: 10, keywords: []},
        unit: null,
        modifiers: DEFAULT_TARGET_MODIFIERS,
    },
};

/**
 * Switches an attacker's source. A unit starts with its champion, and a manual entry without one.
 *
 * @param {AttackerSetup} attacker
 * @param {AttackerSetup['source']} source
 * @returns {AttackerSetup}
 */
export function setAttackerSource(attacker, source) {
    return source === attacker.source
        ? attacker
        : {...attacker, source, modifiers: {...attacker.modifiers, hasChampion: source === 'warscroll'}};
}

/**
 * Makes a unit the attacker, with all its weapons.
 *
 * @param {AttackerSetup} attacker
 * @param {UnitReference} unit
 * @returns {AttackerSetup}
 */
export function setAttackerUnit(attacker, unit) {
    return {
        ...setAttackerSource(attacker, 'warscroll'),
        unit,
        isRanged: null,
        excludedWeaponIndexes: [],
        enteredValuesByWeaponIndex: {},
    };
}

/**
 * Makes a unit the target.
 *
 * @param {TargetSetup} target
 * @param {UnitReference} unit
 * @returns {TargetSetup}
 */
export function setTargetUnit(target, unit) {
    return {...target, source: 'warscroll', unit};
}

/**
 * Records the player's values for characteristics that a warscroll's weapon lacks.
 *
 * @param {AttackerSetup} attacker
 * @param {number} weaponIndex
 * @param {Partial<ManualWeapon>} values
 * @returns {AttackerSetup}
 */
export function enterWeaponValues(attacker, weaponIndex, values) {
    const {enteredValuesByWeaponIndex: previous} = attacker;
    return {
        ...attacker,
        enteredValuesByWeaponIndex: {...previous, [weaponIndex]: {...previous[weaponIndex], ...values}},
    };
}

/**
 * Changes a unit's size, restores its slain models and scales its weapon options.
 *
 * @param {UnitReference & {size: number}} unit
 * @param {number} size
 * @returns {UnitReference}
 */
export function resizeUnit(unit, size) {
    const weaponOptionCounts = mapValues(unit.weaponOptionCounts, (count) => Math.floor((count * size) / unit.size));
    return {...unit, size, modelsLeft: size, weaponOptionCounts};
}

/**
 * Replaces the attacker that is being edited.
 *
 * @param {CalculatorSetup} setup
 * @param {AttackerSetup} attacker
 * @returns {CalculatorSetup}
 */
export function replaceAttacker(setup, attacker) {
    return {
        ...setup,
        attackers: setup.attackers.map((other, index) => (index === setup.attackerIndex ? attacker : other)),
    };
}

/**
 * Changes some modifiers of the selected attacker or of the target.
 *
 * @param {CalculatorSetup} setup
 * @param {'attacker' | 'target'} sideName
 * @param {Partial<AttackerSetup['modifiers'] | TargetSetup['modifiers']>} changes
 * @returns {CalculatorSetup}
 */
export function changeModifiers(setup, sideName, changes) {
    const applyChanges = (side) => ({...side, modifiers: {...side.modifiers, ...changes}});
    return sideName === 'attacker'
        ? replaceAttacker(setup, applyChanges(setup.attackers[setup.attackerIndex]))
        : {...setup, target: applyChanges(setup.target)};
}

/**
 * Adds a copy of the only attacker, and selects it.
 *
 * @param {CalculatorSetup} setup
 * @returns {CalculatorSetup}
 */
export function startComparison(setup) {
    return {...setup, attackers: [setup.attackers[0], setup.attackers[0]], attackerIndex: 1};
}

/**
 * Keeps only the selected attacker.
 *
 * @param {CalculatorSetup} setup
 * @returns {CalculatorSetup}
 */
export function endComparison(setup) {
    return {...setup, attackers: [setup.attackers[setup.attackerIndex]], attackerIndex: 0};
}

/**
 * Exchanges the units of the selected attacker and the target. Modifiers stay with their sides.
 *
 * @param {CalculatorSetup} setup Both sides have a unit.
 * @returns {CalculatorSetup}
 */
export function swapUnits(setup) {
    const attacker = setup.attackers[setup.attackerIndex];
    return {
        ...replaceAttacker(setup, setAttackerUnit(attacker, setup.target.unit)),
        target: setTargetUnit(setup.target, attacker.unit),
    };
}

/**
 * Returns a pre-filled set-up. A side without a unit has the default manual entry.
 *
 * @param {OddsRequest} [request]
 * @returns {CalculatorSetup}
 */
export function createSetup({attacker, target, isRanged = null, hasCharged = false} = {}) {
    const [defaultAttacker] = DEFAULT_SETUP.attackers;
    const manualAttacker = {...defaultAttacker, modifiers: {...defaultAttacker.modifiers, hasCharged}};
    return {
        attackers: [attacker ? {...setAttackerUnit(manualAttacker, attacker), isRanged} : manualAttacker],
        attackerIndex: 0,
        target: target ? setTargetUnit(DEFAULT_SETUP.target, target) : DEFAULT_SETUP.target,
    };
}
