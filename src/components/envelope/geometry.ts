/** All lengths are SVG user units. The origin is the top-left corner of the envelope's body. */
export const BODY_WIDTH = 200;
export const BODY_HEIGHT = 132;
export const CORNER_RADIUS = 9;

/** How far the open flap extends above the body. */
export const OPEN_FLAP_HEIGHT = 44;

export const PAPER_WIDTH = 166;
export const PAPER_HEIGHT = 116;

export const WAX_CENTER_Y = 76;
export const WAX_RADIUS = 23;
