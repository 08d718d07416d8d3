export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = { tile: 14, field: 16, card: 20, panel: 24, pill: 999 } as const;

export const size = { touchTarget: 48, control: 52, thumbnail: 64 } as const;

export const durationMs = { fast: 120, base: 220, slow: 320 } as const;

export const PRESSED_OPACITY = 0.7;

/** Below this window width, side-by-side layouts stack or shrink. */
export const COMPACT_WIDTH = 350;
/** Below this text width, which only large text reaches, rows drop their thumbnails and icons. */
export const MINIMAL_WIDTH = 280;
