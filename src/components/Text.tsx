import { createText } from '@shopify/restyle';
import type { ComponentProps } from 'react';

import type { Theme } from '../theme/theme';
import { useMaxFontScale } from './fontScale';

const ThemedText = createText<Theme>();

export type TextProps = ComponentProps<typeof ThemedText>;

export function Text(props: TextProps) {
  const maxFontScale = useMaxFontScale(props.variant);
  return <ThemedText maxFontSizeMultiplier={maxFontScale} {...props} />;
}
