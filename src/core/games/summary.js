/** Increment when the shape or meaning of a game summary changes. */
export const GAME_SUMMARY_FORMAT = 1;

/**
 * Returns what Home, history and statistics read of a game.
 *
 * @param {import('../ports/apiSchema').Game} game
 * @returns {object}
 */
export function summarizeGame(game) {
    return {status: game.status, startedAt: game.startedAt};
}

/**
 * Returns the game to resume: the most recently edited one in progress that is not a conflict copy.
 *
 * @template {{status: string, conflictOf: string | null}} Summary
 * @param {Summary[]} gameSummaries Most recently edited first.
 * @returns {Summary | null}
 */
export function findGameInProgress(gameSummaries) {
    return gameSummaries.find((summary) => summary.status === 'inProgress' && !summary.conflictOf) ?? null;
}
