import {findLastReachedRound} from 'core/games';

/**
 * Returns what the player reads for each `GameEndReason`.
 *
 * @param {import('core/ports/apiSchema').Game} game
 * @returns {Record<import('core/ports/apiSchema').GameEndReason, string>}
 */
export function getEndReasonLabels(game) {
    const lastRound = findLastReachedRound(game);
    return {
        completed: lastRound < game.rounds ? `Ended in round ${lastRound}` : 'Played to the end',
        timeout: 'Ran out of time',
        myConcession: 'You conceded',
        opponentConcession: 'They conceded',
    };
}

/** What the player reads for each `Outcome.basis`. */
export const BASIS_LABELS = {
    score: 'Set from the score',
    tieBreak: 'Tie broken by tactics',
    concession: 'By concession',
    override: 'Set by you',
};
