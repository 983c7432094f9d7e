export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
} as const;

export type SpacingName = keyof typeof spacing;

export const radii = { input: 12, card: 16, sheet: 24, round: 999 } as const;

export const shadows = {
  card: '0 2px 8px rgba(0, 0, 0, 0.06)',
  /** Offset by its blur radius, so that it does not darken the segment above. */
  cardSegment: '0 4px 4px rgba(0, 0, 0, 0.03)',
  floating: '0 4px 16px rgba(0, 0, 0, 0.18)',
  docked: '0 -2px 12px rgba(0, 0, 0, 0.1)',
  glow: '0 4px 12px rgba(230, 92, 0, 0.3)',
} as const;

export const minTouchSize = 44;

export const durationsMs = { short: 150, medium: 220, long: 300 } as const;
