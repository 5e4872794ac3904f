import {interpretCounts} from './unitCounts.js';

function getRole(entry, previousEntry) {
    if (entry.section === 'regiment') {
        return previousEntry?.regimentIndex === entry.regimentIndex ? 'member' : 'leader';
    }
    return entry.section === 'auxiliary' ? 'auxiliary' : 'unassigned';
}

/** Two units that later became one unique warscroll are printed on two lines, the second without a cost. */
function isSecondHalfOfUnit(draft, entry, armyUnit) {
    return (
        entry.points === null &&
        entry.section === 'regiment' &&
        armyUnit.isUnique &&
        draft.units.some((unit) => unit.armyUnit === armyUnit && unit.regimentIndex === entry.regimentIndex)
    );
}

/**
 * Adds the units that a line names to the draft.
 *
 * @param {import('./context.js').MatchContext} context
 * @param {import('./context.js').Entry} entry
 * @param {import('./entryShapes.js').Parent} parent
 * @param {import('./context.js').MatchContext['unitFinder']['findUnits']} findUnits
 * @returns {import('./entryShapes.js').Parent | null} The parent of the next line, or null without a match.
 */
export function matchUnits({draft}, entry, parent, findUnits) {
    const firstRole = getRole(entry, parent.entry);
    const armyUnits = findUnits(entry.analyzedName, entry, firstRole === 'leader');
    if (armyUnits.length === 0) {
        return null;
    }
    if (isSecondHalfOfUnit(draft, entry, armyUnits[0])) {
        return parent;
    }

    const units = [];
    for (const [index, armyUnit] of armyUnits.entries()) {
        const {copyCount, size, printedPoints} = interpretCounts(entry, armyUnit);
        for (let copyIndex = 0; copyIndex < copyCount; copyIndex++) {
            units.push({
                armyUnit,
                role: units.length === 0 ? firstRole : getRole(entry, entry),
                regimentIndex: entry.regimentIndex,
                size,
                isGeneral: false,
                enhancementIds: [],
                weaponOptionCounts: {},
                printedPoints: index === 0 ? printedPoints : null,
            });
        }
    }
    draft.units.push(...units);
    return {entry, unit: units[0]};
}
