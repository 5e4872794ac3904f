/** @typedef {import('./searchUnits.js').SearchUnit} SearchUnit */
/** @typedef {{leader: SearchUnit, members: SearchUnit[], quotas: import('./searchUnits.js').Quota[]}} SearchRegiment */

/** Returns the members of which one must leave before `unit` joins, or null when the regiment has room for it. */
function findBlockingMembers({members, quotas}, unit) {
    let blockingMembers = null;
    for (const {units, max} of quotas) {
        if (units.has(unit) && members.length >= max) {
            const countedMembers = members.filter((member) => units.has(member));
            if (countedMembers.length >= max && countedMembers.length < (blockingMembers?.length ?? Infinity)) {
                blockingMembers = countedMembers;
            }
        }
    }
    return blockingMembers;
}

/** Moves the last unit of a chain to `regiment`, and each earlier unit to the position that its successor left. */
function applyMoves(lastMove, regiment) {
    regiment.members.push(lastMove.unit);
    for (let move = lastMove; move.previousMove; move = move.previousMove) {
        const {members} = move.sourceRegiment;
        members[members.indexOf(move.unit)] = move.previousMove.unit;
    }
}

/**
 * Adds a unit to a regiment, moving members along the shortest augmenting path when every regiment is full for it.
 * While each regiment's quotas are nested or disjoint, this is matroid partitioning: it fails only when no
 * distribution holds the current members and the unit.
 *
 * @param {SearchUnit} unit
 * @param {SearchRegiment[]} regiments Modified in place.
 * @param {(unit: SearchUnit, leader: SearchUnit) => boolean} canJoin
 * @returns {boolean} False when the unit was not added.
 */
export function insertMember(unit, regiments, canJoin) {
    const moves = [{unit, sourceRegiment: null, previousMove: null}];
    const visitedUnits = new Set([unit]);

    for (let moveIndex = 0; moveIndex < moves.length; moveIndex++) {
        const move = moves[moveIndex];
        for (const regiment of regiments) {
            if (regiment === move.sourceRegiment || !canJoin(move.unit, regiment.leader)) {
                continue;
            }
            const blockingMembers = findBlockingMembers(regiment, move.unit);
            if (!blockingMembers) {
                applyMoves(move, regiment);
                return true;
            }
            for (const member of blockingMembers) {
                if (!visitedUnits.has(member)) {
                    visitedUnits.add(member);
                    moves.push({unit: member, sourceRegiment: regiment, previousMove: move});
                }
            }
        }
    }
    return false;
}
