export const SCREEN_MARGIN = 16;
export const CARD_GAP = 8;
export const MIN_TARGET_SIZE = 44;

/** Centres content in a readable column on a tablet. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
