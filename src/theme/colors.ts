export const colors = {
  /** Only for icons and text of size 24 or more: its contrast on white is 3.6. */
  primary: '#E65C00',
  primaryFill: '#D04800',
  primaryText: '#B84000',
  primaryTint: '#FFF3E8',
  primaryBorder: '#FFD6BD',
  background: '#F8F8F8',
  surface: '#FFFFFF',
  surfaceMuted: '#F0F0F0',
  border: '#ECECEC',
  inputBorder: '#8A8A8A',
  controlOff: '#C8CCD0',
  text: '#1E2329',
  textSecondary: '#5E6770',
  textInverse: '#FFFFFF',
  success: '#065F46',
  successTint: '#D1FAE5',
  successIndicator: '#34D372',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  warningIndicator: '#FBBF24',
  info: '#1E40AF',
  infoTint: '#DBEAFE',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  black: '#000000',
  scrim: 'rgba(0, 0, 0, 0.6)',
  overlayLight: 'rgba(255, 255, 255, 0.22)',
  overlayDark: 'rgba(0, 0, 0, 0.22)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  header: [colors.primaryFill, '#DD2476'],
  artwork: ['#FFE5CC', '#FFECDA', '#FFF1E4', '#FFF1E4', '#FFECDA', '#FFE5CC'],
  coverShade: ['rgba(0, 0, 0, 0.45)', 'rgba(0, 0, 0, 0)'],
} as const;

/** Text and fill pairs with a contrast of at least 4.5. */
export const tones = {
  primary: { text: 'primaryText', fill: 'primaryTint' },
  neutral: { text: 'textSecondary', fill: 'surfaceMuted' },
  success: { text: 'success', fill: 'successTint' },
  warning: { text: 'warning', fill: 'warningTint' },
  info: { text: 'info', fill: 'infoTint' },
  danger: { text: 'danger', fill: 'dangerTint' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;

export type Tone = keyof typeof tones;
