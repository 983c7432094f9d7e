import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android selects a bundled font by file name. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
  icons: 'Ionicons',
} as const;

export const typography = {
  numeral: {
    fontFamily: fonts.extraBold,
    fontSize: 56,
    lineHeight: 62,
    letterSpacing: -1.5,
  },
  display: {
    fontFamily: fonts.extraBold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.8,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.4,
  },
  heading: {
    fontFamily: fonts.bold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  label: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const maxFontScale = 2;

/** Limits the text of a bar that does not scroll, so that the content keeps most of the screen. */
export const maxBarFontScale = 1.4;

const maxScaledFontSize = 36;

/** Large type grows less than body text, as it does in both systems. */
export function getMaxFontScale(variant: TextVariant): number {
  const scale = maxScaledFontSize / typography[variant].fontSize;
  return Math.min(Math.max(scale, 1), maxFontScale);
}
