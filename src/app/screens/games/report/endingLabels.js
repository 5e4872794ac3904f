/** What the player reads for each `GameEndReason`. */
export const END_REASON_LABELS = {
    completed: 'Played to the end',
    timeout: 'Ran out of time',
    myConcession: 'You conceded',
    opponentConcession: 'They conceded',
};

/** What the player reads for each `Outcome.basis`. */
export const BASIS_LABELS = {
    score: 'Set from the score',
    tieBreak: 'Tie broken by tactics',
    concession: 'By concession',
    override: 'Set by you',
};
