import type { TextStyle } from 'react-native';

export const fontFamilies = {
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
  display: 'Doto_900Black',
  monospace: 'IBMPlexMono_700Bold',
} as const;

export const typography = {
  headline: { fontFamily: fontFamilies.extraBold, fontSize: 54, lineHeight: 66 },
  question: { fontFamily: fontFamilies.extraBold, fontSize: 30, lineHeight: 38 },
  statistic: { fontFamily: fontFamilies.extraBold, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 18, lineHeight: 24 },
  row: { fontFamily: fontFamilies.extraBold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 23 },
  control: { fontFamily: fontFamilies.extraBold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
  badge: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
  section: {
    fontFamily: fontFamilies.display,
    fontSize: 14,
    lineHeight: 18,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const displayFontSizes = {
  small: 15,
  medium: 20,
  large: 40,
  number: 56,
  score: 80,
  largeNumber: 104,
  clock: 140,
} as const;

export type DisplayFontSize = keyof typeof displayFontSizes;

/** Upper limits for the system's text scaling. The panel's layout is fixed, so it scales less. */
export const maxFontScales = { sheet: 2, panel: 1.2 } as const;
