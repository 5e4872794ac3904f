/** The possessive that starts a label about each side. */
export const POSSESSIVES = {me: 'Your', opponent: 'Their'};
