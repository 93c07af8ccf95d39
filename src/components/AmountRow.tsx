import type { ReactNode } from 'react';

import { useFontScale } from './fontScale';
import { SplitRow } from './SplitRow';
import { Text, type TextProps } from './Text';

/** With less room than this for the label, the amount wraps under it. */
const MIN_LABEL_WIDTH = 96;

interface AmountRowProps extends Pick<TextProps, 'variant' | 'numberOfLines'> {
  label: string;
  children: ReactNode;
}

/** A label before an amount that stays at the right edge, so that a list's amounts align. */
export function AmountRow({ label, children, ...labelProps }: AmountRowProps) {
  const flexBasis = MIN_LABEL_WIDTH * useFontScale();
  return (
    <SplitRow alignItems="flex-start" justifyContent="flex-end" columnGap="s" rowGap="none">
      <Text {...labelProps} flexGrow={1} flexShrink={1} flexBasis={flexBasis}>
        {label}
      </Text>
      {children}
    </SplitRow>
  );
}
