import {resolveList, validateList} from '../../src/core/armyLists/index.js';

/** The violations that depend on where units are placed. */
const PLACEMENT_CODES = [
    'missingGeneral',
    'multipleGenerals',
    'ineligibleGeneral',
    'tooManyRegiments',
    'ineligibleLeader',
    'regimentTooLarge',
    'unitNotAllowedInRegiment',
    'regimentOptionLimit',
    'missingCompanion',
    'ineligibleAuxiliary',
    'unassignedUnit',
];

/**
 * Tests a list's arrangement with the validator.
 *
 * @param {import('../../src/core/armyLists/resolveList.js').ResolvedList} resolvedList
 * @returns {boolean}
 */
export function isLegallyArranged(resolvedList) {
    const {army} = resolvedList;
    const countLimits = army.countLimits.filter((limit) => limit.leadersOnly);
    return !validateList({...resolvedList, army: {...army, countLimits}}).some(({code}) =>
        [...PLACEMENT_CODES, 'armyUnitLimit', 'missingRequiredUnit'].includes(code),
    );
}

function listCombinations(choiceLists) {
    return choiceLists.reduce(
        (prefixes, choices) => prefixes.flatMap((prefix) => choices.map((choice) => [...prefix, choice])),
        [[]],
    );
}

/**
 * Tries every position for every unit and every general, and judges each with the validator.
 *
 * @param {import('../../src/core/armyLists/resolveList.js').ResolvedList} resolvedList At most about 8 units.
 * @returns {number | undefined} Undefined when no arrangement is legal.
 */
export function findFewestDropsExhaustively({list, factionRules, units}) {
    const heroIds = units.filter(({armyUnit}) => armyUnit.regimentOptions).map(({id}) => id);
    let fewestDrops;
    for (const selection of listCombinations(heroIds.map((id) => [id, null]))) {
        const leaderIds = selection.filter(Boolean);
        const otherPlacements = [
            {role: 'auxiliary', regimentId: null},
            ...leaderIds.map((regimentId) => ({role: 'member', regimentId})),
        ];
        const placementLists = list.units.map(({id}) =>
            leaderIds.includes(id) ? [{role: 'leader', regimentId: id}] : otherPlacements,
        );
        for (const [generalId, ...placements] of listCombinations([leaderIds, ...placementLists])) {
            const dropCount = list.regimentsOfRenown.length + placements.filter(({role}) => role !== 'member').length;
            if (dropCount >= fewestDrops) {
                continue;
            }
            const placedUnits = list.units.map((unit, index) => ({
                ...unit,
                ...placements[index],
                isGeneral: unit.id === generalId,
            }));
            if (isLegallyArranged(resolveList({...list, units: placedUnits}, factionRules))) {
                fewestDrops = dropCount;
            }
        }
    }
    return fewestDrops;
}
