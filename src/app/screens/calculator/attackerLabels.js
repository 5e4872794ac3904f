/** The letter of each attacker in a comparison, by index. */
export const ATTACKER_LETTERS = ['A', 'B'];
