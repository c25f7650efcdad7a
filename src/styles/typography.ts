import type { TextStyle } from 'react-native';

// One family per weight, named by its PostScript name, works on both platforms.
export const FONTS = {
  medium: 'Manrope-Medium',
  semiBold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
  // NL has no ligatures, which would draw a secret's "!=" as one symbol.
  mono: 'JetBrainsMonoNL-Medium',
  monoBold: 'JetBrainsMonoNL-Bold',
};

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const TEXT_STYLES = {
  display: createTextStyle(FONTS.extraBold, 44, 54, -1),
  title: createTextStyle(FONTS.extraBold, 32, 40, -1),
  heading: createTextStyle(FONTS.bold, 22, 28, -0.6),
  header: createTextStyle(FONTS.semiBold, 18, 24, -0.2),
  button: createTextStyle(FONTS.bold, 16, 22),
  rowTitle: createTextStyle(FONTS.semiBold, 16, 22),
  body: createTextStyle(FONTS.medium, 16, 24),
  secondary: createTextStyle(FONTS.medium, 14, 20),
  secondaryStrong: createTextStyle(FONTS.semiBold, 14, 20),
  caption: createTextStyle(FONTS.semiBold, 12, 16),
  label: createTextStyle(FONTS.bold, 12, 16),
  tab: createTextStyle(FONTS.semiBold, 11, 16),
  section: {
    ...createTextStyle(FONTS.bold, 12, 16, 1.4),
    textTransform: 'uppercase',
  },
  monoSmall: createTextStyle(FONTS.mono, 13, 18),
  mono: createTextStyle(FONTS.mono, 16, 24),
  monoLarge: createTextStyle(FONTS.mono, 20, 28),
  monoTitle: createTextStyle(FONTS.monoBold, 28, 36),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
