/**
 * Returns the cost of an option, such as "+20 pts".
 *
 * @param {number} points
 * @returns {string | undefined} Undefined for a free option.
 */
export function formatExtraPoints(points) {
    return points > 0 ? `+${points} pts` : undefined;
}
