import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import without from 'lodash/without.js';
import {findMissingCompanionIds, findUniqueCopy} from './composition.js';
import {resolveList} from './resolveList.js';

/** @typedef {import('../ports/apiSchema').ArmyList} ArmyList */
/** @typedef {import('../ports/apiSchema').ArmyUnit} ArmyUnit */
/** @typedef {import('../ports/apiSchema').ListUnit} ListUnit */
/** @typedef {import('../rules/factionRules.js').FactionRules} FactionRules */
/** @typedef {Pick<import('../sync/records.js').Environment, 'createId'>} Environment */

/**
 * A unit's position in a list. A member needs `regimentId`; a leader without one starts a new regiment.
 *
 * @typedef {{role: import('../ports/apiSchema').ListUnitRole, regimentId?: string | null}} Placement
 */

const UNASSIGNED = {role: 'unassigned', regimentId: null};

function completePlacement({role = 'unassigned', regimentId}, environment) {
    const isInRegiment = role === 'leader' || role === 'member';
    return {role, regimentId: isInRegiment ? (regimentId ?? environment.createId()) : null};
}

function unassignLeaderlessUnits(list) {
    const regimentIds = new Set(list.units.filter(({role}) => role === 'leader').map(({regimentId}) => regimentId));
    const isLeaderless = (unit) => unit.role === 'member' && !regimentIds.has(unit.regimentId);
    return {...list, units: list.units.map((unit) => (isLeaderless(unit) ? {...unit, ...UNASSIGNED} : unit))};
}

function mapUnit(list, unitId, getChanges) {
    return {...list, units: list.units.map((unit) => (unit.id === unitId ? {...unit, ...getChanges(unit)} : unit))};
}

/**
 * Appends exactly one unit to `list.units`, legal or not.
 *
 * @param {ArmyList} list
 * @param {ArmyUnit} armyUnit
 * @param {Partial<ListUnit>} fields Its `Placement` and choices. The default is an unassigned unit of minimum size.
 * @param {Environment} environment
 * @returns {ArmyList}
 */
export function addUnit(list, armyUnit, fields, environment) {
    const unit = {
        id: environment.createId(),
        armyUnitId: armyUnit.id,
        warscrollId: armyUnit.warscrollId,
        name: armyUnit.name,
        savedPoints: armyUnit.points,
        wasRemoved: false,
        size: armyUnit.unitSizeMin,
        isGeneral: false,
        enhancementIds: [],
        weaponOptionCounts: {},
        notes: '',
        ...fields,
        ...completePlacement(fields, environment),
    };
    return {...list, units: [...list.units, unit]};
}

/**
 * Adds a unit with the companions that must accompany it. A leader placed in an existing regiment replaces its leader.
 *
 * @param {ArmyList} list
 * @param {ArmyUnit} armyUnit
 * @param {Placement} placement
 * @param {FactionRules} factionRules
 * @param {Environment} environment
 * @returns {ArmyList} `list` itself when the unit is unique and the list has it.
 */
export function addUnitWithCompanions(list, armyUnit, placement, factionRules, environment) {
    const {army, units, fieldedUnits} = resolveList(list, factionRules);
    const {role, regimentId} = completePlacement(placement, environment);
    const groupUnits = units.filter((unit) => unit.regimentId === regimentId);
    const replacedLeader = role === 'leader' ? groupUnits.find((unit) => unit.role === 'leader') : undefined;
    if (findUniqueCopy(armyUnit, without(fieldedUnits, replacedLeader))) {
        return list;
    }
    const companionPlacement = {role: role === 'leader' ? 'member' : role, regimentId};

    let result = addUnit(
        list,
        armyUnit,
        {role, regimentId, isGeneral: replacedLeader?.isGeneral ?? false},
        environment,
    );
    if (replacedLeader) {
        result = removeUnits(swapUnits(result, replacedLeader.id, result.units.at(-1).id), [replacedLeader.id]);
    }
    for (const companionId of findMissingCompanionIds(armyUnit, groupUnits)) {
        const companion = army.unitsById.get(companionId);
        const existingCopy = findUniqueCopy(companion, fieldedUnits);
        if (!existingCopy) {
            result = addUnit(result, companion, companionPlacement, environment);
        } else if (existingCopy.role === 'unassigned') {
            result = moveUnit(result, existingCopy.id, companionPlacement, environment);
        }
    }
    return result;
}

/**
 * Replaces fields of one unit, without checking them.
 *
 * @param {ArmyList} list
 * @param {string} unitId
 * @param {Partial<ListUnit>} fields
 * @returns {ArmyList}
 */
export function updateUnit(list, unitId, fields) {
    return mapUnit(list, unitId, () => fields);
}

