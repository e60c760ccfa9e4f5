export const GUTTER = 16
export const SECTION_GAP = 12
export const CARD_RADIUS = 20
export const MIN_TARGET_SIZE = 48
/** Tablets center a column of this width. */
export const MAX_CONTENT_WIDTH = 600
/** iOS scales text up to 3.6 times, at which a word is wider than a card. */
export const MAX_FONT_SCALE = 2
/** For text in a shape that cannot grow with it: bars, buttons, rings. */
export const FIXED_LAYOUT_MAX_FONT_SCALE = 1.4
