/** The 4-point grid, with a half step for stacked lines of text. */
export type Space = 0 | 2 | 4 | 8 | 12 | 16 | 20 | 24 | 32 | 40 | 48;

export const GUTTER = 16;

export const radii = { small: 8, control: 12, card: 16, sheet: 24, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  header: 64,
  tabBar: 64,
  /** FlashList's default on a phone. Its browser default would mount twice as many hidden rows. */
  listDrawDistance: 250,
  floatingButton: 56,
  /** Bottom padding that lets the last row scroll clear of the floating button. */
  floatingButtonClearance: 96,
} as const;

export const shadows = {
  raised: '0 1px 3px rgba(8, 18, 14, 0.12)',
  floating: '0 6px 16px rgba(8, 18, 14, 0.22)',
} as const;

export const DISABLED_OPACITY = 0.45;
