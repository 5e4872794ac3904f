import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {normalizeName} from '../text/index.js';

/** @typedef {import('../rules/factionRules.js').FactionRules} FactionRules */

/**
 * A collection item, an army's unit or a list's unit.
 *
 * @typedef {{warscrollId: string | null, name: string}} UnitReference
 */

/** @typedef {UnitReference & {warscroll: import('../ports/apiSchema').Warscroll}} Miniature */

/** A seasonal variant has the name of its unit and a suffix: "Pactlord (Scourge of Aqshy)". */
function removeVariantSuffix(name) {
    const suffixIndex = name.endsWith(')') ? name.lastIndexOf(' (') : -1;
    return suffixIndex > 0 ? name.slice(0, suffixIndex) : name;
}

const convertNameToKey = memoize((name) => normalizeName(removeVariantSuffix(name)));

function getWarscrollName({warscrollId, name}, factionRules) {
    return factionRules?.warscrollsById.get(warscrollId)?.name ?? name;
}

/**
 * Returns the name that a unit shares with its seasonal variants.
 *
 * @param {UnitReference} unit
 * @param {FactionRules | null} factionRules
 * @returns {string}
 */
export function getMiniatureName(unit, factionRules) {
    return removeVariantSuffix(getWarscrollName(unit, factionRules));
}

/**
 * Returns a key that is equal for units that use the same miniatures. It derives from the name, because a seasonal
 * variant and a member of a Regiment of Renown have warscroll ids of their own, and a typed item has none.
 *
 * @param {UnitReference} unit
 * @param {FactionRules | null} factionRules
 * @returns {string}
 */
export function getMiniatureKey(unit, factionRules) {
    return convertNameToKey(getWarscrollName(unit, factionRules));
}

/**
 * Lists the units of all of a faction's armies by name, then their terrain and manifestations, with each miniature once.
 *
 * @param {FactionRules} factionRules
 * @returns {Miniature[]}
 */
export function listMiniatures({faction, optionsById, warscrollsById}) {
    const warscrollIds = faction.armies.flatMap((army) => [
        ...army.units.map((unit) => unit.warscrollId),
        ...army.optionIds.flatMap((id) => optionsById.get(id).warscrollIds),
    ]);
    const miniatures = [...new Set(warscrollIds)].map((warscrollId) => {
        const warscroll = warscrollsById.get(warscrollId);
        return {warscrollId, name: removeVariantSuffix(warscroll.name), warscroll};
    });
    // A unit sorts before its variants, so it is the one that remains.
    return uniqBy(
        sortBy(miniatures, [({warscroll}) => warscroll.kind !== 'unit', ({warscroll}) => warscroll.name.toLowerCase()]),
        'name',
    );
}
