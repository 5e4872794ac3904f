import omit from 'lodash/omit.js';

/**
 * Returns a list's content in display order, without its notes, generated ids and review state.
 *
 * @param {import('../../src/core/armyLists/resolveList.js').ResolvedList} resolvedList
 * @returns {object}
 */
export function getListContent({list, units, regiments}) {
    return {
        ...omit(list, ['notes', 'savedViolationKeys']),
        units: units.map((unit) => ({
            ...omit(
                list.units.find(({id}) => id === unit.id),
                ['id', 'notes'],
            ),
            regimentId: regiments.findIndex(({id}) => id === unit.regimentId),
        })),
    };
}
