export const radii = { thumbnail: 8, control: 12, tile: 16, sheet: 24, pill: 999 };

export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;

/** Centres content in a readable column on tablets. */
export const contentColumn = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;
