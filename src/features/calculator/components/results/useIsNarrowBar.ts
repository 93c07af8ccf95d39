import { useWindowDimensions } from 'react-native';

import { useFontScale } from '../../../../components/fontScale';

const LARGE_FIGURES_MIN_SCREEN_WIDTH = 384;

/** Returns whether the result bar is too narrow for two large figures beside a regular button. */
export function useIsNarrowBar(): boolean {
  const { width } = useWindowDimensions();
  return width / useFontScale() < LARGE_FIGURES_MIN_SCREEN_WIDTH;
}
