/** The fill and foreground colour names of badges and notices. */
export const TONES = {
    neutral: {fill: 'surfaceRaised', foreground: 'textSecondary'},
    accent: {fill: 'accentSubtle', foreground: 'accent'},
    success: {fill: 'successSubtle', foreground: 'success'},
    warning: {fill: 'warningSubtle', foreground: 'warning'},
    danger: {fill: 'dangerSubtle', foreground: 'danger'},
};

/** @typedef {keyof typeof TONES} Tone */
