import {getOtherSide} from './sides.js';

/** @typedef {import('./sides.js').Side} Side */

/**
 * What follows from a round's turn order.
 *
 * @typedef {object} Initiative
 * @property {boolean} isDoubleTurn The previous round's second side goes first.
 * @property {Side | null} seizingSide
 * @property {Side | null} decliningSide The side that could have seized the initiative and went second.
 * @property {Side | null} lastSeizingSide In this round or an earlier one.
 * @property {Side | null} underdog
 */

/**
 * Returns the side with the higher value, or null when the values are equal.
 *
 * @param {Record<Side, number>} values
 * @returns {Side | null}
 */
export function findLeadingSide({me, opponent}) {
    if (me === opponent) {
        return null;
    }
    return me > opponent ? 'me' : 'opponent';
}

/**
 * Derives the double turn, the seizing of the initiative and the underdog of one round.
 *
 * @param {import('../ports/apiSchema').GameSeason | null} season Open play has none of these.
 * @param {{prioritySide: Side | null, firstSide: Side | null, startScores: Record<Side, number>}} roundState
 * @param {import('./state.js').RoundState} [previousRound]
 * @returns {Initiative}
 */
export function deriveInitiative(season, {prioritySide, firstSide, startScores}, previousRound) {
    if (!season) {
        return {isDoubleTurn: false, seizingSide: null, decliningSide: null, lastSeizingSide: null, underdog: null};
    }
    const previousSecondSide = previousRound?.firstSide ? getOtherSide(previousRound.firstSide) : undefined;
    const isDoubleTurn = firstSide === previousSecondSide;
    const canSeize =
        prioritySide === previousSecondSide &&
        startScores[getOtherSide(prioritySide)] - startScores[prioritySide] < season.priorityRules.seizingThreshold;
    const seizingSide = canSeize && isDoubleTurn ? prioritySide : null;
    const lastSeizingSide = seizingSide ?? previousRound?.lastSeizingSide ?? null;
    const favoredSide = lastSeizingSide ?? findLeadingSide(startScores);

    return {
        isDoubleTurn,
        seizingSide,
        decliningSide: canSeize && !isDoubleTurn ? prioritySide : null,
        lastSeizingSide,
        underdog: favoredSide && getOtherSide(favoredSide),
    };
}
