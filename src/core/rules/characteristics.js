/** @typedef {{label: string, shortLabel: string, value: string}} Characteristic */

const ABSENT_VALUE = '–';

/** Stands for a weapon characteristic that one of the warscroll's abilities sets. */
export const VARIABLE_VALUE = '*';

function createCharacteristic(label, shortLabel, value) {
    return {label, shortLabel, value: String(value ?? ABSENT_VALUE)};
}

function formatRoll(target) {
    return target ? `${target}+` : null;
}

/**
 * Returns a warscroll's characteristics as printed: Move, Health, Save, Control or Banish, and any Ward.
 *
 * @param {import('../ports/apiSchema').Warscroll} warscroll
 * @returns {Characteristic[]}
 */
export function listCharacteristics({move, health, save, control, banishment, wardSave}) {
    return [
        createCharacteristic('Move', 'Move', move),
        createCharacteristic('Health', 'Health', health),
        createCharacteristic('Save', 'Save', formatRoll(save)),
        banishment
            ? createCharacteristic('Banish', 'Ban', formatRoll(banishment))
            : createCharacteristic('Control', 'Ctrl', control),
        ...(wardSave ? [createCharacteristic('Ward', 'Ward', formatRoll(wardSave))] : []),
    ];
}

/**
 * Returns a weapon's characteristics as printed. Only a ranged weapon has Range.
 *
 * @param {import('../ports/apiSchema').Weapon} weapon
 * @returns {Characteristic[]}
 */
export function listWeaponCharacteristics({ranged, range, attacks, hit, wound, rend, damage}) {
    return [
        ...(ranged ? [createCharacteristic('Range', 'Rng', range && `${range}"`)] : []),
        createCharacteristic('Attacks', 'Atk', attacks),
        createCharacteristic('Hit', 'Hit', formatRoll(hit)),
        createCharacteristic('Wound', 'Wnd', formatRoll(wound) ?? VARIABLE_VALUE),
        createCharacteristic('Rend', 'Rnd', rend === 0 ? ABSENT_VALUE : (rend ?? VARIABLE_VALUE)),
        createCharacteristic('Damage', 'Dmg', damage ?? VARIABLE_VALUE),
    ];
}
