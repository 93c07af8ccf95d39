import { createTheme, useTheme as useRestyleTheme } from '@shopify/restyle';

import { darkColors, lightColors } from './colors';

/** Each weight is its own family, since Android cannot select a bundled font by fontWeight. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const MIN_TOUCH_SIZE = 44;

export const lightTheme = createTheme({
  isDark: false,
  colors: lightColors,
  spacing: { none: 0, xxs: 2, xs: 4, s: 8, m: 12, l: 16, hero: 20, xl: 24, xxl: 32 },
  borderRadii: { none: 0, small: 11, field: 14, card: 20, hero: 24, pill: 999 },
  textVariants: {
    defaults: {
      color: 'text',
      fontFamily: fonts.regular,
      fontSize: 15,
      lineHeight: 21,
      letterSpacing: -0.1,
    },
    display: { fontFamily: fonts.bold, fontSize: 38, lineHeight: 44, letterSpacing: -1.2 },
    title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
    amount: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 26, letterSpacing: -0.5 },
    heading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
    bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
    label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
    caption: { color: 'textMuted', fontSize: 13, lineHeight: 18, letterSpacing: 0 },
    tab: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
  },
});

export type Theme = typeof lightTheme;
export type ColorName = keyof Theme['colors'];

export const darkTheme: Theme = { ...lightTheme, isDark: true, colors: darkColors };

export const useTheme = useRestyleTheme<Theme>;
