export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const PAGE_MARGIN = SPACING.xl;

export const RADIUS = { sm: 10, md: 14, lg: 16, sheet: 24, full: 999 } as const;

export const MIN_TARGET_SIZE = 44;

export const CONTROL_HEIGHT = 52;

export const ICON_SIZE = { sm: 16, md: 20, lg: 24 } as const;
