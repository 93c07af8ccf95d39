import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Theme } from '../theme/theme';

type TextVariant = keyof Theme['textVariants'];

/** For the stack header and the tab bar, whose items cannot wrap. */
export const MAX_BAR_FONT_SCALE = 1.2;
/** Above this scale, a long word of a title is wider than a card. */
export const MAX_TITLE_FONT_SCALE = 1.4;
/** Leaves room for a field between the header and the footer while the keyboard is open. */
export const MAX_FOOTER_FONT_SCALE = 1.4;
const MIN_LARGE_FONT_SCALE = 1.5;

/** Sets maxFontSizeMultiplier for every Text below it. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

export function useMaxFontScale(variant?: TextVariant): number | undefined {
  return use(MaxFontScaleContext) ?? (variant === 'title' ? MAX_TITLE_FONT_SCALE : undefined);
}

/** Returns the system's font scale, limited as it is for a Text of this variant. */
export function useFontScale(variant?: TextVariant): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(fontScale, useMaxFontScale(variant) ?? Infinity);
}

/** Returns whether the font scale is too large for two columns of text. */
export function useIsLargeText(): boolean {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}
