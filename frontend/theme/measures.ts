export const SPACE = { xs: 4, s: 8, m: 12, l: 16, gutter: 20, xl: 24 } as const;

export const RADIUS = 10;
export const CONTROL_HEIGHT = 50;
export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 600;

/** The outline that cards and paper share: thin, with a heavier bottom edge. */
export const CARD_EDGE = { borderRadius: RADIUS, borderWidth: 1, borderBottomWidth: 3 } as const;

/** Forced colours, such as Windows' contrast themes, remove every fill and make this border visible. */
export const FORCED_OUTLINE = { borderWidth: 1, borderColor: 'transparent' } as const;

/** Shared by the Welcome screen and the server's plain copy of it. */
export const WELCOME = { width: 400, bottleHeight: 110, numberSize: 22 } as const;
