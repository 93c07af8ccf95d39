import { Children, isValidElement, type ReactNode } from 'react';

import { Box } from './Box';
import { useFontScale } from './fontScale';

const DEFAULT_MIN_WIDTH = 120;

interface FieldRowProps {
  children: ReactNode;
  /** The width that each field needs at the default text size. Spare width is shared in proportion. */
  minWidths?: readonly number[];
}

/** Sets fields side by side, and stacks them on a narrow screen or with large text. */
export function FieldRow({ children, minWidths = [] }: FieldRowProps) {
  const fontScale = useFontScale();
  const fields = Children.toArray(children).filter(isValidElement);
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="m">
      {fields.map((field, index) => {
        const minWidth = minWidths[index] ?? DEFAULT_MIN_WIDTH;
        return (
          <Box key={field.key} flexBasis={minWidth * fontScale} flexGrow={minWidth} flexShrink={1}>
            {field}
          </Box>
        );
      })}
    </Box>
  );
}
