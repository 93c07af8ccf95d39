import { createText } from '@shopify/restyle';
import type { ComponentProps } from 'react';

import { bindUnitsToNumbers } from '../lib/money';
import type { Theme } from '../theme/theme';
import { useMaxFontScale } from './fontScale';

const ThemedText = createText<Theme>();

export type TextProps = ComponentProps<typeof ThemedText>;

export function Text(props: TextProps) {
  const { children, variant } = props;
  const maxFontScale = useMaxFontScale(variant);
  return (
    <ThemedText maxFontSizeMultiplier={maxFontScale} {...props}>
      {typeof children === 'string' ? bindUnitsToNumbers(children) : children}
    </ThemedText>
  );
}
