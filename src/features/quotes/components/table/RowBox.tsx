import { Box, type BoxProps } from '../../../../components/Box';
import { useFontScale } from '../../../../components/fontScale';

/** Holds two lines of a label. */
const ROW_HEIGHT = 42;

/** One column's part of a row. The fixed height aligns columns that are laid out separately. */
export function RowBox(props: BoxProps) {
  const fontScale = useFontScale();
  return (
    <Box
      height={ROW_HEIGHT * fontScale}
      justifyContent="center"
      borderTopWidth={1}
      borderColor="border"
      {...props}
    />
  );
}
