export const SPACING = {gap: 8, card: 12, screen: 16};

export const RADII = {badge: 4, field: 8, card: 12, sheet: 20};

/** The smallest width and height of anything that can be tapped. */
export const TARGET_SIZE = 44;

/** The height of buttons and inputs. */
export const CONTROL_HEIGHT = 48;

export const DURATIONS_MS = {fade: 120, sheet: 240, banner: 360};
