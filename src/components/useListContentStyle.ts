import { useMemo } from 'react';

import { useTheme } from '../theme/theme';
import { useBottomInset } from './useBottomInset';

/** Gives a list that fills a page the margins of a `Screen`. */
export function useListContentStyle() {
  const { spacing } = useTheme();
  const bottomInset = useBottomInset();
  return useMemo(
    () => ({ paddingHorizontal: spacing.l, paddingBottom: spacing.l + bottomInset }),
    [spacing, bottomInset],
  );
}
