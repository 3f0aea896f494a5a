export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { field: 6, button: 8, card: 10, sheet: 20 } as const;

export const SCREEN_PADDING = spacing.lg;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 50;
export const HEADER_HEIGHT = 64;
export const MAX_CONTENT_WIDTH = 720;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;

/** Fixed bars cap the text scale, so that large text leaves room for the body. */
export const MAX_HEADER_FONT_SCALE = 1.4;

/** Limits content to a readable width and centres it on a tablet. */
export const centeredContentStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
