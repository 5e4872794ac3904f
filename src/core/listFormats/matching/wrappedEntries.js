/** @typedef {import('./context.js').Entry} Entry */

function joinEntries(first, second, analyzePrintedName) {
    const name = `${first.name} ${second.name}`.trim();
    return {
        ...second,
        name,
        analyzedName: analyzePrintedName(name),
        text: `${first.text} ${second.text}`,
        lineNumber: first.lineNumber,
        count: first.count,
    };
}

/**
 * Joins a line without a cost to the line below it when the two together name a unit.
 *
 * @param {Entry[]} entries
 * @param {Pick<import('./context.js').MatchContext, 'unitFinder' | 'analyzePrintedName'>} context
 * @returns {Entry[]}
 */
export function joinWrappedEntries(entries, {unitFinder, analyzePrintedName}) {
    const joinedEntries = [];
    for (const entry of entries) {
        const previousEntry = joinedEntries.at(-1);
        const canContinue = previousEntry?.points === null && !previousEntry.isNested && entry.points !== null;
        const candidate = canContinue && joinEntries(previousEntry, entry, analyzePrintedName);
        if (candidate && unitFinder.findUnits(candidate.analyzedName, candidate, false).length > 0) {
            joinedEntries.splice(-1, 1, candidate);
        } else {
            joinedEntries.push(entry);
        }
    }
    return joinedEntries;
}
