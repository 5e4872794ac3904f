/** A larger number before a name counts models, never units. */
const MAX_COPY_COUNT = 6;

/** Allows for a points update since the list was written. */
const COST_TOLERANCE = 0.15;

function isCostOf(points, expectedPoints) {
    return points !== null && Math.abs(points - expectedPoints) <= expectedPoints * COST_TOLERANCE;
}

/**
 * Works out how many units of what size a line stands for, before any `Reinforced` marker.
 *
 * @param {import('./context.js').Entry} entry
 * @param {import('../../ports/apiSchema').ArmyUnit} armyUnit
 * @returns {{copyCount: number, size: number, printedPoints: number | null}} `printedPoints` is per unit.
 */
export function interpretCounts({count, points, section, analyzedName}, armyUnit) {
    const {unitSizeMin, unitSizeMax} = armyUnit;
    const isPricedAsCopies = unitSizeMin > 1 && points > 0 && isCostOf(points, count * armyUnit.points);
    const isModelCount =
        count >= unitSizeMin / 2 && count <= unitSizeMax && analyzedName.modelCount === null && !isPricedAsCopies;
    const copyCount = count > 1 && count <= MAX_COPY_COUNT && !isModelCount ? count : 1;
    const modelCount = analyzedName.modelCount ?? (copyCount === 1 ? count : null);
    const printedPoints = isCostOf(points, copyCount * armyUnit.points) ? Math.round(points / copyCount) : points;
    // A list with regiments usually has the marker, so there only an exactly doubled cost replaces it.
    const doubledPoints = 2 * armyUnit.points;
    const hasDoubledCost =
        section === 'unassigned' ? isCostOf(printedPoints, doubledPoints) : printedPoints === doubledPoints;
    const isReinforced = modelCount > 1 ? modelCount > unitSizeMin : points > 0 && hasDoubledCost;

    return {copyCount, size: isReinforced ? unitSizeMax : unitSizeMin, printedPoints};
}
