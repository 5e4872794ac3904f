import {CRIT_NAMES, formatThreshold} from 'core/damage';

/**
 * @typedef {object} ModifierChip
 * @property {string} label
 * @property {'attacker' | 'target'} sideName
 * @property {boolean} isOn
 * @property {string} name The key in that side's modifiers.
 * @property {unknown} toggledValue The value that a tap sets.
 * @property {boolean} isCommon False for a chip that is shown only while it is on.
 */

/**
 * Returns a modifier with its sign, such as "+1" or "−2".
 *
 * @param {number} value
 * @returns {string}
 */
export function formatModifier(value) {
    if (value === 0) {
        return '0';
    }
    return value > 0 ? `+${value}` : `−${-value}`;
}

function createChipFactory(sideName, modifiers) {
    function createChip(label, name, {isOn, onValue, offValue, isCommon = true}) {
        return {label, sideName, isOn, isCommon, name, toggledValue: isOn ? offValue : onValue};
    }

    return {
        createFlagChip: (label, name, options) =>
            createChip(label, name, {isOn: modifiers[name], onValue: true, offValue: false, ...options}),
        createChoiceChip: (label, name, onValue) =>
            createChip(label, name, {isOn: modifiers[name] === onValue, onValue, offValue: null}),
        createNumberChip: (sign, name, options) =>
            createChip(`${formatModifier(sign * (modifiers[name] || 1))} ${name}`, name, {
                isOn: modifiers[name] !== 0,
                onValue: 1,
                offValue: 0,
                ...options,
            }),
    };
}

function listAttackerChips(modifiers, {availableWeapons, isRanged}) {
    const {createFlagChip, createChoiceChip, createNumberChip} = createChipFactory('attacker', modifiers);
    return [
        availableWeapons.some(({effects}) => effects.hasChargeBonus) && createFlagChip('Charged', 'hasCharged'),
        availableWeapons.some(({championCount}) => championCount > 0) && createFlagChip('Champion', 'hasChampion'),
        createFlagChip('All-out Attack', 'hasAllOutAttack'),
        ...['hit', 'wound', 'rend'].map((name) => createNumberChip(1, name)),
        ...['attacks', 'damage'].map((name) => createNumberChip(1, name, {isCommon: false})),
        ...Object.entries(CRIT_NAMES).map(([crit, label]) => createChoiceChip(label, 'grantedCrit', crit)),
        createFlagChip('Crits on 5+', 'hasCritOnFive', {isCommon: false}),
        isRanged && createFlagChip('Covering Fire', 'isCoveringFire'),
    ];
}

function listTargetChips(modifiers, {availableWeapons}) {
    const {createFlagChip, createChoiceChip, createNumberChip} = createChipFactory('target', modifiers);
    const {grantedWard} = modifiers;
    return [
        createFlagChip('Target charged', 'hasCharged', {
            isCommon: availableWeapons.some(({effects}) => effects.hasAntiCharge),
        }),
        createFlagChip('In cover', 'isInCover'),
        createFlagChip('All-out Defence', 'hasAllOutDefence'),
        createNumberChip(1, 'save'),
        createNumberChip(-1, 'hit'),
        ...['wound', 'rend', 'attacks', 'damage'].map((name) => createNumberChip(-1, name, {isCommon: false})),
        grantedWard !== null && createChoiceChip(`Ward ${formatThreshold(grantedWard)}`, 'grantedWard', grantedWard),
        createFlagChip('Unmodified save', 'ignoresSaveModifiers', {isCommon: false}),
    ];
}

/**
 * Returns the chips of the common modifiers that apply to this attacker, and of every other one that is on.
 *
 * @param {import('core/damage/sides').CalculatorAttacker} attacker
 * @param {import('core/damage/modifiers').TargetModifiers} targetModifiers
 * @returns {ModifierChip[]}
 */
export function listModifierChips(attacker, targetModifiers) {
    const chips = [...listAttackerChips(attacker.modifiers, attacker), ...listTargetChips(targetModifiers, attacker)];
    return chips.filter((chip) => chip && (chip.isCommon || chip.isOn));
}