/**
 * Removes units. The members of a removed leader stay, unassigned.
 *
 * @param {ArmyList} list
 * @param {string[]} unitIds
 * @returns {ArmyList}
 */
export function removeUnits(list, unitIds) {
    return unassignLeaderlessUnits({...list, units: list.units.filter(({id}) => !unitIds.includes(id))});
}

/**
 * Moves a unit to the end of another group. The members of a moved leader stay, unassigned.
 *
 * @param {ArmyList} list
 * @param {string} unitId
 * @param {Placement} placement
 * @param {Environment} environment
 * @returns {ArmyList}
 */
export function moveUnit(list, unitId, placement, environment) {
    const {units} = updateUnit(list, unitId, completePlacement(placement, environment));
    const isMoved = ({id}) => id === unitId;
    return unassignLeaderlessUnits({...list, units: units.sort((first, second) => isMoved(first) - isMoved(second))});
}

/**
 * Exchanges the order of two units. Exchanging two leaders reorders their regiments.
 *
 * @param {ArmyList} list
 * @param {string} firstUnitId
 * @param {string} secondUnitId
 * @returns {ArmyList}
 */
export function swapUnits(list, firstUnitId, secondUnitId) {
    const pair = list.units.filter(({id}) => id === firstUnitId || id === secondUnitId);
    return {...list, units: list.units.map((unit) => (pair.includes(unit) ? pair.at(pair.indexOf(unit) - 1) : unit))};
}

/**
 * Adds a copy of a unit, without what an army has only once: its enhancements and the general's rank.
 * The copy of a leader starts a new regiment.
 *
 * @param {ArmyList} list
 * @param {string} unitId
 * @param {Environment} environment
 * @returns {ArmyList}
 */
export function duplicateUnit(list, unitId, environment) {
    const copies = list.units
        .filter(({id}) => id === unitId)
        .map((unit) => ({
            ...unit,
            id: environment.createId(),
            regimentId: unit.role === 'leader' ? environment.createId() : unit.regimentId,
            isGeneral: false,
            enhancementIds: [],
        }));
    return {...list, units: [...list.units, ...copies]};
}

/**
 * Makes one unit the only general.
 *
 * @param {ArmyList} list
 * @param {string | null} unitId Null leaves the list without a general.
 * @returns {ArmyList}
 */
export function setGeneral(list, unitId) {
    return {...list, units: list.units.map((unit) => ({...unit, isGeneral: unit.id === unitId}))};
}

/**
 * Sets a unit's model count, and scales its weapon options in proportion.
 *
 * @param {ArmyList} list
 * @param {string} unitId
 * @param {number} size
 * @returns {ArmyList}
 */
export function setUnitSize(list, unitId, size) {
    return mapUnit(list, unitId, (unit) => ({
        size,
        weaponOptionCounts: pickBy(
            mapValues(unit.weaponOptionCounts, (count) => Math.floor((count * size) / unit.size)),
        ),
    }));
}

/**
 * Sets how many times a unit takes a weapon option.
 *
 * @param {ArmyList} list
 * @param {string} unitId
 * @param {string} weaponOptionId
 * @param {number} count
 * @returns {ArmyList}
 */
export function setWeaponOptionCount(list, unitId, weaponOptionId, count) {
    return mapUnit(list, unitId, (unit) => ({
        weaponOptionCounts: pickBy({...unit.weaponOptionCounts, [weaponOptionId]: count}),
    }));
}

/**
 * Takes an enhancement from a unit.
 *
 * @param {ArmyList} list
 * @param {string} unitId
 * @param {string} enhancementId
 * @returns {ArmyList}
 */
export function removeEnhancement(list, unitId, enhancementId) {
    return mapUnit(list, unitId, (unit) => ({
        enhancementIds: unit.enhancementIds.filter((id) => id !== enhancementId),
    }));
}

/**
 * Gives a unit an enhancement, replacing its other one of the same kind. A unit that had the enhancement loses it.
 *
 * @param {ArmyList} list
 * @param {string} unitId
 * @param {string} enhancementId
 * @param {FactionRules} factionRules
 * @returns {ArmyList}
 */
export function assignEnhancement(list, unitId, enhancementId, {optionsById}) {
    const {enhancementKind} = optionsById.get(enhancementId);
    const isOtherKind = (id) => optionsById.get(id)?.enhancementKind !== enhancementKind;
    const previousBearer = list.units.find((unit) => unit.enhancementIds.includes(enhancementId));
    return mapUnit(removeEnhancement(list, previousBearer?.id, enhancementId), unitId, (unit) => ({
        enhancementIds: [...unit.enhancementIds.filter(isOtherKind), enhancementId],
    }));
}
