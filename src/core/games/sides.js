/** @typedef {import('../ports/apiSchema').GameSide} Side */

/** @type {Side[]} */
export const SIDES = ['me', 'opponent'];

/**
 * Returns the side that plays against `side`.
 *
 * @param {Side} side
 * @returns {Side}
 */
export function getOtherSide(side) {
    return side === 'me' ? 'opponent' : 'me';
}

/**
 * Returns one value for each side.
 *
 * @template Value
 * @param {(side: Side) => Value} getValue
 * @returns {Record<Side, Value>}
 */
export function mapSides(getValue) {
    return {me: getValue('me'), opponent: getValue('opponent')};
}

/**
 * Returns what the player reads for a side: "You", the opponent's name or `fallbackName`.
 *
 * @param {{opponentName: string}} game A game, its set-up or its summary.
 * @param {Side} side
 * @param {string} [fallbackName]
 * @returns {string}
 */
export function getSideName(game, side, fallbackName = 'Opponent') {
    return side === 'me' ? 'You' : game.opponentName.trim() || fallbackName;
}
